import { execFileSync } from "node:child_process";
import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { driveApi, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { expect, test } from "vitest";
import { replyWithPhoto } from "../support/journey";
import { buildCli, settingsWith, startServerProcess, temporaryFolder } from "../support/serverProcess";
import { startSmtpListener } from "../support/smtpListener";
import { createPostgresDatabase } from "../support/testServer";

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const kind = onPostgres ? "PostgreSQL" : "the embedded database";

/** Runs the manual's own commands: the lines under a comment. */
function followManual(comment, cwd, env) {
  const [, commands] = new RegExp(`^# ${comment}.*\n((?:[^\`\n].*\n)+)`, "m").exec(
    readFileSync("docs/operating.md", "utf8"),
  );
  execFileSync("sh", ["-ec", commands], { cwd, env: { PATH: process.env.PATH, ...env } });
}

test(`a backup of ${kind}, made and restored as the manual says, holds cases, photos, keys and sessions`, async (t) => {
  await buildCli();
  const folder = await temporaryFolder();
  const smtp = await startSmtpListener();
  t.onTestFinished(() => smtp.close().then(() => rmSync(folder, { recursive: true })));
  const emptyPlace = async (name) => ({
    ...settingsWith(smtp.url),
    DATA_DIR: join(folder, name),
    ...(onPostgres && { DATABASE_URL: await createPostgresDatabase(), SECRET: "s".repeat(32) }),
  });

  const original = await startServerProcess({ env: await emptyPlace("original") });
  t.onTestFinished(original.close);
  const api = driveApi(original.url, { codeFor: smtp.codeFor });
  const [shop, kari] = [await api.addShop(), await api.signIn()];
  const { id } = await shop.fileCase(kari.email);
  const photoId = await replyWithPhoto(kari, id);
  const everything = () =>
    Promise.all([kari.get(`/cases/${id}`), shop.get(`/shop/attachments/${photoId}`)].map(succeeded));
  const before = await everything();

  if (!onPostgres) await original.stop();
  followManual(`Back up ${kind}`, folder, original.settings);
  await original.stop();
  rmSync(original.dataDir, { recursive: true });

  const env = { ...(await emptyPlace("restored")), PORT: original.settings.PORT };
  followManual(`Restore ${kind}`, folder, env);
  t.onTestFinished((await startServerProcess({ env })).close);
  expect(await everything()).toEqual(before);
}, 120_000);
