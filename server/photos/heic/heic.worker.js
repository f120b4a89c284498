// Plain JavaScript, as are the files that it imports, since Node starts it with no compiler in between.
import { parentPort, workerData } from "node:worker_threads";
import { sizeOf } from "./framing.js";
import { decodePlanes } from "./libheif.js";
import { shrinkPlanes } from "./shrinkPlanes.js";

const { decoder, file, size, fitted } = workerData;
const { planes, frame, coding } = decodePlanes(decoder, file);
const { width, height } = sizeOf(frame);
if (width !== size.width || height !== size.height) throw new Error("The image is not the size that its header gives.");
const samples = shrinkPlanes(planes, frame, fitted);
parentPort?.postMessage({ samples, channels: planes.length, coding }, [samples.buffer]);
