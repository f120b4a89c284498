import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { screen, waitFor } from "@testing-library/react-native";
import {
  bringToFront,
  killApp,
  launchApp,
  launchSignedIn,
  phone,
  relaunchApp,
  sendToBackground,
  setAirplaneMode,
  standIn,
  waitUntilGone,
} from "../support/app";
import { launchWithCase, MESSAGE, openCase, storedText, TITLE } from "./scene";

const BANNER = "You are offline. Showing what is saved.";

test("a cold start in airplane mode shows the list and a case that was never opened", async () => {
  await launchWithCase();
  setAirplaneMode(true);
  await relaunchApp();
  await screen.findByText(BANNER);
  await openCase();
  expect(screen.queryAllByRole("button", { name: "Translate" })).toHaveLength(0);

  setAirplaneMode(false);
  await waitUntilGone(() => screen.queryAllByText(BANNER)[0]);
  expect(screen.getByRole("button", { name: "Translate" })).toBeOnTheScreen();
});

test("a launch on a link that never answers shows the saved case", async () => {
  await launchWithCase();
  await killApp();
  standIn.gate.switchTo({ mode: "timeout" });
  await launchApp();
  await openCase();
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test("a deleted case does not come back at a cold start", async () => {
  const { shop, filed } = await launchWithCase();
  sendToBackground();
  await succeeded(shop.delete(`/shop/cases/${filed.id}`));
  bringToFront();
  await waitFor(() => expect(storedText().includes(filed.id)).toBe(false));

  setAirplaneMode(true);
  await relaunchApp();
  expect(await screen.findByText(/^No cases found for this email\./)).toBeOnTheScreen();
});

test("damaged copies are fetched again", async () => {
  await launchWithCase();
  await killApp();
  for (const [key, text] of phone.storage) if (key.startsWith("/cache/")) phone.storage.set(key, text.slice(0, 40));
  await launchApp();
  await openCase();
  await waitFor(() => expect(storedText().includes(MESSAGE)).toBe(true));
});

test("a full phone still shows what the server has", async () => {
  const shop = await standIn.api.addShop();
  await launchSignedIn();
  await screen.findByText(/^No cases found/);
  phone.failing.storageWrite = true;
  await shop.fileCase(standIn.email, { title: TITLE });
  sendToBackground();
  bringToFront();
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});
