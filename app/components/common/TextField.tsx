import { useId, type ReactElement, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { colors, radius, sizes, space } from "@/constants/design";
import { fonts } from "@/constants/fonts";
import { FieldError } from "./FieldError";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = TextInputProps & {
  label: string;
  error?: string;
  icon?: IconName;
  /** White and round, as at sign-in. */
  pill?: boolean;
  ref?: Ref<TextInput>;
};

export function TextField({ label, error, icon, pill, style, ...rest }: Props): ReactElement {
  const errorId = useId();
  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold" color="body" aria-hidden>
        {label}
      </Text>
      <View>
        <TextInput
          aria-label={label}
          {...(error && { "aria-invalid": true, "aria-describedby": errorId })}
          placeholderTextColor={colors.secondary}
          {...rest}
          style={[
            fieldStyles.box,
            pill && styles.pill,
            icon && styles.afterIcon,
            rest.multiline && styles.multiline,
            !!error && fieldStyles.invalid,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={colors.fieldEdge} />
          </View>
        )}
      </View>
      {!!error && <FieldError id={errorId} text={error} />}
    </View>
  );
}

/** For controls that should look like a text field. Below 16 points, Safari zooms in on focus. */
export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    outlineColor: colors.link,
    borderRadius: radius.field,
    backgroundColor: colors.field,
    color: colors.strong,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  pill: { borderRadius: radius.round, backgroundColor: colors.card, paddingHorizontal: space.section },
  afterIcon: { paddingLeft: 48 },
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: "top" },
  icon: { position: "absolute", top: 0, bottom: 0, left: 18, justifyContent: "center", pointerEvents: "none" },
});
