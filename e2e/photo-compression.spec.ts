import { readFileSync } from "node:fs";
import { join } from "node:path";
import {
  heicPhoto,
  inspectPhoto,
  noisyPhoto,
  pngClaiming,
  quarteredPhoto,
  svgImage,
  transparentPng,
  UPRIGHT,
} from "../server/tests/support/images";
import { button } from "./support/cases";
import { expect } from "./support/fixtures";
import { test } from "./support/openCaseFixture";
import {
  asFile,
  choosePhotos,
  expectPictures,
  expectSentWithPhoto,
  filesInBrowser,
  photosAtShop,
  sendReply,
} from "./support/photoReply";

/** Sends the files as one reply, and gives what the shop has so far. */
async function throughApp({ page, shop, filed }, files, text = "Bilder") {
  await choosePhotos(page, files);
  await sendReply(page, text);
  await expectPictures(page.getByTestId("message").filter({ hasText: text }), files.length);
  await expectSentWithPhoto(page, text, files.length);
  return Promise.all((await photosAtShop(shop, filed.id)).map(inspectPhoto));
}

test("a 12 MP photo with GPS tags is an upright 2048 px JPEG without them before it leaves the browser", async ({
  page,
  filed: _open,
}) => {
  await choosePhotos(page, asFile(await quarteredPhoto({ width: 4032, height: 3024, orientation: 6 })));
  await expectPictures(page, 1);
  await expect.poll(() => filesInBrowser(page)).toHaveLength(1);
  const [bytes] = await filesInBrowser(page);
  expect(await inspectPhoto(bytes)).toMatchObject({ format: "jpeg", width: 1536, height: 2048, quarters: UPRIGHT });
  expect(bytes.toString("latin1")).not.toMatch(/Exif|Testkamera/);
});

test("all eight orientations arrive upright and not enlarged, from JPEG, WebP and PNG", async ({
  page,
  shop,
  filed,
}) => {
  for (const format of ["jpeg", "webp", "png"]) {
    const orientations = [1, 2, 3, 4, 5, 6, 7, 8];
    const files = await Promise.all(
      orientations.map(async (orientation) => asFile(await quarteredPhoto({ orientation, format }))),
    );
    const stored = await throughApp({ page, shop, filed }, files, format);
    expect(stored.slice(-8)).toMatchObject(
      orientations.map((turn) => ({ width: turn < 5 ? 800 : 600, quarters: UPRIGHT })),
    );
  }
});

test("HEIC under a .jpg name, wide-gamut colours and transparency arrive as they look", async ({
  page,
  gate,
  shop,
  filed,
}) => {
  expect(gate.requests.join()).not.toContain("heicWorker");
  const files = [heicPhoto(), await quarteredPhoto({ profile: "p3" }), await transparentPng()].map((bytes) =>
    asFile(bytes),
  );
  expect(await throughApp({ page, shop, filed }, files)).toMatchObject([
    { format: "jpeg", width: 96, quarters: UPRIGHT },
    { quarters: UPRIGHT },
    { quarters: ["black", "white", "white", "white"] },
  ]);
});

test("a HEIC photo chosen with no connection holds up no other photo, and is sent when its decoder can be loaded", async ({
  page,
  context,
  shop,
  filed,
}) => {
  await context.setOffline(true);
  await choosePhotos(page, [asFile(heicPhoto(), "IMG_0002.HEIC"), asFile(await quarteredPhoto())]);
  await sendReply(page, "Uten nett");
  await expectPictures(page, 1);
  await context.setOffline(false);
  await expectSentWithPhoto(page, "Uten nett", 2);
  expect(await photosAtShop(shop, filed.id)).toHaveLength(2);
});

test("files that are no whole photo are refused by name, and leave nothing behind", async ({ page, filed: _open }) => {
  const broken = {
    "halv.jpg": (await noisyPhoto()).subarray(0, 100_000),
    "halv.heic": heicPhoto().subarray(0, -40),
    "hullete.heic": heicPhoto("tiled").subarray(0, -40),
    "tom.jpg": Buffer.alloc(0),
    "kvittering.pdf": Buffer.from("%PDF-1.7"),
    "tegning.svg": svgImage(),
    "<b>enorm&.png": await pngClaiming(60_000, 60_000),
  };
  await choosePhotos(
    page,
    Object.entries(broken).map(([name, bytes]) => asFile(bytes, name)),
  );
  for (const name of Object.keys(broken))
    await button(page, `Dismiss: ${name} could not be opened as a photo.`).click();
  await expect(button(page, "Send")).toBeDisabled();
  await expect.poll(() => filesInBrowser(page)).toEqual([]);
});

const folder = process.env.PHOTO_SAMPLES;

test("every real photo in PHOTO_SAMPLES is stored at its upright size, with no metadata", async ({
  page,
  shop,
  filed,
}) => {
  test.skip(!folder, "Real photos were not tested: PHOTO_SAMPLES names no folder with a manifest.json.");
  test.slow();
  const { files } = JSON.parse(readFileSync(join(folder, "manifest.json"), "utf8"));
  let stored;
  for (let first = 0; first < files.length; first += 10) {
    const paths = files.slice(first, first + 10).map(({ file }) => join(folder, file));
    stored = await throughApp({ page, shop, filed }, paths, `Fra nummer ${first}.`);
  }
  expect(stored.map((photo, at) => ({ ...photo, file: files[at].file }))).toMatchObject(
    files.map(({ file, expectedWidth: width, expectedHeight: height }) => ({
      file,
      width,
      height,
      format: "jpeg",
      hasMetadata: false,
    })),
  );
});
