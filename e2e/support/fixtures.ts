import { resolve } from "node:path";
import { openFaultGate } from "@complaint-tracker/stand-in/faultGate";
import { driveApi, freshEmail } from "@complaint-tracker/stand-in/tests/apiDriver";
import { test as base, expect } from "@playwright/test";
import { startLibreTranslateDouble } from "../../server/tests/support/libreTranslateDouble";
import { settingsWith, startServerProcess } from "../../server/tests/support/serverProcess";
import { startSmtpListener } from "../../server/tests/support/smtpListener";
import { signInThroughApp } from "./signIn";
import { watch } from "./watch";

export { expect };
export { expectAccessible } from "./watch";

/** Hands a test what `open` gives, and closes it afterwards. */
async function lend(opening, provide) {
  const thing = await opening;
  await provide(thing);
  await thing.close();
}

/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from this pattern */
export const test = base.extend({
  smtp: [({}, provide) => lend(startSmtpListener(), provide), { scope: "worker" }],
  libreTranslate: [({}, provide) => lend(startLibreTranslateDouble(), provide), { scope: "worker" }],

  serveArgs: [[], { scope: "worker", option: true }],

  /** The built server. E2E_WEB_ROOT names a web build to serve in place of its own. */
  server: [
    ({ smtp, libreTranslate, serveArgs }, provide) => {
      const webRoot = process.env.E2E_WEB_ROOT;
      const env = {
        ...settingsWith(smtp.url),
        TRANSLATE_URL: libreTranslate.url,
        WEB_ROOT: webRoot && resolve(webRoot),
      };
      return lend(startServerProcess({ env, args: serveArgs }), provide);
    },
    { scope: "worker", timeout: 120_000 },
  ],

  /** Calls the server past the gate, as a shop or another device would. */
  api: ({ server, smtp }, provide) => provide(driveApi(server.url, { codeFor: smtp.codeFor })),
  shop: async ({ api }, provide) => provide(await api.addShop()),
  email: ({}, provide) => provide(freshEmail()),

  /** The browser reaches the server through this. */
  gate: ({ server }, provide) => lend(openFaultGate(server.url), provide),
  baseURL: ({ gate }, provide) => provide(gate.url),

  watchContext: async ({ gate, server }, provide) => {
    const faults = [];
    await provide((context) => watch(context, [gate.url, server.url], faults));
    expect(faults).toEqual([]);
  },
  context: async ({ context, watchContext }, provide) => {
    await watchContext(context);
    await provide(context);
  },

  /** Opens a page that shares no storage with the others. */
  newDevice: async ({ browser, watchContext }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await watchContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Signs in through the app's own screens, with the code from the mail. */
  signIn: ({ page, email, smtp }, provide) =>
    provide((address = email, device = page) => signInThroughApp(device, address, smtp.codeFor)),
});
