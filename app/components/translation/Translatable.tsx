import type { Message } from "@complaint-tracker/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/common/Button";
import { FieldError } from "@/components/common/FieldError";
import { Notice } from "@/components/common/Notice";
import { space } from "@/constants/design";
import { useOnline } from "@/hooks/useRuntime";
import { useMessageTranslations } from "@/hooks/useTranslations";
import { LanguageDialog } from "./LanguageDialog";
import { TranslatedText } from "./TranslatedText";

/** The Translate action of a shop's message, and what came of it. */
export function Translatable({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { cachedTargets, request } = useMessageTranslations(message);
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      {request.isSuccess &&
        (request.data.detectedLanguage === request.variables ? (
          <Notice text={t("translation.sameLanguage")} />
        ) : (
          <TranslatedText text={request.data.text} target={request.variables} />
        ))}
      {request.isError && <FieldError text={t("translation.unavailable")} />}
      {(online || cachedTargets.length > 0) && (
        <Button
          kind="link"
          small
          icon="language-outline"
          label={t(request.isPending ? "translation.working" : "translation.translate")}
          busy={request.isPending}
          onPress={() => setChoosing(true)}
          style={styles.action}
        />
      )}
      {choosing && (
        <LanguageDialog
          title={t("translation.title")}
          action={t("translation.translate")}
          only={online || cachedTargets.length === 0 ? undefined : cachedTargets}
          initial={request.isError ? request.variables : undefined}
          onChoose={request.mutate}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The target keeps its full height by reaching into the bubble's padding.
  action: { alignSelf: "flex-start", marginTop: -space.sm, marginBottom: -space.md, paddingHorizontal: 0 },
});
