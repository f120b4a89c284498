import { deviceParts } from "@/lib/outbox/device";
import { eraseOutbox } from "@/lib/outbox/erase";

/** Removes an address's drafts, unsent items and photo files, once its SendingProvider has unmounted. */
export function eraseUnsent(address: string): Promise<void> {
  return eraseOutbox(deviceParts(address));
}
