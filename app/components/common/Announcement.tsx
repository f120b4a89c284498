import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Platform, View, type ViewProps } from "react-native";

type Props = ViewProps & { text: string; urgent?: boolean };

/** A box whose `text` a screen reader speaks when it appears or changes. iOS has no live regions, so it is told. */
export function Announcement({ text, urgent, ...rest }: Props): ReactElement {
  useEffect(() => {
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <View role={urgent ? "alert" : "status"} aria-live={urgent ? "assertive" : "polite"} {...rest} />;
}
