/** Sends replies with photos through real faults, audits what is stored, and measures memory under bursts of uploads. */
import { parseArgs } from "node:util";
import { buildCli } from "../support/serverProcess";
import { audit } from "./audit";
import { BURSTS, MIXED_BURST, sendBurst } from "./burst";
import { embeddedDefault, postgresAndDisk, twoInstances } from "./deployments";
import { FAULTS, inject, untilHealthy } from "./faults";
import { startTraffic } from "./traffic";
import { spread } from "./waiting";

const { values: given } = parseArgs({ options: { short: { type: "boolean" }, only: { type: "string" } } });
const { rounds, holdSeconds, mostMinutes } = given.short
  ? { rounds: 1, holdSeconds: 1, mostMinutes: 15 }
  : { rounds: 3, holdSeconds: 3, mostMinutes: 40 };
const LOG_SHOWN = 3000;

const owned = [];
const own = (thing) => (owned.push(thing), thing);

async function closeOwned() {
  while (owned.length > 0) await owned.pop().close();
}

function inWords(durations) {
  const { median, longest } = spread(durations);
  return median === null ? "none" : `median ${median} ms, longest ${longest} ms`;
}

async function runFaults(deployment, { short, slow }) {
  const traffic = own(await startTraffic(deployment));
  await untilHealthy(deployment, traffic);
  for (const fault of given.short ? short : [...short, ...slow]) {
    await traffic.renewSessions();
    const results = [];
    while (results.length < rounds) results.push(await inject(fault, deployment, traffic, holdSeconds));
    const failed = results.reduce((sum, result) => sum + result.failed, 0);
    const refusals = inWords(results.flatMap((result) => result.refusals));
    const recovery = (Math.max(...results.map((result) => result.recoveryMs)) / 1000).toFixed(1);
    console.log(`  ${fault.name}: ${failed} tries failed; 503: ${refusals}; recovered within ${recovery} s`);
  }
  await traffic.finish();
  const { replies, photos, strays } = await audit(deployment, traffic);
  console.log(`  ${replies} replies and ${photos} photos are each there once. ${strays} stray files were swept.`);
}

async function runBursts({ instances: [instance] }, bursts) {
  for (const burst of bursts) {
    // Memory that one burst left behind would hide the next one's.
    await instance.restart();
    const { seconds, addedMb, rise, listings } = await sendBurst(instance, burst);
    const memory = `+${addedMb} MB (server ${rise.server}, decoder ${rise.decoder})`;
    console.log(`  ${burst.name}: ${memory}, ${seconds} s; GET /cases: ${inWords(listings)}`);
  }
}

const PARTS = {
  services: ["Two instances, PostgreSQL and S3", twoInstances, (it) => runFaults(it, FAULTS.twoInstances)],
  embedded: ["The embedded default", embeddedDefault, (it) => runFaults(it, FAULTS.embeddedDefault)],
  memory: [
    "Fifty uploads of 10 MB at once",
    postgresAndDisk,
    (it) => runBursts(it, given.short ? [MIXED_BURST] : BURSTS),
  ],
  "embedded-memory": ["The same on the embedded default", embeddedDefault, (it) => runBursts(it, [MIXED_BURST])],
};

async function runPart([title, deploy, act]) {
  console.log(title);
  const deployment = await deploy(own);
  await act(deployment).catch((error) => {
    for (const { url, output } of deployment.instances) console.error(`Log of ${url}:\n${output().slice(-LOG_SHOWN)}`);
    throw error;
  });
  await closeOwned();
}

async function runAll() {
  if (given.only && !(given.only in PARTS)) throw new Error(`--only takes ${Object.keys(PARTS).join(", ")}.`);
  await buildCli();
  for (const name of given.only ? [given.only] : Object.keys(PARTS)) await runPart(PARTS[name]);
  console.log(`Passed in ${Math.round(performance.now() / 1000)} s.`);
}

const cutShort = new Promise((_resolve, reject) => {
  setTimeout(() => reject(new Error(`The run took over ${mostMinutes} minutes.`)), mostMinutes * 60_000);
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => reject(new Error(`Got ${signal}.`)));
  process.on("uncaughtException", reject);
});

await Promise.race([runAll(), cutShort]).catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
await closeOwned();
process.exit();
