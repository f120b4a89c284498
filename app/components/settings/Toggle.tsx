import type { ReactElement } from "react";
import { Platform, Switch } from "react-native";
import { colors } from "@/constants/design";

const ON_WEB = Platform.OS === "web" && { activeThumbColor: colors.accent, style: { height: 26, width: 48 } };

type Props = { label: string; on: boolean; onChange: (on: boolean) => void };

export function Toggle({ label, on, onChange }: Props): ReactElement {
  return (
    <Switch
      aria-label={label}
      value={on}
      onValueChange={onChange}
      trackColor={{ true: colors.navy, false: colors.fieldEdge }}
      thumbColor={colors.card}
      hitSlop={10}
      {...ON_WEB}
    />
  );
}
