import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { heicPhoto } from "../../server/tests/support/images";
import { replyWithPhoto } from "../../server/tests/support/journey";
import { startServerProcess, temporaryFolder } from "../../server/tests/support/serverProcess";
import { test as base, expect } from "../support/fixtures";
import { replyThroughApp } from "../support/photoReply";

/** A user's environment: without what `npm run` adds, which would lend the package this checkout's tools. */
const userEnv = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^npm_(?!config_registry$)/.test(name))),
  PATH: process.env.PATH.replace(/[^:]*node_modules[^:]*:/g, ""),
};
const shell = (command, cwd, env = {}) =>
  execFileSync("sh", ["-c", command], { cwd, env: { ...userEnv, ...env }, encoding: "utf8" });

/** With PACKAGE_FROM=git, npm builds the last commit itself, as it does for someone who installs from a git URL. */
function packageSource(folder) {
  if (process.env.PACKAGE_FROM === "git") return `git+${pathToFileURL(".")}`;
  shell(`npm pack --silent --pack-destination "${folder}"`);
  return "./*.tgz";
}

const test = base.extend({
  installed: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern
    async ({}, provide) => {
      const folder = await temporaryFolder();
      writeFileSync(join(folder, "package.json"), "{}");
      shell(`npm install --no-audit --no-fund ${packageSource(folder)}`, folder);
      await provide(folder);
      rmSync(folder, { recursive: true });
    },
    { scope: "worker", timeout: 900_000 },
  ],
  server: [
    async ({ installed, smtp }, provide) => {
      const cli = join(installed, "node_modules/.bin/complaint-tracker");
      const server = await startServerProcess({ cli, args: ["--demo"], env: { SMTP_URL: smtp.url } });
      await provide(server);
      await server.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],
});

test("the package holds no stand-in, and installs no Expo toolchain", ({ installed }) => {
  const modules = join(installed, "node_modules");
  expect(readdirSync(modules).filter((name) => /expo|react|metro|babel|esbuild|complaint-tracker$/.test(name))).toEqual(
    ["complaint-tracker"],
  );
  expect(existsSync(join(modules, "complaint-tracker/stand-in"))).toBe(false);
  const dist = join(modules, "complaint-tracker/dist");
  const scripts = readdirSync(dist, { recursive: true }).filter((name) => name.endsWith(".js"));
  expect(scripts).toContain("cli.js");
  expect(scripts.filter((name) => /stand-?in\b/i.test(readFileSync(join(dist, name), "utf8")))).toEqual([]);
});

test("its demo serves the web app, where a reply with a photo reaches the shop", async ({
  page,
  signIn,
  installed,
  server,
}) => {
  await signIn("kari@example.com");
  await page.getByText("Vaskemaskinen lekker").click();
  await replyThroughApp(page, "Her er typeskiltet.");

  const command = "node_modules/.bin/complaint-tracker cases show FE-20418 --save-photos photos";
  expect(shell(command, installed, { DATA_DIR: server.dataDir })).toContain("Her er typeskiltet.");
  expect(readdirSync(join(installed, "photos"))).toHaveLength(2);
});

test("its API takes a HEIC photo, which needs the packaged worker", async ({ api }) => {
  const kari = await api.signIn("kari@example.com");
  const { shops } = (await kari.get("/cases")).body;
  const photoId = await replyWithPhoto(kari, shops[1].cases[0].id, heicPhoto());
  expect((await kari.get(`/attachments/${photoId}`)).status).toBe(200);
});
