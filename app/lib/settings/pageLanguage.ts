import type { UiLanguage } from "@complaint-tracker/contract";

/** Only a web page has a language to declare. */
export function declarePageLanguage(_language: UiLanguage): void {}
