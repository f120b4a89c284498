import { mkdir, open, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import type { Storage } from "./storage";

/** Makes a folder's entries survive a power cut. Windows cannot open a folder, and journals them by itself. */
async function syncFolder(path: string): Promise<void> {
  if (process.platform === "win32") return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Files under a folder that only the server's user can read. A file appears whole or not at all. */
export function diskStorage(folder: string): Storage {
  const pathOf = (key: string): string => resolve(folder, key);
  const partialOf = (key: string): string => `${pathOf(key)}.partial`;

  return {
    async put(key, bytes) {
      const parent = dirname(pathOf(key));
      await mkdir(parent, { recursive: true, mode: 0o700 });
      try {
        await writeFile(partialOf(key), bytes, { mode: 0o600, flush: true });
        await rename(partialOf(key), pathOf(key));
      } catch (error) {
        await rm(partialOf(key), { force: true });
        throw error;
      }
      await Promise.all([parent, folder].map(syncFolder));
      // The folder above need not be ours to open. Then the operator made ours, and its entry is not new.
      await syncFolder(dirname(resolve(folder))).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== "EACCES") throw error;
      });
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    async remove(key) {
      await Promise.all([pathOf(key), partialOf(key)].map((path) => rm(path, { force: true })));
    },
  };
}
