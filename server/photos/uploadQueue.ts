import pLimit, { type LimitFunction } from "p-limit";
import type { Party } from "../http/access";
import { Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import { DECODES_AT_ONCE } from "./decoder/photoDecoder";

const UPLOADS_AT_ONCE = 64;

type Clean = Parts["cleanPhoto"];
type AdmitUpload = <Result>(party: Party, receive: (cleanInTurn: Clean) => Promise<Result>) => Promise<Result>;

/** Bounds the scratch space that one user or shop can hold, and keeps their backlog from delaying the others. */
export function uploadQueue({ cleanPhoto }: Pick<Parts, "cleanPhoto">): AdmitUpload {
  const parties = new Map<string, { uploads: number; ownTurn: LimitFunction }>();

  return async ({ id }, receive) => {
    const party = parties.get(id) ?? { uploads: 0, ownTurn: pLimit(DECODES_AT_ONCE) };
    if (party.uploads >= UPLOADS_AT_ONCE) {
      throw new Refusal("rate_limited", `${UPLOADS_AT_ONCE} uploads are already under way.`, { retryAfterSeconds: 5 });
    }
    parties.set(id, party);
    party.uploads++;
    return receive((file) => party.ownTurn(cleanPhoto, file)).finally(() => {
      if (--party.uploads === 0) parties.delete(id);
    });
  };
}
