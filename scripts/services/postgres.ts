import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import pg from "pg";
import { findProgram, freePort, runService, type Service } from "./service";

const run = promisify(execFile);
const DEBIAN_FOLDER = "/usr/lib/postgresql";

function postgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort().reverse() : [];
  const folders = versions.map((version) => join(DEBIAN_FOLDER, version, "bin"));
  return findProgram(name, folders, "Install PostgreSQL 15 or later: apt-get install postgresql");
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = async (flag: string): Promise<number> => Number((await run("id", [flag, "nobody"])).stdout);
  return { uid: await idOf("-u"), gid: await idOf("-g") };
}

/** A new PostgreSQL cluster with default durability. `url` is its superuser's. */
export async function startPostgres(): Promise<Service & { url: string }> {
  const initdb = postgresProgram("initdb");
  const program = postgresProgram("postgres");
  const owner = await unprivilegedOwner();
  const port = await freePort();
  const password = randomUUID();
  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;

  const folder = await mkdtemp(join(tmpdir(), "complaint-tracker-postgres-"));
  try {
    await writeFile(join(folder, "password"), password);
    if (owner) await chown(folder, owner.uid, owner.gid);
    const flags = ["--username=postgres", "--pwfile=password", "--auth=password", "--encoding=UTF8", "--locale=C"];
    await run(initdb, [...flags, "--no-sync", "data"], { ...owner, cwd: folder });
  } catch (error) {
    await rm(folder, { recursive: true });
    throw error;
  }

  const service = await runService({
    program,
    args: ["-D", "data", "-h", "127.0.0.1", "-p", String(port), "-k", "", "-N", "200"],
    options: owner,
    folder,
    // The fast shutdown, which drops connections and does not wait for them.
    stopSignal: "SIGINT",
    probe: async () => {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
    },
  });
  return { ...service, url };
}
