import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { button, openCase } from "./support/cases";
import { expect, expectAccessible, test } from "./support/fixtures";
import { asFile, choosePhotos, expectPictures, numberedPhotos, sendReply } from "./support/photoReply";

const notAPhoto = asFile(Buffer.from("%PDF-1.7"), "kvittering.pdf");

async function expectUsable(page) {
  await expectAccessible(page);
  const spill = (nodes) =>
    nodes
      .filter((node) => node.checkVisibility() && node.getBoundingClientRect().right > innerWidth)
      .map((node) => node.outerHTML);
  expect(
    await page.locator("input, textarea, [role=alert], [role=status], [data-testid=message] button").evaluateAll(spill),
  ).toEqual([]);
}

for (const locale of ["en-GB", "nb-NO"]) {
  test.describe(`${locale}, 320 wide`, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    test("the composer, an unsent reply in each state and the viewer are accessible", async ({
      page,
      gate,
      shop,
      email,
      signIn,
    }) => {
      const filed = await shop.fileCase(email);
      await signIn();
      await openCase(page, filed);
      await choosePhotos(page, [...(await numberedPhotos(2)), notAPhoto]);
      await expect(page.getByText(/^kvittering.pdf/)).toBeVisible();
      await expectUsable(page);

      gate.switchTo({ mode: "timeout", matching: "POST .*/attachments" });
      await sendReply(page, "Her er lekkasjen");
      await expect(page.getByRole("progressbar", { name: /./ })).toBeVisible();
      await expectUsable(page);

      gate.switchTo({ mode: 413, matching: "POST .*/attachments" });
      await page.reload();
      await expect(button(page, /^(Copy|Kopier)$/)).toBeVisible();
      await expectUsable(page);

      gate.switchTo({ mode: "offline", matching: "POST .*/messages" });
      await choosePhotos(page, await numberedPhotos(1));
      await sendReply(page, "Og dette");
      await expect(page.getByText(/has not received|har ikke fått/)).toBeVisible();
      await expectUsable(page);

      await button(page, /^(Photo 1 of 1|Bilde 1 av 1)$/).click();
      await expectPictures(page.getByRole("dialog"), 1);
      await expectUsable(page);

      await succeeded(shop.delete(`/shop/cases/${filed.id}`));
      gate.switchTo();
      await page.goto("/");
      await expect(page.getByTestId("unsent-row")).toHaveCount(2);
      await expectUsable(page);
    });

    test("New case is accessible, empty and with photos and errors", async ({ page, shop, email, signIn }) => {
      await shop.fileCase(email);
      await signIn();
      await button(page, /^(New case|Ny sak)/).click();
      const submit = button(page, /^Send (complaint|reklamasjon)$/);
      await expect(submit).toBeVisible();
      await expectUsable(page);

      await choosePhotos(page, [...(await numberedPhotos(2)), notAPhoto]);
      await page.getByLabel(/^(Purchase date|Kjøpsdato)/).fill("2999-01-01");
      await submit.click();
      await expect(page.getByRole("alert")).toHaveCount(3);
      await expectUsable(page);
    });
  });
}
