import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const TESTS = ["**/tests/**", "e2e/**"];
const APP_LAYERS = ["screens", "components", "hooks", "services", "lib", "locales", "constants"];
const SERVER_BASE = ["db", "mail", "storage", "http"];
const SERVER_FEATURES = ["sign-in", "account", "cases", "photos", "shops", "notifications", "translation"];

/** Imports run from a layer to those after it, never back. */
const zones = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: `app/${layer}`,
    from: APP_LAYERS.slice(0, index + 1).map((above) => `app/${above}`),
  })),
  { target: SERVER_BASE.map((part) => `server/${part}`), from: SERVER_FEATURES.map((part) => `server/${part}`) },
  { target: [...SERVER_BASE, ...SERVER_FEATURES].map((part) => `server/${part}`), from: "server/cli" },
  { target: "contract", from: ["app", "server", "stand-in"] },
  { target: "server", from: ["app", "stand-in"] },
  { target: "app", from: ["server", "stand-in"] },
];

const NOT_IN_HERMES = "Hermes, the phone's JavaScript engine, lacks this.";
const hermesGaps = {
  "no-restricted-globals": ["error", ...["crypto", "Iterator"].map((name) => ({ name, message: NOT_IN_HERMES }))],
  "no-restricted-properties": [
    "error",
    ...["toSorted", "Object.groupBy", "Map.groupBy", "Array.fromAsync"]
      .concat(["Intl.PluralRules", "Intl.RelativeTimeFormat", "Intl.DisplayNames"])
      .map((name) => name.split(".").reverse())
      .map(([property, object]) => ({ ...(object && { object }), property, message: NOT_IN_HERMES })),
  ],
  "no-restricted-syntax": [
    "error",
    {
      selector:
        "MemberExpression[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]" +
        "[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']",
      message: `Iterator helpers: ${NOT_IN_HERMES}`,
    },
  ],
};

export default defineConfig(
  globalIgnores(["**/dist", "**/.cache", "**/.expo", "data", "test-results", "app/android", "app/ios"]),
  { files: ["app/**"], extends: [expo] },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [js.configs.recommended, tseslint.configs.strict],
    plugins: { import: expo.find((config) => config.plugins?.import).plugins.import },
    settings: {
      "import/resolver": { typescript: { project: "app/tsconfig.json" } },
      "import/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import/extensions": [".ts", ".tsx"],
    },
    rules: {
      // Cleaning text and reading file signatures both look for control characters.
      "no-control-regex": "off",
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TESTS, "*.config.ts"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
    },
  },
  { files: ["{app,contract}/**/*.{ts,tsx}"], ignores: [...TESTS, "**/*.web.{ts,tsx}"], rules: hermesGaps },
  { files: TESTS, rules: { "@typescript-eslint/no-non-null-assertion": "off" } },
  { files: ["**/*.{js,mjs}"], ignores: ["app/**"], extends: [tseslint.configs.strict] },
);
