import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Dialog } from "@/components/common/Dialog";
import { fieldStyles } from "@/components/common/TextField";
import { colors } from "@/constants/design";
import { useOnline } from "@/hooks/useRuntime";
import { useOfferedLanguages } from "@/hooks/useTranslations";
import { useUser } from "@/hooks/useUser";
import { byOwnName, ownName } from "@/lib/languageNames";

type Props = {
  title: string;
  action: string;
  /** Narrows the choice, as when only cached translations can be had. */
  only?: string[];
  onChoose: (code: string) => void;
  onClose: () => void;
};

/** A picker of the translation service's languages, starting at the user's default. */
export function LanguageDialog({ title, action, only, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const offered = useOfferedLanguages();
  const online = useOnline();
  const usual = useUser().data?.translateTo;
  const [picked, setPicked] = useState<string>();
  const codes = byOwnName(only ?? offered.data ?? []);
  const chosen = [picked, usual, "en", codes[0]].find((code) => code && codes.includes(code));
  const frame = { icon: "language-outline", title, onClose } as const;

  if (!chosen) {
    if (offered.isFetching) return <Dialog {...frame} text={t("common.loading")} />;
    if (!online) return <Dialog {...frame} text={t("common.needsConnection")} />;
    if (!offered.isError) return <Dialog {...frame} text={t("translation.noEngine")} />;
    const retry = { label: t("common.retry"), onPress: () => void offered.refetch() };
    return <Dialog {...frame} text={t("translation.unavailable")} confirm={retry} />;
  }

  function confirm(code: string): void {
    onClose();
    onChoose(code);
  }

  // A browser's select is the field itself. A phone's picker takes no border, so it stands in one.
  const onWeb = Platform.OS === "web";
  return (
    <Dialog {...frame} confirm={{ label: action, onPress: () => confirm(chosen) }}>
      <View style={!onWeb && [fieldStyles.box, { paddingHorizontal: 0, paddingVertical: 0 }]}>
        <Picker
          testID="language-picker"
          accessibilityLabel={t("translation.target")}
          selectedValue={chosen}
          onValueChange={setPicked}
          style={onWeb ? fieldStyles.box : { color: colors.strong }}
        >
          {codes.map((code) => (
            <Picker.Item key={code} value={code} label={ownName(code)} />
          ))}
        </Picker>
      </View>
    </Dialog>
  );
}
