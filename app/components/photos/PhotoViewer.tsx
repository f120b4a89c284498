import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Modal, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Announcement } from "@/components/common/Announcement";
import { Button } from "@/components/common/Button";
import type { IconName } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { colors, radius, space } from "@/constants/design";
import { usePhotoUri, type ShownPhoto } from "@/hooks/usePhotoUri";
import { createStage, type StageView } from "./stage";
import { useViewerKeys } from "./useViewerKeys";
import { ViewerPage } from "./ViewerPage";
import { MAX_ZOOM, ZOOM_STEP } from "./zoom";

type Props = { photos: ShownPhoto[]; first: number; onClose: () => void };

/** Full screen, for as long as it is rendered. Every gesture has a button too. */
export function PhotoViewer({ photos: given, first, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // A photo that leaves a draft while the viewer is open must not shift the pages.
  const [opened] = useState(given);
  const photos = opened.map(
    (photo) => given.find(({ id }) => id === photo.id) ?? { ...photo, state: "failed" as const },
  );
  const total = photos.length;
  const [{ index, scale }, setView] = useState<StageView>({ index: first, scale: 1 });
  const [stage] = useState(() => createStage(total, first, setView));
  useEffect(() => stage.setFrame({ width, height }), [stage, width, height]);
  useViewerKeys(stage, scale > 1);
  const current = usePhotoUri(photos[index] as ShownPhoto, "full");

  const { page, x, y, scale: zoom } = stage.motion;
  const pose = { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  const strip = { transform: [{ translateX: page.interpolate({ inputRange: [0, 1], outputRange: [0, -width] }) }] };
  const labelOf = (at: number): string => t("photos.numbered", { number: at + 1, total });
  // Not `disabled`, which would drop the keyboard's focus out of the viewer.
  const control = (icon: IconName, label: string, onPress: () => void, spent: boolean): ReactElement => (
    <IconButton kind="onNavy" icon={icon} label={label} onPress={onPress} style={spent && styles.spent} />
  );

  return (
    <Modal
      supportedOrientations={["portrait", "landscape"]}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={labelOf(index)}
      onRequestClose={onClose}
    >
      <View testID="photo-stage" style={styles.stage} {...stage.handlers}>
        <Animated.View style={[styles.strip, strip]}>
          {photos.map(
            (photo, at) =>
              Math.abs(at - index) <= 1 && (
                <Animated.View key={photo.id} style={[styles.page, { width, left: at * width }, at === index && pose]}>
                  <ViewerPage
                    photo={photo}
                    label={labelOf(at)}
                    inView={at === index}
                    onSize={(size) => stage.setPhotoSize(at, size)}
                  />
                </Animated.View>
              ),
          )}
        </Animated.View>
      </View>
      <View style={[styles.overlay, insets]}>
        <View style={styles.top}>
          <Announcement text={labelOf(index)} style={[styles.island, styles.counter]}>
            <Text variant="secondary" weight="semibold" color="onNavy">
              {labelOf(index)}
            </Text>
          </Announcement>
          <View style={styles.island}>{control("close-outline", t("common.close"), onClose, false)}</View>
        </View>
        {current.failed && (
          <Announcement text={t("photos.viewer.unavailable")} style={styles.failure}>
            <Text variant="secondary" color="onNavy" centered>
              {t("photos.viewer.unavailable")}
            </Text>
            <Button kind="linkOnNavy" small icon="refresh-outline" label={t("common.retry")} onPress={current.retry} />
          </Announcement>
        )}
        <View style={styles.island}>
          {total > 1 && control("chevron-back-outline", t("photos.viewer.previous"), () => stage.turn(-1), index === 0)}
          {control("remove-outline", t("photos.viewer.zoomOut"), () => stage.zoom(1 / ZOOM_STEP), scale === 1)}
          {control("add-outline", t("photos.viewer.zoomIn"), () => stage.zoom(ZOOM_STEP), scale === MAX_ZOOM)}
          {total > 1 &&
            control("chevron-forward-outline", t("photos.viewer.next"), () => stage.turn(1), index === total - 1)}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: colors.viewer,
    ...Platform.select({ web: { touchAction: "none", userSelect: "none" } }),
  },
  strip: { flex: 1, pointerEvents: "none" },
  page: { position: "absolute", top: 0, bottom: 0 },
  overlay: {
    position: "absolute",
    alignItems: "center",
    gap: space.md,
    padding: space.gutter,
    paddingTop: space.md,
    pointerEvents: "box-none",
  },
  top: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    alignSelf: "stretch",
    gap: space.sm,
    marginBottom: "auto",
    pointerEvents: "box-none",
  },
  island: {
    flexDirection: "row",
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.navy,
  },
  counter: { flexShrink: 1, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  failure: { padding: space.md, paddingBottom: 0, borderRadius: radius.card, backgroundColor: colors.navy },
  spent: { opacity: 0.4 },
});
