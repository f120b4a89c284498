import { PHOTO_LIMITS } from "@complaint-tracker/contract";
import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Dialog } from "@/components/common/Dialog";
import { Icon } from "@/components/common/Icon";
import { Notice } from "@/components/common/Notice";
import { Tappable } from "@/components/common/Tappable";
import { sizes, tones, type Tone } from "@/constants/design";
import type { Draft } from "@/hooks/useDraft";
import type { PhotoPicker } from "@/hooks/usePhotoPicker";
import { faultText } from "./photoWords";

const limit = PHOTO_LIMITS.perMessage;

type Props = { draft: Draft; picker: PhotoPicker };

/** Why a tap on Camera or Library did not add all that the user wanted. */
export function PickNotices({ draft, picker: { report, clearReport } }: Props): ReactElement {
  const { t } = useTranslation();
  const { source = "library", problem, overLimit = 0, failed = [] } = report ?? {};
  const failures = failed.map((photo) => faultText(t, photo));
  if (problem && problem !== "full" && problem !== "denied") failures.push(t(`photos.problem.${problem}`));
  const limitText = overLimit > 0 ? t("photos.leftOut", { limit, count: overLimit }) : t("photos.full", { limit });

  function goToSettings(): void {
    clearReport();
    void openSettings();
  }

  return (
    <>
      {/* Also with none over the limit: Android's older picker drops those without a word. */}
      {report && draft.room <= 0 && <DismissibleNotice tone="info" text={limitText} onDismiss={clearReport} />}
      {failures.length > 0 && <DismissibleNotice tone="danger" text={failures.join("\n")} onDismiss={clearReport} />}
      {draft.rejected.map((photo) => (
        <DismissibleNotice
          key={photo.id}
          tone="danger"
          text={faultText(t, photo)}
          onDismiss={() => void draft.removePhoto(photo.id)}
        />
      ))}
      {problem === "denied" && (
        <Dialog
          icon={source === "camera" ? "camera-outline" : "images-outline"}
          title={t(`photos.denied.${source}.title`)}
          text={t(`photos.denied.${source}.text`)}
          confirm={{ label: t("photos.denied.openSettings"), onPress: goToSettings }}
          cancelLabel={t("photos.denied.notNow")}
          onClose={clearReport}
        />
      )}
    </>
  );
}

function DismissibleNotice({
  tone,
  text,
  onDismiss,
}: {
  tone: Tone;
  text: string;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Notice tone={tone} text={text} style={styles.notice} />
      <Tappable aria-label={t("photos.dismiss", { text })} onPress={onDismiss} style={styles.dismiss}>
        <Icon name="close-outline" color={tones[tone].ink} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingRight: sizes.target },
  dismiss: { position: "absolute", top: 0, right: 0, bottom: 0, alignItems: "center", justifyContent: "center" },
});
