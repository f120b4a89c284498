import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import { crc32, deflateSync } from "node:zlib";
import { fittedSize, PHOTO_LIMITS, type PixelSize } from "@complaint-tracker/contract";
import sharp, { type Metadata } from "sharp";

// Node's types leave WebAssembly out.
declare const WebAssembly: { compile: (bytes: Buffer) => Promise<unknown> };

const DECODER_FILE = "libheif-js/libheif-wasm/libheif.wasm";
const DECODE_TIMEOUT_MS = 60_000;
const PNG_HEADER_BYTES = 33;

type Pixels = PixelSize & { pixels: Uint8ClampedArray };

/** Compiled once, so that each thread starts with the code that the earlier ones had optimised. */
let decoder: Promise<unknown> | undefined;

/** Decodes to upright pixels, no smaller than the stored size, on a thread of its own whose memory goes when it ends. */
async function decodePixels(file: Buffer, size: PixelSize, channels: number): Promise<Pixels> {
  decoder ??= readFile(createRequire(import.meta.url).resolve(DECODER_FILE)).then(WebAssembly.compile);
  const step = Math.max(1, Math.floor(Math.max(size.width, size.height) / PHOTO_LIMITS.longSide));
  const worker = new Worker(new URL("heic.worker.js", import.meta.url), {
    workerData: { decoder: await decoder, file, size, channels, step },
    execArgv: [],
    // The decoder prints what it finds wrong with a file. That stays out of the log.
    stdout: true,
    stderr: true,
  });
  try {
    const [pixels] = await once(worker, "message", { signal: AbortSignal.timeout(DECODE_TIMEOUT_MS) });
    return pixels;
  } finally {
    await worker.terminate();
  }
}

/** Says which profile a PNG's pixels are in. sharp can convert to a profile, but cannot assign one to raw pixels. */
function withProfile(png: Buffer, profile: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from("iCCPicc\0\0"), deflateSync(profile)]);
  const chunk = Buffer.concat([Buffer.alloc(4), content, Buffer.alloc(4)]);
  chunk.writeUInt32BE(content.length - 4);
  chunk.writeUInt32BE(crc32(content), chunk.length - 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)]);
}

/** sharp reads a HEIC's header but not its pixels. This gives them at the stored size, with their colour profile. */
export async function heicAsPng(file: Buffer, { width, height, hasAlpha, icc }: Metadata): Promise<Buffer> {
  const channels = hasAlpha ? 4 : 3;
  const { pixels, ...size } = await decodePixels(file, { width, height }, channels);
  const png = await sharp(pixels, { raw: { ...size, channels } })
    .resize({ ...fittedSize({ width, height }), fit: "fill" })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return icc ? withProfile(png, icc) : png;
}
