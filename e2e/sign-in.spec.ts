import { button, caseRow } from "./support/cases";
import { expect, test } from "./support/fixtures";
import { askForCode, codeField, emailField, guessWrongly, leave } from "./support/signIn";

const EMPTY = "No cases found for this email. File your complaint through the shop's form, then come back.";

test("acceptance 1: an address with no cases sees the empty state", async ({ page, signIn }) => {
  await signIn();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test("acceptance 2: a case that a shop has filed is listed under that shop as Received", async ({
  page,
  signIn,
  email,
  shop,
}) => {
  const filed = await shop.fileCase(email.toUpperCase());
  await signIn(` ${email} `);
  await expect(caseRow(page, filed)).toContainText("Received");
  await expect(page.getByTestId("case-list")).toContainText(new RegExp(`${shop.name}.*${filed.title}`));
});

test("acceptance 3: five wrong codes lock the field until a new code is requested", async ({ page, email, smtp }) => {
  await page.clock.install();
  await askForCode(page, email);
  await guessWrongly(page, await smtp.codeFor(email), [1, 2, 3, 4, 5]);
  await expect(page.getByRole("alert")).toContainText("Too many wrong codes");
  await expect(codeField(page)).not.toBeEditable();

  await page.clock.fastForward(60_000);
  await expect(button(page, "Send a new code")).toBeEnabled();
  await expect(codeField(page)).not.toBeEditable();
  await button(page, "Send a new code").click();
  await expect(codeField(page)).toBeFocused();
  await codeField(page).fill(await smtp.codeFor(email));
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test("acceptance 11: Delete sign-in returns both devices to Welcome, and the cases remain", async ({
  page,
  signIn,
  email,
  shop,
  newDevice,
}) => {
  const filed = await shop.fileCase(email);
  const other = await newDevice();
  await signIn();
  await signIn(email, other);
  await expect(caseRow(other, filed)).toBeVisible();

  await leave(page, "Delete sign-in");
  await expect(page.getByText("Your sign-in is deleted")).toBeVisible();
  await other.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(other.getByText("ended from another device")).toBeVisible();

  await signIn();
  await expect(caseRow(page, filed)).toBeVisible();
});

test("acceptance 12: a French device gets English, and a Norwegian one Norwegian", async ({ newDevice }) => {
  for (const [locale, language, label] of [
    ["fr-FR", "en", "Send code"],
    ["nn-NO", "nb", "Send kode"],
  ]) {
    const page = await newDevice({ locale });
    await page.goto("/");
    await expect(button(page, label)).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("lang", language);
  }
});

test("the keyboard alone chooses a language, corrects the address and signs in", async ({ page, email, smtp }) => {
  const { keyboard } = page;
  await page.goto("/");
  await expect(emailField(page)).toBeVisible();
  await keyboard.press("Tab");
  await keyboard.press("Space");
  await expect(page.getByRole("radio", { name: "Norsk" })).toBeChecked();
  await expect(page.locator("html")).toHaveAttribute("lang", "nb");
  await keyboard.press("Tab");
  await keyboard.press("Tab");
  await keyboard.type(email.replace(".com", ",com"));
  await keyboard.press("Enter");
  await expect(emailField(page)).toHaveAccessibleDescription(/ikke en gyldig e-postadresse/);
  await expect(emailField(page)).toBeFocused();
  await keyboard.press("ControlOrMeta+a");
  await keyboard.type(email);
  await keyboard.press("Enter");

  await expect(codeField(page)).toBeFocused();
  const code = await smtp.codeFor(email);
  await guessWrongly(page, code, [1]);
  await expect(codeField(page)).toHaveAccessibleDescription(/4 forsøk igjen/);
  await keyboard.type(code);
  await expect(page.getByRole("heading", { name: "Mine saker" })).toBeVisible();
});

test("the mail's whole subject can be pasted, also after a reload", async ({ page, email, smtp, gate }) => {
  await askForCode(page, email);
  const { subject } = await smtp.nextMail(email);
  await page.reload();
  await expect(page.getByText(email)).toBeVisible();
  await expect(codeField(page)).toBeFocused();
  await page.keyboard.insertText(subject);
  await expect(page.getByText(EMPTY)).toBeVisible();
  expect(gate.requests.filter((line) => line.startsWith("POST"))).toEqual(["POST /auth/code", "POST /auth/verify"]);
});

test("an address with æøå stays as typed, and gets its code", async ({ page, email, signIn }) => {
  const address = email.replace("kari", "åse").replace("example.com", "blåbær.example");
  await page.goto("/");
  await emailField(page).pressSequentially(address);
  await expect(emailField(page)).toHaveValue(address);
  await signIn(address);
  await expect(page.getByText(address)).toBeVisible();
});

test("an address that the mail server refuses is named on Welcome", async ({ page, email, smtp }) => {
  smtp.refused.add(email);
  await page.goto("/");
  await emailField(page).fill(email);
  await button(page, "Send code").click();
  await expect(page.getByRole("alert")).toContainText("We could not send the email");
  await expect(emailField(page)).toHaveValue(email);
});

test("a code typed offline is kept, and signs in once the connection is back", async ({
  page,
  context,
  email,
  smtp,
}) => {
  await askForCode(page, email);
  const code = await smtp.codeFor(email);
  await context.setOffline(true);
  await codeField(page).fill(code);
  await expect(page.getByRole("alert")).toContainText("No connection");
  await expect(codeField(page)).toHaveValue(code);
  await context.setOffline(false);
  await button(page, "Sign in").click();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test("a case's link survives a change of address and a reload during sign-in", async ({ page, email, shop, smtp }) => {
  const filed = await shop.fileCase(email);
  await page.goto(`/case/${filed.id}`);
  await askForCode(page, `wrong.${email}`);
  await button(page, "Change email").click();
  await askForCode(page, email);
  await page.reload();
  await codeField(page).fill(await smtp.codeFor(email));
  await expect(page.getByRole("heading", { name: filed.title })).toBeVisible();
  await expect(page).toHaveURL(`/case/${filed.id}`);
});

test("a page that the browser holds to be insecure asks for HTTPS, and for no address", async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(window, "isSecureContext", { value: false }));
  await page.goto("/");
  await expect(page.getByText("starts with https://")).toBeVisible();
  await expect(emailField(page)).toHaveCount(0);
});
