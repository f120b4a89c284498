// The phone's decoded images, on real pixels. Each is upright and has lost its metadata, and is held until released.
import heicDecode from "heic-decode";
import sharp from "sharp";
import { readFakeFile } from "./fileSystem";

const fresh = () => ({
  /** Native objects that have not been released. */
  held: new Set(),
  /** The most that were held as a decode began: 0 when each photo is let go before the next. */
  mostHeldAtDecode: 0,
  mostPixels: 0,
  /** When set, a saved image is padded to this size. */
  savedBytes: undefined,
  /** Decodes wait for this. */
  gate: Promise.resolve(),
});

export const bitmaps = fresh();

export const resetBitmaps = () => Object.assign(bitmaps, fresh());

/** Makes decoding wait until the function that it gives is called. */
export function holdDecoding() {
  let letGo;
  bitmaps.gate = new Promise((resolve) => (letGo = resolve));
  return letGo;
}

export class SharedObject {
  constructor() {
    bitmaps.held.add(this);
  }
  release() {
    bitmaps.held.delete(this);
  }
  demandHeld() {
    if (!bitmaps.held.has(this)) throw new Error("The shared object has been released.");
  }
}

export const fromPixels = ({ data, info: { width, height, channels } }) =>
  sharp(data, { raw: { width, height, channels } });

export const toPixels = (image) => image.raw().toBuffer({ resolveWithObject: true });

async function opened(bytes) {
  if (!bytes) throw new Error("No such file.");
  if (!bytes.subarray(4, 11).toString().startsWith("ftyphei")) return sharp(bytes, { autoOrient: true });
  const { data, width, height } = await heicDecode({ buffer: bytes });
  return fromPixels({ data: Buffer.from(data.buffer), info: { width, height, channels: 4 } });
}

/** Without bounds, the whole image is decoded. */
export async function decode(uri, { maxWidth, maxHeight } = {}) {
  bitmaps.mostHeldAtDecode = Math.max(bitmaps.mostHeldAtDecode, bitmaps.held.size);
  const decoding = new SharedObject();
  try {
    await bitmaps.gate;
    const image = await opened(readFakeFile(uri));
    const pixels = await toPixels(image.resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true }));
    bitmaps.mostPixels = Math.max(bitmaps.mostPixels, pixels.info.width * pixels.info.height);
    return pixels;
  } finally {
    decoding.release();
  }
}
