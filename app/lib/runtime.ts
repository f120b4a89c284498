import type { AxiosInstance } from "axios";
import { getLocales } from "expo-localization";
import { openClient } from "./api/client";
import { createConnection, type Connection } from "./api/connection";
import { serverUrl } from "./api/serverUrl";
import { deviceVault } from "./auth/deviceVault";
import { createPendingCodes, type PendingCodes } from "./auth/pendingCode";
import { createDeviceSession, type DeviceSession, type SessionParts } from "./auth/session";
import { createLanguageSetting, type LanguageSetting } from "./settings/language";
import { deviceStorage } from "./storage/deviceStorage";

/** All that lives as long as the app runs, whoever is signed in. */
export type Runtime = {
  baseUrl: string;
  /** A client with no session. */
  http: AxiosInstance;
  connection: Connection;
  session: DeviceSession;
  pendingCodes: PendingCodes;
  language: LanguageSetting;
  /** Reads what the last run left on the device. It makes no request. */
  restore: () => Promise<unknown>;
  /** Starts listening to the device. Returns the way to stop. */
  watch: () => () => void;
};

export function createRuntime(erase: SessionParts["erase"]): Runtime {
  const baseUrl = serverUrl();
  const connection = createConnection(baseUrl);
  const link = { baseURL: baseUrl, onContact: connection.noteContact };
  const session = createDeviceSession({
    link,
    storage: deviceStorage,
    vault: deviceVault,
    now: () => Date.now(),
    erase,
  });
  const pendingCodes = createPendingCodes(deviceStorage);
  const language = createLanguageSetting(deviceStorage, () => getLocales()[0].languageTag);

  function watch(): () => void {
    const stops = [
      connection.watch(),
      connection.onWake(language.followDevice),
      session.watch(),
      session.store.subscribe(({ account }) => account && pendingCodes.drop(null)),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return {
    baseUrl,
    http: openClient(link),
    connection,
    session,
    pendingCodes,
    language,
    restore: () => Promise.all([pendingCodes.restore().then(session.restore), language.restore()]),
    watch,
  };
}
