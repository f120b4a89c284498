import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, space } from "@/constants/design";
import { IconButton } from "./IconButton";
import { Mark } from "./Mark";
import { Text } from "./Text";
import { useColumnStyle } from "./useColumnStyle";

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** Without it, the app's mark stands first. */
  onBack?: () => void;
  actions?: ReactNode;
};

export function Header({ title, subtitle, onBack, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const column = useColumnStyle();
  return (
    <View role="banner" style={[styles.band, { paddingTop: top }]}>
      <View style={[column, styles.bar]}>
        {onBack ? (
          <IconButton kind="onNavy" icon="arrow-back-outline" label={t("common.back")} onPress={onBack} />
        ) : (
          <Mark size={sizes.target} />
        )}
        <View style={styles.titles}>
          <Text variant="header" color="onNavy" heading={1} numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="meta" color="secondaryOnNavy" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.navy },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: sizes.header,
    paddingVertical: space.sm,
  },
  titles: { flex: 1, marginLeft: space.xs },
});
