import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { quarteredPhoto } from "../../../server/tests/support/images";
import {
  bringToFront,
  confirm,
  fill,
  killApp,
  launchApp,
  launchSignedIn,
  phone,
  press,
  sendToBackground,
  setAirplaneMode,
  signIn,
  skipTime,
  standIn,
} from "../support/app";
import { listFakeFiles } from "../support/photoFakes";
import { picker } from "../support/photoFakes/picker";
import { deleteOnAnotherDevice, launchWithCase, leave, seeCases, seeWelcome } from "./steps";

const UNSENT = "Her er et bilde til.";
const stored = () => JSON.stringify([...phone.storage]);

/** Leaves on the phone a case, a translation, a downloaded photo, and an unsent reply with a photo. */
async function fillThePhone() {
  const bytes = await quarteredPhoto({ width: 400, height: 300 });
  const shop = await standIn.api.addShop();
  const { id, title } = await shop.fileCase(standIn.email);
  const { body: photo } = await shop.upload(`/shop/cases/${id}/attachments`, bytes);
  await shop.reply(id, "Vi har bestilt en ny pakning til deg.", { attachmentIds: [photo.id] });
  await launchSignedIn();
  fireEvent.press(await screen.findByText(title));
  await press(/^Translate/);
  await confirm("Translate");

  standIn.gate.switchTo({ mode: "unavailable", matching: "^POST /cases/.*/attachments" });
  picker.next = [{ name: "IMG_1.jpg", bytes }];
  await press("Library");
  await screen.findByRole("button", { name: /^Remove photo/ });
  await fill("Your reply", UNSENT);
  await press("Send");
  await waitFor(() => {
    for (const text of [title, "[fake nb>en]", UNSENT]) expect(stored()).toContain(text);
    expect(listFakeFiles().join()).toContain(photo.id);
    expect(standIn.count("^POST /cases/.*/attachments")).toBeGreaterThan(0);
  });
  await press("Back");
  return { shop, id, title };
}

async function expectWiped() {
  await seeWelcome();
  await waitFor(() => expect([...phone.keychain.keys(), ...phone.storage.keys(), ...listFakeFiles()]).toEqual([]));
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
}

test.each(["Sign out", "Delete sign-in"])("%s leaves nothing on the phone, and no session", async (way) => {
  await fillThePhone();
  const session = standIn.api.withToken(JSON.parse([...phone.keychain.values()][0].text).accessToken);
  await leave(way);
  await expectWiped();
  await waitFor(async () => expect((await session.get("/me")).status).toBe(401));
});

test("the second half of a double tap cannot confirm a deletion", async () => {
  await launchSignedIn();
  await press("Settings");
  fireEvent.press(await screen.findByRole("button", { name: /^Delete sign-in/ }));
  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  await confirm("Delete");
  await expectWiped();
});

test("a sign-in deleted on another device wipes this one at its next request", async () => {
  await fillThePhone();
  await deleteOnAnotherDevice();
  fireEvent(screen.getByTestId("case-list"), "refresh");
  await expectWiped();
});

test("signing out works offline", async () => {
  await fillThePhone();
  setAirplaneMode(true);
  await leave("Sign out");
  await expectWiped();
});

test("signing out works with a full disk", async () => {
  await fillThePhone();
  phone.failing.storageWrite = true;
  await leave("Sign out");
  await expectWiped();
});

test("a wipe that a kill cuts short is finished at the next launch", async () => {
  await fillThePhone();
  const killed = new Promise((resolve) => {
    jest.spyOn(phone.keychain, "delete").mockImplementationOnce(() => resolve(killApp()));
  });
  await leave("Sign out");
  await killed;
  expect(stored()).toContain(UNSENT);
  await launchApp();
  await expectWiped();
});

test("Delete sign-in that does not reach the server says so and changes nothing", async () => {
  const { title } = await launchWithCase();
  standIn.gate.switchTo({ mode: "offline", matching: "^DELETE" });
  await leave("Delete sign-in");
  await screen.findByText(/^No connection/);
  await press("Cancel");
  await press("Back");
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(1);
});

test("an expired session drops the cases, and keeps the unsent reply for its own address alone", async () => {
  const { shop, id, title } = await fillThePhone();
  sendToBackground();
  await skipTime(91 * 86_400);
  bringToFront();
  await seeWelcome();
  await waitFor(() => expect(stored()).not.toContain("/cache/"));
  standIn.gate.switchTo();

  await signIn(`other.${standIn.email}`);
  await screen.findByText(/^No cases found/);
  expect(screen.queryByText(new RegExp(`${title}|${UNSENT}`))).toBeNull();
  await leave("Sign out");
  await seeWelcome();
  expect((await shop.readCase(id)).messages).toHaveLength(1);

  await signIn();
  await seeCases();
  await waitFor(async () => expect((await shop.readCase(id)).messages.at(-1).body).toBe(UNSENT));
});
