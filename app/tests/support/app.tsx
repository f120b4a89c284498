import { STAND_IN_CODE } from "@complaint-tracker/stand-in/constants";
import NetInfo from "@react-native-community/netinfo";
import { act, cleanupAsync, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { hideAsync } from "expo-splash-screen";
import { Modal } from "react-native";
import App from "@/App";
import { announceAppState, announceNetwork } from "./deviceFakes";
import { dropRequests, timeOutRequests } from "./network";
import { phone } from "./phone";
import { appProcess } from "./process";
import { standIn } from "./standIn";

export { phone, standIn };

export const EMAIL_FIELD = /^(Email address|E-postadresse)$/;
export const CODE_FIELD = /^(One-time code|Engangskode)$/;

/** Starts the whole app on what the phone holds, and waits until the splash is gone. */
export async function launchApp() {
  appProcess.run = {};
  announceAppState("active");
  hideAsync.mockClear();
  render(<App />);
  await waitFor(() => expect(hideAsync).toHaveBeenCalled());
}

/** As the system kills it: no write, request or answer that was under way is completed. */
export async function killApp() {
  appProcess.run = null;
  dropRequests();
  await cleanupAsync();
  NetInfo.configure({ reachabilityShouldRun: () => false });
  await new Promise((resolve) => setTimeout(resolve));
}

export async function relaunchApp() {
  await killApp();
  await launchApp();
}

/** Waits for the button, and presses it. */
export async function press(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

/** Waits for the open dialog's button, and presses it. */
export async function confirm(name) {
  fireEvent.press(
    await waitFor(() => within(screen.UNSAFE_getByType(Modal)).getByRole("button", { name, disabled: false })),
  );
}

/** Waits for the field, and replaces its text as a paste would. */
export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** From Welcome to Code entry, in either language. */
export async function askForCode(address = standIn.email) {
  await fill(EMAIL_FIELD, address);
  await press(/^Send (code|kode)$/);
  await screen.findByLabelText(CODE_FIELD);
}

/** From Welcome to Cases, on the app's own screens. */
export async function signIn(address = standIn.email) {
  await askForCode(address);
  await fill(CODE_FIELD, STAND_IN_CODE);
  await screen.findByRole("button", { name: /^(Settings|Innstillinger)$/ });
}

export async function launchSignedIn(address = standIn.email) {
  await launchApp();
  await signIn(address);
}

export function setAirplaneMode(on) {
  phone.connected = !on;
  act(() => {
    if (on) dropRequests();
    announceNetwork();
  });
}

export const sendToBackground = () => act(() => announceAppState("background"));
export const bringToFront = () => act(() => announceAppState("active"));

/** Moves the phone's clock and the server's. No timer fires, but a request that has waited so long times out. */
export async function skipTime(seconds) {
  await standIn.advanceClock(seconds);
  phone.clockAheadMs += seconds * 1000;
  timeOutRequests(seconds * 1000);
}

/** Waits until a query finds nothing. Comparing elements would print their whole tree at every try. */
export const waitUntilGone = (query) => waitFor(() => expect(Boolean(query())).toBe(false));
