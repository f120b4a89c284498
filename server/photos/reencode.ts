import { fittedSize, PHOTO_LIMITS, type PixelSize } from "@complaint-tracker/contract";
import sharp from "sharp";
import { damaged, examine, unreadable } from "./examine";
import type { Variant } from "./files";
import { heicAsPng } from "./heic/heicAsPng";

export type CleanPhoto = PixelSize & Record<Variant, Buffer>;

const THUMBNAIL_LONG_SIDE = 480;

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);
// Each thread has buffers of its own. With one, an image takes the same memory on any machine.
sharp.concurrency(1);

/** Upright and on white. sharp converts to sRGB and drops all metadata unless told otherwise. */
function jpegOf(image: Buffer, size: PixelSize): Promise<Buffer> {
  // The default, "warning", would refuse the slightly irregular JPEGs that some phones write.
  return sharp(image, { autoOrient: true, failOn: "error", limitInputPixels: PHOTO_LIMITS.pixels })
    .resize({ ...size, fit: "fill" })
    .flatten({ background: "white" })
    .jpeg({ quality: PHOTO_LIMITS.jpegQuality * 100 })
    .toBuffer();
}

/** Makes the stored photo and its thumbnail. */
export async function reencode(file: Buffer): Promise<CleanPhoto> {
  const { format, header } = await examine(file);
  const size = fittedSize(header.autoOrient);
  const source = format === "HEIC" ? await heicAsPng(file, header) : file;
  if (!source) throw damaged(format);
  const full = await jpegOf(source, size).catch(unreadable(format));
  return { ...size, full, thumbnail: await jpegOf(full, fittedSize(size, THUMBNAIL_LONG_SIDE)) };
}
