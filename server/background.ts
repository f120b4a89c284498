import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyBaseLogger } from "fastify";
import type { Job, Parts } from "./parts";

/** Runs each job at once and then at its interval. The function returned stops them, and waits for runs under way. */
export function startJobs(jobs: Job[], parts: Parts, log: FastifyBaseLogger): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = jobs.map(async ({ name, everySeconds, run }) => {
    while (!signal.aborted) {
      await run(parts).catch((err: unknown) => log.error({ err, job: name }, "job failed"));
      await sleep(everySeconds * 1000, undefined, { signal }).catch(() => {});
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
