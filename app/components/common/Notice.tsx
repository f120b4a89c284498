import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { radius, space, tones, type Tone } from "@/constants/design";
import { Announcement } from "./Announcement";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = { text: string; tone?: Tone; icon?: IconName; style?: StyleProp<ViewStyle> };

export function Notice({ text, tone = "info", icon, style }: Props): ReactElement {
  const { ink, fill, edge } = tones[tone];
  const urgent = tone === "danger";
  return (
    <Announcement
      text={text}
      urgent={urgent}
      style={[styles.notice, { backgroundColor: fill, borderColor: edge }, style]}
    >
      <Icon name={icon ?? (urgent ? "alert-circle-outline" : "information-circle-outline")} size={18} color={ink} />
      <Text variant="secondary" style={[styles.text, { color: ink }]}>
        {text}
      </Text>
    </Announcement>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  text: { flex: 1 },
});
