import { sql } from "drizzle-orm";
import { holdSignIn } from "../cases/lookup";
import type { Database } from "../db/database";
import { notifications } from "../db/schema/notifications";

/** Notes that a case has news, if its customer has a sign-in and wants mail. Call it in the transaction of the news. */
export async function queueNotification(
  tx: Database,
  { id: caseId, customerEmail }: { id: string; customerEmail: string },
  now: Date,
): Promise<void> {
  const user = await holdSignIn(tx, customerEmail);
  if (!user?.notifyByEmail) return;
  await tx
    .insert(notifications)
    .values({ caseId, userId: user.id, waiting: 1, notBefore: now })
    .onConflictDoUpdate({ target: notifications.caseId, set: { waiting: sql`${notifications.waiting} + 1` } });
}
