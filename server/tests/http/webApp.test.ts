import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { SCREEN_PATHS, SERVER_MARK_HEADER } from "@complaint-tracker/contract";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../support/testServer";

const SCRIPT = `/_expo/static/js/web/index-${"0a".repeat(16)}.js`;
const FONT = `/assets/__node_modules/@expo-google-fonts/poppins/Poppins.${"1b".repeat(16)}.ttf`;
const FILES = {
  "/index.html": "<p>app</p>",
  [SCRIPT]: "app()",
  [`${SCRIPT}.br`]: brotliCompressSync("app()"),
  [FONT]: "font",
};

const folder = await mkdtemp(join(tmpdir(), "web-"));
const webRoot = join(folder, ".hidden", "web");
for (const [path, content] of Object.entries({ ...FILES, "/../secret.txt": "secret" })) {
  await mkdir(dirname(join(webRoot, path)), { recursive: true });
  await writeFile(join(webRoot, path), content);
}
const server = await startTestServer({ rules: { webRoot } });
afterAll(() => server.close().then(() => rm(folder, { recursive: true })));
const { nobody } = server;

test.each(Object.values(SCREEN_PATHS))("%s answers with the app's page, checked at each load", async (path) => {
  const { body, headers } = await nobody.get(path.replace(/:\w+/, crypto.randomUUID()));
  expect(String(body)).toBe("<p>app</p>");
  expect(headers.get("cache-control")).toBe("no-cache");
  expect(headers.get(SERVER_MARK_HEADER)).toBe("1");
});

test("a screen's address may end in a slash", async () => {
  expect(String((await nobody.get("/settings/")).body)).toBe("<p>app</p>");
});

test("files with a hash in their name are kept for good, and sent compressed", async () => {
  for (const path of [SCRIPT, FONT])
    expect((await nobody.get(path)).headers.get("cache-control")).toContain("immutable");
  const { body, headers } = await nobody.get(SCRIPT, { "accept-encoding": "br" });
  expect([String(body), headers.get("content-encoding")]).toEqual(["app()", "br"]);
});

test("the page and its workers may load nothing from elsewhere, and run no inline script", async () => {
  for (const path of ["/", SCRIPT]) {
    const policy = (await nobody.get(path)).headers.get("content-security-policy");
    expect(policy).toContain("default-src 'none';script-src 'self' 'wasm-unsafe-eval';");
    expect(policy).not.toMatch(/https?:|\*|upgrade-insecure-requests/);
  }
});

test("HTTPS is demanded only where the public address has it", async () => {
  const secure = await server.addInstance({ rules: { webRoot, publicUrl: "https://saker.example" } });
  expect((await nobody.get("/")).headers.has("strict-transport-security")).toBe(false);
  expect((await secure.nobody.get("/")).headers.has("strict-transport-security")).toBe(true);
});

test("other paths are not the app's, and the API stays closed", async () => {
  for (const path of ["/missing.js", "/..%2Fsecret.txt", "/case"])
    expect((await nobody.get(path)).body.code).toBe("not_found");
  expect((await nobody.get("/cases")).status).toBe(401);
  expect((await nobody.get("/openapi.json")).body.paths).not.toHaveProperty(["/settings"]);
});
