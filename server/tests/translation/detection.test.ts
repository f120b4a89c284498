import { describe, expect, test } from "vitest";
import { detectLanguage } from "../../translation/detection";

const MESSAGES = {
  nb: [
    "Takk!",
    "OK",
    "Hei",
    "Ja",
    "Sendt",
    "For sent",
    "Service",
    "Bare hyggelig",
    "God helg!",
    "Mottatt, takk",
    "Saken er avsluttet.",
    "Den er sendt til service",
    "Send inn kvittering",
    "👍",
    "4711 0815",
    "https://butikk.example/retur/your-return-label-is-ready",
    "Mvh Ola, Fjellvik Elektro AS",
    "HEI, VAREN ER KLAR TIL HENTING I BUTIKKEN",
    "Pa\u030a fredag fa\u030ar du svar fra\u030a verkstedet va\u030art.",
    "Vi har mottatt saken din og ser på den nå.",
    "Varen er sendt til verkstedet, og vi forventer svar i løpet av ti dager.",
    "Vi beklager ventetiden. Pengene er tilbake på din konto om tre dager.",
    "Vi har ikkje fått svar frå leverandøren enno, men gjev beskjed så snart vi veit meir.",
    "Din Wireless Noise Cancelling Headset er klar til henting.",
    "Ny Smart TV Ultra HD er bestilt",
    "Vi sender en ny Power Supply Unit",
    "Feilen skyldes fukt, og dekkes ikke av garantien. Se https://shop.example/terms-and-conditions/warranty",
  ],
  en: [
    "Thank you!",
    "We have received your complaint.",
    "Please send us a photo of the damage.",
    "YOUR REFUND HAS BEEN APPROVED AND IS ON ITS WAY",
    "Hi Bjørn, your parcel left Tromsø this morning and should arrive on Friday.",
  ],
  sv: ["Vi har tagit emot ditt ärende och återkommer så snart vi har undersökt varan."],
  da: ["Vi har modtaget din henvendelse og vender tilbage hurtigst muligt. Du er velkommen til at ringe til os."],
  de: ["Wir haben Ihre Reklamation erhalten und melden uns in Kürze."],
  pl: ["Otrzymaliśmy Twoją reklamację i wkrótce się odezwiemy."],
  fr: ["Nous avons bien reçu votre réclamation et reviendrons vers vous."],
  uk: ["Ми отримали вашу скаргу і скоро відповімо."],
  ar: ["لقد استلمنا شكواك وسنرد عليك قريباً."],
  "zh-Hans": ["我们已收到您的投诉，会尽快回复。"],
};

describe.each(Object.entries(MESSAGES))("%s is the language of", (language, texts) => {
  test.each(texts)("%j", async (text) => expect(await detectLanguage(text)).toBe(language));
});
