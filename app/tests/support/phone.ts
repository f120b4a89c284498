/** What a phone keeps between launches of the app, and how it behaves. Tests read and set it freely. */
const factorySettings = () => ({
  /** AsyncStorage, which a reinstall empties. */
  storage: new Map(),
  /** SecureStore, which outlives a reinstall. */
  keychain: new Map(),
  clipboard: "",
  languageTag: "en-GB",
  connected: true,
  /** Set one to make that native call reject. */
  failing: { storageRead: false, storageWrite: false, keychainRead: false, keychainWrite: false },
  /** Every address that the app has asked for. */
  urls: [],
  clockAheadMs: 0,
});

export const phone = factorySettings();

export const resetPhone = () => Object.assign(phone, factorySettings());
