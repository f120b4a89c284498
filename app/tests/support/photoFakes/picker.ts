// expo-image-picker, with the error codes of its Swift and Kotlin modules. Photos land untouched in the cache folder.
import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { native } from "../process";
import { writeCacheFile } from "./fileSystem";

const fresh = () => ({
  /**
   * What the user picks next, each `{ name, bytes }`. Nothing means that they cancel.
   * `{ ownUri }` is a file of unknown type, which Android hands over uncopied.
   */
  next: [],
  /** How the user answers, or has answered, the question about the camera. */
  cameraAllowed: true,
  /** The next launch throws this code. */
  failWith: null,
  /** The next launch never returns, as when Android kills the app behind it. What was picked is then pending. */
  killsApp: false,
  /** Whether Expo knows of the pick after that kill. Either way, its file is in the picker's folder. */
  remembers: true,
  pending: null,
});

export const picker = fresh();

export function resetPicker() {
  Object.assign(picker, fresh());
  for (const call of [launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync]) call.mockClear();
}

const coded = (code) => Object.assign(new Error(code), { code });

function launch({ allowsMultipleSelection, selectionLimit = 0 }) {
  const { next, failWith, killsApp, remembers } = picker;
  Object.assign(picker, { next: [], failWith: null, killsApp: false });
  if (failWith) throw coded(failWith);
  const most = allowsMultipleSelection ? selectionLimit || Infinity : 1;
  const assets = next.slice(0, most).map(({ name = null, bytes, ownUri }) => ({
    uri: ownUri ?? writeCacheFile("ImagePicker", `${randomUUID()}.jpeg`, bytes),
    fileName: name,
    type: ownUri ? null : "image",
    width: 0,
    height: 0,
  }));
  const result = assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  if (!killsApp) return result;
  // The file for the camera to write to is made before the camera opens.
  if (result.canceled) writeCacheFile("ImagePicker", `${randomUUID()}.jpg`, Buffer.alloc(0));
  picker.pending = result.canceled || !remembers ? null : result;
  return new Promise(() => {});
}

export const requestCameraPermissionsAsync = jest.fn(() =>
  native(() => {
    const granted = picker.cameraAllowed;
    return { granted, status: granted ? "granted" : "denied", canAskAgain: granted, expires: "never" };
  }),
);

export const launchCameraAsync = jest.fn((options) =>
  native(() => {
    if (picker.cameraAllowed) return launch(options);
    throw coded(Platform.OS === "ios" ? "ERR_MISSING_CAMERA_PERMISSION" : "ERR_USER_REJECTED_PERMISSIONS");
  }),
);

export const launchImageLibraryAsync = jest.fn((options) => native(() => launch(options)));

export const getPendingResultAsync = () =>
  native(() => {
    const { pending } = picker;
    picker.pending = null;
    return Platform.OS === "android" ? pending : null;
  });
