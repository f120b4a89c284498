// Runs in a Web Worker. It imports nothing, since every import would be downloaded a second time.

export type CanvasJob =
  Blob | { bitmap: ImageBitmap; width: number; height: number; orientation: number; quality: number };

/** For each EXIF orientation from 1 to 8, the matrix that turns the stored pixels upright about their centre. */
const UPRIGHT = [
  { a: 1, b: 0, c: 0, d: 1 },
  { a: -1, b: 0, c: 0, d: 1 },
  { a: -1, b: 0, c: 0, d: -1 },
  { a: 1, b: 0, c: 0, d: -1 },
  { a: 0, b: 1, c: 1, d: 0 },
  { a: 0, b: 1, c: -1, d: 0 },
  { a: 0, b: -1, c: -1, d: 0 },
  { a: 0, b: -1, c: 1, d: 0 },
];

function encode({ bitmap, width, height, orientation, quality }: Exclude<CanvasJob, Blob>): Promise<Blob> {
  const turn = UPRIGHT[orientation - 1];
  const canvas = turn?.b ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.setTransform({ ...turn, e: canvas.width / 2, f: canvas.height / 2 });
  context.drawImage(bitmap, -width / 2, -height / 2, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: "image/jpeg", quality });
}

/** A file is answered with its upright pixels, pixels with a JPEG, and a failure with null. */
self.onmessage = async ({ data, ports: [reply] }: MessageEvent<CanvasJob>) => {
  try {
    const result = data instanceof Blob ? await createImageBitmap(data) : await encode(data);
    reply?.postMessage(result, result instanceof Blob ? [] : [result]);
  } catch {
    reply?.postMessage(null);
  }
};

self.postMessage("ready");
