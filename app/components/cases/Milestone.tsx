import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/Text";
import { colors, radius, space } from "@/constants/design";

type Props = { title: string; time: string; note?: string | null; current: boolean };

/** The filing of a case, or a change of its status. */
export function Milestone({ title, time, note, current }: Props): ReactElement {
  const color = current ? colors.accent : colors.fieldEdge;
  return (
    <View style={styles.row}>
      <View style={[styles.ring, { borderColor: color }]}>
        <View style={[styles.dot, { backgroundColor: color }]} />
      </View>
      <View style={styles.words}>
        <Text variant="fact" weight="semibold" color="strong">
          {title}
        </Text>
        {!!note && (
          <Text selectable variant="fact">
            {note}
          </Text>
        )}
        <Text variant="meta">{time}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md, paddingVertical: space.xs },
  ring: {
    alignItems: "center",
    justifyContent: "center",
    width: 18,
    height: 18,
    marginTop: 1,
    borderWidth: 2,
    borderRadius: radius.round,
  },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  words: { flex: 1, gap: 2 },
});
