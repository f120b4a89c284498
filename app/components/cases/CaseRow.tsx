import type { ListedCase } from "@complaint-tracker/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { cardStyles } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { colors, radius, space, tones } from "@/constants/design";
import { useLanguage } from "@/hooks/useRuntime";
import { dayAndTime } from "@/lib/dates";
import type { Unsent } from "@/lib/outbox/views";
import { StatusPill } from "./StatusPill";

type Props = { listed: ListedCase; unsent: Unsent[]; onOpen: () => void };

export function CaseRow({ listed, unsent, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { title, reference, status, updatedAt, unreadCount } = listed;
  const failed = unsent.filter(({ state }) => state === "failed").length;
  const { ink } = failed ? tones.danger : tones.warning;

  return (
    <Tappable onPress={onOpen} style={[cardStyles.card, styles.card]}>
      <View style={styles.top}>
        <View style={styles.titleLine}>
          {unreadCount > 0 && (
            <View role="img" aria-label={t("cases.unread", { count: unreadCount })} style={styles.dot} />
          )}
          <Text variant="cardTitle" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
        </View>
        <StatusPill status={status} />
      </View>
      <View style={styles.facts}>
        <Text variant="secondary" numberOfLines={1} style={styles.reference}>
          {reference}
        </Text>
        <Text variant="secondary">{dayAndTime(updatedAt, language)}</Text>
      </View>
      {unsent.length > 0 && (
        <View style={styles.unsent}>
          <Icon name={failed ? "alert-circle-outline" : "cloud-upload-outline"} size={16} color={ink} />
          <Text variant="secondary" weight="medium" style={[styles.fill, { color: ink }]}>
            {failed ? t("cases.failed", { count: failed }) : t("cases.waiting", { count: unsent.length })}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  titleLine: { flexDirection: "row", flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: space.sm },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.round, backgroundColor: colors.accent },
  facts: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.md },
  reference: { flexShrink: 1 },
  unsent: { flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1 },
});
