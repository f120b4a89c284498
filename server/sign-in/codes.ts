import { randomInt } from "node:crypto";
import { CODE_LIMITS, type CodeSent, type UiLanguage } from "@complaint-tracker/contract";
import { normalizeIP } from "@fastify/rate-limit";
import { eq, sql } from "drizzle-orm";
import { secondsAfter } from "../clock";
import type { Database } from "../db/database";
import { preparedSql } from "../db/prepared";
import { addressCodes } from "../db/schema/signIn";
import { Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import { codeMail } from "./codeMail";
import { keyedDigest } from "./digests";
import { countRequest, uncountRequest } from "./requestLimits";
import { SIGN_IN_RULES } from "./rules";

/** Someone who says that an address is theirs. */
export type Claimant = { email: string; language: UiLanguage };

const cautious = sql`wrong_guess_times[${sql.raw(String(SIGN_IN_RULES.wrongGuessesBeforeCaution))}]
  > ${sql.placeholder("dayAgo")}`;

const activateCode = preparedSql<{ addressKey: string; digest: string; expiresAt: Date; dayAgo: Date }, never>(
  "activate_code",
  sql`
    update address_codes set
      earlier_digest = case when ${cautious} then null else newest_digest end,
      earlier_expires_at = newest_expires_at,
      newest_digest = ${sql.placeholder("digest")},
      newest_expires_at = ${sql.placeholder("expiresAt")},
      guesses_left = case when ${cautious} then 1 else ${sql.raw(String(CODE_LIMITS.guesses))} end
    where key = ${sql.placeholder("addressKey")}`,
);

export function randomCode(): string {
  return String(randomInt(10 ** CODE_LIMITS.digits)).padStart(CODE_LIMITS.digits, "0");
}

/** The code is stored only once its mail is handed over: a failed mail neither ends a code nor gives new guesses. */
export async function requestCode({ email, language }: Claimant, parts: Parts, clientIp: string): Promise<CodeSent> {
  const addressKey = keyedDigest(parts, "address", email);
  const request = { addressKey, clientKey: keyedDigest(parts, "client", normalizeIP(clientIp)), at: parts.now() };
  await countRequest(parts, request);

  const code = parts.nextCode();
  try {
    await parts.mailer.deliver(codeMail(email, language, code, parts.rules.supportEmail));
  } catch (cause) {
    await uncountRequest(parts, request);
    throw new Refusal("mail_unavailable", "The mail could not be sent. Try again.", {}, { cause });
  }

  const now = parts.now();
  await activateCode(parts.db, {
    addressKey,
    digest: keyedDigest(parts, "code", email, code),
    expiresAt: secondsAfter(now, CODE_LIMITS.validSeconds),
    dayAgo: secondsAfter(now, -SIGN_IN_RULES.counterSeconds),
  });
  return { expiresInSeconds: CODE_LIMITS.validSeconds, resendInSeconds: CODE_LIMITS.resendWaitSeconds };
}

/** Ends an address's codes. Its counters stay, or deleting a sign-in would reset the limits. */
export async function eraseCodes(parts: Parts, tx: Database, email: string): Promise<void> {
  await tx
    .update(addressCodes)
    .set({ newestDigest: null, newestExpiresAt: null, earlierDigest: null, earlierExpiresAt: null })
    .where(eq(addressCodes.key, keyedDigest(parts, "address", email)));
}
