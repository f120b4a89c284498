// Runs in a Web Worker. It imports nothing, since every import would be downloaded a second time.

export type CanvasJob = Blob | { bitmap: ImageBitmap; width: number; height: number; quality: number };

function encode({ bitmap, width, height, quality }: Exclude<CanvasJob, Blob>): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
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
