import { randomUUID } from "node:crypto";
import { freshEmail, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { users } from "../../db/schema/users";
import { photoJobs } from "../../photos/jobs";
import { codeIn, HOUR, outcome, startSignInServer, WRONG_CODE } from "../sign-in/signInServer";
import { quarteredPhoto } from "../support/images";

let server;
let email;
beforeAll(async () => void (server = await startSignInServer()));
beforeEach(() => void (email = freshEmail()));
afterAll(() => server.close());

/** The tables in which a text stands, as it is or in hex or base64. Six digits inside a longer id do not count. */
async function tablesHolding(text) {
  const { db } = server.parts;
  const forms = [text, Buffer.from(text).toString("hex"), Buffer.from(text).toString("base64url")];
  const pattern = new RegExp(`(?<![0-9a-f])(${forms.join("|")})(?![0-9a-f])`);
  const { rows: tables } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const found: string[] = [];
  for (const { tablename } of tables) {
    const { rows } = await db.execute(sql`select whole::text from ${sql.identifier(tablename)} whole`);
    if (rows.some(({ whole }) => pattern.test(whole))) found.push(tablename);
  }
  return found;
}

describe("a user", () => {
  test("is made at the first right code, in its language, and keeps it", async () => {
    await server.request(email);
    await server.guess(email, WRONG_CODE);
    expect(await server.parts.db.$count(users, sql`email = ${email}`)).toBe(0);
    const { body: first } = await (await server.signIn(email, "nb")).get("/me");
    expect(first).toEqual({
      id: expect.any(String),
      email,
      uiLanguage: "nb",
      languageChosen: false,
      translateTo: "nb",
      notifyByEmail: true,
      createdAt: server.parts.now().toISOString(),
    });
    server.wait(HOUR);
    expect((await (await server.signIn(email, "en")).get("/me")).body).toEqual(first);
  });

  test("changes only the settings that are sent, on every device and for nobody else", async () => {
    const [phone, tablet, other] = [
      await server.signIn(email),
      await server.signIn(email),
      await server.signIn(freshEmail()),
    ];
    const { body: before } = await phone.get("/me");
    expect((await phone.patch("/me", { email: other.email, languageChosen: true })).body).toEqual(before);

    const change = { translateTo: "pt-BR", notifyByEmail: false };
    expect((await phone.patch("/me", change)).body).toEqual({ ...before, ...change });
    await phone.patch("/me", { uiLanguage: "nb" });
    expect((await tablet.get("/me")).body).toEqual({ ...before, ...change, uiLanguage: "nb", languageChosen: true });
    expect((await other.get("/me")).body).toMatchObject({ uiLanguage: "en", notifyByEmail: true });
  });

  test.each([
    ["uiLanguage", "de"],
    ["translateTo", "German"],
    ["translateTo", null],
    ["notifyByEmail", "false"],
  ])("is told that %s cannot be %j", async (field, value) => {
    const user = await server.signIn(email);
    expect((await user.patch("/me", { [field]: value })).body).toMatchObject({ code: "invalid_input", field });
  });
});

describe("deleting the sign-in", () => {
  test("revokes every session and code", async () => {
    const devices = [await server.signIn(email), await server.signIn(email)];
    const codes = [await server.mailedCode(email), await server.mailedCode(email)];
    expect((await devices[0].delete("/me")).status).toBe(204);
    for (const code of codes) expect(outcome(await server.guess(email, code))).toBe("401 code_expired");
    await server.signIn(email);
    for (const device of devices) {
      expect(outcome(await device.get("/me"))).toBe("401 unauthenticated");
      expect(outcome(await server.refresh(device.session.refreshToken))).toBe("401 session_revoked");
    }
  });

  test("leaves the address only in the shop's case, and the user nowhere", async () => {
    const shop = await server.addShop();
    const { id: caseId } = await shop.fileCase(email);
    const user = await server.signIn(email);
    const { body: me } = await user.patch("/me", { translateTo: "de" });
    const upload = async () => succeeded(user.upload(`/cases/${caseId}/attachments`, await quarteredPhoto()));
    const [sent, staged] = [await upload(), await upload()];
    await succeeded(
      user.post(`/cases/${caseId}/messages`, { id: randomUUID(), body: "Se her", attachmentIds: [sent.id] }),
    );
    await shop.reply(caseId, "Takk");
    await succeeded(user.post(`/cases/${caseId}/read`, {}));
    expect(await tablesHolding(me.id)).toEqual(["attachments", "notifications", "read_marks", "sessions", "users"]);

    await user.delete("/me");
    await server.runJobs(photoJobs);

    expect(await tablesHolding(email)).toEqual(["cases"]);
    expect(await tablesHolding(me.id)).toEqual([]);
    expect(await server.parts.storage.get(staged.objectKey)).toBeNull();
    const again = await server.signIn(email);
    expect((await again.get("/me")).body.translateTo).toBe("en");
    expect((await again.get(`/cases/${caseId}`)).body.messages).toHaveLength(2);
    expect((await again.get(`/attachments/${sent.id}`)).status).toBe(200);
  });
});

test("the database and the log hold no code or token, and the log no address", async () => {
  const { session } = await server.signIn(email);
  const renewed = await succeeded(server.refresh(session.refreshToken));
  await server.request(email);
  await server.request(email);
  await server.guess(email, WRONG_CODE);
  await server.guess(email, "not a code");
  server.smtp.beforeHandOver = (mail) => Promise.reject(new Error(`Refused: ${JSON.stringify(mail)}`));
  expect((await server.request(email)).status).toBe(503);
  server.smtp.beforeHandOver = async () => {};

  const tokens = [session, renewed].flatMap(({ accessToken, refreshToken }) => [accessToken, refreshToken]);
  const tokenParts = tokens.flatMap((token) => token.split(".").filter((part) => part.length > 20));
  const codes = [...server.mailsTo(email).map(codeIn), server.parts.nextCode() - 1].map(String);
  const log = server.logLines.join();
  expect(log).toContain("mail_unavailable");
  for (const secret of [...tokenParts, ...codes, "127.0.0.1"]) expect(await tablesHolding(secret)).toEqual([]);
  for (const secret of [...tokenParts, email]) expect(log).not.toContain(secret);
  for (const code of codes) expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  expect(await tablesHolding(email)).toEqual(["users"]);
});
