import { screen, waitFor } from "@testing-library/react-native";
import { launchSignedIn, phone, press, standIn } from "../support/app";

export const TITLE = "Vaskemaskinen lekker";
export const MESSAGE = "Vi har mottatt saken din og ser på den nå.";

export const storedText = () => [...phone.storage.values()].join("\n");
export const waitUntilStored = (text) => waitFor(() => expect(storedText().includes(text)).toBe(true));

/** On Cases, with one case that has an unread message and is saved on the phone. */
export async function launchWithCase() {
  const shop = await standIn.api.addShop();
  const filed = await shop.fileCase(standIn.email, { title: TITLE });
  await shop.reply(filed.id, MESSAGE);
  await launchSignedIn();
  await waitUntilStored(MESSAGE);
  return { shop, filed };
}

export async function openCase() {
  await press(new RegExp(TITLE));
  await screen.findByText(MESSAGE);
}
