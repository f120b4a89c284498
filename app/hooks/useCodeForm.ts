import { CODE_LIMITS, codeGuessSchema, type CodeGuess, type Session } from "@complaint-tracker/contract";
import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { asFailure, RequestFailure } from "@/lib/api/failure";
import { newPendingCode, waitFromNow, type PendingCode } from "@/lib/auth/pendingCode";
import { codeAfterEdit } from "@/lib/auth/typedCode";
import { askForCode, redeemCode } from "@/services/signIn";
import { useOneAtATime } from "./useOneAtATime";
import { useLanguage, useRuntime } from "./useRuntime";

export type WrongGuess = { code: string; attemptsLeft: number };

type CodeForm = {
  form: UseFormReturn<CodeGuess>;
  /** Takes the field's text as the user left it, and submits at the sixth digit. */
  edit: (text: string) => void;
  submit: () => void;
  checking: boolean;
  wrongGuess: WrongGuess | null;
  /** A failure that says nothing about the code, and used no attempt. */
  checkFailure: RequestFailure | null;
  /** The code was right, but the device could not store the session. */
  notStored: boolean;
  resend: () => void;
  resendStatus: "idle" | "pending" | "success" | "error";
  resendFailure: RequestFailure | null;
};

const VERDICTS = ["wrong_code", "code_locked", "code_expired"];

export function useCodeForm({ address }: PendingCode): CodeForm {
  const { http, pendingCodes, session } = useRuntime();
  const { language } = useLanguage();
  const form = useForm({
    resolver: standardSchemaResolver(codeGuessSchema),
    defaultValues: { email: address, code: "" },
  });

  // A code works once, so the next try takes the same session if the device could not store it.
  const granted = useRef<Session>(null);
  const check = useMutation({
    mutationFn: async (guess: CodeGuess) => {
      granted.current ??= await redeemCode(http, { ...guess, language });
      await session.begin(address, granted.current);
    },
    onMutate: () => void (request.isSuccess && request.reset()),
    onError: (error, { code }) => {
      const verdict = asFailure(error).problem?.code;
      if (verdict === "code_locked") pendingCodes.amend({ locked: true });
      if (verdict === "code_expired") pendingCodes.amend({ valid: waitFromNow(0) });
      if (verdict && VERDICTS.includes(verdict) && form.getValues("code") === code) form.setValue("code", "");
    },
  });
  const failure = check.error instanceof RequestFailure ? check.error : null;
  const attemptsLeft = failure?.problem?.attemptsLeft;
  const wrongGuess = attemptsLeft && check.variables ? { code: check.variables.code, attemptsLeft } : null;

  const request = useMutation({
    mutationFn: () => askForCode(http, { email: address, language }),
    onSuccess: (sent) => {
      pendingCodes.amend(newPendingCode(address, sent));
      check.reset();
      form.reset();
    },
    onError: (error) => {
      const seconds = asFailure(error).retryAfterSeconds;
      if (seconds) pendingCodes.amend({ resend: waitFromNow(seconds) });
    },
  });

  const submit = useOneAtATime(
    form.handleSubmit(async (guess) => {
      // Autofill may offer the same wrong code again, which is not worth another attempt.
      if (guess.code === wrongGuess?.code) form.setValue("code", "");
      else await check.mutateAsync(guess);
    }),
  );

  function edit(text: string): void {
    const before = form.getValues("code");
    const code = codeAfterEdit(before, text);
    form.setValue("code", code);
    form.clearErrors("code");
    if (code !== before && code.length === CODE_LIMITS.digits) submit();
  }

  return {
    form,
    edit,
    submit,
    checking: check.isPending,
    wrongGuess,
    checkFailure: VERDICTS.includes(failure?.problem?.code ?? "") ? null : failure,
    notStored: check.isError && !failure,
    resend: useOneAtATime(request.mutateAsync),
    resendStatus: request.status,
    resendFailure: request.error && asFailure(request.error),
  };
}
