import { fork } from "node:child_process";
import { once } from "node:events";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath, pathToFileURL } from "node:url";
import { afterEach, beforeAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { openPhotoDecoder } from "../../photos/decoder/photoDecoder";
import {
  heicPhoto,
  inspectPhoto,
  noisyPhoto,
  pngFullOfText,
  quarteredPhoto,
  svgImage,
  UPRIGHT,
} from "../support/images";
import { buildCli } from "../support/serverProcess";

vi.mock("node:child_process", { spy: true });

const SCRIPT = new URL("../../../dist/decoder.worker.js", import.meta.url);
const small = await quarteredPhoto();
let decoder, logged;

beforeAll(buildCli);
beforeEach(async () => {
  fork.mockClear();
  logged = [];
  decoder = await openPhotoDecoder(SCRIPT, { write: (line) => logged.push(JSON.parse(line)) });
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  return decoder.close();
});

const newestProcess = () => fork.mock.results.at(-1).value;

/** A file in two pieces. `between` runs each time that it is read, with the number of that reading. */
function inPieces(file, between?) {
  let readings = 0;
  return {
    async *[Symbol.asyncIterator]() {
      yield file.subarray(0, 100);
      await between?.(++readings);
      yield file.subarray(100);
    },
  };
}
const kill = () => process.kill(newestProcess().pid, "SIGKILL");
const clean = (file, between?) => decoder.cleanPhoto(inPieces(file, between));
const quartersOf = async (cleaning) => (await inspectPhoto((await cleaning).full)).quarters;

test("each of several photos at once comes back as itself, from one process", async () => {
  const widths = [100, 2000, 300, 1500, 50];
  const photos = await Promise.all(widths.map(async (width) => clean(await noisyPhoto({ width }))));
  expect(photos.map(({ width }) => width)).toEqual(widths);
  expect(await quartersOf(clean(heicPhoto()))).toEqual(UPRIGHT);
  expect(fork).toHaveBeenCalledTimes(1);
});

test("a refusal keeps its status and its cause", async () => {
  await expect(clean(svgImage())).rejects.toMatchObject({
    problem: { status: 415, detail: expect.stringContaining("SVG is not accepted") },
  });
});

test("only two files are read at once", async () => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const between = vi.fn(() => released);
  const all = Promise.all(Array.from({ length: 6 }, () => clean(small, between)));
  await vi.waitUntil(() => between.mock.calls.length >= 2, 10_000);
  await sleep(100);
  expect(between).toHaveBeenCalledTimes(2);
  release();
  expect(await all).toHaveLength(6);
});

test("an image that needs too much memory is refused with that cause, and the photos around it are not", async () => {
  const first = newestProcess();
  const beside = clean(small, (reading) => reading === 1 && once(first, "close"));
  const refusal = clean(await pngFullOfText()).catch((error) => error);
  const after = clean(small);
  expect(await refusal).toMatchObject({ problem: { status: 413, detail: expect.stringMatching(/380 MB of memory/) } });
  for (const photo of [beside, after, clean(small)]) expect(await quartersOf(photo)).toEqual(UPRIGHT);
});

test("two images that do not fit side by side are decoded one after the other", async () => {
  const options = { progressive: true, chromaSubsampling: "4:4:4" };
  const large = await quarteredPhoto({ width: 8000, height: 6000, options });
  expect(await Promise.all([clean(large), clean(large)].map(quartersOf))).toEqual([UPRIGHT, UPRIGHT]);
  expect(fork.mock.calls.length).toBeGreaterThan(1);
});

test("a photo outlives a process that is killed under it, or before it", async () => {
  expect(await quartersOf(clean(small, (reading) => reading === 1 && kill()))).toEqual(UPRIGHT);
  kill();
  await once(newestProcess(), "close");
  expect(await quartersOf(clean(small))).toEqual(UPRIGHT);
  expect(logged).toMatchObject([{ cause: "SIGKILL" }, { cause: "SIGKILL" }]);
});

test("a second try has a new process to itself", async () => {
  const first = newestProcess();
  const events = [];
  const note = (name) => events.push([name, fork.mock.calls.length]);
  let later;
  const retried = clean(small, async (reading) => {
    if (reading === 1) {
      kill();
      await once(first, "close");
      await clean(small, () => note("meanwhile"));
    } else {
      later = clean(small, () => note("later"));
      await sleep(300);
      note("second try");
    }
  });
  await retried.then(() => later);
  expect(events).toEqual([
    ["meanwhile", 2],
    ["second try", 3],
    ["later", 3],
  ]);
});

test("a process that gives no answer in a minute is replaced", async () => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const stall = () => (process.kill(newestProcess().pid, "SIGSTOP"), vi.advanceTimersByTime(60_000));
  expect(await quartersOf(clean(small, (reading) => reading === 1 && stall()))).toEqual(UPRIGHT);
  expect(logged).toMatchObject([{ cause: "deadline" }]);
});

test("the process is given none of the server's secrets", async () => {
  vi.stubEnv("SECRET", "hemmelig");
  await clean(small, (reading) => reading === 1 && kill());
  expect(JSON.stringify(fork.mock.lastCall[1].env)).not.toContain("hemmelig");
});

test("a whole HEIC gets 503, not 415, while the decoder lacks a file of its own", async () => {
  const folder = await mkdtemp(fileURLToPath(new URL("../../../.cache/decoder-", import.meta.url)));
  onTestFinished(() => rm(folder, { recursive: true }));
  await cp(new URL(".", SCRIPT), folder, {
    recursive: true,
    filter: (path) => !/[\\/](web|heic\.worker\.js)$/.test(path),
  });
  await decoder.close();
  decoder = await openPhotoDecoder(pathToFileURL(join(folder, "decoder.worker.js")), { write() {} });
  await expect(clean(heicPhoto())).rejects.toMatchObject({ problem: { status: 503 } });
});

test("a process that is killed twice gives 503, so that the sender keeps the photo and tries again", async () => {
  await expect(clean(small, () => kill())).rejects.toMatchObject({ problem: { status: 503 } });
  expect(await quartersOf(clean(small))).toEqual(UPRIGHT);
});

test.each(["SIGINT", "SIGTERM"])("%s, which is meant for the server, does not end the process", async (signal) => {
  expect(await quartersOf(clean(small, () => newestProcess().kill(signal)))).toEqual(UPRIGHT);
  expect(fork).toHaveBeenCalledTimes(1);
});

test("the process ends when the server has gone", async () => {
  const orphan = fork(SCRIPT, { execArgv: [] });
  await once(orphan, "message");
  orphan.disconnect();
  expect(await once(orphan, "exit")).toEqual([null, "SIGKILL"]);
});

test("a file that cannot be read fails alone, and frees its turn", async () => {
  const fail = () => Promise.reject(new Error("EIO"));
  const send = vi.spyOn(newestProcess(), "send");
  for (let n = 0; n < 3; n++) await expect(clean(small, fail)).rejects.toThrow("EIO");
  expect(send.mock.lastCall[0]).toMatchObject({ action: "drop" });
  expect(await quartersOf(clean(small))).toEqual(UPRIGHT);
});

test("once closed, it starts no new process", async () => {
  await decoder.close();
  await expect(clean(small)).rejects.toMatchObject({ problem: { status: 503 } });
  expect(fork).toHaveBeenCalledTimes(1);
});

test("a decoder that cannot start is known at once", async () => {
  await expect(openPhotoDecoder(new URL("missing.js", import.meta.url), { write() {} })).rejects.toThrow(
    "did not start",
  );
});
