import { expect, test, vi } from "vitest";
import { startJobs } from "../../background";

test("a job that fails is logged and runs again", async () => {
  const log = { error: vi.fn() };
  const err = new Error("down");
  const run = vi.fn().mockRejectedValueOnce(err).mockResolvedValue(undefined);
  const stop = startJobs([{ name: "mail", everySeconds: 0, run }], {}, log);
  await vi.waitUntil(() => run.mock.calls.length > 2, 20_000);
  await stop();
  expect(log.error.mock.calls).toEqual([[{ err, job: "mail" }, "job failed"]]);
});

test("stopping waits for a run under way, and not for the next", async () => {
  const events = [];
  const run = () => new Promise((resolve) => setImmediate(() => resolve(events.push("ran"))));
  await startJobs([{ name: "sweep", everySeconds: 3600, run }], {}, {})();
  expect(events).toEqual(["ran"]);
});
