import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, cardStyles } from "@/components/common/Card";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { colors, space } from "@/constants/design";
import type { Unsent } from "@/lib/outbox/views";
import { FailedActions } from "./FailedActions";
import { SendStatus } from "./SendStatus";

type Props = { unsent: Unsent; onOpen?: () => void };

/** In the case list: a new case on its way, which opens, or text that has no case to be shown in, and is shown whole. */
export function UnsentRow({ unsent, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { newCase, text, photos, state } = unsent;
  const title = newCase
    ? [t("sending.newCase"), newCase.product.trim()].filter(Boolean).join(": ")
    : t("sending.unfiledReply");

  if (onOpen) {
    return (
      <Tappable testID="unsent-row" onPress={onOpen} style={[cardStyles.card, styles.card]}>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text numberOfLines={2}>{text}</Text>
        {photos.length > 0 && <Text variant="secondary">{t("sending.photoCount", { count: photos.length })}</Text>}
        <SendStatus unsent={unsent} />
      </Tappable>
    );
  }
  return (
    <Card testID="unsent-row" style={[styles.card, state === "failed" && styles.withActions]}>
      <Text variant="cardTitle" heading={2}>
        {title}
      </Text>
      {text !== "" && <Text selectable>{text}</Text>}
      <PhotoGrid photos={photos} />
      <SendStatus unsent={unsent} />
      {state === "failed" && <FailedActions unsent={unsent} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, borderWidth: 1.5, borderStyle: "dashed", borderColor: colors.fieldEdge },
  withActions: { paddingBottom: space.xs },
});
