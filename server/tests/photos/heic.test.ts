import decodeWithLibheif from "heic-decode";
import sharp from "sharp";
import { expect, test } from "vitest";
import { heicAsPng } from "../../photos/heic/heicAsPng";
import { turned, wholeFrame } from "../../photos/heic/framing.js";
import { shrinkPlanes } from "../../photos/heic/shrinkPlanes.js";
import { reencode } from "../../photos/reencode";
import { heicPhoto, inspectPhoto, UPRIGHT } from "../support/images";

const damaged = { problem: { code: "unsupported_image" } };

/** The `framed` HEIC with other bytes in some of its boxes: `{ box: [offset, ...bytes] }`. */
function framedWith(changes) {
  const file = heicPhoto("framed");
  for (const [box, [offset, ...bytes]] of Object.entries(changes)) file.set(bytes, file.indexOf(box) + 4 + offset);
  return file;
}

/** libheif's own way to upright RGB takes too much memory for the server, but tells what is right. */
async function differencesFromLibheif(file) {
  const { width, height, data } = await decodeWithLibheif({ buffer: file });
  const png = await heicAsPng(file, await sharp(file).metadata());
  const ours = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  expect(ours.info).toMatchObject({ width, height });
  return Array.from({ length: width * height }, (_, n) => [0, 1, 2].map((c) => ours.data[n * 4 + c] - data[n * 4 + c]));
}

/** By luma, which shows a shift of one pixel. The two spread chroma differently along an edge. */
async function expectSameFraming(file) {
  const lumas = (await differencesFromLibheif(file)).map(([r, g, b]) => Math.abs(0.299 * r + 0.587 * g + 0.114 * b));
  expect(Math.max(...lumas)).toBeLessThan(3);
}

async function expectSameColours(file) {
  const differences = await differencesFromLibheif(file);
  const differing = differences.filter((pixel) => pixel.some((difference) => Math.abs(difference) > 2));
  expect(differing.length / differences.length).toBeLessThan(0.1);
}

test.each([
  ["p3", 96, 64, UPRIGHT],
  ["tiled", 128, 128, UPRIGHT],
  ["framed", 65, 97, UPRIGHT],
  ["transparent", 102, 150, ["red", "green", "blue", "white"]],
  ["grey", 96, 64, ["black", "white", "white", "white"]],
  ["64mp", 2048, 2048, UPRIGHT],
  ["64mp-10-bit", 2048, 2048, UPRIGHT],
])("the %s HEIC is stored upright at %ix%i, in true colours", async (name, width, height, quarters) => {
  const stored = await inspectPhoto((await reencode(heicPhoto(name))).full);
  expect(stored).toEqual({ format: "jpeg", space: "srgb", hasMetadata: false, width, height, quarters });
});

test.each([0, 1, 2, 3].flatMap((turns) => [0, 1].map((mirror) => [turns, mirror])))(
  "a HEIC is framed as libheif frames it, with %i turns and mirror %i",
  (turns, mirror) => expectSameFraming(framedWith({ irot: [0, turns], imir: [0, mirror] })),
);

test("a HEIC is cropped as libheif crops it, off its centre", async () => {
  // Width, height and the centre's two offsets, each as a fraction.
  const aperture = Buffer.from(Int32Array.of(51, 1, 41, 1, 14, 1, -5, 2).buffer).swap32();
  await expectSameFraming(framedWith({ clap: [0, ...aperture] }));
});

// The pixels' own header then disagrees with the box, as in files from some cameras. The box counts.
test.each([0, 1, 2, 4, 5, 6, 7, 8, 9, 10, 12])("a HEIC has libheif's colours with matrix %i", (matrix) =>
  expectSameColours(framedWith({ nclx: [4, 0, matrix, 0x80] })),
);

test.each([1, 6, 9])("a HEIC has libheif's colours with matrix %i in limited range", (matrix) =>
  expectSameColours(framedWith({ nclx: [4, 0, matrix, 0] })),
);

test("a HEIC that names Display P3, and holds no profile, is converted to sRGB", async () => {
  const redOf = async (file) =>
    (
      await sharp((await reencode(file)).full)
        .raw()
        .toBuffer()
    ).subarray(0, 3);
  // The red quarter's 200, 40, 40, read as Display P3, is 218, 3, 26 in sRGB.
  const [red, green] = await redOf(framedWith({ nclx: [0, 0, 12] }));
  expect(Math.abs(red - 218)).toBeLessThan(5);
  expect(green).toBeLessThan(20);
});

test("a shrunk pixel is the mean of the area that it covers", () => {
  const size = { width: 3, height: 2 };
  const samples = Uint16Array.of(0, 360, 720, 1023, 240, 600, 960, 1023);
  const plane = { ...size, samples, stride: 4, bits: 10, scale: { width: 1, height: 1 } };
  expect([...shrinkPlanes([plane], wholeFrame(size), { width: 2, height: 1 })]).toEqual([60, 180]);
  expect([...shrinkPlanes([plane], turned(wholeFrame(size), 90), { width: 1, height: 2 })]).toEqual([180, 60]);
});

test("a HEIC with a colour matrix that is not known is refused, and not stored in wrong colours", async () => {
  await expect(reencode(framedWith({ nclx: [4, 0, 14] }))).rejects.toMatchObject(damaged);
});

test.each([
  ["cut off", heicPhoto("tiled").subarray(0, -40)],
  ["zeros, as after a broken download", Buffer.concat([heicPhoto("tiled").subarray(0, -40), Buffer.alloc(40)])],
])("a HEIC is refused, and not stored with holes, when its last tiles are %s", async (_name, file) => {
  await expect(reencode(file)).rejects.toMatchObject(damaged);
});
