import { readFileSync } from "node:fs";
import { join } from "node:path";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { expect, test } from "vitest";
import { inspectPhoto } from "../support/images";
import { startPhotoServer } from "./scene";

const folder = process.env.PHOTO_SAMPLES;

if (folder) {
  const { files } = JSON.parse(readFileSync(join(folder, "manifest.json"), "utf8"));
  const isRefused = ({ format }) => ["gif", "avif"].includes(format);
  const server = await startPhotoServer();
  const { shop, path } = await server.openCase();
  const upload = (file) => shop.upload(`/shop${path}`, readFileSync(join(folder, file)));

  test.each(files.filter((sample) => !isRefused(sample)))(
    "$file is stored at its upright size, with no metadata",
    async ({ file, expectedWidth: width, expectedHeight: height }) => {
      const attachment = await succeeded(upload(file));
      const stored = await inspectPhoto(await succeeded(shop.get(`/shop/attachments/${attachment.id}`)));
      expect(attachment).toMatchObject({ width, height });
      expect(stored).toMatchObject({ format: "jpeg", space: "srgb", width, height, hasMetadata: false });
    },
  );

  test.each(files.filter(isRefused))("$file is refused by its format's name", async ({ file, format }) => {
    const { body } = await upload(file);
    expect(body).toMatchObject({ code: "unsupported_image", detail: expect.stringContaining(format.toUpperCase()) });
  });
} else {
  const notice = "Real photos were not tested: PHOTO_SAMPLES names no folder with a manifest.json.";
  console.warn(notice);
  test.todo(notice);
}
