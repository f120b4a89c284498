/** The queries that are stored on the device. */
export const cacheKeys = {
  list: ["list"],
  user: ["user"],
  about: ["about"],
  languages: ["languages"],
  readMarks: ["readMarks"],
  histories: ["history"],
  history: (caseId: string) => ["history", caseId],
  translationsIn: (caseId: string) => ["translations", caseId],
  translations: (caseId: string, messageId: string) => ["translations", caseId, messageId],
} as const;

const STORED: unknown[] = Object.values(cacheKeys).map((key) => (typeof key === "function" ? key("", "") : key)[0]);

export function isStored(queryKey: readonly unknown[]): boolean {
  return STORED.includes(queryKey[0]);
}
