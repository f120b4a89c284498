import { recordsIn, type KeyValue, type Records } from "../storage/keyValue";
import type { DraftTarget, Outgoing } from "./outgoing";

/** A release that changes what is stored raises this, and converts the records that earlier releases wrote. */
const FORMAT_VERSION = 1;

export function storedItems(storage: KeyValue, owner: string): Records<Outgoing> {
  return recordsIn(storage, { name: "outgoing", version: FORMAT_VERSION, owner });
}

export function storedPickerNotes(storage: KeyValue, owner: string): Records<DraftTarget> {
  return recordsIn(storage, { name: "picker", version: FORMAT_VERSION, owner });
}
