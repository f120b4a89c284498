import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, space } from "@/constants/design";
import { Announcement } from "./Announcement";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { text: string; id?: string };

export function FieldError({ text, id }: Props): ReactElement {
  return (
    <Announcement id={id} text={text} urgent style={styles.row}>
      <Icon name="alert-circle-outline" size={16} color={colors.dangerStrong} />
      <Text variant="secondary" color="dangerStrong" style={styles.text}>
        {text}
      </Text>
    </Announcement>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.xs },
  text: { flexShrink: 1 },
});
