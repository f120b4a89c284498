import * as z from "zod/mini";

const BLANK = /[\s\u200B-\u200F\u202A-\u202E\u2060]/;
/** Control characters other than tab and line feed, and halves of a surrogate pair. */
const UNPRINTABLE = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\uD800-\uDFFF]/u;

export function codePointLength(text: string): number {
  return Array.from(text).length;
}

/** Trims white space, no-break and zero-width spaces included. */
export function trimBlank(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && BLANK.test(text.charAt(start))) start++;
  while (end > start && BLANK.test(text.charAt(end - 1))) end--;
  return text.slice(start, end);
}

function tidiedText(limit: number, tidy: (typed: string) => string): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite((typed) => tidy(trimBlank(typed))),
    z.refine((text) => codePointLength(text) <= limit, "too_long"),
    z.refine((text) => !UNPRINTABLE.test(text), "control_character"),
    z.describe(`Up to ${limit} characters.`),
  );
}

/** Text of several lines, possibly empty. Word pastes its soft line break as a vertical tab. */
export function paragraphs(limit: number): z.ZodMiniString<string> {
  return tidiedText(limit, (typed) => typed.replace(/\r\n?|[\v\f]/g, "\n"));
}

/** Text of one line, possibly empty. Runs of white space become one space. */
export function oneLine(limit: number): z.ZodMiniString<string> {
  return tidiedText(limit, (typed) => typed.replace(/\s+/g, " "));
}

export function filledIn(text: z.ZodMiniString<string>): z.ZodMiniString<string> {
  return text.check(z.minLength(1, "required"));
}
