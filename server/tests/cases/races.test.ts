import { randomUUID } from "node:crypto";
import { freshEmail, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { describe, expect, test } from "vitest";
import { outcome, tally } from "../sign-in/signInServer";
import { idsOf, startCaseServer, tinyPhoto } from "./scene";

// The embedded database runs one transaction at a time, so these bite hardest under `npm run test:services`.
const server = await startCaseServer();
const instances = [server, await server.addInstance()];
const description = "Skjermen flimrer.";

/** Makes calls at once, with one caller's token, through both instances in turn. */
function atOnce(count, { session, apiKey }, call) {
  const token = apiKey ?? session.accessToken;
  return Promise.all(Array.from({ length: count }, (_, n) => call(instances[n % 2].withToken(token), n)));
}

describe("twelve at once, through two instances", () => {
  function expectOneRecord(answers) {
    expect(tally(answers)).toEqual({ 201: 1, 200: 11 });
    expect(new Set(answers.map(({ body }) => JSON.stringify(body))).size).toBe(1);
  }

  test("repeats of a new case and of a reply store one of each, with one event each", async () => {
    const { kari, shop } = await server.openCase();
    const filing = { id: randomUUID(), shopId: shop.id, description };
    expectOneRecord(await atOnce(12, kari, (as) => as.post("/cases", filing)));
    const photo = await succeeded(kari.upload(`/cases/${filing.id}/attachments`, tinyPhoto));
    const message = { id: randomUUID(), attachmentIds: [photo.id] };
    expectOneRecord(await atOnce(12, kari, (as) => as.post(`/cases/${filing.id}/messages`, message)));
    expect((await shop.readCase(filing.id)).messages).toMatchObject([message]);
    const { events } = (await shop.get("/shop/events")).body;
    expect(events.map(({ type }) => type)).toEqual(["case.created", "message.created"]);
  });

  test("repeats of a shop's case store one", async () => {
    const shop = await server.addShop();
    const filing = { reference: "A-1", customerEmail: freshEmail(), title: "TV", description };
    expectOneRecord(await atOnce(12, shop, (as) => as.post("/shop/cases", filing)));
    expect((await shop.get("/shop/cases")).body.cases).toHaveLength(1);
  });

  test("messages with one id, to different cases, store one", async () => {
    const { kari, filed } = await server.openCase();
    const [caseIds, id] = [await server.copyCase(filed, 12), randomUUID()];
    const answers = await atOnce(12, kari, (as, n) => as.post(`/cases/${caseIds[n]}/messages`, { id, body: "Hei" }));
    expect(tally(answers)).toEqual({ 201: 1, "409 id_conflict": 11 });
  });

  test("changes of status form one chain", async () => {
    const { shop, path, history } = await server.openCase();
    const statuses = ["in_progress", "approved", "rejected"];
    await atOnce(12, shop, (as, n) => succeeded(as.post(`/shop${path}/status`, { status: statuses[n % 3] })));
    const { status, statusEvents } = await history();
    expect(["received", ...statusEvents.map(({ to }) => to)]).toEqual([
      ...statusEvents.map(({ from }) => from),
      status,
    ]);
    expect(statusEvents.filter(({ from, to }) => from === to)).toEqual([]);
  });

  test("read marks end at the latest", async () => {
    const { kari, shop, path, listed, history } = await server.openCase();
    await atOnce(13, shop, (as) => succeeded(as.post(`/shop${path}/messages`, { body: "Hei" })));
    const times = (await history()).messages.map(({ createdAt }) => createdAt);
    expect(new Set(times).size).toBe(13);
    await atOnce(12, kari, (as, n) => succeeded(as.post(`${path}/read`, { upTo: times[11 - n] })));
    expect(await listed()).toMatchObject({ lastReadAt: times[11], unreadCount: 1 });
  });

  test("replies are stored before the case closes, or refused", async () => {
    const { kari, shop, filed, path, history } = await server.openCase();
    const answers = await atOnce(12, kari, async (as, n) => {
      if (n === 6) await shop.setStatus(filed.id, "closed");
      return as.post(`${path}/messages`, { id: randomUUID(), body: "Hei" });
    });
    const { messages, statusEvents } = await history();
    expect(tally(answers)["409 case_closed"]).toBe(12 - messages.length);
    expect(messages.filter(({ createdAt }) => createdAt >= statusEvents[0].at)).toEqual([]);
  });
});

test("a case that is read while the shop writes has no holes, so what was not shown stays unread", async () => {
  const { kari, shop, path, history, listed } = await server.openCase();
  let writing = true;
  const writes = atOnce(4, shop, async (as, n) => {
    for (let round = 0; round < 15; round++) {
      await succeeded(as.post(`/shop${path}/messages`, { body: "Hei" }));
      if (n === 0) await succeeded(as.post(`/shop${path}/status`, { status: round % 2 ? "approved" : "rejected" }));
    }
  }).finally(() => (writing = false));
  const timesIn = ({ messages, statusEvents }) =>
    [...messages.map(({ createdAt }) => createdAt), ...statusEvents.map(({ at }) => at)].sort();
  const views = [];
  while (writing) {
    views.push(timesIn(await history()));
    const upTo = views.at(-1).at(-1);
    if (upTo) await succeeded(kari.post(`${path}/read`, { upTo }));
  }
  await writes;
  const all = timesIn(await history());
  for (const view of views) expect(view).toEqual(all.slice(0, view.length));
  expect((await listed()).unreadCount).toBe(75 - views.at(-1).length);
});

test("a reader that follows the feed gets every event once, while eight consumers write", async () => {
  const shop = await server.addShop();
  const consumers = await Promise.all(Array.from({ length: 8 }, () => server.signIn()));
  const written = [];
  let writing = true;
  const writes = Promise.all(
    consumers.map(async ({ email, session }, n) => {
      await shop.fileCase(email);
      const as = instances[n % 2].withToken(session.accessToken);
      for (let round = 0; round < 15; round++) {
        const filed = await succeeded(as.post("/cases", { shopId: shop.id, description }));
        const sent = await succeeded(as.post(`/cases/${filed.id}/messages`, { id: randomUUID(), body: "Hei" }));
        written.push(...idsOf([filed, sent]));
      }
    }),
  ).finally(() => (writing = false));

  const readers = await atOnce(4, shop, async (as) => {
    const seen = [];
    for (let query = "", lastPass = false; !lastPass;) {
      lastPass = !writing;
      const { events, cursor } = await succeeded(as.get(`/shop/events${query}`));
      seen.push(...events.map(({ caseId, messageId }) => messageId ?? caseId));
      query = `?after=${cursor}`;
    }
    return seen;
  });
  await writes;
  expect(written).toHaveLength(240);
  for (const seen of readers) expect(seen.toSorted()).toEqual(written.toSorted());
});

test("the shop's key can be replaced while consumers write", async () => {
  const { kari, shop, write } = await server.openCase();
  const answers = await atOnce(30, kari, (as, n) =>
    [
      () => as.post("/cases", { shopId: shop.id, description }),
      () => write("Hei"),
      () => server.operator.post(`/operator/shops/${shop.id}/key`),
    ][n % 3](),
  );
  expect(tally(answers)).toEqual({ 200: 10, 201: 20 });
});

test.each([
  ["the case", ({ shop, path }) => [shop.delete(`/shop${path}`)]],
  ["the sign-in", ({ kari }) => [kari.delete("/me")]],
  ["both", ({ kari, shop, path }) => [shop.delete(`/shop${path}`), kari.delete("/me")]],
])("deleting %s in the midst of other writes fails none of them on the server's side", async (_name, erase) => {
  for (let round = 0; round < 18; round++) {
    const scene = await server.openCase();
    const { kari, shop, filed, path, write } = scene;
    const message = await shop.reply(filed.id, "Kan du sende oss et bilde av skaden?");
    const photo = await succeeded(kari.upload(`${path}/attachments`, tinyPhoto));
    const others = [
      () => kari.post(`${path}/read`),
      () => write("Hei", { attachmentIds: [photo.id] }),
      () => shop.post(`/shop${path}/status`, { status: "approved" }),
      () => kari.post(`/messages/${message.id}/translate`, { target: "de" }),
      () => shop.post("/shop/cases", filed),
    ].slice(0, round % 6);
    const [erasures, answers] = await Promise.all([Promise.all(erase(scene)), Promise.all(others.map((go) => go()))]);
    for (const answer of erasures) expect(answer.status).toBe(204);
    for (const answer of answers) expect(outcome(answer)).toMatch(/^(20.|401 .*|404 .*|422 .*)$/);
  }
});
