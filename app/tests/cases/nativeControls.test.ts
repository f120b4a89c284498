import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { colors } from "@/constants/design";
import { press, relaunchApp, setAirplaneMode, standIn } from "../support/app";
import { launchWithCase, MESSAGE, openCase, waitUntilStored } from "./scene";

const GERMAN = `[fake nb>de] ${MESSAGE}`;

const offered = () => screen.UNSAFE_getByType(Picker).props.children.map(({ props }) => props);

/** Sends the event that each platform's own picker sends. */
async function choose(name) {
  const picker = await screen.findByTestId("language-picker");
  const position = offered().findIndex(({ label }) => label === name);
  if (Platform.OS === "android") fireEvent(picker, "select", { nativeEvent: { position } });
  else fireEvent(picker, "change", { nativeEvent: { newIndex: position, newValue: offered()[position].value } });
}

test("the phone's picker chooses the language, and the translation can be had again offline", async () => {
  await launchWithCase();
  await openCase();
  await press("Translate");
  await choose("Deutsch");
  expect(offered().length).toBeGreaterThan(30);
  fireEvent.press(screen.getAllByRole("button", { name: "Translate" }).at(-1));
  await screen.findByText(GERMAN);
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  await waitUntilStored(GERMAN);

  setAirplaneMode(true);
  await relaunchApp();
  await screen.findByText(/You are offline/);
  await openCase();
  await press("Translate");
  expect(offered()).toMatchObject([{ label: "Deutsch" }]);
  fireEvent.press(screen.getAllByRole("button", { name: "Translate" }).at(-1));
  expect(await screen.findByText(GERMAN)).toBeOnTheScreen();
  expect(standIn.count("/translate$")).toBe(1);
});

test("the picker and the switch in Settings save to the server", async () => {
  await launchWithCase();
  await press("Settings");
  await press(/Default translation language/);
  await choose("Polski");
  await press("Save");
  fireEvent(screen.getByLabelText("Email notifications"), "valueChange", false);

  const elsewhere = await standIn.api.signIn(standIn.email);
  await waitFor(async () =>
    expect(await succeeded(elsewhere.get("/me"))).toMatchObject({ translateTo: "pl", notifyByEmail: false }),
  );
});

test("a screen reader gets the switch's name, and the picker's arrow has its own colour", async () => {
  await launchWithCase();
  await press("Settings");
  expect(await screen.findByLabelText("Email notifications")).toHaveProp("accessibilityLabel", "Email notifications");
  await press(/Default translation language/);
  await screen.findByTestId("language-picker");
  expect(screen.UNSAFE_getByType(Picker).props.dropdownIconColor).toBe(colors.link);
});

test("the support row opens the mail app", async () => {
  await launchWithCase();
  await press("Settings");
  await press(/Write to hjelp@example.com/);
  expect(openURL).toHaveBeenCalledWith("mailto:hjelp@example.com");
});
