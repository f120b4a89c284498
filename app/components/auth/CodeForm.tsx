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
import { failureInWords, waitInWords } from "./wording";

export function CodeForm({ pending }: { pending: PendingCode }): ReactElement {
  const { t } = useTranslation();
  const { form, edit, submit, checking, wrongGuess, checkFailure, resend, resendStatus, resendFailure } =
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
    <>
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
      {(!needsNewCode || checking || checkFailure) && (
        <Button kind="signIn" label={t("signIn.confirm")} busy={checking} onPress={submit} />
      )}
      {resendStatus === "success" && !needsNewCode && <Notice icon="mail-outline" text={t("signIn.resent")} />}
      {resendFailure && !(resendFailure.status === 429 && resendWait === 0) && (
        <Notice tone="danger" text={failureInWords(t, resendFailure, "tooManyCodes")} />
      )}
      <View style={needsNewCode && styles.mainAction}>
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
          <Text variant="secondary" centered>
            {t("signIn.resendIn", { wait: waitInWords(t, resendWait) })}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: 8, textAlign: "center" },
  locked: { backgroundColor: colors.hairline },
  mainAction: { gap: space.sm },
});
