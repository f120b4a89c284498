import type { Attachment } from "@complaint-tracker/contract";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { Database } from "../db/database";
import { messages } from "../db/schema/cases";
import { attachments, fileDeletions } from "../db/schema/photos";
import type { Party } from "../http/access";
import { Refusal } from "../http/refusal";

export type AttachmentRow = typeof attachments.$inferSelect;

export function attachmentOf({ id, caseId, messageId, objectKey, bytes, width, height }: AttachmentRow): Attachment {
  return { id, caseId, messageId, objectKey, mimeType: "image/jpeg", bytes, width, height, uploadState: "uploaded" };
}

/** Gives the party's staged photos to a stored message, in the order of `ids`. A refusal must roll `tx` back. */
export async function claimPhotos(
  party: Party,
  tx: Database,
  caseId: string,
  messageId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const claimed = await tx
    .update(attachments)
    .set({ messageId, stagedBy: null, position: sql`array_position(${sql.param(ids)}::uuid[], ${attachments.id})` })
    .where(and(inArray(attachments.id, ids), eq(attachments.caseId, caseId), eq(attachments.stagedBy, party.id)))
    .returning({ id: attachments.id });
  const attachmentIds = ids.filter((id) => !claimed.some((row) => row.id === id));
  if (attachmentIds.length > 0) {
    throw new Refusal("unknown_attachment", "These photos are not waiting to be sent in this case.", { attachmentIds });
  }
}

/** A case's sent photos, by message and then by their place in it. */
export async function sentPhotosOf(db: Database, caseId: string): Promise<Attachment[]> {
  const rows = await db
    .select({ photo: attachments })
    .from(attachments)
    .innerJoin(messages, eq(messages.id, attachments.messageId))
    .where(eq(attachments.caseId, caseId))
    .orderBy(messages.createdAt, messages.id, attachments.position);
  return rows.map(({ photo }) => attachmentOf(photo));
}

/** Deletes the matching attachments and, in the same statement, lists their files for deletion at once. */
export async function discardPhotos(db: Database, matching: SQL | undefined): Promise<void> {
  await db.execute(sql`
    with discarded as (delete from ${attachments} where ${matching} returning object_key)
    insert into ${fileDeletions} (object_key, due_at) select object_key, 'epoch' from discarded`);
}

export function discardCasePhotos(tx: Database, caseId: string): Promise<void> {
  return discardPhotos(tx, eq(attachments.caseId, caseId));
}

/** Call it after deleting or locking the owner's row, so that no upload commits behind it. */
export function discardStagedPhotos(tx: Database, ownerId: string): Promise<void> {
  return discardPhotos(tx, eq(attachments.stagedBy, ownerId));
}
