import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { PhotoGrid } from "@/components/photos/PhotoGrid";
import { Translatable } from "@/components/translation/Translatable";
import { colors, space } from "@/constants/design";
import { useLanguage } from "@/hooks/useRuntime";
import type { TimelineEntry } from "@/lib/cases/timeline";
import { dayAndTime } from "@/lib/dates";
import { MessageFrame } from "./MessageFrame";
import { Milestone } from "./Milestone";

type Props = { entry: TimelineEntry; shopName: string };

/** Entries are made anew whenever the history changes, so they are compared by content. */
const sameContent = (one: Props, other: Props): boolean => JSON.stringify(one) === JSON.stringify(other);

export const TimelineItem = memo(function TimelineItem({ entry, shopName }: Props): ReactElement {
  const { t } = useTranslation();
  const time = dayAndTime(entry.at, useLanguage().language);

  if (entry.kind === "filed") return <Milestone title={t("cases.filed")} time={time} current={entry.current} />;
  if (entry.kind === "status") {
    const title = t("cases.statusChanged", { status: t(`common.status.${entry.event.to}`) });
    return <Milestone title={title} time={time} note={entry.event.note} current={entry.current} />;
  }

  const { message, photos } = entry;
  const { author, body, language } = message;
  const own = author === "customer";
  const sent = (
    <View style={styles.sent}>
      <Icon name="checkmark-done-outline" size={14} color={colors.secondary} />
      <Text variant="meta">{t("cases.sent")}</Text>
    </View>
  );
  return (
    <MessageFrame
      author={author}
      caption={`${own ? t("common.you") : shopName} · ${time}`}
      body={body}
      language={language}
      below={own && sent}
    >
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      {!own && body !== "" && <Translatable message={message} />}
    </MessageFrame>
  );
}, sameContent);

const styles = StyleSheet.create({ sent: { flexDirection: "row", alignItems: "center", gap: space.xs } });
