import punycode from "punycode/punycode.js";
import * as z from "zod/mini";
import { TEXT_LIMITS } from "./limits";
import { codePointLength, trimBlank } from "./text";

const LOCAL_PART = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+(\.[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+)*$/u;
const TYPED_DOMAIN = /^[\p{L}\p{M}\p{N}.-]+$/u;
const ASCII_DOMAIN = /^([a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{0,61}[a-z0-9]$/;

/** The one form in which an address is stored and compared, or null when it is not an address. */
export function canonicalEmail(typed: string): string | null {
  const cleaned = trimBlank(typed).toLowerCase().normalize("NFC");
  if (codePointLength(cleaned) > TEXT_LIMITS.email) return null;
  const [local = "", domain = "", ...rest] = cleaned.split("@");
  if (rest.length > 0 || !LOCAL_PART.test(local) || !TYPED_DOMAIN.test(domain)) return null;
  const asciiDomain = punycode.toASCII(domain.normalize("NFKC").toLowerCase());
  const address = `${local}@${asciiDomain}`;
  const valid = ASCII_DOMAIN.test(asciiDomain) && codePointLength(address) <= TEXT_LIMITS.email;
  return valid && isDecodable(asciiDomain) ? address : null;
}

/** A canonical address as people read it, with its domain in Unicode. */
export function readableEmail(canonical: string): string {
  return punycode.toUnicode(canonical);
}

function isDecodable(asciiDomain: string): boolean {
  try {
    return punycode.toASCII(punycode.toUnicode(asciiDomain)) === asciiDomain;
  } catch {
    return false;
  }
}

/** Takes an address as typed and gives its canonical form. */
export const emailSchema = z.string().check(
  z.refine((typed) => trimBlank(typed) !== "", { error: "required", abort: true }),
  z.refine((typed) => canonicalEmail(typed) !== null, { error: "invalid_email", abort: true }),
  z.overwrite((typed) => canonicalEmail(typed) ?? typed),
);
