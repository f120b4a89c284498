import { expect } from "@playwright/test";

export const emailField = (page) => page.getByRole("textbox", { name: /^(Email address|E-postadresse)/ });
export const codeField = (page) => page.getByRole("textbox", { name: /^(One-time code|Engangskode)/ });

/** From Welcome to Code entry, in either language. */
export async function askForCode(page, address) {
  if (page.url() === "about:blank") await page.goto("/");
  await emailField(page).fill(address);
  await page.getByRole("button", { name: /^(Send code|Send kode)$/ }).click();
  await expect(codeField(page)).toBeVisible();
}

/** Signs in on the app's own screens. `codeFor` gives the code that was mailed. */
export async function signInThroughApp(page, address, codeFor) {
  await askForCode(page, address);
  await codeField(page).fill(await codeFor(address));
  await expect(codeField(page)).toBeHidden();
}

/** Enters one wrong code for each step away from the right one. */
export async function guessWrongly(page, rightCode, steps) {
  for (const step of steps) {
    await codeField(page).fill(String((Number(rightCode) + step) % 1e6).padStart(6, "0"));
    await expect(codeField(page)).toHaveValue("");
  }
}

/** `way` is the row in Settings: "Sign out" or "Delete sign-in". */
export async function leave(page, way) {
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: way }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^(Sign out|Delete)$/ })
    .click();
  await expect(emailField(page)).toBeVisible();
}
