import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius } from "@/constants/design";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

const KINDS = {
  tinted: { ink: colors.link, fill: colors.navyTint },
  primary: { ink: colors.onNavy, fill: colors.navy },
  onNavy: { ink: colors.onNavy, fill: colors.discOnNavy },
} as const;

type Props = Omit<TappableProps, "children"> & {
  icon: IconName;
  label: string;
  kind?: keyof typeof KINDS;
  busy?: boolean;
};

export function IconButton({ icon, label, kind = "tinted", busy, style, ...rest }: Props): ReactElement {
  const { ink, fill } = KINDS[kind];
  return (
    <Tappable aria-label={label} aria-busy={busy} {...rest} style={[styles.disc, { backgroundColor: fill }, style]}>
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : <Icon name={icon} size={22} color={ink} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.round },
});
