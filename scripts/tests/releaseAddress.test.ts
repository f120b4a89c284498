import { spawnSync } from "node:child_process";
import { expect, test } from "vitest";

/** Asks the app's own Metro configuration for a module that every bundle holds. */
function bundle(address, platform, dev = false) {
  const script = `const config = require("./metro.config.js");
    config.resolver.resolveRequest({ dev: ${dev} }, "@complaint-tracker/contract", "${platform}");
    console.log(config.cacheVersion);`;
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: address };
  return spawnSync(process.execPath, ["-e", script], { cwd: "app", env, encoding: "utf8" });
}

test.each([
  [undefined, "android"],
  ["http://saker.example", "ios"],
  ["saker.example", "android"],
])("a release build with the address %s is refused for %s", (address, platform) => {
  expect(bundle(address, platform).stderr).toContain("Error: A release build needs the server's https:// address");
});

test("a release build takes an https address, and reuses nothing compiled for another", () => {
  expect(bundle(" https://saker.example/ ", "ios").stdout).toContain("https://saker.example");
});

test("development and the web build need no address", () => {
  expect([bundle(undefined, "android", true).status, bundle(undefined, "web").status]).toEqual([0, 0]);
});
