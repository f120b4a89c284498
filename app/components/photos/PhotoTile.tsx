import type { PixelSize } from "@complaint-tracker/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { colors, radius, space } from "@/constants/design";
import { usePhotoUri, type ShownPhoto } from "@/hooks/usePhotoUri";
import { Picture } from "./Picture";

type Props = { photo: ShownPhoto; number: number; total: number; size: PixelSize; onOpen: () => void };

export function PhotoTile({ photo, number, total, size, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { uri, failed } = usePhotoUri(photo, "thumbnail");
  const compressing = photo.state === "compressing";
  const unusable = photo.state === "failed";
  const label = compressing ? "preparing" : unusable ? "unusable" : failed && !uri ? "notLoaded" : "numbered";

  function content(): ReactElement {
    if (uri) return <Picture uri={uri} fit="cover" />;
    if (unusable) return <Icon name="image-outline" size={28} color={colors.secondaryOnTint} />;
    if (failed) return <Icon name="cloud-offline-outline" size={28} color={colors.secondaryOnTint} />;
    return <ActivityIndicator color={colors.link} aria-hidden />;
  }

  return (
    <Tappable
      aria-label={t(`photos.${label}`, { number, total })}
      aria-busy={compressing}
      onPress={onOpen}
      style={[styles.tile, size]}
    >
      {content()}
      {unusable && (
        <View style={styles.badge}>
          <Icon name="alert-outline" size={16} color={colors.onNavy} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.thumbnail,
    backgroundColor: colors.hairline,
  },
  badge: {
    position: "absolute",
    top: space.xs,
    right: space.xs,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
});
