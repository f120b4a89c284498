import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Mark } from "@/components/common/Mark";
import { gradients, radius, shadows, space } from "@/constants/design";

export function RingedMark({ size }: { size: number }): ReactElement {
  return (
    <LinearGradient colors={gradients.ring} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.ring}>
      <Mark size={size - 2 * space.xs} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", padding: space.xs, borderRadius: radius.round, ...shadows.raised },
});
