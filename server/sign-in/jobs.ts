import { lte, sql } from "drizzle-orm";
import { secondsAfter } from "../clock";
import { addressCodes, clientCodeCounts, sessions } from "../db/schema/signIn";
import type { Job, Parts } from "../parts";
import { SIGN_IN_RULES } from "./rules";

async function sweepSignIns(parts: Parts): Promise<void> {
  const { db } = parts;
  const now = parts.now();
  const dayAgo = secondsAfter(now, -SIGN_IN_RULES.counterSeconds).toISOString();
  await db
    .delete(addressCodes)
    .where(sql`${dayAgo} >= all (${addressCodes.requestTimes} || ${addressCodes.wrongGuessTimes})`);
  await db.delete(clientCodeCounts).where(lte(clientCodeCounts.endsAt, now));
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}

export const signInJobs: Job[] = [{ name: "sweep sign-ins", everySeconds: 600, run: sweepSignIns }];
