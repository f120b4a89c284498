import { readableEmail } from "@complaint-tracker/contract";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, RefreshControl } from "react-native";
import { CaseFacts } from "@/components/cases/CaseFacts";
import { Freshness } from "@/components/cases/Freshness";
import { History } from "@/components/cases/History";
import { NotLoaded } from "@/components/cases/NotLoaded";
import { RefreshButton } from "@/components/cases/RefreshButton";
import { useNewestInView } from "@/components/cases/useNewestInView";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { Page, PageScroll } from "@/components/common/Page";
import { StateCard } from "@/components/common/StateCard";
import { Composer } from "@/components/composer/Composer";
import { UnsentReply } from "@/components/composer/UnsentReply";
import { useAccount } from "@/hooks/useAccount";
import { useShop } from "@/hooks/useCases";
import { useManualRefresh } from "@/hooks/useManualRefresh";
import { useOpenCase } from "@/hooks/useOpenCase";
import type { ScreenProps } from "@/lib/navigation";

export default function CaseDetail({ navigation, route }: ScreenProps<"CaseDetail">): ReactElement {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const { address } = useAccount();
  const { query, unfiled, gone, unsent } = useOpenCase(caseId);
  const history = query.data;
  const facts = history ?? unfiled;
  const unfiledShop = useShop(unfiled?.shopId);
  const shopName = (history?.shop ?? unfiledShop)?.name;
  const manual = useManualRefresh(async () => unfiled ?? query.refetch());
  const { scrollProps, holdPlace } = useNewestInView(unsent.at(-1)?.id);

  const title = history?.title ?? t(unfiled ? "newCase.title" : "cases.case");
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const status = history ? t(`common.status.${history.status}`) : t("cases.notFiled");
  const footer =
    history?.status === "closed" ? (
      <Notice tone="neutral" icon="lock-closed-outline" text={t("cases.closed")} />
    ) : (
      <Composer caseId={caseId} />
    );

  return (
    <Page
      title={facts && shopName ? shopName : title}
      subtitle={facts ? [status, history?.reference].filter(Boolean).join(" · ") : undefined}
      onBack={navigation.goBack}
      actions={<RefreshButton {...manual} />}
      footer={facts && footer}
    >
      <Freshness query={query} />
      <PageScroll
        testID="timeline"
        overlap
        {...scrollProps}
        // So that the arrow keys can scroll it, even when it holds no button.
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        refreshControl={
          Platform.OS === "web" ? undefined : (
            <RefreshControl refreshing={manual.refreshing} onRefresh={manual.refresh} />
          )
        }
      >
        {facts && <CaseFacts shopName={shopName} facts={facts} />}
        {history && <History history={history} beforeEarlier={holdPlace} />}
        {gone && (
          <StateCard
            icon="file-tray-outline"
            title={t("cases.goneTitle")}
            hint={t("cases.gone", { address: readableEmail(address) })}
          >
            <Button kind="outline" small label={t("cases.toCases")} onPress={navigation.goBack} />
          </StateCard>
        )}
        {!facts && !gone && <NotLoaded query={query} failure={t("cases.caseFailed")} />}
        {unsent.map((item) => (
          <UnsentReply key={item.id} unsent={item} />
        ))}
      </PageScroll>
    </Page>
  );
}
