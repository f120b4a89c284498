import { randomUUID } from "node:crypto";
import type { Session, UiLanguage } from "@complaint-tracker/contract";
import { and, eq, sql } from "drizzle-orm";
import { secondsAfter } from "../clock";
import { preparedSql } from "../db/prepared";
import { addressCodes } from "../db/schema/signIn";
import { Refusal } from "../http/refusal";
import { digestOf, randomToken } from "../http/secrets";
import type { Parts } from "../parts";
import type { Claimant } from "./codes";
import { keyedDigest } from "./digests";
import { SIGN_IN_RULES } from "./rules";
import { issueTokens } from "./tokens";

type Guess = { addressKey: string; digest: string; now: Date };
type NewSession = { userId: string; email: string; language: UiLanguage; sessionId: string; expiresAt: Date };

const FIRST_GENERATION = 0;
const digest = sql.placeholder("digest");
const now = sql`${sql.placeholder("now")}::timestamptz`;
const language = sql.placeholder("language");
const right = sql`(newest_digest = ${digest} or (earlier_digest = ${digest} and earlier_expires_at > ${now}))`;
const codesEnd = sql`(${right} or guesses_left = 1)`;

/*
 * One statement compares the guess, counts it and, when it is right, opens the session. PostgreSQL runs it against the
 * newest version of the address's row, one guess at a time. It gives no row when no code is live.
 */
const judgeGuess = preparedSql<Guess & NewSession, { guessesLeft: number | null }>(
  "judge_guess",
  sql`
    with judged as (
      update address_codes set
        guesses_left = case when ${right} then null else guesses_left - 1 end,
        wrong_guess_times = case when ${right} then '{}'
          else (${now} || wrong_guess_times)[:${sql.raw(String(SIGN_IN_RULES.wrongGuessesBeforeCaution))}] end,
        newest_digest = case when ${codesEnd} then null else newest_digest end,
        earlier_digest = case when ${codesEnd} then null else earlier_digest end
      where key = ${sql.placeholder("addressKey")} and newest_digest is not null and newest_expires_at > ${now}
      returning guesses_left
    ), signed_in as (
      insert into users as old (id, email, ui_language, translate_to, created_at)
      select ${sql.placeholder("userId")}, ${sql.placeholder("email")}, ${language}, ${language}, ${now}
      from judged where guesses_left is null
      on conflict (email) do update set created_at = old.created_at
      returning id
    ), opened as (
      insert into sessions (id, user_id, generation, expires_at)
      select ${sql.placeholder("sessionId")}, id, ${FIRST_GENERATION}, ${sql.placeholder("expiresAt")} from signed_in
    )
    select guesses_left as "guessesLeft" from judged`,
);

function codeLocked(): Refusal {
  return new Refusal("code_locked", "Too many wrong codes. Request a new one.");
}

async function whyNoCodeIsLive({ db }: Parts, addressKey: string): Promise<Refusal> {
  const locks = await db.$count(addressCodes, and(eq(addressCodes.key, addressKey), eq(addressCodes.guessesLeft, 0)));
  return locks > 0 ? codeLocked() : new Refusal("code_expired", "The code has expired or is used. Request a new one.");
}

export async function verifyCode({ email, language }: Claimant, parts: Parts, code: string): Promise<Session> {
  const addressKey = keyedDigest(parts, "address", email);
  const sessionKey = randomToken();
  const now = parts.now();
  const [judged] = await judgeGuess(parts.db, {
    addressKey,
    digest: keyedDigest(parts, "code", email, code),
    now,
    userId: randomUUID(),
    email,
    language,
    sessionId: digestOf(sessionKey),
    expiresAt: secondsAfter(now, SIGN_IN_RULES.sessionSeconds),
  });
  if (!judged) throw await whyNoCodeIsLive(parts, addressKey);
  if (judged.guessesLeft === null) return issueTokens(parts, sessionKey, FIRST_GENERATION);
  if (judged.guessesLeft === 0) throw codeLocked();
  throw new Refusal("wrong_code", "That is not the code.", { attemptsLeft: judged.guessesLeft });
}
