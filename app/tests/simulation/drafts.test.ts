import { describe, expect, test } from "vitest";
import { picked } from "./support/device";
import { backend, clock, device, network, world, worldForEachTest } from "./support/eachTest";

worldForEachTest();

const reply = () => ({ caseId: world.caseId });
const labels = ({ photos }) => photos.map(({ label }) => label);
const tapSend = () => clock.finish(world.app.outbox.drafts.send(reply()));
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

describe("a draft", () => {
  test("is kept per case and per shop through a kill, and nothing leaves the phone before Send", async () => {
    const newCase = { shopId: backend.shopId };
    await world.compose("Svar", [2, 1]);
    world.app.outbox.drafts.write(newCase, { product: "Ovn", purchaseDate: "2025-03-01" });
    await world.compose("Ny sak", [3], { target: newCase });
    await world.relaunch();
    await clock.pass(60_000);
    const drafts = Object.fromEntries(world.app.state().drafts.map((draft) => [draft.text, draft]));
    expect(drafts.Svar).toMatchObject({ ...reply(), queuedAt: null });
    expect(labels(drafts.Svar)).toEqual(["IMG_2", "IMG_1"]);
    expect(drafts["Ny sak"]).toMatchObject({ ...newCase, product: "Ovn", purchaseDate: "2025-03-01" });
    expect(network.requests).toEqual([]);
  });

  test("stores the last of many quick keystrokes, in a few writes", async () => {
    for (const count of upTo(200)) world.app.outbox.drafts.write(reply(), { text: "a".repeat(count) });
    device.accesses.length = 0;
    await clock.pass(100);
    expect(device.stored()).toMatchObject([{ text: "a".repeat(200) }]);
    expect(device.accesses.filter((access) => access === "set")).toHaveLength(1);
  });

  test("leaves no record or file once its text and photos are removed", async () => {
    await world.compose("Hei", [1, 2]);
    world.app.outbox.drafts.write(reply(), { text: "" });
    // The first is being compressed, and the second waits.
    for (const { id } of device.stored()[0].photos)
      await clock.finish(world.app.outbox.drafts.removePhoto(reply(), id));
    await clock.pass(5_000);
    expect([device.stored(), [...device.files]]).toEqual([[], []]);
  });

  test("takes two of four more photos when it has eight", async () => {
    await world.compose("", upTo(8));
    expect(await world.compose("", [9, 10, 11, 12])).toEqual({ added: 2, overLimit: 2, failed: [] });
    await world.untilCompressed();
    expect(device.files.size).toBe(10);
  });

  test("gets the photo once, when Android has killed the app behind the camera", async () => {
    await world.compose("Se her", upTo(9));
    await clock.finish(world.app.outbox.intake.notePickerOpen(reply()));
    for (const pending of [picked(10, 11), picked(12)]) {
      world.app.kill();
      world.app = device.launch();
      await clock.until(() => world.app.outbox);
      await clock.finish(world.app.outbox.intake.recoverPick(async () => pending));
    }
    expect(device.stored()).toMatchObject([{ ...reply(), text: "Se her" }]);
    expect(labels(device.stored()[0])).toEqual(upTo(10).map((number) => `IMG_${number}`));
  });
});

describe("Send", () => {
  test("stores the reply before the composer clears", async () => {
    await world.compose("Hei");
    void world.app.outbox.drafts.send(reply());
    await clock.until(() => world.app.state().drafts.length === 0);
    expect(device.stored()).toMatchObject([{ text: "Hei", queuedAt: expect.any(Number) }]);
  });

  test("tapped twice sends once", async () => {
    await world.compose("Hei", [1]);
    const { send } = world.app.outbox.drafts;
    const results = await clock.finish(Promise.all([send(reply()), send(reply())]));
    expect(results.map(({ queued }) => queued)).toEqual([true, false]);
    await world.untilSent();
    expect(await world.received()).toEqual([{ text: "Hei", photos: [1] }]);
  });

  test("takes along the photos that are still being moved in", async () => {
    void world.app.outbox.intake.add(reply(), picked(1, 2, 3));
    await tapSend();
    await world.untilSent();
    expect(await world.received()).toEqual([{ text: "", photos: [1, 2, 3] }]);
  });

  test("keeps what is typed while it is being stored, as the next draft", async () => {
    await world.compose("Hei.");
    void world.app.outbox.drafts.send(reply());
    await clock.until(() => device.stored()[0].queuedAt);
    world.app.outbox.drafts.write(reply(), { text: "Hei. Og" });
    await world.untilSent();
    expect(await world.receivedTexts()).toEqual(["Hei."]);
    expect(device.stored()).toMatchObject([{ text: "Og", queuedAt: null }]);
  });

  test.each([
    ["required", " \n "],
    ["too_long", "å".repeat(5001)],
  ])("keeps in the composer a text that the server would refuse as %s", async (reason, text) => {
    expect(await world.send(text)).toEqual({ queued: false, reason });
    expect(device.stored()).toMatchObject([{ text, queuedAt: null }]);
  });
});

describe("compression", () => {
  test("begins at once, one photo at a time, and keeps only the compressed file", async () => {
    await world.compose("", [1, 2, 3]);
    await clock.pass(100);
    expect(device.compressions).toEqual([1]);
    await world.untilCompressed();
    expect(device.compressions).toEqual([1, 2, 3]);
    expect([...device.files.keys()].map((name) => name.split(".").at(-1))).toEqual(["jpg", "jpg", "jpg"]);
  });

  test("that a kill cut off after Send is done at the next launch, and the photos arrive", async () => {
    await world.send("Hei", [1, 2]);
    await clock.pass(100);
    expect(device.stored()[0].photos).toMatchObject([{ compressed: false }, { compressed: false }]);
    await world.relaunch();
    await world.untilSent();
    expect(await world.received()).toEqual([{ text: "Hei", photos: [1, 2] }]);
    expect(device.files.size).toBe(0);
  });

  test("names the one unreadable photo of ten, and the other nine go with the text", async () => {
    device.fails = (access, number) => access === "decode" && number === 4;
    await world.compose("Hei", upTo(10));
    await world.untilCompressed();
    expect(device.stored()[0].photos.filter(({ fault }) => fault)).toMatchObject([
      { label: "IMG_4", fault: "unreadable" },
    ]);
    await tapSend();
    await world.untilSent();
    expect(await world.received()).toEqual([{ text: "Hei", photos: [1, 2, 3, 5, 6, 7, 8, 9, 10] }]);
    expect(device.files.size).toBe(0);
  });

  test("that leaves over 10 MB fails the reply before any upload", async () => {
    device.compressedBytes = 10 * 1024 * 1024 + 1;
    await world.send("Hei", [1]);
    await world.untilFailed();
    expect(device.stored()).toMatchObject([{ text: "Hei", refusal: "photo_too_large" }]);
    expect(network.requests).toEqual([]);
  });

  test("goes on past photos that wait for their decoder, and takes those up when it has come", async () => {
    device.fails = (access, number) => access === "decoder" && number < 10;
    await world.send("Hei", upTo(10));
    await clock.pass(60_000);
    expect(device.compressions).toEqual([10]);
    expect(device.stored()[0].photos.map(({ uploaded }) => uploaded !== null)).toEqual([...Array(9).fill(false), true]);
    expect(world.states()).toEqual(["sending"]);

    device.fails = () => false;
    await world.untilSent();
    expect(await world.received()).toEqual([{ text: "Hei", photos: upTo(10) }]);
  });

  test("gives up a photo that has killed the app three times, until a tap", async () => {
    await world.send("Hei", [1]);
    for (const tries of upTo(3)) {
      await clock.until(() => device.compressions.length === tries);
      await world.relaunch();
    }
    await world.untilFailed();
    expect(device.compressions).toHaveLength(3);
    await clock.finish(world.app.outbox.retry(device.stored()[0].id));
    await world.untilSent();
    expect(await world.received()).toEqual([{ text: "Hei", photos: [1] }]);
  });
});

describe("on a full disk", () => {
  test.each(["adopt", "set"])("a photo that fails at %s is named, and the draft is intact", async (failing) => {
    await world.compose("Hei", [1]);
    await world.untilCompressed();
    const before = [device.stored(), [...device.files]];
    device.fails = (access) => access === failing;
    expect((await world.compose("Hei", [2])).failed).toEqual([{ label: "IMG_2", fault: "disk_full" }]);
    expect([device.stored(), [...device.files]]).toEqual(before);
  });

  test("Send says so and keeps the text, which goes once there is room", async () => {
    device.fails = (access) => access === "set";
    expect(await world.send("Hei")).toEqual({ queued: false, reason: "disk_full" });
    const { typed, unsaved, queue } = world.app.state();
    expect([Object.values(typed), Object.values(unsaved), queue]).toEqual([[{ text: "Hei" }], [true], []]);
    device.fails = () => false;
    await tapSend();
    await world.untilSent();
    expect(await world.receivedTexts()).toEqual(["Hei"]);
  });
});
