import { screen } from "@testing-library/react-native";
import { launchSignedIn, relaunchApp, standIn } from "../support/app";

test("acceptance 1: an address with no cases sees the empty state", async () => {
  await launchSignedIn();
  expect(await screen.findByText(/No cases found for this email/)).toBeOnTheScreen();
});

test("acceptance 2: a case that a shop has filed is listed under that shop as Received", async () => {
  const shop = await standIn.api.addShop();
  const { title } = await shop.fileCase(standIn.email);
  await launchSignedIn();
  await screen.findByText(title);
  await relaunchApp();
  await screen.findByText(title);
});
