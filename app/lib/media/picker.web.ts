import type { PickedPhoto } from "@/lib/outbox/photoFiles";
import type { PhotoSource, PickOutcome } from "./pickOutcome";

/**
 * Expo's web picker drops the whole choice over one file of unknown type, which HEIC is on Windows.
 * Nothing is awaited before the chooser opens, since a browser allows that only as the answer to a tap.
 */
export function pickPhotos(source: PhotoSource): Promise<PickOutcome> {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true, accept: "image/*" });
  if (source === "camera") input.setAttribute("capture", "environment");
  else Object.assign(input, { multiple: true, accept: "image/*,.heic,.heif" });

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve({ photos: Array.from(input.files ?? [], (blob) => ({ uri: "", label: blob.name, blob })) });
      input.remove();
    };
    document.body.appendChild(input).click();
  });
}

/** A browser makes no copies of what is picked. */
export function discardPicked(): void {}

export async function pendingPhotos(): Promise<PickedPhoto[]> {
  return [];
}
