import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/common/Notice";
import { Column } from "@/components/common/Page";
import { colors, space } from "@/constants/design";
import { useOnline } from "@/hooks/useRuntime";

/** A banner at the foot of the header, while what is on screen may be out of date. */
export function Freshness({ query }: { query: UseQueryResult }): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  if (online && !query.isRefetchError) return null;
  return (
    <View style={styles.band}>
      <Column>
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          text={t(online ? "cases.refreshFailed" : "common.offline")}
          style={styles.banner}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingBottom: space.md, backgroundColor: colors.navy },
  banner: { paddingVertical: space.sm },
});
