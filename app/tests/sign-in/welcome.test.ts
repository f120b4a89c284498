import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  askForCode,
  bringToFront,
  CODE_FIELD,
  EMAIL_FIELD,
  fill,
  launchApp,
  phone,
  press,
  relaunchApp,
  setAirplaneMode,
  signIn,
  skipTime,
  standIn,
} from "../support/app";
import { leave, seeCases, seeWelcome, useUpCodes } from "./steps";

const emailField = () => screen.getByLabelText(EMAIL_FIELD);
const mailedTo = async () => (await standIn.mail()).map(({ to }) => to);

async function send(address) {
  await launchApp();
  await fill(EMAIL_FIELD, address);
  await press("Send code");
}

describe("language", () => {
  test.each([
    ["nb-NO", "Send kode"],
    ["nn-NO", "Send kode"],
    ["no", "Send kode"],
    ["en-NO", "Send code"],
    ["nso-ZA", "Send code"],
  ])("a device in %s shows %s", async (languageTag, name) => {
    phone.languageTag = languageTag;
    await launchApp();
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  });

  test("follows the device while the app runs, until the user chooses", async () => {
    await launchApp();
    phone.languageTag = "nb-NO";
    bringToFront();
    await screen.findByText("Send kode");
    fireEvent.press(screen.getByRole("radio", { name: "English (EN)" }));
    bringToFront();
    expect(await screen.findByText("Send code")).toBeOnTheScreen();
  });

  test("a choice keeps the typed address, and holds for the mail, the next launch and the server", async () => {
    await launchApp();
    await fill(EMAIL_FIELD, standIn.email);
    fireEvent.press(screen.getByRole("radio", { name: "Norsk (NO)" }));
    await press("Send kode");
    await screen.findByLabelText(CODE_FIELD);
    expect((await standIn.mail())[0].text).toMatch(/engangskode/i);

    await relaunchApp();
    await fill("Engangskode", "123456");
    await seeCases();
    const otherDevice = await standIn.api.signIn(standIn.email);
    await waitFor(async () =>
      expect((await otherDevice.get("/me")).body).toMatchObject({ uiLanguage: "nb", languageChosen: true }),
    );
  });

  test("a language chosen on another device is taken over at sign-in", async () => {
    await (await standIn.api.signIn(standIn.email)).patch("/me", { uiLanguage: "nb" });
    await launchApp();
    await signIn();
    expect(await screen.findByText("Mine saker")).toBeOnTheScreen();
  });
});

describe("the address", () => {
  test("has the email keyboard and autofill, and is not corrected", async () => {
    await launchApp();
    expect(emailField().props).toMatchObject({
      inputMode: "email",
      autoComplete: "email",
      autoCapitalize: "none",
      autoCorrect: false,
    });
  });

  test.each([
    [" ", "Enter your email address."],
    ["kari@gmail,com", /not a valid email address/],
    ["Kari <kari@example.com>", /not a valid email address/],
  ])("%j is refused beside the field, with no request", async (typed, error) => {
    await send(typed);
    await screen.findByText(error);
    expect(standIn.count("^POST")).toBe(0);
    await fill(EMAIL_FIELD, "k");
    expect(screen.queryByText(error)).toBeNull();
  });

  test("finds a case whatever its capitals and stray spaces", async () => {
    const { title } = await (await standIn.api.addShop()).fileCase(standIn.email.toUpperCase());
    await launchApp();
    await signIn(`K${standIn.email.slice(1)}\u00a0`);
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test("is one user whether its domain has å, a decomposed å or punycode", async () => {
    const at = (domain) => standIn.email.replace("example.com", domain);
    const { title } = await (await standIn.api.addShop()).fileCase(at("blåbær.example"));
    await launchApp();
    for (const domain of ["blåbær.example".normalize("NFD"), "xn--blbr-roah.example"]) {
      await signIn(at(domain));
      await screen.findByText(title);
      expect(screen.getByText(at("blåbær.example"))).toBeOnTheScreen();
      await leave("Sign out");
      await seeWelcome();
    }
  });

  test("a slip gets a suggestion that one tap accepts", async () => {
    await launchApp();
    await fill(EMAIL_FIELD, "kari@gmial.com");
    await press("Did you mean kari@gmail.com?");
    expect(emailField()).toHaveDisplayValue("kari@gmail.com");
    expect(screen.queryByText(/Did you mean/)).toBeNull();
  });

  test("a suggestion never blocks, and is still offered on Code entry", async () => {
    const slip = standIn.email.replace("example.com", "gmial.com");
    await launchApp();
    await askForCode(slip);
    expect(await mailedTo()).toEqual([slip]);
    await press(/^Did you mean/);
    await seeWelcome();
    expect(emailField()).toHaveDisplayValue(slip.replace("gmial", "gmail"));
  });
});

describe("asking for a code", () => {
  test("a tap and the keyboard's send key together send one mail", async () => {
    await send(standIn.email);
    fireEvent(emailField(), "submitEditing");
    await screen.findByLabelText(CODE_FIELD);
    expect(await mailedTo()).toEqual([standIn.email]);
  });

  test.each([
    ["offline", /^No connection/],
    [200, /^No connection/],
    ["unavailable", /^Something went wrong/],
    ["mail_unavailable", /^We could not send the email/],
  ])("the fault %s is named, and the address is kept for the next try", async (mode, message) => {
    standIn.gate.switchTo({ mode, matching: "^POST", times: 1 });
    await send(standIn.email);
    await screen.findByText(message);
    await press("Send code");
    await screen.findByLabelText(CODE_FIELD);
    expect(await mailedTo()).toEqual([standIn.email]);
  });

  test("a request that hangs ends with a message", async () => {
    standIn.gate.switchTo({ mode: "timeout", matching: "^POST" });
    await send(standIn.email);
    await waitFor(() => expect(standIn.count("^POST")).toBe(1));
    await skipTime(20);
    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  });

  test("in airplane mode it fails at once, and is not sent later behind the user's back", async () => {
    await launchApp();
    setAirplaneMode(true);
    await fill(EMAIL_FIELD, standIn.email);
    await press("Send code");
    await screen.findByText(/^No connection/);
    const probes = standIn.count("/health");
    setAirplaneMode(false);
    await waitFor(() => expect(standIn.count("/health")).toBeGreaterThan(probes));
    expect(await mailedTo()).toEqual([]);
  });

  test("past the limit it gives the wait, and a code from before still signs in", async () => {
    await useUpCodes(6);
    await send(standIn.email);
    await screen.findByText(/^Too many codes have been asked for. Try again in (59|60) minutes.$/);
    await press("I already have a code");
    await fill(CODE_FIELD, "123456");
    await seeCases();
  });

  test("the limit's message goes when another address is typed", async () => {
    await useUpCodes(6);
    await send(standIn.email);
    await screen.findByText("I already have a code");
    await fill(EMAIL_FIELD, "ola@example.com");
    await waitFor(() => expect(screen.queryAllByText(/Too many codes|I already have a code/).length).toBe(0));
  });
});

test("storage that cannot be read is named, and trying again finds the session", async () => {
  await launchApp();
  await signIn();
  phone.failing.storageRead = true;
  await relaunchApp();
  await screen.findByText("The app could not read its storage");
  phone.failing.storageRead = false;
  await press("Try again");
  await seeCases();
});
