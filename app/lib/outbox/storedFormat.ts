import { recordsIn, type KeyValue, type Records } from "../storage/keyValue";
import type { DraftTarget, Outgoing } from "./outgoing";

/** A release that changes what is stored raises this, and converts the records that earlier releases wrote. */
const FORMAT_VERSION = 1;

/** Whether a record has all that sending and showing it rely on. One that lacks any of it would stop the rest. */
function isWhole(item: Partial<Outgoing> | null, id: string): boolean {
  return (
    item?.id === id &&
    [item.caseId, item.text, item.product].every((text) => typeof text === "string") &&
    (item.queuedAt === null || typeof item.queuedAt === "number") &&
    Array.isArray(item.photos) &&
    item.photos.every((photo) => typeof photo?.id === "string")
  );
}

export function storedItems(storage: KeyValue, owner: string): Omit<Records<Outgoing>, "readAll"> {
  const records = recordsIn<Outgoing>(storage, { name: "outgoing", version: FORMAT_VERSION, owner });
  return { ...records, read: (id) => records.read(id).then((item) => (isWhole(item, id) ? item : null)) };
}

export function storedPickerNotes(storage: KeyValue, owner: string): Records<DraftTarget> {
  return recordsIn(storage, { name: "picker", version: FORMAT_VERSION, owner });
}
