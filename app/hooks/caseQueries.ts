import type { CaseHistory, CaseList } from "@complaint-tracker/contract";
import type { FetchQueryOptions, QueryClient } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";
import { asFailure } from "@/lib/api/failure";
import { cachedCaseIds, forgetCase } from "@/lib/cache/caseWrites";
import { cacheKeys } from "@/lib/cache/keys";
import { bytesOf, CACHE_BYTES } from "@/lib/cache/shelf";
import { casesIn } from "@/lib/cases/list";
import { readCaseList, readHistory, saveReadMark } from "@/services/cases";

/** By case id, how far the user has read where the server has not yet been told. */
export type ReadMarks = Record<string, string>;

async function deliverReadMarks(client: QueryClient, http: AxiosInstance): Promise<void> {
  const marks = Object.entries(client.getQueryData<ReadMarks>(cacheKeys.readMarks) ?? {});
  await Promise.all(
    marks.map(async ([caseId, upTo]) => {
      try {
        await saveReadMark(http, caseId, upTo);
      } catch (error) {
        if (asFailure(error).kind !== "refused") return;
      }
      client.setQueryData<ReadMarks>(cacheKeys.readMarks, ({ [caseId]: latest, ...others } = {}) =>
        latest === upTo ? others : undefined,
      );
    }),
  );
}

/** Read marks go first, so that the list's unread counts take them in. Cases that have left it leave the cache. */
export function listQuery(http: AxiosInstance): FetchQueryOptions<CaseList> {
  return {
    queryKey: cacheKeys.list,
    queryFn: async ({ client, signal }) => {
      await deliverReadMarks(client, http);
      // Taken before the request, since a case that turns up meanwhile may be newer than the answer.
      const cached = cachedCaseIds(client);
      const list = await readCaseList(http, signal);
      const listed = new Set(casesIn(list).map(({ id }) => id));
      for (const caseId of cached) if (!listed.has(caseId)) forgetCase(client, caseId);
      return list;
    },
  };
}

export function historyQuery(http: AxiosInstance, caseId: string): FetchQueryOptions<CaseHistory | null> {
  return {
    queryKey: cacheKeys.history(caseId),
    queryFn: async ({ client, signal }) => {
      const history = await readHistory(http, caseId, signal);
      if (!history) forgetCase(client, caseId);
      return history;
    },
  };
}

/** Fetches what has changed, one case at a time and the latest activity first, as far as the cache has room. */
export async function prefetchHistories(
  client: QueryClient,
  http: AxiosInstance,
  list: CaseList,
  stopped: AbortSignal,
): Promise<void> {
  const latestFirst = casesIn(list).sort((one, other) => Date.parse(other.updatedAt) - Date.parse(one.updatedAt));
  let bytes = bytesOf(list);
  for (const { id, updatedAt } of latestFirst) {
    if (stopped.aborted || bytes > CACHE_BYTES.prefetched) return;
    const cached = (): CaseHistory | null => client.getQueryData(cacheKeys.history(id)) ?? null;
    if ((cached()?.updatedAt ?? "") < updatedAt) await client.prefetchQuery(historyQuery(http, id));
    const size = bytesOf(cached());
    if (size <= CACHE_BYTES.record) bytes += size;
  }
}
