import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotLoaded } from "@/components/cases/NotLoaded";
import { Button } from "@/components/common/Button";
import { Page, PageScroll } from "@/components/common/Page";
import { StateCard } from "@/components/common/StateCard";
import { NewCaseForm } from "@/components/newCase/NewCaseForm";
import { useCaseList, useShop } from "@/hooks/useCases";
import { useDraft } from "@/hooks/useDraft";
import type { ScreenProps } from "@/lib/navigation";

export default function NewCase({ navigation, route }: ScreenProps<"NewCase">): ReactElement {
  const { t } = useTranslation();
  const { shopId } = route.params;
  const list = useCaseList();
  const shop = useShop(shopId);
  const draft = useDraft({ shopId });

  function content(): ReactElement {
    if (!list.data) return <NotLoaded query={list} failure={t("cases.listFailed")} />;
    if (!shop?.supportsNewCases) {
      return (
        <StateCard icon="storefront-outline" title={t("newCase.unavailable")} hint={t("newCase.unavailableHint")}>
          <Button kind="outline" small label={t("cases.toCases")} onPress={navigation.goBack} />
        </StateCard>
      );
    }
    if (!draft.loaded) return <StateCard title={t("common.loading")} />;
    return (
      <NewCaseForm
        shopName={shop.name}
        draft={draft}
        onQueued={(caseId) => navigation.replace("CaseDetail", { caseId })}
      />
    );
  }

  return (
    <Page title={t("newCase.title")} subtitle={shop?.name} onBack={navigation.goBack}>
      <PageScroll overlap>{content()}</PageScroll>
    </Page>
  );
}
