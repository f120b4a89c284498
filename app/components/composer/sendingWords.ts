import type { TFunction } from "i18next";
import { faultText } from "@/components/photos/photoWords";
import type { Unsent } from "@/lib/outbox/views";

const WORDED_REASONS = [
  "server_busy",
  "case_closed",
  "not_found",
  "new_cases_unsupported",
  "too_large",
  "unsupported_image",
  "too_many_staged",
] as const;

/** What is happening to an unsent item, or why it failed. */
export function stateText(t: TFunction, { state, reason, photos }: Unsent): string {
  if (state !== "failed") {
    const preparing = state === "sending" && photos.some((photo) => photo.state === "compressing");
    return t(`sending.state.${preparing ? "preparing" : state}`);
  }
  const worded = WORDED_REASONS.find((known) => known === reason);
  const faults = photos.filter(({ fault }) => fault).map((photo) => faultText(t, photo));
  return !worded && faults.length > 0
    ? faults.join(" ")
    : t(`sending.reason.${worded ?? "other"}`, { count: faults.length || 1 });
}

/** Why a text with this limit cannot be sent. */
export function textFault(t: TFunction, fault: string | undefined, limit: number): string | undefined {
  return fault === "too_long" || fault === "control_character" ? t(`sending.draft.${fault}`, { limit }) : undefined;
}

export function canRetry(unsent: Unsent): boolean {
  return unsent.state === "failed" && unsent.reason !== "not_found" && wasSubmitted(unsent);
}

/** False for a draft that is shown because it has nowhere to go: Send was never tapped, so it has no time. */
export function wasSubmitted({ createdAt }: Unsent): boolean {
  return Date.parse(createdAt) > 0;
}
