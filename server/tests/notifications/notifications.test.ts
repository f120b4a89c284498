import { randomUUID } from "node:crypto";
import { freshEmail, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { notifications } from "../../db/schema/notifications";
import { notificationJobs } from "../../notifications/jobs";
import { HOUR, MINUTE, startSignInServer } from "../sign-in/signInServer";

let server;
let second;
let shop;
let user;
let filed;
beforeAll(async () => {
  server = await startSignInServer({ rules: { publicUrl: "https://saker.example" } });
  second = await server.addInstance();
});
beforeEach(async () => {
  await server.parts.db.delete(notifications);
  shop = await server.addShop();
  user = await server.signIn(freshEmail(), "nb");
  filed = await shop.fileCase(user.email);
  server.mailbox.length = 0;
});
afterAll(() => server.close());

/** Lets time pass, runs the background work, and gives the mail that it sent. */
async function mailAfter(seconds, instance = server) {
  server.wait(seconds);
  await server.runJobs(notificationJobs, instance.parts);
  return server.mailbox.splice(0);
}

const failAfter = (seconds) => expect(server.whileMailFails(() => mailAfter(seconds))).rejects.toThrow("SMTP is down");

describe("the mail", () => {
  test("names shop, reference and status in the user's language, links to the case, and holds no message", async () => {
    await shop.reply(filed.id, "Hemmelig melding");
    await shop.setStatus(filed.id, "in_progress", "Hemmelig merknad");
    const [mail, ...more] = await mailAfter(0);
    expect(more).toEqual([]);
    expect(mail).toMatchObject({ to: user.email, subject: `Nytt fra Fjellvik Elektro i sak ${filed.reference}` });
    for (const part of [mail.text, mail.html]) {
      for (const fact of [shop.name, filed.reference, "Under behandling", `https://saker.example/case/${filed.id}`]) {
        expect(part).toContain(fact);
      }
      expect(part).not.toContain("Hemmelig");
    }

    await user.patch("/me", { uiLanguage: "en" });
    await shop.setStatus(filed.id, "approved");
    expect((await mailAfter(10 * MINUTE))[0].text).toContain("Status: Approved");
  });

  test("keeps markup in a shop's name and reference as text", async () => {
    const name = `<img src=x> "Ås" & 'Sønn' $& 🔧`;
    const marked = await server.addShop({ name });
    await marked.reply((await marked.fileCase(user.email, { reference: "</title><a>" })).id, "Hei");
    const [{ text, html }] = await mailAfter(0);
    expect(text).toContain(name);
    expect(html).toContain("&#60;img src=x&#62; &#34;Ås&#34; &#38; &#39;Sønn&#39; $&#38; 🔧");
    expect(html).not.toMatch(/<img|<a>/);
  });
});

describe("bundling", () => {
  test("sends the first at once, and what follows as one mail when the ten minutes end", async () => {
    await shop.reply(filed.id, "Én");
    expect(await mailAfter(0)).toHaveLength(1);
    await shop.reply(filed.id, "To");
    expect(await mailAfter(5 * MINUTE)).toEqual([]);
    await shop.setStatus(filed.id, "approved");
    expect(await mailAfter(5 * MINUTE - 1)).toEqual([]);
    expect(await mailAfter(1)).toMatchObject([{ text: expect.stringContaining("Godkjent") }]);
    expect(await mailAfter(10 * MINUTE)).toEqual([]);
    expect(await server.parts.db.$count(notifications)).toBe(0);
    await shop.reply(filed.id, "Tre");
    expect(await mailAfter(0)).toHaveLength(1);
  });

  test("is for each case by itself", async () => {
    await shop.reply(filed.id, "Hei");
    await mailAfter(0);
    await shop.reply((await shop.fileCase(user.email)).id, "Hei");
    expect(await mailAfter(0)).toHaveLength(1);
  });

  test("keeps news that comes while a mail is on its way", async () => {
    await shop.reply(filed.id, "Én");
    const held = server.holdNextMail();
    const sending = mailAfter(0);
    await held.begun;
    await shop.reply(filed.id, "To");
    held.succeed();
    expect(await sending).toHaveLength(1);
    expect(await mailAfter(10 * MINUTE)).toHaveLength(1);
  });
});

describe("no mail goes out", () => {
  test("for filing, the customer's own words, or the same status again", async () => {
    await succeeded(user.post(`/cases/${filed.id}/messages`, { id: randomUUID(), body: "Hei" }));
    await shop.reply(filed.id, "Fra skjemaet", { author: "customer" });
    await shop.setStatus(filed.id, "received");
    expect(await mailAfter(0)).toEqual([]);
  });

  test("for a reply that the shop repeats", async () => {
    const id = randomUUID();
    await shop.reply(filed.id, "Hei", { id });
    await mailAfter(0);
    await shop.reply(filed.id, "Hei", { id });
    expect(await mailAfter(HOUR)).toEqual([]);
  });

  test("to an address with no sign-in", async () => {
    await shop.reply((await shop.fileCase(freshEmail())).id, "Hei");
    expect(await mailAfter(0)).toEqual([]);
  });

  test("for news that came while notifications were off", async () => {
    await user.patch("/me", { notifyByEmail: false });
    await shop.reply(filed.id, "Hei");
    await user.patch("/me", { notifyByEmail: true });
    expect(await mailAfter(0)).toEqual([]);
  });

  test.each([
    ["notifications are turned off", () => user.patch("/me", { notifyByEmail: false })],
    ["the sign-in is deleted", () => user.delete("/me")],
    ["the case is deleted", () => shop.delete(`/shop/cases/${filed.id}`)],
  ])("when %s while it waits", async (_name, change) => {
    await shop.reply(filed.id, "Hei");
    await succeeded(change());
    expect(await mailAfter(0)).toEqual([]);
    expect(await server.parts.db.$count(notifications)).toBe(0);
  });
});

describe("under faults", () => {
  test("a mail is tried again ever more slowly, and arrives once after two days with no SMTP", async () => {
    await shop.reply(filed.id, "Hei");
    await failAfter(0);
    await failAfter(5);
    expect(await mailAfter(9)).toEqual([]);
    await failAfter(1);
    for (let hours = 0; hours < 48; hours++) await failAfter(HOUR);
    expect(await mailAfter(HOUR)).toHaveLength(1);
    expect(await mailAfter(HOUR)).toEqual([]);
  });

  test("a mail that is refused does not hold up the others", async () => {
    await shop.reply(filed.id, "Hei");
    await failAfter(1);
    const other = await shop.fileCase(user.email);
    await shop.reply(other.id, "Hei");
    expect(await mailAfter(1)).toMatchObject([{ subject: expect.stringContaining(other.reference) }]);
  });

  test("another instance sends what one died with", async () => {
    await shop.reply(filed.id, "Hei");
    const neverEnding = server.holdNextMail();
    void mailAfter(0);
    await neverEnding.begun;
    expect(await mailAfter(10 * MINUTE - 1, second)).toEqual([]);
    expect(await mailAfter(1, second)).toHaveLength(1);
  });

  test("two instances at once send each mail once", async () => {
    const cases = await Promise.all(Array.from({ length: 30 }, () => shop.fileCase(user.email)));
    await Promise.all([...cases, ...cases].map(({ id }) => shop.reply(id, "Hei")));
    await Promise.all([server, second, server, second].map(({ parts }) => server.runJobs(notificationJobs, parts)));
    const subjects = server.mailbox.splice(0).map(({ subject }) => subject);
    expect([subjects.length, new Set(subjects).size]).toEqual([30, 30]);
    expect(await mailAfter(HOUR)).toEqual([]);
  });

  test("a shop's reply succeeds while the sign-in is being deleted", async () => {
    for (let round = 0; round < 15; round++) {
      const leaving = await server.signIn(freshEmail());
      const { id } = await shop.fileCase(leaving.email);
      await Promise.all([shop.reply(id, "Hei"), succeeded(leaving.delete("/me")), shop.reply(id, "Hei igjen")]);
    }
    expect(await server.parts.db.$count(notifications)).toBe(0);
  });
});
