import type { CaseStatus } from "@complaint-tracker/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { radius, space, statusLooks, tones } from "@/constants/design";

const UNFILED = { ...tones.warning, icon: "cloud-upload-outline" } as const;

/** Without a status, the case is not with the shop yet. */
export function StatusPill({ status }: { status?: CaseStatus }): ReactElement {
  const { t } = useTranslation();
  const { ink, fill, icon } = status ? statusLooks[status] : UNFILED;
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      <Icon name={icon} size={14} color={ink} />
      <Text variant="meta" weight="semibold" style={[styles.label, { color: ink }]}>
        {status ? t(`common.status.${status}`) : t("cases.notFiled")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
