const ios = require("jest-expo/ios/jest-preset");
const android = require("jest-expo/android/jest-preset");

// Keeps Node's fetch, since Expo's needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const project = ({ watchPlugins, ...preset }) => ({
  ...preset,
  roots: ["<rootDir>/tests"],
  testMatch: ["**/*.test.ts?(x)"],
  testPathIgnorePatterns: ["/tests/simulation/"],
  moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/$1" },
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
});

module.exports = {
  projects: [project(ios), project(android)],
  globalSetup: "<rootDir>/tests/support/startHost.js",
  globalTeardown: "<rootDir>/tests/support/stopHost.js",
  maxWorkers: 2,
  testTimeout: 120_000,
};
