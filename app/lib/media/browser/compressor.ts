import { fittedSize, PHOTO_LIMITS } from "@complaint-tracker/contract";
import { PhotoFailure } from "@/lib/outbox/photoFiles";
import type { CanvasJob } from "./canvasWorker";
import { takeWebpOrientation } from "./webpOrientation";
import { openWorkerLine } from "./workerLine";

/** Its worker is closed after each photo, since WebAssembly never gives memory back. */
async function decodeHeic(file: Blob): Promise<ImageBitmap | null> {
  if (!/^ftyp(he[ivm].|m[is]f1)$/.test(await file.slice(4, 12).text())) return null;
  const decoder = await openWorkerLine(() => new Worker(new URL("./heicWorker", window.location.href)));
  return decoder.ask<ImageBitmap>(file).finally(decoder.close);
}

/** Loads its worker now, while there may still be a connection. */
export function startCompressor(): (original: Blob) => Promise<Blob> {
  const opening = openWorkerLine(() => new Worker(new URL("./canvasWorker", window.location.href)));
  return async (original) => {
    const canvas = await opening;
    const { file, orientation } = await takeWebpOrientation(original);
    const bitmap = (await canvas.ask<ImageBitmap>(file)) ?? (await decodeHeic(file));
    if (!bitmap) throw new PhotoFailure("unreadable");
    const job: CanvasJob = { bitmap, ...fittedSize(bitmap), orientation, quality: PHOTO_LIMITS.jpegQuality };
    const jpeg = await canvas.ask<Blob>(job, [bitmap]);
    if (!jpeg) throw new PhotoFailure("unreadable");
    return jpeg;
  };
}
