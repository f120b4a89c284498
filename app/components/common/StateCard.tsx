import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, space } from "@/constants/design";
import { Button } from "./Button";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

type Props = {
  /** Without one, a spinner turns. */
  icon?: IconName;
  title: string;
  hint?: string;
  onRetry?: () => void;
  children?: ReactNode;
};

/** An empty, loading or failed screen. */
export function StateCard({ icon, title, hint, onRetry, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {icon ? (
        <IconTile icon={icon} size={72} round />
      ) : (
        <ActivityIndicator size="large" color={colors.link} aria-hidden />
      )}
      <Text variant="cardTitle" heading={2} centered>
        {title}
      </Text>
      {hint !== undefined && <Text centered>{hint}</Text>}
      {onRetry && <Button kind="outline" small icon="refresh-outline" label={t("common.retry")} onPress={onRetry} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: space.xl, paddingHorizontal: space.lg },
});
