import type { PixelSize } from "@complaint-tracker/contract";

/** A picture that fills its parent, which carries the label. */
export type PictureProps = { uri: string; fit: "cover" | "contain"; onSize?: (size: PixelSize) => void };
