import type { Attachment, ProblemCode } from "@complaint-tracker/contract";
import type { PhotoFault } from "./photoFiles";

/** Whom a draft is for: a reply in a case, or the New case form of a shop. */
export type DraftTarget = { caseId: string } | { shopId: string };

/** `text` is a reply's text or a new case's description. Only a new case has the other two. */
export type DraftFields = { text: string; product: string; purchaseDate: string | null };

export type OutgoingPhoto = {
  /** Also the id of its attachment on the server. */
  id: string;
  label: string;
  compressed: boolean;
  /** Counted before each try, so that a photo which kills the app is given up. */
  compressionsBegun: number;
  fault: PhotoFault | null;
  uploaded: Attachment | null;
};

/** Why a reply or new case will not go without a tap. `refused` is a refusal that named no cause. */
export type RefusalReason = ProblemCode | "refused" | `photo_${PhotoFault}`;

/**
 * One stored record, from the first keystroke until the shop has it. Send only sets `queuedAt`, so no kill can fall
 * between the draft and the outbox.
 */
export type Outgoing = DraftFields & {
  /** Also the id of its message on the server. */
  id: string;
  caseId: string;
  /** The shop, while the case is still to be filed. After that, its photos are a reply like any other. */
  shopId: string | null;
  photos: OutgoingPhoto[];
  /** Null for a draft. Rises with every Send, whatever the phone's clock does. */
  queuedAt: number | null;
  refusal: RefusalReason | null;
};

export const originalFile = (photoId: string): string => `${photoId}.original`;
export const compressedFile = (photoId: string): string => `${photoId}.jpg`;

/** The file that holds the photo now. */
export function currentFile({ id, compressed }: OutgoingPhoto): string {
  return compressed ? compressedFile(id) : originalFile(id);
}

export function draftKey(target: DraftTarget): string {
  return "shopId" in target ? `shop/${target.shopId}` : `case/${target.caseId}`;
}

export function findDraft(drafts: Outgoing[], target: DraftTarget): Outgoing | undefined {
  return drafts.find(({ caseId, shopId }) => draftKey(shopId ? { shopId } : { caseId }) === draftKey(target));
}

/** A refused item holds nothing up, unless it is the filing of the case that the rest are for. */
export function holdsItsPlace({ refusal, shopId }: Outgoing): boolean {
  return !refusal || shopId !== null;
}

export function firstInLine(queue: Outgoing[], caseId: string): Outgoing | undefined {
  const first = queue.find((item) => item.caseId === caseId && holdsItsPlace(item));
  return first?.refusal ? undefined : first;
}

export function withPhoto(item: Outgoing, photoId: string, change: Partial<OutgoingPhoto>): Outgoing {
  return { ...item, photos: item.photos.map((photo) => (photo.id === photoId ? { ...photo, ...change } : photo)) };
}
