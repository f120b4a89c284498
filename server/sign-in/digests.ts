import { createHmac } from "node:crypto";
import type { Parts } from "../parts";

type Purpose = "address" | "client" | "code" | "access" | "refresh";

/** An HMAC under the server's secret, since a plain hash of a code or an address is undone by trying them all. */
export function keyedDigest({ rules }: Parts, purpose: Purpose, ...values: string[]): string {
  return createHmac("sha256", rules.secret)
    .update(JSON.stringify([purpose, ...values]))
    .digest("base64url");
}
