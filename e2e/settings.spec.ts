import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { button, storedText } from "./support/cases";
import { expect, test } from "./support/fixtures";
import { leave } from "./support/signIn";

const notifications = (page) => page.getByRole("switch", { name: "Email notifications" });

test.beforeEach(async ({ page, signIn, email, shop }) => {
  await shop.fileCase(email);
  await signIn();
  await button(page, "Settings").click();
});

test("Settings shows the address, and whom to ask about what", async ({ page, email }) => {
  const settings = page.getByRole("main");
  await expect(settings).toContainText(`Signed in as${email}`);
  await expect(settings).toContainText("Contact the shop by writing in the case.");
  await expect(page.getByRole("button", { name: "Write to hjelp@example.com" })).toBeVisible();
});

test("choices apply at once, reach the server and survive a restart", async ({ page, api, email }) => {
  await expect(notifications(page)).toBeChecked();
  await notifications(page).click();
  await expect(notifications(page)).not.toBeChecked();
  await page.getByRole("radio", { name: "Norsk" }).click();
  await expect(page.getByRole("heading", { name: "Innstillinger" })).toBeVisible();

  const elsewhere = await api.signIn(email);
  await expect.poll(() => succeeded(elsewhere.get("/me"))).toMatchObject({ uiLanguage: "nb", notifyByEmail: false });
  await page.reload();
  await expect(page.getByRole("switch", { name: "Varsler på e-post" })).not.toBeChecked();
});

test("a change that cannot be saved goes back, and says why", async ({ page, gate }) => {
  await expect(notifications(page)).toBeChecked();
  gate.switchTo({ mode: "offline", matching: "PATCH /me" });
  await notifications(page).click();
  await expect(page.getByRole("alert")).toContainText("Not saved. No connection.");
  await expect(notifications(page)).toBeChecked();
});

test("Delete sign-in asks first, explains that cases remain, and shows a failure", async ({ page, gate }) => {
  const dialog = page.getByRole("dialog");
  await page.getByRole("button", { name: "Delete sign-in" }).click();
  await expect(dialog).toContainText("Your cases and messages remain with the shops.");
  await button(dialog, "Cancel").click();
  expect(gate.requests).not.toContain("DELETE /me");

  gate.switchTo({ mode: "unavailable", matching: "DELETE /me" });
  await page.getByRole("button", { name: "Delete sign-in" }).click();
  await button(dialog, "Delete").click();
  await expect(dialog.getByRole("alert")).toContainText("Something went wrong. Try again.");
});

test("signing out takes the cases off the device", async ({ page }) => {
  await expect.poll(() => storedText(page)).toContain("Vaskemaskinen lekker");
  await button(page, "Back").click();
  await leave(page, "Sign out");
  await expect.poll(() => storedText(page)).not.toContain("Vaskemaskinen lekker");
});
