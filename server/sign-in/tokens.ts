import type { Session } from "@complaint-tracker/contract";
import { secondsAfter } from "../clock";
import { digestOf, sameSecret } from "../http/secrets";
import type { Parts } from "../parts";
import { keyedDigest } from "./digests";
import { SIGN_IN_RULES } from "./rules";

/*
 * A token is `key.number.signature`. The key is the session's, random, and stored only as a digest. The number is an
 * access token's expiry or a refresh token's generation. So a refresh token's successor can be made again without
 * being stored, and the database and the secret together are not enough to forge a token.
 */

type TokenKind = "access" | "refresh";
type TokenContent = { sessionKey: string; sessionId: string; number: number };

function writeToken(parts: Parts, kind: TokenKind, sessionKey: string, number: string): string {
  return `${sessionKey}.${number}.${keyedDigest(parts, kind, sessionKey, number)}`;
}

/** What a token says, or null unless this server wrote it. */
export function readToken(parts: Parts, kind: TokenKind, token: string): TokenContent | null {
  const [sessionKey = "", number = ""] = token.split(".", 2);
  if (!sameSecret(token, writeToken(parts, kind, sessionKey, number))) return null;
  return { sessionKey, sessionId: digestOf(sessionKey), number: Number(number) };
}

export function issueTokens(parts: Parts, sessionKey: string, generation: number): Session {
  const expiresAt = secondsAfter(parts.now(), SIGN_IN_RULES.accessTokenSeconds);
  return {
    accessToken: writeToken(parts, "access", sessionKey, String(expiresAt.getTime())),
    refreshToken: writeToken(parts, "refresh", sessionKey, String(generation)),
    expiresAt: expiresAt.toISOString(),
  };
}
