import { CODE_LIMITS, type UiLanguage } from "@complaint-tracker/contract";
import { APP_NAMES, writeLetter } from "../mail/letter";
import type { Mail } from "../mail/mailer";

const MINUTES = CODE_LIMITS.validSeconds / 60;

/* A phone offers a code that stands unbroken, next to the word for it, with no other long number near. */
const en = {
  subject: (code: string) => `${code} is your sign-in code for ${APP_NAMES.en}`,
  heading: "Your sign-in code",
  use: `Enter it in the app within ${MINUTES} minutes. It works once.`,
  warning: "Never share the code, not even with a shop. If you did not ask for it, you can ignore this email.",
  footer: (supportEmail: string) => `Trouble signing in? Write to ${supportEmail}`,
};

const nb: typeof en = {
  subject: (code) => `${code} er engangskoden din til ${APP_NAMES.nb}`,
  heading: "Din engangskode",
  use: `Skriv den inn i appen innen ${MINUTES} minutter. Den kan bare brukes én gang.`,
  warning: "Del aldri koden, heller ikke med en butikk. Har du ikke bedt om den, kan du se bort fra denne e-posten.",
  footer: (supportEmail) => `Får du ikke logget inn? Skriv til ${supportEmail}`,
};

export function codeMail(to: string, language: UiLanguage, code: string, supportEmail: string): Mail {
  const words = { en, nb }[language];
  return writeLetter({
    to,
    language,
    subject: words.subject(code),
    heading: words.heading,
    blocks: [
      { kind: "code", text: code },
      { kind: "paragraph", text: words.use },
      { kind: "paragraph", text: words.warning },
    ],
    footer: words.footer(supportEmail),
  });
}
