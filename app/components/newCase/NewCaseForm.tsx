import { TEXT_LIMITS } from "@complaint-tracker/contract";
import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { IconTile } from "@/components/common/IconTile";
import { Notice } from "@/components/common/Notice";
import { Text } from "@/components/common/Text";
import { TextField } from "@/components/common/TextField";
import { textFault } from "@/components/composer/sendingWords";
import { PhotoField } from "@/components/photos/PhotoField";
import { colors, space } from "@/constants/design";
import type { Draft } from "@/hooks/useDraft";
import { useNewCaseForm } from "@/hooks/useNewCaseForm";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { DateField } from "./DateField";

type Props = { shopName: string; draft: Draft; onQueued: (caseId: string) => void };

export function NewCaseForm({ shopName, draft, onQueued }: Props): ReactElement {
  const { t } = useTranslation();
  const picker = usePhotoPicker(draft);
  const { control, submit, notStored } = useNewCaseForm(draft, onQueued);

  return (
    <Card raised style={styles.card}>
      <View style={styles.bar} />
      <View style={styles.heading}>
        <IconTile icon="create-outline" tone="accent" size={44} />
        <View style={styles.words}>
          <Text variant="cardTitle" heading={2}>
            {t("newCase.heading")}
          </Text>
          <Text variant="secondary">{t("newCase.intro", { shop: shopName })}</Text>
        </View>
      </View>
      <Controller
        control={control}
        name="product"
        render={({ field, fieldState: { error } }) => (
          <TextField
            ref={field.ref}
            label={t("newCase.product")}
            error={textFault(t, error?.message, TEXT_LIMITS.product)}
            value={field.value ?? ""}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="purchaseDate"
        render={({ field, fieldState: { error } }) => (
          <DateField
            ref={field.ref}
            label={t("newCase.purchaseDate")}
            error={error && t(error.message === "future_date" ? "newCase.future_date" : "newCase.invalid_date")}
            value={field.value ?? null}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="description"
        render={({ field, fieldState: { error } }) => (
          <TextField
            ref={field.ref}
            multiline
            aria-required
            label={t("newCase.description")}
            placeholder={t("newCase.descriptionHint")}
            placeholderTextColor={colors.secondaryOnTint}
            error={error && (textFault(t, error.message, TEXT_LIMITS.description) ?? t("newCase.required"))}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <PhotoField label={t("newCase.photos")} draft={draft} picker={picker} />
      {notStored && <Notice tone="danger" text={t("sending.draft.disk_full")} />}
      <Button icon="send-outline" label={t("newCase.submit")} disabled={!!picker.picking} onPress={submit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gutter, overflow: "hidden", paddingTop: space.section },
  bar: { position: "absolute", top: 0, left: 0, right: 0, height: 4, backgroundColor: colors.accent },
  heading: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
