import { RequestFailure } from "../api/failure";
import type { RefusalReason } from "./outgoing";
import { PhotoFailure } from "./photoFiles";

/** What a failed try means: wait for a connection, try a few more times, or stop until the user says otherwise. */
export type Setback =
  { kind: "offline" } | { kind: "busy"; retryAfterSeconds?: number } | { kind: "refused"; reason: RefusalReason };

export function setbackOf(error: unknown): Setback {
  if (error instanceof PhotoFailure) return { kind: "refused", reason: `photo_${error.fault}` };
  // A stall, or the phone's own storage failing.
  if (!(error instanceof RequestFailure)) return { kind: "busy" };
  const { kind, status, problem, retryAfterSeconds } = error;
  // A photo that the server has swept is uploaded again by the next try.
  if (kind === "busy" || problem?.code === "unknown_attachment") return { kind: "busy", retryAfterSeconds };
  if (kind === "refused") return { kind, reason: problem?.code ?? (status === 413 ? "too_large" : "refused") };
  return { kind: "offline" };
}
