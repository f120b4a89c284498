import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/common/Notice";
import { TextField } from "@/components/common/TextField";
import { useEmailForm } from "@/hooks/useEmailForm";
import { EmailSuggestion } from "./EmailSuggestion";
import { SignInFields } from "./SignInFrame";
import { failureInWords } from "./wording";

export function EmailForm(): ReactElement {
  const { t } = useTranslation();
  const { form, edit, submit, sending, failure, enterEarlierCode, ending } = useEmailForm();
  return (
    <>
      {ending && ending !== "signed_out" && <Notice text={t(`signIn.ended.${ending}`)} />}
      <SignInFields>
        <Controller
          control={form.control}
          name="email"
          render={({ field, fieldState: { error } }) => (
            <>
              <TextField
                ref={field.ref}
                pill
                icon="mail-outline"
                label={t("signIn.email")}
                placeholder={t("signIn.emailExample")}
                error={error && t(error.message === "required" ? "signIn.emailMissing" : "signIn.emailInvalid")}
                value={field.value}
                onChangeText={edit}
                onSubmitEditing={submit}
                // Not keyboardType: on the web that makes an email input, which rewrites æøå in the domain as one types.
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                submitBehavior="submit"
                blurOnSubmit={false}
              />
              <EmailSuggestion
                typed={field.value}
                onAccept={(address) => {
                  edit(address);
                  form.setFocus("email");
                }}
              />
            </>
          )}
        />
        {failure && <Notice tone="danger" text={failureInWords(t, failure, "tooManyCodes")} />}
        <Button kind="signIn" label={t("signIn.sendCode")} busy={sending} onPress={submit} />
        {enterEarlierCode && <Button kind="link" small label={t("signIn.haveCode")} onPress={enterEarlierCode} />}
      </SignInFields>
    </>
  );
}
