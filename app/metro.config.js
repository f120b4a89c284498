const path = require("node:path");
const { buildSync } = require("esbuild");
const { getDefaultConfig } = require("expo/metro-config");

const CONTRACT = "@complaint-tracker/contract";
const root = path.dirname(require.resolve("./package.json"));
const bundledContract = path.join(root, ".cache/contract.js");

// Metro keeps all of zod, 575 kB. esbuild keeps only what the contract uses.
buildSync({ entryPoints: [require.resolve(CONTRACT)], outfile: bundledContract, bundle: true, format: "esm" });

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim() ?? "";
const isReleaseAddress = /^https:\/\/[^\s?#@]+$/i.test(apiUrl) && URL.canParse(apiUrl);

const config = getDefaultConfig(root);
// The address is written into compiled modules, so those made for another address must not be reused.
config.cacheVersion = `${config.cacheVersion} ${apiUrl}`;
config.resolver.resolveRequest = (context, name, platform) => {
  if (name !== CONTRACT) return context.resolveRequest(context, name, platform);
  // Every build of the app passes here, however it was started, and only here are its platform and mode both known.
  if (platform !== "web" && !context.dev && !isReleaseAddress) {
    throw new Error("A release build needs the server's https:// address in EXPO_PUBLIC_API_URL.");
  }
  return { type: "sourceFile", filePath: bundledContract };
};

module.exports = config;
