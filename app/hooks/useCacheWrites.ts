import type { Attachment, Case, Message } from "@complaint-tracker/contract";
import { useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { addFiledCase, addSentMessage, refreshCase } from "@/lib/cache/caseWrites";

type CacheWrites = {
  messageSent: (message: Message, attachments: Attachment[]) => Promise<void>;
  caseFiled: (filed: Case) => Promise<void>;
  /** The server has refused something, so the cached case is probably out of date. */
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
