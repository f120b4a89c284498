import type { CaseHistory } from "@complaint-tracker/contract";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { useReadMark } from "@/hooks/useReadMark";
import { stretchStart, timelineOf } from "@/lib/cases/timeline";
import { TimelineItem } from "./TimelineItem";

const AT_FIRST = 30;
const PER_TAP = 60;

type Props = { history: CaseHistory; beforeEarlier: () => void };

/**
 * The newest part of the timeline, and a button for what came before. An inverted list would be read backwards by
 * screen readers and the Tab key.
 */
export function History({ history, beforeEarlier }: Props): ReactElement {
  const { t } = useTranslation();
  const entries = useMemo(() => timelineOf(history), [history]);
  const [lengthAtOpening] = useState(entries.length);
  const [wanted, setWanted] = useState(AT_FIRST);
  useReadMark(history);
  // A few arrivals push nothing off the top. Hundreds, on top of an old copy, do.
  const hidden = stretchStart(entries, Math.max(lengthAtOpening, entries.length - AT_FIRST), wanted);

  function showEarlier(): void {
    beforeEarlier();
    setWanted(wanted + PER_TAP);
  }

  return (
    <>
      {hidden > 0 && (
        <Button
          kind="outline"
          small
          icon="chevron-up-outline"
          label={t("cases.earlier", { number: hidden })}
          onPress={showEarlier}
        />
      )}
      {entries.slice(hidden).map((entry) => (
        <TimelineItem key={entry.id} entry={entry} shopName={history.shop.name} />
      ))}
    </>
  );
}
