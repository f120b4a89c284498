import { randomUUID } from "expo-crypto";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { pendingPhotos } from "@/lib/media/picker";
import { deviceParts } from "@/lib/outbox/device";
import { createOutbox } from "@/lib/outbox/outbox";
import { sendingTransport } from "@/services/sending";
import { useAccount } from "./useAccount";
import { useCacheWrites } from "./useCacheWrites";
import { OutboxContext } from "./useOutbox";
import { useRuntime } from "./useRuntime";

/** Runs the signed-in address's outbox, whichever screen is open. */
export function SendingProvider({ children }: { children: ReactNode }): ReactElement {
  const { address, http } = useAccount();
  const { connection } = useRuntime();
  const cache = useCacheWrites();
  const [outbox] = useState(() =>
    createOutbox({
      ...deviceParts(address),
      transport: sendingTransport(http),
      random: Math.random,
      newId: randomUUID,
      onArrival: (arrival) =>
        "filed" in arrival ? cache.caseFiled(arrival.filed) : cache.messageSent(arrival.message, arrival.attachments),
      onCaseInDoubt: cache.caseChanged,
    }),
  );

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
