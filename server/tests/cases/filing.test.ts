import { randomUUID } from "node:crypto";
import { latestPurchaseDate } from "@complaint-tracker/contract";
import { freshEmail, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { describe, expect, test } from "vitest";
import { idsOf, startCaseServer } from "./scene";

const server = await startCaseServer();
const description = "Skjermen flimrer.";
const TIME = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

describe("a case that a shop files", () => {
  const filing = (customerEmail) => ({ reference: "Å-1", customerEmail, title: "TV", description });

  test("waits for its address to sign in, as received, with an empty timeline and no event", async () => {
    const [shop, email] = [await server.addShop(), freshEmail()];
    const typed = { ...filing(` ${email.toUpperCase()}\u00a0`), product: "TV 55", purchaseDate: "2024-02-29" };
    const { status, body } = await shop.post("/shop/cases", typed);
    expect(status).toBe(201);
    expect(body).toEqual({
      ...typed,
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      shopId: shop.id,
      customerEmail: email,
      status: "received",
      createdAt: TIME,
      updatedAt: body.createdAt,
      lastReadAt: null,
    });

    const kari = await server.signIn(email);
    const shown = { id: shop.id, name: shop.name, orgNumber: shop.orgNumber, supportsNewCases: true };
    expect((await kari.get("/cases")).body).toEqual({ shops: [{ ...shown, cases: [{ ...body, unreadCount: 0 }] }] });
    const history = { ...body, shop: shown, messages: [], statusEvents: [], attachments: [] };
    expect((await kari.get(`/cases/${body.id}`)).body).toEqual(history);
    expect(await shop.readCase(body.id)).toEqual(history);
    expect((await shop.get("/shop/events")).body.events).toEqual([]);
  });

  test("belongs to its own address, however that is written, and to none like it", async () => {
    const shop = await server.addShop();
    const { id } = await shop.fileCase("KARI@bla\u030abær.example");
    for (const other of ["kari+x@blåbær.example", "ka.ri@blåbær.example"]) {
      expect((await (await server.signIn(other)).get("/cases")).body).toEqual({ shops: [] });
    }
    expect((await (await server.signIn("kari@xn--blbr-roah.example")).get(`/cases/${id}`)).status).toBe(200);
  });

  test.each([
    ["as it was", "Å-1"],
    ["with spaces around it", " Å-1\n"],
    ["with a decomposed letter", "A\u030a-1"],
  ])("is unchanged when its reference comes again %s", async (_name, reference) => {
    const [shop, email] = [await server.addShop(), freshEmail()];
    const first = await succeeded(shop.post("/shop/cases", filing(email)));
    const again = await shop.post("/shop/cases", { ...filing(email.toUpperCase()), reference, title: "Ny" });
    expect(again).toMatchObject({ status: 200, body: first });
    expect((await shop.get(`/shop/cases?${new URLSearchParams({ reference })}`)).body.cases).toEqual([first]);
  });

  test("keeps its reference from another address, but not from another shop", async () => {
    const [shop, other, email] = [await server.addShop(), await server.addShop(), freshEmail()];
    await succeeded(shop.post("/shop/cases", filing(email)));
    const { status, body } = await shop.post("/shop/cases", filing(freshEmail()));
    expect([status, body.code, body.field]).toEqual([409, "id_conflict", "reference"]);
    expect(JSON.stringify(body)).not.toContain(email);
    expect((await other.post("/shop/cases", filing(freshEmail()))).status).toBe(201);
  });
});

describe("a case that is filed in the app", () => {
  test("gets the server's reference, its product as title, and an event for the shop", async () => {
    const { kari, shop } = await server.openCase();
    const sent = { id: randomUUID(), shopId: shop.id, description, product: "TV 55", purchaseDate: "2025-12-31" };
    const unwanted = { status: "approved", reference: "MIN-1", title: "Min", customerEmail: freshEmail() };
    const { status, body } = await kari.post("/cases", { ...sent, ...unwanted });
    expect(status).toBe(201);
    expect(body).toMatchObject({ ...sent, title: "TV 55", status: "received", customerEmail: kari.email });
    expect(body.reference).toMatch(/^APP-\w{4}-\w{4}$/);
    expect(await shop.readCase(sent.id)).toMatchObject({ ...body, messages: [], statusEvents: [] });
    const { events } = (await shop.get("/shop/events")).body;
    expect(events).toEqual([{ type: "case.created", caseId: sent.id, at: body.createdAt }]);
  });

  test.each([
    ["a short description", "Den lekker.\n\nMye.", "Den lekker. Mye."],
    ["whole words", "Vaskemaskinen ".repeat(9), `${"Vaskemaskinen ".repeat(4).trim()}…`],
    ["one long word", "a".repeat(99), `${"a".repeat(60)}…`],
    ["whole emoji", `${"a".repeat(58)}👩‍👩‍👧 og mer`, `${"a".repeat(58)}…`],
    ["one endless letter", `a${"\u0301".repeat(999)}`, `a${"\u0301".repeat(59)}…`],
  ])("needs no id or product, and then has a title of %s", async (_name, text, title) => {
    const { kari, shop } = await server.openCase();
    const { id } = await succeeded(kari.post("/cases", { shopId: shop.id, description: text, product: " " }));
    expect(await shop.readCase(id)).toMatchObject({ title, product: "", purchaseDate: null });
  });

  test("needs an earlier case with the shop, and a shop that takes new cases", async () => {
    const { kari, shop } = await server.openCase({ supportsNewCases: false });
    const stranger = await server.addShop({ supportsNewCases: false });
    const before = await server.storedRows();
    const codeFor = async (shopId) => (await kari.post("/cases", { shopId, description })).body;
    expect(await codeFor(shop.id)).toMatchObject({ status: 403, code: "new_cases_unsupported" });
    expect(await codeFor(stranger.id)).toMatchObject({ status: 404, code: "not_found" });
    expect(await codeFor(stranger.id)).toEqual(await codeFor(randomUUID()));
    expect(await server.storedRows()).toEqual(before);
  });

  test("answers a repeat with what is stored, also once it is closed and the shop takes no new cases", async () => {
    const { kari, shop } = await server.openCase();
    const sent = { id: randomUUID(), shopId: shop.id, description };
    await succeeded(kari.post("/cases", sent));
    const closed = await shop.setStatus(sent.id, "closed");
    await succeeded(server.operator.patch(`/operator/shops/${shop.id}`, { supportsNewCases: false }));
    const before = await server.storedRows();
    const again = await kari.post("/cases", { ...sent, id: sent.id.toUpperCase(), description: "Noe annet" });
    expect(again).toMatchObject({ status: 200, body: closed });
    expect(await server.storedRows()).toEqual(before);
  });

  test("cannot take the id of another person's, another shop's or a shop-filed case, and learns nothing", async () => {
    const [{ kari, shop, filed }, other] = [await server.openCase(), await server.openCase()];
    await other.shop.fileCase(kari.email);
    const theirs = await succeeded(other.kari.post("/cases", { shopId: other.shop.id, description }));
    const mine = await succeeded(kari.post("/cases", { shopId: shop.id, description }));
    for (const [id, shopId] of [
      [theirs.id, other.shop.id],
      [mine.id, other.shop.id],
      [filed.id, shop.id],
    ]) {
      const { body } = await kari.post("/cases", { id, shopId, description });
      const detail = "That id is already in use.";
      expect(body).toEqual({ title: "Conflict", status: 409, code: "id_conflict", detail, field: "id" });
    }
  });
});

test("a purchase date may be tomorrow's in Norway and no later, from either side", async () => {
  const { kari, shop } = await server.openCase();
  const now = new Date("2025-03-29T23:30:00Z");
  const past = await server.addInstance({ now: () => now });
  const [asKari, asShop] = [kari.session.accessToken, shop.apiKey].map(past.withToken);
  const fileBoth = (purchaseDate) => {
    const common = { description, purchaseDate };
    return Promise.all([
      asKari.post("/cases", { ...common, shopId: shop.id }),
      asShop.post("/shop/cases", { ...common, reference: purchaseDate, title: "TV", customerEmail: kari.email }),
    ]);
  };
  expect(latestPurchaseDate(now)).toBe("2025-03-31");
  for (const { body } of await fileBoth("2025-03-31")) expect(body.purchaseDate).toBe("2025-03-31");
  for (const { body } of await fileBoth("2025-04-01")) {
    expect(body).toMatchObject({ status: 400, field: "purchaseDate", reason: "future_date" });
  }
});

test("the list has shops and cases by newest activity", async () => {
  const { kari, shop, filed, write } = await server.openCase();
  const other = await server.addShop();
  const order = async () => (await kari.get("/cases")).body.shops.map(({ cases }) => idsOf(cases));
  const later = (action) => (server.advanceClock(1), action());
  const second = await later(() => shop.fileCase(kari.email));
  const third = await later(() => other.fileCase(kari.email));
  expect(await order()).toEqual([[third.id], [second.id, filed.id]]);
  await later(() => write("Hei"));
  expect(await order()).toEqual([[filed.id, second.id], [third.id]]);
  await later(() => other.setStatus(third.id, "approved"));
  expect(await order()).toEqual([[third.id], [filed.id, second.id]]);
});
