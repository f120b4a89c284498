import type { Session } from "@complaint-tracker/contract";
import type { AxiosInstance } from "axios";
import { createStore, type StoreApi } from "zustand/vanilla";
import { openClient, sessionClient, type ServerLink, type TokenSource } from "../api/client";
import { recordsIn, type KeyValue } from "../storage/keyValue";
import { keepTokens, tokensOf, type ServerEnding, type TokenKeeper } from "./tokenKeeper";
import type { Tokens, Vault } from "./vault";

export type Ending = ServerEnding | "signed_out" | "deleted";

/** One sign-in on this device. Once it has ended, its client rejects every request as signed out. */
export type Account = Pick<TokenSource, "accessToken" | "tokenAfter"> & {
  /** In canonical form. */
  address: string;
  http: AxiosInstance;
  /** Ends the session on this device at once, also offline, and on the server if that can be reached. */
  signOut: () => Promise<void>;
  /** Rejects, with nothing changed, unless the server has deleted the sign-in. */
  deleteSignIn: () => Promise<void>;
};

export type SessionState = { account: Account | null; ended: { address: string; ending: Ending } | null };

export type DeviceSession = {
  store: StoreApi<SessionState>;
  /** Finds out who is signed in, with no request. */
  restore: () => Promise<void>;
  begin: (address: string, session: Session) => Promise<void>;
  /** Follows other tabs as they sign in and out. Returns the way to stop, which also closes the account's client. */
  watch: () => () => void;
};

export type SessionParts = {
  link: ServerLink;
  storage: KeyValue;
  vault: Vault;
  now: () => number;
  /** Removes what the device holds for an address. It is called again at each launch until it has succeeded. */
  erase: (address: string, options: { keepUnsent: boolean }) => Promise<void>;
};

/**
 * The app's own storage says who is signed in, since the keychain outlives a reinstall and cannot always be read.
 * A record with an ending stays until its address has been erased, so a kill midway leaves nothing behind.
 */
type SignInRecord = { address: string; ending?: Ending };

export function createDeviceSession({ link, storage, vault, now, erase }: SessionParts): DeviceSession {
  const store = createStore<SessionState>(() => ({ account: null, ended: null }));
  const signIns = recordsIn<SignInRecord>(storage, { name: "sign-in", version: 1 });
  const http = openClient(link);
  let keeper: TokenKeeper | undefined;
  let cleaning: Promise<unknown> = Promise.resolve();

  const currentAddress = (): string | null => store.getState().account?.address ?? null;

  function switchTo(address: string | null, ended: SessionState["ended"] = null): void {
    keeper?.close();
    store.setState({ account: address === null ? null : openAccount(address), ended });
  }

  function openAccount(address: string): Account {
    const tokens = keepTokens({ address, vault, http, now, onEnded: (ending) => void end(account, ending) });
    keeper = tokens;
    const account: Account = {
      address,
      http: sessionClient(link, tokens),
      accessToken: tokens.accessToken,
      tokenAfter: tokens.tokenAfter,
      signOut: () => end(account, "signed_out"),
      deleteSignIn: async () => {
        await account.http.delete("/me");
        await end(account, "deleted");
      },
    };
    return account;
  }

  /** Works from a copy in memory, since the device has already forgotten the tokens. */
  async function signOutOnServer(last: Tokens): Promise<void> {
    const memory = { read: async () => last, write: async () => {} };
    const tokens = keepTokens({ address: last.address, vault: memory, http, now, onEnded: () => {} });
    await sessionClient(link, tokens).post("/auth/sign-out");
  }

  async function dropTokens({ address, ending }: SignInRecord): Promise<void> {
    const last = await vault.read().catch(() => null);
    if (last && last.address !== address) return;
    if (last && ending === "signed_out") signOutOnServer(last).catch(() => {});
    await vault.clear();
  }

  async function forget({ address, ending }: SignInRecord): Promise<void> {
    await erase(address, { keepUnsent: ending === "expired" });
    await signIns.remove(address);
  }

  async function end(account: Account, ending: Ending): Promise<void> {
    if (store.getState().account !== account) return;
    const record = { address: account.address, ending };
    const noted = signIns.write(record.address, record);
    switchTo(null, record);
    // Each step runs even if the one before it failed, as a write does on a full disk.
    cleaning = Promise.allSettled([cleaning, noted])
      .then(() => Promise.allSettled([dropTokens(record)]))
      .then(() => Promise.allSettled([forget(record)]));
    await cleaning;
  }

  async function restore(): Promise<void> {
    const records = await signIns.readAll();
    const current = records.find(({ ending }) => !ending);
    const leftovers = records.filter(({ ending }) => ending).map(forget);
    cleaning = Promise.allSettled(current ? leftovers : [vault.clear(), ...leftovers]);
    switchTo(current?.address ?? null);
  }

  async function begin(address: string, session: Session): Promise<void> {
    // Another tab may have signed this one in meanwhile.
    if (currentAddress() !== address) switchTo(null, store.getState().ended);
    await cleaning;
    const others = (await signIns.readAll()).filter((record) => record.address !== address && !record.ending);
    await Promise.all(others.map((other) => forget({ ...other, ending: "expired" })));
    await signIns.write(address, { address });
    await vault.write(tokensOf(address, session, now()));
    if (currentAddress() !== address) switchTo(address);
  }

  async function followOtherTab(): Promise<void> {
    const [before, address] = [currentAddress(), (await vault.read())?.address ?? null];
    if (address === currentAddress()) return;
    switchTo(address);
    if (before === null || address !== null) return;
    // The other tab erases too, but this one may have stored something since.
    const ending = signIns.read(before).then((record) => record?.ending ?? "expired");
    cleaning = Promise.allSettled([cleaning, ending.then((how) => erase(before, { keepUnsent: how === "expired" }))]);
  }

  function watch(): () => void {
    const stop = vault.watch?.(() => void followOtherTab());
    return () => {
      stop?.();
      keeper?.close();
    };
  }

  return { store, restore, begin, watch };
}
