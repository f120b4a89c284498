import { mkdir, readFile, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { attachmentSchema, PHOTO_LIMITS, type CaseHistory } from "@complaint-tracker/contract";
import type { Client } from "./client";

async function uploadPhoto(client: Client, casePath: string, file: string): Promise<string> {
  const facts = await stat(file).catch(() => null);
  if (!facts?.isFile()) throw new Error("There is no such file.");
  if (facts.size > PHOTO_LIMITS.bytes) throw new Error(`It is over ${PHOTO_LIMITS.bytes / 2 ** 20} MB.`);
  const form = new FormData();
  form.set("file", new Blob([await readFile(file)]), "photo");
  return (await client.json(attachmentSchema, "POST", `${casePath}/attachments`, form)).id;
}

/** Stages the files and gives their ids. */
export async function uploadPhotos(client: Client, casePath: string, files: string[]): Promise<string[]> {
  const ids = [];
  for (const file of files) {
    ids.push(
      await uploadPhoto(client, casePath, file).catch(({ message }: Error) => {
        throw new Error(`${file}: ${message} Nothing was sent.`);
      }),
    );
  }
  return ids;
}

/** Saves the customer's photos, and gives each one's file by its id. */
export async function savePhotos(
  client: Client,
  history: CaseHistory,
  folder: string,
): Promise<Record<string, string>> {
  const ids = history.messages.flatMap(({ author, attachmentIds }) => (author === "customer" ? attachmentIds : []));
  const files = Object.fromEntries(ids.map((id) => [id, join(folder, `${id}.jpg`)]));
  await mkdir(folder, { recursive: true });
  for (const [id, file] of Object.entries(files)) await writeFile(file, await client.bytes(`/shop/attachments/${id}`));
  return files;
}
