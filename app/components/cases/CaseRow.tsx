import type { ListedCase } from "@complaint-tracker/contract";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { cardStyles } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { colors, radius, space, tones } from "@/constants/design";
import { useLanguage } from "@/hooks/useRuntime";
import { dayAndTime } from "@/lib/dates";
import { StatusPill } from "./StatusPill";

type Props = {
  listed: ListedCase;
  /** How many replies the shop does not have, and how many of those have failed. */
  unsent: number;
  failed: number;
  onOpen: (caseId: string) => void;
};

export const CaseRow = memo(function CaseRow({ listed, unsent, failed, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { id, title, reference, status, updatedAt, unreadCount } = listed;
  const { ink } = failed ? tones.danger : tones.warning;

  return (
    <Tappable onPress={() => onOpen(id)} style={[cardStyles.card, styles.card]}>
      <View style={styles.top}>
        <View style={styles.fill}>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {reference}
          </Text>
        </View>
        {unreadCount > 0 && (
          <View role="img" aria-label={t("cases.unread", { count: unreadCount })} style={styles.dot} />
        )}
      </View>
      <View style={styles.standing}>
        <StatusPill status={status} />
        <Text variant="meta">{dayAndTime(updatedAt, language)}</Text>
      </View>
      {unsent > 0 && (
        <View style={styles.unsent}>
          <Icon name={failed ? "alert-circle-outline" : "cloud-upload-outline"} size={16} color={ink} />
          <Text variant="secondary" weight="medium" style={[styles.fill, { color: ink }]}>
            {failed ? t("cases.failed", { count: failed }) : t("cases.waiting", { count: unsent })}
          </Text>
        </View>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  top: { flexDirection: "row", gap: space.md },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radius.round, backgroundColor: colors.accent },
  standing: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
  },
  unsent: { flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1 },
});
