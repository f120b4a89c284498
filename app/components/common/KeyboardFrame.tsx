import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Fills the screen, and shrinks to stay above the keyboard. Edge-to-edge Android no longer does that by itself. */
export function KeyboardFrame({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The keyboard covers the home bar, so the room that the content keeps for it may slide underneath.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.frame}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
