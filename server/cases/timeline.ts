import { eq } from "drizzle-orm";
import type { Database } from "../db/database";
import { cases } from "../db/schema/cases";
import type { CaseRow } from "./lookup";

/**
 * The time for a new item in a locked case: later than every item before it, whatever the clocks of the instances say.
 * Time order is then commit order, so a read mark never covers an item that came after it.
 */
export function nextItemTime(locked: CaseRow, now: Date): Date {
  return new Date(Math.max(now.getTime(), locked.updatedAt.getTime() + 1));
}

export async function advanceCase(
  tx: Database,
  locked: CaseRow,
  change: Pick<CaseRow, "updatedAt"> & Partial<Pick<CaseRow, "status">>,
): Promise<CaseRow> {
  await tx.update(cases).set(change).where(eq(cases.id, locked.id));
  return { ...locked, ...change };
}
