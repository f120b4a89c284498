const path = require("node:path");
const { buildSync } = require("esbuild");
const { getDefaultConfig } = require("expo/metro-config");

const CONTRACT = "@complaint-tracker/contract";
const root = path.dirname(require.resolve("./package.json"));
const bundledContract = path.join(root, ".cache/contract.js");

// Metro keeps all of zod, 575 kB. esbuild keeps only what the contract uses.
buildSync({ entryPoints: [require.resolve(CONTRACT)], outfile: bundledContract, bundle: true, format: "esm" });

const config = getDefaultConfig(root);
config.resolver.resolveRequest = (context, name, platform) =>
  name === CONTRACT
    ? { type: "sourceFile", filePath: bundledContract }
    : context.resolveRequest(context, name, platform);

module.exports = config;
