import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { colors, DOUBLE_TAP_MS, radius } from "@/constants/design";
import type { LocalPhoto } from "@/lib/outbox/views";
import { PhotoTile } from "./PhotoTile";
import { PhotoViewer } from "./PhotoViewer";

type Props = { photos: LocalPhoto[]; side: number; onRemove: (photoId: string) => void };

/** The next photo slides into a removed one's place, where the second half of a double tap would remove it too. */
function firstTapFilter(): (place: number) => boolean {
  let last = { place: -1, at: 0 };
  return (place) => {
    const before = last;
    last = { place, at: performance.now() };
    return place !== before.place || last.at - before.at > DOUBLE_TAP_MS;
  };
}

/** A draft's photos, as tiles for the parent to lay out. */
export function StagedPhotos({ photos, side, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number | null>(null);
  const [isFirstTap] = useState(firstTapFilter);
  return (
    <>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <PhotoTile
            photo={photo}
            number={index + 1}
            total={photos.length}
            size={{ width: side, height: side }}
            onOpen={() => setOpened(index)}
          />
          <Tappable
            aria-label={t("photos.remove", { number: index + 1 })}
            onPress={() => isFirstTap(index) && onRemove(photo.id)}
            style={styles.remove}
          >
            <View style={styles.disc}>
              <Icon name="close-outline" size={16} color={colors.onNavy} />
            </View>
          </Tappable>
        </View>
      ))}
      {opened !== null && <PhotoViewer photos={photos} first={opened} onClose={() => setOpened(null)} />}
    </>
  );
}

/** How far the remove button reaches out of its tile. The parent leaves that much room. */
export const REMOVE_OVERHANG = 10;

const styles = StyleSheet.create({
  remove: { position: "absolute", top: -REMOVE_OVERHANG, right: -REMOVE_OVERHANG, alignItems: "flex-end", padding: 4 },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: 26,
    height: 26,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.round,
    backgroundColor: colors.navy,
  },
});
