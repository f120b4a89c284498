import { randomUUID } from "node:crypto";
import { driveApi, freshEmail, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import pg from "pg";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import journal from "../../db/migrations/meta/_journal.json";
import { openPostgres } from "../../db/postgres";
import { quarteredPhoto } from "../support/images";
import { buildCli, settingsWith, startServerProcess } from "../support/serverProcess";
import { startSmtpListener } from "../support/smtpListener";
import { createPostgresDatabase } from "../support/testServer";

let smtp, servers, first, second, databaseUrl;

beforeAll(async () => {
  await buildCli();
  smtp = await startSmtpListener();
  databaseUrl = await createPostgresDatabase();
  const bucket = Object.entries(process.env)
    .filter(([name]) => name.startsWith("TEST_S3_"))
    .map(([name, value]) => [name.replace("TEST_", ""), value]);
  const env = {
    ...settingsWith(smtp.url),
    ...Object.fromEntries(bucket),
    DATABASE_URL: databaseUrl,
    SECRET: "s".repeat(32),
  };
  servers = await Promise.all([startServerProcess({ env }), startServerProcess({ env })]);
  [first, second] = servers.map(({ url }) => driveApi(url, { codeFor: smtp.codeFor }));
});
afterAll(() => Promise.all(servers.map((server) => server.close())).then(smtp.close));

async function count(url, rows) {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(`select from ${rows}`).finally(() => client.end())).rowCount;
}

/** Makes calls at once, to each instance in turn. */
const spread = (times, token, call) =>
  Promise.all(Array.from({ length: times }, (_, turn) => call([first, second][turn % 2].withToken(token))));

const statuses = (answers) => answers.map(({ status }) => status).sort();

async function openCase() {
  const [shop, kari] = [await first.addShop(), await first.signIn()];
  return { shop, kari, token: kari.session.accessToken, ...(await shop.fileCase(kari.email)) };
}

test("instances that start together on an empty database migrate it once", async () => {
  const contested = await createPostgresDatabase();
  const opened = await Promise.all(Array.from({ length: 6 }, () => openPostgres(contested)));
  await Promise.all(opened.map(({ close }) => close()));
  for (const url of [databaseUrl, contested]) {
    expect(await count(url, "drizzle.__drizzle_migrations")).toBe(journal.entries.length);
  }
});

test("they count an address's codes and wrong guesses together", async () => {
  const email = freshEmail();
  const requests = await spread(10, undefined, ({ post }) => post("/auth/code", { email }));
  expect(statuses(requests)).toEqual([...Array(6).fill(200), ...Array(4).fill(429)]);

  const guessed = freshEmail();
  await succeeded(first.nobody.post("/auth/code", { email: guessed }));
  const code = (await smtp.codeFor(guessed)) === "000000" ? "111111" : "000000";
  const guesses = await spread(10, undefined, ({ post }) => post("/auth/verify", { email: guessed, code }));
  expect(statuses(guesses)).toEqual([...Array(4).fill(401), ...Array(6).fill(423)]);
});

test("a code from one signs in at the other, and a sign-out at one holds at both", async () => {
  const email = freshEmail();
  await succeeded(first.nobody.post("/auth/code", { email }));
  const { accessToken } = await succeeded(
    second.nobody.post("/auth/verify", { email, code: await smtp.codeFor(email) }),
  );
  expect(statuses(await spread(2, accessToken, ({ get }) => get("/me")))).toEqual([200, 200]);
  await succeeded(first.withToken(accessToken).post("/auth/sign-out"));
  expect(statuses(await spread(2, accessToken, ({ get }) => get("/me")))).toEqual([401, 401]);
});

test("a photo and a reply that are sent to both are stored once, and both serve them", async () => {
  const { shop, token, id } = await openCase();
  const [photo, photoId] = [await quarteredPhoto(), randomUUID()];
  const uploads = await spread(2, token, ({ upload }) => upload(`/cases/${id}/attachments`, photo, photoId));
  const message = { id: randomUUID(), body: "Her er bildet.", attachmentIds: [photoId] };
  const replies = await spread(4, token, ({ post }) => post(`/cases/${id}/messages`, message));
  expect([statuses(uploads), statuses(replies)]).toEqual([
    [200, 201],
    [200, 200, 200, 201],
  ]);
  expect((await shop.readCase(id)).messages).toMatchObject([message]);
  const [one, other] = await spread(2, shop.apiKey, ({ get }) => succeeded(get(`/shop/attachments/${photoId}`)));
  expect(one).toEqual(other);
});

test("a cursor from one goes on at the other, and misses no reply to either", async () => {
  const { shop, token, id } = await openCase();
  const sending = spread(20, token, ({ post }) =>
    succeeded(post(`/cases/${id}/messages`, { id: randomUUID(), body: "Hei" })),
  );
  const seen = [];
  for (let turn = 0, after = ""; seen.length < 20; turn++) {
    const { events, cursor } = await succeeded(
      [first, second][turn % 2].withToken(shop.apiKey).get(`/shop/events${after}`),
    );
    seen.push(...events.map(({ messageId }) => messageId));
    after = `?after=${cursor}`;
  }
  expect(seen.sort()).toEqual((await sending).map((message) => message.id).sort());
});

test("their background work mails each case's news once", async () => {
  const [shop, kari] = [await first.addShop(), await first.signIn()];
  const filed = await Promise.all(Array.from({ length: 20 }, () => shop.fileCase(kari.email)));
  const unanswered = [...filed];
  await spread(20, shop.apiKey, ({ post }) =>
    succeeded(post(`/shop/cases/${unanswered.pop().id}/messages`, { body: "Hei" })),
  );
  await vi.waitUntil(async () => (await count(databaseUrl, "notifications where waiting > 0")) === 0, 30_000);
  const mailsAbout = ({ id }) => smtp.mails.filter(({ text }) => text.includes(id)).length;
  expect(filed.map(mailsAbout)).toEqual(Array(20).fill(1));
});
