import type { Case } from "@complaint-tracker/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { colors, space } from "@/constants/design";
import { useLanguage } from "@/hooks/useRuntime";
import { calendarDay } from "@/lib/dates";
import { StatusPill } from "./StatusPill";

/** A case that is still in the outbox has only a product and a date. */
type Props = { shopName: string | undefined; facts: Pick<Case, "product" | "purchaseDate"> & Partial<Case> };

export function CaseFacts({ shopName, facts }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { title, status, reference, product, purchaseDate, description } = facts;
  const cells = [
    [t("cases.shop"), shopName],
    [t("cases.reference"), reference ?? "–"],
    [t("cases.product"), product],
    [t("cases.purchaseDate"), purchaseDate && calendarDay(purchaseDate, language)],
  ];

  return (
    <Card raised>
      <View style={styles.top}>
        <Text variant="header" heading={2} style={styles.title}>
          {title ?? t("newCase.title")}
        </Text>
        <StatusPill status={status} />
      </View>
      <View style={styles.cells}>
        {cells.map(([label, value]) => (
          <View key={label} style={styles.cell}>
            <Text variant="meta">{label}</Text>
            <Text
              selectable
              variant="fact"
              weight={value ? "semibold" : "regular"}
              color={value ? "strong" : "secondary"}
            >
              {value || t("cases.notGiven")}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.description}>
        {description !== undefined && <Text variant="meta">{t("cases.description")}</Text>}
        <Text selectable variant="fact">
          {description ?? t("cases.notFiledHint")}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  cells: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: "40%" },
  description: { gap: 2, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
});
