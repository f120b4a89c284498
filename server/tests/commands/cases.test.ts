import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFile, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { join } from "node:path";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { describe, expect, test, vi } from "vitest";
import { printable } from "../../cli/terminal";
import { typedDate, typedStatus } from "../../cli/typed";
import { AWKWARD_TEXT, startCaseServer, tinyPhoto } from "../cases/scene";
import { replyWithPhoto } from "../support/journey";
import { cases, isolateCommands } from "./run";

const server = await startCaseServer();
let kari, shop, filed, write, history;
isolateCommands(async () => {
  ({ kari, shop, filed, write, history } = await server.openCase());
  return { SERVER_URL: `${server.url}/`, SHOP_KEY: ` "${shop.apiKey}"\r` };
});

const file = (...more) =>
  cases("file", "--email", kari.email, "--reference", "A&B #1/Å+", "--title", "TV", "--description", "Feil", ...more);

async function fileWith(name, bytes) {
  const path = join(process.env.DATA_DIR, name);
  await writeFile(path, bytes);
  return path;
}

test("file files a case once, and says so when it is repeated", async () => {
  const printed = await file("--product", AWKWARD_TEXT, "--purchased", "4.1.25");
  const [, id] = /^A&B #1\/Å\+ is filed\. Its id is (.+)\.$/.exec(printed);
  expect((await kari.get(`/cases/${id}`)).body).toMatchObject({ product: AWKWARD_TEXT, purchaseDate: "2025-01-04" });
  expect(await file("--title", "Ny")).toContain("was filed before, and is unchanged");
  expect(JSON.parse(await file("--json"))).toMatchObject({ id, title: "TV" });
});

test("list shows the newest hundred and says so, and --all shows every case", async () => {
  expect(await cases("list", "--key", (await server.addShop()).apiKey)).toContain("No cases yet");
  await server.copyCase(filed, 1100);
  const lines = (await cases("list")).split("\n");
  expect(lines).toHaveLength(102);
  expect(lines[0]).toContain("--all");
  const time = expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/);
  expect(lines[2].split(/ {2,}/)).toEqual([filed.reference, "received", time, kari.email, filed.title]);
  expect(new Set(JSON.parse(await cases("list", "--all", "--json")).map(({ id }) => id)).size).toBe(1101);
});

describe("show", () => {
  test("prints the timeline in order, and saves the customer's photos", async () => {
    await shop.reply(filed.id, "Send et bilde.");
    await shop.setStatus(filed.id, "awaiting_customer", "Vi venter.");
    const photoId = await replyWithPhoto(kari, filed.id, tinyPhoto);
    const folder = join(process.env.DATA_DIR, "nye bilder");
    const printed = await cases("show", filed.reference, "--save-photos", folder);
    const saved = join(folder, `${photoId}.jpg`);
    expect(printed.split(/\n\n[\d-]+ [\d:]+ {2}/).slice(1)).toEqual([
      `filed\n  | ${filed.description}`,
      "shop\n  | Send et bilde.",
      "received -> awaiting_customer\n  | Vi venter.",
      `customer\n  | Her er bildet av typeskiltet.\n  photo ${saved}`,
    ]);
    expect(await readFile(saved)).toEqual((await shop.get(`/shop/attachments/${photoId}`)).body);
  });

  test("finds a case by its id or reference, however that is pasted, and prefers the exact reference", async () => {
    const idOf = async (typed) => JSON.parse(await cases("show", typed, "--json")).id;
    for (const typed of [filed.id.toUpperCase(), `\u00a0${filed.reference}\r\n`, filed.reference.toLowerCase()]) {
      expect(await idOf(typed)).toBe(filed.id);
    }
    for (const reference of [filed.reference.toLowerCase(), randomUUID()]) {
      const { id } = await shop.fileCase(kari.email, { reference });
      expect(await idOf(reference)).toBe(id);
    }
  });

  test("keeps what a customer wrote from steering the terminal or passing for a line of its own", async () => {
    const text = `${AWKWARD_TEXT}\n2026-01-01 10:00  shop\u2028Godkjent \u202Etxt.exe`;
    await succeeded(write(text));
    expect(await cases("show", filed.id)).toContain(
      `  | ${AWKWARD_TEXT}\n  | 2026-01-01 10:00  shop\\u2028Godkjent \\u202etxt.exe`,
    );
    const json = await cases("show", filed.id, "--json");
    expect(json).not.toMatch(/[\u2028\u202E]/);
    expect(JSON.parse(json).messages[0].body).toBe(text);
    expect(printable("\u001b[2J\0\r\u009b")).toBe("\\u001b[2J\\u0000\\u000d\\u009b");
  });
});

test("reply sends text, photos or both", async () => {
  const photo = await fileWith("blå bil.JPG", tinyPhoto);
  expect(await cases("reply", filed.reference, `Hei\r\n${AWKWARD_TEXT}`)).toContain("is sent");
  await cases("reply", filed.reference, "Se her", "--photo", photo, photo);
  await cases("reply", filed.reference, "--photo", photo);
  await cases("reply", filed.reference, "--", "-20 % rabatt");
  expect((await history()).messages.map(({ body, attachmentIds }) => [body, attachmentIds.length])).toEqual([
    [`Hei\n${AWKWARD_TEXT}`, 0],
    ["Se her", 2],
    ["", 1],
    ["-20 % rabatt", 0],
  ]);
});

test("status changes it, and says when a note was therefore not added", async () => {
  expect(await cases("status", filed.reference, "Under", "behandling", "--note", "Sendt")).toContain("now in_progress");
  expect(await cases("status", filed.reference, "in_progress", "--note", "Igjen")).toContain("note was not added");
  expect((await history()).statusEvents).toMatchObject([{ to: "in_progress", note: "Sendt" }]);
});

test.each([
  ["customerEmail is not an email address", () => file("--email", "kari@gmail,com")],
  ["is not a date", () => file("--purchased", "01/02/2025")],
  ["purchaseDate is in the future", () => file("--purchased", "1.1.2999")],
  ["another email address", () => file("--reference", filed.reference, "--email", "ola@example.com")],
  ["as UTF-8", () => file("--description", "D\uFFFDren")],
  ["as UTF-8", () => cases("reply", filed.id, "D\uFFFDren")],
  ["body holds a control character", () => cases("reply", filed.id, "a\u001b[2Jb")],
  ["Give the reply's text", () => cases("reply", filed.id, " ")],
  ["at most 10 photos", () => cases("reply", filed.id, "--photo", ...Array(11).fill("a.jpg"))],
  ["borte.jpg: There is no such file", () => cases("reply", filed.id, "Hei", "--photo", "borte.jpg")],
  ["a.pdf: ", async () => cases("reply", filed.id, "Hei", "--photo", await fileWith("a.pdf", "%PDF-1.7"))],
  ["over 10 MB", async () => cases("reply", filed.id, "--photo", await fileWith("a.jpg", Buffer.alloc(11e6)))],
  ["is not a status", () => cases("status", filed.id, "ferdig")],
  ["No case has the id or reference", () => cases("show", randomUUID())],
  ["No case has the id or reference", () => cases("status", "", "closed")],
  ["does not accept the key", () => cases("list", "--key", "shop_wrong")],
  ["a character that no key has", () => cases("list", "--key", "shop_… a")],
  ["not an http or https address", () => cases("list", "--url", "saker.example")],
  ["--shop is for the demo", () => cases("list", "--shop", "Fjellvik")],
  ["Give --key or set SHOP_KEY", () => (vi.stubEnv("SHOP_KEY", ""), cases("list"))],
])("a mistake is named (%s), and nothing is stored", async (words, command) => {
  const before = await server.storedRows();
  await expect(command()).rejects.toThrow(words);
  expect(await server.storedRows()).toEqual(before);
});

test("another kind of server, and one that has stopped, are told from a refusal", async () => {
  const other = createServer((_request, response) => response.end("<html>"));
  await once(other.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${other.address().port}`;
  await expect(cases("list", "--url", url)).rejects.toThrow("not as a complaint-tracker server");
  await new Promise((resolve) => other.close(resolve).closeAllConnections());
  await expect(cases("list", "--url", url)).rejects.toThrow("Is the server running?");
});

test.each(["04.01.2025", "4.1.25", " 4. 1. 2025\r\n", "2025-01-04\u00a0"])("%j is the fourth of January", (typed) => {
  expect(typedDate(typed)).toBe("2025-01-04");
});

test.each(["31.2.2025", "12.24.2025", "04/01/2025", "04-01-25", "4.1", "i går"])("%j is no date", (typed) => {
  expect(() => typedDate(typed)).toThrow("24.12.2026 or 2026-12-24");
});

test.each(["awaiting_customer", "AWAITING-CUSTOMER", "Waiting for you", " venter pa\u030a  deg\r"])(
  "%j is a status",
  (typed) => expect(typedStatus(typed)).toBe("awaiting_customer"),
);
