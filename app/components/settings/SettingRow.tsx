import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { cardStyles } from "@/components/common/Card";
import { Icon, type IconName } from "@/components/common/Icon";
import { IconTile } from "@/components/common/IconTile";
import { Tappable } from "@/components/common/Tappable";
import { Text } from "@/components/common/Text";
import { colors, space } from "@/constants/design";

type Props = {
  icon: IconName;
  title: string;
  hint?: string;
  danger?: boolean;
  /** Makes the whole row a button. */
  onPress?: () => void;
  /** A control at the row's end. */
  children?: ReactNode;
};

export function SettingRow({ icon, title, hint, danger, onPress, children }: Props): ReactElement {
  const Row = onPress ? Tappable : View;
  return (
    <Row {...(onPress && { onPress })} style={[cardStyles.card, styles.row]}>
      <IconTile icon={icon} size={48} tone={danger ? "danger" : "info"} round />
      <View style={styles.rest}>
        <View style={styles.words}>
          <Text weight="semibold" color={danger ? "dangerStrong" : "strong"}>
            {title}
          </Text>
          {hint !== undefined && <Text variant="secondary">{hint}</Text>}
        </View>
        {children}
      </View>
      {onPress && <Icon name="chevron-forward-outline" color={colors.secondary} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  rest: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: 2 },
});
