import type { PickedPhoto } from "@/lib/outbox/photoFiles";

export type PhotoSource = "camera" | "library";

export type PickProblem = "denied" | "no_camera" | "disk_full" | "failed";

/** Cancelling gives no photos and no problem. */
export type PickOutcome = { photos: PickedPhoto[]; problem?: PickProblem };
