import { PHOTO_LIMITS } from "@complaint-tracker/contract";
import { Paths } from "expo-file-system";

/** Asked after a write has failed, since iOS words that error in the user's language and gives it no code. */
export function diskIsFull(): boolean {
  return Paths.availableDiskSpace < 2 * PHOTO_LIMITS.bytes;
}
