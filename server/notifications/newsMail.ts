import { SCREEN_PATHS, STATUS_NAMES, type CaseStatus, type UiLanguage } from "@complaint-tracker/contract";
import { writeLetter } from "../mail/letter";
import type { Mail } from "../mail/mailer";

export type CaseNews = {
  email: string;
  language: UiLanguage;
  caseId: string;
  shopName: string;
  reference: string;
  status: CaseStatus;
};

const en = {
  subject: ({ shopName, reference }: CaseNews) => `News from ${shopName} in case ${reference}`,
  heading: "There is news in your case",
  shop: "Shop",
  reference: "Reference",
  status: "Status",
  open: "Open the case",
  footer: "Answer in the app: the shop does not see replies to this email. You can turn these emails off in Settings.",
};

const nb: typeof en = {
  subject: ({ shopName, reference }) => `Nytt fra ${shopName} i sak ${reference}`,
  heading: "Det er nytt i saken din",
  shop: "Butikk",
  reference: "Saksnummer",
  status: "Status",
  open: "Åpne saken",
  footer: "Svar i appen: butikken ser ikke svar på denne e-posten. Du kan slå av e-postvarsler under Innstillinger.",
};

/** It holds no message text: mail is less private than the app. */
export function newsMail(news: CaseNews, publicUrl: string): Mail {
  const { language } = news;
  const words = { en, nb }[language];
  return writeLetter({
    to: news.email,
    language,
    subject: words.subject(news),
    heading: words.heading,
    blocks: [
      { kind: "fact", label: words.shop, text: news.shopName },
      { kind: "fact", label: words.reference, text: news.reference },
      { kind: "fact", label: words.status, text: STATUS_NAMES[language][news.status] },
      { kind: "link", label: words.open, url: publicUrl + SCREEN_PATHS.caseDetail.replace(":caseId", news.caseId) },
    ],
    footer: words.footer,
  });
}
