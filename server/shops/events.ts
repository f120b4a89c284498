import type { EventPage } from "@complaint-tracker/contract";
import { and, eq, gt, sql } from "drizzle-orm";
import * as z from "zod/mini";
import { found } from "../cases/lookup";
import type { Database } from "../db/database";
import { shopEvents, shops } from "../db/schema/cases";
import type { ShopCaller } from "../http/access";
import type { Parts } from "../parts";

const PAGE_SIZE = 500;

/**
 * Numbers come from the shop's row, whose lock lasts until commit, so they become visible in order and a reader misses
 * none. A sequence would not promise that. They keep up with the clock, so that after a restore from backup they still
 * pass every cursor that was given out. Call this last in a transaction, to hold the lock briefly.
 */
export async function recordEvent(tx: Database, event: Omit<typeof shopEvents.$inferInsert, "number">): Promise<void> {
  const { number } = found(
    await tx
      .update(shops)
      .set({ lastEvent: sql`greatest(${shops.lastEvent} + 1, ${event.at.getTime()})` })
      .where(eq(shops.id, event.shopId))
      .returning({ number: shops.lastEvent }),
  );
  await tx.insert(shopEvents).values({ ...event, number });
}

export const eventQuerySchema = z.object({
  after: z._default(z.string().check(z.regex(/^\d{1,15}$/, "is not a cursor of this feed")), "0"),
});

export async function eventsAfter(shop: ShopCaller, { db }: Parts, after: string): Promise<EventPage> {
  const rows = await db
    .select()
    .from(shopEvents)
    .where(and(eq(shopEvents.shopId, shop.id), gt(shopEvents.number, Number(after))))
    .orderBy(shopEvents.number)
    .limit(PAGE_SIZE);
  return {
    events: rows.map(({ type, caseId, messageId, at }) => ({
      type,
      caseId,
      messageId: messageId ?? undefined,
      at: at.toISOString(),
    })),
    cursor: String(rows.at(-1)?.number ?? after),
  };
}
