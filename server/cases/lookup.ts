import { and, eq, type Placeholder, type SQL } from "drizzle-orm";
import type { Database } from "../db/database";
import { cases } from "../db/schema/cases";
import { users, type UserRow } from "../db/schema/users";
import type { Party } from "../http/access";
import { notFound, Refusal } from "../http/refusal";

export type CaseRow = typeof cases.$inferSelect;

/** A party, or its place in a prepared query. */
export type Reacher = { kind: "shop"; id: string | Placeholder } | { kind: "consumer"; email: string | Placeholder };

/** The one rule of who reaches a case: the shop that owns it, and whoever signs in with its address. */
export function reachableBy(party: Reacher): SQL {
  return party.kind === "shop" ? eq(cases.shopId, party.id) : eq(cases.customerEmail, party.email);
}

export function found<Row>([row]: Row[]): Row {
  if (!row) throw notFound();
  return row;
}

export async function findCase(party: Party, db: Database, caseId: string): Promise<CaseRow> {
  return found(
    await db
      .select()
      .from(cases)
      .where(and(eq(cases.id, caseId), reachableBy(party))),
  );
}

/** Finds a case and makes all other writers to it wait until the transaction ends. */
export async function lockCase(party: Party, tx: Database, caseId: string): Promise<CaseRow> {
  return found(
    await tx
      .select()
      .from(cases)
      .where(and(eq(cases.id, caseId), reachableBy(party)))
      .for("update"),
  );
}

/**
 * The user with this address, if any. Deleting that sign-in then waits until the transaction ends. Call it before
 * touching what such a deletion erases (read marks, notifications, staged photos), or the two can deadlock.
 */
export async function holdSignIn(tx: Database, email: string): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(eq(users.email, email)).for("key share");
  return user;
}

export function caseClosed(): Refusal {
  return new Refusal("case_closed", "The case is closed. Contact the shop.");
}
