import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { notifications } from "../db/schema/notifications";
import { users } from "../db/schema/users";

/** Notes that a case has news, if its customer has a sign-in and wants mail. Call it in the transaction of the news. */
export async function queueNotification(
  tx: Database,
  { id: caseId, customerEmail }: { id: string; customerEmail: string },
  now: Date,
): Promise<void> {
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, customerEmail), eq(users.notifyByEmail, true)))
    // Or a sign-in that is deleted just now would fail the shop's request.
    .for("key share");
  if (!user) return;
  await tx
    .insert(notifications)
    .values({ caseId, userId: user.id, waiting: 1, notBefore: now })
    .onConflictDoUpdate({ target: notifications.caseId, set: { waiting: sql`${notifications.waiting} + 1` } });
}
