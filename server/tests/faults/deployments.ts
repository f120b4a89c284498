import { readdir } from "node:fs/promises";
import { join, relative } from "node:path";
import { driveApi } from "@complaint-tracker/stand-in/tests/apiDriver";
import { AwsClient } from "aws4fetch";
import { startPostgres } from "../../../scripts/services/postgres";
import { startSeaweed } from "../../../scripts/services/seaweed";
import { openEmbedded } from "../../db/embedded";
import { openPostgres } from "../../db/postgres";
import { randomToken } from "../../http/secrets";
import { settingsWith, startServerProcess } from "../support/serverProcess";
import { startSmtpListener } from "../support/smtpListener";
import { startRelay } from "./relay";
import { mountSmallDisk } from "./smallDisk";

// Each deployment hands what it starts to `own`, which closes it afterwards.

async function relayTo(url, own) {
  const relay = await startRelay(url);
  own({ close: relay.stop });
  return relay;
}

async function startMail(own) {
  const mailbox = own(await startSmtpListener());
  return { mailbox, smtp: await relayTo(mailbox.url, own) };
}

async function startInstance({ mailbox, smtp }, env, own) {
  const server = await startServerProcess({ env: { ...settingsWith(smtp.url), ...env } });
  own({ close: () => server.stop("SIGKILL").then(server.close) });
  return { ...server, ...driveApi(server.url, { codeFor: mailbox.codeFor }) };
}

async function keysInBucket(s3, after = "") {
  const client = new AwsClient({ ...s3, service: "s3" });
  const answer = await client.fetch(`${s3.endpoint}/${s3.bucket}?list-type=2&start-after=${after}`);
  const page = await answer.text();
  if (!answer.ok) throw new Error(page);
  const keys = page.match(/(?<=<Key>)[^<]+/g) ?? [];
  return page.includes("<IsTruncated>true") ? [...keys, ...(await keysInBucket(s3, keys.at(-1)))] : keys;
}

async function filesUnder(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((file) => relative(folder, join(file.parentPath, file.name)));
}

/** Two instances on PostgreSQL and S3. The second reaches both through relays, and has a small temporary folder. */
export async function twoInstances(own) {
  const mail = await startMail(own);
  const postgres = own(await startPostgres());
  const storage = own(await startSeaweed());
  const { s3 } = storage;
  const links = { database: await relayTo(postgres.url, own), storage: await relayTo(s3.endpoint, own) };
  const disk = own(await mountSmallDisk());
  const direct = {
    SECRET: randomToken(),
    DATABASE_URL: postgres.url,
    S3_ENDPOINT: s3.endpoint,
    S3_BUCKET: s3.bucket,
    S3_REGION: s3.region,
    S3_ACCESS_KEY_ID: s3.accessKeyId,
    S3_SECRET_ACCESS_KEY: s3.secretAccessKey,
  };
  const relayed = { ...direct, DATABASE_URL: links.database.url, S3_ENDPOINT: links.storage.url, TMPDIR: disk.path };
  const instances = [await startInstance(mail, direct, own), await startInstance(mail, relayed, own)];
  const openDatabase = () => openPostgres(postgres.url);
  return { ...mail, postgres, storage, links, disk, instances, openDatabase, storedKeys: () => keysInBucket(s3) };
}

/** The default: one instance with the embedded database and its photos in a data folder, here on a small disk. */
export async function embeddedDefault(own) {
  const mail = await startMail(own);
  const disk = own(await mountSmallDisk());
  const DATA_DIR = join(disk.path, "data");
  return {
    ...mail,
    disk,
    instances: [await startInstance(mail, { DATA_DIR }, own)],
    openDatabase: () => openEmbedded(join(DATA_DIR, "database")),
    storedKeys: () => filesUnder(join(DATA_DIR, "photos")),
  };
}

/** One instance whose memory holds no database, so that a rise in it is the uploads' own. */
export async function postgresAndDisk(own) {
  const mail = await startMail(own);
  const { url } = own(await startPostgres());
  return { instances: [await startInstance(mail, { DATABASE_URL: url, SECRET: randomToken() }, own)] };
}
