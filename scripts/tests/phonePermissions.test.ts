import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { EXPO_ENV, run } from "../run";

const copy = mkdtempSync(join(tmpdir(), "phone-project-"));
const generated = (path) => readFileSync(join(copy, path), "utf8");
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

// `expo prebuild` writes the native projects from a template in the expo package. It needs no platform SDK.
beforeAll(async () => {
  for (const name of ["app.config.ts", "package.json", "assets"])
    cpSync(join("app", name), join(copy, name), { recursive: true });
  symlinkSync(resolve("node_modules"), join(copy, "node_modules"), "junction");
  const command = `"${process.execPath}" node_modules/expo/bin/cli prebuild --no-install`;
  await run(command, { cwd: copy, env: { ...EXPO_ENV, CI: "1" }, stdio: ["ignore", "ignore", "inherit"] });
});
afterAll(() => rmSync(copy, { recursive: true }));

/** Gradle merges each native library's manifest into the app's. */
function librariesManifests() {
  const { dependencies } = JSON.parse(generated("package.json"));
  return Object.keys(dependencies).flatMap((name) => {
    const path = join("node_modules", name, "android/src/main/AndroidManifest.xml");
    return existsSync(path) ? [readFileSync(path, "utf8")] : [];
  });
}

test("Android gets the camera and the network, and no microphone, location, media access or advertising id", () => {
  const manifests = [generated("android/app/src/main/AndroidManifest.xml"), ...librariesManifests()].join();
  const entries = matches(manifests, /<uses-permission\s([^>]+)>/g);
  const nameOf = (entry) => entry.match(/android:name="[^"]*\.(\w+)"/)[1];
  const removed = entries.filter((entry) => entry.includes('tools:node="remove"')).map(nameOf);
  const granted = new Set(entries.map(nameOf).filter((name) => !removed.includes(name)));

  expect([...granted].sort()).toEqual([
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "CAMERA",
    "INTERNET",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(removed).toEqual(
    expect.arrayContaining(["RECORD_AUDIO", "AD_ID", "READ_MEDIA_IMAGES", "ACCESS_FINE_LOCATION"]),
  );
});

test("Android backs up nothing of the app's", () => {
  expect(generated("android/app/src/main/AndroidManifest.xml")).toContain('android:allowBackup="false"');
});

test("Android does not mirror the screens on a phone in a right-to-left language", () => {
  expect(generated("android/app/src/main/res/values/strings.xml")).toMatch(/ExpoLocalization_supportsRTL[^>]*>false</);
});

test("iOS may ask for the camera and photos alone, and says why in English and Norwegian", () => {
  const usages = ["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"];
  expect(matches(generated("ios/Mycases/Info.plist"), /<key>(\w+UsageDescription)</g).sort()).toEqual(usages);

  const languages = readdirSync(join(copy, "ios/Mycases/Supporting")).filter((name) => name.endsWith(".lproj"));
  expect(languages.sort()).toEqual(["en.lproj", "nb.lproj", "nn.lproj", "no.lproj"]);
  for (const language of languages) {
    const texts = generated(`ios/Mycases/Supporting/${language}/InfoPlist.strings`);
    const reason = language === "en.lproj" ? "photos of the fault" : "bilder av feilen";
    for (const usage of usages) expect(texts).toMatch(new RegExp(`${usage}.*${reason}`));
  }
});
