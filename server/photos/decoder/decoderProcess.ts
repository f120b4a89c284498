import { fork } from "node:child_process";
import { Refusal } from "../../http/refusal";
import type { CleanPhoto } from "../reencode";
import { OUT_OF_ROOM, type Order, type Outcome } from "./messages";

/** Why a process gave no answer. Any of the images that it held may be the cause, or none. */
export type Ending = "out of room" | "died";

export type DecoderProcess = {
  /** Settles when it can take work, or has ended first. */
  started: Promise<boolean>;
  hasEnded: () => boolean;
  decode: (file: AsyncIterable<Buffer>) => Promise<CleanPhoto | Ending>;
  end: () => Promise<unknown>;
};

/** Has glibc give large blocks back when they are freed. By default it keeps up to 64 MB for each thread. */
const ALLOCATOR_SETTING = { MALLOC_MMAP_THRESHOLD_: "131072" };

export function startDecoderProcess(script: URL): DecoderProcess {
  const child = fork(script, {
    env: { ...process.env, ...ALLOCATOR_SETTING },
    execArgv: [],
    serialization: "advanced",
    stdio: ["ignore", "pipe", "inherit", "ipc"],
  });
  const waiting = new Map<number, (outcome: Outcome | Ending) => void>();
  let lastId = 0;
  let printed = "";
  let ending: Ending | undefined;

  // A failure to start or to send is followed by "close".
  child.on("error", () => {});
  child.stdout?.on("data", (text) => (printed += text));
  child.on("message", (outcome: Outcome) => waiting.get(outcome.id)?.(outcome));
  const ended = new Promise<false>((resolve) =>
    child.on("close", () => {
      ending = printed.includes(OUT_OF_ROOM) ? "out of room" : "died";
      for (const settle of waiting.values()) settle(ending);
      resolve(false);
    }),
  );
  const started = Promise.race([new Promise<true>((resolve) => child.once("message", () => resolve(true))), ended]);

  const send = (order: Order): Promise<unknown> => new Promise((sent) => child.send(order, sent));

  async function handOver(id: number, file: AsyncIterable<Buffer>): Promise<void> {
    try {
      for await (const piece of file) await send({ id, piece });
      await send({ id, action: "decode" });
    } catch (error) {
      await send({ id, action: "drop" });
      throw error;
    }
  }

  async function decode(file: AsyncIterable<Buffer>): Promise<CleanPhoto | Ending> {
    await started;
    if (ending) return ending;
    const id = ++lastId;
    const answered = new Promise<Outcome | Ending>((settle) => waiting.set(id, settle));
    const outcome = await handOver(id, file)
      .then(() => answered)
      .finally(() => waiting.delete(id));
    if (typeof outcome === "string") return outcome;
    if (outcome.photo) return outcome.photo;
    throw outcome.problem ? new Refusal(outcome.problem.code, outcome.problem.detail) : new Error("Decoding failed.");
  }

  return { started, decode, hasEnded: () => ending !== undefined, end: () => (child.kill("SIGKILL"), ended) };
}
