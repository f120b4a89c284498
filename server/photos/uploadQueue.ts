import pLimit from "p-limit";
import type { Party } from "../http/access";
import { Refusal } from "../http/refusal";
import { reencode, type CleanPhoto } from "./reencode";
import type { ReceivedUpload } from "./uploadForm";

/** Leaves half of Node's four worker threads to files and name lookups. */
const DECODES_AT_ONCE = 2;
const UPLOADS_AT_ONCE = 64;

type UploadQueue = {
  /** Bounds the scratch space that one user or shop can hold. */
  admit: <Result>(party: Party, upload: () => Promise<Result>) => Promise<Result>;
  /** Bounds memory: a file is read and decoded only when its turn comes. */
  decode: (upload: ReceivedUpload) => Promise<CleanPhoto>;
};

export function uploadQueue(): UploadQueue {
  const inTurn = pLimit(DECODES_AT_ONCE);
  const underWay = new Set<Party>();
  return {
    async admit(party, upload) {
      if ([...underWay].filter(({ id }) => id === party.id).length >= UPLOADS_AT_ONCE) {
        throw new Refusal("rate_limited", `${UPLOADS_AT_ONCE} uploads are already under way.`, {
          retryAfterSeconds: 5,
        });
      }
      const place = { ...party };
      underWay.add(place);
      return upload().finally(() => underWay.delete(place));
    },
    decode: (upload) => inTurn(async () => reencode(await upload.read())),
  };
}
