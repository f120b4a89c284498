import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { space } from "@/constants/design";
import { useUnsentActions } from "@/hooks/useUnsent";
import type { Unsent } from "@/lib/outbox/views";
import { CopyButton } from "./CopyButton";
import { canRetry } from "./sendingWords";

export function FailedActions({ unsent }: { unsent: Unsent }): ReactElement {
  const { t } = useTranslation();
  const { id, text, photos } = unsent;
  const { retry, remove, sendWithoutFailedPhotos } = useUnsentActions();
  const [removing, setRemoving] = useState(false);
  const retriable = canRetry(unsent);
  const unusable = photos.filter(({ fault }) => fault).length;
  const somethingLeft = text !== "" || unusable < photos.length;

  return (
    <View style={styles.actions}>
      {retriable && (
        <Button kind="link" small icon="refresh-outline" label={t("common.retry")} onPress={() => void retry(id)} />
      )}
      {text !== "" && <CopyButton text={text} />}
      <Button kind="link" small icon="trash-outline" label={t("sending.remove")} onPress={() => setRemoving(true)} />
      {retriable && unusable > 0 && somethingLeft && (
        <Button
          kind="link"
          small
          icon="send-outline"
          label={t("sending.withoutPhotos", { count: unusable })}
          onPress={() => void sendWithoutFailedPhotos(id)}
          style={styles.long}
        />
      )}
      {removing && (
        <Dialog
          danger
          icon="trash-outline"
          title={t("sending.removeTitle")}
          text={t("sending.removeText")}
          confirm={{ label: t("sending.remove"), onPress: () => void remove(id) }}
          onClose={() => setRemoving(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    alignSelf: "stretch",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    columnGap: space.xs,
  },
  long: { maxWidth: "100%" },
});
