import type { Session } from "@complaint-tracker/contract";

/** `receivedAt` is by the device's clock, so that it is never compared with the server's. */
export type Tokens = Pick<Session, "accessToken" | "refreshToken"> & { address: string; receivedAt: number };

/** Where the tokens are kept. A read that fails rejects, and says nothing of whether there are any. */
export type Vault = {
  read: () => Promise<Tokens | null>;
  write: (tokens: Tokens) => Promise<void>;
  clear: () => Promise<void>;
  /** Where several copies of the app share the vault: tells of the others' changes. Returns the way to stop. */
  watch?: (listener: () => void) => () => void;
};

export const VAULT_KEY = "session.v1";
