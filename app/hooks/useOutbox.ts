import { createContext, useContext } from "react";
import type { Outbox } from "@/lib/outbox/outbox";

export const OutboxContext = createContext<Outbox | null>(null);

export function useOutbox(): Outbox {
  const outbox = useContext(OutboxContext);
  if (!outbox) throw new Error("useOutbox needs a SendingProvider above it.");
  return outbox;
}
