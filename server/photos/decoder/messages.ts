import type { Problem } from "@complaint-tracker/contract";
import type { CleanPhoto } from "../reencode";

/** How far the decoder's resident memory may rise. With what receiving takes, a burst stays under 500 MB. */
export const DECODER_MEGABYTES = 380;

/** A file comes in pieces, and then the word to decode or to drop it. */
export type Order = { id: number; piece: Buffer } | { id: number; action: "decode" | "drop" };
/** It has neither a photo nor a problem when the decoder failed for a reason of its own. */
export type Outcome = { id: number; photo?: CleanPhoto; problem?: Problem };

/** What the decoder prints before it ends itself. A message would not be sent in time. */
export const OUT_OF_ROOM = "out of room";
