import { button } from "./support/cases";
import { expect, expectAccessible, test } from "./support/fixtures";
import { createI18n } from "./support/fromApp";
import { askForCode, codeField, emailField, guessWrongly } from "./support/signIn";
import { clippedTexts } from "./support/watch";

/** As a phone's largest text setting does: the letters grow, and the layout's own measures do not. */
function doubleText(page) {
  return page.locator("[dir=auto], [dir=auto] span").evaluateAll((texts) => {
    const fresh = texts.filter(
      (text) => !text.style.fontSize.startsWith("calc") && !/ionicons/i.test(text.style.fontFamily),
    );
    const sizes = fresh.map((text) => [getComputedStyle(text).fontSize, getComputedStyle(text).lineHeight]);
    fresh.forEach((text, index) => {
      const [fontSize, lineHeight] = sizes[index].map((size) => `calc(${size} * 2)`);
      Object.assign(text.style, { fontSize, lineHeight });
    });
  });
}

const SCREENS = [
  { name: "in English at 390 wide", locale: "en", viewport: { width: 390, height: 844 } },
  { name: "in Norwegian at 320 wide", locale: "nb", viewport: { width: 320, height: 568 } },
  { name: "in Norwegian at 320 wide and 200% text", locale: "nb", viewport: { width: 320, height: 568 }, large: true },
  { name: "in English in a wide window", locale: "en", viewport: { width: 1280, height: 800 } },
];

for (const { name, locale, viewport, large } of SCREENS) {
  test(`every state of sign-in passes axe and clips nothing ${name}`, async ({ newDevice, email, smtp, gate }) => {
    const page = await newDevice({ locale, viewport });
    const { t } = createI18n(locale);
    async function check(sign) {
      await expect(page.getByText(sign)).toBeVisible();
      if (large) await doubleText(page);
      for (const alert of await page.getByRole("alert").all()) await expect(alert).toBeInViewport();
      await expectAccessible(page);
      expect(await clippedTexts(page)).toEqual([]);
    }

    await page.clock.install();
    await page.goto("/");
    await check(t("signIn.intro"));
    await emailField(page).fill("kari@gmail,com");
    await emailField(page).press("Enter");
    await check(t("signIn.emailInvalid"));
    gate.switchTo({ mode: "rate_limited", matching: "^POST", retryAfterSeconds: 1500, times: 1 });
    await emailField(page).fill(email);
    await emailField(page).press("Enter");
    await check(t("signIn.haveCode"));

    await askForCode(page, email);
    await check(t("signIn.helpSupport"));
    const code = await smtp.codeFor(email);
    gate.switchTo({ mode: "unavailable", matching: "^POST", times: 1 });
    await codeField(page).fill(code);
    await check(t("common.wentWrong"));
    expect(await codeField(page).evaluate((field) => field.scrollWidth <= field.clientWidth)).toBe(true);
    await guessWrongly(page, code, [1]);
    await check(/ 4 /);
    await guessWrongly(page, code, [2, 3, 4, 5]);
    await check(t("signIn.locked"));
    await page.clock.fastForward(60_000);
    await button(page, t("signIn.resend")).click();
    await check(t("signIn.resent"));
    await page.clock.fastForward(600_000);
    await check(t("signIn.expired"));
  });
}

test("with the keyboard open on a small phone, each field's error is in view", async ({ newDevice, email, smtp }) => {
  const page = await newDevice({ viewport: { width: 320, height: 300 } });
  await page.goto("/");
  await emailField(page).fill("kari");
  await emailField(page).press("Enter");
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 0.9 });
  await expect(emailField(page)).toBeInViewport({ ratio: 0.9 });

  await askForCode(page, email);
  await guessWrongly(page, await smtp.codeFor(email), [1]);
  await expect(page.getByRole("alert")).toBeInViewport({ ratio: 0.9 });
  await expect(codeField(page)).toBeInViewport({ ratio: 0.9 });
});
