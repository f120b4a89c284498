import { CODE_LIMITS } from "@complaint-tracker/contract";

/** Six digits that stand by themselves, perhaps split in the middle. */
const WHOLE_CODE = /(?:^|\D)(\d{3})[\s\u2010-\u2015-]?(\d{3})(?!\d)/;
/** Number pads in Arabic, Persian and Urdu type these. In both rows, the last hex digit is the value. */
const EASTERN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

function wholeCodeIn(text: string): string | undefined {
  return WHOLE_CODE.exec(text)?.slice(1).join("");
}

/** What the code field should hold, when typing, pasting or autofill has changed `before` into `edited`. */
export function codeAfterEdit(before: string, edited: string): string {
  const text = edited.normalize("NFKC").replace(EASTERN_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
  const digits = text.replace(/\D/g, "");
  if (digits.length <= CODE_LIMITS.digits) return digits;
  // A whole code replaces what was there, wherever the cursor stood. A seventh digit changes nothing.
  for (let cursor = before.length; cursor >= 0; cursor--) {
    const [head, tail] = [before.slice(0, cursor), before.slice(cursor)];
    if (text.startsWith(head) && text.endsWith(tail)) {
      return wholeCodeIn(text.slice(cursor, text.length - tail.length)) ?? wholeCodeIn(text) ?? before;
    }
  }
  return wholeCodeIn(text) ?? before;
}
