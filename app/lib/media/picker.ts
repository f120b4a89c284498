import { File } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";
import type { PickedPhoto } from "@/lib/outbox/photoFiles";
import { diskIsFull } from "./diskSpace";
import type { PhotoSource, PickOutcome, PickProblem } from "./pickOutcome";

// Below quality 1 the picker decodes every photo at full size, to compress what will be compressed again.
const UNTOUCHED: ImagePickerOptions = { mediaTypes: "images", quality: 1 };

const PROBLEMS: Record<string, PickProblem | undefined> = {
  ERR_USER_REJECTED_PERMISSIONS: "denied",
  ERR_MISSING_CAMERA_PERMISSION: "denied",
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: "no_camera",
};

/** For a file of unknown type Android gives no copy but the user's own, which must be neither moved nor deleted. */
function photosOf({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, type, fileName }) => ({ uri: type === "image" ? uri : "", label: fileName ?? "" }));
}

/** Opens the camera, or the library for up to `room` photos. The system's library picker needs no permission. */
export async function pickPhotos(source: PhotoSource, room: number): Promise<PickOutcome> {
  try {
    if (source === "library") {
      const several = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: room };
      return { photos: photosOf(await launchImageLibraryAsync({ ...UNTOUCHED, ...several })) };
    }
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? { photos: photosOf(await launchCameraAsync(UNTOUCHED)) } : { photos: [], problem: "denied" };
  } catch (error) {
    const { code = "" } = error as { code?: string };
    return { photos: [], problem: PROBLEMS[code] ?? (diskIsFull() ? "disk_full" : "failed") };
  }
}

/** Deletes the picker's copies of photos that were not taken into a draft. */
export function discardPicked(photos: PickedPhoto[]): void {
  for (const file of photos.flatMap(({ uri }) => (uri ? [new File(uri)] : []))) if (file.exists) file.delete();
}

/** What was picked while Android had killed the app behind the picker. It is handed over once. */
export async function pendingPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? photosOf(result) : [];
}
