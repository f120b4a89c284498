import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmailForm } from "@/components/auth/EmailForm";
import { RingedMark } from "@/components/auth/RingedMark";
import { Headroom, SignInFrame } from "@/components/auth/SignInFrame";
import { LanguageChips } from "@/components/common/LanguageChips";
import { Text } from "@/components/common/Text";
import { space } from "@/constants/design";
import { useLanguage } from "@/hooks/useRuntime";

export default function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { language, chooseLanguage } = useLanguage();
  return (
    <SignInFrame>
      <View style={styles.languages}>
        <LanguageChips value={language} onChange={chooseLanguage} />
      </View>
      <View style={styles.middle}>
        <Headroom />
        <RingedMark size={108} />
        <View style={styles.intro}>
          <Text variant="display" heading={1} color="navy" centered>
            {t("common.appName")}
          </Text>
          <Text centered>{t("signIn.intro")}</Text>
        </View>
        <EmailForm />
        <Text variant="secondary" color="secondaryOnTint" centered>
          {t("signIn.emailHint")}
        </Text>
      </View>
      <Text variant="meta" color="secondaryOnTint" centered>
        {t("signIn.privacy")}
      </Text>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  languages: { alignItems: "flex-end" },
  middle: { flexGrow: 1, gap: space.gutter },
  intro: { gap: space.xs, marginBottom: space.sm },
});
