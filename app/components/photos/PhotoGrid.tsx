import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/design";
import type { ShownPhoto } from "@/hooks/usePhotoUri";
import { PhotoTile } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";

/** What a bubble has room for on a 320 screen. */
const WIDTH = 224;

/** A message's photos. The size depends on their number alone, so nothing moves as they load or are sent. */
export function PhotoGrid({ photos }: { photos: ShownPhoto[] }): ReactElement | null {
  const [opened, setOpened] = useState<number | null>(null);
  const total = photos.length;
  if (total === 0) return null;
  const columns = total === 4 ? 2 : Math.min(total, 3);
  const side = (WIDTH - space.xs * (columns - 1)) / columns;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoTile key={photo.id} photo={photo} number={index + 1} total={total} side={side} onOpen={() => setOpened(index)} />
      ))}
      {opened !== null && <PhotoViewer photos={photos} first={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The spare point keeps a row whole where the tiles are rounded up to device pixels.
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.xs, width: WIDTH + 1 },
});
