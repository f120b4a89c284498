import { complaintSchema, consumerMessageSchema, PHOTO_LIMITS, type InputFault } from "@complaint-tracker/contract";
import { draftKey, findDraft, type DraftFields, type DraftTarget, type Outgoing } from "./outgoing";
import type { OutboxParts } from "./parts";
import { discardFiles } from "./photoCleanup";
import type { Records } from "./records";
import { setEntry, type OutboxStore } from "./state";

export const EMPTY_FIELDS: DraftFields = { text: "", product: "", purchaseDate: null };

export type SendResult = { queued: true; caseId: string } | { queued: false; reason: InputFault | "disk_full" };

export type Drafts = {
  /** Shows at once, and is stored straight after. */
  write: (target: DraftTarget, fields: Partial<DraftFields>) => void;
  /** Stores a change to a draft, along with whatever has been typed into it. */
  edit: (target: DraftTarget, change: (draft: Outgoing) => Outgoing) => Promise<void>;
  removePhoto: (target: DraftTarget, photoId: string) => Promise<void>;
  send: (target: DraftTarget) => Promise<SendResult>;
};

export function roomForPhotos(draft: Outgoing | undefined): number {
  return PHOTO_LIMITS.perMessage - (draft?.photos.filter(({ fault }) => !fault).length ?? 0);
}

function isBlank({ text, product, purchaseDate, photos }: Outgoing): boolean {
  return !text && !product && !purchaseDate && photos.length === 0;
}

/** What was typed on while a Send was being stored begins the next draft. */
function typedBeyond(sent: string, text = ""): Partial<DraftFields> | undefined {
  return text.startsWith(sent) ? { text: text.slice(sent.length).trimStart() } : undefined;
}

/** The draft's text as the server will store it, or why the server would refuse it. */
function checked({ id, shopId, text, product, purchaseDate, photos }: Outgoing): string | { fault: InputFault } {
  const { data, error } = shopId
    ? complaintSchema.safeParse({ description: text, product, purchaseDate })
    : consumerMessageSchema.safeParse({ id, body: text, attachmentIds: photos.map((photo) => photo.id) });
  if (error) return { fault: error.issues[0]?.message as InputFault };
  return "body" in data ? data.body : data.description;
}

export function createDrafts({ clock, files, newId, tabs }: OutboxParts, store: OutboxStore, records: Records): Drafts {
  function blankDraft(target: DraftTarget): Outgoing {
    const id = newId();
    return { id, caseId: id, shopId: null, ...target, ...EMPTY_FIELDS, photos: [], queuedAt: null, refusal: null };
  }

  const edit: Drafts["edit"] = (target, change) =>
    records.inTurn(async ({ discover, read, save }) => {
      const key = draftKey(target);
      if (!findDraft(store.getState().drafts, target)) await discover();
      const known = findDraft(store.getState().drafts, target);
      const stored = known && (await read(known.id));
      // Another tab may have sent this draft since. What is typed here then starts a new one.
      const draft = stored?.queuedAt === null ? stored : blankDraft(target);
      const typed = store.getState().typed[key];
      const shown = { ...draft, ...typed };
      const next = change(shown);
      if (!isBlank(next)) await save(next.id, next);
      else if (draft === stored) await save(draft.id, null);
      const typedNow = store.getState().typed[key];
      if (typedNow === typed) setEntry(store, "typed", key, undefined);
      else if (next.queuedAt !== null) setEntry(store, "typed", key, typedBeyond(shown.text, typedNow?.text));
      setEntry(store, "unsaved", key, undefined);
    });

  const noteUnsaved = (target: DraftTarget) => () => setEntry(store, "unsaved", draftKey(target), true);
  const awaitingSave = new Set<string>();

  const write: Drafts["write"] = (target, fields) => {
    const key = draftKey(target);
    setEntry(store, "typed", key, { ...store.getState().typed[key], ...fields });
    if (awaitingSave.has(key)) return;
    awaitingSave.add(key);
    // Keystrokes that come while a save waits for its turn are stored by that save.
    records
      .inTurn(async () => awaitingSave.delete(key))
      .then(() => edit(target, (draft) => draft))
      .catch(noteUnsaved(target));
  };

  const removePhoto: Drafts["removePhoto"] = (target, photoId) =>
    edit(target, (draft) => ({ ...draft, photos: draft.photos.filter(({ id }) => id !== photoId) })).then(
      // Another tab may have sent the draft, with this photo in it.
      () => discardFiles(files, store, [photoId]),
      noteUnsaved(target),
    );

  const send: Drafts["send"] = async (target) => {
    // Only a photo that the user could see rejected is left out. One that fails later fails the reply, visibly.
    const seen = findDraft(store.getState().drafts, target)?.photos ?? [];
    const rejectedIds = seen.filter(({ fault }) => fault).map(({ id }) => id);
    let result: SendResult = { queued: false, reason: "required" };

    function queued(draft: Outgoing): Outgoing {
      const photos = draft.photos.filter(({ id }) => !rejectedIds.includes(id));
      const text = checked({ ...draft, photos });
      if (typeof text !== "string") {
        result = { queued: false, reason: text.fault };
        return draft;
      }
      result = { queued: true, caseId: draft.caseId };
      const lastQueuedAt = store.getState().queue.at(-1)?.queuedAt ?? 0;
      return { ...draft, text, photos, queuedAt: Math.max(clock.now(), lastQueuedAt + 1) };
    }

    try {
      // Photos that are still being taken in belong to this Send.
      await tabs.inTurn("intake", () => edit(target, queued));
    } catch {
      return { queued: false, reason: "disk_full" };
    }
    void discardFiles(files, store, rejectedIds);
    return result;
  };

  return { write, edit, removePhoto, send };
}
