import { bothLanguages } from "./bothLanguages";

export const translationTexts = bothLanguages(
  {
    translate: "Translate",
    title: "Translate message",
    target: "Translate to",
    working: "Translating …",
    machineMade: "Machine translation",
    sameLanguage: "Already in your language",
    unavailable: "Translation unavailable, try again",
    noEngine: "Translation is not set up for this service.",
  },
  {
    translate: "Oversett",
    title: "Oversett meldingen",
    target: "Oversett til",
    working: "Oversetter …",
    machineMade: "Maskinoversettelse",
    sameLanguage: "Allerede på ditt språk",
    unavailable: "Kunne ikke oversette, prøv igjen",
    noEngine: "Oversettelse er ikke satt opp for denne tjenesten.",
  },
);
