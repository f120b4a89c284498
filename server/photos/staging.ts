import { PHOTO_LIMITS, type Attachment } from "@complaint-tracker/contract";
import { eq } from "drizzle-orm";
import { caseClosed, lockCase, type CaseRow } from "../cases/lookup";
import type { Database } from "../db/database";
import { shops } from "../db/schema/cases";
import { attachments } from "../db/schema/photos";
import { users } from "../db/schema/users";
import { unauthenticated, type Party } from "../http/access";
import { idConflict, Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import { attachmentOf } from "./attachments";
import { abandonFiles, keepFiles } from "./files";
import type { StoredPhoto } from "./uploadQueue";

type Staged = { attachment: Attachment; isNew: boolean };

/** Gives the stored attachment when the upload is a repeat, and nothing when it may be stored. */
async function admit(party: Party, db: Database, { id: caseId, status }: CaseRow, id: string): Promise<Staged | null> {
  const [stored] = await db.select().from(attachments).where(eq(attachments.id, id));
  if (stored) {
    const isOwn = stored.caseId === caseId && stored.side === party.kind && (stored.stagedBy ?? party.id) === party.id;
    if (!isOwn) throw idConflict();
    return { attachment: attachmentOf(stored), isNew: false };
  }
  if (party.kind === "consumer" && status === "closed") throw caseClosed();
  if ((await db.$count(attachments, eq(attachments.stagedBy, party.id))) >= PHOTO_LIMITS.stagedPerOwner) {
    throw new Refusal("too_many_staged", `${PHOTO_LIMITS.stagedPerOwner} photos are already waiting for a message.`);
  }
  return null;
}

/** Makes one owner's uploads commit in turn, so that their count holds, and none after the owner is deleted. */
async function lockOwner(party: Party, tx: Database): Promise<void> {
  const owners = party.kind === "consumer" ? users : shops;
  const [owner] = await tx.select({ id: owners.id }).from(owners).where(eq(owners.id, party.id)).for("no key update");
  if (!owner) throw unauthenticated();
}

/** Stores a photo that only its owner can see until a message names it. `store` is not called for a repeat. */
export async function stagePhoto(
  party: Party,
  parts: Parts,
  { toCase, id }: { toCase: CaseRow; id: string },
  store: () => Promise<StoredPhoto>,
): Promise<Staged> {
  const { db, now } = parts;
  const caseId = toCase.id;
  const repeat = await admit(party, db, toCase, id);
  if (repeat) return repeat;

  const photo = await store();
  const { objectKey } = photo;
  const row = { id, caseId, side: party.kind, stagedBy: party.id, ...photo };
  const staged = await db
    .transaction(async (tx): Promise<Staged> => {
      const lockedCase = await lockCase(party, tx, caseId);
      await lockOwner(party, tx);
      const rival = await admit(party, tx, lockedCase, id);
      if (rival) return rival;
      await keepFiles(tx, objectKey);
      const [stored] = await tx
        .insert(attachments)
        .values({ ...row, createdAt: now() })
        .onConflictDoNothing()
        .returning();
      if (!stored) throw idConflict();
      return { attachment: attachmentOf(stored), isNew: true };
    })
    .catch(async (error: unknown) => {
      // After any other error the commit may have gone through. If it did not, the files are still listed.
      if (error instanceof Refusal) await abandonFiles(parts, objectKey);
      throw error;
    });
  if (!staged.isNew) await abandonFiles(parts, objectKey);
  return staged;
}
