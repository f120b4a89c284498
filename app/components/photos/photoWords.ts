import type { TFunction } from "i18next";
import type { PhotoFault } from "@/lib/outbox/photoFiles";

/** Names the photo and says what is wrong with it. A camera gives its photos no name. */
export function faultText(t: TFunction, { label, fault }: { label: string; fault: PhotoFault | null }): string {
  return t(`photos.fault.${fault ?? "unreadable"}`, { name: label || t("photos.unnamed") });
}
