import { diskStorage } from "../storage/disk";

export async function readRecord<Content>(folder: string, name: string): Promise<Content | null> {
  const bytes = await diskStorage(folder).get(name);
  return bytes && (JSON.parse(new TextDecoder().decode(bytes)) as Content);
}

/** Writes a JSON file whole or not at all. */
export function writeRecord(folder: string, name: string, content: object): Promise<void> {
  return diskStorage(folder).put(name, Buffer.from(`${JSON.stringify(content, null, 2)}\n`));
}
