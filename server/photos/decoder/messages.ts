import type { Problem } from "@complaint-tracker/contract";
import type { CleanPhoto } from "../reencode";

/** How far the decoder's resident memory may rise. With what receiving takes, a burst stays under 500 MB. */
export const DECODER_MEGABYTES = 380;

/** A file comes in pieces, and then the word to decode or to drop it. */
export type Order = { id: number; piece: Buffer } | { id: number; action: "decode" | "drop" };
/** A problem is the file's fault, and an error is the decoder's own. */
export type Outcome = { id: number } & ({ photo: CleanPhoto } | { problem: Problem } | { error: unknown });

/** What the decoder prints before it ends itself. A message would not be sent in time. */
export const OUT_OF_ROOM = "out of room";
