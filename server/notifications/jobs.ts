import { and, eq, gt, lte, sql } from "drizzle-orm";
import { secondsAfter } from "../clock";
import { cases, shops } from "../db/schema/cases";
import { notifications } from "../db/schema/notifications";
import { users } from "../db/schema/users";
import type { Job, Parts } from "../parts";
import { newsMail, type CaseNews } from "./newsMail";

const BUNDLE_SECONDS = 600;
const FIRST_RETRY_SECONDS = 5;
const LONGEST_RETRY_SECONDS = 3600;
/** Keeps a run short, since stopping the server waits for it. */
const MAILS_PER_RUN = 100;

type Claim = CaseNews & { userId: string; wanted: boolean; waiting: number; failures: number };

/**
 * Takes the case that has waited longest, by starting its ten minutes. Its news stays counted until the mail is handed
 * over, so if this instance dies first, another sends it when they end.
 */
function claimNext({ db, now }: Parts): Promise<Claim | undefined> {
  return db.transaction(async (tx) => {
    const [claim] = await tx
      .select({
        caseId: notifications.caseId,
        userId: notifications.userId,
        waiting: notifications.waiting,
        failures: notifications.failures,
        wanted: users.notifyByEmail,
        email: users.email,
        language: users.uiLanguage,
        shopName: shops.name,
        reference: cases.reference,
        status: cases.status,
      })
      .from(notifications)
      .innerJoin(users, eq(users.id, notifications.userId))
      .innerJoin(cases, eq(cases.id, notifications.caseId))
      .innerJoin(shops, eq(shops.id, cases.shopId))
      .where(and(gt(notifications.waiting, 0), lte(notifications.notBefore, now())))
      .orderBy(notifications.notBefore)
      .limit(1)
      .for("update", { of: notifications, skipLocked: true });
    if (!claim) return undefined;
    await tx
      .update(notifications)
      .set(claim.wanted ? { notBefore: secondsAfter(now(), BUNDLE_SECONDS) } : { waiting: 0 })
      .where(eq(notifications.caseId, claim.caseId));
    return claim;
  });
}

async function mailNews({ db, mailer, now, rules }: Parts, claim: Claim): Promise<void> {
  const claimed = and(eq(notifications.caseId, claim.caseId), eq(notifications.userId, claim.userId));
  try {
    await mailer.deliver(newsMail(claim, rules.publicUrl));
  } catch (error) {
    const delay = Math.min(FIRST_RETRY_SECONDS * 2 ** claim.failures, LONGEST_RETRY_SECONDS);
    await db
      .update(notifications)
      .set({ failures: claim.failures + 1, notBefore: secondsAfter(now(), delay) })
      .where(claimed);
    throw error;
  }
  await db
    .update(notifications)
    .set({
      waiting: sql`${notifications.waiting} - ${claim.waiting}`,
      failures: 0,
      notBefore: secondsAfter(now(), BUNDLE_SECONDS),
    })
    .where(claimed);
}

/** A failed mail ends the run. The next run starts with the other cases. */
async function mailDueNews(parts: Parts): Promise<void> {
  for (let mails = 0; mails < MAILS_PER_RUN; mails++) {
    const claim = await claimNext(parts);
    if (!claim) return;
    if (claim.wanted) await mailNews(parts, claim);
  }
}

async function sweepQuietCases({ db, now }: Parts): Promise<void> {
  await db.delete(notifications).where(and(eq(notifications.waiting, 0), lte(notifications.notBefore, now())));
}

export const notificationJobs: Job[] = [
  { name: "mail case news", everySeconds: 1, run: mailDueNews },
  { name: "sweep notifications", everySeconds: 600, run: sweepQuietCases },
];
