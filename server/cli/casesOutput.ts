import { readableEmail, type Case, type CaseHistory } from "@complaint-tracker/contract";
import { table } from "./terminal";

export type ListedShopCase = Case & { shopName?: string };

const TIME_FORMAT = new Intl.DateTimeFormat("sv-SE", { dateStyle: "short", timeStyle: "short" });

/** The machine's own time, as 2026-12-24 17:05. */
function localTime(time: string): string {
  return TIME_FORMAT.format(Date.parse(time));
}

/** The margin keeps what people wrote from passing for a line of ours. */
function quoted(text: string | null): string[] {
  return text ? text.split("\n").map((line) => `  | ${line}`.trimEnd()) : [];
}

export function caseTable(cases: ListedShopCase[]): string {
  const shopColumn = (cell = ""): string[] => (cases[0]?.shopName ? [cell] : []);
  return table(
    ["REFERENCE", ...shopColumn("SHOP"), "STATUS", "LAST ACTIVITY", "CUSTOMER", "TITLE"],
    cases.map((row) => [
      row.reference,
      ...shopColumn(row.shopName),
      row.status,
      localTime(row.updatedAt),
      readableEmail(row.customerEmail),
      row.title,
    ]),
  );
}

/** `savedAs` has the file of each photo that was saved, by its id. */
export function caseText(history: CaseHistory, savedAs: Record<string, string>): string {
  const facts = Object.entries({
    Id: history.id,
    Shop: history.shop.name,
    Customer: readableEmail(history.customerEmail),
    Product: history.product,
    Purchased: history.purchaseDate,
    Status: history.status,
  }).flatMap(([label, value]) => (value ? [`${label.padEnd(10)} ${value}`] : []));

  const items = [
    { at: history.createdAt, what: "filed", lines: quoted(history.description) },
    ...history.messages.map(({ createdAt, author, body, attachmentIds }) => ({
      at: createdAt,
      what: author,
      lines: [...quoted(body), ...attachmentIds.map((id) => `  photo ${savedAs[id] ?? id}`)],
    })),
    ...history.statusEvents.map(({ at, from, to, note }) => ({ at, what: `${from} -> ${to}`, lines: quoted(note) })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  return [
    `${history.reference}  ${history.title}`,
    ...facts,
    ...items.flatMap(({ at, what, lines }) => ["", `${localTime(at)}  ${what}`, ...lines]),
  ].join("\n");
}
