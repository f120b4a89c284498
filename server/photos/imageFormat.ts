import { Refusal } from "../http/refusal";

/** By their first bytes, read as Latin-1. The first match counts. */
const SIGNATURES = {
  JPEG: /^\xff\xd8\xff/,
  PNG: /^\x89PNG\r\n/,
  WebP: /^RIFF.{4}WEBP/s,
  AVIF: /^.{4}ftyp(.{4}){0,6}avi[fs]/s,
  HEIC: /^.{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/s,
  GIF: /^GIF8/,
  TIFF: /^(II\*\0|MM\0\*)/,
  BMP: /^BM.{4}\0{4}/s,
  PDF: /^%PDF/,
  SVG: /<svg[\s>]/,
};
export type KnownFormat = keyof typeof SIGNATURES;

const ACCEPTED: KnownFormat[] = ["JPEG", "PNG", "WebP", "HEIC"];

/** Names a file's format and refuses all but the accepted ones, so that no other decoder ever sees an upload. */
export function acceptedFormat(file: Buffer): KnownFormat {
  const start = file.toString("latin1", 0, 1024);
  const format = (Object.keys(SIGNATURES) as KnownFormat[]).find((name) => SIGNATURES[name].test(start));
  if (format && ACCEPTED.includes(format)) return format;
  const found = format ? `${format} is not accepted.` : "The file is not an image in a known format.";
  throw new Refusal("unsupported_image", `${found} Send JPEG, PNG, WebP or HEIC.`);
}
