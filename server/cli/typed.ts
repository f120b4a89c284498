import {
  CASE_STATUSES,
  orgNumberSchema,
  purchaseDateSchema,
  STATUS_NAMES,
  trimBlank,
  type CaseStatus,
} from "@complaint-tracker/contract";
import type { Command } from "commander";

function folded(text: string): string {
  return trimBlank(text)
    .normalize("NFC")
    .toLowerCase()
    .replace(/[\s_-]+/g, " ");
}

/** Node reads arguments as UTF-8, and leaves U+FFFD where a Latin-1 file or terminal had an æ, ø or å. */
export function refuseGarbledText(_group: Command, command: Command): void {
  const garbled = [...command.args, ...Object.values(command.opts())].find((typed) => String(typed).includes("\uFFFD"));
  if (garbled) throw new Error(`"${garbled}" has a broken character. Give the text as UTF-8. Nothing was sent.`);
}

export function typedOrgNumber(typed: string): string {
  const { data } = orgNumberSchema.safeParse(typed);
  if (data) return data;
  const hint = /^\d/.test(typed) ? "" : " A name of several words goes in quotes, before the number.";
  throw new Error(`"${typed}" is not an organisation number: nine digits that end in the right check digit.${hint}`);
}

/** Takes 24.12.2026, 4.1.26 and 2026-12-24. Slashes are refused, since they leave day and month in doubt. */
export function typedDate(typed: string): string {
  const text = trimBlank(typed);
  const [, day, month = "", year = ""] = /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)$/.exec(text) ?? [];
  const date = day ? `${year.padStart(4, "20")}-${month.padStart(2, "0")}-${day.padStart(2, "0")}` : text;
  if (!purchaseDateSchema.safeParse(date).success) {
    throw new Error(`"${typed}" is not a date. Write a real one as 24.12.2026 or 2026-12-24.`);
  }
  return date;
}

/** Takes a status by its code, or by its name in either language. */
export function typedStatus(typed: string): CaseStatus {
  const status = CASE_STATUSES.find((code) =>
    [code, STATUS_NAMES.en[code], STATUS_NAMES.nb[code]].some((name) => folded(name) === folded(typed)),
  );
  if (!status) throw new Error(`"${typed}" is not a status. Choose one of ${CASE_STATUSES.join(", ")}.`);
  return status;
}

/** The one shop that an id, an organisation number, a name or part of a name points to. */
export function typedShop<Shop extends { id: string; name: string; orgNumber?: string }>(
  shops: Shop[],
  typed: string,
): Shop {
  const wanted = folded(typed);
  const digits = orgNumberSchema.safeParse(typed).data ?? null;
  const exact = shops.filter(
    ({ id, name, orgNumber }) => [id, name].map(folded).includes(wanted) || orgNumber === digits,
  );
  const [shop, ...others] =
    exact.length > 0 ? exact : shops.filter(({ name }) => wanted && folded(name).includes(wanted));
  if (!shop) throw new Error(`No shop matches "${typed}". "shops list" shows them.`);
  if (others.length > 0) {
    const names = [shop, ...others].map(({ name }) => name).join(", ");
    throw new Error(`"${typed}" matches several shops (${names}). Give more of the name, or the id.`);
  }
  return shop;
}
