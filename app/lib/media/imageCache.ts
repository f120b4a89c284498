import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { pickerFolder } from "./picker";

const cacheFolder = (): Directory => new Directory(Paths.cache, "sent-photos");

/** Where an image view finds a sent photo, which is downloaded the first time. The OS empties the folder at need. */
export async function cachedImageUri(name: string, download: () => Promise<ArrayBuffer>): Promise<string> {
  const file = new File(cacheFolder(), `${name}.jpg`);
  if (!file.exists) {
    const bytes = new Uint8Array(await download());
    cacheFolder().create({ idempotent: true });
    const partial = new File(cacheFolder(), `${name}.part`);
    partial.create({ overwrite: true });
    partial.write(bytes);
    await partial.move(file, { overwrite: true });
  }
  return file.uri;
}

/** Also removes what the picker and the compressor have left behind. */
export async function clearImageCaches(): Promise<void> {
  const leftovers = [pickerFolder(), new Directory(Paths.cache, "ImageManipulator")];
  for (const folder of [cacheFolder(), ...leftovers]) if (folder.exists) folder.delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
