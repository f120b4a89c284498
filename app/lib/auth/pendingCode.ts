import type { CodeSent } from "@complaint-tracker/contract";
import { createStore, type StoreApi } from "zustand/vanilla";
import { recordsIn, type KeyValue } from "../storage/keyValue";

/** A wait that the server gave in seconds, from a moment on the device's clock. */
export type Wait = { since: number; seconds: number };

/** A code that was asked for and has not been entered yet. */
export type PendingCode = { address: string; valid: Wait; resend: Wait; locked: boolean };

export type PendingCodes = {
  /** `lastAddress` fills the email field after "change email". */
  store: StoreApi<{ pending: PendingCode | null; lastAddress: string | null }>;
  restore: () => Promise<void>;
  keep: (pending: PendingCode) => void;
  amend: (change: Partial<PendingCode>) => void;
  drop: (lastAddress: string | null) => void;
};

/** Never negative. A clock that was set back ends the wait, since the server enforces the real limit. */
export function secondsLeft({ since, seconds }: Wait, now: number): number {
  return now < since ? 0 : Math.max(0, Math.ceil(seconds - (now - since) / 1000));
}

export function waitFromNow(seconds: number): Wait {
  return { since: Date.now(), seconds };
}

export function newPendingCode(address: string, { expiresInSeconds, resendInSeconds }: CodeSent): PendingCode {
  return { address, valid: waitFromNow(expiresInSeconds), resend: waitFromNow(resendInSeconds), locked: false };
}

const ID = "current";

/** Stored, since phones often kill the app while its user reads the mail. */
export function createPendingCodes(storage: KeyValue): PendingCodes {
  const records = recordsIn<PendingCode>(storage, { name: "pending-code", version: 1 });
  const store: PendingCodes["store"] = createStore(() => ({ pending: null, lastAddress: null }));

  function set(pending: PendingCode | null, lastAddress: string | null = null): void {
    store.setState({ pending, lastAddress });
    // Signing in goes on from memory if this fails.
    (pending ? records.write(ID, pending) : records.remove(ID)).catch(() => {});
  }

  return {
    store,
    restore: async () => store.setState({ pending: await records.read(ID) }),
    keep: (pending) => set(pending),
    amend: (change) => {
      const { pending } = store.getState();
      if (pending) set({ ...pending, ...change });
    },
    drop: (lastAddress) => set(null, lastAddress),
  };
}
