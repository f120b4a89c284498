import { createHash, randomBytes, timingSafeEqual } from "node:crypto";

/** 256 random bits, safe in a header and a URL. */
export function randomToken(): string {
  return randomBytes(32).toString("base64url");
}

/** What is stored in place of a random token or key. Too fast a hash for anything that can be guessed. */
export function digestOf(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/** Compares in constant time. */
export function sameSecret(a: string, b: string): boolean {
  return timingSafeEqual(Buffer.from(digestOf(a)), Buffer.from(digestOf(b)));
}
