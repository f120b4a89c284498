import { randomUUID } from "node:crypto";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll, beforeEach, expect } from "vitest";
import { attachments, fileDeletions } from "../../db/schema/photos";
import { photoJobs } from "../../photos/jobs";
import { quarteredPhoto } from "../support/images";
import { startTestServer, testStorage } from "../support/testServer";

export const smallPhoto = await quarteredPhoto({ width: 96, height: 64 });

/** One server for a test file, on storage that knows its keys and runs `hooks` before each call. */
export async function startPhotoServer() {
  const inner = testStorage();
  const keys = new Set();
  const hooks = {};
  const storage = {
    async put(key, bytes) {
      await hooks.put?.(key);
      await inner.put(key, bytes);
      keys.add(key);
    },
    async get(key) {
      await hooks.get?.(key);
      return inner.get(key);
    },
    async remove(key) {
      await hooks.remove?.(key);
      await inner.remove(key);
      keys.delete(key);
    },
  };
  const server = await startTestServer({ storage });
  const mendStorage = () => void Object.assign(hooks, { put: null, get: null, remove: null });
  beforeEach(mendStorage);
  afterAll(server.close);

  async function runJobs() {
    for (const job of photoJobs) await job.run(server.parts);
  }

  return {
    ...server,
    keys,
    hooks,
    mendStorage,
    runJobs,
    /** A signed-in consumer with a case at a new shop. */
    async openCase() {
      const [kari, shop] = await Promise.all([server.signIn(), server.addShop()]);
      const { id: caseId } = await shop.fileCase(kari.email);
      const path = `/cases/${caseId}/attachments`;
      const stage = () => succeeded(kari.upload(path, smallPhoto));
      const send = (attachmentIds) => kari.post(`/cases/${caseId}/messages`, { id: randomUUID(), attachmentIds });
      return { kari, shop, caseId, path, stage, send };
    },
    /** After the background work, storage holds exactly the files that attachments name. */
    async expectTidyStorage() {
      await runJobs();
      const rows = await server.parts.db.select().from(attachments);
      const named = rows.flatMap(({ objectKey }) => [objectKey, objectKey.replace(".jpg", ".thumbnail.jpg")]);
      expect([...keys].sort()).toEqual(named.sort());
      expect(await server.parts.db.select().from(fileDeletions)).toEqual([]);
    },
  };
}
