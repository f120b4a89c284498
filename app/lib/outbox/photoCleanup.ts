import { compressedFile, originalFile } from "./outgoing";
import type { OutboxParts } from "./parts";
import type { PhotoFiles } from "./photoFiles";
import type { Records } from "./records";
import type { OutboxStore } from "./state";

function filesInUse(store: OutboxStore): Set<string> {
  const { drafts, queue } = store.getState();
  const photos = [...drafts, ...queue].flatMap((item) => item.photos);
  return new Set(
    photos.flatMap(({ id, compressed }) => [compressedFile(id), ...(compressed ? [] : [originalFile(id)])]),
  );
}

/** A file that will not go now is an orphan at the next launch. */
async function removeUnused(files: PhotoFiles, store: OutboxStore, names: string[]): Promise<void> {
  const inUse = filesInUse(store);
  await Promise.allSettled(names.filter((name) => !inUse.has(name)).map((name) => files.remove(name)));
}

/** Deletes those of the photos' files that no record needs any longer. Records change first, files after. */
export function discardFiles(files: PhotoFiles, store: OutboxStore, photoIds: string[]): Promise<void> {
  const names = photoIds.flatMap((id) => [originalFile(id), compressedFile(id)]);
  return removeUnused(files, store, names);
}

/** Deletes the files that a kill left behind, unless a record could not be read: it may need any of them. */
export async function sweepOrphans({ files, tabs }: OutboxParts, store: OutboxStore, records: Records): Promise<void> {
  // A file is taken in before its record is written, so no tab may be between the two while the folder is listed.
  const names = await tabs.inTurn("intake", () => files.list());
  if (names.length > 0 && (await records.load()) === "all") await removeUnused(files, store, names);
}
