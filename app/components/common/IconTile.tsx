import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, tones, type Tone } from "@/constants/design";
import { Icon, type IconName } from "./Icon";

type Props = { icon: IconName; size?: number; tone?: Tone; round?: boolean };

export function IconTile({ icon, size = 36, tone = "info", round }: Props): ReactElement {
  const { ink, fill } = tones[tone];
  return (
    <View style={[styles.tile, round && styles.round, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: radius.bubble },
  round: { borderRadius: radius.round },
});
