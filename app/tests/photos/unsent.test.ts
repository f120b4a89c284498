import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { screen, waitFor, within } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { confirm, fill, phone, press, relaunchApp, setAirplaneMode, standIn, waitUntilGone } from "../support/app";
import { listFakeFiles } from "../support/photoFakes";
import {
  bubbleOf,
  enterCase,
  keptFiles,
  openCase,
  pick,
  previewsOf,
  REPLY,
  send,
  shownIn,
  smallPhotos,
  widthsOf,
} from "./scene";

const NOT_RECEIVED = /^The shop has not received this/;

async function queueOffline(text, photoCount = 0) {
  setAirplaneMode(true);
  if (photoCount) await pick(await smallPhotos(photoCount));
  await send(text);
  await shownIn(text, NOT_RECEIVED);
  if (photoCount) await previewsOf(photoCount);
}

async function removeConfirmed() {
  await press("Remove");
  await screen.findByText("Remove without sending?");
  await confirm("Remove");
}

test("acceptance 6: in airplane mode a reply is pending, and after reconnect it becomes sent", async () => {
  const { received } = await openCase();
  await queueOffline("Sendt fra flyet");
  expect(bubbleOf("Sendt fra flyet").getByText("Not sent yet")).toBeVisible();
  expect(await received()).toEqual([]);

  setAirplaneMode(false);
  await shownIn("Sendt fra flyet", "Sent");
  expect(screen.getAllByText("Sendt fra flyet")).toHaveLength(1);
  expect(screen.queryByText("Not sent yet")).toBeNull();
  expect(await received()).toEqual([{ body: "Sendt fra flyet", photos: [] }]);
});

test("the list marks a case with something unsent, which goes from there", async () => {
  const { received } = await openCase();
  await queueOffline("Venter", 1);
  await press("Back");
  await screen.findByText("1 reply waiting to be sent");
  setAirplaneMode(false);
  await waitUntilGone(() => screen.queryByText("1 reply waiting to be sent"));
  expect((await received()).map(widthsOf)).toEqual([[100]]);
});

test("the bubble shows its photos and the upload's progress until the shop has the message", async () => {
  await openCase();
  standIn.gate.switchTo({ mode: "timeout", matching: "POST .*/messages" });
  await pick(await smallPhotos(2));
  await send("Underveis");
  await waitFor(() => expect(bubbleOf("Underveis").getByRole("progressbar")).toHaveAccessibilityValue({ now: 100 }));
  expect(bubbleOf("Underveis").getByText("Sending …")).toBeVisible();
  await previewsOf(2);
});

test("a reply whose answer is lost is one bubble, and one message at the shop", async () => {
  const { received } = await openCase();
  standIn.gate.switchTo({ mode: "lost_reply", matching: "POST .*/messages", times: 1 });
  await pick(await smallPhotos(1));
  await send("Bare én gang");
  await shownIn("Bare én gang", "Sent");
  await waitFor(() => expect(keptFiles()).toEqual([]));
  expect(screen.getAllByTestId("message")).toHaveLength(1);
  expect((await received()).map(widthsOf)).toEqual([[100]]);
});

test("a reply fails when the server stays busy, a later one says that it waits, and a tap sends both in order", async () => {
  const { received } = await openCase();
  standIn.gate.switchTo({ mode: "unavailable", matching: "POST .*/messages" });
  await send("Første");
  await shownIn("Første", /Trying again shortly/);
  await send("Andre");
  await shownIn("Andre", "Waiting for the message before it.");
  await waitFor(() => expect(standIn.count("POST .*/messages")).toBeGreaterThan(3));
  await shownIn("Første", "The service is not answering right now.");
  expect(bubbleOf("Første").getByText("Not sent")).toBeVisible();
  expect(bubbleOf("Andre").getByText("Waiting behind a message that could not be sent.")).toBeVisible();

  standIn.gate.switchTo();
  await press("Try again");
  await shownIn("Andre", "Sent");
  expect((await received()).map(({ body }) => body)).toEqual(["Første", "Andre"]);
});

test("a proxy's own 413 page fails the reply with the reason, and does not hold up the next", async () => {
  const { received } = await openCase();
  standIn.gate.switchTo({ mode: 413, matching: "POST .*/attachments" });
  await pick(await smallPhotos(1));
  await send("For stort");
  await shownIn("For stort", "A photo was refused as too large.");
  await previewsOf(1);
  await send("Bare tekst");
  await shownIn("Bare tekst", "Sent");
  expect(await received()).toEqual([{ body: "Bare tekst", photos: [] }]);
});

test("a failed bubble is itself a button that retries, and a pending one is not", async () => {
  const { received } = await openCase();
  await queueOffline("Trykk her", 1);
  expect(screen.queryByRole("button", { name: "Retry this reply" })).toBeNull();
  standIn.gate.switchTo({ mode: 413, matching: "POST .*/attachments", times: 1 });
  setAirplaneMode(false);
  await press("Retry this reply");
  await shownIn("Trykk her", "Sent");
  expect((await received()).map(widthsOf)).toEqual([[100]]);
});

test("a queued file that is gone fails visibly, and the message is not sent without it", async () => {
  const { received } = await openCase();
  await queueOffline("Med bilde", 1);
  await waitFor(() => expect(keptFiles()).toHaveLength(1));
  new File(keptFiles()[0]).delete();
  setAirplaneMode(false);
  await shownIn("Med bilde", "IMG_0.jpg is no longer on this device.");
  expect(await received()).toEqual([]);
});

test("a reply to a case that closed while it waited fails with the reason, and can be copied and removed", async () => {
  const { shop, caseId } = await openCase();
  await queueOffline("For sent", 1);
  await shop.setStatus(caseId, "closed");
  setAirplaneMode(false);

  await shownIn("For sent", /The case was closed before this arrived/);
  await screen.findByText("Case closed – contact the shop");
  await press("Copy");
  await screen.findByText("Copied");
  expect(phone.clipboard).toBe("For sent");
  await removeConfirmed();
  await waitUntilGone(() => screen.queryByText("For sent"));
  await waitFor(() => expect(keptFiles()).toEqual([]));
});

test("a draft in a case that has closed stays to be copied, with no retry that would do nothing", async () => {
  const { shop, caseId } = await openCase();
  await fill(REPLY, "Aldri sendt");
  await waitFor(() => expect([...phone.storage.values()].join()).toContain("Aldri sendt"));
  await shop.setStatus(caseId, "closed");
  await relaunchApp();
  await press(/1 reply not sent/);

  await shownIn("Aldri sendt", "You · Draft");
  expect(screen.getByRole("button", { name: "Copy" })).toBeVisible();
  expect(screen.queryByRole("button", { name: /Try again|Retry/ })).toBeNull();
});

test("when the shop deletes the case while a reply waits, a row in the list keeps the text, with Copy and Remove", async () => {
  const { shop, caseId } = await openCase();
  await queueOffline("Ikke mist dette");
  await succeeded(shop.delete(`/shop/cases/${caseId}`));
  await press("Back");
  setAirplaneMode(false);
  await screen.findByText(/The shop no longer has this case/);
  await relaunchApp();

  const row = within(await screen.findByTestId("unsent-row"));
  expect(row.getByText("Not sent")).toBeVisible();
  expect(row.getByText("Ikke mist dette")).toBeVisible();
  await press("Copy");
  await waitFor(() => expect(phone.clipboard).toBe("Ikke mist dette"));
  await press("Remove");
  await press("Cancel");
  expect(screen.getByText("Ikke mist dette")).toBeVisible();
  await removeConfirmed();
  await waitUntilGone(() => screen.queryByTestId("unsent-row"));
});

test("signing out with unsent replies warns with their count, and leaves no photo behind", async () => {
  await openCase();
  await queueOffline("En", 1);
  await queueOffline("To");
  await press("Back");
  await press("Settings");
  await press(/^Sign out/);
  await screen.findByText("2 replies have not been sent. They will be deleted from this device.");
  await confirm("Sign out");
  await waitFor(() => expect(listFakeFiles()).toEqual([]));
});

test("from launch to a sent photo, every request goes to our own origin", async () => {
  await openCase();
  await relaunchApp();
  await enterCase();
  await pick(await smallPhotos(1));
  await send("Bare til oss");
  await shownIn("Bare til oss", "Sent");
  await waitFor(() => expect(standIn.count("/thumbnail")).toBe(1));
  expect(new Set(phone.urls.map((url) => new URL(url).origin))).toEqual(new Set([standIn.gate.url]));
});

test("a row of waiting replies fetches the case again only after the last", async () => {
  const { caseId, shop } = await openCase();
  standIn.gate.switchTo({ mode: "unavailable", matching: "POST .*/messages" });
  const texts = ["En", "To", "Tre", "Fire", "Fem", "Seks"];
  for (const text of texts) await send(text);
  await shownIn("En", "The service is not answering right now.");
  await shop.reply(caseId, "Nytt fra butikken");
  const fetchesBefore = standIn.count(`GET /cases/${caseId}`);

  standIn.gate.switchTo();
  await press("Try again");
  await shownIn("Seks", "Sent");
  await screen.findByText("Nytt fra butikken");
  // The app's periodic refresh and its offline copy may each add one.
  expect(standIn.count(`GET /cases/${caseId}`) - fetchesBefore).toBeLessThanOrEqual(3);
});
