import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardFrame } from "@/components/common/KeyboardFrame";
import { colors, gradients, radius, shadows, sizes, space } from "@/constants/design";

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

/** A blue wash on a phone, and a white card on navy in a wide window. It scrolls, and stays above the keyboard. */
export function SignInFrame({ children }: { children: ReactNode }): ReactElement {
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={wide ? gradients.wideSignIn : gradients.signIn}
      start={{ x: 0, y: 0 }}
      end={{ x: wide ? 1 : 0, y: 1 }}
      style={[styles.page, { paddingTop: top }]}
    >
      <StatusBar style={wide ? "light" : "dark"} />
      <KeyboardFrame>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scroll, { paddingBottom: bottom + space.gutter }]}
        >
          <View role="main" style={[styles.column, wide ? styles.card : styles.fill]}>
            {children}
          </View>
        </ScrollView>
      </KeyboardFrame>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scroll: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: space.gutter,
    paddingHorizontal: space.section,
  },
  column: { width: "100%", maxWidth: sizes.signInCard, gap: space.gutter },
  fill: { flexGrow: 1 },
  card: { padding: space.xl, borderRadius: radius.sheet, backgroundColor: colors.card, ...shadows.dialog },
});
