import { readableEmail } from "@complaint-tracker/contract";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Platform, StyleSheet } from "react-native";
import { CaseRow } from "@/components/cases/CaseRow";
import { Freshness } from "@/components/cases/Freshness";
import { NotLoaded } from "@/components/cases/NotLoaded";
import { RefreshButton } from "@/components/cases/RefreshButton";
import { ShopHeading } from "@/components/cases/ShopHeading";
import { IconButton } from "@/components/common/IconButton";
import { Column, Page } from "@/components/common/Page";
import { StateCard } from "@/components/common/StateCard";
import { UnsentRow } from "@/components/composer/UnsentRow";
import { space } from "@/constants/design";
import { useAccount } from "@/hooks/useAccount";
import { useCaseList, useOfflineCopies } from "@/hooks/useCases";
import { useListRows } from "@/hooks/useListRows";
import { useManualRefresh } from "@/hooks/useManualRefresh";
import type { ListRow } from "@/lib/cases/list";
import type { ScreenProps } from "@/lib/navigation";

export default function Cases({ navigation }: ScreenProps<"Cases">): ReactElement {
  const { t } = useTranslation();
  const { address } = useAccount();
  const list = useCaseList();
  const rows = useListRows(list.data);
  const manual = useManualRefresh(list.refetch);
  useOfflineCopies(list);
  const open = useCallback((caseId: string) => navigation.navigate("CaseDetail", { caseId }), [navigation]);

  function rowOf(row: ListRow): ReactElement {
    switch (row.kind) {
      case "shop":
        return (
          <ShopHeading
            shop={row.shop}
            count={row.count}
            onNewCase={() => navigation.navigate("NewCase", { shopId: row.shop.id })}
          />
        );
      case "case":
        return <CaseRow listed={row.listed} unsent={row.unsent} failed={row.failed} onOpen={open} />;
      case "unfiled":
        return <UnsentRow unsent={row.unsent} onOpen={() => open(row.unsent.caseId)} />;
      case "stranded":
        return <UnsentRow unsent={row.unsent} />;
    }
  }

  const nothingListed = list.data ? (
    <StateCard icon="file-tray-outline" title={t("cases.emptyTitle")} hint={t("cases.empty")} />
  ) : (
    <NotLoaded query={list} failure={t("cases.listFailed")} />
  );

  return (
    <Page
      title={t("common.appName")}
      subtitle={readableEmail(address)}
      actions={
        <>
          <RefreshButton {...manual} />
          <IconButton
            kind="onNavy"
            icon="settings-outline"
            label={t("settings.title")}
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
    >
      <Freshness query={list} />
      <FlatList
        testID="case-list"
        data={rows}
        renderItem={({ item }) => <Column>{rowOf(item)}</Column>}
        ListFooterComponent={list.data?.shops.length ? null : <Column style={styles.nothing}>{nothingListed}</Column>}
        initialNumToRender={16}
        // A browser measures every row as empty while another screen covers the list, which would then lose its place.
        disableVirtualization={Platform.OS === "web"}
        refreshing={manual.refreshing}
        onRefresh={manual.refresh}
        contentContainerStyle={styles.rows}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  nothing: { marginTop: space.sm },
});
