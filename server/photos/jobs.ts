import { PHOTO_LIMITS } from "@complaint-tracker/contract";
import { and, isNotNull, lte } from "drizzle-orm";
import { secondsAfter } from "../clock";
import { attachments } from "../db/schema/photos";
import type { Job, Parts } from "../parts";
import { discardPhotos } from "./attachments";
import { deleteDueFiles } from "./files";

function sweepStagedPhotos({ db, now }: Parts): Promise<void> {
  const oldest = secondsAfter(now(), -PHOTO_LIMITS.stagedDays * 24 * 3600);
  return discardPhotos(db, and(isNotNull(attachments.stagedBy), lte(attachments.createdAt, oldest)));
}

export const photoJobs: Job[] = [
  { name: "sweep staged photos", everySeconds: 3600, run: sweepStagedPhotos },
  { name: "delete photo files", everySeconds: 5, run: deleteDueFiles },
];
