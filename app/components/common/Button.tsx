import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, sizes, space } from "@/constants/design";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";
import { Text } from "./Text";

const KINDS = {
  primary: { ink: "onNavy", box: { backgroundColor: colors.navy } },
  signIn: { ink: "onNavy", box: { backgroundColor: colors.signInButton, borderRadius: radius.round } },
  danger: { ink: "onNavy", box: { backgroundColor: colors.danger } },
  outline: { ink: "link", box: { borderWidth: 1, borderColor: colors.link } },
  link: { ink: "link", box: { paddingHorizontal: space.xs } },
  linkOnNavy: { ink: "onNavy", box: { paddingHorizontal: space.xs } },
} as const;

type Props = Omit<TappableProps, "children"> & {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  small?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
};

export function Button({ label, kind = "primary", icon, small, busy, onPress, style, ...rest }: Props): ReactElement {
  const { ink, box } = KINDS[kind];
  return (
    <Tappable
      aria-busy={busy}
      {...rest}
      onPress={busy ? undefined : onPress}
      style={[styles.button, small ? styles.small : styles.large, box, style]}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={small ? 16 : 20} color={colors[ink]} />}
      <Text variant={small ? "secondary" : "cardTitle"} weight="semibold" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  large: { minHeight: sizes.control, gap: space.sm, paddingHorizontal: space.gutter },
  small: { gap: 6, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
