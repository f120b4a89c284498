import { complaintSchema, latestPurchaseDate, purchaseDateSchema, type Complaint } from "@complaint-tracker/contract";
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useEffect } from "react";
import { useForm, type Control } from "react-hook-form";
import type { DraftFields } from "@/lib/outbox/outgoing";
import type { Draft } from "./useDraft";
import { useOneAtATime } from "./useOneAtATime";

type NewCaseForm = { control: Control<Complaint>; submit: () => void; notStored: boolean };

const formSchema = complaintSchema.check(({ value: { purchaseDate: input }, issues }) => {
  if (input && input > latestPurchaseDate(new Date())) {
    issues.push({ code: "custom", path: ["purchaseDate"], message: "future_date", input });
  }
});

function draftFields({ description, product, purchaseDate }: Complaint): DraftFields {
  const wholeDate = purchaseDateSchema.safeParse(purchaseDate).data ?? null;
  return { text: description, product: product ?? "", purchaseDate: wholeDate };
}

/** The form starts from a loaded draft, stores every change in it, and sends it through the outbox. */
export function useNewCaseForm(draft: Draft, onQueued: (caseId: string) => void): NewCaseForm {
  const { control, handleSubmit, subscribe, setError, formState } = useForm<Complaint>({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { description: draft.text, product: draft.product, purchaseDate: draft.purchaseDate },
  });
  const { write } = draft;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === "change" && write(draftFields(values)),
      }),
    [subscribe, write],
  );

  const submit = useOneAtATime(
    handleSubmit(async (complaint) => {
      write(draftFields(complaint));
      const result = await draft.send();
      if (result.queued) onQueued(result.caseId);
      else setError("root", { message: result.reason });
    }),
  );
  return { control, submit, notStored: draft.unsaved || !!formState.errors.root };
}
