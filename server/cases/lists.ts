import { idSchema, referenceSchema, type CaseList, type CasePage } from "@complaint-tracker/contract";
import { and, desc, eq, gt, sql } from "drizzle-orm";
import * as z from "zod/mini";
import { oncePerDatabase } from "../db/prepared";
import { cases, messages, readMarks, shops, statusEvents } from "../db/schema/cases";
import type { Consumer, ShopCaller } from "../http/access";
import type { Parts } from "../parts";
import { reachableBy } from "./lookup";
import { caseView, shopColumns } from "./views";

const casesOfConsumer = oncePerDatabase((db) => {
  const readUpTo = sql`coalesce(${readMarks.at}, '-infinity')`;
  const unreadMessages = db.$count(
    messages,
    and(eq(messages.caseId, cases.id), eq(messages.author, "shop"), gt(messages.createdAt, readUpTo)),
  );
  const unreadEvents = db.$count(statusEvents, and(eq(statusEvents.caseId, cases.id), gt(statusEvents.at, readUpTo)));
  return db
    .select({
      row: cases,
      shop: shopColumns,
      readAt: readMarks.at,
      unreadCount: sql`${unreadMessages} + ${unreadEvents}`.mapWith(Number),
    })
    .from(cases)
    .innerJoin(shops, eq(shops.id, cases.shopId))
    .leftJoin(readMarks, and(eq(readMarks.userId, sql.placeholder("id")), eq(readMarks.caseId, cases.id)))
    .where(reachableBy({ kind: "consumer", email: sql.placeholder("email") }))
    .orderBy(desc(cases.updatedAt), cases.id)
    .prepare("cases_of_consumer");
});

export async function listConsumerCases(consumer: Consumer, { db }: Parts): Promise<CaseList> {
  const rows = await casesOfConsumer(db).execute(consumer);
  const groups = new Map<string, CaseList["shops"][number]>();
  for (const { row, shop, readAt, unreadCount } of rows) {
    const group = groups.get(shop.id) ?? { ...shop, cases: [] };
    group.cases.push({ ...caseView(row, readAt), unreadCount });
    groups.set(shop.id, group);
  }
  return { shops: [...groups.values()] };
}

export const casePageQuerySchema = z.object({
  /** The filing time and id of a page's last case, which need not exist any more. */
  after: z.optional(
    z.templateLiteral([z.string().check(z.regex(/^\d{1,13}$/)), "_", idSchema], "is not a cursor of this list"),
  ),
  limit: z._default(z.string().check(z.regex(/^([1-9]\d{0,2}|1000)$/, "must be from 1 to 1000")), "100"),
  reference: z.optional(referenceSchema),
});

export async function listShopCases(
  shop: ShopCaller,
  { db }: Parts,
  { after, limit, reference }: z.infer<typeof casePageQuerySchema>,
): Promise<CasePage> {
  const pageSize = Number(limit);
  const [filedAt, id] = after?.split("_") ?? [];
  const rows = await db
    .select()
    .from(cases)
    .where(
      and(
        reachableBy(shop),
        reference === undefined ? undefined : eq(cases.reference, reference),
        after && sql`(${cases.createdAt}, ${cases.id}) < (${new Date(Number(filedAt)).toISOString()}, ${id})`,
      ),
    )
    .orderBy(desc(cases.createdAt), desc(cases.id))
    .limit(pageSize + 1);
  const last = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    cases: rows.slice(0, pageSize).map((row) => caseView(row)),
    cursor: last ? `${last.createdAt.getTime()}_${last.id}` : null,
  };
}
