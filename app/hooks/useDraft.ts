import { useMemo } from "react";
import { useStore } from "zustand";
import { EMPTY_FIELDS, roomForPhotos, type SendResult } from "@/lib/outbox/drafts";
import { draftKey, findDraft, type DraftFields, type DraftTarget } from "@/lib/outbox/outgoing";
import type { PickedPhoto } from "@/lib/outbox/photoFiles";
import type { AddResult } from "@/lib/outbox/photoIntake";
import { localPhoto, type LocalPhoto } from "@/lib/outbox/views";
import { useOutbox } from "./useOutbox";

export type Draft = DraftFields & {
  /** False until the stored drafts have been read. */
  loaded: boolean;
  /** The phone could not store the last change, as when its disk is full. The text is still here. */
  unsaved: boolean;
  photos: LocalPhoto[];
  /** Photos that turned out unusable. They take up no room and are not sent; `removePhoto` dismisses one. */
  rejected: LocalPhoto[];
  /** How many more photos fit. */
  room: number;
  write: (fields: Partial<DraftFields>) => void;
  /** Call it just before the camera or library opens, and `addPhotos` after, also with no photos. */
  notePickerOpen: () => Promise<void>;
  addPhotos: (picked: PickedPhoto[]) => Promise<AddResult>;
  removePhoto: (photoId: string) => Promise<void>;
  /** Moves the draft, as last written, to the outbox. A second tap does nothing. */
  send: () => Promise<SendResult>;
};

export function useDraft(target: DraftTarget): Draft {
  const { store, drafts, intake } = useOutbox();
  const key = draftKey(target);
  const loaded = useStore(store, (state) => state.loaded);
  const stored = useStore(store, (state) => findDraft(state.drafts, target));
  const typed = useStore(store, (state) => state.typed[key]);
  const unsaved = useStore(store, (state) => state.unsaved[key] ?? false);
  const all = stored?.photos;
  const { photos, rejected } = useMemo(() => {
    const shown = all?.map(localPhoto) ?? [];
    return { photos: shown.filter(({ fault }) => !fault), rejected: shown.filter(({ fault }) => fault) };
  }, [all]);
  const { text, product, purchaseDate } = { ...EMPTY_FIELDS, ...stored, ...typed };

  return {
    text,
    product,
    purchaseDate,
    loaded,
    unsaved,
    photos,
    rejected,
    room: roomForPhotos(stored),
    write: (fields) => drafts.write(target, fields),
    notePickerOpen: () => intake.notePickerOpen(target),
    addPhotos: (picked) => intake.add(target, picked),
    removePhoto: (photoId) => drafts.removePhoto(target, photoId),
    send: () => drafts.send(target),
  };
}
