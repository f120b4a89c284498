// Plain JavaScript, since Node starts this file by itself, with no compiler in between.
import { parentPort, workerData } from "node:worker_threads";
import decode from "heic-decode";

const { file, width, height } = workerData;
const images = await decode.all({ buffer: file });
// A file may hold several images, and only the size of the primary one has been checked.
const { data } = await images.find((image) => image.width === width && image.height === height).decode();
parentPort.postMessage(data, [data.buffer]);
