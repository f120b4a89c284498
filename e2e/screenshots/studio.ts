import { createI18n } from "../support/fromApp";
import { test as base } from "../support/fixtures";

const FOLDER = ".cache/screenshots";
const WINDOWS = [
  { width: 320, height: 568 },
  { width: 1280, height: 800 },
  { width: 390, height: 844 },
];

export const shotPath = (language, width, name) => `${FOLDER}/${language}/${width}/${name}.png`;

/** Layout follows a resize a few frames later, and a timeline then moves to its end. */
function settled(page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 8; frame++) await new Promise(requestAnimationFrame);
  });
}

/** The browser tests' fixtures, on the demo's shops and cases. Each language has a worker, and so a demo, of its own. */
export const test = base.extend({
  serveArgs: [["--demo"], { scope: "worker" }],
  language: ({ locale }, provide) => provide(locale.slice(0, 2)),
  t: ({ language }, provide) => provide(createI18n(language).t),
  press: ({ page }, provide) => provide((name) => page.getByRole("button", { name, exact: true }).last().click()),

  /** Translates the shop's last message. The engine is a double, which answers with `translatedText`. */
  translateInto: ({ page, t, press, libreTranslate }, provide) =>
    provide(async (target, translatedText?) => {
      if (translatedText) libreTranslate.beforeNext((_, answer) => answer(200, { translatedText }));
      await press(t("translation.translate"));
      await page.getByRole("combobox").selectOption(target);
      await press(t("translation.translate"));
    }),

  /** Waits for `sign`, a text or a locator, then pictures the page in each window. `arrange` runs before each. */
  shoot: ({ page, language }, provide) =>
    provide(async (name, sign, arrange?) => {
      await (typeof sign === "string" ? page.getByText(sign) : sign).filter({ visible: true }).first().waitFor();
      await page.mouse.move(0, 0);
      for (const size of WINDOWS) {
        await page.setViewportSize(size);
        await settled(page);
        await arrange?.();
        await page.screenshot({ path: shotPath(language, size.width, name) });
      }
    }),
});
