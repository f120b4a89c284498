import { experimental_createQueryPersister, type PersistedQuery } from "@tanstack/query-persist-client-core";
import { QueryClient, type Query } from "@tanstack/react-query";
import { asFailure } from "../api/failure";
import { recordsIn, type KeyValue, type Records } from "../storage/keyValue";
import { isStored } from "./keys";
import { openShelf } from "./shelf";

/** Raise the version when a stored answer changes shape: the old records are then dropped and fetched again. */
function cacheRecords(storage: KeyValue): Records<PersistedQuery> {
  return recordsIn(storage, { name: "cache", version: 1 });
}

export function eraseCache(storage: KeyValue): Promise<void> {
  return cacheRecords(storage).clear();
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        // Stale at any age, also after the clock was set back.
        staleTime: -Infinity,
        // An unreachable server needs no retry here: every query on screen is fetched again when it is back.
        retry: (failures, error) => failures < 1 && asFailure(error).kind === "busy",
      },
      mutations: { gcTime: 0, networkMode: "always" },
    },
  });
}

/**
 * Fills the client with what this address stored, then stores every change until `closed` is aborted.
 * The device holds one address's cache at a time, so that the bound is the whole device's.
 */
export async function keepOnDevice(
  client: QueryClient,
  storage: KeyValue,
  address: string,
  closed: AbortSignal,
): Promise<void> {
  const persister = experimental_createQueryPersister<PersistedQuery>({
    storage: openShelf(cacheRecords(storage), closed),
    serialize: (query) => query,
    deserialize: (query) => query,
    prefix: "query",
    buster: address,
    maxAge: Infinity,
  });
  // A cache that cannot be read or written costs only the offline copy.
  await persister.restoreQueries(client).catch(() => {});

  const queries = client.getQueryCache();
  const stored = new WeakMap<Query, unknown>(queries.getAll().map((query) => [query, query.state.data]));
  queries.subscribe((event) => {
    const query = event.query as Query;
    if (event.type !== "updated" || event.action.type !== "success" || !isStored(query.queryKey)) return;
    if (stored.get(query) === query.state.data) return;
    stored.set(query, query.state.data);
    persister.persistQuery(query).catch(() => stored.delete(query));
  });
}
