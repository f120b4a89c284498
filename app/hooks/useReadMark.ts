import type { CaseHistory } from "@complaint-tracker/contract";
import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { changeListed } from "@/lib/cache/caseWrites";
import { cacheKeys } from "@/lib/cache/keys";
import { newestUnreadAt } from "@/lib/cases/timeline";
import type { ReadMarks } from "./caseQueries";

/** Marks what is on screen as read. The mark waits on the device, and leaves with the next refresh of the list. */
export function useReadMark(history: CaseHistory): void {
  const client = useQueryClient();
  const inFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { id: caseId, updatedAt } = history;
  const upTo = newestUnreadAt(history);

  useEffect(() => {
    if (!upTo || !inFront) return;
    client.setQueryData<ReadMarks>(cacheKeys.readMarks, (marks) => ({ ...marks, [caseId]: upTo }));
    changeListed(client, (cases) =>
      cases.map((listed) =>
        listed.id === caseId && listed.updatedAt <= updatedAt ? { ...listed, unreadCount: 0 } : listed,
      ),
    );
    void client
      .cancelQueries({ queryKey: cacheKeys.list })
      .then(() => client.refetchQueries({ queryKey: cacheKeys.list }));
  }, [client, caseId, updatedAt, upTo, inFront]);
}
