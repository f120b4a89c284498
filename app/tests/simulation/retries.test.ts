import { describe, expect, test } from "vitest";
import { backend, clock, device, network, world, worldForEachTest } from "./support/eachTest";

worldForEachTest();

const HOUR = 3600_000;
/** Longer than every wait and retry together. */
const LONG = 10 * 60_000;
const gaps = ({ requests }) => requests.slice(1).map(({ at }, index) => at - requests[index].at);
const otherCase = async () => ({ target: { caseId: await backend.fileCase(world.address) } });

describe("with no connection", () => {
  test("three messages wait for 24 hours, and on reconnect go in order with no tap", async () => {
    world.fail("offline");
    await world.send("En", [1]);
    await world.send("To");
    await world.send("Tre", [2]);
    // The phone sleeps through most of it, and its timers with it.
    await clock.pass(HOUR / 2);
    device.clockAheadMs = 23 * HOUR;
    await clock.pass(HOUR / 2);
    expect(world.states()).toEqual(["offline", "offline", "offline"]);
    expect(device.stored()).toMatchObject(["En", "To", "Tre"].map((text) => ({ text, refusal: null })));
    expect(Math.max(...gaps(network))).toBeLessThan(21_000);
    world.reconnect();
    await world.untilSent();
    expect(await world.received()).toEqual([
      { text: "En", photos: [1] },
      { text: "To", photos: [] },
      { text: "Tre", photos: [2] },
    ]);
    expect(device.files.size).toBe(0);
  });

  test.each([
    ["is down", "offline"],
    ["is behind a proxy that answers 502", 502],
    ["is behind a Wi-Fi login that answers 200", 200],
    ["is behind a Wi-Fi login that answers 401", 401],
  ])("a reply is pending while the server %s, and then goes by itself", async (_, fault) => {
    world.fail(fault);
    await world.send("Hei");
    await clock.pass(LONG);
    expect([world.states(), world.app.arrivals]).toEqual([["offline"], []]);
    world.fail(undefined);
    await clock.pass(21_000);
    expect(await world.receivedTexts()).toEqual(["Hei"]);
  });

  test.each(["offline", "hang", "unavailable"])(
    "after %s, a reconnect starts a request within a second",
    async (fault) => {
      world.fail(fault);
      await world.send("Hei", [1]);
      await clock.pass(25_000);
      const before = network.requests.length;
      world.reconnect();
      await clock.pass(1_000);
      expect(network.requests[before]).toMatchObject({ kind: "attachments", fault: undefined });
    },
  );

  test("late news of a reconnect does not abort uploads that have found the connection by themselves", async () => {
    network.buffered = true;
    world.fail("offline");
    await world.send("Hei", [1, 2]);
    await clock.pass(5_000);
    world.fail(undefined);
    await clock.until(() => network.uploading === 2);
    await clock.pass(3_000);
    world.reconnect();
    await world.untilSent();
    expect(network.requests.filter(({ fault }) => !fault).map(({ status }) => status)).toEqual([201, 201, 201]);
  });

  test("a phone clock that is set back does not change the order", async () => {
    world.fail("offline");
    await world.send("En");
    device.clockAheadMs = -24 * HOUR;
    await world.relaunch();
    await world.send("To");
    world.reconnect();
    await world.untilSent();
    expect(await world.receivedTexts()).toEqual(["En", "To"]);
  });
});

describe("a busy server", () => {
  test("gets five tries with growing, jittered waits; then the reply fails and blocks its own case only", async () => {
    network.latencyMs = 0;
    network.faultFor = ({ caseId }) => (caseId === world.caseId ? "unavailable" : undefined);
    await world.send("En");
    await world.send("To");
    expect(world.states()).toEqual(["retrying", "queued"]);
    await clock.pass(LONG);
    const shares = gaps(network).map((gap, index) => gap / (1000 * 2 ** index));
    expect(shares).toEqual(Array(4).fill(expect.toSatisfy((share) => share >= 0.75 && share < 1.1)));
    expect(Math.min(...shares)).toBeLessThan(0.95);
    expect(world.app.unsent()).toMatchObject([{ state: "failed", reason: "server_busy" }, { state: "blocked" }]);
    const other = await otherCase();
    await world.send("Annen sak", [], other);
    await clock.pass(1_000);
    expect(await world.receivedTexts(other.target.caseId)).toEqual(["Annen sak"]);
  });

  test.each([
    ["a tap", () => clock.finish(world.app.outbox.retry(device.stored()[0].id))],
    ["a reconnect", () => world.reconnect()],
    ["a return to the front", () => world.app.outbox.resume("foreground")],
    ["a launch", () => world.relaunch()],
  ])("is tried again after %s, and the blocked reply follows", async (_, act) => {
    world.fail("internal_error");
    await world.send("En");
    await world.send("To");
    await world.untilFailed();
    world.fail(undefined);
    await act();
    await world.untilSent();
    expect(await world.receivedTexts()).toEqual(["En", "To"]);
  });

  test("lets the blocked reply go when the failed one is removed", async () => {
    world.fail("unavailable", "attachments");
    await world.send("En", [1]);
    await world.send("To");
    await world.untilFailed();
    await clock.finish(world.app.outbox.remove(device.stored()[0].id));
    await world.untilSent();
    expect([await world.receivedTexts(), device.files.size]).toEqual([["To"], 0]);
  });

  test("is left alone for as long as its Retry-After says", async () => {
    world.fail("rate_limited", "messages", 1);
    await world.send("Hei");
    await world.untilSent();
    expect(gaps(network)).toEqual([expect.toSatisfy((gap) => gap >= 45_000 && gap < 60_000)]);
  });
});

describe("a stall", () => {
  test("at 5% is aborted and retried, while another case's message goes out", async () => {
    const other = await otherCase();
    world.fail("hang", "attachments", 1);
    await world.send("Henger", [1]);
    await world.send("Annen sak", [], other);
    await clock.pass(10_000);
    expect(device.stored()).toMatchObject([{ text: "Henger" }]);
    expect(Object.values(world.app.state().progress)).toEqual([0.05]);
    await clock.pass(40_000);
    expect(network.requests.filter(({ kind }) => kind === "attachments")).toMatchObject([
      { aborted: true },
      { status: 201 },
    ]);
    expect(await world.received()).toEqual([{ text: "Henger", photos: [1] }]);
  });

  test("is not declared on a request that may be waiting for a connection, until the others stop moving", async () => {
    network.bytesPerMs = 8;
    await world.send("Tregt bilde", [1], await otherCase());
    world.fail("hang", "messages", 1);
    await world.send("Venter");
    await clock.until(() => network.requests.some(({ aborted }) => aborted));
    expect(network.requests.find(({ kind }) => kind === "attachments").status).toBe(201);
    await world.untilSent();
    expect(await world.receivedTexts()).toEqual(["Venter"]);
  });

  test("five times over fails the reply", async () => {
    world.fail("hang");
    await world.send("Hei", [1]);
    await world.untilFailed();
    expect([network.count("attachments"), world.app.unsent()[0].reason]).toEqual([5, "server_busy"]);
  });

  test.each([
    ["reports its progress", false],
    ["reports 100% at once", true],
  ])("is not declared on a 64 kbit/s link that %s", async (_, buffered) => {
    Object.assign(network, { bytesPerMs: 8, buffered });
    await world.send("Hei", [1, 2, 3]);
    await world.untilSent();
    expect(network.requests.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
  });
});

describe("a final refusal", () => {
  test("from a proxy's own 413 page fails that reply with the reason, and the next one goes", async () => {
    world.fail(413, "attachments");
    await world.send("Stort bilde", [1]);
    await world.send("Neste");
    await clock.pass(LONG);
    await world.relaunch();
    world.reconnect();
    await clock.pass(LONG);
    expect(world.app.unsent()).toMatchObject([{ text: "Stort bilde", state: "failed", reason: "too_large" }]);
    expect([await world.receivedTexts(), network.count("attachments")]).toEqual([["Neste"], 1]);
    await clock.finish(world.app.outbox.retry(device.stored()[0].id));
    await world.untilSent();
    expect((await world.received())[1]).toEqual({ text: "Stort bilde", photos: [1] });
  });

  test.each([
    ["closes", "case_closed", () => backend.asShop("POST", `/cases/${world.caseId}/status`, { status: "closed" })],
    ["is deleted", "not_found", () => backend.asShop("DELETE", `/cases/${world.caseId}`)],
  ])("when the case %s keeps the waiting text and photo until Remove", async (_, refusal, shopActs) => {
    world.fail("offline");
    await world.send("For sent", [1]);
    await shopActs();
    world.reconnect();
    await world.untilFailed();
    await clock.pass(100);
    expect(world.app.doubted).toEqual([world.caseId]);
    await world.relaunch();
    await clock.pass(LONG);
    expect([device.stored(), device.files.size]).toMatchObject([[{ text: "For sent", refusal }], 1]);
    await clock.finish(world.app.outbox.remove(device.stored()[0].id));
    expect([device.stored(), device.files.size]).toEqual([[], 0]);
  });

  test("of a new case keeps the form, and replies to that case wait for it", async () => {
    world.fail("new_cases_unsupported", "cases");
    const { caseId } = await world.send("Ovnen er kald", [1], { target: { shopId: backend.shopId } });
    await world.send("Og den piper", [], { target: { caseId } });
    await clock.pass(LONG);
    expect(world.app.unsent()).toMatchObject([
      { text: "Ovnen er kald", state: "failed", reason: "new_cases_unsupported" },
      { text: "Og den piper", state: "blocked" },
    ]);
    world.fail(undefined);
    await clock.finish(world.app.outbox.retry(device.stored()[0].id));
    await world.untilSent();
    expect(await world.received(caseId)).toEqual([
      { text: "", photos: [1] },
      { text: "Og den piper", photos: [] },
    ]);
  });
});
