import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { examine, unreadable } from "../../photos/examine";
import { reencode } from "../../photos/reencode";
import * as images from "../support/images";

const { inspectPhoto, quarteredPhoto, UPRIGHT } = images;
const stored = async (file) => inspectPhoto((await reencode(await file)).full);
const clean = { format: "jpeg", space: "srgb", hasMetadata: false };

describe("a stored photo", () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])("is upright, with no GPS tags, from orientation %i", async (orientation) => {
    const file = await quarteredPhoto({ orientation });
    const size = orientation < 5 ? { width: 800, height: 600 } : { width: 600, height: 800 };
    expect((await inspectPhoto(file)).hasMetadata).toBe(true);
    expect(await stored(file)).toEqual({ ...clean, ...size, quarters: UPRIGHT });
  });

  test.each([
    [4032, 3024, 6, 1536, 2048],
    [2049, 1000, 1, 2048, 1000],
    [12000, 2, 1, 2048, 1],
    [2, 2, 1, 2, 2],
  ])("of %ix%i with orientation %i is %ix%i", async (width, height, orientation, ...size) => {
    const photo = await reencode(await quarteredPhoto({ width, height, orientation }));
    const { width: storedWidth, height: storedHeight } = await sharp(photo.full).metadata();
    expect([photo.width, photo.height]).toEqual(size);
    expect([storedWidth, storedHeight]).toEqual(size);
  });

  test.each([
    ["PNG", () => quarteredPhoto({ format: "png" })],
    ["WebP", () => quarteredPhoto({ format: "webp", orientation: 6 })],
    ["a Display P3 JPEG", () => quarteredPhoto({ profile: "p3" })],
    [
      "a 16-bit PNG",
      async () =>
        sharp(await quarteredPhoto())
          .toColourspace("rgb16")
          .png()
          .toBuffer(),
    ],
  ])("is an sRGB JPEG in true colours from %s", async (_name, make) => {
    expect(await stored(make())).toMatchObject({ ...clean, quarters: UPRIGHT });
  });

  test("is sRGB from CMYK", async () => {
    expect(await stored(quarteredPhoto({ profile: "cmyk" }))).toMatchObject(clean);
  });

  test("shows black on a transparent ground as black on white", async () => {
    expect((await stored(images.transparentPng())).quarters).toEqual(["black", "white", "white", "white"]);
  });

  test("loses what follows the image, such as a motion photo's video", async () => {
    const { full } = await reencode(Buffer.concat([await quarteredPhoto(), Buffer.from("ftypmp42 video")]));
    expect(full.includes("ftypmp42")).toBe(false);
  });

  test("has an upright thumbnail of 480 px", async () => {
    const { thumbnail } = await reencode(await quarteredPhoto({ orientation: 6 }));
    expect(await inspectPhoto(thumbnail)).toEqual({ ...clean, width: 360, height: 480, quarters: UPRIGHT });
  });
});

test.each(["out of memory -- size == 256MB", "VipsJpeg: Insufficient memory (case 4)"])(
  "a file is not blamed for %s",
  (message) => expect(() => unreadable("JPEG")(new Error(message))).toThrow(message),
);

test("exactly 64 megapixels is taken, and one more row is not", async () => {
  expect(await reencode(await quarteredPhoto({ width: 8000, height: 8000 }))).toMatchObject({ width: 2048 });
  await expect(reencode(await images.pngClaiming(8000, 8001))).rejects.toMatchObject({
    problem: { code: "too_large" },
  });
});

test("a side of 32,768 pixels is taken, and a longer one is not, however few the pixels", async () => {
  const strip = (width, height) => quarteredPhoto({ width, height, format: "png" }).then(reencode);
  expect(await strip(32_768, 2)).toMatchObject({ width: 2048 });
  for (const size of [
    [32_769, 2],
    [2, 32_769],
  ]) {
    await expect(strip(...size)).rejects.toThrow("32768 pixels");
  }
});

test("a progressive JPEG is taken with up to 100 scans", async () => {
  const file = await quarteredPhoto({ options: { progressive: true } });
  const scans = file.toString("latin1").split("\xff\xda").length - 1;
  const lastScan = file.subarray(file.lastIndexOf("ffda", "hex"), -2);
  const withScans = (count) =>
    Buffer.concat([file.subarray(0, -2), ...Array(count - scans).fill(lastScan), file.subarray(-2)]);
  expect((await stored(file)).quarters).toEqual(UPRIGHT);
  await expect(examine(withScans(100))).resolves.toMatchObject({ format: "JPEG" });
  await expect(examine(withScans(101))).rejects.toThrow("100 scans");
});

test.each(["jpeg", "png", "webp", "heic"])("a %s is refused wherever it is cut", async (format) => {
  const file =
    format === "heic"
      ? images.heicPhoto()
      : await sharp(await images.noisyPhoto())
          .toFormat(format)
          .toBuffer();
  for (const share of [0.02, 0.5, 0.95]) {
    const cut = file.subarray(0, Math.floor(file.length * share));
    await expect(reencode(cut)).rejects.toMatchObject({ problem: { code: "unsupported_image" } });
  }
});
