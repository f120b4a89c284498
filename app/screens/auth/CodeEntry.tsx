import { readableEmail } from "@complaint-tracker/contract";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { CodeForm } from "@/components/auth/CodeForm";
import { CodeHelp } from "@/components/auth/CodeHelp";
import { EmailSuggestion } from "@/components/auth/EmailSuggestion";
import { RingedMark } from "@/components/auth/RingedMark";
import { Headroom, SignInFrame, useIsWide } from "@/components/auth/SignInFrame";
import { Button } from "@/components/common/Button";
import { cardStyles } from "@/components/common/Card";
import { Text } from "@/components/common/Text";
import { space } from "@/constants/design";
import { useRuntime } from "@/hooks/useRuntime";

export default function CodeEntry(): ReactElement | null {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { store, drop } = useRuntime().pendingCodes;
  const pending = useStore(store, (state) => state.pending);
  const address = pending?.address;

  useEffect(() => {
    if (Platform.OS !== "android" || !address) return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      drop(address);
      return true;
    });
    return () => back.remove();
  }, [address, drop]);

  if (!pending) return null;
  return (
    <SignInFrame>
      <View style={styles.middle}>
        <Headroom />
        <RingedMark size={72} />
        <View style={[!wide && [cardStyles.card, styles.card], styles.form]}>
          <View style={styles.intro}>
            <Text variant="title" heading={1} color="navy" centered>
              {t("signIn.codeTitle")}
            </Text>
            <Text centered>
              {t("signIn.sentTo")}
              {"\n"}
              <Text weight="bold" color="strong">
                {readableEmail(pending.address)}
              </Text>
            </Text>
            <EmailSuggestion typed={pending.address} onAccept={drop} />
          </View>
          <CodeForm pending={pending} />
          <Button
            kind="link"
            small
            icon="create-outline"
            label={t("signIn.changeEmail")}
            onPress={() => drop(pending.address)}
          />
        </View>
        <CodeHelp />
      </View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, gap: space.gutter },
  card: { padding: space.section, paddingBottom: space.sm },
  form: { gap: space.xs },
  intro: { gap: space.xs, marginBottom: space.md },
});
