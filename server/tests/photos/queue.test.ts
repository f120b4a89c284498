import { beforeEach, expect, test, vi } from "vitest";
import { reencode } from "../../photos/reencode";
import { uploadQueue } from "../../photos/uploadQueue";
import { heicPhoto, pngClaiming } from "../support/images";

vi.mock("../../photos/reencode");

const small = await pngClaiming(4000, 3000);
let admit, decoding, together;

beforeEach(() => {
  admit = uploadQueue();
  decoding = [];
  together = [];
  reencode.mockImplementation(async (image) => {
    decoding.push(image);
    together.push(decoding.map(({ file }) => (file === small ? "small" : "large")).join());
    await new Promise((resolve) => setTimeout(resolve, 20));
    decoding.splice(decoding.indexOf(image), 1);
    return {};
  });
});

const upload = (id, read) => admit({ id }, (decode) => decode({ read }));

test("only two uploads are read into memory at once, whoever sends them", async () => {
  const read = vi.fn(async () => small);
  const uploads = Array.from({ length: 10 }, (_, n) => upload(n, read));
  await new Promise((resolve) => setImmediate(resolve));
  expect(read).toHaveBeenCalledTimes(2);
  expect(await Promise.all(uploads)).toHaveLength(10);
});

test.each([
  ["an image over 17 megapixels", await pngClaiming(8000, 6000)],
  ["a HEIC", heicPhoto()],
])("%s is decoded alone", async (_name, large) => {
  const files = [small, large, large, small, small, large, small, small];
  await Promise.all(files.map((file, n) => upload(n, async () => file)));
  expect(together.filter((images) => images.includes("large"))).toEqual(["large", "large", "large"]);
  expect(together).toHaveLength(files.length);
});

test("one sender's backlog does not hold up another's photo", async () => {
  const senders = [];
  const send = (id) => upload(id, async () => (senders.push(id), small));
  await Promise.all([...Array(20).fill("kari"), "ola"].map(send));
  expect(senders.indexOf("ola")).toBe(2);
});
