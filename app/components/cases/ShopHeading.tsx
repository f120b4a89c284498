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
      <IconTile icon="storefront-outline" size={44} />
      <View style={styles.rest}>
        <View style={styles.shop}>
          <Text variant="header" heading={2} style={styles.name}>
            {shop.name}
          </Text>
          <Text variant="meta" style={styles.count}>
            {t("cases.count", { count })}
          </Text>
        </View>
        {shop.supportsNewCases && (
          <Button
            kind="link"
            small
            icon="add-circle-outline"
            label={t("cases.newCase")}
            aria-label={`${t("cases.newCase")}: ${shop.name}`}
            onPress={onNewCase}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.md, marginTop: space.md },
  // The button stands beside the name where there is room, and under it on a phone.
  rest: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md },
  shop: { flexDirection: "row", alignItems: "baseline", flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: space.sm },
  name: { flexShrink: 1 },
  count: { flexShrink: 0 },
  // The target keeps its full height by reaching over its neighbours.
  button: { maxWidth: "100%", marginVertical: -space.md, paddingHorizontal: 0 },
});
