import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, View } from "react-native";
import { Dialog } from "@/components/common/Dialog";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { fieldStyles } from "@/components/common/TextField";
import { colors, space } from "@/constants/design";
import { useLanguage } from "@/hooks/useRuntime";
import { calendarDay } from "@/lib/dates";
import type { DateInputProps } from "./dateInputProps";
import { dayOf, momentOn } from "./localDay";

/** Opens the system's date picker. Android's is a dialog of its own; that of iOS is a view, which gets ours. */
export function DateInput({ label, value, errorId, onChange }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [turnedTo, setTurnedTo] = useState<Date | null>(null);
  const shown = value ? calendarDay(value, language) : t("newCase.chooseDate");

  function choose(moment: Date): void {
    setTurnedTo(null);
    onChange(dayOf(moment));
  }

  function open(): void {
    Keyboard.dismiss();
    const start = value ? momentOn(value) : new Date();
    if (Platform.OS !== "android") return setTurnedTo(start);
    DateTimePickerAndroid.open({ value: start, maximumDate: new Date(), onValueChange: (_, moment) => choose(moment) });
  }

  return (
    <View style={styles.row}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        onPress={open}
        style={[fieldStyles.box, styles.row, styles.fill, !!errorId && fieldStyles.invalid]}
      >
        <Text color={value ? "strong" : "secondaryOnTint"} style={styles.fill}>
          {shown}
        </Text>
        <Icon name="calendar-outline" color={colors.fieldEdge} />
      </Tappable>
      {value && <IconButton icon="close-outline" label={t("newCase.clearDate")} onPress={() => onChange(null)} />}
      {turnedTo && (
        <Dialog
          icon="calendar-outline"
          title={t("cases.purchaseDate")}
          confirm={{ label: t("newCase.useDate"), onPress: () => choose(turnedTo) }}
          onClose={() => setTurnedTo(null)}
        >
          <DateTimePicker
            testID="date-picker"
            display="spinner"
            themeVariant="light"
            locale={language}
            value={turnedTo}
            maximumDate={new Date()}
            onValueChange={(_, moment) => setTurnedTo(moment)}
            style={styles.wheels}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
  wheels: { alignSelf: "center" },
});
