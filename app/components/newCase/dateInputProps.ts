/** A date as `YYYY-MM-DD`, or null for none. A browser also gives what is half typed, which is no date. */
export type DateInputProps = {
  label: string;
  value: string | null;
  /** The id of the message that says what is wrong with the value. */
  errorId?: string;
  /** Lets the form focus a wrong date. Only a browser takes one. */
  ref?: (input: { focus: () => void } | null) => void;
  onChange: (date: string | null) => void;
};
