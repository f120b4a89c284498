import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { quarteredPhoto } from "../server/tests/support/images";
import { bubble, button, caseRow, openCase } from "./support/cases";
import { expect, test } from "./support/fixtures";

test.slow();

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

test("500 messages open at the newest, and earlier ones come without moving the reader", async ({
  page,
  signIn,
  email,
  shop,
}) => {
  const filed = await shop.fileCase(email);
  for (const number of upTo(500))
    await shop.reply(filed.id, `Melding ${number}.`, { author: number % 2 ? "customer" : "shop" });
  await signIn();
  await openCase(page, filed);
  await expect(bubble(page, "Melding 500.")).toBeInViewport();
  await expect(page.getByTestId("message")).toHaveCount(30);

  await button(page, "Show earlier (471)").click();
  await expect(page.getByTestId("message")).toHaveCount(90);
  await expect(bubble(page, "Melding 471.")).toBeInViewport();

  await shop.reply(filed.id, "Melding 501.");
  await button(page, "Refresh").click();
  await expect(bubble(page, "Melding 501.")).toBeAttached();
  await expect(bubble(page, "Melding 471.")).toBeInViewport();

  await page.getByRole("textbox", { name: "Your reply" }).fill("Melding 502.");
  await button(page, "Send").click();
  await expect(bubble(page, "Melding 502.")).toBeInViewport();
});

test("of 100 photos in a case, only the newest are fetched at first, and only as thumbnails", async ({
  page,
  signIn,
  email,
  shop,
  gate,
}) => {
  const filed = await shop.fileCase(email);
  const photo = await quarteredPhoto({ width: 80, height: 60 });
  const upload = async () => (await succeeded(shop.upload(`/shop/cases/${filed.id}/attachments`, photo))).id;
  for (const number of upTo(10)) {
    const attachmentIds = [];
    while (attachmentIds.length < 10) attachmentIds.push(await upload());
    await shop.reply(filed.id, `Bunke ${number}.`, { attachmentIds });
  }
  await signIn();
  await openCase(page, filed);

  await expect(bubble(page, "Bunke 10.").getByTestId("picture")).toHaveCount(10);
  await expect(bubble(page, "Bunke 10.").getByTestId("picture").last()).toBeInViewport();
  await expect(page.getByTestId("picture")).toHaveCount(30);
  const fetched = gate.requests.filter((request) => request.startsWith("GET /attachments/"));
  expect(fetched).toEqual(Array(30).fill(expect.stringMatching(/thumbnail$/)));

  await button(page, "Show earlier (8)").click();
  await button(page, "Show earlier (2)").click();
  await expect(page.getByTestId("picture")).toHaveCount(100);
});

test("200 cases are drawn as they are scrolled to, and the list keeps its place", async ({
  page,
  signIn,
  email,
  shop,
}) => {
  const filed = [];
  for (const number of upTo(200)) filed.push(await shop.fileCase(email, { reference: `Sak ${number}.` }));
  await signIn();
  await expect(caseRow(page, filed[199])).toBeVisible();
  await expect(caseRow(page, filed[0])).toHaveCount(0);

  await expect(async () => {
    await page.getByTestId("case-list").evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(caseRow(page, filed[0])).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await openCase(page, filed[0]);
  await button(page, "Back").click();
  await expect(caseRow(page, filed[0])).toBeInViewport();
});
