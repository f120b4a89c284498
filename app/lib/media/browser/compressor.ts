import { fittedSize, PHOTO_LIMITS } from "@complaint-tracker/contract";
import { DecoderNotLoaded, PhotoFailure } from "@/lib/outbox/photoFiles";
import type { CanvasJob } from "./canvasWorker";
import { takeWebpOrientation } from "./webpOrientation";
import { openWorkerLine, type WorkerLine } from "./workerLine";

/** Other photos wait this long for the HEIC decoder's download, which then goes on without them. */
const DECODER_PATIENCE_MS = 500;

let download: [Promise<WorkerLine>, Promise<void>] | undefined;

async function takeHeicDecoder(): Promise<WorkerLine> {
  download ??= [
    openWorkerLine(() => new Worker(new URL("./heicWorker", window.location.href))),
    new Promise((resolve) => setTimeout(resolve, DECODER_PATIENCE_MS)),
  ];
  const [opening] = download;
  // A decoder that has failed to start is not waited for either: `opening` then rejects.
  const settled = await Promise.race(download).then(Boolean, () => true);
  if (!settled) throw new DecoderNotLoaded();
  download = undefined;
  return opening;
}

/** Its worker is closed after each photo, since WebAssembly never gives memory back. */
async function decodeHeic(file: Blob): Promise<ImageBitmap | null> {
  if (!/^ftyp(he[ivm].|m[is]f1)$/.test(await file.slice(4, 12).text())) return null;
  const decoder = await takeHeicDecoder();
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
