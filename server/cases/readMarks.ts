import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { readMarks } from "../db/schema/cases";
import { unauthenticated, type Consumer } from "../http/access";
import type { Parts } from "../parts";
import { holdSignIn, lockCase } from "./lookup";

export async function lastReadAt(consumer: Consumer, db: Database, caseId: string): Promise<Date | null> {
  const [mark] = await db
    .select({ at: readMarks.at })
    .from(readMarks)
    .where(and(eq(readMarks.userId, consumer.id), eq(readMarks.caseId, caseId)));
  return mark?.at ?? null;
}

/** The mark stays within the case's timeline, so a time in the future hides nothing that is yet to come. */
export function markRead(consumer: Consumer, { db }: Parts, caseId: string, upTo?: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { createdAt, updatedAt } = await lockCase(consumer, tx, caseId);
    if ((await holdSignIn(tx, consumer.email))?.id !== consumer.id) throw unauthenticated();
    const asked = upTo ? Math.max(Date.parse(upTo), createdAt.getTime()) : Infinity;
    await tx
      .insert(readMarks)
      .values({ userId: consumer.id, caseId, at: new Date(Math.min(asked, updatedAt.getTime())) })
      .onConflictDoUpdate({
        target: [readMarks.userId, readMarks.caseId],
        set: { at: sql`greatest(${readMarks.at}, excluded.at)` },
      });
  });
}
