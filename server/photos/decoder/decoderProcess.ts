import { fork } from "node:child_process";
import { Refusal, unavailable } from "../../http/refusal";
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

const DEADLINE_MS = 60_000;

/** What Node may need to start, and none of the server's secrets. */
function environment(): NodeJS.ProcessEnv {
  const needed = Object.entries(process.env).filter(([name]) => /^(NODE_OPTIONS|TMPDIR|(DY)?LD_\w+)$/.test(name));
  // This has glibc give large blocks back when they are freed. By default it keeps up to 64 MB for each thread.
  return { ...Object.fromEntries(needed), MALLOC_MMAP_THRESHOLD_: "131072" };
}

/** `onDeath` hears why the process ended, unless it was out of room or told to end. */
export function startDecoderProcess(script: URL, onDeath: (cause: string) => void): DecoderProcess {
  const child = fork(script, {
    env: environment(),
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
    child.on("close", (code, signal) => {
      ending = printed.includes(OUT_OF_ROOM) ? "out of room" : "died";
      if (ending === "died" && !child.killed) onDeath(signal ?? `exit code ${code}`);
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
    if ("photo" in outcome) return outcome.photo;
    throw "problem" in outcome ? new Refusal(outcome.problem.code, outcome.problem.detail) : unavailable(outcome.error);
  }

  const end: DecoderProcess["end"] = () => (child.kill("SIGKILL"), ended);

  const decodeInTime: DecoderProcess["decode"] = (file) => {
    const deadline = setTimeout(() => (onDeath("deadline"), end()), DEADLINE_MS);
    return decode(file).finally(() => clearTimeout(deadline));
  };

  return { started, end, decode: decodeInTime, hasEnded: () => ending !== undefined };
}
