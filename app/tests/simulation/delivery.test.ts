import { freshEmail } from "@complaint-tracker/stand-in/tests/apiDriver";
import { describe, expect, test } from "vitest";
import { backend, clock, device, network, world, worldForEachTest } from "./support/eachTest";

worldForEachTest();

const uploaded = () => device.stored()[0].photos.filter((photo) => photo.uploaded).length;

describe("uploads", () => {
  test("run two side by side, with progress that only rises", async () => {
    const shares = [];
    world.app.outbox.store.subscribe(({ progress }) => shares.push(...Object.values(progress)));
    await world.send("Hei", [5, 4, 3, 2, 1]);
    await world.untilSent();
    expect(network.mostUploading).toBe(2);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect([shares[0], shares.at(-1)]).toEqual([0, 1]);
    expect(await world.received()).toEqual([{ text: "Hei", photos: [5, 4, 3, 2, 1] }]);
  });

  test("after a kill that follows the first of three are two more, and one message", async () => {
    await world.send("Hei", [1, 2, 3]);
    await clock.until(() => uploaded() === 1);
    network.requests.length = 0;
    await world.relaunch();
    await world.untilSent();
    expect([network.count("attachments"), network.count("messages")]).toEqual([2, 1]);
    expect(await world.received()).toEqual([{ text: "Hei", photos: [1, 2, 3] }]);
  });

  test("that the server has swept are made again, and the message goes", async () => {
    world.fail("offline", "messages");
    await world.send("Hei", [1, 2]);
    await clock.until(() => uploaded() === 2);
    await backend.sweepStaged(device.tokens().accessToken);
    world.reconnect();
    await world.untilSent();
    expect(network.count("attachments")).toBe(4);
    expect(await world.received()).toEqual([{ text: "Hei", photos: [1, 2] }]);
  });

  test("are not repeated for ever to a server that keeps losing them", async () => {
    await world.send("Hei", [1]);
    while (!world.states().includes("failed") && network.count("attachments") < 20) {
      await clock.until(() => uploaded() === 1);
      await backend.sweepStaged(device.tokens().accessToken);
      await clock.until(() => uploaded() === 0);
      await clock.pass(100);
    }
    expect(network.count("attachments")).toBe(5);
  });

  test("stop at Remove, and the shop gets nothing", async () => {
    await world.send("Hei", [1, 2, 3]);
    await clock.until(() => network.uploading === 2);
    await clock.finish(world.app.outbox.remove(device.stored()[0].id));
    await clock.pass(60_000);
    expect(network.requests).toMatchObject([{ aborted: true }, { aborted: true }]);
    expect([await world.received(), device.stored(), device.files.size]).toEqual([[], [], 0]);
  });

  test.each([
    ["before", 0],
    ["after", 5_000],
  ])("of a file that went missing %s compression fail visibly, and it takes a tap to send the rest", async (_, ms) => {
    world.fail("offline");
    await world.send("Hei", [1, 2]);
    await clock.pass(ms);
    for (const [name, { number }] of device.files) if (number === 2) device.files.delete(name);
    world.reconnect();
    await clock.pass(60_000);
    expect(world.app.unsent()).toMatchObject([
      { reason: "photo_missing", photos: [{ fault: null }, { fault: "missing" }] },
    ]);
    expect(await world.received()).toEqual([]);
    await clock.finish(world.app.outbox.sendWithoutFailedPhotos(device.stored()[0].id));
    await world.untilSent();
    expect(await world.received()).toEqual([{ text: "Hei", photos: [1] }]);
  });
});

describe("when the server commits and its answer is lost", () => {
  test.each(["cases", "attachments", "messages"])("to a POST of %s, there is one of each", async (kind) => {
    world.fail("lost_reply", kind, 1);
    const { caseId } = await world.send("Ovnen er kald", [1], { target: { shopId: backend.shopId } });
    await world.untilSent();
    expect(network.requests.filter((request) => request.kind === kind)).toMatchObject([
      { status: 201 },
      { status: 200 },
    ]);
    const { shops } = await backend.readMine(device.tokens().accessToken, "/cases");
    expect(shops[0].cases).toMatchObject([{ id: caseId, description: "Ovnen er kald" }, { id: world.caseId }]);
    expect(await world.received(caseId)).toEqual([{ text: "", photos: [1] }]);
    expect(world.app.arrivals).toMatchObject([{ filed: { id: caseId } }, { message: { caseId } }]);
  });

  test("the reply counts as sent even if the case has closed since", async () => {
    world.fail("lost_reply", "messages", 1);
    await world.send("Hei");
    await clock.until(() => world.states()[0] === "offline");
    await backend.asShop("POST", `/cases/${world.caseId}/status`, { status: "closed" });
    await world.untilSent();
    expect(await world.receivedTexts()).toEqual(["Hei"]);
  });
});

describe("the session", () => {
  test("is renewed once when its token runs out under two uploads", async () => {
    await world.compose("Hei", [1, 2]);
    await world.untilCompressed();
    world.fail("expired_token", "attachments", 1);
    await world.send("Hei");
    await world.untilSent();
    expect(network.count("refresh")).toBe(1);
    expect(await world.received()).toEqual([{ text: "Hei", photos: [1, 2] }]);
  });

  test("that expires keeps unsent replies for the same address; another sees and sends none", async () => {
    network.faultFor = ({ kind }) => (kind === "refresh" ? "session_expired" : "expired_token");
    await world.send("Hei", [1]);
    await clock.until(() => !world.app.outbox);
    world.fail(undefined);
    network.requests.length = 0;
    await world.signIn(freshEmail());
    await clock.pass(60_000);
    expect([world.app.unsent(), network.requests]).toEqual([[], []]);
    await clock.finish(world.app.session.store.getState().account.signOut());
    await world.signIn();
    await world.untilSent();
    expect(await world.received()).toEqual([{ text: "Hei", photos: [1] }]);
  });

  test("that is signed out during compression leaves no record or file, and sends nothing", async () => {
    await world.send("Hei", [1, 2]);
    await world.compose("Utkast", [3]);
    await clock.finish(world.app.session.store.getState().account.signOut());
    await clock.pass(60_000);
    expect([[...device.records], [...device.files], await world.received()]).toEqual([[], [], []]);
  });
});

test("with 100 replies queued, Send takes one read and one write, and draining them a few accesses each", async () => {
  const texts = Array.from({ length: 101 }, (_, index) => `Svar ${index}`);
  world.fail("offline");
  for (const text of texts.slice(0, 100)) await world.send(text);
  await world.compose(texts[100]);
  await clock.until(() => world.app.state().drafts.length === 1);
  await clock.pass(10);
  const shown = world.app.unsent();
  device.accesses.length = 0;
  await clock.finish(world.app.outbox.drafts.send({ caseId: world.caseId }));
  expect(device.accesses).toEqual(["get", "set"]);
  // The other bubbles keep their identity, so none is drawn again.
  expect(world.app.unsent().filter((unsent) => !shown.includes(unsent))).toMatchObject([{ text: texts[100] }]);
  world.reconnect();
  await world.untilSent();
  expect(device.accesses.length).toBeLessThan(6 * texts.length);
  expect(await world.receivedTexts()).toEqual(texts);
});
