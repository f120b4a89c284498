import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { inspectPhoto, UPRIGHT } from "../server/tests/support/images";
import { expect, test } from "./support/fixtures";
import { expectSentWithPhoto, replyThroughApp } from "./support/photoReply";

const REPLY = "Her er bildet av pakningen.";

test("a reply with a photo reaches the shop that filed the case, and all of it survives a restart", async ({
  page,
  signIn,
  email,
  shop,
  server,
  newDevice,
}) => {
  const { id, title } = await shop.fileCase(email);
  await shop.reply(id, "Kan du sende et bilde av pakningen?");
  async function whatTheShopHas() {
    const { body, author, attachmentIds } = (await shop.readCase(id)).messages.at(-1);
    const photos = await Promise.all(attachmentIds.map((photo) => succeeded(shop.get(`/shop/attachments/${photo}`))));
    return { body, author, photos };
  }

  await signIn();
  await page.getByText(title).click();
  await expect(page.getByText("Kan du sende et bilde av pakningen?")).toBeVisible();
  await replyThroughApp(page, REPLY);

  const received = await whatTheShopHas();
  expect(received).toMatchObject({ body: REPLY, author: "customer" });
  expect(await Promise.all(received.photos.map(inspectPhoto))).toMatchObject([
    { format: "jpeg", width: 1536, height: 2048, hasMetadata: false, quarters: UPRIGHT },
  ]);

  await server.restart();
  expect(await whatTheShopHas()).toEqual(received);

  await shop.reply(id, "Takk, vi har fått bildet.");
  await page.reload();
  await expect(page.getByText("Takk, vi har fått bildet.")).toBeVisible();

  const deviceWithNoCache = await newDevice();
  await signIn(email, deviceWithNoCache);
  await deviceWithNoCache.getByText(title).click();
  await expectSentWithPhoto(deviceWithNoCache, REPLY);
});
