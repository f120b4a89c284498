/** Control characters other than tab and line feed, and those that reorder text or break a line unseen. */
const UNSAFE = /(?![\t\n])[\p{Cc}\u2028-\u202E\u2066-\u2069]/gu;

/** Text that a terminal shows and does not obey. The escapes are JSON's, so JSON keeps its meaning. */
export function printable(text: string): string {
  return text.replace(UNSAFE, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`);
}
