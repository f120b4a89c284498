import { execFile } from "node:child_process";
import { readFile, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { PROBLEM_STATUS } from "@complaint-tracker/contract";
import { STAND_IN_OPERATOR_TOKEN } from "@complaint-tracker/stand-in/constants";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { expect, test } from "vitest";
import { startCaseServer, tinyPhoto } from "../cases/scene";
import { inspectPhoto } from "../support/images";
import { buildCli, temporaryFolder } from "../support/serverProcess";

const server = await startCaseServer();
const [shopsPage, apiPage] = await Promise.all(["docs/shops.md", "docs/api.md"].map((path) => readFile(path, "utf8")));

/** What a reader does at a comment such as "Set CASE to the id in the answer": takes it from the last output. */
function setFromOutput(_comment, name, what) {
  const last =
    what === "key"
      ? "tail -n 1 printed"
      : `grep -o '{.*' printed | tail -n 1 | sed 's/.*"${what}":"\\([^"]*\\)".*/\\1/'`;
  return `export ${name}="$(${last})"; : > printed`;
}

test("the commands of the shops' page work as they stand", { timeout: 180_000 }, async ({ onTestFinished }) => {
  await buildCli();
  const folder = await temporaryFolder();
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, "photo.jpg"), tinyPhoto);
  await writeFile(join(folder, "complaint-tracker"), '#!/bin/sh\nexec "$NODE" "$CLI" "$@"\n', { mode: 0o755 });
  const commands = shopsPage
    .match(/(?<=```sh\n)[^`]+/g)
    .join("")
    .replace(/^# Set (\w+) to the (\w+).*/gm, setFromOutput);
  const env = {
    PATH: `${folder}:${process.env.PATH}`,
    NODE: process.execPath,
    CLI: resolve("dist/cli.js"),
    SERVER_URL: server.url,
    OPERATOR_TOKEN: STAND_IN_OPERATOR_TOKEN,
  };
  await promisify(execFile)("sh", ["-ec", `exec >> printed\n${commands}`], { cwd: folder, env });

  const printed = await readFile(join(folder, "printed"), "utf8");
  expect(printed).toMatch(/"status":"awaiting_customer".*"body":"Ser pakningen slik ut\?"/);
  expect(printed).toMatch(/SE-1001 +awaiting_customer/);
  expect(await inspectPhoto(await readFile(join(folder, "fetched.jpg")))).toMatchObject({ width: 48, height: 32 });
  const kari = await server.signIn("kari@example.com");
  expect((await succeeded(kari.get("/cases"))).shops).toMatchObject([
    {
      name: "Solbakk Elektro AS",
      supportsNewCases: false,
      cases: [{ reference: "SE-1002", purchaseDate: "2025-12-24", status: "approved", unreadCount: 2 }],
    },
  ]);
});

test("the pages name every route and error code, and no other route", async () => {
  const { paths } = await succeeded(server.nobody.get("/openapi.json"));
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace("{id}", ":id")}`),
  );
  expect(new Set((shopsPage + apiPage).match(/(?<=`)[A-Z]+ \/[^`]*/g))).toEqual(new Set(routes));
  for (const [code, status] of Object.entries(PROBLEM_STATUS)) {
    expect(apiPage).toMatch(new RegExp(`^\\| [\\d, ]*${status}.*\`${code}\``, "m"));
  }
});
