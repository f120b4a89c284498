import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { PictureProps } from "./pictureProps";

export function Picture({ uri, fit, onSize }: PictureProps): ReactElement {
  return (
    <Image
      testID="picture"
      source={uri}
      contentFit={fit}
      cachePolicy="memory"
      // A whole photo can be zoomed, so it keeps every pixel.
      allowDownscaling={fit === "cover"}
      onLoad={({ source }) => onSize?.(source)}
      style={StyleSheet.absoluteFill}
    />
  );
}
