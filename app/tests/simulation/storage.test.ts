import { describe, expect, test } from "vitest";
import { backend, clock, device, network, world, worldForEachTest } from "./support/eachTest";

worldForEachTest();

const plantOrphan = () => device.files.set(`${world.address}/orphan.original`, { number: 9, size: 1 });
const keyOf = (text) => [...device.records].find(([, record]) => record.includes(`"${text}"`))[0];

describe("at launch", () => {
  test("orphan files are deleted, and those of drafts and queued replies stay", async () => {
    world.fail("offline");
    await world.send("I kø", [1]);
    await world.compose("Utkast", [2]);
    await world.untilCompressed();
    const inUse = [...device.files];
    plantOrphan();
    await world.relaunch();
    await clock.pass(1_000);
    expect([...device.files]).toEqual(inUse);
  });

  test.each(["keys", "get"])("no file is deleted while %s fails, and the reply goes once it works", async (failing) => {
    world.fail("offline");
    await world.send("Hei", [1]);
    await world.untilCompressed();
    plantOrphan();
    world.app.kill();
    world.app = device.launch();
    await clock.until(() => world.app.outbox);
    device.fails = (access) => access === failing;
    await clock.pass(60_000);
    expect([world.app.state().loaded, device.files.size]).toEqual([true, 2]);
    device.fails = () => false;
    world.reconnect();
    await world.untilSent();
    expect(await world.received()).toEqual([{ text: "Hei", photos: [1] }]);
  });

  test("a read that fails at first does not let a later reply overtake", async () => {
    world.fail("offline");
    await world.send("En");
    await world.send("To");
    const first = keyOf("En");
    let failures = 2;
    device.fails = (access, key) => access === "get" && key === first && failures-- > 0;
    world.fail(undefined);
    await world.relaunch();
    await world.untilSent();
    expect(await world.receivedTexts()).toEqual(["En", "To"]);
  });

  test.each([
    ["cut short", (text) => text.slice(0, 40)],
    ["of a later version", (text) => text.replace('"version":1', '"version":2')],
    ["with no value", () => '{"version":1}'],
    ["with no list of photos", (text) => text.replace('"photos"', '"fotos"')],
    ["with an empty photo", (text) => text.replace('"photos":[', '"photos":[null,')],
  ])("a record %s is left as it is with its files, and the rest are sent", async (_, spoil) => {
    world.fail("offline");
    await world.send("Skadet", [1]);
    await world.send("Hel", [2]);
    await world.untilCompressed();
    world.app.kill();
    const key = keyOf("Skadet");
    const spoiled = spoil(device.records.get(key));
    device.records.set(key, spoiled);
    world.fail(undefined);
    await world.relaunch();
    await world.send("Ny");
    await clock.pass(60_000);
    await world.relaunch();
    await clock.pass(60_000);
    expect(await world.receivedTexts()).toEqual(["Hel", "Ny"]);
    expect(device.records.get(key)).toBe(spoiled);
    expect([...device.files.values()]).toMatchObject([{ number: 1 }]);
  });
});

test("a disk that takes no more writes stops nothing that is queued, and the next launch doubles nothing", async () => {
  world.fail("offline");
  const { caseId } = await world.send("Ovnen er kald", [1], { target: { shopId: backend.shopId } });
  await world.send("Og den piper", [], { target: { caseId } });
  device.fails = (access) => access === "set" || access === "remove";
  world.reconnect();
  await clock.pass(60_000);
  const all = [
    { text: "", photos: [1] },
    { text: "Og den piper", photos: [] },
  ];
  expect([await world.received(caseId), world.app.unsent()]).toEqual([all, []]);
  device.fails = () => false;
  await world.relaunch();
  await world.untilSent();
  expect([await world.received(caseId), device.files.size]).toEqual([all, 0]);
});

describe("two browser tabs", () => {
  test("compress and send each thing once, in the order of the taps, and both see it arrive", async () => {
    const app = await world.openTab();
    world.fail("offline");
    await world.send("En", [1]);
    await world.send("To", [2], { app });
    await world.send("Tre");
    network.requests.length = 0;
    world.reconnect();
    await world.untilSent();
    expect(await world.receivedTexts()).toEqual(["En", "To", "Tre"]);
    expect([device.compressions, network.requests.length]).toEqual([[1, 2], 5]);
    for (const tab of device.apps) expect([tab.unsent(), tab.arrivals.length]).toEqual([[], 3]);
  });

  test("share one draft, which Send in both sends once", async () => {
    const app = await world.openTab();
    const target = { caseId: world.caseId };
    world.app.outbox.drafts.write(target, { text: "Hei" });
    await world.compose("Hei", [1], { app });
    await clock.finish(Promise.all([app, world.app].map(({ outbox }) => outbox.drafts.send(target))));
    await world.untilSent();
    expect([await world.received(), device.stored()]).toEqual([[{ text: "Hei", photos: [1] }], []]);
  });

  test("carry on for each other when one is closed during an upload", async () => {
    await world.send("Hei", [1, 2]);
    await world.openTab();
    await clock.until(() => network.uploading > 0);
    world.app.kill();
    await world.untilSent();
    expect([await world.received(), device.files.size]).toEqual([[{ text: "Hei", photos: [1, 2] }], 0]);
  });

  test("keep the order when one has missed the other's news", async () => {
    const app = await world.openTab();
    world.fail("offline");
    app.listener = null;
    await world.send("En");
    world.app.kill();
    world.fail(undefined);
    await world.send("To", [], { app });
    await world.untilSent();
    expect(await world.receivedTexts()).toEqual(["En", "To"]);
  });

  test("do not send what the other has removed", async () => {
    await world.send("Hei", [1]);
    await clock.until(() => network.uploading > 0);
    world.app.listener = null;
    const app = await world.openTab();
    await clock.finish(app.outbox.remove(device.stored()[0].id));
    await clock.pass(60_000);
    expect([await world.received(), device.stored(), world.app.unsent()]).toEqual([[], [], []]);
  });
});
