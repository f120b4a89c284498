import type { Session } from "@complaint-tracker/contract";
import { and, eq, gt, inArray, isNotNull } from "drizzle-orm";
import { secondsAfter } from "../clock";
import { sessions } from "../db/schema/signIn";
import type { Consumer } from "../http/access";
import { Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import { SIGN_IN_RULES } from "./rules";
import { issueTokens, readToken } from "./tokens";

function sessionExpired(): Refusal {
  return new Refusal("session_expired", "The session has ended. Sign in again.");
}

/** The token before the newest is still taken, and gives the same successor: the answer to it may have been lost. */
export async function refreshSession(parts: Parts, refreshToken: string): Promise<Session> {
  const { db } = parts;
  const token = readToken(parts, "refresh", refreshToken);
  if (!token) throw sessionExpired();
  const now = parts.now();
  const successor = token.number + 1;
  const unexpired = and(eq(sessions.id, token.sessionId), gt(sessions.expiresAt, now));
  const live = and(unexpired, isNotNull(sessions.userId));

  const [renewed] = await db
    .update(sessions)
    .set({ generation: successor, expiresAt: secondsAfter(now, SIGN_IN_RULES.sessionSeconds) })
    .where(and(live, inArray(sessions.generation, [token.number, successor])))
    .returning({ id: sessions.id });
  if (renewed) return issueTokens(parts, token.sessionKey, successor);

  // An older token means that two parties hold the session. It leaves no tombstone, so the owner keeps unsent work.
  await db.delete(sessions).where(live);
  const tombstones = await db.$count(sessions, unexpired);
  throw tombstones > 0 ? new Refusal("session_revoked", "The session was signed out or deleted.") : sessionExpired();
}

export async function endSession(consumer: Consumer, { db }: Parts): Promise<void> {
  await db.update(sessions).set({ userId: null }).where(eq(sessions.id, consumer.sessionId));
}
