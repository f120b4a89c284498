import { CODE_LIMITS } from "@complaint-tracker/contract";
import { useEffect, type ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { Text } from "@/components/common/Text";
import { TextField } from "@/components/common/TextField";
import { colors, space } from "@/constants/design";
import { fonts } from "@/constants/fonts";
import { useCodeForm } from "@/hooks/useCodeForm";
import { useSecondsLeft } from "@/hooks/useSecondsLeft";
import type { PendingCode } from "@/lib/auth/pendingCode";
import { SignInFields } from "./SignInFrame";
import { failureInWords, waitInWords } from "./wording";

export function CodeForm({ pending }: { pending: PendingCode }): ReactElement {
  const { t } = useTranslation();
  const { form, edit, submit, checking, wrongGuess, checkFailure, notStored, resend, resendStatus, resendFailure } =
    useCodeForm(pending);
  const { locked } = pending;
  const expired = useSecondsLeft(pending.valid) === 0;
  const resendWait = useSecondsLeft(pending.resend);
  const needsNewCode = locked || expired;

  const { setFocus } = form;
  useEffect(() => {
    if (resendStatus === "success") setFocus("code");
  }, [resendStatus, setFocus]);

  function fieldError(incomplete: boolean): string | undefined {
    if (locked) return t("signIn.locked");
    if (incomplete) return t("signIn.codeIncomplete");
    if (wrongGuess) return t("signIn.wrongCode", { code: wrongGuess.code, count: wrongGuess.attemptsLeft });
    return expired ? t("signIn.expired") : undefined;
  }

  return (
    <SignInFields>
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t("signIn.code")}
            error={fieldError(fieldState.invalid)}
            value={field.value}
            onChangeText={edit}
            onSubmitEditing={submit}
            editable={!locked}
            icon={locked ? "lock-closed-outline" : undefined}
            placeholder={locked ? undefined : "-".repeat(CODE_LIMITS.digits)}
            autoFocus
            inputMode="numeric"
            // On Android, "one-time-code" means a code by SMS. There is no maxLength, which would cut a paste short.
            autoComplete={Platform.OS === "android" ? "email-otp" : "one-time-code"}
            submitBehavior="submit"
            blurOnSubmit={false}
            style={[styles.digits, locked && styles.locked]}
          />
        )}
      />
      {checkFailure && <Notice tone="danger" text={failureInWords(t, checkFailure, "tooManyRequests")} />}
      {notStored && <Notice tone="danger" text={t("signIn.notStored")} />}
      {(!needsNewCode || checking || checkFailure || notStored) && (
        <Button kind="signIn" label={t("signIn.confirm")} busy={checking} onPress={submit} />
      )}
      {resendStatus === "success" && !needsNewCode && <Notice icon="mail-outline" text={t("signIn.resent")} />}
      {resendFailure?.status === 429
        ? resendWait > 0 && <Notice tone="warning" icon="time-outline" text={t("signIn.noMoreCodes")} />
        : resendFailure && <Notice tone="danger" text={failureInWords(t, resendFailure, "tooManyCodes")} />}
      <View>
        <Button
          kind={needsNewCode ? "signIn" : "link"}
          small={!needsNewCode}
          icon="refresh-outline"
          label={t("signIn.resend")}
          disabled={resendWait > 0}
          busy={resendStatus === "pending"}
          onPress={resend}
        />
        {resendWait > 0 && (
          <Text variant="secondary" centered style={needsNewCode ? styles.underButton : styles.underLink}>
            {t("signIn.resendIn", { wait: waitInWords(t, resendWait) })}
          </Text>
        )}
      </View>
    </SignInFields>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: 8, textAlign: "center" },
  locked: { backgroundColor: colors.hairline },
  underButton: { marginTop: space.sm },
  // Reaches into the empty foot of the link's target.
  underLink: { marginTop: -space.sm },
});
