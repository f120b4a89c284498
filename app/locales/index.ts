import type { UiLanguage } from "@complaint-tracker/contract";
import { createInstance, type i18n } from "i18next";
import { casesTexts } from "./cases";
import { commonTexts } from "./common";
import { newCaseTexts } from "./newCase";
import { photosTexts } from "./photos";
import { sendingTexts } from "./sending";
import { settingsTexts } from "./settings";
import { signInTexts } from "./signIn";
import { translationTexts } from "./translation";

const AREAS = {
  common: commonTexts,
  signIn: signInTexts,
  cases: casesTexts,
  newCase: newCaseTexts,
  photos: photosTexts,
  sending: sendingTexts,
  translation: translationTexts,
  settings: settingsTexts,
};

declare module "i18next" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface can be merged into
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]["en"] } };
    strictKeyChecks: true;
  }
}

function textsIn(language: UiLanguage): { translation: object } {
  return { translation: Object.fromEntries(Object.entries(AREAS).map(([area, texts]) => [area, texts[language]])) };
}

/**
 * Ready at once. Hermes has no `Intl.PluralRules`; i18next then takes `_one` for 1 and `_other` for the rest, which is
 * the rule of both languages, provided that their codes carry no region.
 */
export function createI18n(language: UiLanguage): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: textsIn("en"), nb: textsIn("nb") },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
