import pLimit, { type LimitFunction } from "p-limit";
import type { Party } from "../http/access";
import { Refusal } from "../http/refusal";
import { examine, type ExaminedImage } from "./examine";
import { reencode, type CleanPhoto } from "./reencode";
import type { ReceivedUpload } from "./uploadForm";

/** Leaves half of Node's four worker threads to files and name lookups. */
const DECODES_AT_ONCE = 2;
/** WebP and progressive files are held whole, at up to 8 bytes a pixel. */
const PIXELS_SIDE_BY_SIDE = 17_000_000;
const UPLOADS_AT_ONCE = 64;

type Decode = (upload: ReceivedUpload) => Promise<CleanPhoto>;
type AdmitUpload = <Result>(party: Party, receive: (decode: Decode) => Promise<Result>) => Promise<Result>;

/** A HEIC also needs a thread and a decoder of its own, whatever its size. */
function needsAllRoom({ format, header }: ExaminedImage): boolean {
  return format === "HEIC" || header.width * header.height > PIXELS_SIDE_BY_SIDE;
}

/** Bounds memory: a file is read and decoded only when its turn comes. */
function decodingInTurn(): Decode {
  const inTurn = pLimit(DECODES_AT_ONCE);
  // Two images that each held one turn and waited for the other would wait for ever.
  const oneLargeImage = pLimit(1);
  const alone: (work: () => Promise<CleanPhoto>) => Promise<CleanPhoto> = (work) =>
    oneLargeImage(() => inTurn(() => inTurn(work)));

  return async ({ read }) => {
    const photo = await inTurn(async () => {
      const image = await examine(await read());
      return needsAllRoom(image) ? null : reencode(image);
    });
    return photo ?? alone(async () => reencode(await examine(await read())));
  };
}

/** Bounds the scratch space that one user or shop can hold, and keeps their backlog from delaying the others. */
export function uploadQueue(): AdmitUpload {
  const decode = decodingInTurn();
  const parties = new Map<string, { uploads: number; ownTurn: LimitFunction }>();

  return async ({ id }, receive) => {
    const party = parties.get(id) ?? { uploads: 0, ownTurn: pLimit(DECODES_AT_ONCE) };
    if (party.uploads >= UPLOADS_AT_ONCE) {
      throw new Refusal("rate_limited", `${UPLOADS_AT_ONCE} uploads are already under way.`, { retryAfterSeconds: 5 });
    }
    parties.set(id, party);
    party.uploads++;
    return receive((upload) => party.ownTurn(decode, upload)).finally(() => {
      if (--party.uploads === 0) parties.delete(id);
    });
  };
}
