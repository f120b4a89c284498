import { randomUUID } from "node:crypto";
import { startStandIn } from "@complaint-tracker/stand-in";
import { memoryDatabase, memoryStorage } from "@complaint-tracker/stand-in/memoryParts";
import { driveApi } from "@complaint-tracker/stand-in/tests/apiDriver";
import pg from "pg";
import { openPostgres } from "../../db/postgres";
import { s3Storage } from "../../storage/s3";

/** An empty database on the PostgreSQL server that `npm run test:services` started. */
export async function createPostgresDatabase() {
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  const url = new URL(`/t${randomUUID().replaceAll("-", "")}`, process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return url.href;
}

/** The bucket that `npm run test:services` made, if any. */
export const TEST_S3 = process.env.TEST_S3_ENDPOINT && {
  endpoint: process.env.TEST_S3_ENDPOINT,
  bucket: process.env.TEST_S3_BUCKET,
  region: process.env.TEST_S3_REGION,
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
};

export const testStorage = () => (TEST_S3 ? s3Storage(TEST_S3) : memoryStorage());

/** A listening server on the real services where they run, and in memory otherwise. One a test file is enough. */
export async function startTestServer(options = {}) {
  const databaseUrl = process.env.TEST_DATABASE_URL && (await createPostgresDatabase());
  const database = await (databaseUrl ? openPostgres(databaseUrl) : memoryDatabase());
  const listen = async (db, more) => {
    const standIn = await startStandIn({ db, ...options, ...more });
    return { ...standIn, ...driveApi(standIn.url) };
  };
  const first = await listen(database.db, { storage: options.storage ?? testStorage() });
  const closers = [database.close, first.close];

  return {
    ...first,
    /** Another instance on the same database, storage, mailbox and clock, unless `more` says otherwise. */
    async addInstance(more = {}) {
      const own = databaseUrl && (await openPostgres(databaseUrl));
      const { storage, mailer, now } = first.parts;
      const instance = await listen((own || database).db, { storage, mailer, now, ...more });
      closers.push(...(own ? [own.close] : []), instance.close);
      return instance;
    },
    async close() {
      for (const close of closers.reverse()) await close();
    },
  };
}
