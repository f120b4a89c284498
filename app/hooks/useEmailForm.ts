import { CODE_LIMITS, codeRequestSchema, readableEmail, type CodeRequest } from "@complaint-tracker/contract";
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useMutation } from "@tanstack/react-query";
import { useForm, type UseFormReturn } from "react-hook-form";
import { Keyboard, Platform } from "react-native";
import { useStore } from "zustand";
import { asFailure, type RequestFailure } from "@/lib/api/failure";
import { newPendingCode } from "@/lib/auth/pendingCode";
import type { Ending } from "@/lib/auth/session";
import { askForCode } from "@/services/signIn";
import { useOneAtATime } from "./useOneAtATime";
import { useLanguage, useRuntime } from "./useRuntime";

type EmailForm = {
  form: UseFormReturn<CodeRequest>;
  /** What was said of the last address no longer holds for a new one. */
  edit: (text: string) => void;
  submit: () => void;
  sending: boolean;
  failure: RequestFailure | null;
  /** Given when no more codes can be had for now, since one that was sent earlier may still be valid. */
  enterEarlierCode?: () => void;
  /** Why the last session ended, if it did so in this run. */
  ending?: Ending;
};

export function useEmailForm(): EmailForm {
  const { http, pendingCodes, session } = useRuntime();
  const { language } = useLanguage();
  const ended = useStore(session.store, (state) => state.ended);
  const lastAddress = useStore(pendingCodes.store, (state) => state.lastAddress);
  const startingAddress = lastAddress ?? (ended?.ending === "expired" ? ended.address : "");
  const form = useForm({
    resolver: standardSchemaResolver(codeRequestSchema),
    defaultValues: { email: readableEmail(startingAddress) },
    reValidateMode: "onSubmit",
  });
  const request = useMutation({
    mutationFn: (email: string) => askForCode(http, { email, language }),
    // Android does not announce a keyboard that stays open, so Code entry would make no room for it.
    onMutate: () => void (Platform.OS === "android" && Keyboard.dismiss()),
    onSuccess: (sent, email) => pendingCodes.keep(newPendingCode(email, sent)),
  });
  const submit = useOneAtATime(form.handleSubmit(({ email }) => request.mutateAsync(email)));

  function edit(text: string): void {
    form.setValue("email", text);
    form.clearErrors("email");
    if (request.isError) request.reset();
  }

  const failure = request.error && asFailure(request.error);
  const limited = failure?.status === 429 ? request.variables : undefined;
  const waits = { expiresInSeconds: CODE_LIMITS.validSeconds, resendInSeconds: failure?.retryAfterSeconds ?? 0 };
  return {
    form,
    edit,
    submit,
    sending: request.isPending,
    failure,
    enterEarlierCode: limited ? () => pendingCodes.keep(newPendingCode(limited, waits)) : undefined,
    ending: lastAddress ? undefined : ended?.ending,
  };
}
