import { useMemo } from "react";
import { useStore } from "zustand";
import type { Outgoing, RefusalReason } from "@/lib/outbox/outgoing";
import type { Unsent } from "@/lib/outbox/views";
import { useOutbox } from "./useOutbox";

export function useOutboxLoaded(): boolean {
  return useStore(useOutbox().store, ({ loaded }) => loaded);
}

export function useDraftCount(): number {
  return useStore(useOutbox().store, ({ drafts }) => drafts.length);
}

/** Drafts that have nowhere to go any more, shown as refused replies so that their text can be copied or removed. */
export function useStrandedDrafts(refusalOf: (draft: Outgoing) => RefusalReason | null): Unsent[] {
  const { store, selectUnsent } = useOutbox();
  const drafts = useStore(store, (state) => state.drafts);
  return useMemo(() => {
    const queue = drafts.map((draft) => ({ ...draft, refusal: refusalOf(draft) })).filter(({ refusal }) => refusal);
    return selectUnsent({ ...store.getState(), queue });
  }, [drafts, refusalOf, selectUnsent, store]);
}
