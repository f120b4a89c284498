import type { User, UserChange } from "@complaint-tracker/contract";
import { eq } from "drizzle-orm";
import { users, type UserRow } from "../db/schema/users";
import { unauthenticated, type Consumer } from "../http/access";
import type { Parts } from "../parts";
import { discardStagedPhotos } from "../photos/attachments";
import { eraseCodes } from "../sign-in/codes";

export function userOf(row: UserRow): User {
  const { id, email, uiLanguage, languageChosen, translateTo, notifyByEmail, createdAt } = row;
  return { id, email, uiLanguage, languageChosen, translateTo, notifyByEmail, createdAt: createdAt.toISOString() };
}

export async function changePreferences(consumer: Consumer, { db }: Parts, change: UserChange): Promise<User> {
  if (Object.keys(change).length === 0) return userOf(consumer);
  const [changed] = await db
    .update(users)
    .set({ ...change, ...(change.uiLanguage && { languageChosen: true }) })
    .where(eq(users.id, consumer.id))
    .returning();
  if (!changed) throw unauthenticated();
  return userOf(changed);
}

/** The user's row takes its read marks and notifications with it, and turns its sessions into tombstones. */
export async function deleteSignIn(consumer: Consumer, parts: Parts): Promise<void> {
  await parts.db.transaction(async (tx) => {
    // Codes before the user: signing in locks them in that order too.
    await eraseCodes(parts, tx, consumer.email);
    await tx.delete(users).where(eq(users.id, consumer.id));
    await discardStagedPhotos(tx, consumer.id);
  });
}
