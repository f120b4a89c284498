import { randomUUID } from "node:crypto";
import {
  latestPurchaseDate,
  type Case,
  type Complaint,
  type ConsumerCase,
  type ShopCase,
} from "@complaint-tracker/contract";
import { and, eq } from "drizzle-orm";
import type { Database } from "../db/database";
import { cases, shops } from "../db/schema/cases";
import type { Consumer, ShopCaller } from "../http/access";
import { idConflict, invalidField, Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import { recordEvent } from "../shops/events";
import { found, reachableBy, type CaseRow } from "./lookup";
import { lastReadAt } from "./readMarks";
import { isAppReference, randomReference } from "./references";
import { caseView, type Stored } from "./views";

type Filing = Complaint & Pick<CaseRow, "id" | "shopId" | "customerEmail" | "reference" | "title">;

const TITLE_LENGTH = 60;

/** Gives nothing when the id or the reference is taken. */
async function insertCase(db: Database, filing: Filing, now: Date): Promise<CaseRow | undefined> {
  if (filing.purchaseDate && filing.purchaseDate > latestPurchaseDate(now)) {
    throw invalidField("purchaseDate", "future_date");
  }
  const [row] = await db
    .insert(cases)
    .values({ ...filing, product: filing.product ?? "", status: "received", createdAt: now, updatedAt: now })
    .onConflictDoNothing()
    .returning();
  return row;
}

export async function fileShopCase(shop: ShopCaller, parts: Parts, input: ShopCase): Promise<Stored<Case>> {
  const { db, now } = parts;
  const field = "reference";
  if (isAppReference(input.reference)) {
    throw new Refusal("invalid_input", "reference has the shape that is kept for cases filed in the app.", { field });
  }
  const row = await insertCase(db, { ...input, id: randomUUID(), shopId: shop.id }, now());
  if (row) return { created: true, record: caseView(row) };

  const [earlier] = await db
    .select()
    .from(cases)
    .where(and(reachableBy(shop), eq(cases.reference, input.reference)));
  // The case that had the reference has been erased since.
  if (!earlier) return fileShopCase(shop, parts, input);
  if (earlier.customerEmail !== input.customerEmail) {
    throw new Refusal("id_conflict", "That reference belongs to a case with another email address.", { field });
  }
  return { created: false, record: caseView(earlier) };
}

/** The description's start, on one line, cut between words where it can be and never inside a character. */
function titleFrom(description: string): string {
  const line = description.replace(/\s+/g, " ");
  const cut = Array.from(line).slice(0, TITLE_LENGTH).join("").length;
  const straddling = new Intl.Segmenter().segment(line).containing(cut);
  if (!straddling) return line;
  const space = line.lastIndexOf(" ", cut);
  return `${line.slice(0, space > cut / 2 ? space : straddling.index || cut)}…`;
}

async function requireNewCases(consumer: Consumer, db: Database, shopId: string): Promise<void> {
  const shop = found(
    await db
      .select({ supportsNewCases: shops.supportsNewCases })
      .from(cases)
      .innerJoin(shops, eq(shops.id, cases.shopId))
      .where(and(reachableBy(consumer), eq(cases.shopId, shopId)))
      .limit(1),
  );
  if (!shop.supportsNewCases) throw new Refusal("new_cases_unsupported", "This shop takes new cases by its own form.");
}

export async function fileConsumerCase(consumer: Consumer, parts: Parts, input: ConsumerCase): Promise<Stored<Case>> {
  const { db, now } = parts;
  const { id = randomUUID(), shopId } = input;
  const [earlier] = await db.select().from(cases).where(eq(cases.id, id));
  if (earlier) {
    const own = earlier.customerEmail === consumer.email && earlier.shopId === shopId;
    if (!own || !isAppReference(earlier.reference)) throw idConflict();
    return { created: false, record: caseView(earlier, await lastReadAt(consumer, db, id)) };
  }

  await requireNewCases(consumer, db, shopId);
  const title = input.product || titleFrom(input.description);
  const filing = { ...input, id, title, customerEmail: consumer.email, reference: randomReference() };
  const row = await db.transaction(async (tx) => {
    const inserted = await insertCase(tx, filing, now());
    if (inserted) await recordEvent(tx, { shopId, type: "case.created", caseId: id, at: inserted.createdAt });
    return inserted;
  });
  // A parallel repeat took the id, or chance the reference. A second pass finds the one and draws the other anew.
  return row ? { created: true, record: caseView(row) } : fileConsumerCase(consumer, parts, { ...input, id });
}
