import assert from "node:assert/strict";
import { readFile, writeFile } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { PHOTO_LIMITS } from "@complaint-tracker/contract";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { largeHeic, noisyPhoto, paddedTo, quarteredPhoto } from "../support/images";
import { beginRequest, encodedUpload } from "../support/rawHttp";
import { spread } from "./waiting";

/** It is far above the figure, to hold on a loaded machine. */
const LIST_MS = 10_000;

const largest = (format, options?) => () => quarteredPhoto({ width: 8000, height: 8000, format, options });

const ORDINARY = { mostMb: 500, full: 50 };
/** These cannot be decoded a strip at a time. Their cap holds only while one is decoded at once. */
const HELD_WHOLE = { mostMb: 850, full: 10 };

/** Uploads that arrive together, each padded to 10 MB. The short run sends `short` of each, and the full run `full`. */
export const BURSTS = [
  { ...ORDINARY, short: 50, name: "JPEG, 8 MP of noise", make: () => noisyPhoto({ width: 3400, height: 2500 }) },
  { ...ORDINARY, short: 0, name: "JPEG, 64 MP", make: largest("jpeg") },
  { ...ORDINARY, short: 0, name: "HEIC, 12 MP", make: () => largeHeic(12) },
  { ...HELD_WHOLE, short: 0, name: "progressive JPEG, 64 MP", make: largest("jpeg", { progressive: true }) },
  { ...HELD_WHOLE, short: 0, name: "interlaced PNG, 64 MP", make: largest("png", { progressive: true }) },
  { ...HELD_WHOLE, short: 0, name: "WebP, 64 MP", make: largest("webp", { lossless: true, effort: 0 }) },
  { ...HELD_WHOLE, short: 2, name: "HEIC, 64 MP", make: () => largeHeic(64) },
];

async function megabytes(pid, field) {
  const [, kibibytes] = new RegExp(`${field}:\\s+(\\d+)`).exec(await readFile(`/proc/${pid}/status`, "utf8"));
  return (kibibytes * 1024) / 1e6;
}

/** Sends a burst to a warm instance, while another consumer lists her cases. Gives the peak's rise in resident memory. */
export async function sendBurst(instance, { name, make, mostMb }, count) {
  const [kari, nora, shop] = [await instance.signIn(), await instance.signIn(), await instance.addShop()];
  const path = `/cases/${(await shop.fileCase(kari.email)).id}/attachments`;
  await shop.fileCase(nora.email);
  await succeeded(kari.upload(path, await quarteredPhoto()));
  const file = await make();
  assert.ok(file.length <= PHOTO_LIMITS.bytes);
  const { body, headers } = await encodedUpload(kari.session.accessToken, paddedTo(file, PHOTO_LIMITS.bytes));

  // This makes Linux forget the peak so far.
  await writeFile(`/proc/${instance.pid()}/clear_refs`, "5");
  const before = await megabytes(instance.pid(), "VmRSS");
  const began = performance.now();
  let statuses;
  void Promise.all(
    Array.from({ length: count }, async () => {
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
  const addedMb = Math.round((await megabytes(instance.pid(), "VmHWM")) - before);

  assert.deepEqual(statuses, Array(count).fill(201), name);
  assert.ok(addedMb < mostMb, `${count} of ${name} added ${addedMb} MB.`);
  assert.ok(spread(listings).longest < LIST_MS, `GET /cases stalled during ${name}.`);
  return { seconds, addedMb, listings };
}
