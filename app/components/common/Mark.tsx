import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import mark from "@/assets/mark.png";
import { colors, radius } from "@/constants/design";

/** The app's mark on a white disc. */
export function Mark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Image source={mark} style={{ width: size * 0.64, height: size * 0.64 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.round, backgroundColor: colors.card },
});
