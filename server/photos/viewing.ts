import { eq } from "drizzle-orm";
import { findCase } from "../cases/lookup";
import { attachments } from "../db/schema/photos";
import type { Party } from "../http/access";
import { notFound, unavailable } from "../http/refusal";
import type { Parts } from "../parts";
import { readFile, type Variant } from "./files";

/** A sent photo is for both sides of its case, and a staged one for its owner alone. */
export async function viewPhoto(party: Party, parts: Parts, id: string, variant: Variant): Promise<Uint8Array> {
  const [photo] = await parts.db.select().from(attachments).where(eq(attachments.id, id));
  if (!photo || (photo.stagedBy ?? party.id) !== party.id) throw notFound();
  await findCase(party, parts.db, photo.caseId);
  const bytes = await readFile(parts, photo.objectKey, variant);
  if (!bytes) throw unavailable(Object.assign(new Error("Storage lacks a photo's file."), { code: "PHOTO_MISSING" }));
  return bytes;
}
