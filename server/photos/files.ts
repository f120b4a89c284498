import { randomUUID } from "node:crypto";
import { and, eq, inArray, lte, sql } from "drizzle-orm";
import { secondsAfter } from "../clock";
import type { Database } from "../db/database";
import { fileDeletions } from "../db/schema/photos";
import { unavailable } from "../http/refusal";
import type { Parts } from "../parts";

const VARIANTS = ["full", "thumbnail"] as const;
export type Variant = (typeof VARIANTS)[number];

/** How long a listed photo is left alone: for its upload to commit, or for another instance to delete it. */
const GRACE_SECONDS = 300;
const DELETIONS_AT_ONCE = 20;

function fileKey(objectKey: string, variant: Variant): string {
  return variant === "full" ? objectKey : objectKey.replace(/\.jpg$/, ".thumbnail.jpg");
}

function storageFailed(cause: unknown): never {
  throw unavailable(cause);
}

/**
 * Stores a photo under a new key. The key is listed for deletion before the first byte is written,
 * so whatever fails or is killed before `keepFiles` commits leaves nothing behind.
 */
export async function storeFiles({ db, storage, now }: Parts, files: Record<Variant, Uint8Array>): Promise<string> {
  const name = randomUUID();
  const objectKey = `${name.slice(0, 2)}/${name}.jpg`;
  await db.insert(fileDeletions).values({ objectKey, dueAt: secondsAfter(now(), GRACE_SECONDS) });
  const puts = VARIANTS.map((variant) => storage.put(fileKey(objectKey, variant), files[variant]));
  await Promise.all(puts).catch(storageFailed);
  return objectKey;
}

/** Takes stored files off the list, in the transaction that gives them an attachment. */
export async function keepFiles(tx: Database, objectKey: string): Promise<void> {
  const [kept] = await tx
    .delete(fileDeletions)
    .where(and(eq(fileDeletions.objectKey, objectKey), eq(fileDeletions.attempts, 0)))
    .returning();
  if (!kept) throw unavailable(new Error("The upload outlasted its files."));
}

/** Has stored files deleted at once. Only for files that are certain to have no attachment. */
export async function abandonFiles({ db, now }: Parts, objectKey: string): Promise<void> {
  const due = { dueAt: now() };
  await db
    .insert(fileDeletions)
    .values({ objectKey, ...due })
    .onConflictDoUpdate({ target: fileDeletions.objectKey, set: due });
}

export function readFile({ storage }: Parts, objectKey: string, variant: Variant): Promise<Uint8Array | null> {
  return storage.get(fileKey(objectKey, variant)).catch(storageFailed);
}

/** Claims rows by moving their time ahead, so that no transaction stays open while storage works. */
function claimDueKeys({ db, now }: Parts): Promise<(typeof fileDeletions.$inferSelect)[]> {
  const due = db
    .$with("due")
    .as(
      db
        .select({ objectKey: fileDeletions.objectKey })
        .from(fileDeletions)
        .where(lte(fileDeletions.dueAt, now()))
        .orderBy(fileDeletions.dueAt)
        .limit(DELETIONS_AT_ONCE)
        .for("update", { skipLocked: true }),
    );
  return db
    .with(due)
    .update(fileDeletions)
    .set({ dueAt: secondsAfter(now(), GRACE_SECONDS), attempts: sql`${fileDeletions.attempts} + 1` })
    .where(inArray(fileDeletions.objectKey, db.select().from(due)))
    .returning();
}

export async function deleteDueFiles(parts: Parts): Promise<void> {
  const { db, storage } = parts;
  for (let due = await claimDueKeys(parts); due.length > 0; due = await claimDueKeys(parts)) {
    const outcomes = await Promise.allSettled(
      due.map(async ({ objectKey, dueAt }) => {
        await Promise.all(VARIANTS.map((variant) => storage.remove(fileKey(objectKey, variant))));
        // A row whose time has moved was listed again meanwhile, and needs another round.
        await db
          .delete(fileDeletions)
          .where(and(eq(fileDeletions.objectKey, objectKey), eq(fileDeletions.dueAt, dueAt)));
      }),
    );
    const failure = outcomes.find((outcome) => outcome.status === "rejected");
    if (failure) throw failure.reason;
  }
}
