import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import { deflateSync } from "node:zlib";
import { fittedSize, type PixelSize } from "@complaint-tracker/contract";
import sharp, { type Channels, type Metadata } from "sharp";
import { pngChunk, withChunks } from "../pngChunks";
import { P3_PRIMARIES, toRgb, type ColourCoding } from "./colours";

const DECODER_FILE = "libheif-js/libheif-wasm/libheif.wasm";

type Pixels = { samples: Uint8ClampedArray; channels: Channels; coding: ColourCoding };

/** Compiled once, so that each thread starts with the code that the earlier ones had optimised. */
let decoder: object | undefined;

/** Decodes to upright pixels of the fitted size, on a thread of its own whose memory goes when it ends. */
async function decodePixels(file: Buffer, size: PixelSize, fitted: PixelSize): Promise<Pixels | null> {
  decoder ??= await readFile(createRequire(import.meta.url).resolve(DECODER_FILE)).then(WebAssembly.compile);
  const worker = new Worker(new URL("heic.worker.js", import.meta.url), {
    workerData: { decoder, file, size, fitted },
    execArgv: [],
    // The decoder prints what it finds wrong with a file. That stays out of the log.
    stdout: true,
    stderr: true,
  });
  try {
    const [pixels] = await once(worker, "message");
    return pixels;
  } finally {
    await worker.terminate();
  }
}

/** Says which profile a PNG's pixels are in. sharp can convert to a profile, but cannot assign one to raw pixels. */
function withProfile(png: Buffer, profile: Buffer): Buffer {
  return withChunks(png, [pngChunk("iCCP", Buffer.from("icc\0\0"), deflateSync(profile))]);
}

async function displayP3Profile(): Promise<Buffer | undefined> {
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: "black" } });
  return (await sharp(await dot.withIccProfile("p3").png().toBuffer()).metadata()).icc;
}

/**
 * sharp reads a HEIC's header but not its pixels. This gives them at the stored size, with their colour profile, or null
 * if the file cannot be decoded.
 */
export async function heicAsPng(file: Buffer, { width, height, icc }: Metadata): Promise<Buffer | null> {
  const fitted = fittedSize({ width, height });
  const pixels = await decodePixels(file, { width, height }, fitted);
  if (!pixels) return null;
  const { samples, channels, coding } = pixels;
  const rgb = toRgb(sharp(samples, { raw: { ...fitted, channels } }), channels, coding);
  if (!rgb) return null;
  const png = await rgb.png({ compressionLevel: 0 }).toBuffer();
  const profile = icc ?? (coding.primaries === P3_PRIMARIES ? await displayP3Profile() : undefined);
  return profile ? withProfile(png, profile) : png;
}
