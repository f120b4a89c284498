import type { Shop } from "@complaint-tracker/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { IconTile } from "@/components/common/IconTile";
import { Text } from "@/components/common/Text";
import { space } from "@/constants/design";

type Props = { shop: Shop; count: number; onNewCase: () => void };

export function ShopHeading({ shop, count, onNewCase }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <View style={styles.shop}>
        <IconTile icon="storefront-outline" />
        <View style={styles.words}>
          <Text variant="cardTitle" heading={2}>
            {shop.name}
          </Text>
          <Text variant="meta">{t("cases.count", { count })}</Text>
        </View>
      </View>
      {shop.supportsNewCases && (
        <Button
          kind="outline"
          small
          icon="add-outline"
          label={t("cases.newCase")}
          aria-label={`${t("cases.newCase")}: ${shop.name}`}
          onPress={onNewCase}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm, marginTop: space.sm },
  shop: { flexDirection: "row", alignItems: "center", flexGrow: 1000, flexShrink: 1, flexBasis: 220, gap: space.md },
  words: { flex: 1 },
  // Beside the name it keeps its own width, and on a line of its own it fills the line.
  button: { flexGrow: 1, maxWidth: "100%" },
});
