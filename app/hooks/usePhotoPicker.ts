import { useRef, useState } from "react";
import { discardPicked, pickPhotos } from "@/lib/media/picker";
import type { PhotoSource, PickProblem } from "@/lib/media/pickOutcome";
import type { AddResult } from "@/lib/outbox/photoIntake";
import type { Draft } from "./useDraft";

/** What the user should be told about the last tap on Camera or Library. */
export type PickReport = Partial<AddResult> & { source: PhotoSource; problem?: PickProblem | "full" };

export type PhotoPicker = {
  /** From the tap until the photos are in the draft. iOS may still be fetching them when its picker has closed. */
  picking: PhotoSource | null;
  report: PickReport | null;
  pick: (source: PhotoSource) => Promise<void>;
  clearReport: () => void;
};

export function usePhotoPicker(draft: Draft): PhotoPicker {
  const [picking, setPicking] = useState<PhotoSource | null>(null);
  const [report, setReport] = useState<PickReport | null>(null);
  const open = useRef(false);

  async function pick(source: PhotoSource): Promise<void> {
    if (open.current) return;
    if (draft.room <= 0) return setReport({ source, problem: "full" });
    open.current = true;
    setPicking(source);
    setReport(null);
    try {
      const { photos, problem } = await pickPhotos(source, draft.room, draft.notePickerOpen);
      setReport({ source, problem, ...(await draft.addPhotos(photos)) });
      discardPicked(photos);
    } finally {
      open.current = false;
      setPicking(null);
    }
  }

  return { picking, report, pick, clearReport: () => setReport(null) };
}
