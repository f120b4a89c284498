import { PHOTO_LIMITS } from "@complaint-tracker/contract";
import sharp, { type Metadata } from "sharp";
import { Refusal } from "../http/refusal";
import { acceptedFormat, type KnownFormat } from "./imageFormat";

/** An upload whose header is within the limits. Its pixels have not been decoded. */
type ExaminedImage = { format: KnownFormat; header: Metadata };

/** Resizing holds hundreds of whole rows, so memory grows with the width. A phone's panorama is half of this. */
const LONGEST_SIDE = 32_768;
/** The decoder passes over the whole image for each scan, even one of a few bytes. Encoders write about ten. */
const MOST_JPEG_SCANS = 100;
/** The start-of-scan marker, with the header lengths of one to four components. */
const SCAN_STARTS = [8, 10, 12, 14].map((length) => Buffer.from([0xff, 0xda, 0, length]));

function scansIn(jpeg: Buffer): number {
  let scans = 0;
  for (const start of SCAN_STARTS) {
    for (let at = jpeg.indexOf(start); at >= 0 && scans <= MOST_JPEG_SCANS; at = jpeg.indexOf(start, at + 1)) scans++;
  }
  return scans;
}

export function damaged(format: KnownFormat): Refusal {
  return new Refusal("unsupported_image", `The ${format} image is incomplete or damaged.`);
}

/** Blames sharp's error on the file, unless the machine had no memory to give. Its errors have no codes. */
export function unreadable(format: KnownFormat): (error: Error) => never {
  return (error) => {
    throw /out of memory|insufficient memory/i.test(error.message) ? error : damaged(format);
  };
}

/** Judges an upload by its bytes alone, and refuses what would take too much memory or time to decode. */
export async function examine(file: Buffer): Promise<ExaminedImage> {
  const format = acceptedFormat(file);
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(unreadable(format));
  if (header.width * header.height > PHOTO_LIMITS.pixels) {
    throw new Refusal("too_large", `The image is over ${PHOTO_LIMITS.pixels / 1e6} megapixels.`);
  }
  if (Math.max(header.width, header.height) > LONGEST_SIDE) {
    throw new Refusal("too_large", `The image is over ${LONGEST_SIDE} pixels wide or high.`);
  }
  if (format === "JPEG" && header.isProgressive && scansIn(file) > MOST_JPEG_SCANS) {
    throw new Refusal("too_large", `The progressive JPEG has over ${MOST_JPEG_SCANS} scans.`);
  }
  return { format, header };
}
