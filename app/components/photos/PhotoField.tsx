import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { colors, radius, space } from "@/constants/design";
import type { Draft } from "@/hooks/useDraft";
import type { PhotoPicker } from "@/hooks/usePhotoPicker";
import { PhotoCount } from "./PhotoCount";
import { PickNotices } from "./PickNotices";
import { PHOTO_SOURCES } from "./photoSources";
import { REMOVE_OVERHANG, StagedPhotos } from "./StagedPhotos";

const SIDE = 90;

type Props = { label: string; draft: Draft; picker: PhotoPicker };

/** A form's photos: a grid of squares that ends in the two ways to add one. */
export function PhotoField({ label, draft, picker }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="secondary" weight="semibold" color="body">
          {label}
        </Text>
        <PhotoCount attached={draft.photos.length} />
      </View>
      <View style={styles.grid}>
        <StagedPhotos photos={draft.photos} side={SIDE} onRemove={draft.removePhoto} />
        <View style={styles.grid}>
          {PHOTO_SOURCES.map(({ source, icon }) => (
            <Tappable
              key={source}
              aria-busy={picker.picking === source}
              onPress={() => void picker.pick(source)}
              style={styles.add}
            >
              {picker.picking === source ? (
                <ActivityIndicator color={colors.link} aria-hidden />
              ) : (
                <Icon name={icon} size={24} />
              )}
              <Text variant="meta" weight="semibold" color="link">
                {t(`photos.${source}`)}
              </Text>
            </Tappable>
          ))}
        </View>
      </View>
      <PickNotices draft={draft} picker={picker} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: REMOVE_OVERHANG },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  grid: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: space.md },
  add: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    minWidth: SIDE,
    minHeight: SIDE,
    padding: space.sm,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.fieldEdge,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.field,
  },
});
