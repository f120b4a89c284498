import type { CaseHistory } from "@complaint-tracker/contract";
import { and, eq, lte } from "drizzle-orm";
import { cases, messages, shops, statusEvents } from "../db/schema/cases";
import type { Party } from "../http/access";
import type { Parts } from "../parts";
import { sentPhotosOf } from "../photos/attachments";
import { found, reachableBy } from "./lookup";
import { lastReadAt } from "./readMarks";
import { caseView, messageView, shopColumns } from "./views";

/** A case as it stood at its `updatedAt`. What commits between the queries is left out, so the timeline has no holes. */
export async function caseHistory(party: Party, { db }: Parts, caseId: string): Promise<CaseHistory> {
  const { row, shop } = found(
    await db
      .select({ row: cases, shop: shopColumns })
      .from(cases)
      .innerJoin(shops, eq(shops.id, cases.shopId))
      .where(and(eq(cases.id, caseId), reachableBy(party))),
  );
  const [messageRows, eventRows, photos, readAt] = await Promise.all([
    db
      .select()
      .from(messages)
      .where(and(eq(messages.caseId, caseId), lte(messages.createdAt, row.updatedAt)))
      .orderBy(messages.createdAt),
    db
      .select()
      .from(statusEvents)
      .where(and(eq(statusEvents.caseId, caseId), lte(statusEvents.at, row.updatedAt)))
      .orderBy(statusEvents.at),
    sentPhotosOf(db, caseId),
    lastReadAt(party, db, caseId),
  ]);

  const photoIds = new Map<string | null, string[]>(messageRows.map(({ id }) => [id, []]));
  for (const { id, messageId } of photos) photoIds.get(messageId)?.push(id);
  return {
    ...caseView(row, readAt),
    shop,
    messages: messageRows.map((message) => messageView(party, message, photoIds.get(message.id) ?? [])),
    statusEvents: eventRows.map((event) => ({ ...event, at: event.at.toISOString() })),
    attachments: photos.filter(({ messageId }) => photoIds.has(messageId)),
  };
}
