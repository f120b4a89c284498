import { button, caseRow, openCase, translateInto } from "./support/cases";
import { expect, test } from "./support/fixtures";
import { replyThroughApp } from "./support/photoReply";
import { askForCode, codeField, emailField, leave } from "./support/signIn";

/** The key of everything that the site has stored, in any of the browser's stores. */
function storedKeys(page) {
  return page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const keys = [...Object.keys(localStorage), ...Object.keys(sessionStorage), ...(await caches.keys())];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const found = await done(database.transaction(store).objectStore(store).getAllKeys());
        keys.push(...found.map((key) => `${name}: ${key}`));
      }
      database.close();
    }
    return keys;
  });
}

async function openTab(page) {
  const tab = await page.context().newPage();
  await tab.goto("/");
  return tab;
}

for (const way of ["Sign out", "Delete sign-in"]) {
  test(`${way} empties the browser's storage and signs out every tab`, async ({ page, signIn, email, shop, gate }) => {
    const filed = await shop.fileCase(email);
    await shop.reply(filed.id, "Vi har bestilt en ny pakning til deg.");
    await signIn();
    await openCase(page, filed);
    await translateInto(page, "Deutsch");
    await expect(page.getByText("Machine translation")).toBeVisible();
    await replyThroughApp(page, "Her er bildet.");
    gate.switchTo({ mode: "unavailable", matching: "^POST /cases/.*/messages" });
    await page.getByRole("textbox", { name: "Your reply" }).fill("Dette blir liggende.");
    await button(page, "Send").click();
    await page.getByRole("textbox", { name: "Your reply" }).fill("Et utkast.");
    for (const kind of [/session/, /translations/, /sent-photos/]) {
      await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringMatching(kind));
    }

    const tab = await openTab(page);
    await leave(tab, way);
    await expect(emailField(page)).toBeVisible();
    await expect.poll(() => storedKeys(page)).toEqual([]);
    await page.goBack();
    await expect(page.getByText(filed.title)).toHaveCount(0);
  });
}

test("a tab that waits for the code follows when another tab signs in", async ({ page, email, smtp }) => {
  await askForCode(page, email);
  const tab = await openTab(page);
  await codeField(tab).fill(await smtp.codeFor(email));
  for (const each of [page, tab]) await expect(button(each, "Settings")).toBeVisible();
});

test("two tabs that renew the session together both stay signed in", async ({ page, signIn, email, shop, gate }) => {
  await page.clock.install();
  await signIn();
  const tabs = [page, await openTab(page)];
  const refreshes = () => gate.requests.filter((line) => line === "POST /auth/refresh").length;
  for (let hour = 1; hour <= 4; hour++) {
    const before = refreshes();
    const filed = await shop.fileCase(email);
    await page.clock.setSystemTime(Date.now() + hour * 3_600_000);
    await Promise.all(tabs.map((tab) => button(tab, "Refresh").click()));
    for (const tab of tabs) await expect(caseRow(tab, filed)).toBeVisible();
    expect(refreshes()).toBeGreaterThan(before);
  }
});

test("a tab never shows one address's cases under another's sign-in", async ({ page, signIn, email, shop }) => {
  const [hers, his] = [await shop.fileCase(email), await shop.fileCase(`ola.${email}`)];
  await signIn();
  await expect(caseRow(page, hers)).toBeVisible();
  const tab = await openTab(page);
  await leave(tab, "Sign out");
  await signIn(`ola.${email}`, tab);
  await expect(caseRow(page, his)).toBeVisible();
  await expect(caseRow(page, hers)).toHaveCount(0);
});
