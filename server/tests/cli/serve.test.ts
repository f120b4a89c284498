import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdirSync, statSync } from "node:fs";
import { request } from "node:http";
import { connect } from "node:net";
import { join } from "node:path";
import { driveApi, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { freePort } from "../../../scripts/services/service";
import { buildCli, launch, settingsWith, startServerProcess } from "../support/serverProcess";
import { startSmtpListener } from "../support/smtpListener";

let smtp, server, shop, kari, filed;

beforeAll(async () => {
  await buildCli();
  smtp = await startSmtpListener();
  server = await startServerProcess({ env: settingsWith(smtp.url) });
  const api = driveApi(server.url, { codeFor: smtp.codeFor });
  shop = await api.addShop();
  kari = await api.signIn();
  filed = await shop.fileCase(kari.email);
});
afterAll(() => server.close().then(smtp.close));

const bodies = async () => (await succeeded(kari.get(`/cases/${filed.id}`))).messages.map(({ body }) => body);

test("without settings it names what it needs", async () => {
  const { code, output } = await launch(["serve"]).ended;
  expect(code).toBe(1);
  expect(output).toMatch(/^Check the settings:\n {2}SMTP_URL.*\n {2}MAIL_FROM.*\n {2}SUPPORT_EMAIL.*\n$/);
});

test("a port in use, a DATA_DIR that is a file and a database that is away are each named", async () => {
  const refusal = async (env) => launch(["serve"], { ...server.settings, PORT: await freePort(), ...env }).ended;
  const away = { DATABASE_URL: `postgres://kari:hemmelig@127.0.0.1:${await freePort()}/x`, SECRET: "s".repeat(32) };
  for (const [env, words] of [
    [{ PORT: server.settings.PORT }, /^PORT \d+ is in use[^\n]*\n$/],
    [{ DATA_DIR: join(server.dataDir, "secrets.json") }, /^DATA_DIR cannot be used[^\n]*\n$/],
    [away, /^DATABASE_URL cannot be used: connect ECONNREFUSED [\d.:]+\n$/],
  ]) {
    expect(await refusal(env)).toEqual({ code: 1, output: expect.stringMatching(words) });
  }
});

test("all that it keeps is for its owner alone", () => {
  const modes = readdirSync(server.dataDir).map((name) => [name, statSync(join(server.dataDir, name)).mode & 0o077]);
  expect(Object.fromEntries(modes)).toEqual({ database: 0, "database.lock": 0, "secrets.json": 0 });
});

test("background work mails the news of a case", async () => {
  await shop.reply(filed.id, "Vi ser på saken.");
  expect((await smtp.nextMail(kari.email)).text).toContain(`${server.url}/case/${filed.id}`);
});

test("a second server on the same folder is refused, and the first goes on", async () => {
  const { code, output } = await launch(["serve"], { ...server.settings, PORT: await freePort() }).ended;
  expect(code).toBe(1);
  expect(output).toContain("Another server is using");
  expect((await kari.get("/cases")).status).toBe(200);
});

test("it goes on when its log can no longer be written", async () => {
  const email = "ukjent@example.com";
  smtp.refused.add(email);
  server.stopReading();
  for (let failure = 0; failure < 3; failure++) expect((await kari.post("/auth/code", { email })).status).toBe(503);
  expect((await kari.get("/cases")).status).toBe(200);
});

test("SIGTERM finishes a request in flight, and its message and the session outlive the restart", async () => {
  const spare = connect(server.settings.PORT, "127.0.0.1").on("error", () => {});
  const sending = request(`${server.url}/cases/${filed.id}/messages`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${kari.session.accessToken}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(sending, "continue");
  const stopped = server.stop("SIGTERM");
  await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 20_000);
  // A browser's unused connection must not hold the server up, so it goes while the request still has time.
  await vi.waitUntil(() => spare.resume().closed, 15_000);
  const [answer] = await once(sending.end(JSON.stringify({ id: randomUUID(), body: "Underveis" })), "response");
  expect(answer.resume().statusCode).toBe(201);
  expect((await stopped).code).toBe(0);

  await server.start();
  expect(await bodies()).toContain("Underveis");
});

test("after kill -9 it starts with no help, and has what it acknowledged", async () => {
  await succeeded(kari.post(`/cases/${filed.id}/messages`, { id: randomUUID(), body: "Rett før" }));
  await server.restart("SIGKILL");
  expect(await bodies()).toContain("Rett før");
});
