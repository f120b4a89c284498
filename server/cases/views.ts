import type { Case, Message, Shop } from "@complaint-tracker/contract";
import { shops, type messages } from "../db/schema/cases";
import type { Party } from "../http/access";
import type { CaseRow } from "./lookup";

/** The outcome of a write that may be a repeat. */
export type Stored<Record> = { created: boolean; record: Record };

/** The columns of a shop that others may see. */
export const shopColumns = {
  id: shops.id,
  name: shops.name,
  orgNumber: shops.orgNumber,
  supportsNewCases: shops.supportsNewCases,
} satisfies Record<keyof Shop, unknown>;

export function caseView(row: CaseRow, lastReadAt: Date | null = null): Case {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    lastReadAt: lastReadAt?.toISOString() ?? null,
  };
}

/** The language is detected at the first translation, so it would tell a shop that the message has been read. */
export function messageView(party: Party, row: typeof messages.$inferSelect, attachmentIds: string[]): Message {
  return {
    ...row,
    language: party.kind === "shop" ? null : row.language,
    createdAt: row.createdAt.toISOString(),
    attachmentIds,
  };
}
