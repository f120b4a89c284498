import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { colors } from "@/constants/design";

export type IconName = Extract<keyof typeof Ionicons.glyphMap, `${string}-outline`>;

type Props = { name: IconName; size?: number; color?: string };

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, color = colors.link }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
