import type { UiLanguage } from "@complaint-tracker/contract";

const LOCALES = { nb: "nb-NO", en: "en-GB" } as const;

/** A `YYYY-MM-DD` date, which is the same day in every time zone. */
export function calendarDay(date: string, language: UiLanguage): string {
  return new Date(date).toLocaleDateString(LOCALES[language], {
    day: "numeric",
    month: "short",
    year: "numeric",
    timeZone: "UTC",
  });
}

/** A moment by the device's clock, with its year only when that is not this year. */
export function dayAndTime(at: string, language: UiLanguage): string {
  const moment = new Date(at);
  return moment.toLocaleString(LOCALES[language], {
    day: "numeric",
    month: "short",
    year: moment.getFullYear() === new Date().getFullYear() ? undefined : "numeric",
    hour: "2-digit",
    minute: "2-digit",
  });
}
