// Ends the decoder's process when its memory passes the limit: nothing else stops a native decoder that is at work.
// It has a thread of its own, since the main one can be busy for long enough to copy a hundred megabytes.
import { writeSync } from "node:fs";
import { parentPort, workerData } from "node:worker_threads";
import { DECODER_MEGABYTES, OUT_OF_ROOM } from "./messages";

const CHECK_EVERY_MS = 2;
const STANDARD_OUTPUT = 1;

const decodesUnderWay: Int32Array = workerData;
const mostBytes = process.memoryUsage.rss() + DECODER_MEGABYTES * 1e6;
parentPort?.postMessage("watching");

while (process.memoryUsage.rss() <= mostBytes) {
  const count = Atomics.load(decodesUnderWay, 0);
  Atomics.wait(decodesUnderWay, 0, count, count === 0 ? Infinity : CHECK_EVERY_MS);
}
try {
  writeSync(STANDARD_OUTPUT, OUT_OF_ROOM);
} finally {
  process.kill(process.pid, "SIGKILL");
}
