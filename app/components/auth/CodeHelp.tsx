import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { colors, radius, space } from "@/constants/design";
import { useSupport } from "@/hooks/useSupport";

export function CodeHelp(): ReactElement {
  const { t } = useTranslation();
  const support = useSupport();
  return (
    <View style={styles.box}>
      <Text weight="semibold" color="navy" heading={2}>
        {t("signIn.helpTitle")}
      </Text>
      <Text variant="secondary" color="body">
        {t("signIn.helpSpam")}
      </Text>
      {support && (
        <Tappable role="link" onPress={support.write} style={styles.support}>
          <Text variant="secondary" color="body">
            {t("signIn.helpSupport")}{" "}
            <Text variant="secondary" weight="semibold" color="link" style={styles.address}>
              {support.address}
            </Text>
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: space.xs,
    padding: space.gutter,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.navy,
    borderRadius: radius.field,
    backgroundColor: colors.navyTint,
  },
  support: { justifyContent: "center", marginBottom: -space.sm },
  address: { textDecorationLine: "underline" },
});
