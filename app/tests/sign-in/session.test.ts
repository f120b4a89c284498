import { screen, waitFor } from "@testing-library/react-native";
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from "expo-secure-store";
import { createRuntime } from "@/lib/runtime";
import {
  bringToFront,
  EMAIL_FIELD,
  killApp,
  launchApp,
  launchSignedIn,
  phone,
  press,
  relaunchApp,
  sendToBackground,
  setAirplaneMode,
  skipTime,
  standIn,
  waitUntilGone,
} from "../support/app";
import { appProcess } from "../support/process";
import { launchWithCase, seeWelcome } from "./steps";

const DAY = 86_400;
const OFFLINE = "You are offline. Showing what is saved.";
const tokens = () => JSON.parse([...phone.keychain.values()][0].text);
const refreshes = () => standIn.count("^POST /auth/refresh");
const cached = (title) => [...phone.storage].filter(([key, text]) => key.includes("/cache/") && text.includes(title));

/** The case is in the stored list and in its own record. */
async function launchWithStoredCase() {
  const filed = await launchWithCase();
  await waitFor(() => expect(cached(filed.title)).toHaveLength(2));
  return filed;
}

async function expectStillSignedIn(shop) {
  await shop.fileCase(standIn.email, { title: "Filed since" });
  await relaunchApp();
  expect(await screen.findByText("Filed since")).toBeOnTheScreen();
}

test("the tokens are in the keychain, for this device only, and nowhere else", async () => {
  await launchWithStoredCase();
  expect([...phone.keychain.values()]).toMatchObject([{ keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }]);
  const elsewhere = JSON.stringify([...phone.storage, ...phone.urls]);
  expect(elsewhere).not.toContain(tokens().accessToken);
  expect(elsewhere).not.toContain(tokens().refreshToken);
});

test("five requests that get 401 together cause one refresh and five replays", async () => {
  appProcess.run = {};
  const { session } = createRuntime(async () => {});
  await session.begin(standIn.email, (await standIn.api.signIn(standIn.email)).session);
  await standIn.advanceClock(16 * 60);

  const { http } = session.store.getState().account;
  const answers = await Promise.all(Array.from({ length: 5 }, () => http.get("/me")));
  expect(answers.map(({ data }) => data.email)).toEqual(Array(5).fill(standIn.email));
  expect([refreshes(), standIn.count("^GET /me")]).toEqual([1, 10]);
});

test("when the reply to a refresh is lost, the old token still works a day later", async () => {
  const { shop } = await launchWithStoredCase();
  await killApp();
  await skipTime(3600);
  standIn.gate.switchTo({ mode: "lost_reply", matching: "^POST /auth/refresh" });
  await launchApp();
  await screen.findByText(/Showing what is saved/);
  expect(refreshes()).toBeGreaterThan(0);

  await killApp();
  standIn.gate.switchTo();
  await skipTime(DAY);
  await expectStillSignedIn(shop);
});

test("a cold start offline after 30 days shows the saved cases and the banner, and catches up", async () => {
  const { shop, title } = await launchWithStoredCase();
  await killApp();
  await skipTime(30 * DAY);
  await shop.fileCase(standIn.email, { title: "Filed since" });
  setAirplaneMode(true);
  await launchApp();
  await screen.findByText(title);
  await screen.findByText(OFFLINE);

  setAirplaneMode(false);
  await screen.findByText("Filed since");
  await waitUntilGone(() => screen.queryByText(OFFLINE));
});

test.each([200, 302, 401, 403])("a Wi-Fi login page that answers %i counts as no connection", async (mode) => {
  const { shop, title } = await launchWithStoredCase();
  await killApp();
  const before = [cached(title), tokens()];
  await skipTime(3600);
  standIn.gate.switchTo({ mode });
  await launchApp();
  await screen.findByText(OFFLINE);
  await screen.findByText(title);
  await waitFor(() => expect(refreshes()).toBeGreaterThan(0));
  expect([cached(title), tokens()]).toEqual(before);

  standIn.gate.switchTo();
  await expectStillSignedIn(shop);
});

test.each(["unavailable", "rate_limited", "not_found"])("a refresh that gets %s signs nobody out", async (mode) => {
  const { shop } = await launchWithStoredCase();
  sendToBackground();
  await skipTime(3600);
  standIn.gate.switchTo({ mode, matching: "^POST /auth/refresh" });
  bringToFront();
  await screen.findByText("Could not refresh. Showing what is saved.");
  standIn.gate.switchTo();
  await expectStillSignedIn(shop);
});

test.each(["keychainRead", "keychainWrite"])("a failed %s signs nobody out", async (fault) => {
  const { shop } = await launchWithStoredCase();
  await killApp();
  await skipTime(3600);
  phone.failing[fault] = true;
  await launchApp();
  await screen.findByText("Could not refresh. Showing what is saved.");
  phone.failing[fault] = false;
  await expectStillSignedIn(shop);
});

test.each([-400, 400])("a phone whose clock jumps %i days stays signed in", async (days) => {
  const { shop } = await launchWithCase();
  await killApp();
  await skipTime(3600);
  phone.clockAheadMs += days * DAY * 1000;
  await expectStillSignedIn(shop);
});

test("after 90 idle days Welcome says why, with the address filled in", async () => {
  await launchSignedIn();
  await killApp();
  await skipTime(91 * DAY);
  await launchApp();
  await screen.findByText(/^Your session has ended/);
  expect(screen.getByLabelText(EMAIL_FIELD)).toHaveDisplayValue(standIn.email);
  await press("Send code");
  await screen.findByText("Check your email");
});

test("tokens that outlived a reinstall are wiped and never sent", async () => {
  await launchSignedIn();
  await killApp();
  phone.storage.clear();
  phone.urls.length = 0;
  await launchApp();
  await seeWelcome();
  await waitFor(() => expect(phone.keychain.size).toBe(0));
  expect(phone.urls.filter((url) => !url.endsWith("/health"))).toEqual([]);
});
