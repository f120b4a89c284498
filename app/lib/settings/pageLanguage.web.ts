import type { UiLanguage } from "@complaint-tracker/contract";

/** Screen readers choose their voice by it. */
export function declarePageLanguage(language: UiLanguage): void {
  document.documentElement.lang = language;
}
