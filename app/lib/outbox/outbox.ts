import { backoffMs } from "./backoff";
import { createCompressor } from "./compression";
import { createDelivery } from "./delivery";
import { createDrafts, type Drafts } from "./drafts";
import { Lane } from "./lane";
import { firstInLine, type Outgoing, type OutgoingPhoto } from "./outgoing";
import type { OutboxParts } from "./parts";
import { discardFiles, sweepOrphans } from "./photoCleanup";
import { createPhotoIntake, type PhotoIntake } from "./photoIntake";
import { createRecords } from "./records";
import { createOutboxStore, findItem, type OutboxState, type OutboxStore } from "./state";
import { unsentSelector, type Unsent } from "./views";

/** A record that cannot be read may be first in its case, so it is tried this often before the rest go without it. */
const READS_AT_LAUNCH = 3;

export type Outbox = {
  store: OutboxStore;
  drafts: Drafts;
  intake: PhotoIntake;
  selectUnsent: (state: OutboxState) => Unsent[];
  /** Reads the stored records, then compresses and sends until the function that it gives is called. */
  start: () => () => void;
  /** Tries everything that was not refused for good, now. */
  resume: (cause: "reconnected" | "foreground") => void;
  retry: (id: string) => Promise<void>;
  sendWithoutFailedPhotos: (id: string) => Promise<void>;
  remove: (id: string) => Promise<void>;
};

export function createOutbox(parts: OutboxParts): Outbox {
  const store = createOutboxStore();
  const records = createRecords(parts, store);
  const drafts = createDrafts(parts, store, records);
  const deliver = createDelivery(parts, store, records);
  const lanes = new Map<string, Lane>();

  function openLanes(): void {
    const { queue } = store.getState();
    for (const { caseId } of queue) {
      if (lanes.has(caseId) || !firstInLine(queue, caseId)) continue;
      const lane = new Lane(caseId, { parts, store, records, deliver });
      lanes.set(caseId, lane);
      void lane.run(() => lanes.get(caseId) === lane && lanes.delete(caseId));
    }
    lanes.forEach((lane) => lane.checkItem());
  }

  async function launch(closed: AbortSignal): Promise<void> {
    for (let reads = 1; (await records.load()) === "failed" && reads < READS_AT_LAUNCH; reads++) {
      await new Promise<void>((resolve) => parts.clock.after(backoffMs(reads, parts.random()), resolve));
    }
    if (closed.aborted) return;
    const compress = createCompressor(parts, store, records, closed);
    const work = (): void => {
      compress();
      openLanes();
    };
    const unsubscribe = store.subscribe((now, before) => {
      if (now.queue !== before.queue || now.drafts !== before.drafts) work();
    });
    closed.addEventListener("abort", unsubscribe);
    store.setState({ loaded: true });
    work();
    await sweepOrphans(parts, store, records).catch(() => {});
  }

  function start(): () => void {
    const lifetime = new AbortController();
    const stopListening = parts.tabs.listen(records.catchUp);
    records.setShut(false);
    void launch(lifetime.signal);
    return () => {
      lifetime.abort();
      records.setShut(true);
      stopListening();
      lanes.forEach((lane) => lane.close());
      lanes.clear();
    };
  }

  /** Changes a queued item at the user's wish, or removes it when `change` gives null, and moves its case on. */
  async function amend(id: string, change: (item: Outgoing) => Outgoing | null): Promise<Outgoing | undefined> {
    const item = findItem(store.getState(), id);
    if (!item) return;
    const photoIds = item.photos.map((photo) => photo.id);
    if (await records.update(id, change)) await discardFiles(parts.files, store, photoIds);
    return item;
  }

  async function tryAgain(id: string, choose: (photos: OutgoingPhoto[]) => OutgoingPhoto[]): Promise<void> {
    const item = await amend(id, (stored) => {
      const photos = choose(stored.photos);
      return stored.text || photos.length > 0 ? { ...stored, photos, refusal: null } : null;
    });
    if (item) lanes.get(item.caseId)?.nudge();
  }

  return {
    store,
    drafts,
    intake: createPhotoIntake(parts, store, records, drafts),
    selectUnsent: unsentSelector(),
    start,
    resume(cause) {
      lanes.forEach((lane) => lane.nudge(cause === "reconnected"));
      // A browser tab that was frozen has missed the other tabs' news.
      if (cause === "foreground") void records.load();
    },
    retry: (id) =>
      tryAgain(id, (photos) =>
        photos.map((photo) => (photo.fault ? { ...photo, fault: null, compressionsBegun: 0 } : photo)),
      ),
    sendWithoutFailedPhotos: (id) => tryAgain(id, (photos) => photos.filter(({ fault }) => !fault)),
    async remove(id) {
      const item = await amend(id, () => null);
      // Its message may have arrived with the answer lost. The timeline then has to show it.
      if (item) parts.onCaseInDoubt(item.caseId);
    },
  };
}
