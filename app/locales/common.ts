import { STATUS_NAMES } from "@complaint-tracker/contract";
import { bothLanguages } from "./bothLanguages";

export const commonTexts = bothLanguages(
  {
    appName: "My cases",
    signIn: "Sign in",
    enterCode: "Enter the code",
    back: "Back",
    cancel: "Cancel",
    close: "Close",
    retry: "Try again",
    loading: "Loading …",
    language: "App language",
    offline: "You are offline. Showing what is saved.",
    needsConnection: "No connection. Try again when you are online.",
    wentWrong: "Something went wrong. Try again.",
    you: "You",
    status: STATUS_NAMES.en,
  },
  {
    appName: "Mine saker",
    signIn: "Logg inn",
    enterCode: "Skriv inn koden",
    back: "Tilbake",
    cancel: "Avbryt",
    close: "Lukk",
    retry: "Prøv igjen",
    loading: "Laster …",
    language: "Språk i appen",
    offline: "Du er uten nett. Viser lagret innhold.",
    needsConnection: "Ingen forbindelse. Prøv igjen når du er på nett.",
    wentWrong: "Noe gikk galt. Prøv igjen.",
    you: "Du",
    status: STATUS_NAMES.nb,
  },
);
