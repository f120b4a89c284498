import type { OutboxParts } from "./parts";
import { storedItems, storedPickerNotes } from "./storedFormat";

/** Removes one address's drafts, unsent items and photo files. Its outbox must have been stopped. */
export async function eraseOutbox({
  address,
  storage,
  files,
  tabs,
}: Pick<OutboxParts, "address" | "storage" | "files" | "tabs">): Promise<void> {
  await tabs.inTurn("records", () => storedItems(storage, address).clear());
  await storedPickerNotes(storage, address).clear();
  await Promise.all((await files.list()).map((name) => files.remove(name)));
}
