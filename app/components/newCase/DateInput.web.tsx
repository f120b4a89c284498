import type { CSSProperties, ReactElement, SyntheticEvent } from "react";
import { fieldStyles } from "@/components/common/TextField";
import type { DateInputProps } from "./dateInputProps";
import { dayOf } from "./localDay";

const { paddingHorizontal, paddingVertical, ...fieldBox } = fieldStyles.box;
const BOX: CSSProperties = {
  ...fieldBox,
  paddingInline: paddingHorizontal,
  paddingBlock: paddingVertical,
  borderStyle: "solid",
  boxSizing: "border-box",
  width: "100%",
  appearance: "none",
};

export function DateInput({ label, value, errorId, onChange, ref }: DateInputProps): ReactElement {
  // A half-typed date reads as empty and fires no change, so it would be dropped without a word.
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void =>
    onChange(input.validity.badInput ? "incomplete" : input.value || null);
  return (
    <input
      ref={ref}
      type="date"
      aria-label={label}
      aria-invalid={!!errorId}
      aria-describedby={errorId}
      max={dayOf(new Date())}
      defaultValue={value ?? ""}
      onChange={report}
      onBlur={report}
      style={errorId ? { ...BOX, ...fieldStyles.invalid } : BOX}
    />
  );
}
