import { randomUUID } from "node:crypto";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { describe, expect, test } from "vitest";
import { idsOf, startCaseServer, tinyPhoto } from "./scene";

const server = await startCaseServer();

describe("a consumer's reply", () => {
  test("reaches the shop as the customer's, with an event, and leaves the status alone", async () => {
    const { shop, filed, write } = await server.openCase();
    await shop.setStatus(filed.id, "awaiting_customer");
    const id = randomUUID();
    const { status, body } = await write("Her er svaret.", { id, author: "shop" });
    expect(status).toBe(201);
    expect(body).toMatchObject({ id, caseId: filed.id, author: "customer", body: "Her er svaret.", attachmentIds: [] });
    const seen = await shop.readCase(filed.id);
    expect(seen).toMatchObject({ status: "awaiting_customer", updatedAt: body.createdAt, messages: [body] });
    const { events } = (await shop.get("/shop/events")).body;
    expect(events).toEqual([{ type: "message.created", caseId: filed.id, messageId: id, at: body.createdAt }]);
  });

  test("may be ten photos and no text", async () => {
    const { kari, path, write, history } = await server.openCase();
    const attachmentIds = [];
    for (let n = 0; n < 10; n++) {
      attachmentIds.push((await succeeded(kari.upload(`${path}/attachments`, tinyPhoto))).id);
    }
    await succeeded(write(" \n", { attachmentIds }));
    const { messages, attachments } = await history();
    expect(messages).toMatchObject([{ body: "", attachmentIds }]);
    expect(idsOf(attachments)).toEqual(attachmentIds);
  });

  test("is refused on a closed case, though a repeat is answered, and works when the case reopens", async () => {
    const { kari, shop, filed, path, write } = await server.openCase();
    const photo = await succeeded(kari.upload(`${path}/attachments`, tinyPhoto));
    const sent = await succeeded(write("Hei", { attachmentIds: [photo.id] }));
    await shop.setStatus(filed.id, "closed");
    const before = await server.storedRows();
    expect((await write("For sent")).body).toMatchObject({ status: 409, code: "case_closed" });
    expect(await write("Noe annet", { id: sent.id })).toMatchObject({ status: 200, body: sent });
    expect(await server.storedRows()).toEqual(before);
    await shop.setStatus(filed.id, "in_progress");
    expect((await write("Takk")).status).toBe(201);
  });

  test("cannot take an id from the shop, another case or another person, and learns nothing", async () => {
    const [{ kari, shop, filed, write }, other] = [await server.openCase(), await server.openCase()];
    const second = await shop.fileCase(kari.email);
    const taken = [
      await shop.reply(filed.id, "Hemmelig"),
      await succeeded(kari.post(`/cases/${second.id}/messages`, { id: randomUUID(), body: "Hemmelig" })),
      await succeeded(other.write("Hemmelig")),
    ];
    const before = await server.storedRows();
    for (const { id, caseId } of taken) {
      const { body } = await write("Hei", { id });
      expect(body).toMatchObject({ status: 409, code: "id_conflict", field: "id" });
      expect(JSON.stringify(body)).not.toMatch(new RegExp(`Hemmelig|${caseId}`));
    }
    expect(await server.storedRows()).toEqual(before);
  });
});

describe("a shop's message", () => {
  test("is allowed on a closed case, with a photo, and is stored once for its id", async () => {
    const { shop, filed, path, history } = await server.openCase();
    await shop.setStatus(filed.id, "closed");
    const photo = await succeeded(shop.upload(`/shop${path}/attachments`, tinyPhoto));
    const message = { id: randomUUID(), body: "Her er kvitteringen.", attachmentIds: [photo.id] };
    const first = await shop.post(`/shop${path}/messages`, message);
    expect(first).toMatchObject({ status: 201, body: { ...message, author: "shop" } });
    expect(await shop.post(`/shop${path}/messages`, message)).toMatchObject({ status: 200, body: first.body });
    expect((await history()).messages).toEqual([first.body]);
  });

  test("can pass on the customer's words, which are not unread and make no event", async () => {
    const { shop, filed, history, listed } = await server.openCase();
    await shop.reply(filed.id, "Fra skjemaet", { author: "customer" });
    expect((await history()).messages).toMatchObject([{ author: "customer", body: "Fra skjemaet" }]);
    expect((await listed()).unreadCount).toBe(0);
    expect((await shop.get("/shop/events")).body.events).toEqual([]);
  });
});

test("each change of status is an event with its note, and the same status again is none", async () => {
  const { shop, filed, path, history } = await server.openCase();
  await shop.setStatus(filed.id, "in_progress", " ");
  const changed = await shop.post(`/shop${path}/status`, { status: "approved", note: "Du får ny vare." });
  expect(changed).toMatchObject({ status: 200, body: { id: filed.id, status: "approved" } });
  expect(await shop.setStatus(filed.id, "approved", "En gang til")).toEqual(changed.body);
  expect((await history()).statusEvents).toMatchObject([
    { caseId: filed.id, from: "received", to: "in_progress", note: null },
    { caseId: filed.id, from: "in_progress", to: "approved", note: "Du får ny vare.", at: changed.body.updatedAt },
  ]);
});

describe("the read mark", () => {
  test("leaves unread the shop's messages and status changes after it, and never moves back", async () => {
    const { kari, shop, filed, path, write, listed, history } = await server.openCase();
    const first = await shop.reply(filed.id, "Én");
    const shown = await shop.reply(filed.id, "To");
    await write("Mitt svar");
    await shop.setStatus(filed.id, "in_progress");
    expect(await listed()).toMatchObject({ unreadCount: 3, lastReadAt: null });
    for (const { createdAt } of [shown, first]) {
      expect((await kari.post(`${path}/read`, { upTo: createdAt })).status).toBe(204);
      expect(await listed()).toMatchObject({ unreadCount: 1, lastReadAt: shown.createdAt });
    }
    expect((await history()).lastReadAt).toBe(shown.createdAt);
    expect((await shop.readCase(filed.id)).lastReadAt).toBeNull();
  });

  test.each([[undefined], [{}], [{ upTo: "9999-12-31T23:59:59+01:00" }]])(
    "from the body %j covers all that is there, and nothing that follows",
    async (body) => {
      const { kari, shop, filed, path, listed } = await server.openCase();
      await shop.reply(filed.id, "Én");
      await succeeded(kari.post(`${path}/read`, body));
      expect((await listed()).unreadCount).toBe(0);
      await shop.reply(filed.id, "To");
      expect((await listed()).unreadCount).toBe(1);
    },
  );

  test("from before the case covers nothing, and is for one case only", async () => {
    const { kari, shop, filed, path, listed } = await server.openCase();
    await shop.reply(filed.id, "Én");
    await succeeded(kari.post(`${path}/read`, { upTo: "0000-01-01T00:00:00Z" }));
    await succeeded(kari.post(`/cases/${(await shop.fileCase(kari.email)).id}/read`));
    expect((await listed()).unreadCount).toBe(1);
  });

  test("does not cover a later message from an instance whose clock is behind", async () => {
    const { kari, shop, filed, path, listed, history } = await server.openCase();
    const behind = await server.addInstance({ now: () => new Date(Date.now() - 3_600_000) });
    await shop.reply(filed.id, "Én");
    await succeeded(kari.post(`${path}/read`));
    await succeeded(behind.withToken(shop.apiKey).post(`/shop${path}/messages`, { body: "To" }));
    expect((await listed()).unreadCount).toBe(1);
    expect((await history()).messages.map(({ body }) => body)).toEqual(["Én", "To"]);
  });

  test("changes the ETag of the list", async () => {
    const { kari, shop, filed, path } = await server.openCase();
    await shop.reply(filed.id, "Hei");
    const known = { "if-none-match": (await kari.get("/cases")).headers.get("etag") };
    await succeeded(kari.post(`${path}/read`));
    expect((await kari.get("/cases", known)).status).toBe(200);
  });
});
