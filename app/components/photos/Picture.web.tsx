import type { ReactElement } from "react";
import type { PictureProps } from "./pictureProps";

/** A plain image is drawn in the frame that mounts it, where the libraries' own first draw a blank. */
export function Picture({ uri, fit, onSize }: PictureProps): ReactElement {
  return (
    <img
      data-testid="picture"
      alt=""
      src={uri}
      draggable={false}
      onLoad={({ currentTarget }) =>
        onSize?.({ width: currentTarget.naturalWidth, height: currentTarget.naturalHeight })
      }
      style={{ position: "absolute", inset: 0, width: "100%", height: "100%", objectFit: fit }}
    />
  );
}
