import type { Attachment } from "@complaint-tracker/contract";
import { RequestFailure } from "../api/failure";
import { compressedFile, withPhoto, type Outgoing, type OutgoingPhoto } from "./outgoing";
import type { OutboxParts } from "./parts";
import { discardFiles } from "./photoCleanup";
import { PhotoFailure } from "./photoFiles";
import type { Records } from "./records";
import { unlessStalled } from "./stall";
import { findItem, setEntry, type OutboxStore } from "./state";

const UPLOADS_SIDE_BY_SIDE = 2;

export type Attempt = {
  /** Aborts whatever the attempt is doing. */
  signal: AbortSignal;
  earlierStalls: number;
  /** Called when bytes leave, and with a photo's id when all of it has arrived. */
  onHeadway: (arrivedPhotoId?: string) => void;
};

/** One try at the next step of an item: filing its case, or uploading its photos and posting its message. */
export type Deliver = (item: Outgoing, attempt: Attempt) => Promise<void>;

export function createDelivery(parts: OutboxParts, store: OutboxStore, records: Records): Deliver {
  const { clock, files, transport } = parts;
  const link = { moves: 0 };

  /** Takes from `waiting` the first photo whose compression has ended. Gives nothing when none is left. */
  function takeCompressed(
    itemId: string,
    waiting: Set<string>,
    signal: AbortSignal,
  ): Promise<OutgoingPhoto | undefined> {
    return new Promise((resolve, reject) => {
      const check = (): void => {
        const photos = findItem(store.getState(), itemId)?.photos.filter(({ id }) => waiting.has(id)) ?? [];
        const calledOff = signal.aborted || photos.length < waiting.size;
        const ready = photos.find(({ compressed, fault }) => compressed || fault);
        if (!calledOff && !ready && waiting.size > 0) return;
        unsubscribe();
        signal.removeEventListener("abort", check);
        if (calledOff) return reject(new Error("The photos are no longer to be sent."));
        if (ready) waiting.delete(ready.id);
        resolve(ready);
      };
      const unsubscribe = store.subscribe(check);
      signal.addEventListener("abort", check);
      check();
    });
  }

  async function upload(
    { id: itemId, caseId }: Outgoing,
    { id: photoId, fault }: OutgoingPhoto,
    attempt: Attempt,
    onShare: (share: number) => void,
  ): Promise<Attachment> {
    const change = (fields: Partial<OutgoingPhoto>): Promise<boolean> =>
      records.update(itemId, (item) => withPhoto(item, photoId, fields));
    if (fault) throw new PhotoFailure(fault);
    // To the uploader a missing file looks like a network error, which would be retried for ever.
    const size = await files.sizeOf(compressedFile(photoId));
    if (!size) {
      await change({ fault: "missing" });
      throw new PhotoFailure("missing");
    }
    const file = await files.formPart(compressedFile(photoId));
    try {
      const uploaded = await unlessStalled({ clock, link, ...attempt }, (signal, moved) =>
        transport.upload({ caseId, id: photoId, file }, signal, (bytesSent) => {
          moved(bytesSent);
          if (bytesSent > 0 && !signal.aborted) onShare(Math.min(1, bytesSent / size));
        }),
      );
      await change({ uploaded });
      attempt.onHeadway(photoId);
      return uploaded;
    } catch (error) {
      if (error instanceof RequestFailure && error.status === 413) await change({ fault: "too_large" });
      if (error instanceof RequestFailure && error.status === 415) await change({ fault: "unreadable" });
      throw error;
    }
  }

  /** Each photo goes as soon as it is compressed. After a failure none is begun, but the one under way may finish. */
  async function uploadAll(item: Outgoing, attempt: Attempt): Promise<Attachment[]> {
    const attachments = item.photos.map(({ uploaded }) => uploaded);
    const shares = attachments.map((uploaded): number => (uploaded ? 1 : 0));
    const waiting = new Set(item.photos.filter(({ uploaded }) => !uploaded).map(({ id }) => id));
    const failures: unknown[] = [];

    function showProgress(): void {
      const share = shares.reduce((sum, one) => sum + one, 0) / shares.length;
      if (findItem(store.getState(), item.id)) setEntry(store, "progress", item.id, Math.floor(share * 100) / 100);
    }

    async function uploadInRow(): Promise<void> {
      while (waiting.size > 0 && failures.length === 0) {
        const photo = await takeCompressed(item.id, waiting, attempt.signal);
        if (!photo || failures.length > 0) return;
        const index = item.photos.findIndex(({ id }) => id === photo.id);
        const onShare = (share: number): void => {
          shares[index] = share;
          showProgress();
          attempt.onHeadway();
        };
        attachments[index] = await upload(item, photo, attempt, onShare);
        onShare(1);
      }
    }

    if (shares.length > 0) showProgress();
    const rows = Array.from({ length: UPLOADS_SIDE_BY_SIDE }, uploadInRow);
    await Promise.all(rows.map((row) => row.catch((error: unknown) => failures.push(error))));
    if (failures.length > 0) throw failures[0];
    return attachments.filter((attachment) => attachment !== null);
  }

  async function fileCase(item: Outgoing, shopId: string, attempt: Attempt): Promise<void> {
    const { id, caseId, text, product, purchaseDate } = item;
    const filed = await unlessStalled({ clock, link, ...attempt }, (signal) =>
      transport.fileCase({ id: caseId, shopId, description: text, product, purchaseDate }, signal),
    );
    await records.settle(id, { filed }, (rest) =>
      rest.photos.length > 0 ? { ...rest, shopId: null, text: "", product: "", purchaseDate: null } : null,
    );
  }

  async function postReply(item: Outgoing, attempt: Attempt): Promise<void> {
    const { id, caseId, text } = item;
    const staged = await uploadAll(item, attempt);
    const attachmentIds = staged.map((attachment) => attachment.id);
    // The last moment at which Remove, in any tab, keeps the reply from the shop.
    if (staged.length > 0) await records.refresh(id);
    try {
      const message = await unlessStalled({ clock, link, ...attempt }, (signal) =>
        transport.reply(caseId, { id, body: text, attachmentIds }, signal),
      );
      const attachments = staged.map((attachment) => ({ ...attachment, messageId: id }));
      if (await records.settle(id, { message, attachments }, () => null))
        await discardFiles(files, store, attachmentIds);
    } catch (error) {
      const swept = error instanceof RequestFailure ? error.problem?.attachmentIds : undefined;
      if (swept) await records.update(id, (rest) => swept.reduce(notUploaded, rest));
      throw error;
    }
  }

  return (item, attempt) => (item.shopId ? fileCase(item, item.shopId, attempt) : postReply(item, attempt));
}

function notUploaded(item: Outgoing, photoId: string): Outgoing {
  return withPhoto(item, photoId, { uploaded: null });
}
