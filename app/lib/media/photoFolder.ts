import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { PhotoFailure, type PhotoFiles } from "@/lib/outbox/photoFiles";
import { compressed } from "./compressor";
import { diskIsFull } from "./diskSpace";

async function folderOf(address: string): Promise<Directory> {
  return new Directory(Paths.document, "photos", await digestStringAsync(CryptoDigestAlgorithm.SHA256, address));
}

/** Where an image view finds one of the address's photo files. */
export async function localPhotoUri(address: string, name: string): Promise<string> {
  return new File(await folderOf(address), name).uri;
}

export function openPhotoFiles(address: string): PhotoFiles {
  const fileNamed = async (name: string): Promise<File> => new File(await folderOf(address), name);

  async function moveIn(source: () => Promise<string> | string, name: string): Promise<void> {
    try {
      const folder = await folderOf(address);
      folder.create({ intermediates: true, idempotent: true });
      await new File(await source()).move(new File(folder, name), { overwrite: true });
    } catch (cause) {
      throw new PhotoFailure(diskIsFull() ? "disk_full" : "unreadable", { cause });
    }
  }

  return {
    adopt: ({ uri }, name) => moveIn(() => uri, name),
    compress: async (original, name) => {
      const file = await fileNamed(original);
      if (!file.exists) throw new PhotoFailure("missing");
      await moveIn(() => compressed(file), name);
    },
    sizeOf: async (name) => {
      const file = await fileNamed(name);
      return file.exists ? file.size : null;
    },
    formPart: async (name) => ({ uri: await localPhotoUri(address, name), name, type: "image/jpeg" }),
    list: async () => {
      const folder = await folderOf(address);
      return folder.exists ? folder.list().map(({ name }) => name) : [];
    },
    remove: async (name) => {
      const file = await fileNamed(name);
      if (file.exists) file.delete();
    },
  };
}
