import assert from "node:assert/strict";
import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { spread } from "./waiting";

const KINDS = ["photo", "message", "code"];
const FAILURES_AWAITED = 5;
/** For the median 503 while a service refuses connections. It is far above the figure, to hold on a loaded machine. */
const QUICK_MS = 3000;

/** Each fault's `begin` gives the function that ends it, as an operator or a supervisor would. */
const stopInstance = (name, signal) => ({
  name,
  async begin({ instances }) {
    const instance = instances[randomInt(instances.length)];
    const { code } = await instance.stop(signal);
    assert.equal(code, signal === "SIGTERM" ? 0 : null);
    return instance.start;
  },
});

const stopService = (name, serviceOf) => ({
  name,
  isQuick: true,
  begin: (deployment) =>
    serviceOf(deployment)
      .stop()
      .then(() => serviceOf(deployment).start),
});

const silence = (name, link) => ({
  name,
  begin({ links }) {
    links[link].silence();
    return links[link].mend;
  },
});

const fillDisk = (name) => ({ name, isQuick: true, begin: ({ disk }) => disk.fill().then(() => disk.makeRoom) });

const kill = stopInstance("kill -9 an instance", "SIGKILL");
const terminate = stopInstance("SIGTERM an instance", "SIGTERM");

/** News of a case that comes meanwhile must be mailed afterwards. */
const stopSmtp = {
  name: "stop SMTP",
  isQuick: true,
  async begin({ smtp, mailbox }, { shop, clients: [{ email }], until }) {
    await smtp.stop();
    const { id } = await shop.fileCase(email);
    await shop.reply(id, "Vi ser på saken.");
    return async () => {
      await smtp.start();
      await until("the case's news is mailed", () => mailbox.mails.some(({ text }) => text.includes(id)));
    };
  },
};

const killOnFullDisk = {
  name: "kill -9 with the data folder full",
  async begin({ disk, instances: [instance] }) {
    await disk.fill();
    await instance.stop("SIGKILL");
    // A supervisor tries at once. Whether that start succeeds depends on the room that recovery needs.
    await instance.start().catch(() => {});
    await instance.stop("SIGKILL");
    return () => disk.makeRoom().then(instance.start);
  },
};

/** `short` is the short run. The full run adds the faults that take long to notice or to end. */
export const FAULTS = {
  twoInstances: {
    short: [
      kill,
      terminate,
      stopService("restart PostgreSQL", ({ postgres }) => postgres),
      stopService("stop storage", ({ storage }) => storage),
      stopSmtp,
      fillDisk("fill an instance's temporary folder"),
    ],
    slow: [
      silence("silence an instance's link to PostgreSQL", "database"),
      silence("silence its link to storage", "storage"),
    ],
  },
  embeddedDefault: { short: [kill, terminate, stopSmtp, fillDisk("fill the data folder")], slow: [killOnFullDisk] },
};

const isFailure = ({ status }) => status === null || status === 503;

/** Waits until every instance has acknowledged every kind of request, and every client has sent another reply. */
export async function untilHealthy({ instances }, traffic) {
  const since = performance.now();
  const counts = traffic.clients.map(({ replies }) => replies.length);
  await traffic.until("every instance and client works", () => {
    const good = traffic.triesSince(since).filter((one) => one.began >= since && !isFailure(one));
    const works = (instance) =>
      KINDS.every((kind) => good.some((one) => one.instance === instance && one.kind === kind));
    return instances.every(works) && traffic.clients.every(({ replies }, n) => replies.length > counts[n]);
  });
}

/** Holds a fault until clients have met it, ends it, and waits for the recovery. Gives the tries that failed. */
export async function inject({ name, begin, isQuick }, deployment, traffic, holdSeconds) {
  const began = performance.now();
  const failures = () => traffic.triesSince(began).filter(isFailure);
  const end = await begin(deployment, traffic);
  await traffic.until(`clients notice: ${name}`, () => failures().length >= FAILURES_AWAITED);
  await sleep(holdSeconds * 1000);
  const refusals = failures().flatMap(({ status, ms }) => (status === 503 ? [ms] : []));
  if (isQuick) assert.ok((spread(refusals).median ?? Infinity) < QUICK_MS, `503 was slow or missing: ${name}`);
  const ended = performance.now();
  await end();
  await untilHealthy(deployment, traffic);
  return { failed: failures().length, refusals, recoveryMs: performance.now() - ended };
}
