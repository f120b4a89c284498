import type { ReactElement } from "react";
import { Platform, Text as NativeText, type TextProps } from "react-native";
import { colors, typeScale, type ColorName } from "@/constants/design";
import { fonts } from "@/constants/fonts";

type Props = TextProps & {
  variant?: keyof typeof typeScale;
  weight?: keyof typeof fonts;
  color?: ColorName;
  centered?: boolean;
  /** Makes it a heading of this level. */
  heading?: 1 | 2 | 3;
  /** The language of the text, where it is not the app's. */
  lang?: string;
};

// In a browser a text is otherwise as wide as its longest word, however narrow the screen.
const BREAKS_LONG_WORDS = Platform.select({ web: { minWidth: 0, maxWidth: "100%" } as const });

export function Text({ variant = "body", weight, color, centered, heading, style, ...rest }: Props): ReactElement {
  const { fontSize, lineHeight, ...usual } = typeScale[variant];
  return (
    <NativeText
      {...(heading && { role: "heading", "aria-level": heading })}
      accessibilityLanguage={rest.lang}
      {...rest}
      style={[
        { fontSize, lineHeight, fontFamily: fonts[weight ?? usual.weight], color: colors[color ?? usual.color] },
        BREAKS_LONG_WORDS,
        centered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
