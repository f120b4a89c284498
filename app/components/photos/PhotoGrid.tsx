import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "@/constants/design";
import type { ShownPhoto } from "@/hooks/usePhotoUri";
import { PhotoTile } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";

const WIDEST = 288;

/** What a bubble has room for: 88% of the column, less its padding and edge. */
const widthIn = (windowWidth: number): number =>
  Math.min(WIDEST, Math.floor((windowWidth - 2 * space.gutter) * 0.88) - 28);

/** A message's photos. The size depends on their number alone, so nothing moves as they load or are sent. */
export function PhotoGrid({ photos }: { photos: ShownPhoto[] }): ReactElement | null {
  const [opened, setOpened] = useState<number | null>(null);
  const width = widthIn(useWindowDimensions().width);
  const total = photos.length;
  if (total === 0) return null;
  const columns = total === 4 ? 2 : Math.min(total, 3);
  const side = (width - space.xs * (columns - 1)) / columns;
  const size = { width: side, height: total === 1 ? side * 0.75 : side };
  return (
    // The spare point keeps a row whole where the tiles are rounded up to device pixels.
    <View style={[styles.grid, { width: width + 1 }]}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          number={index + 1}
          total={total}
          size={size}
          onOpen={() => setOpened(index)}
        />
      ))}
      {opened !== null && <PhotoViewer photos={photos} first={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
});
