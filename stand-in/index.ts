import { buffer } from "node:stream/consumers";
import { buildServer } from "@complaint-tracker/server/buildServer";
import type { Api } from "@complaint-tracker/server/http/api";
import type { Mail } from "@complaint-tracker/server/mail/mailer";
import type { Parts, ServerRules } from "@complaint-tracker/server/parts";
import { reencode } from "@complaint-tracker/server/photos/reencode";
import { STAND_IN_CODE, STAND_IN_OPERATOR_TOKEN } from "./constants";
import { openFaultGate, type FaultGate } from "./faultGate";
import { fakeTranslator, memoryDatabase, memoryMailer, memoryStorage } from "./memoryParts";

export type StandInOptions = Partial<Omit<Parts, "rules">> & { rules?: Partial<ServerRules>; port?: number };

export type StandIn = {
  /** The server itself, which never fails on purpose. */
  url: string;
  /** The same server behind the fault switch. */
  gate: FaultGate;
  server: Api;
  parts: Parts;
  mailbox: Mail[];
  logLines: string[];
  advanceClock: (seconds: number) => void;
  close: () => Promise<void>;
};

const RULES: ServerRules = {
  publicUrl: "http://127.0.0.1",
  supportEmail: "hjelp@example.com",
  secret: "stand-in-secret-0123456789-0123456789",
  operatorToken: STAND_IN_OPERATOR_TOKEN,
  trustProxy: "loopback",
  codesPerIpPerHour: 1_000_000,
  requestsPerMinute: 1_000_000,
};

/** The real server on in-memory parts, on loopback. It runs no background work by itself. */
export async function startStandIn({ port, rules, db, ...chosen }: StandInOptions = {}): Promise<StandIn> {
  const database = db ? { db, close: async () => {} } : await memoryDatabase();
  const mailbox: Mail[] = [];
  const logLines: string[] = [];
  let skippedMs = 0;
  const parts: Parts = {
    db: database.db,
    storage: memoryStorage(),
    mailer: memoryMailer(mailbox),
    translator: fakeTranslator,
    cleanPhoto: (file) => buffer(file).then(reencode),
    now: () => new Date(Date.now() + skippedMs),
    nextCode: () => STAND_IN_CODE,
    log: { write: (line) => void logLines.push(line) },
    rules: { ...RULES, ...rules },
    ...chosen,
  };
  const server = await buildServer(parts);
  const url = await server.listen({ host: "127.0.0.1", port: 0 });
  const gate = await openFaultGate(url, port);
  return {
    url,
    gate,
    server,
    parts,
    mailbox,
    logLines,
    advanceClock: (seconds) => void (skippedMs += seconds * 1000),
    close: async () => {
      await gate.close();
      await server.close();
      await database.close();
    },
  };
}
