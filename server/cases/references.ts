import { randomInt } from "node:crypto";

/** Letters and digits that cannot be mistaken for each other, and spell no words. */
const SYMBOLS = "23456789BCDFGHJKMNPQRSTVWXZ";
const APP_REFERENCE = new RegExp(`^APP-[${SYMBOLS}]{4}-[${SYMBOLS}]{4}$`);

/** The reference of a case filed in the app, such as APP-7K3Q-9XWD. Shops cannot file references of this shape. */
export function randomReference(): string {
  const group = (): string => Array.from({ length: 4 }, () => SYMBOLS[randomInt(SYMBOLS.length)]).join("");
  return `APP-${group()}-${group()}`;
}

export function isAppReference(reference: string): boolean {
  return APP_REFERENCE.test(reference);
}
