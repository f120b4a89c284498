import type { CaseHistory } from "@complaint-tracker/contract";
import { and, eq, sql } from "drizzle-orm";
import { oncePerDatabase } from "../db/prepared";
import { cases, messages, readMarks, shops, statusEvents } from "../db/schema/cases";
import type { Party } from "../http/access";
import type { Parts } from "../parts";
import { sentPhotosOf } from "../photos/attachments";
import { found, reachableBy, type Reacher } from "./lookup";
import { caseView, messageView, shopColumns } from "./views";

const historyQueries = oncePerDatabase((db) => {
  const [id, caseId, updatedAt] = [sql.placeholder("id"), sql.placeholder("caseId"), sql.placeholder("updatedAt")];
  // eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives it from the columns
  const caseOf = (party: Reacher) =>
    db
      .select({ row: cases, shop: shopColumns, readAt: readMarks.at })
      .from(cases)
      .innerJoin(shops, eq(shops.id, cases.shopId))
      // A read mark is its user's own, so a shop's id finds none.
      .leftJoin(readMarks, and(eq(readMarks.userId, id), eq(readMarks.caseId, cases.id)))
      .where(and(eq(cases.id, caseId), reachableBy(party)))
      .prepare(`case_of_${party.kind}`);
  return {
    consumer: caseOf({ kind: "consumer", email: sql.placeholder("email") }),
    shop: caseOf({ kind: "shop", id }),
    messages: db
      .select()
      .from(messages)
      .where(and(eq(messages.caseId, caseId), sql`${messages.createdAt} <= ${updatedAt}`))
      .orderBy(messages.createdAt)
      .prepare("messages_of_case"),
    statusEvents: db
      .select()
      .from(statusEvents)
      .where(and(eq(statusEvents.caseId, caseId), sql`${statusEvents.at} <= ${updatedAt}`))
      .orderBy(statusEvents.at)
      .prepare("status_events_of_case"),
  };
});

/** A case as it stood at its `updatedAt`. What commits between the queries is left out, so the timeline has no holes. */
export async function caseHistory(party: Party, { db }: Parts, caseId: string): Promise<CaseHistory> {
  const queries = historyQueries(db);
  const { row, shop, readAt } = found(await queries[party.kind].execute({ ...party, caseId }));
  const asOf = { caseId, updatedAt: row.updatedAt.toISOString() };
  const [messageRows, eventRows, photos] = await Promise.all([
    queries.messages.execute(asOf),
    queries.statusEvents.execute(asOf),
    sentPhotosOf(db, caseId),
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
