import { defineConfig } from "@playwright/test";
import { findChromium, QUIET_FLAGS } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  projects: [
    { name: "app", testIgnore: "**/package/**" },
    { name: "package", testDir: "e2e/package" },
  ],
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Oslo",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: QUIET_FLAGS },
  },
});
