import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode, Ref } from "react";
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, space } from "@/constants/design";
import { Header, type HeaderProps } from "./Header";
import { KeyboardFrame } from "./KeyboardFrame";
import { useColumnStyle } from "./useColumnStyle";

type Props = HeaderProps & {
  children: ReactNode;
  /** Pinned to the bottom on white, above the keyboard and the home bar. */
  footer?: ReactNode;
};

/** A signed-in screen. Its child is a `PageScroll`, or a list whose items stand in a `Column`. */
export function Page({ children, footer, ...header }: Props): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      <KeyboardFrame>
        <Header {...header} />
        <View role="main" style={styles.main}>
          {children}
          {footer ? (
            <View style={[styles.footer, { paddingBottom: bottom + space.sm }]}>
              <Column>{footer}</Column>
            </View>
          ) : (
            <View style={{ height: bottom }} />
          )}
        </View>
      </KeyboardFrame>
    </View>
  );
}

export function Column({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useColumnStyle(), style]} />;
}

/** A column whose first card reaches up into the navy of the header. */
function OverlappingColumn({ style, ...rest }: ViewProps): ReactElement {
  return (
    <View>
      <View style={styles.navy} />
      <Column {...rest} style={[styles.overlapping, style]} />
    </View>
  );
}

type ScrollProps = ScrollViewProps & { overlap?: boolean; ref?: Ref<ScrollView> };

export function PageScroll({ overlap, children, ...rest }: ScrollProps): ReactElement {
  const Content = overlap ? OverlappingColumn : Column;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" {...rest}>
      <Content style={[styles.scrolled, !overlap && styles.belowHeader]}>{children}</Content>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  main: { flex: 1 },
  navy: { height: sizes.overlap, backgroundColor: colors.navy },
  overlapping: { marginTop: -sizes.overlap },
  scrolled: { gap: space.md, paddingBottom: space.lg },
  belowHeader: { paddingTop: space.gutter },
  footer: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
});
