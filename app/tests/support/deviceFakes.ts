import { createHash, randomUUID } from "node:crypto";
import { AppState, DeviceEventEmitter, NativeModules } from "react-native";
import { phone } from "./phone";
import { native } from "./process";

const unless = (fault, work) =>
  native(() => {
    if (phone.failing[fault]) throw new Error(`A switched-on fault: ${fault}`);
    return work();
  });

const FAKES = {
  "@react-native-async-storage/async-storage": {
    getItem: (key) => unless("storageRead", () => phone.storage.get(key) ?? null),
    getAllKeys: () => unless("storageRead", () => [...phone.storage.keys()]),
    setItem: (key, text) => unless("storageWrite", () => void phone.storage.set(key, text)),
    removeItem: (key) => native(() => void phone.storage.delete(key)),
  },
  "expo-secure-store": {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
    getItemAsync: (key) => unless("keychainRead", () => phone.keychain.get(key)?.text ?? null),
    setItemAsync: (key, text, options) =>
      unless("keychainWrite", () => void phone.keychain.set(key, { text, ...options })),
    deleteItemAsync: (key) => native(() => void phone.keychain.delete(key)),
  },
  "expo-localization": { getLocales: () => [{ languageTag: phone.languageTag }] },
  "expo-crypto": {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest("hex"),
  },
  "expo-clipboard": { setStringAsync: (text) => native(() => Boolean((phone.clipboard = text))) },
  "expo-linking": { openURL: jest.fn(async () => true), openSettings: jest.fn(async () => {}) },
  "expo-font": { useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {} },
  "expo-splash-screen": { preventAutoHideAsync: async () => true, hideAsync: jest.fn(async () => {}) },
};
for (const [name, fake] of Object.entries(FAKES)) jest.doMock(name, () => fake);
jest.doMock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// Only netinfo's native half is faked, so that its own probe of the server runs.
const networkState = () => ({ type: phone.connected ? "wifi" : "none", isConnected: phone.connected, details: null });
Object.assign(NativeModules.RNCNetInfo, { configure: () => {}, getCurrentState: async () => networkState() });
export const announceNetwork = () => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", networkState());

AppState.addEventListener = (event, listener) => DeviceEventEmitter.addListener(`appState.${event}`, listener);
export function announceAppState(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit("appState.change", state);
}

const realNow = Date.now;
Date.now = () => realNow() + phone.clockAheadMs;

// Android's date dialog. A test gives `open` the user's answer.
for (const name of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[name] ??= { open: jest.fn(async () => ({ action: "dismissedAction" })), dismiss: async () => true };
}
