import { defineConfig } from "@playwright/test";
import { findChromium, QUIET_FLAGS } from "./scripts/chromium";

const SCREENSHOTS = { name: "screenshots", testMatch: "screenshots/tour.ts" };

export default defineConfig({
  testDir: "e2e",
  projects: [
    { name: "app", testIgnore: "**/package/**" },
    { name: "package", testDir: "e2e/package" },
    { ...SCREENSHOTS, use: { deviceScaleFactor: 2 } },
    { ...SCREENSHOTS, use: { deviceScaleFactor: 2, locale: "nb-NO" }, grepInvert: /README/ },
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
