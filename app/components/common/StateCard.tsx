import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, space } from "@/constants/design";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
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
      {icon ? <Icon name={icon} size={40} /> : <ActivityIndicator size="large" color={colors.link} aria-hidden />}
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
