import { randomUUID } from "node:crypto";
import { freshOrgNumber, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { shopEvents, shops } from "../../db/schema/cases";
import { photoJobs } from "../../photos/jobs";
import { idsOf, startCaseServer, tinyPhoto } from "../cases/scene";
import { tally } from "../sign-in/signInServer";
import { replyWithPhoto } from "../support/journey";

const server = await startCaseServer();
const { operator, parts } = server;

describe("the operator", () => {
  const register = (orgNumber) => operator.post("/operator/shops", { name: "Ås", orgNumber, supportsNewCases: false });

  test("registers a shop, whose key works, is shown once and is not stored", async () => {
    const { status, body } = await register("123 456\u00a0785");
    expect(status).toBe(201);
    expect(body.shop).toEqual({ id: expect.any(String), name: "Ås", orgNumber: "123456785", supportsNewCases: false });
    expect((await server.withToken(body.apiKey).get("/shop/cases")).body).toEqual({ cases: [], cursor: null });
    expect((await operator.get("/operator/shops")).body.shops).toContainEqual(body.shop);
    expect((await server.storedRows()).join()).not.toContain(body.apiKey.slice(5));
  });

  test("cannot give two shops one number, at once or by a change", async () => {
    const answers = await Promise.all(["123456750", "123 456 750", " 123456750"].map(register));
    expect(tally(answers)).toEqual({ 201: 1, "409 id_conflict": 2 });
    const { id } = await server.addShop();
    const { body } = await operator.patch(`/operator/shops/${id}`, { orgNumber: "123456750" });
    expect(body).toMatchObject({ status: 409, field: "orgNumber" });
  });

  test("changes only what is sent, and customers see it", async () => {
    const { shop, history } = await server.openCase();
    const orgNumber = freshOrgNumber();
    for (const change of [{ name: "Nytt navn" }, { orgNumber }, {}]) {
      await succeeded(operator.patch(`/operator/shops/${shop.id}`, change));
    }
    expect((await history()).shop).toEqual({ id: shop.id, name: "Nytt navn", orgNumber, supportsNewCases: true });
    expect((await operator.patch(`/operator/shops/${randomUUID()}`, {})).status).toBe(404);
  });

  test("replaces a key, and every instance refuses the old one at once", async () => {
    const { shop, path } = await server.openCase();
    const second = await server.addInstance();
    const statusWith = async (key) => (await second.withToken(key).get(`/shop${path}`)).status;
    expect(await statusWith(shop.apiKey)).toBe(200);
    const { apiKey } = await succeeded(operator.post(`/operator/shops/${shop.id}/key`));
    expect([await statusWith(shop.apiKey), await statusWith(apiKey)]).toEqual([401, 200]);
  });
});

test("a shop's list gives each case once, newest first, while cases come and go between pages", async () => {
  const { kari, shop, filed } = await server.openCase();
  const all = [filed.id, ...(await server.copyCase(filed, 249))];
  const pages = [await succeeded(shop.get("/shop/cases"))];
  await succeeded(shop.delete(`/shop/cases/${pages[0].cases.at(-1).id}`));
  await shop.fileCase(kari.email);
  while (pages.at(-1).cursor) pages.push(await succeeded(shop.get(`/shop/cases?after=${pages.at(-1).cursor}`)));
  expect(pages.map(({ cases }) => cases.length)).toEqual([100, 100, 50]);
  const listed = pages.flatMap(({ cases }) => cases);
  expect(idsOf(listed).sort()).toEqual(all.sort());
  const times = listed.map(({ createdAt }) => createdAt);
  expect(times).toEqual(times.toSorted().reverse());
  const { cases, cursor } = await succeeded(shop.get("/shop/cases?limit=250"));
  expect([cases.length, cursor]).toEqual([250, null]);
});

test("erasing a case leaves nothing of it, and the customer's other case whole", async () => {
  const { kari, shop, filed, path, history } = await server.openCase();
  const { id: keptId } = await shop.fileCase(kari.email);
  await replyWithPhoto(kari, keptId, tinyPhoto);
  const kept = await shop.readCase(keptId);
  const message = await shop.reply(filed.id, "Kan du sende oss et bilde av skaden?");
  await shop.setStatus(filed.id, "approved", "Merknad");
  await replyWithPhoto(kari, filed.id, tinyPhoto);
  const staged = await succeeded(kari.upload(`${path}/attachments`, tinyPhoto));
  await succeeded(kari.post(`${path}/read`));
  await succeeded(kari.post(`/messages/${message.id}/translate`, { target: "de" }));
  const files = [staged, ...(await history()).attachments].map(({ objectKey }) => objectKey);

  expect((await shop.delete(`/shop${path}`)).status).toBe(204);
  for (const job of photoJobs) await job.run(parts);
  expect((await server.storedRows()).filter((row) => row.match(`${filed.id}|${message.id}`))).toEqual([]);
  expect(await Promise.all(files.map(parts.storage.get))).toEqual([null, null]);
  expect([(await kari.get(path)).status, (await shop.delete(`/shop${path}`)).status]).toEqual([404, 404]);
  expect(await shop.readCase(keptId)).toEqual(kept);
  expect((await shop.post("/shop/cases", filed)).status).toBe(201);
});

describe("the event feed", () => {
  const after = (shop, cursor) => succeeded(shop.get(`/shop/events?after=${cursor}`));

  test("has a cursor from the start, keeps it when nothing is new, and can be read again", async () => {
    const { shop, filed, write } = await server.openCase();
    const start = await succeeded(shop.get("/shop/events"));
    expect(start).toEqual({ events: [], cursor: expect.any(String) });
    const { id } = await succeeded(write("Hei"));
    await shop.reply(filed.id, "Hei");
    await shop.setStatus(filed.id, "approved");
    const page = await after(shop, start.cursor);
    expect(page.events).toMatchObject([{ messageId: id }]);
    expect(await after(shop, page.cursor)).toEqual({ events: [], cursor: page.cursor });
    expect(await succeeded(shop.get("/shop/events"))).toEqual(page);
  });

  test("comes in pages of 500", async () => {
    const { shop, filed } = await server.openCase();
    const event = { shopId: shop.id, caseId: filed.id, type: "message.created", at: new Date() };
    await parts.db.insert(shopEvents).values(Array.from({ length: 501 }, (_, n) => ({ ...event, number: n + 1 })));
    const first = await succeeded(shop.get("/shop/events"));
    expect([first.events.length, (await after(shop, first.cursor)).events.length]).toEqual([500, 1]);
  });

  test("goes on from a reader's cursor after the database is restored to an earlier day", async () => {
    const { shop, write } = await server.openCase();
    for (const text of ["Én", "To"]) await succeeded(write(text));
    const { cursor } = await succeeded(shop.get("/shop/events"));
    await parts.db.delete(shopEvents).where(eq(shopEvents.shopId, shop.id));
    await parts.db.update(shops).set({ lastEvent: 0 }).where(eq(shops.id, shop.id));
    server.advanceClock(1);
    const { id } = await succeeded(write("Tre"));
    expect((await after(shop, cursor)).events).toMatchObject([{ messageId: id }]);
  });
});
