// The process that decodes uploads, apart from the server, since no header tells what a file will take: a PNG of 2 MB
// can hold gigabytes of text.
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { Refusal } from "../../http/refusal";
import { reencode } from "../reencode";
import type { Order, Outcome } from "./messages";

const arriving = new Map<number, Buffer[]>();
const decodesUnderWay = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));

/** For when the server has gone. `process.exit` would wait for the threads that are decoding. */
function endAtOnce(): void {
  process.kill(process.pid, "SIGKILL");
}

function tell(message: Outcome | "ready"): void {
  process.send?.(message, (error: Error | null) => error && endAtOnce());
}

async function outcomeOf(id: number, file: Buffer): Promise<Outcome> {
  Atomics.add(decodesUnderWay, 0, 1);
  Atomics.notify(decodesUnderWay, 0);
  try {
    return { id, photo: await reencode(file) };
  } catch (error) {
    return error instanceof Refusal ? { id, problem: error.problem } : { id, error };
  } finally {
    Atomics.sub(decodesUnderWay, 0, 1);
  }
}

function follow({ id, ...order }: Order): void {
  const pieces = arriving.get(id) ?? [];
  arriving.delete(id);
  if ("piece" in order) arriving.set(id, [...pieces, order.piece]);
  else if (order.action === "decode") void outcomeOf(id, Buffer.concat(pieces)).then(tell);
}

// A terminal or a supervisor may signal the whole group, while the server still has uploads to finish.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
process.on("disconnect", endAtOnce).on("message", follow);
await once(new Worker(new URL("memoryGuard.worker.js", import.meta.url), { workerData: decodesUnderWay }), "message");
tell("ready");
