import { spawn, type ChildProcess, type SpawnOptions } from "node:child_process";
import { randomInt } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { rm } from "node:fs/promises";
import { createServer } from "node:net";
import { delimiter, join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

/** A program that serves on loopback from a temporary folder. */
export type Service = {
  /** Starts it again, on the same ports and folder, and resolves once it answers. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
  restart: () => Promise<void>;
  /** Stops it and deletes its folder. */
  close: () => Promise<void>;
};

type Recipe = {
  program: string;
  args: string[];
  options?: SpawnOptions;
  folder: string;
  stopSignal: NodeJS.Signals;
  /** Rejects while the service does not answer. */
  probe: () => Promise<void>;
};

const START_SECONDS = 90;
const OUTPUT_KEPT = 4000;
/** Below the ports that the system hands to outgoing connections, which could take one during a restart. */
const PORTS = [20_000, 32_000] as const;

export function findProgram(name: string, moreFolders: string[], howToInstall: string): string {
  const folders = [...(process.env.PATH ?? "").split(delimiter), ...moreFolders];
  const program = folders.map((folder) => join(folder, name)).find(existsSync);
  if (!program) throw new Error(`${name} is neither on PATH nor in its usual folder. ${howToInstall}`);
  return program;
}

const handedOut = new Set<number>();

export async function freePort(): Promise<number> {
  const port = randomInt(...PORTS);
  if (handedOut.has(port)) return freePort();
  handedOut.add(port);
  const listener = createServer().listen(port, "127.0.0.1");
  try {
    await once(listener, "listening");
  } catch {
    return freePort();
  }
  await once(listener.close(), "close");
  return port;
}

function isRunning(child?: ChildProcess): child is ChildProcess {
  return child?.exitCode === null && child.signalCode === null;
}

export async function runService({ program, args, options, folder, stopSignal, probe }: Recipe): Promise<Service> {
  let child: ChildProcess | undefined;

  async function start(): Promise<void> {
    let output = "";
    const keep = (chunk: unknown): void => void (output = (output + String(chunk)).slice(-OUTPUT_KEPT));
    child = spawn(program, args, { ...options, cwd: folder, stdio: ["ignore", "ignore", "pipe"] }).on("error", keep);
    child.stderr?.on("data", keep);
    const deadline = Date.now() + START_SECONDS * 1000;
    for (;;) {
      try {
        return await probe();
      } catch (cause) {
        if (!isRunning(child) || Date.now() > deadline)
          throw new Error(`${program} did not start:\n${output}`, { cause });
        await sleep(100);
      }
    }
  }

  async function stop(): Promise<void> {
    if (!isRunning(child)) return;
    child.kill(stopSignal);
    await once(child, "exit");
  }

  async function close(): Promise<void> {
    await stop();
    await rm(folder, { recursive: true, force: true });
  }

  try {
    await start();
  } catch (error) {
    await close();
    throw error;
  }
  return { start, stop, restart: () => stop().then(start), close };
}
