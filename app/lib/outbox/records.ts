import type { Outgoing } from "./outgoing";
import type { Arrival, OutboxParts, TabNews } from "./parts";
import { findItem, setEntry, type OutboxStore } from "./state";
import { storedItems } from "./storedFormat";

/** Gives the item as it should be from now on, or null to remove it. */
type Change = (item: Outgoing) => Outgoing | null;

type Turn = {
  read: (id: string) => Promise<Outgoing | null>;
  /** Reads the drafts and every record not yet known, since a tab can close between storing one and telling of it. */
  discover: () => Promise<void>;
  /** Null removes the record. */
  save: (id: string, item: Outgoing | null, arrival?: Arrival) => Promise<void>;
};

/**
 * Keeps the store's drafts and queue in step with the stored records. Every change reads the record afresh, in a turn
 * that no other tab shares, so none overwrites another tab's change or brings back what it has removed.
 */
export type Records = {
  inTurn: <Result>(work: (turn: Turn) => Promise<Result>) => Promise<Result>;
  /** `all` when the store now holds just what is stored; `some` when a record is damaged or of another version. */
  load: () => Promise<"all" | "some" | "failed">;
  /** Reads one record again. If that fails, the store keeps what it had. */
  refresh: (id: string | undefined) => Promise<void>;
  /** As `refresh`, and also finds whatever should go before that item. */
  refreshLine: (id: string | undefined) => Promise<void>;
  /** Tells whether the change was stored. If not, it lasts in memory, so that a full disk does not stop sending. */
  update: (id: string, change: Change) => Promise<boolean>;
  /** Hands on what the server has stored, and only then changes the item as `update` does. */
  settle: (id: string, arrival: Arrival, change: Change) => Promise<boolean>;
  catchUp: (news: TabNews) => Promise<void>;
  /** Nothing is written while they are shut, since the address may be being erased. */
  setShut: (shut: boolean) => void;
};

export function createRecords({ address, storage, tabs, onArrival }: OutboxParts, store: OutboxStore): Records {
  const stored = storedItems(storage, address);
  /** Each record as last read or written, to tell whether another tab has changed it. */
  const lastSeen = new Map<string, string>();
  let shut = false;

  const inMemory = (id: string): Outgoing | null => findItem(store.getState(), id) ?? null;

  function show(changes: Map<string, Outgoing | null>): void {
    const { drafts, queue } = store.getState();
    const arriving = [...changes.values()].filter((item) => item !== null);
    const merged = (list: Outgoing[], queued: boolean): Outgoing[] => {
      const kept = list.filter(({ id }) => !changes.has(id));
      const added = arriving.filter(({ queuedAt }) => (queuedAt !== null) === queued);
      if (kept.length === list.length && added.length === 0) return list;
      return [...kept, ...added].sort((a, b) => (a.queuedAt ?? 0) - (b.queuedAt ?? 0) || (a.id < b.id ? -1 : 1));
    };
    store.setState({ drafts: merged(drafts, false), queue: merged(queue, true) });
    changes.forEach((item, id) => item || setEntry(store, "progress", id, undefined));
  }

  function take(records: [string, Outgoing | null][]): void {
    const changed = records.filter(([id, item]) => (lastSeen.get(id) ?? "null") !== JSON.stringify(item));
    for (const [id, item] of changed) {
      if (item) lastSeen.set(id, JSON.stringify(item));
      else lastSeen.delete(id);
    }
    if (changed.length > 0) show(new Map(changed));
  }

  /** Tells whether every read gave an answer. */
  async function readEach(ids: string[]): Promise<boolean> {
    const reads = await Promise.allSettled(ids.map(async (id) => [id, await stored.read(id)] as [string, Outgoing]));
    const found = reads.flatMap((read) => (read.status === "fulfilled" ? [read.value] : []));
    take(found);
    return found.length === ids.length;
  }

  const turn: Turn = {
    async discover() {
      const queued = new Set(store.getState().queue.map(({ id }) => id));
      await readEach((await stored.ids().catch(() => [])).filter((id) => !queued.has(id)));
    },
    async read(id) {
      take([[id, await stored.read(id)]]);
      return inMemory(id);
    },
    async save(id, item, arrival) {
      if (shut) throw new Error("The outbox is shut.");
      await (item ? stored.write(id, item) : stored.remove(id));
      tabs.tellOthers({ id, arrival });
      lastSeen.set(id, "");
      take([[id, item]]);
    },
  };

  const inTurn: Records["inTurn"] = (work) => tabs.inTurn("records", () => work(turn));

  async function load(): Promise<"all" | "some" | "failed"> {
    const ids = await stored.ids();
    if (!(await readEach([...new Set([...ids, ...lastSeen.keys()])]))) return "failed";
    return ids.every((id) => lastSeen.get(id) === JSON.stringify(inMemory(id))) ? "all" : "some";
  }

  async function update(id: string, change: Change, arrival?: Arrival): Promise<boolean> {
    try {
      const item = await turn.read(id);
      // A record that is there but cannot be understood is left alone, and so are its files.
      if (!item) return !(await stored.ids()).includes(id);
      await turn.save(id, change(item), arrival);
      return true;
    } catch {
      const item = inMemory(id);
      const changed = item && change(item);
      // The item is back at the next launch. Sending it then is harmless only if the server has it already.
      if (changed || arrival) show(new Map([[id, changed]]));
      return false;
    }
  }

  async function handOn(arrival: Arrival | undefined): Promise<void> {
    // The cache can fetch it again, so a failure to store it there holds nothing up.
    if (arrival && !shut) await Promise.allSettled([onArrival(arrival)]);
  }

  const refresh: Records["refresh"] = async (id) => {
    if (id) await inTurn(({ read }) => read(id)).catch(() => {});
  };

  return {
    inTurn,
    refresh,
    async refreshLine(id) {
      await inTurn(({ discover }) => discover());
      await refresh(id);
    },
    load: () => inTurn(load).catch(() => "failed"),
    update: (id, change) => inTurn(() => update(id, change)),
    async settle(id, arrival, change) {
      await handOn(arrival);
      return inTurn(() => update(id, change, arrival));
    },
    async catchUp({ id, arrival }) {
      await handOn(arrival);
      await refresh(id);
    },
    setShut: (value) => void (shut = value),
  };
}
