import { execFileSync } from "node:child_process";
import { createHash, randomUUID } from "node:crypto";
import { readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { STAND_IN_CODE } from "@complaint-tracker/stand-in/constants";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import manifest from "../../../package.json";
import { notificationJobs } from "../../notifications/jobs";
import { temporaryFolder } from "../support/serverProcess";
import { FIXTURES, serveDataFolder } from "./dataFolder";

const releases = readdirSync(FIXTURES).flatMap((name) => /.*(?=\.json$)/.exec(name) ?? []);

test("this version has its fixture, from `npm run fixture:server`", () => {
  expect(releases).toContain(manifest.version);
});

describe.each(releases)("the data folder that %s wrote", (release) => {
  const { time, unfinished, calls } = JSON.parse(readFileSync(join(FIXTURES, `${release}.json`), "utf8"));
  let folder, server;

  beforeAll(async () => {
    folder = await temporaryFolder();
    const input = brotliDecompressSync(readFileSync(join(FIXTURES, `${release}.tar.br`)));
    execFileSync("tar", ["-x", "-f", "-", "-C", folder], { input });
    const translator = { languages: async () => ["nb", "de"], translate: async () => "Not the stored translation" };
    server = await serveDataFolder(folder, time, { translator });
  });
  afterAll(() => server.close().then(() => rmSync(folder, { recursive: true })));

  test("gives the same answers to the same tokens and keys", async () => {
    for (const { token, method, path, body, answer, sha256 } of calls) {
      const given = await succeeded(server.withToken(token).call(method, path, body));
      if (sha256) expect(createHash("sha256").update(given).digest("hex"), path).toBe(sha256);
      else expect(given, path).toMatchObject(answer);
    }
  });

  test("lets a staged photo, a mailed code, a waiting mail and a session go on", async () => {
    const { caseId, stagedId, codeSentTo, accessToken, refreshToken } = unfinished;
    const message = { id: randomUUID(), attachmentIds: [stagedId] };
    await succeeded(server.withToken(accessToken).post(`/cases/${caseId}/messages`, message));
    await succeeded(server.withToken(accessToken).get(`/attachments/${stagedId}`));
    await succeeded(server.nobody.post("/auth/verify", { email: codeSentTo, code: STAND_IN_CODE }));
    await succeeded(server.nobody.post("/auth/refresh", { refreshToken }));
    for (const job of notificationJobs) await job.run(server.parts);
    expect(server.mailbox.map(({ text }) => text)).toEqual([expect.stringContaining(caseId)]);
  });
});
