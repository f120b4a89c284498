import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { crc32, deflateSync } from "node:zlib";
import sharp from "sharp";
import { pngChunk, withChunks } from "../../photos/pngChunks";

/** The colours of a generated picture's quarters when it is upright: top left, top right, bottom left, bottom right. */
export const UPRIGHT = ["red", "green", "blue", "yellow"];

const COLOURS = {
  red: [200, 40, 40],
  green: [40, 160, 60],
  blue: [40, 60, 200],
  yellow: [230, 210, 50],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** For each EXIF orientation, which upright quarter lies in each quarter of the stored pixels. */
const STORED_QUARTERS = ["0123", "1032", "3210", "2301", "0213", "1302", "3120", "2031"];

const GPS = {
  IFD0: { Make: "Testkamera" },
  IFD3: { GPSLatitudeRef: "N", GPSLatitude: "59/1 54/1 0/1", GPSLongitudeRef: "E", GPSLongitude: "10/1 45/1 0/1" },
};

/** Four coloured quarters as a camera would store them, with GPS tags. `width` and `height` are the stored size. */
export function quarteredPhoto({
  width = 800,
  height = 600,
  orientation = 1,
  format = "jpeg",
  options = {},
  profile = "",
} = {}) {
  const pixels = [...STORED_QUARTERS[orientation - 1]].flatMap((quarter) => COLOURS[UPRIGHT[quarter]]);
  const image = sharp(Buffer.from(pixels), { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { fit: "fill", kernel: "nearest" })
    .withMetadata({ orientation })
    .withExifMerge(GPS);
  return (profile ? image.withIccProfile(profile) : image).toFormat(format, options).toBuffer();
}

/**
 * The same quarters as a HEIC. sharp cannot write one, so these were made with libheif and x265.
 * - `p3`: 96x64, in Display P3.
 * - `tiled`: four tiles, which is how phones store a HEIC.
 * - `framed`: 65x97, stored so that it must be cropped, turned and mirrored.
 * - `transparent`: 102x150, in turned tiles of 10-bit 4:2:2, BT.2020 and limited range. The last quarter is transparent.
 * - `grey`: with no chroma. Black, white, white, and transparent black.
 * - `12mp`, `64mp`: in one piece.
 * - `64mp-10-bit`: in turned tiles of 10-bit 4:2:2 and BT.2020, like a system camera's portrait.
 */
export const heicPhoto = (name = "p3") => readFileSync(new URL(`heic/${name}.heic`, import.meta.url));

/** A PNG whose top left quarter is black and whose rest is transparent black. */
export function transparentPng(size = 200) {
  return sharp({ create: { width: size / 2, height: size / 2, channels: 4, background: "black" } })
    .extend({ right: size / 2, bottom: size / 2, background: "#0000" })
    .png()
    .toBuffer();
}

/** A JPEG that hardly compresses: about 1.2 bytes a pixel. */
export function noisyPhoto({ width = 640, height = 480, quality = 95 } = {}) {
  return sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .jpeg({ quality })
    .toBuffer();
}

/** A small PNG whose header claims another size. */
export async function pngClaiming(width, height) {
  const png = await transparentPng();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** A PNG of 1.5 MB whose text chunks unpack to 1.6 GB. Reading its header is enough to unpack them. */
export async function pngFullOfText() {
  const text = deflateSync(Buffer.alloc(40e6, "a"));
  const chunks = Array.from({ length: 40 }, (_, n) => pngChunk("zTXt", Buffer.from(`note${n}\0\0`), text));
  return withChunks(await transparentPng(), chunks);
}

/** A JPEG made an exact size by bytes after its end, where motion photos keep their video. */
export const paddedTo = (jpeg, bytes) => Buffer.concat([jpeg], bytes);

export const svgImage = () =>
  Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>');

/** What a stored photo is. A quarter is named when its middle is close to a known colour, with any profile ignored. */
export async function inspectPhoto(bytes) {
  const { format, width, height, space, exif, icc, xmp, iptc, comments } = await sharp(bytes).metadata();
  const grid = await sharp(bytes, { ignoreIcc: true })
    .resize(12, 12, { fit: "fill", kernel: "nearest" })
    .removeAlpha()
    .raw()
    .toBuffer();
  const quarters = [26, 33, 110, 117].map((cell) => {
    const pixel = [...grid.subarray(cell * 3, cell * 3 + 3)];
    const isClose = (name) => COLOURS[name].every((value, channel) => Math.abs(value - pixel[channel]) <= 7);
    return Object.keys(COLOURS).find(isClose) ?? pixel.join();
  });
  return { format, width, height, space, hasMetadata: Boolean(exif || icc || xmp || iptc || comments), quarters };
}
