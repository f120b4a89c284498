import { clear, createStore, get, set } from "idb-keyval";

const cache = createStore("complaint-tracker-sent-photos", "images");

/** Where an image view finds a sent photo, which is downloaded the first time. */
export async function cachedImageUri(name: string, download: () => Promise<ArrayBuffer>): Promise<string> {
  let blob = await get<Blob>(name, cache);
  if (!blob) {
    blob = new Blob([await download()], { type: "image/jpeg" });
    // With the disk full, the photo can still be shown.
    await set(name, blob, cache).catch(() => undefined);
  }
  // Loaded ahead, so that it can take the place of the unsent picture with no blank frame between.
  const image = Object.assign(new Image(), { src: URL.createObjectURL(blob) });
  await new Promise((resolve) => (image.onload = image.onerror = resolve));
  return image.src;
}

export function clearImageCaches(): Promise<void> {
  return clear(cache);
}
