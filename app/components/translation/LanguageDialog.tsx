import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/common/Dialog";
import { useOnline } from "@/hooks/useRuntime";
import { useOfferedLanguages } from "@/hooks/useTranslations";
import { useUser } from "@/hooks/useUser";
import { byOwnName } from "@/lib/languageNames";
import { LanguagePicker } from "./LanguagePicker";

type Props = {
  title: string;
  action: string;
  /** Narrows the choice, as when only cached translations can be had. */
  only?: string[];
  /** Where to start in place of the default. */
  initial?: string;
  onChoose: (code: string) => void;
  onClose: () => void;
};

/** A picker of the translation service's languages, starting at the user's default. */
export function LanguageDialog({ title, action, only, initial, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offered = useOfferedLanguages();
  const online = useOnline();
  const user = useUser();
  const [picked, setPicked] = useState(initial);
  const codes = byOwnName(only ?? offered.data ?? []);
  const chosen = [picked, user.data?.translateTo, "en", codes[0]].find((code) => code && codes.includes(code));
  const frame = { icon: "language-outline", title, onClose } as const;

  if (user.isLoading || (!chosen && offered.isFetching)) return <Dialog {...frame} text={t("common.loading")} />;
  if (!chosen) {
    if (!online) return <Dialog {...frame} text={t("common.needsConnection")} />;
    if (!offered.isError) return <Dialog {...frame} text={t("translation.noEngine")} />;
    const retry = { label: t("common.retry"), onPress: () => void offered.refetch() };
    return <Dialog {...frame} text={t("translation.unavailable")} confirm={retry} />;
  }

  function confirm(code: string): void {
    onClose();
    onChoose(code);
  }

  return (
    <Dialog {...frame} confirm={{ label: action, onPress: () => confirm(chosen) }}>
      <LanguagePicker codes={codes} chosen={chosen} onChange={setPicked} />
    </Dialog>
  );
}
