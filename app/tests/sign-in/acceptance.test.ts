import { screen } from "@testing-library/react-native";
import {
  bringToFront,
  CODE_FIELD,
  fill,
  launchApp,
  launchSignedIn,
  phone,
  press,
  sendToBackground,
  signIn,
  skipTime,
  standIn,
  waitUntilGone,
} from "../support/app";
import {
  codeField,
  deleteOnAnotherDevice,
  guessWrongly,
  launchToCodeEntry,
  launchWithCase,
  leave,
  resendButton,
  seeCases,
  seeWelcome,
} from "./steps";

test("acceptance 1: an address with no cases sees the empty state", async () => {
  await launchSignedIn();
  const text = "No cases found for this email. File your complaint through the shop's form, then come back.";
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("acceptance 2: a case that a shop has filed is listed under that shop as Received", async () => {
  const { shop, title } = await launchWithCase();
  const shown = screen.getAllByText(new RegExp(`^(${shop.name}|${title}|Received)$`));
  expect(shown.map(({ children }) => children.join(""))).toEqual([shop.name, title, "Received"]);
});

test("acceptance 3: five wrong codes lock the field until a new code is requested", async () => {
  await launchToCodeEntry();
  await guessWrongly(5);
  expect(codeField()).toBeDisabled();

  await skipTime(60);
  await waitUntilGone(() => screen.queryByText(/^Available in/));
  expect(codeField()).toBeDisabled();
  expect(resendButton()).toBeEnabled();
  await press("Send a new code");
  await screen.findByText("A new code is on its way.");
  expect(codeField()).toBeEnabled();
  await fill(CODE_FIELD, "123456");
  await seeCases();
});

test("acceptance 11: deleting the sign-in here signs the other device out, and the cases remain", async () => {
  const { title } = await launchWithCase();
  const otherDevice = await standIn.api.signIn(standIn.email);
  await leave("Delete sign-in");
  await screen.findByText(/Your sign-in is deleted/);
  await seeWelcome();
  expect((await otherDevice.get("/cases")).status).toBe(401);

  await signIn();
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test("acceptance 11: deleting the sign-in elsewhere returns this device to Welcome, and the cases remain", async () => {
  const { title } = await launchWithCase();
  sendToBackground();
  await deleteOnAnotherDevice();
  bringToFront();
  await screen.findByText(/ended from another device/);

  await signIn();
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test("acceptance 12: a French device gets English", async () => {
  phone.languageTag = "fr-FR";
  await launchApp();
  expect(screen.getByRole("button", { name: "Send code" })).toBeOnTheScreen();
});
