import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, radius, shadows, space } from "@/constants/design";

type Props = ViewProps & { raised?: boolean };

export function Card({ raised, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[cardStyles.card, raised && shadows.raised, style]} />;
}

export const cardStyles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
