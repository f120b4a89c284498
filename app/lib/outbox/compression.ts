import { PHOTO_LIMITS } from "@complaint-tracker/contract";
import { compressedFile, originalFile, withPhoto, type OutgoingPhoto } from "./outgoing";
import type { OutboxParts } from "./parts";
import { discardFiles } from "./photoCleanup";
import { DecoderNotLoaded, faultOf, PhotoFailure } from "./photoFiles";
import type { Records } from "./records";
import { findItem, type OutboxStore } from "./state";

/** A photo that has been begun this often without an outcome is taken to be what kills the app. */
const MOST_BEGINNINGS = 3;
const ASK_FOR_DECODER_MS = 1_000;

const needsCompression = ({ compressed, fault }: OutgoingPhoto): boolean => !compressed && !fault;

/** Gives a function that compresses whatever needs it, one photo at a time in all tabs, queued photos first. */
export function createCompressor(
  { clock, files, tabs }: OutboxParts,
  store: OutboxStore,
  records: Records,
  closed: AbortSignal,
): () => void {
  let working = false;
  /** The ids of photos that wait for their decoder, while the others go on. */
  const setAside = new Set<string>();

  function nextPhoto(): { itemId: string; photoId: string } | undefined {
    const { queue, drafts } = store.getState();
    for (const item of [...queue, ...drafts]) {
      const photo = item.photos.find((one) => needsCompression(one) && !setAside.has(one.id));
      if (photo) return { itemId: item.id, photoId: photo.id };
    }
  }

  async function compress(itemId: string, { id, compressionsBegun }: OutgoingPhoto): Promise<void> {
    if (compressionsBegun >= MOST_BEGINNINGS) throw new PhotoFailure("unreadable");
    if ((await files.sizeOf(originalFile(id))) === null) throw new PhotoFailure("missing");
    await records.update(itemId, (item) => withPhoto(item, id, { compressionsBegun: compressionsBegun + 1 }));
    await files.compress(originalFile(id), compressedFile(id));
    if (((await files.sizeOf(compressedFile(id))) ?? 0) > PHOTO_LIMITS.bytes) throw new PhotoFailure("too_large");
  }

  function putOff(photoId: string): void {
    setAside.add(photoId);
    clock.after(ASK_FOR_DECODER_MS, () => {
      setAside.delete(photoId);
      wake();
    });
  }

  async function takeTurn(itemId: string, photoId: string): Promise<void> {
    // Another tab may have had the turn before, and done this photo.
    await records.refresh(itemId);
    const photo = findItem(store.getState(), itemId)?.photos.find(({ id }) => id === photoId);
    if (!photo || !needsCompression(photo) || closed.aborted) return;
    const outcome = await compress(itemId, photo).then(
      () => ({ compressed: true }),
      (error: unknown) => {
        if (!(error instanceof DecoderNotLoaded)) return { fault: faultOf(error) };
        putOff(photoId);
        return { compressionsBegun: photo.compressionsBegun };
      },
    );
    const stored = await records.update(itemId, (item) => withPhoto(item, photoId, outcome));
    if (stored) await discardFiles(files, store, [photoId]);
  }

  async function work(): Promise<void> {
    working = true;
    for (let next = nextPhoto(); next && !closed.aborted; next = nextPhoto()) {
      const { itemId, photoId } = next;
      await tabs.inTurn("compression", () => takeTurn(itemId, photoId));
    }
    working = false;
  }

  function wake(): void {
    if (!working) void work();
  }

  return wake;
}
