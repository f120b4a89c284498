import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { failureText } from "@/components/common/failureText";
import { Notice } from "@/components/common/Notice";
import { useAccount } from "@/hooks/useAccount";
import { useDraftCount } from "@/hooks/useStoredDrafts";
import { useUnsent } from "@/hooks/useUnsent";
import { SettingRow } from "./SettingRow";

const ICONS = { signOut: "log-out-outline", deleteSignIn: "trash-outline" } as const;

/** Sign out or Delete sign-in: the row, and the question that says what would be lost. */
export function Leaving({ way }: { way: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  const leave = useMutation({ mutationFn: useAccount()[way] });
  const unsent = useUnsent().length;
  const drafts = useDraftCount();
  const [asking, setAsking] = useState(false);
  const icon = ICONS[way];

  function close(): void {
    leave.reset();
    setAsking(false);
  }

  return (
    <>
      <SettingRow
        danger
        icon={icon}
        title={t(`settings.${way}.row`)}
        hint={t(`settings.${way}.hint`)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          danger
          icon={icon}
          title={t(`settings.${way}.question`)}
          text={t(`settings.${way}.text`)}
          confirm={{ label: t(`settings.${way}.confirm`), busy: leave.isPending, onPress: () => leave.mutate() }}
          onClose={close}
        >
          {unsent > 0 && (
            <Notice tone="warning" icon="warning-outline" text={t("settings.unsent", { count: unsent })} />
          )}
          {drafts > 0 && <Notice tone="warning" icon="create-outline" text={t("settings.drafts", { count: drafts })} />}
          {leave.isError && <Notice tone="danger" text={failureText(t, leave.error)} />}
        </Dialog>
      )}
    </>
  );
}
