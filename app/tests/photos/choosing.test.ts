import { screen, waitFor } from "@testing-library/react-native";
import { fill, killApp, launchApp, phone, press, relaunchApp, setAirplaneMode, standIn } from "../support/app";
import { listFakeFiles } from "../support/photoFakes";
import { disk, moveAppFolder, wipeCacheFolder, writeCacheFile } from "../support/photoFakes/fileSystem";
import { launchCameraAsync, launchImageLibraryAsync, picker } from "../support/photoFakes/picker";
import {
  bubbleOf,
  doubleTap,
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

const draftIsStored = (text) => waitFor(() => expect([...phone.storage.values()].join()).toContain(text));

test("acceptance 5: a reply with 2 library photos shows as sent with 2 thumbnails, and the shop receives it", async () => {
  const { received } = await openCase();
  await pick(await smallPhotos(2));
  await send("Her er lekkasjen");

  await shownIn("Her er lekkasjen", "Sent");
  await waitFor(() => expect(keptFiles()).toEqual([]));
  await previewsOf(2);
  expect(bubbleOf("Her er lekkasjen").getAllByRole("button", { name: /^Photo \d of 2$/ })).toHaveLength(2);
  expect(await received()).toMatchObject([{ body: "Her er lekkasjen", photos: [{ width: 100 }, { width: 101 }] }]);
  expect(screen.getByLabelText(REPLY)).toHaveDisplayValue("");
});

test("library and camera photos go in the order picked, less the one removed, and need no text", async () => {
  const { received } = await openCase();
  const [first, second, third, fourth] = await smallPhotos(4);
  await pick([third, first, second]);
  await pick([{ bytes: fourth.bytes }], "Camera");
  expect(screen.getByText("4 of 10 photos")).toBeVisible();
  await previewsOf(4);
  await press("Remove photo 2");
  await screen.findByText("3 of 10 photos");
  await waitFor(() => expect(keptFiles()).toHaveLength(3));

  await send();
  await screen.findByText("Sent");
  expect((await received()).map(widthsOf)).toEqual([[102, 101, 103]]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ orderedSelection: true, quality: 1 }));
});

test("a draft survives leaving the screen and a kill, and nothing leaves the phone before Send", async () => {
  await openCase();
  await fill(REPLY, "Halvskrevet");
  await pick(await smallPhotos(2));
  await previewsOf(2);
  expect(listFakeFiles().filter((uri) => uri.includes("/Caches/"))).toEqual([]);

  await press("Back");
  await enterCase();
  expect(screen.getByLabelText(REPLY)).toHaveDisplayValue("Halvskrevet");
  await relaunchApp();
  await enterCase();
  expect(screen.getByLabelText(REPLY)).toHaveDisplayValue("Halvskrevet");
  await previewsOf(2);
  expect(standIn.count("POST .*/(attachments|messages)")).toBe(0);
});

test("each case has a draft of its own", async () => {
  const { shop } = await openCase();
  await fill(REPLY, "Om vaskemaskinen");
  await pick(await smallPhotos(1));
  await draftIsStored("Om vaskemaskinen");
  await shop.fileCase(standIn.email, { title: "Ovnen blir ikke varm" });
  await relaunchApp();

  await press(/Ovnen blir ikke varm/);
  expect(await screen.findByLabelText(REPLY)).toHaveDisplayValue("");
  expect(screen.queryByText(/of 10 photos/)).toBeNull();
});

test("of 4 more picked with 8 attached, two are added with a note; with 10 attached the picker does not open", async () => {
  await openCase();
  await pick(await smallPhotos(8));
  await pick(await smallPhotos(4, 8));
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining({ selectionLimit: 2 }));
  expect(screen.getByText("10 of 10 photos")).toBeVisible();
  await press(/^Dismiss: You can send 10 photos at a time/);

  await press("Library");
  await press("Camera");
  await screen.findByText(/Remove one, or send more afterwards/);
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(2);
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await previewsOf(10);
  await waitFor(() => expect(listFakeFiles()).toHaveLength(10));
});

test("a file of unknown type is refused, and the user's own copy is left where it is", async () => {
  await openCase();
  const ownUri = writeCacheFile("Elsewhere", "ukjent", Buffer.from("?"));
  await pick([{ ownUri }]);
  await screen.findByText("A file could not be opened as a photo.");
  expect(listFakeFiles()).toEqual([ownUri]);
});

test("a double tap on Remove takes away one photo, and not the next that slides into its place", async () => {
  const { received } = await openCase();
  await pick(await smallPhotos(3));
  const stoppedClock = jest.spyOn(performance, "now").mockReturnValue(performance.now());
  await press("Remove photo 1");
  await screen.findByText("2 of 10 photos");
  await press("Remove photo 1");
  stoppedClock.mockRestore();
  await send("To igjen");
  await shownIn("To igjen", "Sent");
  expect((await received()).map(widthsOf)).toEqual([[101, 102]]);
});

test("a double tap opens one picker, and cancelling it changes nothing", async () => {
  await openCase();
  doubleTap("Library");
  await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());
  await screen.findByRole("button", { name: "Library", busy: false });
  expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole("alert")).toBeNull();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test.each([
  { taken: 1, remembers: true },
  { taken: 1, remembers: false },
  { taken: 0, remembers: false },
])(
  "killed behind the camera with $taken photo taken (known to Expo: $remembers), the draft has its text and that photo, once",
  async ({ taken, remembers }) => {
    await openCase();
    writeCacheFile("ImagePicker", "from-an-earlier-pick.jpg", (await smallPhotos(1))[0].bytes);
    await fill(REPLY, "Se bildet");
    await draftIsStored("Se bildet");
    Object.assign(picker, { next: await smallPhotos(taken), killsApp: true, remembers });
    await press("Camera");
    await waitFor(() => expect(picker.killsApp).toBe(false));

    for (let launches = 0; launches < 2; launches++) {
      await relaunchApp();
      await enterCase();
      expect(screen.getByLabelText(REPLY)).toHaveDisplayValue("Se bildet");
      if (taken) await previewsOf(1);
      expect(screen.queryAllByRole("button", { name: /^Remove photo/ })).toHaveLength(taken);
      expect(screen.queryByRole("alert")).toBeNull();
    }
  },
);

test("a photo queued offline arrives though the system has wiped the cache folder", async () => {
  const { received } = await openCase();
  setAirplaneMode(true);
  await pick(await smallPhotos(1));
  await send("Uten nett");
  await previewsOf(1);
  wipeCacheFolder();
  setAirplaneMode(false);
  await shownIn("Uten nett", "Sent");
  expect((await received()).map(widthsOf)).toEqual([[100]]);
});

test("preview and upload work after the app's folder has moved between starts", async () => {
  const { received } = await openCase();
  await pick(await smallPhotos(1));
  await previewsOf(1);
  await killApp();
  moveAppFolder();
  await launchApp();

  await enterCase();
  await previewsOf(1);
  await send("Etter oppdateringen");
  await shownIn("Etter oppdateringen", "Sent");
  expect((await received()).map(widthsOf)).toEqual([[100]]);
});

test("with the disk full, a new photo gets a clear message and the draft is intact", async () => {
  const { received } = await openCase();
  await fill(REPLY, "Fullt");
  await pick(await smallPhotos(1));
  await previewsOf(1);
  disk.full = true;
  await pick(await smallPhotos(1, 1));
  expect(screen.getByText("The device is full. Free up space and try again.")).toBeVisible();

  disk.full = false;
  phone.failing.storageWrite = true;
  await pick(await smallPhotos(1, 2));
  expect(screen.getByText(/IMG_2.jpg could not be saved, because the device is full/)).toBeVisible();
  await press("Send");
  await screen.findByText(/This could not be saved, because the device is full/);
  expect(screen.getByLabelText(REPLY)).toHaveDisplayValue("Fullt");

  phone.failing.storageWrite = false;
  await send();
  await shownIn("Fullt", "Sent");
  expect(await received()).toMatchObject([{ body: "Fullt", photos: [{ width: 100 }] }]);
  expect(screen.queryByText(/the device is full/)).toBeNull();
});

test.each([
  ["too long", "æ".repeat(5001), "The text is too long. The limit is 5000 characters."],
  ["with a control character", "Hei\u0000", /invisible control character/],
])("a text %s is kept, cannot be sent, and says why", async (_, text, message) => {
  await openCase();
  await fill(REPLY, text);
  await screen.findByText(message);
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  expect(screen.getByLabelText(REPLY).props.value).toBe(text);
});
