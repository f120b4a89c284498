import { Picker } from "@react-native-picker/picker";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { fieldStyles } from "@/components/common/TextField";
import { colors, space } from "@/constants/design";
import { ownName } from "@/lib/languageNames";

type Props = { codes: string[]; chosen: string; onChange: (code: string) => void };

/** A browser's select is the field itself. A phone's picker takes no border, so it stands in one. */
export function LanguagePicker({ codes, chosen, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const onWeb = Platform.OS === "web";
  return (
    <View style={!onWeb && [fieldStyles.box, styles.frame]}>
      <Picker
        testID="language-picker"
        accessibilityLabel={t("translation.target")}
        selectedValue={chosen}
        onValueChange={onChange}
        // Android's own is white in dark mode.
        dropdownIconColor={colors.link}
        itemStyle={styles.item}
        style={onWeb ? [fieldStyles.box, styles.select] : styles.item}
      >
        {codes.map((code) => (
          <Picker.Item key={code} value={code} label={ownName(code)} />
        ))}
      </Picker>
      {onWeb && (
        <View style={styles.arrow}>
          <Icon name="chevron-down-outline" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, paddingVertical: 0 },
  item: { color: colors.strong },
  select: { paddingRight: space.xl, ...Platform.select({ web: { appearance: "none" } }) },
  arrow: { position: "absolute", top: 0, right: space.md, bottom: 0, justifyContent: "center", pointerEvents: "none" },
});
