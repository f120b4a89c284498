import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { API, bubble, button, caseRow, openCase, storedText } from "./support/cases";
import { expect, test as base } from "./support/fixtures";

const MESSAGE = "Vi sender en tekniker.";
const BANNER = "You are offline. Showing what is saved.";

/** Signed in, with a case that is on the device but has never been opened. */
const test = base.extend({
  filed: async ({ page, signIn, email, shop }, provide) => {
    const filed = await shop.fileCase(email);
    await shop.reply(filed.id, MESSAGE);
    await signIn();
    await expect.poll(() => storedText(page)).toContain(MESSAGE);
    await provide(filed);
  },
});

test("a cold start with no connection shows the cases under a banner, until it is back", async ({
  page,
  gate,
  shop,
  filed,
}) => {
  gate.switchTo({ mode: "offline", matching: API });
  await page.reload();
  await expect(page.getByText(BANNER)).toBeVisible();
  await openCase(page, filed);
  await expect(bubble(page, MESSAGE)).toBeVisible();
  await expect(page.getByText(BANNER).filter({ visible: true })).toBeVisible();

  await shop.reply(filed.id, "Han kommer torsdag.");
  gate.switchTo();
  await expect(bubble(page, "Han kommer torsdag.")).toBeVisible();
  await expect(page.getByText(BANNER)).toHaveCount(0);
});

test("a launch on a link that does not answer shows the cases without waiting for it", async ({
  page,
  gate,
  filed,
}) => {
  gate.switchTo({ mode: "timeout", matching: API });
  // With no request ever timing out, a launch that waited for an answer would wait for ever.
  await page.addInitScript(() => Object.defineProperty(XMLHttpRequest.prototype, "timeout", { set() {} }));
  await page.reload();
  await openCase(page, filed);
  await expect(bubble(page, MESSAGE)).toBeVisible();
});

test("a Wi-Fi login page leaves the saved cases as they are", async ({ page, gate, filed }) => {
  gate.switchTo({ mode: 200, matching: API });
  await button(page, "Refresh").click();
  await expect(page.getByText(BANNER)).toBeVisible();
  await page.reload();
  await openCase(page, filed);
  await expect(bubble(page, MESSAGE)).toBeVisible();
});

test("a refresh that fails says so, and keeps the list", async ({ page, gate, filed }) => {
  gate.switchTo({ mode: "unavailable", matching: "GET /cases" });
  await button(page, "Refresh").click();
  await expect(page.getByText("Could not refresh. Showing what is saved.")).toBeVisible();
  await expect(caseRow(page, filed)).toBeVisible();

  gate.switchTo();
  await button(page, "Refresh").click();
  await expect(page.getByText("Could not refresh")).toHaveCount(0);
});

test("a case read offline stays read after a restart, and the server is told later", async ({
  page,
  gate,
  api,
  email,
  filed,
}) => {
  gate.switchTo({ mode: "offline", matching: API });
  await openCase(page, filed);
  await button(page, "Back").click();
  await expect.poll(() => storedText(page)).toContain('"unreadCount":0');
  await page.reload();
  await expect(caseRow(page, filed)).not.toHaveAccessibleName(/unread/);

  gate.switchTo();
  const elsewhere = await api.signIn(email);
  await expect.poll(async () => (await succeeded(elsewhere.get("/cases"))).shops[0].cases[0].unreadCount).toBe(0);
});

test("with nothing saved, a list that cannot be loaded offers another try", async ({
  page,
  signIn,
  email,
  shop,
  gate,
}) => {
  const filed = await shop.fileCase(email);
  gate.switchTo({ mode: "unavailable", matching: "GET /cases" });
  await signIn();
  await expect(page.getByRole("heading", { name: "Could not load your cases" })).toBeVisible();
  await expect(page.getByText("No cases found")).toHaveCount(0);

  gate.switchTo();
  await button(page, "Try again").click();
  await expect(caseRow(page, filed)).toBeVisible();
});
