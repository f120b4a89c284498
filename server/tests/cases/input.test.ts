import { randomUUID } from "node:crypto";
import { freshOrgNumber, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { AWKWARD_TEXT, startCaseServer } from "./scene";

const server = await startCaseServer();
const { kari, shop, filed, path } = await server.openCase();
const { id: messageId } = await shop.reply(filed.id, "Hei");
const { operator } = server;
const description = "Skjermen flimrer.";
let flips = 0;

/** Each kind of write, with a valid body that `change` is laid over. */
const WRITES = {
  "a shop's case": (change) => shop.post("/shop/cases", { ...filed, reference: randomUUID(), ...change }),
  "an app case": (change) => kari.post("/cases", { shopId: shop.id, description, ...change }),
  "a reply": (change) => kari.post(`${path}/messages`, { id: randomUUID(), body: "Hei", ...change }),
  "a shop's message": (change) => shop.post(`/shop${path}/messages`, { body: "Hei", ...change }),
  "a status": (change) =>
    shop.post(`/shop${path}/status`, { status: flips++ % 2 ? "approved" : "rejected", ...change }),
  "a read mark": (change) => kari.post(`${path}/read`, change),
  "a translation": (change) => kari.post(`/messages/${messageId}/translate`, change),
  "a new shop": (change) =>
    operator.post("/operator/shops", { name: "Ny", orgNumber: freshOrgNumber(), supportsNewCases: true, ...change }),
  "a changed shop": (change) => operator.patch(`/operator/shops/${shop.id}`, change),
};

const inCase = (field) => async (answer) => (await shop.readCase(answer.id))[field];
const lastMessage = async () => (await shop.readCase(filed.id)).messages.at(-1).body;
const lastNote = async () => (await shop.readCase(filed.id)).statusEvents.at(-1).note;
const shopName = async (answer) =>
  (await operator.get("/operator/shops")).body.shops.find(({ id }) => id === (answer.shop ?? answer).id).name;

/** Every text field: its limit, whether it is needed, and how to read it back. */
const TEXTS = [
  ["a shop's case", "reference", 100, true, inCase("reference")],
  ["a shop's case", "title", 200, true, inCase("title")],
  ["a shop's case", "product", 200, false, inCase("product")],
  ["a shop's case", "description", 5000, true, inCase("description")],
  ["an app case", "product", 200, false, inCase("product")],
  ["an app case", "description", 5000, true, inCase("description")],
  ["a reply", "body", 5000, true, lastMessage],
  ["a shop's message", "body", 5000, true, lastMessage],
  ["a status", "note", 5000, false, lastNote],
  ["a new shop", "name", 200, true, shopName],
  ["a changed shop", "name", 200, true, shopName],
];

async function expectRefused(write, field, values, particulars = {}) {
  const before = await server.storedRows();
  for (const value of values) {
    const { status, headers, body } = await WRITES[write]({ [field]: value });
    const detail = expect.stringContaining(field);
    expect(body, String(value)).toMatchObject({ status: 400, code: "invalid_input", field, detail, ...particulars });
    expect([status, headers.get("content-type")]).toEqual([400, expect.stringContaining("application/problem+json")]);
  }
  expect(await server.storedRows()).toEqual(before);
}

describe.each(TEXTS)("in %s, %s", (write, field, limit, needed, readBack) => {
  test("keeps markup, quotes and emoji, up to its limit in code points", async () => {
    for (const text of [AWKWARD_TEXT, "🙂".repeat(limit)]) {
      expect(await readBack(await succeeded(WRITES[write]({ [field]: `\u00a0${text}\r\n` })))).toBe(text);
    }
  });

  test("is refused by name, and nothing is stored, when it is too long, not text or holds a control", async () => {
    await expectRefused(write, field, ["a".repeat(limit + 1)], { reason: "too_long" });
    await expectRefused(write, field, ["a\0b", "\u001b[2J", "a\u009bb", "a\ud83d"], { reason: "control_character" });
    await expectRefused(write, field, [12, true, ["a"], { a: "a" }]);
    if (needed) await expectRefused(write, field, ["", " \t\n\u200b\ufeff"], { reason: "required" });
  });
});

const BAD_DATES = ["24.12.2025", "2025-02-29", "2025-12-24T00:00:00Z", "0025-12-24", "2999-01-01", 20251224];
const photoIds = (count) => Array.from({ length: count }, () => randomUUID());

test.each([
  ["a shop's case", "customerEmail", [undefined, "kari@gmail,com", "Kari <kari@example.no>", "a@b.no\r\nBcc: c@d.no"]],
  ["a shop's case", "reference", [undefined, null, "APP-7K3Q-9XWD"]],
  ["a shop's case", "purchaseDate", BAD_DATES],
  ["an app case", "purchaseDate", BAD_DATES],
  ["an app case", "shopId", [undefined, "Fjellvik", 1]],
  ["an app case", "id", ["1", 1]],
  ["a reply", "id", [undefined, "1"]],
  ["a reply", "attachmentIds", [photoIds(11), [filed.id, filed.id.toUpperCase()], ["1"], filed.id]],
  ["a shop's message", "author", ["operator", 1]],
  ["a status", "status", [undefined, "done", "Closed", 1]],
  ["a read mark", "upTo", ["i går", "2025-12-24", "2025-12-24T10:00:00", "2025-02-30T10:00:00Z", Date.now()]],
  ["a translation", "target", [undefined, "German", "xx", "auto", "de\0"]],
  ["a new shop", "orgNumber", [undefined, "123456789", "12345678", "12345678x", 123456785]],
  ["a new shop", "supportsNewCases", [undefined, "true", 1]],
  ["a changed shop", "supportsNewCases", ["false", null]],
])("in %s, a bad %s is refused by name, and nothing is stored", (write, field, values) =>
  expectRefused(write, field, values),
);

test.each([
  ["/shop/cases?after=x", "after"],
  [`/shop/cases?after=${"9".repeat(20)}_${filed.id}`, "after"],
  ["/shop/cases?reference=%00", "reference"],
  ["/shop/cases?reference=a&reference=b", "reference"],
  ["/shop/cases?limit=0", "limit"],
  ["/shop/cases?limit=1001", "limit"],
  ["/shop/events?after=-1", "after"],
  [`/shop/events?after=${"9".repeat(20)}`, "after"],
])("the query %s is refused by name", async (url, field) => {
  expect((await shop.get(url)).body).toMatchObject({ status: 400, code: "invalid_input", field });
});

test("any text is stored as it was answered, or refused by name", async () => {
  const anyText = fc.string({
    unit: fc.oneof(fc.string({ unit: "binary", maxLength: 1 }), fc.constantFrom(..."a \n\\")),
  });
  const property = fc.asyncProperty(anyText, async (text) => {
    const { status, body } = await WRITES["an app case"]({ description: text });
    if (status === 201) expect(await shop.readCase(body.id)).toMatchObject(body);
    else expect(body).toMatchObject({ status: 400, field: "description" });
  });
  await fc.assert(property, { seed: 5, numRuns: 80 });
  expect(server.logLines).toEqual([]);
});
