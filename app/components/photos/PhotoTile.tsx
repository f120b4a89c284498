import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { colors, radius } from "@/constants/design";
import { usePhotoUri, type ShownPhoto } from "@/hooks/usePhotoUri";
import { Picture } from "./Picture";

type Props = { photo: ShownPhoto; number: number; total: number; side: number; onOpen: () => void };

export function PhotoTile({ photo, number, total, side, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { uri, failed } = usePhotoUri(photo, "thumbnail");
  const compressing = photo.state === "compressing";
  const unusable = photo.state === "failed";

  function content(): ReactElement {
    if (unusable) return <Icon name="alert-circle-outline" size={28} color={colors.dangerStrong} />;
    if (uri) return <Picture uri={uri} fit="cover" />;
    if (failed) return <Icon name="cloud-offline-outline" size={28} color={colors.secondaryOnTint} />;
    return <ActivityIndicator color={colors.link} aria-hidden />;
  }

  return (
    <Tappable
      aria-label={t(`photos.${compressing ? "preparing" : unusable ? "unusable" : "numbered"}`, { number, total })}
      aria-busy={compressing}
      disabled={unusable}
      onPress={onOpen}
      style={[styles.tile, unusable && styles.unusable, { width: side, height: side }]}
    >
      {content()}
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
  unusable: { backgroundColor: colors.dangerTint },
});
