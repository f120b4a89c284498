import { inspectPhoto, noisyPhoto } from "../server/tests/support/images";
import { API, bubble, button, openCase, storedText } from "./support/cases";
import { expect } from "./support/fixtures";
import { test } from "./support/openCaseFixture";
import {
  asFile,
  choosePhotos,
  expectPictures,
  expectSentWithPhoto,
  filesInBrowser,
  numberedPhotos,
  photosAtShop,
  replyField,
  sendReply,
} from "./support/photoReply";

const widthsAtShop = async (shop, { id }) =>
  Promise.all((await photosAtShop(shop, id)).map(async (bytes) => (await inspectPhoto(bytes)).width));
const bodiesAtShop = async (shop, { id }) => (await shop.readCase(id)).messages.map(({ body }) => body);

test("acceptance 5: a reply with 2 library photos shows as sent with 2 thumbnails, and the shop receives it", async ({
  page,
  shop,
  filed,
}) => {
  await choosePhotos(page, await numberedPhotos(2));
  await expect(page.getByText("2 of 10 photos")).toBeVisible();
  await sendReply(page, "Her er lekkasjen");

  await expectSentWithPhoto(page, "Her er lekkasjen", 2);
  expect(await bodiesAtShop(shop, filed)).toEqual(["Her er lekkasjen"]);
  expect(await widthsAtShop(shop, filed)).toEqual([400, 401]);
  await expect.poll(() => filesInBrowser(page)).toEqual([]);
});

test("acceptance 6: offline, a reply is pending, and after reconnect it becomes sent", async ({
  page,
  context,
  shop,
  filed,
}) => {
  await context.setOffline(true);
  await sendReply(page, "Sendt fra flyet");
  await expect(bubble(page, "Sendt fra flyet")).toContainText("Not sent yet");
  await expect(bubble(page, "Sendt fra flyet")).toContainText("The shop has not received this.");
  expect(await bodiesAtShop(shop, filed)).toEqual([]);

  await context.setOffline(false);
  await expectSentWithPhoto(page, "Sendt fra flyet", 0);
  expect(await bodiesAtShop(shop, filed)).toEqual(["Sendt fra flyet"]);
});

test("photos queued with the API unreachable outlive a reload, and the shop gets them once on reconnect", async ({
  page,
  gate,
  shop,
  filed,
}) => {
  gate.switchTo({ mode: "offline", matching: API });
  await choosePhotos(page, await numberedPhotos(3));
  await sendReply(page, "Tre bilder");
  await sendReply(page, "Og en hilsen");
  await page.reload();
  await expect(bubble(page, "Tre bilder")).toContainText("Not sent yet");
  await expectPictures(bubble(page, "Tre bilder"), 3);

  gate.switchTo();
  await expectSentWithPhoto(page, "Og en hilsen", 0);
  await expectSentWithPhoto(page, "Tre bilder", 3);
  expect(await bodiesAtShop(shop, filed)).toEqual(["Tre bilder", "Og en hilsen"]);
  expect(await widthsAtShop(shop, filed)).toEqual([400, 401, 402]);
  await expect.poll(() => filesInBrowser(page)).toEqual([]);
});

test("a draft outlives a reload, and nothing is uploaded before Send", async ({ page, gate, filed }) => {
  await choosePhotos(page, await numberedPhotos(2));
  await replyField(page).fill("Halvskrevet");
  await expectPictures(page, 2);
  await expect.poll(() => storedText(page)).toContain("Halvskrevet");
  await page.reload();
  await expect(replyField(page)).toHaveValue("Halvskrevet");
  await expectPictures(page, 2);
  expect(gate.requests).not.toContain(`POST /cases/${filed.id}/attachments`);
});

test("of twelve photos chosen at once, the first ten are sent, and a note says so", async ({ page, shop, filed }) => {
  await choosePhotos(page, await numberedPhotos(12));
  await expect(page.getByText("You can send 10 photos at a time, so 2 were left out.")).toBeVisible();
  await sendReply(page, "Mange bilder");
  await expectSentWithPhoto(page, "Mange bilder", 10);
  expect(await widthsAtShop(shop, filed)).toEqual([400, 401, 402, 403, 404, 405, 406, 407, 408, 409]);
});

test("in every frame from pending to sent, the reply is one bubble of one size, with its photos drawn", async ({
  page,
  context,
  shop,
  filed,
}) => {
  await context.setOffline(true);
  await choosePhotos(page, await numberedPhotos(2));
  await sendReply(page, "Uten hopp");
  await expectPictures(bubble(page, "Uten hopp"), 2);
  const sources = () => page.getByTestId("picture").evaluateAll((images) => images.map(({ src }) => src));
  const unsentSources = await sources();
  const frames = await page.evaluateHandle(() => {
    const seen = new Set();
    (function note() {
      const bubbles = [...document.querySelectorAll("[data-testid=message]")];
      const { left, width, height } = bubbles[0]?.children[1].getBoundingClientRect() ?? {};
      const drawn = [...document.querySelectorAll("[data-testid=picture]")].filter((image) => image.naturalWidth > 0);
      seen.add(`${bubbles.length} at ${left}, ${width} by ${height}, with ${drawn.length} photos`);
      requestAnimationFrame(note);
    })();
    return seen;
  });

  await context.setOffline(false);
  await expectSentWithPhoto(page, "Uten hopp", 2);
  await expect.poll(async () => (await sources()).filter((src) => unsentSources.includes(src))).toEqual([]);
  expect(await widthsAtShop(shop, filed)).toEqual([400, 401]);
  expect(await frames.evaluate((seen) => [...seen])).toEqual([expect.stringMatching(/^1 at .* with 2 photos$/)]);
});

test("with the app open in two tabs, a queued reply reaches the shop once and shows as sent in both", async ({
  page,
  context,
  gate,
  shop,
  filed,
}) => {
  gate.switchTo({ mode: "offline", matching: API });
  await choosePhotos(page, await numberedPhotos(2));
  await sendReply(page, "To faner");
  const other = await context.newPage();
  await other.goto(page.url());
  await expectPictures(bubble(other, "To faner"), 2);

  gate.switchTo();
  for (const tab of [page, other]) await expectSentWithPhoto(tab, "To faner", 2);
  expect(await widthsAtShop(shop, filed)).toEqual([400, 401]);
});

test("when the browser's storage is full, the photo is named and the text is kept", async ({
  page,
  gate,
  shop,
  email,
  signIn,
}) => {
  // Before the app starts, since Chromium remembers how much room there was.
  const device = await page.context().newCDPSession(page);
  await device.send("Storage.overrideQuotaForOrigin", { origin: gate.url, quotaSize: 1_000_000 });
  const filed = await shop.fileCase(email);
  await signIn();
  await openCase(page, filed);
  await replyField(page).fill("Fullt");
  await choosePhotos(page, asFile(await noisyPhoto({ width: 2000, height: 1500 })));
  await expect(page.getByText("IMG_0001.jpg could not be saved, because the device is full.")).toBeVisible();
  await expect(replyField(page)).toHaveValue("Fullt");
});

test("a reply to a case that closed meanwhile can be copied and removed", async ({ page, context, shop, filed }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await context.setOffline(true);
  await sendReply(page, "For sent <b>ute</b>");
  await shop.setStatus(filed.id, "closed");
  await context.setOffline(false);

  await expect(bubble(page, "For sent")).toContainText("The case was closed before this arrived.");
  await button(page, "Copy").click();
  await expect(button(page, "Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("For sent <b>ute</b>");
  await button(page, "Remove").click();
  await button(page.getByRole("dialog"), "Remove").click();
  await expect(bubble(page, "For sent")).toBeHidden();
});

test("a tap on a failed bubble's photo or text retries it, as does the keyboard", async ({
  page,
  gate,
  shop,
  filed,
}) => {
  const uploads = () => gate.requests.filter((request) => /^POST .*attachments$/.test(request)).length;
  gate.switchTo({ mode: 413, matching: "POST .*/attachments", times: 3 });
  await choosePhotos(page, await numberedPhotos(1));
  await sendReply(page, "Trykk her");
  const retry = button(page, "Retry this reply");
  for (const [at, part] of [page.getByTestId("picture"), page.getByText("Trykk her")].entries()) {
    await expect(retry).toBeVisible();
    // Forced, since the button that lies over the part is what should take the tap.
    await part.click({ force: true });
    await expect.poll(uploads).toBe(at + 2);
  }
  await retry.press("Enter");
  await expectSentWithPhoto(page, "Trykk her");
  expect(await widthsAtShop(shop, filed)).toEqual([400]);
});

test("the file chooser opens within the tap itself, and not after a wait", async ({ page, filed: _open }) => {
  const causes = await page.evaluateHandle(() => {
    const seen = [];
    HTMLInputElement.prototype.click = () => seen.push(window.event?.type);
    return seen;
  });
  await button(page, "Library").click();
  await expect.poll(() => causes.jsonValue()).toEqual(["click"]);
});
