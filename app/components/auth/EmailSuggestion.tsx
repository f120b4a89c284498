import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Announcement } from "@/components/common/Announcement";
import { Button } from "@/components/common/Button";
import { likelyMeantEmail } from "@/lib/auth/emailSlips";

type Props = { typed: string; onAccept: (address: string) => void };

/** An offer only: the address can always be sent as typed. */
export function EmailSuggestion({ typed, onAccept }: Props): ReactElement | null {
  const { t } = useTranslation();
  const address = likelyMeantEmail(typed);
  if (!address) return null;
  const question = t("signIn.didYouMean", { address });
  return (
    <Announcement text={question}>
      <Button kind="link" small icon="bulb-outline" label={question} onPress={() => onAccept(address)} />
    </Announcement>
  );
}
