import {
  currentFile,
  holdsItsPlace,
  type DraftFields,
  type Outgoing,
  type OutgoingPhoto,
  type RefusalReason,
} from "./outgoing";
import type { PhotoFault } from "./photoFiles";
import type { LaneStatus, OutboxState } from "./state";

export type LocalPhoto = {
  id: string;
  label: string;
  /** Its name among the address's photo files. It changes once, when compression ends. */
  file: string;
  state: "compressing" | "ready" | "uploaded" | "failed";
  fault: PhotoFault | null;
};

/** `queued` waits for an earlier item that is on its way, and `blocked` for one that has failed. */
export type UnsentState = LaneStatus | "queued" | "blocked";

export type Unsent = {
  /** The id that its message will have. */
  id: string;
  /** For a new case, the id that the case will have. */
  caseId: string;
  /** The reply's text, or the new case's description. */
  text: string;
  /** Set until the case is filed. From then on its photos are a reply with no text. */
  newCase: ({ shopId: string } & Omit<DraftFields, "text">) | null;
  photos: LocalPhoto[];
  createdAt: string;
  state: UnsentState;
  /** Set when failed. `server_busy` is also retried by the next reconnect or launch; the rest only by a tap. */
  reason: RefusalReason | "server_busy" | null;
};

export function localPhoto(photo: OutgoingPhoto): LocalPhoto {
  const { id, label, fault, uploaded, compressed } = photo;
  const state = fault ? "failed" : uploaded ? "uploaded" : compressed ? "ready" : "compressing";
  return { id, label, file: currentFile(photo), state, fault };
}

function unsentOf(item: Outgoing, state: UnsentState): Unsent {
  const { id, caseId, text, shopId, product, purchaseDate } = item;
  return {
    id,
    caseId,
    text,
    newCase: shopId ? { shopId, product, purchaseDate } : null,
    photos: item.photos.map(localPhoto),
    createdAt: new Date(item.queuedAt ?? 0).toISOString(),
    state,
    reason: state === "failed" ? (item.refusal ?? "server_busy") : null,
  };
}

const BEHIND: Record<LaneStatus, UnsentState> = {
  sending: "queued",
  retrying: "queued",
  offline: "offline",
  failed: "blocked",
};

/** Makes a selector of the queue as screens show it. An item keeps its identity until it changes. */
export function unsentSelector(): (state: OutboxState) => Unsent[] {
  const shown = new WeakMap<Outgoing, Unsent>();
  return ({ queue, lanes }) => {
    /** By case id: the state of the item that the others wait for. */
    const ahead = new Map<string, LaneStatus>();
    return queue.map((item) => {
      const own = item.refusal ? "failed" : (lanes[item.caseId] ?? "sending");
      const first = ahead.get(item.caseId);
      const state = first && !item.refusal ? BEHIND[first] : own;
      if (!first && holdsItsPlace(item)) ahead.set(item.caseId, own);
      const before = shown.get(item);
      const unsent = before?.state === state ? before : unsentOf(item, state);
      shown.set(item, unsent);
      return unsent;
    });
  };
}
