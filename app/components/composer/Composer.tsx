import { messageTextSchema, TEXT_LIMITS } from "@complaint-tracker/contract";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet, TextInput, useWindowDimensions, View } from "react-native";
import { FieldError } from "@/components/common/FieldError";
import { IconButton } from "@/components/common/IconButton";
import { fieldStyles } from "@/components/common/TextField";
import { PhotoCount } from "@/components/photos/PhotoCount";
import { PHOTO_SOURCES } from "@/components/photos/photoSources";
import { PickNotices } from "@/components/photos/PickNotices";
import { REMOVE_OVERHANG, StagedPhotos } from "@/components/photos/StagedPhotos";
import { colors, radius, sizes, space } from "@/constants/design";
import { useDraft } from "@/hooks/useDraft";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { textFault } from "./sendingWords";

const STAGED_SIDE = 72;
/** Below this width, in points of ordinary text, the field gets a row of its own. */
const ONE_ROW_WIDTH = 350;

export function Composer({ caseId }: { caseId: string }): ReactElement {
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const draft = useDraft({ caseId });
  const picker = usePhotoPicker(draft);
  const [notStored, setNotStored] = useState(false);

  const { data: body, error } = messageTextSchema.safeParse(draft.text);
  const fault = textFault(t, error?.issues[0]?.message, TEXT_LIMITS.message);
  const trouble = fault ?? (notStored || draft.unsaved ? t("sending.draft.disk_full") : undefined);
  const sendable = !error && !picker.picking && (body !== "" || draft.photos.length > 0);
  const stacked = width / fontScale < ONE_ROW_WIDTH;

  async function send(): Promise<void> {
    picker.clearReport();
    const result = await draft.send();
    setNotStored(!result.queued && result.reason === "disk_full");
  }

  const field = (
    <TextInput
      aria-label={t("sending.reply")}
      aria-invalid={!!fault}
      placeholder={t("sending.placeholder")}
      placeholderTextColor={colors.secondaryOnTint}
      multiline
      editable={draft.loaded}
      value={draft.text}
      onChangeText={(text) => draft.write({ text })}
      style={[fieldStyles.box, styles.field, !stacked && styles.beside, !!fault && fieldStyles.invalid]}
    />
  );

  return (
    <View>
      <ScrollView keyboardShouldPersistTaps="handled" style={[styles.extras, { maxHeight: height / 3 }]}>
        <View style={styles.notices}>
          <PickNotices draft={draft} picker={picker} />
        </View>
        {draft.photos.length > 0 && (
          <View style={styles.staged}>
            <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.strip}>
              <StagedPhotos photos={draft.photos} side={STAGED_SIDE} onRemove={draft.removePhoto} />
            </ScrollView>
            <PhotoCount attached={draft.photos.length} />
          </View>
        )}
      </ScrollView>
      <View style={styles.controls}>
        {trouble && <FieldError text={trouble} />}
        {stacked && field}
        <View style={styles.row}>
          {PHOTO_SOURCES.map(({ source, icon }) => (
            <IconButton
              key={source}
              icon={icon}
              label={t(`photos.${source}`)}
              busy={picker.picking === source}
              disabled={!draft.loaded}
              onPress={() => void picker.pick(source)}
            />
          ))}
          {!stacked && field}
          <IconButton
            kind="primary"
            icon="send-outline"
            label={t("sending.send")}
            disabled={!sendable}
            onPress={() => void send()}
            style={stacked && styles.last}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  extras: { flexGrow: 0 },
  notices: { gap: space.xs },
  staged: { gap: space.xs, paddingBottom: space.xs },
  strip: { gap: space.md, paddingTop: REMOVE_OVERHANG, paddingRight: REMOVE_OVERHANG },
  controls: { gap: space.sm, paddingTop: space.xs },
  row: { flexDirection: "row", alignItems: "flex-end", gap: 6 },
  field: {
    minHeight: sizes.target,
    // Four whole lines.
    maxHeight: 110,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: radius.pill,
    lineHeight: 22,
    ...Platform.select({ web: { fieldSizing: "content" } }),
  },
  beside: { flex: 1 },
  last: { marginLeft: "auto" },
});
