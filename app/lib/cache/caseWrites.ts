import type { Attachment, Case, CaseHistory, CaseList, ListedCase, Message } from "@complaint-tracker/contract";
import type { QueryClient } from "@tanstack/react-query";
import { cacheKeys } from "./keys";

export function cachedCaseIds(client: QueryClient): string[] {
  return client
    .getQueriesData<CaseHistory | null>({ queryKey: cacheKeys.histories })
    .flatMap(([, history]) => (history ? [history.id] : []));
}

/** Changes the cases of each shop in the cached list. A shop left with none is dropped, as on the server. */
export function changeListed(client: QueryClient, change: (cases: ListedCase[], shopId: string) => ListedCase[]): void {
  client.setQueryData<CaseList>(
    cacheKeys.list,
    (list) =>
      list && {
        shops: list.shops
          .map((shop) => ({ ...shop, cases: change(shop.cases, shop.id) }))
          .filter(({ cases }) => cases.length > 0),
      },
  );
}

/** Null tells an open screen that the case is gone, and takes the record off the device. */
export function forgetCase(client: QueryClient, caseId: string): void {
  client.setQueryData(cacheKeys.history(caseId), null);
  client.setQueriesData({ queryKey: cacheKeys.translationsIn(caseId) }, null);
  changeListed(client, (cases) => cases.filter(({ id }) => id !== caseId));
}

export function refreshCase(client: QueryClient, caseId: string): void {
  void client.invalidateQueries({ queryKey: cacheKeys.list });
  void client.invalidateQueries({ queryKey: cacheKeys.history(caseId) });
}

export async function addSentMessage(client: QueryClient, message: Message, attachments: Attachment[]): Promise<void> {
  const queryKey = cacheKeys.history(message.caseId);
  // An answer that is already on its way may lack the message.
  await client.cancelQueries({ queryKey });
  client.setQueryData<CaseHistory | null>(queryKey, (history) => {
    if (!history || history.messages.some(({ id }) => id === message.id)) return undefined;
    return {
      ...history,
      messages: [...history.messages, message],
      attachments: [...history.attachments, ...attachments],
    };
  });
}

export async function addFiledCase(client: QueryClient, filed: Case): Promise<void> {
  await client.cancelQueries({ queryKey: cacheKeys.list });
  const group = client.getQueryData<CaseList>(cacheKeys.list)?.shops.find(({ id }) => id === filed.shopId);
  if (group) {
    const { cases, ...shop } = group;
    client.setQueryData<CaseHistory | null>(
      cacheKeys.history(filed.id),
      (history) => history ?? { ...filed, shop, messages: [], statusEvents: [], attachments: [] },
    );
    if (!cases.some(({ id }) => id === filed.id))
      changeListed(client, (others, shopId) =>
        shopId === shop.id ? [{ ...filed, unreadCount: 0 }, ...others] : others,
      );
  }
  refreshCase(client, filed.id);
}
