import type { CaseList, ListedCase, Shop } from "@complaint-tracker/contract";
import type { Outgoing, RefusalReason } from "../outbox/outgoing";
import type { Unsent } from "../outbox/views";

export function casesIn(list: CaseList): ListedCase[] {
  return list.shops.flatMap(({ cases }) => cases);
}

export type ListRow = { key: string } & (
  | { kind: "shop"; shop: Shop; count: number }
  | { kind: "case"; listed: ListedCase; unsent: number; failed: number }
  | { kind: "unfiled"; unsent: Unsent }
  | { kind: "stranded"; unsent: Unsent }
);

/**
 * The list with the outbox laid over it. First comes text that has no case to be shown in, then each shop with the
 * cases that are on their way to it and those it has.
 */
export function listRows(list: CaseList, unsent: Unsent[]): ListRow[] {
  const caseIds = new Set(casesIn(list).map(({ id }) => id));
  const shopIds = new Set(list.shops.map(({ id }) => id));
  const unfiled = unsent.filter(
    ({ caseId, newCase, state }) =>
      newCase && state !== "failed" && shopIds.has(newCase.shopId) && !caseIds.has(caseId),
  );
  for (const { caseId } of unfiled) caseIds.add(caseId);

  return [
    ...unsent
      .filter(({ caseId }) => !caseIds.has(caseId))
      .map((item): ListRow => ({ kind: "stranded", key: `stranded-${item.id}`, unsent: item })),
    ...list.shops.flatMap(({ cases, ...shop }): ListRow[] => [
      { kind: "shop", key: shop.id, shop, count: cases.length },
      ...unfiled
        .filter(({ newCase }) => newCase?.shopId === shop.id)
        .reverse()
        .map((item): ListRow => ({ kind: "unfiled", key: item.caseId, unsent: item })),
      ...cases.map((listed): ListRow => {
        const own = unsent.filter(({ caseId }) => caseId === listed.id);
        const failed = own.filter(({ state }) => state === "failed").length;
        return { kind: "case", key: listed.id, listed, unsent: own.length, failed };
      }),
    ]),
  ];
}

/** Why a draft could not be sent, if the list shows that it could not. */
export function draftRefusal(list: CaseList, unsent: Unsent[], { caseId, shopId }: Outgoing): RefusalReason | null {
  if (shopId) return list.shops.find(({ id }) => id === shopId)?.supportsNewCases ? null : "new_cases_unsupported";
  const listed = casesIn(list).find(({ id }) => id === caseId);
  if (listed) return listed.status === "closed" ? "case_closed" : null;
  return unsent.some((item) => item.caseId === caseId && item.newCase) ? null : "not_found";
}
