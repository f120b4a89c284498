import { access, constants, mkdir } from "node:fs/promises";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import type { OpenDatabase } from "../db/database";
import { openEmbedded } from "../db/embedded";
import { openPostgres } from "../db/postgres";
import { randomToken } from "../http/secrets";
import { smtpMailer } from "../mail/smtp";
import type { Parts } from "../parts";
import { randomCode } from "../sign-in/codes";
import { diskStorage } from "../storage/disk";
import { s3Storage } from "../storage/s3";
import type { Storage } from "../storage/storage";
import { libreTranslator } from "../translation/libreTranslate";
import { terminalMailer } from "./demo/printing";
import { readRecord, writeRecord } from "./records";
import type { Settings } from "./settings";

type Secrets = { SECRET: string; OPERATOR_TOKEN: string };

function blame(setting: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    throw new Error(`${setting} cannot be used: ${error.message || error.code}`);
  };
}

async function makeDataFolder(folder: string): Promise<void> {
  // Whatever this process writes, there or in a folder that others can list, is for its owner alone.
  process.umask(0o077);
  await mkdir(folder, { recursive: true });
  await access(folder, constants.W_OK);
}

async function secretsOf({ SECRET, OPERATOR_TOKEN, DATA_DIR }: Settings): Promise<Secrets> {
  if (SECRET && OPERATOR_TOKEN) return { SECRET, OPERATOR_TOKEN };
  let generated = await readRecord<Secrets>(DATA_DIR, "secrets.json");
  if (!generated) {
    generated = { SECRET: randomToken(), OPERATOR_TOKEN: randomToken() };
    await writeRecord(DATA_DIR, "secrets.json", generated);
  }
  return { SECRET: SECRET ?? generated.SECRET, OPERATOR_TOKEN: OPERATOR_TOKEN ?? generated.OPERATOR_TOKEN };
}

function databaseOf({ DATABASE_URL, DATA_DIR }: Settings): Promise<OpenDatabase> {
  return DATABASE_URL
    ? openPostgres(DATABASE_URL).catch(blame("DATABASE_URL"))
    : openEmbedded(join(DATA_DIR, "database")).catch(blame("DATA_DIR"));
}

function storageOf(settings: Settings): Storage {
  const { S3_ENDPOINT: endpoint, S3_BUCKET: bucket, S3_REGION: region } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  return endpoint && bucket && region && accessKeyId && secretAccessKey
    ? s3Storage({ endpoint, bucket, region, accessKeyId, secretAccessKey })
    : diskStorage(join(settings.DATA_DIR, "photos"));
}

/** The real parts that the settings name. */
export async function openParts(
  settings: Settings,
): Promise<Omit<Parts, "cleanPhoto"> & { close: () => Promise<void> }> {
  if (!settings.DATABASE_URL || !settings.S3_ENDPOINT) await makeDataFolder(settings.DATA_DIR).catch(blame("DATA_DIR"));
  // The database's lock also keeps two first starts from each generating secrets.
  const database = await databaseOf(settings);
  const secrets = await secretsOf(settings).catch(blame("DATA_DIR"));
  const smtp = settings.SMTP_URL ? smtpMailer(settings.SMTP_URL, settings.MAIL_FROM) : null;
  return {
    db: database.db,
    storage: storageOf(settings),
    mailer: smtp ?? terminalMailer,
    translator: settings.TRANSLATE_URL ? libreTranslator(settings.TRANSLATE_URL, settings.TRANSLATE_API_KEY) : null,
    now: () => new Date(),
    nextCode: randomCode,
    log: process.stdout,
    rules: {
      publicUrl: settings.PUBLIC_URL,
      supportEmail: settings.SUPPORT_EMAIL,
      secret: secrets.SECRET,
      operatorToken: secrets.OPERATOR_TOKEN,
      trustProxy: settings.TRUST_PROXY,
      codesPerIpPerHour: settings.CODES_PER_IP_PER_HOUR,
      requestsPerMinute: settings.REQUESTS_PER_MINUTE,
      webRoot: resolve(settings.WEB_ROOT ?? fileURLToPath(new URL("web", import.meta.url))),
    },
    close: async () => {
      smtp?.close();
      await database.close();
    },
  };
}
