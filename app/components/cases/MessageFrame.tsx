import type { Author } from "@complaint-tracker/contract";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { colors, radius, space } from "@/constants/design";

type Props = {
  author: Author;
  /** Not yet with the shop: pale, with a dashed outline. */
  unsent?: boolean;
  /** Who wrote it and when, above the bubble. */
  caption?: string;
  body: string;
  /** The language of the body, where known. */
  language?: string | null;
  /** Inside the bubble, under the text: photos, a translation. */
  children?: ReactNode;
  /** Under the bubble, on the page: the send state and its actions. */
  below?: ReactNode;
};

/** The one bubble, for stored and unsent messages alike. */
export function MessageFrame({ author, unsent, caption, body, language, children, below }: Props): ReactElement {
  const own = author === "customer";
  return (
    <View testID="message" style={[styles.message, own ? styles.toRight : styles.toLeft]}>
      {caption !== undefined && <Text variant="meta">{caption}</Text>}
      <View style={[styles.bubble, own ? styles.own : styles.shop, unsent && styles.unsent]}>
        {body !== "" && (
          <Text selectable color={own && !unsent ? "onNavy" : "strong"} lang={language ?? undefined}>
            {body}
          </Text>
        )}
        {children}
      </View>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: space.xs },
  toRight: { alignItems: "flex-end" },
  toLeft: { alignItems: "flex-start" },
  bubble: { maxWidth: "88%", gap: space.sm, padding: space.md, borderRadius: radius.bubble },
  own: { borderBottomRightRadius: radius.corner, backgroundColor: colors.navy },
  unsent: {
    backgroundColor: colors.navyTint,
    outlineColor: colors.navy,
    outlineWidth: 1.5,
    outlineStyle: "dashed",
    outlineOffset: -1.5,
  },
  shop: {
    borderBottomLeftRadius: radius.corner,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
