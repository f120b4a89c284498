import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { expect } from "@playwright/test";
import { quarteredPhoto } from "../../server/tests/support/images";
import { bubble, button } from "./cases";

export const asFile = (buffer, name = "IMG_0001.jpg") => ({ name, mimeType: "image/jpeg", buffer });

/** Photos that can be told apart at the shop: the first is 400 wide, the next 401. */
export const numberedPhotos = (count) =>
  Promise.all(
    Array.from({ length: count }, async (_, at) => asFile(await quarteredPhoto({ width: 400 + at, height: 300 }))),
  );

export async function choosePhotos(page, files, source = /^(Library|Bibliotek)$/) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, source).click();
  await (await choosing).setFiles(files);
}

export const replyField = (page) => page.getByRole("textbox", { name: /^(Your reply|Svaret ditt)$/ });

export async function sendReply(page, text) {
  await replyField(page).fill(text);
  await button(page, "Send").click();
  await expect(replyField(page)).toHaveValue("");
}

/** Waits until this many photos are drawn in a part of the page. */
export function expectPictures(scope, count) {
  const drawn = (images) => images.filter((image) => image.naturalWidth > 0).length;
  return expect.poll(() => scope.getByTestId("picture").evaluateAll(drawn), { timeout: 60_000 }).toBe(count);
}

/** On an open case, sends a reply with a photo as a phone held upright stores it, and waits until it shows as sent. */
export async function replyThroughApp(page, text) {
  await choosePhotos(page, asFile(await quarteredPhoto({ width: 4032, height: 3024, orientation: 6 })));
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await sendReply(page, text);
  await expectSentWithPhoto(page, text);
}

export async function expectSentWithPhoto(page, text, count = 1) {
  await expect(bubble(page, text)).toContainText(/Sent$/);
  await expectPictures(bubble(page, text), count);
}

/** The stored bytes of a case's photos, in the order of its messages. */
export async function photosAtShop(shop, caseId) {
  const ids = (await shop.readCase(caseId)).messages.flatMap(({ attachmentIds }) => attachmentIds);
  return Promise.all(ids.map((id) => succeeded(shop.get(`/shop/attachments/${id}`))));
}

/** The files that wait in the browser to be sent, in no order. */
export async function filesInBrowser(page) {
  const urls = await page.evaluate(readStore, ["complaint-tracker-photos", "files"]);
  return urls.map((url) => Buffer.from(url.split(",")[1], "base64"));
}

async function readStore([name, store]) {
  const result = (source, event) => new Promise((resolve) => (source[event] = () => resolve(source.result)));
  const database = await result(indexedDB.open(name), "onsuccess");
  const blobs = await result(database.transaction(store).objectStore(store).getAll(), "onsuccess");
  database.close();
  return Promise.all(
    blobs.map((blob) => {
      const reader = new FileReader();
      reader.readAsDataURL(blob);
      return result(reader, "onload");
    }),
  );
}
