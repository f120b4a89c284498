import { fittedSize, PHOTO_LIMITS, type PixelSize } from "@complaint-tracker/contract";
import sharp from "sharp";
import { Refusal } from "../http/refusal";
import type { Variant } from "./files";
import { heicAsPng } from "./heic";
import { acceptedFormat } from "./imageFormat";

export type CleanPhoto = PixelSize & Record<Variant, Buffer>;

const THUMBNAIL_LONG_SIDE = 480;

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

/** Upright and on white. sharp converts to sRGB and drops all metadata unless told otherwise. */
function jpegOf(image: Buffer, size: PixelSize): Promise<Buffer> {
  // The default, "warning", would refuse the slightly irregular JPEGs that some phones write.
  return sharp(image, { autoOrient: true, failOn: "error", limitInputPixels: PHOTO_LIMITS.pixels })
    .resize({ ...size, fit: "fill" })
    .flatten({ background: "white" })
    .jpeg({ quality: PHOTO_LIMITS.jpegQuality * 100 })
    .toBuffer();
}

/** Makes the stored photo and its thumbnail from an upload, which is judged by its bytes alone. */
export async function reencode(file: Buffer): Promise<CleanPhoto> {
  const format = acceptedFormat(file);
  const unreadable = (): never => {
    throw new Refusal("unsupported_image", `The ${format} image is incomplete or damaged.`);
  };
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(unreadable);
  if (header.width * header.height > PHOTO_LIMITS.pixels) {
    throw new Refusal("too_large", `The image is over ${PHOTO_LIMITS.pixels / 1e6} megapixels.`);
  }
  const size = fittedSize(header.autoOrient);
  const source = format === "HEIC" ? await heicAsPng(file, header).catch(unreadable) : file;
  const full = await jpegOf(source, size).catch(unreadable);
  return { ...size, full, thumbnail: await jpegOf(full, fittedSize(size, THUMBNAIL_LONG_SIDE)) };
}
