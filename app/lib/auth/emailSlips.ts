import { canonicalEmail, trimBlank } from "@complaint-tracker/contract";

const COMMON_DOMAINS = [
  "gmail.com",
  "hotmail.com",
  "hotmail.no",
  "outlook.com",
  "icloud.com",
  "online.no",
  "live.no",
  "live.com",
  "yahoo.com",
  "yahoo.no",
];

/** Other mail providers, one slip away from a common one. */
const LOOKALIKES = ["mail.com", "email.com", "ymail.com", "live.nl", "online.nl", "hotmail.nl", "yahoo.ro"];

/** One letter too many, too few or wrong, or two letters swapped. */
function isOneSlipFrom(typed: string, meant: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  const [rest, meantRest] = [typed.slice(at), meant.slice(at)];
  const swapped = rest.charAt(1) + rest.charAt(0) + rest.slice(2);
  return [rest.slice(1), swapped].includes(meantRest) || [rest, rest.slice(1)].includes(meantRest.slice(1));
}

/** The address that was probably meant, where the domain looks like a slip of the finger. */
export function likelyMeantEmail(typed: string): string | null {
  const [, local, domain] = /^([^@]+)@([^@]+)$/.exec(trimBlank(typed).toLowerCase()) ?? [];
  if (!domain || COMMON_DOMAINS.includes(domain) || LOOKALIKES.includes(domain)) return null;
  const meant = domain === "gmail.no" ? "gmail.com" : COMMON_DOMAINS.find((common) => isOneSlipFrom(domain, common));
  return meant ? canonicalEmail(`${local}@${meant}`) : null;
}
