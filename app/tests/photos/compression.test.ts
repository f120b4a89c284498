import { readFileSync } from "node:fs";
import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { inspectPhoto, quarteredPhoto, transparentPng, UPRIGHT } from "../../../server/tests/support/images";
import { fill, press, relaunchApp, setAirplaneMode, standIn } from "../support/app";
import { listFakeFiles, readFakeFile } from "../support/photoFakes";
import { bitmaps, holdDecoding } from "../support/photoFakes/bitmaps";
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

const heic = readFileSync(require.resolve("../../../server/tests/support/heic/p3.heic"));
const notAPhoto = { name: "kvittering.jpg", bytes: Buffer.from("%PDF-1.7") };

/** Picks one photo, and inspects the file that would leave the phone. */
async function compressedOnPhone(bytes) {
  await pick([{ name: "IMG_1.jpg", bytes }]);
  const [{ props }] = await previewsOf(1);
  await waitFor(() => expect(listFakeFiles()).toEqual([props.source]));
  return inspectPhoto(readFakeFile(props.source));
}

test.each([
  [{ width: 4032, height: 3024, orientation: 6 }, 1536, 2048],
  [{ width: 800, height: 600 }, 800, 600],
])(
  "a photo of %j with GPS tags, said to be 0x0, leaves upright at %ix%i with no metadata",
  async (stored, width, height) => {
    const { received } = await openCase();
    const wanted = { format: "jpeg", width, height, hasMetadata: false, quarters: UPRIGHT };
    expect(await compressedOnPhone(await quarteredPhoto(stored))).toMatchObject(wanted);
    await send("Se her");
    await shownIn("Se her", "Sent");
    expect(await received()).toMatchObject([{ photos: [wanted] }]);
  },
);

test.each([
  ["Library", ["IMG_1.jpg", "IMG_1.HEIC", "IMG_1.png", "IMG_1.webp", "IMG_1.gif"]],
  ["Camera", [null]],
])("HEIC and JPEG bytes from the %s are uploaded as real JPEGs, whatever their names", async (source, names) => {
  await openCase();
  const jpeg = await quarteredPhoto({ width: 96, height: 64 });
  for (const bytes of [heic, jpeg])
    await pick(
      names.map((name) => ({ name, bytes })),
      source,
    );
  const append = FormData.prototype.append;
  const uploaded = [];
  const spy = jest.spyOn(FormData.prototype, "append").mockImplementation(function (name, part) {
    if (part.uri) uploaded.push(readFakeFile(part.uri));
    append.call(this, name, part);
  });
  await send("Ekte JPEG");
  await shownIn("Ekte JPEG", "Sent");
  spy.mockRestore();
  expect(await Promise.all(uploaded.map(inspectPhoto))).toMatchObject(
    Array(2 * names.length).fill({ format: "jpeg", width: 96, height: 64, hasMetadata: false }),
  );
});

test("black on a transparent PNG reaches the shop as black on white", async () => {
  const { received } = await openCase();
  await pick([{ name: "skjermbilde.png", bytes: await transparentPng() }]);
  await send("Skjermbilde");
  await shownIn("Skjermbilde", "Sent");
  expect(await received()).toMatchObject([
    { photos: [{ format: "jpeg", quarters: ["black", "white", "white", "white"] }] },
  ]);
});

test("of ten 48 MP photos with one unreadable, one is decoded at a time, the bad one is named, and nine and the text remain", async () => {
  await openCase();
  const large = { name: "IMG_48.jpg", bytes: await quarteredPhoto({ width: 8000, height: 6000 }) };
  await fill(REPLY, "Ti bilder");
  await pick([large, large, notAPhoto, ...Array(7).fill(large)]);

  await screen.findByText("kvittering.jpg could not be opened as a photo.");
  for (let done = 3; done <= 9; done++) await screen.findByRole("button", { name: `Photo ${done} of 9` });
  expect(screen.getByText("9 of 10 photos")).toBeVisible();
  expect(screen.getByLabelText(REPLY)).toHaveDisplayValue("Ti bilder");
  expect(bitmaps).toMatchObject({ mostHeldAtDecode: 0, mostPixels: 2048 * 1536, held: new Set() });

  await press(/^Dismiss: kvittering.jpg/);
  await waitFor(() => expect(keptFiles()).toHaveLength(9));
});

test("the decoder's own copy of the original, with its GPS tags, is not kept", async () => {
  await openCase();
  Image.clearDiskCache.mockClear();
  await compressedOnPhone(await quarteredPhoto());
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test("each photo shows that it is being prepared, while typing and Send stay available", async () => {
  const { received } = await openCase();
  const letGo = holdDecoding();
  await pick(await smallPhotos(2));
  expect(screen.getAllByRole("button", { name: /^Preparing photo \d of 2$/, busy: true })).toHaveLength(2);

  await send("Sendt før de var klare");
  await shownIn("Sendt før de var klare", "Preparing the photos …");
  await fill(REPLY, "Neste");
  letGo();
  await shownIn("Sendt før de var klare", "Sent");
  expect((await received()).map(widthsOf)).toEqual([[100, 101]]);
  expect(screen.getByLabelText(REPLY)).toHaveDisplayValue("Neste");
});

test("a reply that waits for its photo with no connection says that the shop has not received it", async () => {
  await openCase();
  holdDecoding();
  setAirplaneMode(true);
  await pick(await smallPhotos(1));
  await send("Venter på begge deler");
  await shownIn("Venter på begge deler", /^The shop has not received this/);
});

test("photos sent while compressing, and then killed, compress at the next launch and arrive", async () => {
  const { received } = await openCase();
  holdDecoding();
  await pick(await smallPhotos(2));
  await send("Drept underveis");
  await shownIn("Drept underveis", "Preparing the photos …");

  bitmaps.gate = Promise.resolve();
  await relaunchApp();
  await enterCase();
  await shownIn("Drept underveis", "Sent");
  expect((await received()).map(widthsOf)).toEqual([[100, 101]]);
});

test("a photo that proves unreadable after Send fails the reply by name, which can go without it", async () => {
  const { received } = await openCase();
  const letGo = holdDecoding();
  await pick([notAPhoto, ...(await smallPhotos(1))]);
  await send("Med kvittering");
  letGo();

  await shownIn("Med kvittering", "kvittering.jpg could not be opened as a photo.");
  expect(bubbleOf("Med kvittering").getByLabelText("Photo 1 of 2 cannot be sent")).toBeVisible();
  expect(standIn.count("POST .*/messages")).toBe(0);
  await press("Send without this photo");
  await shownIn("Med kvittering", "Sent");
  expect((await received()).map(widthsOf)).toEqual([[100]]);
});

test("a photo still over 10 MB after compression is refused before any upload", async () => {
  await openCase();
  bitmaps.savedBytes = 10 * 1024 * 1024 + 1;
  await pick(await smallPhotos(1));
  await screen.findByText("IMG_0.jpg is over 10 MB even when compressed.");
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  expect(standIn.count("POST .*/attachments")).toBe(0);
});
