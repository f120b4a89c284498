import type { CaseList } from "@complaint-tracker/contract";
import { useCallback, useMemo } from "react";
import { draftRefusal, listRows, type ListRow } from "@/lib/cases/list";
import type { Outgoing } from "@/lib/outbox/outgoing";
import { useStrandedDrafts } from "./useStoredDrafts";
import { useUnsent } from "./useUnsent";

export function useListRows(list: CaseList | undefined): ListRow[] {
  const unsent = useUnsent();
  const drafts = useStrandedDrafts(
    useCallback((draft: Outgoing) => (list ? draftRefusal(list, unsent, draft) : null), [list, unsent]),
  );
  return useMemo(() => listRows(list ?? { shops: [] }, [...unsent, ...drafts]), [list, unsent, drafts]);
}
