import { createHash, randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { posix } from "node:path";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { screen, waitFor } from "@testing-library/react-native";
import { version } from "../../../package.json";
import { enterCase, keptFiles, REPLY, send, shownIn, smallPhotos } from "../photos/scene";
import { launchApp, phone, press, relaunchApp, setAirplaneMode, standIn } from "../support/app";
import { Directory, disk, File, writeCacheFile } from "../support/photoFakes/fileSystem";
import { picker } from "../support/photoFakes/picker";

const releases = readdirSync(`${__dirname}/fixtures`).map((name) => name.replace(/\.json$/, ""));
const sha256 = (text) => createHash("sha256").update(text).digest("hex");
const unsentRecords = () => [...phone.storage].filter(([key]) => key.includes("/outgoing/"));

/** Puts a fixture on the phone. Only its address, tokens and ids change, to those of this test's server. */
async function install(release) {
  const shop = await standIn.api.addShop();
  const { id: caseId } = await shop.fileCase(standIn.email);
  const { session } = await standIn.api.signIn(standIn.email);
  let text = readFileSync(`${__dirname}/fixtures/${release}.json`, "utf8");
  const { scene } = JSON.parse(text);
  const swaps = new Map([
    ...text.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g).map((id) => [id, randomUUID()]),
    ...[String, encodeURIComponent, sha256].map((form) => [form(scene.address), form(standIn.email)]),
    ...Object.entries({ shopId: shop.id, caseId, ...session }).flatMap(([name, now]) =>
      scene[name] ? [[scene[name], now]] : [],
    ),
  ]);
  for (const [then, now] of [...swaps].sort(([a], [b]) => b.length - a.length)) text = text.replaceAll(then, now);

  const { storage, keychain, files } = JSON.parse(text);
  Object.assign(phone, { storage: new Map(Object.entries(storage)), keychain: new Map(Object.entries(keychain)) });
  for (const [path, base64] of Object.entries(files)) {
    new Directory(disk.container, posix.dirname(path)).create({ intermediates: true, idempotent: true });
    new File(disk.container, path).write(Buffer.from(base64, "base64"));
  }
  return { shop, caseId };
}

/** Each message's text and the widths of its photos, which tell them apart. */
async function received(shop, caseId) {
  const { messages, attachments } = await shop.readCase(caseId);
  const widthOf = (photoId) => attachments.find(({ id }) => id === photoId).width;
  return messages.map(({ body, attachmentIds }) => [body, ...attachmentIds.map(widthOf)]);
}

test("this version has its fixture, from `npm run fixture:app`", () => {
  expect(releases).toContain(version);
});

describe.each(releases)("what %s left on a phone", (release) => {
  test("opens signed in and whole with no connection, and all of it then reaches the shop", async () => {
    const { shop, caseId } = await install(release);
    const [{ bytes }] = await smallPhotos(1, 5);
    picker.pending = {
      canceled: false,
      assets: [{ type: "image", uri: writeCacheFile("ImagePicker", "taken.jpeg", bytes) }],
    };
    phone.connected = false;
    await launchApp();

    await press(/^New case with this shop/);
    expect(await screen.findByDisplayValue("Halv klage")).toBeVisible();
    await press("Back");
    await enterCase();
    expect(screen.getByLabelText(REPLY)).toHaveDisplayValue("Halvt svar");
    await shownIn("Avvist", /too large/);
    await screen.findByText("2 of 10 photos");

    await send();
    setAirplaneMode(false);
    await shownIn("Halvt svar", "Sent");
    await press("Try again");
    await shownIn("Avvist", "Sent");
    await waitFor(() => expect([unsentRecords().length, keptFiles()]).toEqual([1, []]));

    expect(await received(shop, caseId)).toEqual([
      ["Lastet opp", 101],
      ["Blåbær på døra 🫐", 102],
      ["Halvt svar", 104, 105],
      ["Avvist", 100],
    ]);
    const filed = (await succeeded(shop.get("/shop/cases"))).cases.filter(({ id }) => id !== caseId);
    expect(filed).toMatchObject([{ product: "Stekeovn S60", description: "Ovnen er kald" }]);
    expect(await received(shop, filed[0].id)).toEqual([["", 103]]);
  });
});

test("records of a later version stay as they are, with their photos, while new replies are sent", async () => {
  const { shop, caseId } = await install(version);
  for (const [key, text] of unsentRecords()) {
    const record = JSON.parse(text);
    phone.storage.set(key, JSON.stringify({ ...record, version: record.version + 1 }));
  }
  const before = [unsentRecords(), keptFiles()];
  await launchApp();
  await relaunchApp();
  await enterCase();
  await send("Nytt svar");
  await shownIn("Nytt svar", "Sent");
  await waitFor(() => expect([unsentRecords(), keptFiles()]).toEqual(before));
  expect(await received(shop, caseId)).toEqual([["Nytt svar"]]);
});
