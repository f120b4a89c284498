import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { act, screen, waitFor } from "@testing-library/react-native";
import { bringToFront, sendToBackground, setAirplaneMode, standIn, waitUntilGone } from "../support/app";
import { launchWithCase, openCase } from "./scene";

const refreshControl = (list) => screen.getByTestId(list).props.refreshControl.props;
const pull = (list) => act(() => refreshControl(list).onRefresh());

test("pulling the list fetches it, with a spinner until it has come", async () => {
  const { shop } = await launchWithCase();
  await shop.fileCase(standIn.email, { title: "Sprekk i skjermen" });
  expect(screen.queryAllByRole("button", { name: "Refresh" })).toHaveLength(0);

  pull("case-list");
  expect(refreshControl("case-list").refreshing).toBe(true);
  await screen.findByText("Sprekk i skjermen");
  await waitFor(() => expect(refreshControl("case-list").refreshing).toBe(false));
});

test("pulling a case brings its new status", async () => {
  const { shop, filed } = await launchWithCase();
  await openCase();
  await shop.setStatus(filed.id, "in_progress");
  pull("timeline");
  expect(await screen.findByText("Status changed to In progress")).toBeOnTheScreen();
});

test("a pull in airplane mode leaves no spinner turning", async () => {
  await launchWithCase();
  setAirplaneMode(true);
  await screen.findByText(/You are offline/);
  pull("case-list");
  expect(refreshControl("case-list").refreshing).toBe(false);
});

test("coming back to the front fetches the list", async () => {
  const { shop, filed } = await launchWithCase();
  sendToBackground();
  await shop.setStatus(filed.id, "approved");
  bringToFront();
  expect(await screen.findByText("Approved")).toBeOnTheScreen();
  await waitUntilGone(() => screen.queryByText("Received"));
});

test("what arrives in an open case behind other apps stays unread until the user is back", async () => {
  const { shop, filed } = await launchWithCase();
  const elsewhere = await standIn.api.signIn(standIn.email);
  const unread = async () => (await succeeded(elsewhere.get("/cases"))).shops[0].cases[0].unreadCount;
  await openCase();
  await waitFor(async () => expect(await unread()).toBe(0));

  sendToBackground();
  await shop.reply(filed.id, "Teknikeren kommer torsdag.");
  pull("timeline");
  await screen.findByText("Teknikeren kommer torsdag.");
  await waitFor(() => expect(refreshControl("timeline").refreshing).toBe(false));
  expect(standIn.count("^POST .*/read")).toBe(1);

  bringToFront();
  await waitFor(async () => expect(await unread()).toBe(0));
});
