import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StateCard } from "@/components/common/StateCard";

type Props = { query: UseQueryResult; failure: string };

/** Stands in for data that the device has no copy of. */
export function NotLoaded({ query, failure }: Props): ReactElement {
  const { t } = useTranslation();
  if (query.isPaused)
    return <StateCard icon="cloud-offline-outline" title={failure} hint={t("cases.loadsWhenOnline")} />;
  if (!query.isError || query.isFetching) return <StateCard title={t("common.loading")} />;
  return (
    <StateCard
      icon="alert-circle-outline"
      title={failure}
      hint={t("cases.notAnswering")}
      onRetry={() => void query.refetch()}
    />
  );
}
