import { UI_LANGUAGES, type UiLanguage } from "@complaint-tracker/contract";
import type { KeyboardEvent, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { colors, radius, space } from "@/constants/design";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const CHIPS = { nb: { short: "NO", name: "Norsk" }, en: { short: "EN", name: "English" } } as const;

/** A radio is chosen with Space, which react-native-web takes only on buttons. */
function chosenWithSpace(choose: () => void): object | undefined {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== " ") return;
    event.preventDefault();
    choose();
  }
  return Platform.select({ web: { onKeyDown } });
}

type Props = { value: UiLanguage; onChange: (language: UiLanguage) => void };

export function LanguageChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("common.language")} style={styles.row}>
      {UI_LANGUAGES.map((language) => {
        const { short, name } = CHIPS[language];
        const chosen = language === value;
        return (
          <Tappable
            key={language}
            role="radio"
            aria-checked={chosen}
            aria-label={`${name} (${short})`}
            onPress={() => onChange(language)}
            {...chosenWithSpace(() => onChange(language))}
            style={[styles.chip, chosen && styles.chosen]}
          >
            <Text variant="secondary" weight="semibold" color={chosen ? "onNavy" : "link"}>
              {short}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  chip: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.gutter,
    borderWidth: 1,
    borderColor: colors.link,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.navy, backgroundColor: colors.navy },
});
