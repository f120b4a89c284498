import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { Worker } from "node:worker_threads";

// A process takes its peak with it when it ends, so the children are read every millisecond, on a thread of their own.
const SAMPLER = String.raw`
  const { readFileSync } = require("node:fs");
  const { parentPort, workerData: pid } = require("node:worker_threads");
  const read = (path) => { try { return readFileSync(path, "utf8"); } catch { return ""; } };
  const peakOf = (child) => Number(/VmHWM:\s+(\d+)/.exec(read("/proc/" + child + "/status"))?.[1] ?? 0);
  const isForkOnly = (child) => read("/proc/" + child + "/cmdline") === read("/proc/" + pid + "/cmdline");
  let most = 0;
  setInterval(() => {
    const children = read("/proc/" + pid + "/task/" + pid + "/children").match(/\d+/g) ?? [];
    most = Math.max(most, children.reduce((sum, child) => sum + (isForkOnly(child) ? 0 : peakOf(child)), 0));
  }, 1);
  parentPort.on("message", () => parentPort.postMessage(most));
`;

const childrenOf = (pid) => (readFileSync(`/proc/${pid}/task/${pid}/children`, "utf8").match(/\d+/g) ?? []).map(Number);

const kibibytes = (pid, field) =>
  Number(new RegExp(`${field}:\\s+(\\d+)`).exec(readFileSync(`/proc/${pid}/status`, "utf8"))[1]);

/**
 * Starts to watch a server and its decoder. The function that it gives ends the watch, and tells how far the resident
 * memory of each rose, in MB. Their peaks may have come at different times.
 */
export async function watchMemory(pid) {
  const children = childrenOf(pid);
  // This makes Linux forget the peak so far.
  for (const each of [pid, ...children]) writeFileSync(`/proc/${each}/clear_refs`, "5");
  const before = kibibytes(pid, "VmRSS");
  const childrenBefore = children.reduce((sum, child) => sum + kibibytes(child, "VmRSS"), 0);
  const sampler = new Worker(SAMPLER, { eval: true, workerData: pid, execArgv: [] });
  await once(sampler, "online");
  return async () => {
    sampler.postMessage("done");
    const [childrenPeak] = await once(sampler, "message");
    await sampler.terminate();
    const rises = [kibibytes(pid, "VmHWM") - before, childrenPeak - childrenBefore];
    const [server, decoder] = rises.map((rise) => Math.round((rise * 1024) / 1e6));
    return { server, decoder };
  };
}
