import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Announcement } from "@/components/common/Announcement";
import { Text } from "@/components/common/Text";
import { colors, space } from "@/constants/design";
import { RIGHT_TO_LEFT } from "@/constants/languages";
import { ownName } from "@/lib/languageNames";

export function TranslatedText({ text, target }: { text: string; target: string }): ReactElement {
  const { t } = useTranslation();
  const label = `${t("translation.machineMade")} · ${ownName(target)}`;
  return (
    <Announcement text={label} style={styles.block}>
      <Text variant="meta" weight="semibold" color="accentStrong">
        {label}
      </Text>
      <Text selectable lang={target} style={RIGHT_TO_LEFT.includes(target) && styles.rightToLeft}>
        {text}
      </Text>
    </Announcement>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: 2,
    marginVertical: space.xs,
    paddingLeft: space.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  rightToLeft: { writingDirection: "rtl", textAlign: "right" },
});
