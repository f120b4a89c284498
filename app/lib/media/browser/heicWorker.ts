// Runs in a Web Worker, which is downloaded only when the browser cannot open a HEIC file itself.
import libheif from "libheif-js/wasm-bundle";

const HEADER_BYTES = 64 * 1024;

/** libheif leaves the colours as stored. Phones store sRGB or Display P3, named in an ICC profile or an nclx box. */
function colourSpaceOf(bytes: Uint8Array): PredefinedColorSpace {
  const header = new TextDecoder("latin1").decode(bytes.subarray(0, HEADER_BYTES)).replaceAll("\0", "");
  return /Display P3|DCI-P3|colrnclx\f/.test(header) ? "display-p3" : "srgb";
}

async function decode(file: Blob): Promise<ImageBitmap | null> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const images = new libheif.HeifDecoder().decode(bytes);
  const image = images.find((candidate) => candidate.is_primary()) ?? images[0];
  if (!image) return null;
  const blank = new ImageData(image.get_width(), image.get_height(), { colorSpace: colourSpaceOf(bytes) });
  const pixels = await new Promise<ImageData | null>((resolve) => image.display(blank, resolve));
  return pixels && createImageBitmap(pixels);
}

/** A file is answered with its upright pixels, and a failure with null. */
self.onmessage = async ({ data, ports: [reply] }: MessageEvent<Blob>) => {
  const bitmap = await decode(data).catch(() => null);
  reply?.postMessage(bitmap, bitmap ? [bitmap] : []);
};

// The decoder works in a timer, where running out of memory would otherwise leave the page waiting.
self.onunhandledrejection = ({ reason }) => reportError(reason);

self.postMessage("ready");
