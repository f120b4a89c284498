/** Control characters other than tab and line feed, and those that reorder text or break a line unseen. */
const UNSAFE = /(?![\t\n])[\p{Cc}\u2028-\u202E\u2066-\u2069]/gu;

/** Text that a terminal shows and does not obey. The escapes are JSON's, so JSON keeps its meaning. */
export function printable(text: string): string {
  return text.replace(UNSAFE, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`);
}

/** Prints a command's result, for a program with `--json` and for a person without. */
export function printResult({ json }: { json?: boolean }, result: object, words: string): void {
  console.log(printable(json ? JSON.stringify(result, null, 2) : words));
}

/** Rows in aligned columns. */
export function table(heading: string[], rows: string[][]): string {
  const widths = heading.map((title, column) =>
    rows.reduce((most, row) => Math.max(most, row[column]?.length ?? 0), title.length),
  );
  return [heading, ...rows]
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join("  ")
        .trimEnd(),
    )
    .join("\n");
}
