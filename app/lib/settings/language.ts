import type { UiLanguage } from "@complaint-tracker/contract";
import { createStore, type StoreApi } from "zustand/vanilla";
import { recordsIn, type KeyValue } from "../storage/keyValue";

const NORWEGIAN = /^(nb|nn|no)([-_]|$)/i;

/** `unsaved` until the server has been told, so that a choice made on Welcome or offline is not overruled. */
export type LanguageChoice = { language: UiLanguage; unsaved: boolean };

export type LanguageSetting = {
  store: StoreApi<{ language: UiLanguage; choice: LanguageChoice | null }>;
  restore: () => Promise<void>;
  /** The user's own pick, on this device. */
  choose: (language: UiLanguage) => void;
  /** Takes the server's word, unless the user has picked again since `asOf` was the choice. */
  adopt: (language: UiLanguage, asOf: LanguageChoice | null) => void;
  /** Android can change its language while the app runs. */
  followDevice: () => void;
};

const ID = "current";

/** Norwegian on a Norwegian device and English on any other, until the user chooses. */
export function createLanguageSetting(storage: KeyValue, deviceLanguageTag: () => string): LanguageSetting {
  const records = recordsIn<LanguageChoice>(storage, { name: "language", version: 1 });
  const stateFor = (choice: LanguageChoice | null): ReturnType<LanguageSetting["store"]["getState"]> => ({
    choice,
    language: choice?.language ?? (NORWEGIAN.test(deviceLanguageTag()) ? "nb" : "en"),
  });
  const store = createStore(() => stateFor(null));

  function keep(choice: LanguageChoice): void {
    store.setState(stateFor(choice));
    // The choice holds for this run even if it cannot be stored, and the server gives it back at the next.
    records.write(ID, choice).catch(() => {});
  }

  return {
    store,
    restore: async () => store.setState(stateFor(await records.read(ID))),
    choose: (language) => keep({ language, unsaved: true }),
    adopt: (language, asOf) => {
      if (store.getState().choice === asOf) keep({ language, unsaved: false });
    },
    followDevice: () => store.setState(stateFor(store.getState().choice)),
  };
}
