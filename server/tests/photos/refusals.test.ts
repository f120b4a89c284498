import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { PHOTO_LIMITS } from "@complaint-tracker/contract";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { attachments, fileDeletions } from "../../db/schema/photos";
import { noisyPhoto, paddedTo, pngClaiming, quarteredPhoto, svgImage } from "../support/images";
import { beginRequest, encodedUpload } from "../support/rawHttp";
import { smallPhoto, startPhotoServer } from "./scene";

const server = await startPhotoServer();
const { kari, path } = await server.openCase();

async function expectNothingStoredBy(act) {
  const { db } = server.parts;
  const stored = async () => [server.keys.size, await db.$count(attachments), await db.$count(fileDeletions)];
  const before = await stored();
  await act();
  expect(await stored()).toEqual(before);
  expect(server.logLines).toEqual([]);
}

async function beginUpload(file, moreHeaders = {}) {
  const { body, headers } = await encodedUpload(kari.session.accessToken, file);
  const begun = beginRequest(server.url + path, { ...headers, ...moreHeaders });
  onTestFinished(() => begun.outgoing.destroy());
  return { body, ...begun };
}

function shortenSilence(ms) {
  const usual = server.server.server.timeout;
  server.server.server.setTimeout(ms);
  onTestFinished(() => server.server.server.setTimeout(usual));
}

test.each([
  ["an empty file", 415, /not an image/, () => Buffer.alloc(0)],
  ["text", 415, /not an image/, () => Buffer.from("Hei, her er bildet.")],
  ["an SVG", 415, /SVG is not accepted/, svgImage],
  ["a PDF", 415, /PDF is not accepted/, () => Buffer.from("%PDF-1.7\n")],
  ["a GIF", 415, /GIF is not accepted/, () => quarteredPhoto({ width: 8, height: 8, format: "gif" })],
  ["an AVIF", 415, /AVIF is not accepted/, () => quarteredPhoto({ width: 8, height: 8, format: "avif" })],
  ["a TIFF", 415, /TIFF is not accepted/, () => quarteredPhoto({ width: 8, height: 8, format: "tiff" })],
  ["half a JPEG", 415, /JPEG image is incomplete/, async () => (await noisyPhoto()).subarray(0, 100_000)],
  ["256 megapixels", 413, /64 megapixels/, () => pngClaiming(16_000, 16_000)],
  ["one byte over 10 MB", 413, /10 MB/, () => paddedTo(smallPhoto, PHOTO_LIMITS.bytes + 1)],
  ["30 MB", 413, /10 MB/, () => paddedTo(smallPhoto, 3 * PHOTO_LIMITS.bytes)],
])("%s is refused with %i and its cause, and leaves nothing", (_name, status, cause, make) =>
  expectNothingStoredBy(async () => {
    const { body } = await kari.upload(path, await make());
    expect(body).toMatchObject({ status, detail: expect.stringMatching(cause) });
  }),
);

test("exactly 10 MB is taken", async () => {
  expect((await kari.upload(path, paddedTo(smallPhoto, PHOTO_LIMITS.bytes))).status).toBe(201);
});

test("a photo sent as the bare body is told to come in a form", () =>
  expectNothingStoredBy(async () => {
    const { outgoing, answer } = await beginUpload(smallPhoto, { "content-type": "image/jpeg" });
    outgoing.end(smallPhoto);
    expect((await answer).body).toMatchObject({ field: "file", detail: expect.stringContaining("multipart") });
  }));

function formOf(...entries) {
  const form = new FormData();
  for (const [name, value] of entries) form.append(name, value);
  return form;
}
const file = new Blob([smallPhoto]);

test.each([
  ["no file", "file", formOf(["id", crypto.randomUUID()])],
  ["a file under another name", "file", formOf(["photo", file])],
  ["two files", "file", formOf(["file", file], ["file", file])],
  ["a hundred fields", "file", formOf(...Array(100).fill(["note", "x"]), ["file", file])],
  ["an id that is no UUID", "id", formOf(["id", "17"], ["file", file])],
  ["JSON", "file", { file: "x" }],
])("a form with %s is refused, naming %s", (_name, field, form) =>
  expectNothingStoredBy(async () => {
    expect((await kari.post(path, form)).body).toMatchObject({ code: "invalid_input", field });
  }),
);

describe("on the wire", () => {
  test("a declared size over the limit is refused before any of the body", async () => {
    const { answer } = await beginUpload(smallPhoto, { "content-length": 2 ** 30 });
    expect((await answer).status).toBe(413);
  });

  test("an upload to another's case is refused before any of the body", async () => {
    const { session } = await server.signIn();
    const { answer } = await beginUpload(smallPhoto, { authorization: `Bearer ${session.accessToken}` });
    expect((await answer).status).toBe(404);
  });

  test("an undeclared size is refused as it passes the limit", () =>
    expectNothingStoredBy(async () => {
      const { body, outgoing, answer } = await beginUpload(paddedTo(smallPhoto, 2 * PHOTO_LIMITS.bytes));
      outgoing.write(body.subarray(0, PHOTO_LIMITS.bytes + 100_000));
      expect((await answer).status).toBe(413);
    }));

  test("a form that ends early is refused, even when the image in it is whole", () =>
    expectNothingStoredBy(async () => {
      const { body, outgoing, answer } = await beginUpload(paddedTo(smallPhoto, 50_000));
      outgoing.end(body.subarray(0, 40_000));
      expect((await answer).body.code).toBe("invalid_input");
    }));

  test("an upload that stops moving gets 408", () =>
    expectNothingStoredBy(async () => {
      shortenSilence(200);
      const { body, outgoing, answer } = await beginUpload(smallPhoto);
      outgoing.write(body.subarray(0, 500));
      expect(await answer).toMatchObject({ status: 408, headers: { "complaint-tracker": "1" } });
    }));

  test("a slow link that still moves is not cut, nor is a server that is slow to answer", async () => {
    shortenSilence(1000);
    server.hooks.put = () => sleep(1200);
    const { body, outgoing, answer } = await beginUpload(smallPhoto);
    for (let sent = 0; sent < 24; sent++) await sleep(50, outgoing.write(body.subarray(sent, sent + 1)));
    outgoing.end(body.subarray(24));
    expect((await answer).status).toBe(201);
  });

  test("64 uploads at once are the most, and those that are cut off free their places", async () => {
    const uploads = await Promise.all(Array.from({ length: 65 }, () => beginUpload(paddedTo(smallPhoto, 50_000))));
    await expectNothingStoredBy(async () => {
      for (const { outgoing, body } of uploads) outgoing.write(body.subarray(0, 40_000));
      expect((await Promise.race(uploads.map(({ answer }) => answer))).body.code).toBe("rate_limited");
      await Promise.all(
        uploads.map(({ outgoing }) => outgoing.destroyed || once(outgoing.destroy(), "close").catch(() => {})),
      );
    });
    await vi.waitFor(
      async () => {
        const answers = await Promise.all(Array.from({ length: 64 }, () => kari.upload(path, Buffer.alloc(0))));
        expect(answers.map(({ status }) => status)).toEqual(Array(64).fill(415));
      },
      { timeout: 20_000 },
    );
  });
});
