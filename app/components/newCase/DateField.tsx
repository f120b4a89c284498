import { useId, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FieldError } from "@/components/common/FieldError";
import { Text } from "@/components/common/Text";
import { DateInput } from "./DateInput";
import type { DateInputProps } from "./dateInputProps";

type Props = Omit<DateInputProps, "errorId"> & { error?: string };

export function DateField({ error, ...input }: Props): ReactElement {
  const errorId = useId();
  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold" color="body" aria-hidden>
        {input.label}
      </Text>
      <DateInput {...input} errorId={error && errorId} />
      {!!error && <FieldError id={errorId} text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
