import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { PHOTO_LIMITS } from "@complaint-tracker/contract";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { heicPhoto, noisyPhoto, paddedTo, pngFullOfText, quarteredPhoto } from "../support/images";
import { beginRequest, encodedUpload } from "../support/rawHttp";
import { watchMemory } from "./memoryWatch";
import { spread } from "./waiting";

/** It is far above the figure, to hold on a loaded machine. */
const LIST_MS = 10_000;
const UPLOADS = 50;
const MOST_MB = 500;

const largest = (format, options?) => () => quarteredPhoto({ width: 8000, height: 8000, format, options });

const noise = () => noisyPhoto({ width: 3400, height: 2500 });
const fullColour = { progressive: true, chromaSubsampling: "4:4:4" };

/** Each kind of upload, and the status that it gets. */
const KINDS = {
  "JPEG, 8 MP of noise": [noise, 201],
  "JPEG, 64 MP": [largest("jpeg"), 201],
  "progressive JPEG, 64 MP": [largest("jpeg", { progressive: true }), 201],
  "progressive 4:4:4 JPEG, 48 MP": [() => quarteredPhoto({ width: 8000, height: 6000, options: fullColour }), 201],
  "interlaced PNG, 64 MP": [largest("png", { progressive: true }), 201],
  "lossless WebP, 64 MP": [largest("webp", { lossless: true, effort: 0 }), 201],
  "HEIC, 12 MP": [() => heicPhoto("12mp"), 201],
  "HEIC in one piece, 64 MP": [() => heicPhoto("64mp"), 201],
  "10-bit 4:2:2 HEIC, 64 MP": [() => heicPhoto("64mp-10-bit"), 201],
  "progressive 4:4:4 JPEG, 64 MP": [largest("jpeg", fullColour), 413],
  "PNG with 1.6 GB of text": [pngFullOfText, 413],
};

const NAMES = Object.keys(KINDS);

/** Fifty uploads that arrive together. The mixed one has each kind once, spread among ordinary JPEGs. */
export const MIXED_BURST = {
  name: "each kind once, among JPEGs of 8 MP",
  kinds: Array.from({ length: UPLOADS }, (_, n) => (n % 4 === 0 && NAMES[n / 4]) || NAMES[0]),
};
export const BURSTS = [MIXED_BURST, ...NAMES.map((name) => ({ name, kinds: Array(UPLOADS).fill(name) }))];

/** Sends a burst, each file padded to 10 MB, to a warm instance, while another consumer lists her cases. */
export async function sendBurst(instance, { name, kinds }) {
  const [kari, nora, shop] = [await instance.signIn(), await instance.signIn(), await instance.addShop()];
  const path = `/cases/${(await shop.fileCase(kari.email)).id}/attachments`;
  await shop.fileCase(nora.email);
  await succeeded(kari.upload(path, await quarteredPhoto()));
  const forms = {};
  for (const kind of new Set(kinds)) {
    const file = await KINDS[kind][0]();
    assert.ok(file.length <= PHOTO_LIMITS.bytes);
    forms[kind] = await encodedUpload(kari.session.accessToken, paddedTo(file, PHOTO_LIMITS.bytes));
  }

  const endWatch = await watchMemory(instance.pid());
  const began = performance.now();
  let statuses;
  void Promise.all(
    kinds.map(async (kind) => {
      const { body, headers } = forms[kind];
      const { outgoing, answer } = beginRequest(instance.url + path, headers);
      outgoing.end(body);
      return (await answer.finally(() => outgoing.destroy()))?.status;
    }),
  ).then((all) => (statuses = all));
  const listings = [];
  while (!statuses) {
    const asked = performance.now();
    await succeeded(nora.get("/cases"));
    listings.push(performance.now() - asked);
    await sleep(50);
  }
  const seconds = Math.round((performance.now() - began) / 1000);
  const rise = await endWatch();
  const addedMb = rise.server + rise.decoder;

  assert.deepEqual(
    statuses,
    kinds.map((kind) => KINDS[kind][1]),
    name,
  );
  assert.ok(rise.decoder > 0, "The decoder was not measured.");
  assert.ok(addedMb < MOST_MB, `${name}: the burst added ${addedMb} MB.`);
  assert.ok(spread(listings).longest < LIST_MS, `GET /cases stalled during ${name}.`);
  return { seconds, addedMb, rise, listings };
}
