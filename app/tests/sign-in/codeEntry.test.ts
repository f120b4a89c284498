import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { AccessibilityInfo, BackHandler, Platform } from "react-native";
import {
  bringToFront,
  CODE_FIELD,
  EMAIL_FIELD,
  fill,
  killApp,
  launchApp,
  phone,
  press,
  relaunchApp,
  sendToBackground,
  skipTime,
  standIn,
  waitUntilGone,
} from "../support/app";
import {
  codeField,
  guesses,
  guessWrongly,
  launchToCodeEntry,
  resendButton,
  seeCases,
  seeWelcome,
  useUpCodes,
} from "./steps";

const countdown = () => screen.queryByText(/^Available in/);

async function resendAfter(seconds) {
  await skipTime(seconds);
  await waitUntilGone(countdown);
  await press("Send a new code");
}

describe("entering the code", () => {
  test("the field has the focus, the number pad and the platform's autofill for mailed codes", async () => {
    await launchToCodeEntry();
    expect(codeField().props).toMatchObject({
      autoFocus: true,
      inputMode: "numeric",
      autoComplete: Platform.select({ ios: "one-time-code", android: "email-otp" }),
    });
  });

  test.each([" 048 213\n", "048-213", "Gyldig i 10 minutter. Kode: 048213"])(
    "pasting %j signs in with one request",
    async (pasted) => {
      await standIn.queueCodes("048213");
      await launchToCodeEntry();
      await fill(CODE_FIELD, pasted);
      expect(codeField()).toHaveDisplayValue("048213");
      await seeCases();
      expect(guesses()).toBe(1);
    },
  );

  test("000417 signs in at its sixth digit, and 417 does not", async () => {
    await standIn.queueCodes("000417");
    await launchToCodeEntry();
    await fill(CODE_FIELD, "417");
    await press("Sign in");
    await screen.findByText("Enter all six digits of the code.");
    for (const typed of ["0", "00", "000", "0004", "00041", "000417"]) await fill(CODE_FIELD, typed);
    await seeCases();
    expect(guesses()).toBe(1);
  });

  test("autofill that fires three times, and a tap, use one attempt", async () => {
    await launchToCodeEntry();
    const [field, button] = [codeField(), screen.getByRole("button", { name: "Sign in" })];
    act(() => {
      for (let time = 0; time < 3; time++) fireEvent.changeText(field, "999999");
      fireEvent.press(button);
    });
    await screen.findByText("999999 is not the right code. You have 4 attempts left.");

    await fill(CODE_FIELD, "999999");
    await waitFor(() => expect(codeField().props.value).toBe(""));
    expect(guesses()).toBe(1);
  });

  test("a screen reader is told of a wrong code", async () => {
    await launchToCodeEntry();
    await guessWrongly(1);
    const message = "000001 is not the right code. You have 4 attempts left.";
    const liveRegion = screen.UNSAFE_getByProps({ "aria-live": "assertive" });
    expect(within(liveRegion).getByText(message)).toBeOnTheScreen();
    const spoken = Platform.select({ ios: [[message]], android: [] });
    await waitFor(() => expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(spoken));
  });

  test.each([
    [{ mode: "offline" }, /^No connection/],
    [{ mode: 401 }, /^No connection/],
    [{ mode: "unavailable" }, /^Something went wrong/],
    [{ mode: "rate_limited", retryAfterSeconds: 30 }, "Too many requests just now. Try again in 30 seconds."],
  ])("the fault %j uses no attempt and keeps the code", async (fault, message) => {
    await launchToCodeEntry();
    standIn.gate.switchTo({ ...fault, matching: "^POST", times: 1 });
    await fill(CODE_FIELD, "999999");
    await screen.findByText(message);
    expect(codeField()).toHaveDisplayValue("999999");
    await press("Sign in");
    await screen.findByText(/You have 4 attempts left/);
  });

  test.each(["storageWrite", "keychainWrite"])("a failed %s is named, and costs no new code", async (fault) => {
    await launchToCodeEntry();
    phone.failing[fault] = true;
    await fill(CODE_FIELD, "123456");
    await screen.findByText(/could not be saved on this device/);
    phone.failing[fault] = false;
    await press("Sign in");
    await seeCases();
    expect(guesses()).toBe(1);
  });

  test("when the answer to the right code is lost, a new code is the way on", async () => {
    await launchToCodeEntry();
    standIn.gate.switchTo({ mode: "lost_reply", matching: "^POST", times: 1 });
    await fill(CODE_FIELD, "123456");
    await screen.findByText(/^No connection/);
    await press("Sign in");
    await screen.findByText("The code has expired. Ask for a new one.");
    await resendAfter(60);
    await screen.findByText("A new code is on its way.");
    await fill(CODE_FIELD, "123456");
    await seeCases();
  });
});

describe("while the user reads the mail", () => {
  test("a killed app reopens on Code entry with the same address, and sends no new mail", async () => {
    await launchToCodeEntry();
    await relaunchApp();
    expect(screen.getByText(standIn.email)).toBeOnTheScreen();
    await fill(CODE_FIELD, "123456");
    await seeCases();
    expect(await standIn.mail()).toHaveLength(1);
  });

  test("after 11 minutes it offers a new code", async () => {
    await launchToCodeEntry();
    await killApp();
    await skipTime(11 * 60);
    await launchApp();
    expect(screen.getByText("The code has expired. Ask for a new one.")).toBeOnTheScreen();
    await press("Send a new code");
    await screen.findByText("A new code is on its way.");
    await fill(CODE_FIELD, "123456");
    await seeCases();
  });

  test("45 seconds in the background leave 15 to wait, and later none", async () => {
    const stoppedClock = jest.spyOn(Date, "now").mockReturnValue(Date.now());
    try {
      await launchToCodeEntry();
      expect(countdown()).toHaveTextContent(/ 60 seconds/);
      sendToBackground();
      stoppedClock.mockReturnValue(Date.now() + 45_000);
      bringToFront();
      expect(countdown()).toHaveTextContent(/ 15 seconds/);
      expect(resendButton()).toBeDisabled();

      stoppedClock.mockReturnValue(Date.now() + 45_000);
      bringToFront();
      expect(countdown()).toBeNull();
      expect(resendButton()).toBeEnabled();
    } finally {
      stoppedClock.mockRestore();
    }
  });

  test("a lock outlives a restart", async () => {
    await launchToCodeEntry();
    await guessWrongly(5);
    await relaunchApp();
    expect(codeField()).toBeDisabled();
  });
});

describe("a new code", () => {
  test("the slow first code still signs in after a resend, and the second is then dead", async () => {
    await standIn.queueCodes("111111", "222222");
    await launchToCodeEntry();
    await resendAfter(61);
    await screen.findByText("A new code is on its way.");
    await skipTime(29);
    await fill(CODE_FIELD, "111111");
    await seeCases();
    const second = await standIn.api.nobody.post("/auth/verify", { email: standIn.email, code: "222222" });
    expect(second.body.code).toBe("code_expired");
  });

  test("past the limit the wait is given in minutes, and then the button works again", async () => {
    await launchToCodeEntry();
    await useUpCodes(5);
    await resendAfter(120);
    await screen.findByText(/^Too many codes/);
    expect(countdown()).toHaveTextContent(/ 5[78] minutes/);
    expect(resendButton()).toBeDisabled();

    await resendAfter(3600);
    await screen.findByText("A new code is on its way.");
    expect(screen.queryByText(/^Too many codes/)).toBeNull();
  });

  test("a mail that cannot be sent starts no wait, and leaves the first code valid", async () => {
    await launchToCodeEntry();
    standIn.gate.switchTo({ mode: "mail_unavailable", matching: "^POST /auth/code" });
    await resendAfter(60);
    await screen.findByText(/^We could not send the email/);
    expect(resendButton()).toBeEnabled();
    await fill(CODE_FIELD, "123456");
    await seeCases();
  });
});

describe("ways out", () => {
  test("Change email returns to Welcome with the address, also after a restart", async () => {
    await launchToCodeEntry();
    await press("Change email");
    await seeWelcome();
    expect(screen.getByLabelText(EMAIL_FIELD)).toHaveDisplayValue(standIn.email);
    await waitFor(() => expect(phone.storage.size).toBe(0));
    await relaunchApp();
    await seeWelcome();
  });

  test("Android's back button changes the email, and iOS has none to listen to", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    await launchToCodeEntry();
    await act(async () => listen.mock.calls.toReversed().some(([, onBack]) => onBack()));
    expect(screen.getByLabelText(Platform.select({ android: EMAIL_FIELD, ios: CODE_FIELD }))).toBeOnTheScreen();
  });

  test("the help names the spam folder, and opens a mail to support", async () => {
    await launchToCodeEntry();
    expect(screen.getByText(/spam folder/)).toBeOnTheScreen();
    fireEvent.press(await screen.findByRole("link", { name: /hjelp@example.com/ }));
    expect(openURL).toHaveBeenCalledWith("mailto:hjelp@example.com");
  });
});
