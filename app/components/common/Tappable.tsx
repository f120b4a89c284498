import type { ReactElement } from "react";
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { opacity, sizes } from "@/constants/design";

export type TappableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Anything that can be pressed: a button by role, large enough for a thumb, dimmed under it. */
export function Tappable({ style, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
