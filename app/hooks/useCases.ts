import type { CaseHistory, CaseList, Shop } from "@complaint-tracker/contract";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { historyQuery, listQuery, prefetchHistories } from "./caseQueries";
import { useAccount } from "./useAccount";
import { useOnline } from "./useRuntime";

const REFRESH_EVERY_MS = 30_000;

export function useCaseList(): UseQueryResult<CaseList> {
  return useQuery({ ...listQuery(useAccount().http), refetchInterval: REFRESH_EVERY_MS });
}

export function useShop(shopId: string | undefined): Shop | undefined {
  const { data } = useQuery({ ...listQuery(useAccount().http), refetchOnMount: false });
  return data?.shops.find(({ id }) => id === shopId);
}

/** Its data is null once the case is gone. A case that is not `filed` yet is not asked for. */
export function useCaseHistory(caseId: string, filed: boolean): UseQueryResult<CaseHistory | null> {
  return useQuery({ ...historyQuery(useAccount().http, caseId), enabled: filed, refetchInterval: REFRESH_EVERY_MS });
}

/** Makes the listed cases readable offline, also those that were never opened. */
export function useOfflineCopies({ data: list, dataUpdatedAt, isFetchedAfterMount }: UseQueryResult<CaseList>): void {
  const client = useQueryClient();
  const { http } = useAccount();
  const online = useOnline();
  useEffect(() => {
    if (!list || !online || !isFetchedAfterMount) return;
    const current = new AbortController();
    void prefetchHistories(client, http, list, current.signal);
    return () => current.abort();
  }, [client, http, list, online, isFetchedAfterMount, dataUpdatedAt]);
}
