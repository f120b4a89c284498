import { and, eq, isNull, or } from "drizzle-orm";
import { found, reachableBy } from "../cases/lookup";
import { cases } from "../db/schema/cases";
import { attachments } from "../db/schema/photos";
import type { Party } from "../http/access";
import { unavailable } from "../http/refusal";
import type { Parts } from "../parts";
import { readFile, type Variant } from "./files";

/** A sent photo is for both sides of its case, and a staged one for its owner alone. */
export async function viewPhoto(party: Party, parts: Parts, id: string, variant: Variant): Promise<Uint8Array> {
  const isVisible = or(isNull(attachments.stagedBy), eq(attachments.stagedBy, party.id));
  const photo = found(
    await parts.db
      .select({ objectKey: attachments.objectKey })
      .from(attachments)
      .innerJoin(cases, eq(cases.id, attachments.caseId))
      .where(and(eq(attachments.id, id), reachableBy(party), isVisible)),
  );
  const bytes = await readFile(parts, photo.objectKey, variant);
  if (!bytes) throw unavailable(Object.assign(new Error("Storage lacks a photo's file."), { code: "PHOTO_MISSING" }));
  return bytes;
}
