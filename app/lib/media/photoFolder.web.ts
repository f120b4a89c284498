import { createStore, del, get, keys, set, type UseStore } from "idb-keyval";
import { PhotoFailure, type PhotoFiles } from "@/lib/outbox/photoFiles";
import { startCompressor } from "./browser/compressor";

// A browser has one of each for as long as the page lives, whoever is signed in.
const folder: UseStore = createStore("complaint-tracker-photos", "files");
const compressed = startCompressor();

async function read(address: string, name: string): Promise<Blob> {
  const blob = await get<Blob>([address, name], folder);
  if (!blob) throw new PhotoFailure("missing");
  return blob;
}

/** Where an image view finds one of the address's photo files. */
export async function localPhotoUri(address: string, name: string): Promise<string> {
  return URL.createObjectURL(await read(address, name));
}

export function openPhotoFiles(address: string): PhotoFiles {
  async function write(name: string, blob: Blob): Promise<void> {
    await set([address, name], blob, folder).catch((cause: DOMException | null) => {
      throw new PhotoFailure(cause?.name === "QuotaExceededError" ? "disk_full" : "unreadable", { cause });
    });
  }

  return {
    adopt: async ({ blob }, name) => {
      if (!blob) throw new PhotoFailure("missing");
      // A picked File only points at the user's own, which may be moved or deleted before it is sent.
      await write(name, new Blob([await blob.arrayBuffer()]));
    },
    compress: async (original, name) => write(name, await compressed(await read(address, original))),
    sizeOf: async (name) => (await get<Blob>([address, name], folder))?.size ?? null,
    formPart: (name) => read(address, name),
    list: async () =>
      (await keys<[string, string]>(folder)).filter(([owner]) => owner === address).map(([, name]) => name),
    remove: (name) => del([address, name], folder),
  };
}
