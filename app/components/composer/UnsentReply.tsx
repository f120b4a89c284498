import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MessageFrame } from "@/components/cases/MessageFrame";
import { Tappable } from "@/components/common/Tappable";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { useLanguage } from "@/hooks/useRuntime";
import { useUnsentActions } from "@/hooks/useUnsent";
import { dayAndTime } from "@/lib/dates";
import type { Unsent } from "@/lib/outbox/views";
import { FailedActions } from "./FailedActions";
import { SendStatus } from "./SendStatus";
import { canRetry, wasSubmitted } from "./sendingWords";

/** A reply that the shop does not have, in the place and size that it will have once sent. */
export const UnsentReply = memo(function UnsentReply({ unsent }: { unsent: Unsent }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { retry } = useUnsentActions();
  const when = wasSubmitted(unsent) ? dayAndTime(unsent.createdAt, language) : t("sending.draftLabel");
  return (
    <MessageFrame
      author="customer"
      unsent
      caption={`${t("common.you")} · ${when}`}
      body={unsent.text}
      below={
        <>
          <View style={styles.status}>
            <SendStatus unsent={unsent} />
          </View>
          {unsent.state === "failed" && <FailedActions unsent={unsent} />}
        </>
      }
    >
      <PhotoGrid photos={unsent.photos} />
      {/* Over the bubble, since a button around it would hide its text and photos from a screen reader. */}
      {canRetry(unsent) && (
        <Tappable
          aria-label={t("sending.retryReply")}
          onPress={() => void retry(unsent.id)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </MessageFrame>
  );
});

const styles = StyleSheet.create({ status: { maxWidth: "88%" } });
