import { fittedSize, PHOTO_LIMITS } from "@complaint-tracker/contract";
import { FileMode, type File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const { longSide, jpegQuality } = PHOTO_LIMITS;

/** A PNG whose colour type is palette or has alpha, a GIF, or a WebP. */
const MAY_BE_TRANSPARENT = /^(\x89PNG[^]{21}[\x03\x04\x06]|GIF8|RIFF)/;

/** The manipulator has no fill, and its JPEG turns transparency black. WebP keeps it for the server to put on white. */
function formatFor(original: File): SaveFormat {
  const handle = original.open(FileMode.ReadOnly);
  try {
    return MAY_BE_TRANSPARENT.test(String.fromCharCode(...handle.readBytes(26))) ? SaveFormat.WEBP : SaveFormat.JPEG;
  } finally {
    handle.close();
  }
}

/** Writes the photo upright, fitted and without metadata to the cache folder, and gives that file's address. */
export async function compressed(original: File): Promise<string> {
  const held: { release: () => void }[] = [];
  const hold = <Native extends (typeof held)[number]>(native: Native): Native => {
    held.push(native);
    return native;
  };
  try {
    // The manipulator itself would decode at full size: 195 MB for 48 megapixels.
    const decoded = hold(await Image.loadAsync(original.uri, { maxWidth: longSide, maxHeight: longSide }));
    // Android takes no animation as a reference.
    const context = hold(ImageManipulator.manipulate(decoded.isAnimated ? original.uri : decoded));
    let image = hold(await context.renderAsync());
    if (Math.max(image.width, image.height) > longSide) {
      image = hold(await context.resize(fittedSize(image)).renderAsync());
    }
    return (await image.saveAsync({ format: formatFor(original), compress: jpegQuality })).uri;
  } finally {
    for (const native of held) native.release();
    // The loader keeps a copy of what it opens, GPS tags and all. Nothing else of ours is in that cache.
    await Image.clearDiskCache();
  }
}
