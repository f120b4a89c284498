import { Directory, File, Paths } from "expo-file-system";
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

/** Where the picker puts its copies, and where Android's camera app writes. */
export const pickerFolder = (): Directory => new Directory(Paths.cache, "ImagePicker");

function leftByPicker(): File[] {
  const folder = pickerFolder();
  return folder.exists ? folder.list().filter((entry) => entry instanceof File) : [];
}

/** For a file of unknown type Android gives no copy but the user's own, which must be neither moved nor deleted. */
function photosOf({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, type, fileName }) => ({ uri: type === "image" ? uri : "", label: fileName ?? "" }));
}

/**
 * Opens the camera, or the library for up to `room` photos. The system's library picker needs no permission.
 * `noteOpen` stores whom the photos are for, in case the app is killed meanwhile.
 */
export async function pickPhotos(
  source: PhotoSource,
  room: number,
  noteOpen: () => Promise<void>,
): Promise<PickOutcome> {
  try {
    // What lies there after a kill must be from this pick.
    for (const file of leftByPicker()) file.delete();
    await noteOpen();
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

/**
 * What was picked while the system had killed the app behind the picker. Expo hands it over only if Android destroyed
 * the activity first and the process after. In the other cases the camera's file is still in the picker's folder.
 */
export async function pendingPhotos(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  if (result && "assets" in result) return photosOf(result);
  return leftByPicker().flatMap(({ uri, size }) => (size > 0 ? [{ uri, label: "" }] : []));
}
