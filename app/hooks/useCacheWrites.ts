import type { Attachment, Case, Message } from "@complaint-tracker/contract";
import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { addFiledCase, addSentMessage, refreshCase } from "@/lib/cache/caseWrites";

type CacheWrites = {
  messageSent: (message: Message, attachments: Attachment[]) => Promise<void>;
  caseFiled: (filed: Case) => Promise<void>;
  /** Fetches the case and the list again. */
  caseChanged: (caseId: string) => void;
};

/** How the outbox hands over what has arrived, so that it is never missing from the screen. */
export function useCacheWrites(): CacheWrites {
  const client = useQueryClient();
  return useMemo(
    () => ({
      messageSent: (message, attachments) => addSentMessage(client, message, attachments),
      caseFiled: (filed) => addFiledCase(client, filed),
      caseChanged: (caseId) => refreshCase(client, caseId),
    }),
    [client],
  );
}
