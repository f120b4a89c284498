import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, DOUBLE_TAP_MS, shadows, sizes, space } from "@/constants/design";
import { Button } from "./Button";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

type Props = {
  icon: IconName;
  title: string;
  text?: string;
  danger?: boolean;
  /** Without one, the only button closes the dialog. */
  confirm?: { label: string; onPress: () => void; busy?: boolean };
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
};

/** Open for as long as it is rendered. */
export function Dialog({ icon, title, text, danger, confirm, cancelLabel, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // A button that destroys something may open under the second half of a double tap.
  const [tooSoon, setTooSoon] = useState(danger);
  useEffect(() => {
    const timer = setTimeout(() => setTooSoon(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={[
          styles.centre,
          { paddingTop: top + space.gutter, paddingBottom: bottom + space.gutter },
        ]}
      >
        <Card style={styles.dialog}>
          <View style={styles.heading}>
            <IconTile icon={icon} size={56} tone={danger ? "danger" : "info"} round />
            <Text variant="title" heading={2} centered>
              {title}
            </Text>
          </View>
          {text !== undefined && <Text centered>{text}</Text>}
          {children}
          <View style={styles.buttons}>
            <Button
              kind="outline"
              label={cancelLabel ?? t(confirm ? "common.cancel" : "common.close")}
              onPress={onClose}
              style={styles.button}
            />
            {confirm && (
              <Button kind={danger ? "danger" : "primary"} {...confirm} disabled={tooSoon} style={styles.button} />
            )}
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: space.gutter },
  dialog: { width: "100%", maxWidth: sizes.dialog, padding: space.section, ...shadows.dialog },
  heading: { alignItems: "center", gap: space.md },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.md, marginTop: space.sm },
  // Side by side and equal while both labels fit, one above the other when they do not.
  button: { flexGrow: 1, minWidth: "46%", maxWidth: "100%", paddingHorizontal: space.sm },
});
