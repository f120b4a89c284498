import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StateCard } from "@/components/common/StateCard";
import { SignInFrame } from "./SignInFrame";

type Props = { cause: "unreadable" | "insecure"; onRetry: () => void };

/** Shown in place of Welcome, since storage that cannot be read does not mean that nobody is signed in. */
export function CannotStart({ cause, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SignInFrame>
      <View style={styles.middle}>
        <StateCard
          icon="alert-circle-outline"
          title={t(`signIn.${cause}.title`)}
          hint={t(`signIn.${cause}.hint`)}
          onRetry={cause === "unreadable" ? onRetry : undefined}
        />
      </View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: "center" } });
