import { screen } from "@testing-library/react-native";
import { askForCode, CODE_FIELD, confirm, fill, launchApp, launchSignedIn, press, standIn } from "../support/app";

export const seeWelcome = () => screen.findByRole("button", { name: /^Send (code|kode)$/ });
export const seeCases = () => screen.findByRole("button", { name: /^(Settings|Innstillinger)$/ });
export const codeField = () => screen.getByLabelText(CODE_FIELD);
export const resendButton = () => screen.getByRole("button", { name: "Send a new code" });
export const guesses = () => standIn.count("^POST /auth/verify");

export async function launchToCodeEntry() {
  await launchApp();
  await askForCode();
}

export async function guessWrongly(times) {
  for (let attempt = 1; attempt <= times; attempt++) {
    await fill(CODE_FIELD, `00000${attempt}`);
    await screen.findByText(
      attempt < 5 ? new RegExp(`You have ${5 - attempt} attempts? left`) : /Too many wrong codes/,
    );
  }
}

export async function useUpCodes(count) {
  for (let sent = 0; sent < count; sent++) await standIn.api.nobody.post("/auth/code", { email: standIn.email });
}

export async function launchWithCase() {
  const shop = await standIn.api.addShop();
  const filed = await shop.fileCase(standIn.email);
  await launchSignedIn();
  await screen.findByText(filed.title);
  return { shop, ...filed };
}

/** `way` is the row in Settings: "Sign out" or "Delete sign-in". */
export async function leave(way) {
  await press("Settings");
  await press(new RegExp(`^${way}`));
  await confirm(way === "Sign out" ? "Sign out" : "Delete");
}

export async function deleteOnAnotherDevice() {
  await (await standIn.api.signIn(standIn.email)).delete("/me");
}
