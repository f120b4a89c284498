import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { chmod, mkdir, mkdtemp, readdir, rm, stat, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { diskStorage } from "../../storage/disk";
import { s3Storage } from "../../storage/s3";
import { TEST_S3, testStorage } from "../support/testServer";

const root = await mkdtemp(join(tmpdir(), "storage-"));
afterAll(() => rm(root, { recursive: true }));

test.each([
  ["disk", diskStorage(join(root, "photos"))],
  [TEST_S3 ? "S3" : "memory", testStorage()],
])("%s storage gives back what was put, until it is removed", async (_name, storage) => {
  const [key, bytes] = [`ab/${randomUUID()}.jpg`, randomBytes(300_000)];
  expect(await storage.get(key)).toBeNull();
  await storage.put(key, bytes);
  expect(bytes.equals(await storage.get(key))).toBe(true);
  await storage.remove(key);
  await storage.remove(key);
  expect(await storage.get(key)).toBeNull();
});

describe("disk storage", () => {
  test("is private to its owner", async () => {
    await diskStorage(join(root, "private")).put("ab/c.jpg", randomBytes(1));
    const modes = await Promise.all(["", "ab", "ab/c.jpg"].map((path) => stat(join(root, "private", path))));
    expect(modes.map(({ mode }) => mode & 0o777)).toEqual([0o700, 0o700, 0o600]);
  });

  test("works inside a folder that may be entered but not listed, as /home often is", async () => {
    const home = await mkdtemp(join(tmpdir(), "home-"));
    const user = process.geteuid();
    onTestFinished(async () => {
      process.seteuid(user);
      await chmod(home, 0o700).then(() => rm(home, { recursive: true }));
    });
    await chmod(home, 0o333);
    // Root may list any folder.
    if (user === 0) process.seteuid(65534);
    const storage = diskStorage(join(home, "data"));
    await storage.put("secrets.json", Buffer.from("{}"));
    expect(String(await storage.get("secrets.json"))).toBe("{}");
  });

  test("never shows a write that was cut short, and removes it with its key", async () => {
    const folder = join(root, "cut");
    await mkdir(folder);
    await writeFile(join(folder, "c.jpg.partial"), "half");
    expect(await diskStorage(folder).get("c.jpg")).toBeNull();
    await diskStorage(folder).remove("c.jpg");
    expect(await readdir(folder)).toEqual([]);
  });
});

describe("S3 storage", () => {
  async function storageAnswering(answer, timeoutMs?) {
    const service = createServer((_request, response) => answer(response));
    await once(service.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => service.close().closeAllConnections());
    const endpoint = `http://127.0.0.1:${service.address().port}`;
    return s3Storage({ endpoint, bucket: "b", region: "r", accessKeyId: "a", secretAccessKey: "s", timeoutMs });
  }

  test("gives up on a service that does not answer", async () => {
    const storage = await storageAnswering(() => {}, 50);
    await expect(storage.put("k", randomBytes(1))).rejects.toMatchObject({ name: "TimeoutError" });
  });

  test("does not take a missing bucket for a missing or removed photo", async () => {
    const storage = await storageAnswering((response) => response.writeHead(404).end("<Code>NoSuchBucket</Code>"));
    for (const call of [storage.get, storage.remove])
      await expect(call("k")).rejects.toMatchObject({ code: "NoSuchBucket" });
  });
});
