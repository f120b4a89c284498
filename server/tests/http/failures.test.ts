import { randomUUID } from "node:crypto";
import { DrizzleQueryError, sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { freePort } from "../../../scripts/services/service";
import { DRIZZLE_OPTIONS } from "../../db/database";
import { isOutage } from "../../http/outage";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.close);
const { db } = server.parts;

test("a database error is logged with its route and code, and with nothing that the request carried", async () => {
  const [kari, shop] = [await server.signIn(), await server.addShop()];
  const { id } = await shop.fileCase(kari.email);
  await db.execute(sql`alter table messages add constraint no_text check (body = '') not valid`);
  onTestFinished(() => db.execute(sql`alter table messages drop constraint no_text`));

  const text = "Hemmelig\n    at hemmelig (tekst.js:1:1)";
  const { body } = await kari.post(`/cases/${id}/messages?hemmelig`, { id: randomUUID(), body: text });
  expect(body.code).toBe("internal_error");
  expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
    req: { method: "POST", route: "/cases/:id/messages" },
    err: { type: "DrizzleQueryError", stack: expect.stringContaining("drizzle-orm"), cause: { code: "23514" } },
  });
  const written = (server.logLines.join() + JSON.stringify(body)).toLowerCase();
  for (const secret of ["hemmelig", kari.email, kari.session.accessToken, shop.apiKey, id, "127.0.0.1"]) {
    expect(written).not.toContain(secret.toLowerCase());
  }
});

test("an error's words stay out of the log, however it is logged", () => {
  const { log } = server.server;
  const err = Object.assign(new Error("550 kari@example.com"), { code: "EENVELOPE", rejected: ["kari@example.com"] });
  server.logLines.length = 0;
  log.error(err);
  log.error({ err });
  log.error({ err }, err.message);
  log.error({ err: "kari@example.com" }, "job failed");
  expect(server.logLines.map((line) => JSON.parse(line).err.code)).toEqual([...Array(3).fill("EENVELOPE"), undefined]);
  expect(server.logLines.join()).not.toContain("kari");
});

test("while the database is down, requests and health answer 503, and nobody is signed out", async () => {
  const { session } = await server.signIn();
  const down = drizzle(`postgres://nobody@127.0.0.1:${await freePort()}/none`, DRIZZLE_OPTIONS);
  const instance = await server.addInstance({ db: down });
  const answers = await Promise.all([
    instance.nobody.get("/health"),
    instance.withToken(session.accessToken).get("/cases"),
    instance.nobody.post("/auth/refresh", { refreshToken: session.refreshToken }),
  ]);
  expect(answers.map(({ body }) => body.code)).toEqual(Array(3).fill("unavailable"));
});

test.each([
  ["53100", true],
  ["57P01", true],
  ["40P01", true],
  ["ENOSPC", true],
  ["23505", false],
  ["ERR_INVALID_ARG_TYPE", false],
])("a failure with the code %s is an outage: %s", (code, expected) => {
  expect(isOutage(new DrizzleQueryError("select", [], Object.assign(new Error(), { code })))).toBe(expected);
});
