import { readableEmail } from "@complaint-tracker/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/Card";
import { IconTile } from "@/components/common/IconTile";
import { LanguageChips } from "@/components/common/LanguageChips";
import { Page, PageScroll } from "@/components/common/Page";
import { Text } from "@/components/common/Text";
import { Leaving } from "@/components/settings/Leaving";
import { Preferences } from "@/components/settings/Preferences";
import { SettingRow } from "@/components/settings/SettingRow";
import { space } from "@/constants/design";
import { useAccount } from "@/hooks/useAccount";
import { useLanguage } from "@/hooks/useRuntime";
import { useSupport } from "@/hooks/useSupport";
import type { ScreenProps } from "@/lib/navigation";

export default function Settings({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const { address } = useAccount();
  const { language, chooseLanguage } = useLanguage();
  const support = useSupport();

  return (
    <Page title={t("settings.title")} onBack={navigation.goBack}>
      <PageScroll overlap>
        <Card raised style={styles.identity}>
          <IconTile icon="person-outline" size={48} tone="accent" round />
          <View style={styles.address}>
            <Text variant="meta">{t("settings.signedInAs")}</Text>
            <Text variant="cardTitle" selectable>
              {readableEmail(address)}
            </Text>
          </View>
        </Card>
        <SettingRow icon="globe-outline" title={t("common.language")}>
          <LanguageChips value={language} onChange={chooseLanguage} />
        </SettingRow>
        <Preferences />

        <Text variant="title" heading={2} style={styles.section}>
          {t("settings.help")}
        </Text>
        <SettingRow icon="storefront-outline" title={t("settings.caseHelpTitle")} hint={t("settings.caseHelp")} />
        <SettingRow
          icon="help-buoy-outline"
          title={t("settings.appHelpTitle")}
          hint={support ? t("settings.appHelp", { address: support.address }) : t("settings.appHelpOffline")}
          onPress={support?.write}
        />

        <Text variant="title" heading={2} style={styles.section}>
          {t("settings.account")}
        </Text>
        <Leaving way="signOut" />
        <Leaving way="deleteSignIn" />
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center" },
  address: { flex: 1 },
  section: { marginTop: space.sm },
});
