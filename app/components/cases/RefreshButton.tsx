import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { IconButton } from "@/components/common/IconButton";

type Props = { refreshing: boolean; refresh: () => void };

/** A browser has no pull to refresh. */
export function RefreshButton({ refreshing, refresh }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (Platform.OS !== "web") return null;
  return (
    <IconButton kind="onNavy" icon="refresh-outline" label={t("cases.refresh")} busy={refreshing} onPress={refresh} />
  );
}
