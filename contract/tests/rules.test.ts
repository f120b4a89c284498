import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  canonicalEmail,
  complaintSchema,
  consumerMessageSchema,
  fittedSize,
  latestPurchaseDate,
  messageTextSchema,
  newShopSchema,
  readableEmail,
} from "../index";

const id = "3f0e7a52-6c0b-4b53-9d0e-0c1f2a3b4c5d";
const faultOf = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe("email addresses", () => {
  test.each([
    [" KARI@Example.no\u00a0", "kari@example.no"],
    ["\u200bkari@example.no\ufeff\n", "kari@example.no"],
    ["kari+x@example.no", "kari+x@example.no"],
    ["ka.ri@example.no", "ka.ri@example.no"],
    ["o'brien@example.no", "o'brien@example.no"],
    ["BJØRN@example.no", "bjørn@example.no"],
    ["kari@blåbær.example", "kari@xn--blbr-roah.example"],
    ["kari@bla\u030abær.example", "kari@xn--blbr-roah.example"],
    ["kari@XN--blbr-roah.example", "kari@xn--blbr-roah.example"],
  ])("%j is %s", (typed, canonical) => expect(canonicalEmail(typed)).toBe(canonical));

  test.each([
    "",
    "kari",
    "kari@localhost",
    "kari@gmail,com",
    ".kari@example.no",
    "kari.@example.no",
    "ka..ri@example.no",
    "kari@example..no",
    "kari@.example.no",
    "kari@example.no.",
    "ka ri@example.no",
    "kari@example.no\r\nBcc: a@example.no",
    "a@example.no, b@example.no",
    "Kari <kari@example.no>",
    "kari@127.0.0.1",
    "kari@xn--.no",
    "kari\0@example.no",
    `${"k".repeat(244)}@example.no`,
  ])("%j is refused", (typed) => expect(canonicalEmail(typed)).toBeNull());

  test("the readable form leads back to the same address", () => {
    const part = fc.string({ unit: fc.constantFrom(..."aZæØå.-+'1ß İxn\u030a"), minLength: 1, maxLength: 6 });
    const address = fc.tuple(part, part).map(([local, host]) => canonicalEmail(`${local}@${host}.no`));
    fc.assert(
      fc.property(address.filter(Boolean), (canonical) => canonicalEmail(readableEmail(canonical)) === canonical),
      { seed: 1, numRuns: 1000 },
    );
    expect(readableEmail("kari@xn--blbr-roah.example")).toBe("kari@blåbær.example");
  });
});

describe("text", () => {
  test("length counts code points", () => {
    expect(faultOf(messageTextSchema, "🙂".repeat(5000))).toBeUndefined();
    expect(faultOf(messageTextSchema, "a".repeat(5001))).toBe("too_long");
  });

  test("line ends from Windows and Word become line feeds", () => {
    expect(messageTextSchema.parse(" a\r\nb\vc\t<b>d</b>\n")).toBe("a\nb\nc\t<b>d</b>");
  });

  test.each(["a\0b", "\u001b[2J", "a\ud83db"])("%j is refused by name", (text) => {
    expect(faultOf(messageTextSchema, text)).toBe("control_character");
  });

  test("white space alone is empty, and a message may be empty only with a photo", () => {
    expect(faultOf(complaintSchema, { description: " \n\u200b" })).toBe("required");
    expect(faultOf(consumerMessageSchema, { id, body: " " })).toBe("required");
    expect(faultOf(consumerMessageSchema, { id, body: " ", attachmentIds: [id] })).toBeUndefined();
  });
});

test.each([
  ["123 456 785", undefined],
  ["123456750", undefined],
  ["123456789", "invalid_org_number"],
  ["1234567850", "invalid_org_number"],
])("organisation number %s", (orgNumber, fault) => {
  expect(faultOf(newShopSchema, { name: "A", orgNumber, supportsNewCases: true })).toBe(fault);
});

test("the latest purchase date is tomorrow in Norway", () => {
  expect(latestPurchaseDate(new Date("2026-12-30T22:59:00Z"))).toBe("2026-12-31");
  expect(latestPurchaseDate(new Date("2026-12-30T23:00:00Z"))).toBe("2027-01-01");
  expect(faultOf(complaintSchema, { description: "a", purchaseDate: "2026-02-30" })).toBe("invalid_date");
});

test("a photo shrinks to 2048 px and is never enlarged", () => {
  expect(fittedSize({ width: 3024, height: 4032 })).toEqual({ width: 1536, height: 2048 });
  expect(fittedSize({ width: 800, height: 600 })).toEqual({ width: 800, height: 600 });
  expect(fittedSize({ width: 9000, height: 1 })).toEqual({ width: 2048, height: 1 });
});
