import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { createContext, use, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardFrame } from "@/components/common/KeyboardFrame";
import { colors, gradients, radius, shadows, sizes, space } from "@/constants/design";
import { useFormInView, type FormInView } from "./useFormInView";

const SHORT_PHONE = 640;
const FormProps = createContext<FormInView["form"] | null>(null);

/** The field, its messages and its button: what the frame keeps above the keyboard. */
export function SignInFields({ children }: { children: ReactNode }): ReactElement {
  return (
    <View {...use(FormProps)} style={styles.fields}>
      {children}
    </View>
  );
}

/** Room above the mark on a tall phone. Centring would move the field whenever a message appears under it. */
export function Headroom(): ReactElement | null {
  const spare = (useWindowDimensions().height - SHORT_PHONE) / 3;
  return useIsWide() || spare <= 0 ? null : <View style={{ height: spare }} />;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wide;
}

/** A blue wash on a phone, and a white card on navy in a wide window. It scrolls, and stays above the keyboard. */
export function SignInFrame({ children }: { children: ReactNode }): ReactElement {
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const { room, scroller, form } = useFormInView();
  return (
    <LinearGradient
      colors={wide ? gradients.wideSignIn : gradients.signIn}
      start={{ x: 0, y: 0 }}
      end={{ x: wide ? 1 : 0, y: 1 }}
      style={[styles.page, { paddingTop: top }]}
    >
      <StatusBar style={wide ? "light" : "dark"} />
      <KeyboardFrame>
        <View {...room} style={styles.page}>
          <ScrollView
            {...scroller}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scroll, { paddingBottom: bottom + space.gutter }]}
          >
            <View role="main" style={[styles.column, wide ? styles.card : styles.fill]}>
              <FormProps value={form}>{children}</FormProps>
            </View>
          </ScrollView>
        </View>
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
  fields: { gap: space.md },
  fill: { flexGrow: 1 },
  card: { padding: space.xl, borderRadius: radius.sheet, backgroundColor: colors.card, ...shadows.dialog },
});
