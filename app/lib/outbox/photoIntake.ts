import { roomForPhotos, type Drafts } from "./drafts";
import { findDraft, originalFile, type DraftTarget, type OutgoingPhoto } from "./outgoing";
import type { OutboxParts } from "./parts";
import { discardFiles } from "./photoCleanup";
import { faultOf, PhotoFailure, type PhotoFault, type PickedPhoto } from "./photoFiles";
import type { Records } from "./records";
import type { OutboxStore } from "./state";
import { storedPickerNotes } from "./storedFormat";

const OPEN_PICKER = "open";

export type AddResult = { added: number; overLimit: number; failed: { label: string; fault: PhotoFault }[] };

export type PhotoIntake = {
  /** Takes picked photos into the app's folder and the draft, in order, as far as there is room. */
  add: (target: DraftTarget, picked: PickedPhoto[]) => Promise<AddResult>;
  /** Android may kill the app while the camera is open, and then hands back the photo with no word of its draft. */
  notePickerOpen: (target: DraftTarget) => Promise<void>;
  recoverPick: (pendingPhotos: () => Promise<PickedPhoto[]>) => Promise<void>;
};

export function createPhotoIntake(
  parts: OutboxParts,
  store: OutboxStore,
  records: Records,
  drafts: Drafts,
): PhotoIntake {
  const { files, newId, tabs } = parts;
  const pickerNotes = storedPickerNotes(parts.storage, parts.address);

  /** Gives false when the draft is full. */
  async function addOne(target: DraftTarget, picked: PickedPhoto): Promise<boolean> {
    if (roomForPhotos(findDraft(store.getState().drafts, target)) <= 0) return false;
    const id = newId();
    const { label } = picked;
    const photo: OutgoingPhoto = { id, label, compressed: false, compressionsBegun: 0, fault: null, uploaded: null };
    try {
      await files.adopt(picked, originalFile(id));
      await drafts
        .edit(target, (draft) => ({ ...draft, photos: [...draft.photos, photo] }))
        .catch((cause: unknown) => Promise.reject(new PhotoFailure("disk_full", { cause })));
      return true;
    } catch (error) {
      await discardFiles(files, store, [id]);
      throw error;
    }
  }

  const add: PhotoIntake["add"] = (target, picked) =>
    tabs.inTurn("intake", async () => {
      const result: AddResult = { added: 0, overLimit: 0, failed: [] };
      // The room is judged from the stored draft, which another tab may have added to.
      await records.refreshLine(findDraft(store.getState().drafts, target)?.id);
      for (const photo of picked) {
        await addOne(target, photo).then(
          (added) => result[added ? "added" : "overLimit"]++,
          (error: unknown) => result.failed.push({ label: photo.label, fault: faultOf(error) }),
        );
      }
      await pickerNotes.remove(OPEN_PICKER).catch(() => {});
      return result;
    });

  return {
    add,
    // A full disk must not keep the picker shut: adding the photo is what reports it.
    notePickerOpen: (target) => pickerNotes.write(OPEN_PICKER, target).catch(() => {}),
    async recoverPick(pendingPhotos) {
      const target = await pickerNotes.read(OPEN_PICKER).catch(() => null);
      if (target) await add(target, await pendingPhotos().catch(() => []));
    },
  };
}
