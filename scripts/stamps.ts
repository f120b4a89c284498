import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import lockfile from "proper-lockfile";

const STAMPS = ".cache/stamps";
const NOT_SOURCE = /^(\..*|node_modules|tests|dist|android|ios)$/;

/** Every source file under a folder. */
export function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name)));
}

type Target = { name: string; inputs: string[]; output: string; make: () => Promise<void> };

/** Makes a target, unless it was last made from the same content. Builds that start together take turns. */
export async function makeIfStale({ name, inputs, output, make }: Target): Promise<void> {
  const stamp = join(STAMPS, name);
  mkdirSync(STAMPS, { recursive: true });
  const unlock = await lockfile.lock(stamp, {
    realpath: false,
    retries: { retries: 2000, factor: 1, minTimeout: 300 },
  });
  const digest = inputs
    .reduce((hash, path) => hash.update(path).update(readFileSync(path)), createHash("sha256"))
    .digest();
  if (!existsSync(output) || !existsSync(stamp) || !readFileSync(stamp).equals(digest)) {
    console.log(`Building the ${name}…`);
    rmSync(stamp, { force: true });
    await make();
    writeFileSync(stamp, digest);
  }
  await unlock();
}
