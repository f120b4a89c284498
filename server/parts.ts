import type { Database } from "./db/database";
import type { Mailer } from "./mail/mailer";
import type { CleanPhoto } from "./photos/reencode";
import type { Storage } from "./storage/storage";
import type { Translator } from "./translation/translator";

export type ServerRules = {
  /** With no slash at its end. */
  publicUrl: string;
  supportEmail: string;
  secret: string;
  operatorToken: string;
  trustProxy: string;
  codesPerIpPerHour: number;
  requestsPerMinute: number;
  /** The web build to serve, if any. */
  webRoot?: string;
};

/** All that the server is built from. */
export type Parts = {
  db: Database;
  storage: Storage;
  mailer: Mailer;
  translator: Translator | null;
  /** Re-encodes an upload, or refuses it. It reads the file only when it has room for it. */
  cleanPhoto: (file: AsyncIterable<Buffer>) => Promise<CleanPhoto>;
  now: () => Date;
  nextCode: () => string;
  /** Takes the log, a line of JSON at a time. */
  log: { write: (line: string) => void };
  rules: ServerRules;
};

/** Background work. Several instances may run the same job at once. */
export type Job = { name: string; everySeconds: number; run: (parts: Parts) => Promise<void> };
