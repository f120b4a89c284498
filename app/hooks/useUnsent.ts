import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Outbox } from "@/lib/outbox/outbox";
import type { Unsent } from "@/lib/outbox/views";
import { useOutbox } from "./useOutbox";

/** What has not reached the shops, or one case's share of it, oldest first. Upload progress does not change it. */
export function useUnsent(caseId?: string): Unsent[] {
  const { store, selectUnsent } = useOutbox();
  return useStore(
    store,
    useShallow((state) => selectUnsent(state).filter((unsent) => !caseId || unsent.caseId === caseId)),
  );
}

/** How much of an item's photos has left the phone, from 0 to 1. */
export function useSendProgress(id: string): number {
  return useStore(useOutbox().store, ({ progress }) => progress[id] ?? 0);
}

export function useUnsentActions(): Pick<Outbox, "retry" | "remove" | "sendWithoutFailedPhotos"> {
  return useOutbox();
}
