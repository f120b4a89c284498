import { API, bubble, button, storedText } from "./support/cases";
import { expect } from "./support/fixtures";
import { test } from "./support/openCaseFixture";
import {
  choosePhotos,
  expectSentWithPhoto,
  filesInBrowser,
  numberedPhotos,
  replyField,
  sendReply,
} from "./support/photoReply";

async function anotherTab(page) {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await expect(replyField(tab)).toBeEditable();
  return tab;
}

const atShop = async (shop, { id }) =>
  (await shop.readCase(id)).messages.map(({ body, attachmentIds }) => [body, attachmentIds.length]);

test("replies queued in two tabs by turns are each sent once, in order", async ({ page, gate, shop, filed }) => {
  const tabs = [page, await anotherTab(page)];
  gate.switchTo({ mode: "offline", matching: API });
  await choosePhotos(page, await numberedPhotos(2));
  const texts = ["Svar A", "Svar B", "Svar C", "Svar D", "Svar E", "Svar F"];
  for (const [index, text] of texts.entries()) {
    await sendReply(tabs[index % 2], text);
    await expect(bubble(tabs[1 - (index % 2)], text)).toContainText("Not sent yet");
  }

  gate.switchTo({ mode: "lost_reply", matching: "^POST .*/messages", times: 2 });
  for (const tab of tabs) {
    await expectSentWithPhoto(tab, "Svar F", 0);
    await expect(tab.getByTestId("message")).toContainText(texts);
    await expect(tab.getByTestId("message")).toHaveCount(texts.length);
  }
  expect(await atShop(shop, filed)).toEqual(texts.map((text, index) => [text, index === 0 ? 2 : 0]));
  await expect.poll(() => filesInBrowser(page)).toEqual([]);
});

test("a draft is shared, and Send in both tabs at once sends it once", async ({ page, shop, filed }) => {
  const other = await anotherTab(page);
  await replyField(page).fill("Bare én gang");
  await expect(replyField(other)).toHaveValue("Bare én gang");
  await Promise.all([page, other].map((tab) => button(tab, "Send").dispatchEvent("click")));

  for (const tab of [page, other]) await expectSentWithPhoto(tab, "Bare én gang", 0);
  await expect.poll(() => storedText(page)).not.toContain("queuedAt");
  expect(await atShop(shop, filed)).toEqual([["Bare én gang", 0]]);
});

test("when the tab that is uploading closes, the other finishes the reply", async ({ page, gate, shop, filed }) => {
  gate.switchTo({ mode: "timeout", matching: "^POST .*/attachments" });
  await choosePhotos(page, await numberedPhotos(3));
  await sendReply(page, "Fra fanen som lukkes");
  await expect.poll(() => gate.requests).toContain(`POST /cases/${filed.id}/attachments`);
  const other = await anotherTab(page);
  await sendReply(other, "Fra fanen som blir");

  gate.switchTo();
  await page.close();
  await expectSentWithPhoto(other, "Fra fanen som blir", 0);
  expect(await atShop(shop, filed)).toEqual([
    ["Fra fanen som lukkes", 3],
    ["Fra fanen som blir", 0],
  ]);
});
