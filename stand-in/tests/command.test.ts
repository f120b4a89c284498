import { spawn } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { driveApi } from "./apiDriver";

test("the command signs in with the fixed code, and fails as the developer types", async () => {
  const keys = await mkdtemp(join(tmpdir(), "stand-in-"));
  const child = spawn(process.execPath, ["--import", "tsx", "stand-in/main.ts", "--port", "0", "--keys", keys]);
  onTestFinished(async () => {
    child.kill();
    await rm(keys, { recursive: true });
  });
  let output = "";
  child.stdout.on("data", (text) => (output += text));
  const printed = (text) => expect.poll(() => output, { timeout: 100_000 }).toContain(text);
  async function type(word, answer = `Switched to ${word}.`) {
    output = "";
    child.stdin.write(`${word}\n`);
    await printed(answer);
  }

  await printed("Ctrl-C");
  const { signIn, nobody } = driveApi(/http:\S+/.exec(output)[0]);
  const kari = await signIn("kari@example.com");

  await type("429");
  expect(await kari.get("/cases")).toMatchObject({ status: 429, body: { retryAfterSeconds: 90 } });
  await type("423");
  expect((await nobody.post("/auth/verify", {})).status).toBe(423);
  await type(" 5XX ", "Switched to 5xx.");
  await type("sideways", "Type one of");
  expect([(await kari.get("/cases")).status, (await nobody.get("/health")).status]).toEqual([503, 204]);
  await type("offline");
  await expect(nobody.get("/health")).rejects.toThrow("fetch failed");
  await type("ok");
  expect((await kari.get("/cases")).body.shops).not.toHaveLength(0);
}, 120_000);
