import { expect } from "@playwright/test";
import { quarteredPhoto } from "../../server/tests/support/images";

/** On an open case, sends a reply with a photo as a phone held upright stores it, and waits until it shows as sent. */
export async function replyThroughApp(page, text) {
  const buffer = await quarteredPhoto({ width: 4032, height: 3024, orientation: 6 });
  const choosing = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Library" }).click();
  await (await choosing).setFiles({ name: "IMG_0001.jpg", mimeType: "image/jpeg", buffer });
  await expect(page.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
  await page.getByRole("textbox", { name: "Your reply" }).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
  await expectSentWithPhoto(page, text);
}

export async function expectSentWithPhoto(page, text) {
  const bubble = page.getByTestId("message").filter({ hasText: text });
  await expect(bubble).toContainText(/\bSent\b/);
  await expect.poll(() => bubble.locator("img").evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}
