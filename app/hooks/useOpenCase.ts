import type { CaseHistory } from "@complaint-tracker/contract";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import type { Outgoing } from "@/lib/outbox/outgoing";
import type { Unsent } from "@/lib/outbox/views";
import { useCaseHistory } from "./useCases";
import { useOutboxLoaded, useStrandedDrafts } from "./useStoredDrafts";
import { useUnsent } from "./useUnsent";

type OpenCase = {
  query: UseQueryResult<CaseHistory | null>;
  /** The form as it was filled in, while the case is only in the outbox. */
  unfiled: Unsent["newCase"];
  gone: boolean;
  /** What the history does not hold yet, oldest first, and a draft that can no longer be sent. */
  unsent: Unsent[];
};

/** One case, as the server and the outbox know it between them. */
export function useOpenCase(caseId: string): OpenCase {
  const queued = useUnsent(caseId);
  const newCase = queued.find((item) => item.newCase)?.newCase ?? null;
  const query = useCaseHistory(caseId, useOutboxLoaded() && !newCase);
  const history = query.data;
  const gone = history === null && !newCase;
  const refusal = gone ? "not_found" : history?.status === "closed" ? "case_closed" : null;
  const drafts = useStrandedDrafts(
    useCallback((draft: Outgoing) => (draft.caseId === caseId ? refusal : null), [caseId, refusal]),
  );
  const stored = new Set(history?.messages.map(({ id }) => id));
  return {
    query,
    unfiled: history ? null : newCase,
    gone,
    unsent: [...queued.filter(({ id }) => !stored.has(id)), ...drafts],
  };
}
