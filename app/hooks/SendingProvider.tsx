import type { Message } from "@complaint-tracker/contract";
import { randomUUID } from "expo-crypto";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { pendingPhotos } from "@/lib/media/picker";
import { deviceParts } from "@/lib/outbox/device";
import { createOutbox, type Outbox } from "@/lib/outbox/outbox";
import { firstInLine } from "@/lib/outbox/outgoing";
import { sendingTransport } from "@/services/sending";
import { useAccount } from "./useAccount";
import { useCacheWrites } from "./useCacheWrites";
import { OutboxContext } from "./useOutbox";
import { useRuntime } from "./useRuntime";

/** A reply with no photos arrives within a round trip, so a row of them needs only one refresh, after the last. */
function textFollows({ store }: Outbox, sent: Message): boolean {
  const others = store.getState().queue.filter(({ id }) => id !== sent.id);
  return firstInLine(others, sent.caseId)?.photos.length === 0;
}

/** Runs the signed-in address's outbox, whichever screen is open. */
export function SendingProvider({ children }: { children: ReactNode }): ReactElement {
  const { address, http } = useAccount();
  const { connection } = useRuntime();
  const cache = useCacheWrites();
  const [outbox] = useState(() => {
    const created: Outbox = createOutbox({
      ...deviceParts(address),
      transport: sendingTransport(http),
      random: Math.random,
      newId: randomUUID,
      onArrival: async (arrival) => {
        if ("filed" in arrival) return cache.caseFiled(arrival.filed);
        await cache.messageSent(arrival.message, arrival.attachments);
        if (!textFollows(created, arrival.message)) cache.caseChanged(arrival.message.caseId);
      },
      onCaseInDoubt: cache.caseChanged,
    });
    return created;
  });

  useEffect(() => {
    const stops = [
      outbox.start(),
      connection.onWake(() => outbox.resume("foreground")),
      connection.store.subscribe(({ online }) => online && outbox.resume("reconnected")),
    ];
    void outbox.intake.recoverPick(pendingPhotos);
    return () => stops.forEach((stop) => stop());
  }, [outbox, connection]);

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
