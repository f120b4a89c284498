import * as z from "zod/mini";

export const idSchema = z.guid().check(z.toLowerCase());

/** A time in an answer: ISO 8601, UTC, to the millisecond. */
export const timeSchema = z.string().check(z.meta({ format: "date-time" }));

export const UI_LANGUAGES = ["nb", "en"] as const;
export const uiLanguageSchema = z.enum(UI_LANGUAGES);
export type UiLanguage = z.infer<typeof uiLanguageSchema>;

/** A translation language, such as `de`, `pt-BR` or `zh-Hans`. */
export const languageCodeSchema = z.string().check(z.regex(/^[a-z]{2,3}(-[A-Za-z]{2,4})?$/, "invalid_language"));
