import type { Session } from "@complaint-tracker/contract";
import type { AxiosInstance } from "axios";
import type { TokenSource } from "../api/client";
import { asFailure, RequestFailure } from "../api/failure";
import type { Tokens, Vault } from "./vault";

/** An access token lasts 15 minutes. Renewing it a little early spares an upload from being sent twice. */
const RENEW_AFTER_MS = 14 * 60_000;

export type ServerEnding = "expired" | "revoked";

export type TokenKeeper = TokenSource & {
  /** From now on, every call rejects as signed out. */
  close: () => void;
};

type KeeperParts = {
  address: string;
  vault: Pick<Vault, "read" | "write">;
  /** A client with no session. */
  http: AxiosInstance;
  now: () => number;
  onEnded: (ending: ServerEnding) => void;
};

export function tokensOf(address: string, { accessToken, refreshToken }: Session, receivedAt: number): Tokens {
  return { address, accessToken, refreshToken, receivedAt };
}

/** Hands out one address's access token, and renews it one refresh at a time. */
export function keepTokens({ address, vault, http, now, onEnded }: KeeperParts): TokenKeeper {
  let open = true;
  let known: Tokens | undefined;
  let renewal: Promise<Tokens> | undefined;

  function ensureOpen(): void {
    if (!open) throw new RequestFailure("signed_out");
  }

  function end(ending: ServerEnding): never {
    onEnded(ending);
    throw new RequestFailure("signed_out");
  }

  async function stored(): Promise<Tokens> {
    const tokens = await vault.read().catch((error: unknown) => Promise.reject(asFailure(error)));
    ensureOpen();
    return tokens?.address === address ? tokens : end("expired");
  }

  /** Only a stored refresh token is ever presented, so a kill or a failed write never strands the session. */
  async function renew(refused: string): Promise<Tokens> {
    const before = await stored();
    if (before.accessToken !== refused) return before;
    const answer = await http
      .post<Session>("/auth/refresh", { refreshToken: before.refreshToken })
      .then(({ data }) => data, asFailure);
    // Another tab may have renewed the session, or begun a new one, while this request was under way.
    const after = await stored();
    if (after.refreshToken !== before.refreshToken) return after;
    if (answer instanceof RequestFailure) {
      if (answer.problem?.code === "session_revoked") end("revoked");
      if (answer.problem?.code === "session_expired") end("expired");
      throw answer.kind === "refused" ? new RequestFailure("busy") : answer;
    }
    const renewed = tokensOf(address, answer, now());
    await vault.write(renewed).catch((error: unknown) => Promise.reject(asFailure(error)));
    return renewed;
  }

  async function tokenAfter(refused: string): Promise<string> {
    renewal ??= renew(refused).finally(() => (renewal = undefined));
    known = await renewal;
    ensureOpen();
    return known.accessToken;
  }

  async function accessToken(): Promise<string> {
    ensureOpen();
    known ??= await stored();
    return now() - known.receivedAt < RENEW_AFTER_MS ? known.accessToken : tokenAfter(known.accessToken);
  }

  return { accessToken, tokenAfter, ensureOpen, close: () => void (open = false) };
}
