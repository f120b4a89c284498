import { GERMAN } from "../server/tests/support/libreTranslateDouble";
import { API, bubble, button, openCase, storedText, translateInto } from "./support/cases";
import { expect, test as base } from "./support/fixtures";

const ORIGINAL = "Kan du sende oss et bilde av skaden?";

/** The bubble of a Norwegian shop message, in an open case. */
const test = base.extend({
  message: async ({ page, signIn, email, shop, libreTranslate }, provide) => {
    const filed = await shop.fileCase(email);
    await shop.reply(filed.id, "Den lekker.", { author: "customer" });
    await shop.reply(filed.id, ORIGINAL);
    libreTranslate.requests.length = 0;
    await signIn();
    await openCase(page, filed);
    await provide(bubble(page, ORIGINAL));
  },
});

test("acceptance 8: German appears under the unchanged original, labelled as a machine translation", async ({
  page,
  message,
  libreTranslate,
}) => {
  await expect(button(page, "Translate")).toHaveCount(1);
  expect(libreTranslate.requests).toEqual([]);
  await translateInto(page, "Deutsch");

  const parts = [ORIGINAL, "Machine translation · Deutsch", GERMAN[ORIGINAL]];
  const tops = [];
  for (const text of parts) tops.push((await message.getByText(text, { exact: true }).boundingBox()).y);
  expect(tops).toEqual([...tops].sort((one, other) => one - other));
  await expect(message.getByText(GERMAN[ORIGINAL])).toHaveAttribute("lang", "de");
  expect(libreTranslate.requests).toMatchObject([{ q: ORIGINAL, source: "nb", target: "de" }]);
});

test("the picker names over thirty languages, and starts at the default from Settings", async ({ page, message }) => {
  await button(page, "Back").click();
  await button(page, "Settings").click();
  await page.getByRole("button", { name: "Default translation language" }).click();
  await page.getByRole("combobox").selectOption({ label: "Polski" });
  await button(page, "Save").click();
  await expect(page.getByRole("button", { name: "Default translation language" })).toContainText("Polski");
  await button(page, "Back").click();
  await page.getByRole("button", { name: "Vaskemaskinen lekker" }).click();

  await button(message, "Translate").click();
  await expect(page.getByRole("combobox")).toHaveValue("pl");
  const names = await page.getByRole("option").allTextContents();
  expect(names.length).toBeGreaterThan(30);
  expect(names).toEqual(expect.arrayContaining(["Deutsch", "Lietuvių", "Українська", "العربية", "简体中文"]));
});

test("the picker waits for a slow default, and offers no other language meanwhile", async ({
  page,
  message,
  api,
  email,
}) => {
  await (await api.signIn(email)).patch("/me", { translateTo: "pl" });
  const held = [];
  await page.route("**/me", (route) => void held.push(route));
  const offered = page.waitForResponse("**/translation/languages");
  await button(message, "Translate").click();
  await offered;
  await expect.poll(() => storedText(page)).toContain("zh-Hans");
  await expect(page.getByRole("dialog")).toContainText("Loading");

  await Promise.all(held.map((route) => route.continue()));
  await expect(page.getByRole("combobox")).toHaveValue("pl");
});

test("Arabic runs from right to left, and the original does not", async ({ page, message }) => {
  await translateInto(page, "العربية");
  await expect(message.getByText("[nb>ar]")).toHaveCSS("direction", "rtl");
  await expect(message.getByText(ORIGINAL, { exact: true })).toHaveCSS("direction", "ltr");
});

test("a message in the chosen language is not translated", async ({ page, message, libreTranslate }) => {
  await translateInto(page, "Norsk bokmål");
  await expect(message).toContainText("Already in your language");
  await expect(message).not.toContainText("Machine translation");
  expect(libreTranslate.requests).toEqual([]);
});

test("a failed translation says so, and another try starts at the same language", async ({
  page,
  message,
  libreTranslate,
}) => {
  libreTranslate.failNext(500);
  await translateInto(page, "Deutsch");
  await expect(message.getByRole("alert")).toContainText("Translation unavailable, try again");

  await button(message, "Translate").click();
  await button(page.getByRole("dialog"), "Translate").click();
  await expect(message).toContainText(GERMAN[ORIGINAL]);
  await expect(message.getByRole("alert")).toHaveCount(0);
});

test("offline, only what is on the device is offered", async ({ page, message, gate }) => {
  gate.switchTo({ mode: "offline", matching: API });
  await button(page, "Refresh").click();
  await expect(button(message, "Translate")).toHaveCount(0);

  gate.switchTo();
  await translateInto(page, "Deutsch");
  await expect.poll(() => storedText(page)).toContain(GERMAN[ORIGINAL]);
  gate.switchTo({ mode: "offline", matching: API });
  await page.reload();
  await expect(page.getByText("You are offline").filter({ visible: true })).toBeVisible();
  await button(message, "Translate").click();
  await expect(page.getByRole("option")).toHaveText(["Deutsch"]);
  await button(page.getByRole("dialog"), "Translate").click();
  await expect(message).toContainText(GERMAN[ORIGINAL]);
});

test("a service with no engine says so", async ({ page, message }) => {
  await page.route("**/translation/languages", async (route) =>
    route.fulfill({ response: await route.fetch(), json: { languages: [] } }),
  );
  await button(message, "Translate").click();
  await expect(page.getByRole("dialog")).toContainText("Translation is not set up for this service.");
  await expect(button(page.getByRole("dialog"), "Translate")).toHaveCount(0);
});
