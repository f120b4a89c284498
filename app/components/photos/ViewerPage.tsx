import type { PixelSize } from "@complaint-tracker/contract";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { colors } from "@/constants/design";
import { usePhotoUri, type ShownPhoto } from "@/hooks/usePhotoUri";
import { Picture } from "./Picture";

type Props = { photo: ShownPhoto; label: string; inView: boolean; onSize: (size: PixelSize) => void };

/** The thumbnail stands in until the whole photo has come. */
export function ViewerPage({ photo, label, inView, onSize }: Props): ReactElement {
  const thumbnail = usePhotoUri(photo, "thumbnail");
  const full = usePhotoUri(photo, "full");
  const uri = full.uri ?? thumbnail.uri;
  return (
    <View role="img" aria-label={label} aria-hidden={!inView} accessible style={styles.page}>
      {uri && <Picture uri={uri} fit="contain" onSize={onSize} />}
      {!uri && photo.state === "failed" && <Icon name="image-outline" size={64} color={colors.secondaryOnNavy} />}
      {!full.uri && !full.failed && photo.state !== "failed" && (
        <ActivityIndicator size="large" color={colors.onNavy} aria-hidden />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, alignItems: "center", justifyContent: "center" } });
