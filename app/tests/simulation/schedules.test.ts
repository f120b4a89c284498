import { expect, onTestFinished, test } from "vitest";
import { startBackend } from "./support/backend";
import { runSchedules } from "./support/schedule";

test("under seeded faults and kills, nothing is lost, doubled, reordered or left on disk", async () => {
  const backend = await startBackend();
  onTestFinished(backend.close);
  const { tally, failures } = await runSchedules(backend, 100);
  expect(failures).toEqual([]);
  expect(tally.passed).toBe(100);
  expect(Math.min(tally.kills, tally.faults, tally.photos)).toBeGreaterThan(100);
}, 600_000);
