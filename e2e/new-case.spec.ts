import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { button, caseRow, storedText } from "./support/cases";
import { expect, test } from "./support/fixtures";
import { choosePhotos, expectPictures, numberedPhotos, photosAtShop } from "./support/photoReply";

const description = (page) => page.getByRole("textbox", { name: "Describe the fault" });
const date = (page) => page.getByLabel("Purchase date (optional)");
const filedInApp = async (shop) =>
  (await succeeded(shop.get("/shop/cases"))).cases.filter(({ reference }) => reference !== "FIRST");

test.beforeEach(async ({ page, shop, email, signIn }) => {
  await shop.fileCase(email, { reference: "FIRST" });
  await signIn();
  await button(page, /^New case with this shop/).click();
});

test("acceptance 9: a new case with a description appears under the shop with status Received", async ({
  page,
  shop,
}) => {
  await description(page).fill("Ovnen blir ikke varm.");
  await button(page, "Send complaint").click();
  await expect(page.getByText("Case filed")).toBeVisible();

  const [filed, ...others] = await filedInApp(shop);
  expect([filed.description, others]).toEqual(["Ovnen blir ikke varm.", []]);
  await expect(page).toHaveURL(`/case/${filed.id}`);
  await button(page, "Back").click();
  await expect(page.getByText("2 cases")).toBeVisible();
  await expect(caseRow(page, filed)).toContainText("Received");
});

test("product, date and photos outlive a reload, and reach the shop", async ({ page, shop }) => {
  await page.getByRole("textbox", { name: "Product" }).pressSequentially("Stekeovn S60");
  await date(page).fill("2024-02-29");
  await choosePhotos(page, await numberedPhotos(2));
  await description(page).fill("Døra lukker ikke.");
  await expectPictures(page, 2);
  await expect.poll(() => storedText(page)).toContain("Døra lukker ikke.");
  await page.reload();

  await expect(date(page)).toHaveValue("2024-02-29");
  await button(page, "Send complaint").click();
  await expect(page.getByText("Sent", { exact: true })).toBeVisible();
  const [filed] = await filedInApp(shop);
  expect(filed).toMatchObject({ product: "Stekeovn S60", purchaseDate: "2024-02-29" });
  expect(await photosAtShop(shop, filed.id)).toHaveLength(2);
});

test("a half-typed date, a future date and a missing description are each named, and file nothing", async ({
  page,
  shop,
}) => {
  await date(page).pressSequentially("0303");
  await button(page, "Send complaint").click();
  await expect(date(page)).toHaveAccessibleDescription("Enter a whole date, with day, month and year.");
  await expect(description(page)).toHaveAccessibleDescription("Describe the fault, so that the shop can help you.");
  await expect(date(page)).toBeFocused();

  await date(page).fill("2999-01-01");
  await expect(date(page)).toHaveAccessibleDescription("The purchase date cannot be in the future.");
  await date(page).fill("0024-03-03");
  await expect(date(page)).toHaveAccessibleDescription("Enter a whole date, with day, month and year.");
  await date(page).fill("2024-03-03");
  await expect.poll(() => storedText(page)).toContain("2024-03-03");
  expect(await filedInApp(shop)).toEqual([]);
});

test("the form's address leads nowhere for a shop that takes no new cases", async ({ page, api, email }) => {
  const other = await api.addShop({ supportsNewCases: false });
  await other.fileCase(email);
  await page.goto(`/new-case/${other.id}`);
  await expect(page.getByText("You cannot file a case with this shop here")).toBeVisible();
  await expect(description(page)).toBeHidden();
});
