import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NotLoaded } from "@/components/cases/NotLoaded";
import { failureText } from "@/components/common/failureText";
import { Notice } from "@/components/common/Notice";
import { LanguageDialog } from "@/components/translation/LanguageDialog";
import { useUser, useUserChange } from "@/hooks/useUser";
import { ownName } from "@/lib/languageNames";
import { SettingRow } from "./SettingRow";
import { Toggle } from "./Toggle";

/** The settings that the server keeps. A change shows at once, and goes back if it could not be saved. */
export function Preferences(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const change = useUserChange();
  const [choosing, setChoosing] = useState(false);
  if (!user.data) return <NotLoaded query={user} failure={t("settings.notLoaded")} />;
  const { translateTo, notifyByEmail } = { ...user.data, ...(change.isPending && change.variables) };

  return (
    <>
      <SettingRow
        icon="language-outline"
        title={t("settings.translateTo")}
        hint={ownName(translateTo)}
        onPress={() => setChoosing(true)}
      />
      <SettingRow
        icon="notifications-outline"
        title={t("settings.notifications")}
        hint={t("settings.notificationsHint")}
      >
        <Toggle
          label={t("settings.notifications")}
          on={notifyByEmail}
          onChange={(on) => change.mutate({ notifyByEmail: on })}
        />
      </SettingRow>
      {change.isError && (
        <Notice tone="danger" text={t("settings.notSaved", { cause: failureText(t, change.error) })} />
      )}
      {choosing && (
        <LanguageDialog
          title={t("settings.translateTo")}
          action={t("settings.save")}
          onChoose={(code) => change.mutate({ translateTo: code })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
