import type { CaseHistory } from "@complaint-tracker/contract";
import type { AsyncStorage, PersistedQuery } from "@tanstack/query-persist-client-core";
import type { Records } from "../storage/keyValue";

/** Android gives the app 6 MB of this storage and cannot read a row over 2 MB. The rest is the outbox's. */
export const CACHE_BYTES = { total: 2_500_000, record: 1_500_000, prefetched: 2_000_000 } as const;

export function bytesOf(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** The lowest leaves first: cases and translations by their age, and the list and settings last of all. */
function worthOf({ queryKey, state }: PersistedQuery): number {
  if (queryKey[0] === "history") return Date.parse((state.data as CaseHistory).updatedAt);
  return queryKey[0] === "translations" ? state.dataUpdatedAt : Number.MAX_SAFE_INTEGER;
}

export type Shelf = Required<AsyncStorage<PersistedQuery>>;

/**
 * The persister's storage, bounded by size. A query whose data is null, such as a deleted case, is removed.
 * Once `closed` is aborted it writes nothing, so that erasing it is final.
 */
export function openShelf(records: Records<PersistedQuery>, closed: AbortSignal): Shelf {
  const ledger = new Map<string, { bytes: number; worth: number }>();
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  async function discard(key: string): Promise<void> {
    await records.remove(key);
    ledger.delete(key);
  }

  async function store(key: string, query: PersistedQuery): Promise<void> {
    if (query.state.data === null) return discard(key);
    const bytes = bytesOf(query);
    if (bytes > CACHE_BYTES.record) return;
    ledger.set(key, { bytes, worth: worthOf(query) });
    const leastFirst = [...ledger].sort(([, one], [, other]) => one.worth - other.worth);
    let total = leastFirst.reduce((sum, [, entry]) => sum + entry.bytes, 0);
    for (const [victim, entry] of leastFirst) {
      if (total <= CACHE_BYTES.total) break;
      total -= entry.bytes;
      await discard(victim);
    }
    if (ledger.has(key) && !closed.aborted) await records.write(key, query);
  }

  async function readAll(): Promise<[string, PersistedQuery][]> {
    const found: [string, PersistedQuery][] = [];
    const read = async (key: string): Promise<void> => {
      const query = await records.read(key).catch(() => null);
      if (!query) return discard(key);
      ledger.set(key, { bytes: bytesOf(query), worth: worthOf(query) });
      found.push([key, query]);
    };
    await Promise.all((await records.ids()).map(read));
    return found;
  }

  return {
    getItem: (key) => inTurn(() => records.read(key)),
    setItem: (key, query) => inTurn(() => store(key, query)),
    removeItem: (key) => inTurn(() => discard(key)),
    entries: () => inTurn(readAll),
  };
}
