import type { PixelSize } from "@complaint-tracker/contract";
import pLimit, { type LimitFunction } from "p-limit";
import type { Party } from "../http/access";
import { Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import { DECODES_AT_ONCE } from "./decoder/photoDecoder";
import { storeFiles } from "./files";

const UPLOADS_AT_ONCE = 64;
/** About a dozen ordinary photos. */
const MOST_BYTES_BEING_STORED = 6_000_000;

export type StoredPhoto = PixelSize & { objectKey: string; bytes: number };

type Store = (file: AsyncIterable<Buffer>) => Promise<StoredPhoto>;
type AdmitUpload = <Result>(party: Party, receive: (store: Store) => Promise<Result>) => Promise<Result>;

/** Cleans files and stores them. When storage is slow, decoding waits for it, so that photos do not pile up in memory. */
function storingInTurn(parts: Parts): (file: AsyncIterable<Buffer>, ownTurn: LimitFunction) => Promise<StoredPhoto> {
  const inTurn = pLimit(DECODES_AT_ONCE);
  let bytesBeingStored = 0;

  async function cleanAndBeginStoring(file: AsyncIterable<Buffer>): Promise<{ storing: Promise<StoredPhoto> }> {
    const { width, height, ...files } = await parts.cleanPhoto(file);
    const bytes = files.full.length;
    bytesBeingStored += bytes;
    const storing = storeFiles(parts, files)
      .then((objectKey) => ({ objectKey, bytes, width, height }))
      .finally(() => (bytesBeingStored -= bytes));
    if (bytesBeingStored > MOST_BYTES_BEING_STORED) await storing;
    return { storing };
  }

  return async (file, ownTurn) => (await ownTurn(() => inTurn(cleanAndBeginStoring, file))).storing;
}

/** Bounds the scratch space that one user or shop can hold, and keeps their backlog from delaying the others. */
export function uploadQueue(parts: Parts): AdmitUpload {
  const store = storingInTurn(parts);
  const parties = new Map<string, { uploads: number; ownTurn: LimitFunction }>();

  return async ({ id }, receive) => {
    const party = parties.get(id) ?? { uploads: 0, ownTurn: pLimit(DECODES_AT_ONCE) };
    if (party.uploads >= UPLOADS_AT_ONCE) {
      throw new Refusal("rate_limited", `${UPLOADS_AT_ONCE} uploads are already under way.`, { retryAfterSeconds: 5 });
    }
    parties.set(id, party);
    party.uploads++;
    return receive((file) => store(file, party.ownTurn)).finally(() => {
      if (--party.uploads === 0) parties.delete(id);
    });
  };
}
