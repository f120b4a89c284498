import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { driveApi, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { prepareDemo } from "../../cli/demo/seed";
import { buildCli, launch, startServerProcess, temporaryFolder } from "../support/serverProcess";
import { startTestServer } from "../support/testServer";

let demo, kari, cases;

beforeAll(async () => {
  await buildCli();
  demo = await startServerProcess({ args: ["--demo"] });
  const codeFor = async () => (await demo.printed(/Mail to kari@example\.com: .*?(\d{6})/))[1];
  kari = await driveApi(demo.url, { codeFor }).signIn(/Sign in as +(\S+)/.exec(demo.output())[1]);
  cases = await succeeded(kari.get("/cases"));
});
afterAll(() => demo.close());

test("the printed address, person and code lead to cases in several statuses, spread over weeks", () => {
  expect(demo.output()).toMatch(new RegExp(`Open +${demo.url}\n`));
  expect(cases.shops.map(({ supportsNewCases }) => supportsNewCases)).toEqual([true, true, false]);
  const all = cases.shops.flatMap((shop) => shop.cases);
  expect(new Set(all.map(({ status }) => status)).size).toBe(5);
  expect(Date.now() - Date.parse(all.at(-1).updatedAt)).toBeGreaterThan(30 * 86_400_000);
});

test("its photos can be fetched", async () => {
  const { attachments } = await succeeded(kari.get(`/cases/${cases.shops[0].cases[0].id}`));
  expect((await kari.get(`/attachments/${attachments[0].id}`)).headers.get("content-type")).toBe("image/jpeg");
});

test("a second start keeps the data, and seeds nothing more", async () => {
  await demo.restart();
  expect(await succeeded(kari.get("/cases"))).toEqual(cases);
});

test("the commands that it prints answer as the shop, and the mail about that is printed", async () => {
  const commands = [...demo.output().matchAll(/cli\.js (cases .*)/g)].map(([, line]) =>
    line.match(/(?<=")[^"]+(?=")|[^\s"]+/g),
  );
  expect(commands).toHaveLength(4);
  for (const args of commands) expect(await launch(args, { DATA_DIR: demo.dataDir }).ended).toMatchObject({ code: 0 });
  const answered = await succeeded(kari.get(`/cases/${cases.shops[0].cases[0].id}`));
  expect(answered.status).toBe("approved");
  expect(answered.messages.at(-1).body).toBe("Takk! Teknikeren kommer på torsdag.");
  await demo.printed(/Mail to kari@example\.com: .*FE-20418/);
});

test("the shop in the manual can be added beside the demo's, and named by one word", async () => {
  const manual = readFileSync(new URL("../../../docs/shops.md", import.meta.url), "utf8");
  const [, name, orgNumber] = /shops add "(.+)" (.+)/.exec(manual);
  for (const args of [
    ["add", name, orgNumber],
    ["rotate-key", name.split(" ")[0]],
  ]) {
    expect(await launch(["shops", ...args], { DATA_DIR: demo.dataDir }).ended).toMatchObject({ code: 0 });
  }
});

test("seeding that is cut short leaves nothing, and the next start seeds it all", async ({ onTestFinished }) => {
  const folder = await temporaryFolder();
  vi.stubEnv("DATA_DIR", folder);
  const { parts, operator, url, close } = await startTestServer();
  onTestFinished(() => close().then(() => rmSync(folder, { recursive: true })));

  const storage = { ...parts.storage, put: () => Promise.reject(new Error("cut short")) };
  await expect(prepareDemo({ ...parts, storage }, url)).rejects.toThrow();
  expect(JSON.stringify(await succeeded(operator.get("/operator/shops")))).not.toContain("Fjellvik");
  await prepareDemo(parts, url);
  expect(JSON.parse(readFileSync(join(folder, "demo/keys.json"), "utf8")).shops).toHaveLength(3);
});
