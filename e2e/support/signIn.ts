import { expect } from "@playwright/test";

/** Signs in on the app's own screens, in either language. `codeFor` gives the code that was mailed. */
export async function signInThroughApp(page, address, codeFor) {
  if (page.url() === "about:blank") await page.goto("/");
  await page.getByRole("textbox", { name: /^(Email address|E-postadresse)/ }).fill(address);
  await page.getByRole("button", { name: /^(Send code|Send kode)$/ }).click();
  const codeField = page.getByRole("textbox", { name: /^(One-time code|Engangskode)/ });
  await codeField.fill(await codeFor(address));
  await expect(codeField).toBeHidden();
}
