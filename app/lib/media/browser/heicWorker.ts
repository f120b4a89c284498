// Runs in a Web Worker, which is downloaded only when the browser cannot open a HEIC file itself.
import libheif from "libheif-js/wasm-bundle";

const HEADER_BYTES = 64 * 1024;

/** The X of the red primary in an ICC profile: 0.436 in sRGB, and 0.515 in Display P3. */
const P3_RED_FROM = 0.48;

/**
 * libheif leaves the colours as stored. Phones store sRGB or Display P3, and say which in an nclx box or an ICC
 * profile. Makers name their profiles freely, so one is known by its red.
 */
function colourSpaceOf({ buffer }: Uint8Array<ArrayBuffer>): PredefinedColorSpace {
  const header = new TextDecoder("latin1").decode(buffer.slice(0, HEADER_BYTES));
  const box = header.search(/colr(prof|rICC)/);
  const redTag = header.indexOf("rXYZ", box);
  if (box < 0 || redTag < 0) return header.includes("colrnclx\0\f") ? "display-p3" : "srgb";
  const view = new DataView(buffer);
  const redX = view.getInt32(box + 8 + view.getUint32(redTag + 4) + 8) / 0x10000;
  return redX > P3_RED_FROM ? "display-p3" : "srgb";
}

async function decode(file: Blob): Promise<ImageBitmap | null> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const images = new libheif.HeifDecoder().decode(bytes);
  const image = images.find((candidate) => candidate.is_primary()) ?? images[0];
  if (!image) return null;
  const decoded = await libheif.heif_js_decode_image2(
    image.handle,
    libheif.heif_colorspace.heif_colorspace_RGB,
    libheif.heif_chroma.heif_chroma_interleaved_RGBA,
  );
  if (!decoded.image) return null;
  try {
    // A tile that is missing or damaged is only a warning, and leaves a hole in the picture.
    if (libheif._heif_image_get_decoding_warnings(decoded.image.$$.ptr, 0, 0, 0) > 0) return null;
    const [{ data, stride, width, height }] = decoded.channels;
    const pixels = new ImageData(width, height, { colorSpace: colourSpaceOf(bytes) });
    for (let y = 0; y < height; y++) pixels.data.set(data.subarray(y * stride, y * stride + width * 4), y * width * 4);
    return createImageBitmap(pixels);
  } finally {
    libheif.heif_image_release(decoded.image);
  }
}

/** A file is answered with its upright pixels, and a failure with null. */
self.onmessage = async ({ data, ports: [reply] }: MessageEvent<Blob>) => {
  const bitmap = await decode(data).catch(() => null);
  reply?.postMessage(bitmap, bitmap ? [bitmap] : []);
};

self.postMessage("ready");
