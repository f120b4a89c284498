// npm run simulate -- [how many schedules] [first seed]
import { startBackend } from "./support/backend";
import { runSchedules } from "./support/schedule";

const [total = 1000, firstSeed = 1] = process.argv.slice(2).map(Number);
if (![total, firstSeed].every((number) => Number.isInteger(number) && number > 0)) {
  throw new Error("Usage: npm run simulate -- [how many schedules] [first seed]");
}
const backend = await startBackend();
const started = Date.now();
const { tally, failures } = await runSchedules(backend, total, firstSeed);
console.log({ ...tally, failed: failures.length, seconds: (Date.now() - started) / 1000 });
failures.forEach((failure) => console.error(failure));
process.exitCode = failures.length > 0 ? 1 : 0;
await backend.close();
