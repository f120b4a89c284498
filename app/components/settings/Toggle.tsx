import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";
import { colors } from "@/constants/design";

// A browser's switch is Android's kind, whose thumb is larger than its track and so needs a colour of its own.
const ON_WEB = Platform.OS === "web" && {
  trackColor: { true: colors.secondaryOnNavy, false: colors.fieldEdge },
  activeThumbColor: colors.navy,
  style: { height: 24, width: 44 },
};

type Props = { label: string; on: boolean; onChange: (on: boolean) => void };

export function Toggle({ label, on, onChange }: Props): ReactElement {
  return (
    <Switch
      // A phone's switch ignores aria-label.
      accessibilityLabel={label}
      value={on}
      onValueChange={onChange}
      trackColor={{ true: colors.navy, false: colors.fieldEdge }}
      thumbColor={colors.card}
      hitSlop={10}
      {...ON_WEB}
    />
  );
}
