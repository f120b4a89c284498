import * as z from "zod/mini";

/** A calendar date, `YYYY-MM-DD`. Its upper bound needs a clock: see `latestPurchaseDate`. */
export const purchaseDateSchema = z.iso
  .date("invalid_date")
  .check(z.refine((date) => date >= "1900-01-01", "invalid_date"));

/** Tomorrow's date in Norway, which is today's somewhere east of it. */
export function latestPurchaseDate(now: Date): string {
  const [month = 0, day = 0, year = 0] = now
    .toLocaleDateString("en-US", { timeZone: "Europe/Oslo" })
    .split("/")
    .map(Number);
  return new Date(Date.UTC(year, month - 1, day + 1)).toISOString().slice(0, 10);
}
