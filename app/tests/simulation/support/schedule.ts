import assert from "node:assert/strict";
import { draftKey, findDraft } from "@/lib/outbox/outgoing";
import { picked } from "./device";
import { newWorld } from "./world";

const DROPS = ["offline", "cut", "lost_reply", "lost_reply", "hang", "silence"];
const FAULTS = [...DROPS, "unavailable", "rate_limited", "expired_token", "expired_token", 502, 200];
const KILLED = Symbol("killed");

/** One user's sends under seeded faults. It throws unless the shop ends up with just what was sent, in order. */
async function runSchedule(backend, seed, tally) {
  const world = await newWorld(backend, seed);
  const { clock, network, device, random } = world;
  const oneOf = (choices) => choices[Math.floor(random() * choices.length)];
  const count = (what, by = 1) => (tally[what] = (tally[what] ?? 0) + by);
  const tabCount = oneOf([1, 1, 2]);
  const apps = [world.app, ...(tabCount > 1 ? [await world.openTab()] : [])];
  const [faultRate, killRate, fullDiskRate] = [oneOf([0.1, 0.3, 0.6]), oneOf([0, 0.01, 0.03]), oneOf([0, 0, 0.1])];
  /** By case id: what the shop must get. */
  const expected = new Map([[world.caseId, []]]);
  const filed = new Map();
  let killsLeft = 6;
  let photoCount = 0;

  network.steps = 2;
  network.buffered = random() < 0.3;
  network.faultFor = () => (random() < faultRate ? oneOf(FAULTS) : undefined);
  device.fails = (access) => (access === "set" || access === "remove") && random() < fullDiskRate;
  const queued = () => [...device.apps].flatMap((app) => app.state()?.queue ?? []);
  /** Kills during one photo's compression, three times over, are the only cause for a refusal here. */
  const refusedIds = new Set();
  clock.betweenEvents = () => {
    for (const { id, refusal } of queued().filter(({ refusal }) => refusal)) {
      assert(refusal === "photo_unreadable" && killRate > 0, `refused as ${refusal}`);
      refusedIds.add(id);
    }
    if (random() >= killRate || killsLeft-- <= 0) return;
    oneOf([...device.apps]).kill();
    apps.push(device.launch());
    count("kills");
  };

  async function anyTab() {
    await clock.pass(50);
    await clock.until(() => [...device.apps].every((app) => app.state()?.loaded));
    return oneOf([...device.apps]);
  }

  const attempt = (app, action) => clock.finish(Promise.race([action, app.died.then(() => KILLED)]));
  const draftIn = (app, target) => findDraft(app.state().drafts, target);
  const storedDraft = (target) =>
    findDraft(
      device.stored().filter(({ queuedAt }) => queuedAt === null),
      target,
    );
  const numbersOf = (item) => item.photos.map(({ label }) => Number(label.slice("IMG_".length)));

  async function type(target, text) {
    for (let app = await anyTab(); draftIn(app, target)?.text !== text; app = await anyTab()) {
      app.outbox.drafts.write(target, { text });
      const settled = ({ typed, unsaved }) => !typed[draftKey(target)] || unsaved[draftKey(target)];
      await clock.until(() => !device.apps.has(app) || settled(app.state()));
      // Told that the text is not stored, the user stays with this tab until it is.
      while (device.apps.has(app) && app.state().typed[draftKey(target)]) {
        app.outbox.drafts.write(target, { text });
        await clock.pass(50);
      }
    }
  }

  async function addPhotos(target) {
    const numbers = Array.from({ length: oneOf([0, 0, 1, 1, 3]) }, () => ++photoCount);
    if (numbers.length === 0) return [];
    const app = await anyTab();
    const result = await attempt(app, app.outbox.intake.add(target, picked(...numbers)));
    const kept = numbersOf(storedDraft(target));
    if (result !== KILLED) assert.equal(kept.length, numbers.length - result.failed.length, "an added photo is lost");
    return kept;
  }

  /** After a kill the user looks: a draft that is still there is sent again, and one that is gone must arrive. */
  async function compose(target, text) {
    await type(target, text);
    let photos = await addPhotos(target);
    let last;
    for (let app = await anyTab(); storedDraft(target); app = await anyTab()) {
      last = storedDraft(target);
      const rejected = numbersOf({ photos: draftIn(app, target)?.photos.filter(({ fault }) => fault) ?? [] });
      const result = await attempt(app, app.outbox.drafts.send(target));
      if (result === KILLED ? !storedDraft(target) : result.queued) {
        photos = photos.filter((number) => !rejected.includes(number));
        break;
      }
    }
    assert(last, "a stored draft is lost");
    return { id: last.id, caseId: last.caseId, text, photos };
  }

  async function meddle(last) {
    const app = await anyTab();
    const what = oneOf(["reconnect", "front", "sweep", "remove", "wait", "wait"]);
    if (what === "reconnect") app.outbox.resume("reconnected");
    if (what === "front") app.outbox.resume("foreground");
    if (what === "remove" && !filed.has(last.caseId)) {
      last.removed = true;
      await attempt(app, app.outbox.remove(last.id));
    }
    await clock.pass(oneOf([0, 500, 3_000, 40_000]));
    if (what === "sweep") await backend.sweepStaged(device.tokens().accessToken);
  }

  for (let number = oneOf([2, 3, 4]); number > 0; number--) {
    const isNewCase = random() < 0.2;
    const target = isNewCase ? { shopId: backend.shopId } : { caseId: oneOf([...expected.keys()]) };
    const sent = await compose(target, `Tekst ${number}`);
    if (isNewCase) filed.set(sent.caseId, sent.text);
    if (isNewCase) expected.set(sent.caseId, sent.photos.length > 0 ? [{ ...sent, text: "" }] : []);
    else expected.get(sent.caseId).push(sent);
    count("sends");
    count("photos", sent.photos.length);
    await meddle(sent);
  }
  await clock.pass(oneOf([5_000, 60_000]));

  // The faults end. One reconnect, and no tap, must now bring everything home.
  killsLeft = 0;
  device.fails = () => false;
  await anyTab();
  world.reconnect();
  await clock.pass(100);
  await clock.until(() => queued().every(({ refusal }) => refusal));
  for (const { id } of queued()) for (const { outbox } of device.apps) await clock.finish(outbox.retry(id));
  await clock.until(() => queued().length === 0);
  await clock.pass(1_000);
  // Only a kill or a failing disk may leave anything for the next launch to clear away.
  if (killRate > 0 || fullDiskRate > 0) apps.push(await world.openTab());
  await clock.until(() => queued().length === 0);
  await clock.pass(1_000);

  const handedOn = apps.flatMap(({ arrivals }) => arrivals.map(({ message }) => message?.id));
  for (const [caseId, sends] of expected) {
    const received = await backend.received(caseId);
    const textsOf = (messages) => messages.map(({ text }) => text);
    assert.equal(new Set(textsOf(received)).size, received.length, "doubled");
    for (const { text, photos } of received) {
      assert.deepEqual(photos, sends.find((sent) => sent.text === text)?.photos, "arrived with other photos");
    }
    // A removed reply may have arrived before the tap, and a refused one gives up its place.
    const kept = sends.filter(({ removed }) => !removed);
    for (const { id, text } of kept) {
      assert(textsOf(received).includes(text), "lost");
      assert(handedOn.includes(id), "left the outbox without entering the cache");
    }
    const inOrder = textsOf(kept.filter(({ id }) => !refusedIds.has(id)));
    assert.deepEqual(
      textsOf(received).filter((text) => inOrder.includes(text)),
      inOrder,
      "reordered",
    );
  }
  if (filed.size > 0) {
    const { shops } = await backend.readMine(device.tokens().accessToken, "/cases");
    const theirs = shops[0].cases.filter(({ id }) => id !== world.caseId);
    assert.deepEqual(theirs.map(({ id, description }) => [id, description]).sort(), [...filed].sort(), "new cases");
  }
  assert.deepEqual(device.stored(), [], "records left on disk");
  assert.deepEqual([...device.files.keys()], [], "files left on disk");
  count("passed");
  count("requests", network.requests.length);
  count("faults", network.requests.filter(({ fault }) => fault).length);
}

/** Runs `total` seeds, a few side by side since each mostly waits for the server. */
export async function runSchedules(backend, total, first = 1) {
  const tally = {};
  const failures = [];
  let next = first;
  async function work() {
    while (next < first + total && failures.length < 5) {
      const seed = next++;
      await runSchedule(backend, seed, tally).catch((error) => failures.push(`Seed ${seed}: ${error.message}`));
      if (seed % 1000 === 0) process.stderr.write(`${seed} schedules\n`);
    }
  }
  await Promise.all(Array.from({ length: 6 }, work));
  return { tally, failures };
}
