import { OWN_NAMES } from "@/constants/languages";

/** A language that a newer translation service has added goes by its code. */
export function ownName(code: string): string {
  return OWN_NAMES[code] ?? code;
}

export function byOwnName(codes: string[]): string[] {
  return [...codes].sort((one, other) => ownName(one).localeCompare(ownName(other), "en"));
}
