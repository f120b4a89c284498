import fs from "node:fs";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";
import { embeddedUpkeep, openEmbedded } from "../../db/embedded";
import { isOutage } from "../../http/outage";
import { temporaryFolder } from "../support/serverProcess";

let parent, folder, database;
const query = async (text) => (await database.db.execute(sql.raw(text))).rows;

beforeAll(async () => {
  parent = await temporaryFolder();
  folder = join(parent, "database");
  fs.mkdirSync(`${folder}.new`);
  fs.writeFileSync(`${folder}.new/PG_VERSION`, "cut short");
  database = await openEmbedded(folder);
  await query("create table notes (text text)");
});
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});
afterAll(async () => {
  await database.close();
  fs.rmSync(parent, { recursive: true });
});

test("what a killed first start left behind is replaced", async () => {
  expect(fs.readdirSync(parent).sort()).toEqual(["database", "database.lock"]);
  expect(await query("select * from shops")).toEqual([]);
});

test("a commit is flushed to the disk before it is acknowledged", async () => {
  const fsync = vi.spyOn(fs, "fsyncSync");
  await query("insert into notes values ('flushed')");
  const log = fs.readdirSync(join(folder, "pg_wal")).map((name) => fs.statSync(join(folder, "pg_wal", name)).ino);
  expect(fsync.mock.calls.some(([file]) => log.includes(fs.fstatSync(file).ino))).toBe(true);
});

test("upkeep gives back the space of deleted rows", async () => {
  await query("create table bulk as select generate_series(1, 5000)");
  await query("delete from bulk");
  await embeddedUpkeep.run(database);
  expect(await query("select pg_relation_size('bulk')::int as bytes")).toEqual([{ bytes: 0 }]);
});

test.each(["writeSync", "fsyncSync"])(
  "when %s finds the disk full, writes are refused until there is room",
  async (call) => {
    vi.useFakeTimers({ toFake: ["Date"], shouldAdvanceTime: true });
    const wait = () => vi.setSystemTime(Date.now() + 2000);
    await query(`insert into notes values ('before ${call}')`);
    const full = vi.spyOn(fs, call).mockImplementation(() => {
      throw Object.assign(new Error("no space"), { code: "ENOSPC" });
    });
    const write = () => database.db.transaction((tx) => tx.execute(sql`insert into notes values ('refused')`));
    await expect(write()).rejects.toSatisfy(isOutage);
    wait();
    await expect(write()).rejects.toSatisfy(isOutage);

    full.mockRestore();
    wait();
    await query(`insert into notes values ('after ${call}')`);
    expect(await query(`select text from notes where text like '%${call}'`)).toEqual([
      { text: `before ${call}` },
      { text: `after ${call}` },
    ]);
  },
);
