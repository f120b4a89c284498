// Plain JavaScript, as are the files that it imports, since Node starts it with no compiler in between.
import { parentPort, workerData } from "node:worker_threads";
import { sizeOf } from "./framing.js";
import { decodePlanes, startDecoder } from "./libheif.js";
import { shrinkPlanes } from "./shrinkPlanes.js";

const { decoder, file, size, fitted } = workerData;
// A failure to start is not the file's fault, so it ends the thread with an error. A damaged file gives null.
const libheif = startDecoder(decoder);
try {
  const { planes, frame, coding } = decodePlanes(libheif, file);
  const { width, height } = sizeOf(frame);
  if (width !== size.width || height !== size.height) throw new Error("The header gave another size.");
  const samples = shrinkPlanes(planes, frame, fitted);
  parentPort?.postMessage({ samples, channels: planes.length, coding }, [samples.buffer]);
} catch {
  parentPort?.postMessage(null);
}
