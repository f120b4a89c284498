import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { rm, rmdir, statfs, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { temporaryFolder } from "../support/serverProcess";

const BYTES = 256 * 2 ** 20;

/**
 * A small file system that can be filled. It is a tmpfs in a mount namespace of its own, reached through the process
 * that holds it, so it needs no root and is gone when this process is.
 */
export async function mountSmallDisk() {
  const mountPoint = await temporaryFolder();
  const script = `mount -t tmpfs -o size=${BYTES} small "$0" && echo mounted && read _`;
  const holder = spawn("unshare", ["--map-root-user", "--mount", "sh", "-c", script, mountPoint], {
    stdio: ["pipe", "pipe", "inherit"],
  });
  const ended = once(holder, "exit");
  await Promise.race([once(holder.stdout, "data"), ended]);
  assert.equal(holder.exitCode, null, "Mounting a small disk needs Linux with user namespaces.");
  const path = `/proc/${holder.pid}/root${mountPoint}`;
  const ballast = join(path, "ballast");

  return {
    path,
    async fill() {
      const { blocks, bsize } = await statfs(path);
      assert.equal(blocks * bsize, BYTES, "Only the small disk may be filled.");
      await assert.rejects(writeFile(ballast, Buffer.alloc(BYTES + 1)), { code: "ENOSPC" });
    },
    makeRoom: () => rm(ballast),
    async close() {
      holder.stdin.end();
      await ended;
      await rmdir(mountPoint);
    },
  };
}
