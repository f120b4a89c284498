import { setTimeout as sleep } from "node:timers/promises";

const PATIENCE_SECONDS = 120;

/** Waits for a condition, and fails with what it waited for. */
export async function until(what, holds) {
  const deadline = Date.now() + PATIENCE_SECONDS * 1000;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Waited ${PATIENCE_SECONDS} seconds until ${what}.`);
    await sleep(50);
  }
}

/** The median and the longest of some durations, in whole milliseconds. */
export function spread(durations) {
  const sorted = durations.map(Math.round).sort((a, b) => a - b);
  return { median: sorted[sorted.length >> 1] ?? null, longest: sorted.at(-1) ?? null };
}
