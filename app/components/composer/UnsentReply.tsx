import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MessageFrame } from "@/components/cases/MessageFrame";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { useLanguage } from "@/hooks/useRuntime";
import { dayAndTime } from "@/lib/dates";
import type { Unsent } from "@/lib/outbox/views";
import { FailedActions } from "./FailedActions";
import { SendStatus } from "./SendStatus";
import { wasSubmitted } from "./sendingWords";

/** A reply that the shop does not have, in the place and size that it will have once sent. */
export const UnsentReply = memo(function UnsentReply({ unsent }: { unsent: Unsent }): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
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
    </MessageFrame>
  );
});

const styles = StyleSheet.create({ status: { maxWidth: "88%" } });
