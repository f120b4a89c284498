import type { CaseStatus } from "./cases";
import type { UiLanguage } from "./fields";

/** The statuses as the app and the mail word them. */
export const STATUS_NAMES: Record<UiLanguage, Record<CaseStatus, string>> = {
  en: {
    received: "Received",
    in_progress: "In progress",
    awaiting_customer: "Waiting for you",
    approved: "Approved",
    rejected: "Rejected",
    closed: "Closed",
  },
  nb: {
    received: "Mottatt",
    in_progress: "Under behandling",
    awaiting_customer: "Venter på deg",
    approved: "Godkjent",
    rejected: "Avslått",
    closed: "Avsluttet",
  },
};
