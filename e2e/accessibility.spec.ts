import { CASE_STATUSES } from "@complaint-tracker/contract";
import { createI18n } from "./support/fromApp";
import { button, caseRow, openCase } from "./support/cases";
import { expect, expectAccessible, test } from "./support/fixtures";
import { clippedTexts } from "./support/watch";

for (const language of ["en", "nb"]) {
  test.describe(`in ${language}, 320 wide`, () => {
    test.use({ locale: language, viewport: { width: 320, height: 568 } });
    const { t } = createI18n(language);

    async function check(page, sign) {
      await expect(page.getByText(sign).filter({ visible: true }).first()).toBeVisible();
      await expectAccessible(page);
      expect(await clippedTexts(page)).toEqual([]);
    }

    test("the list passes axe and clips nothing", async ({ page, context, signIn, email, shop, gate }) => {
      gate.switchTo({ mode: "unavailable", matching: "GET /cases" });
      await signIn();
      await check(page, t("cases.listFailed"));
      gate.switchTo();
      await button(page, t("common.retry")).click();
      await check(page, t("cases.empty"));

      for (const status of CASE_STATUSES) await shop.setStatus((await shop.fileCase(email)).id, status);
      await button(page, t("cases.refresh")).click();
      await check(page, t("common.status.closed"));
      await context.setOffline(true);
      await check(page, t("common.offline"));
    });

    test("a case of the longest words passes axe and clips nothing", async ({ page, signIn, email, api }) => {
      const word = "Høytrykksspyler".repeat(13);
      const shop = await api.addShop({ name: word });
      const filed = await shop.fileCase(email, { title: word, product: word, reference: "1234567890".repeat(10) });
      await shop.reply(filed.id, word, { author: "customer" });
      await shop.reply(filed.id, `Vi har mottatt saken din og ser på den nå. https://example.com/${word}`);
      await shop.setStatus(filed.id, "closed", word);
      await signIn();
      await expect(caseRow(page, filed)).toBeVisible();
      await check(page, word);
      await openCase(page, filed);
      await check(page, t("cases.closed"));

      await button(page, t("translation.translate")).click();
      await page.getByRole("combobox").selectOption("ar");
      await check(page, t("translation.title"));
      await button(page.getByRole("dialog"), t("translation.translate")).click();
      await check(page, t("translation.machineMade"));

      await shop.delete(`/shop/cases/${filed.id}`);
      await button(page, t("cases.refresh")).click();
      await check(page, t("cases.goneTitle"));
    });

    test("Settings and its dialogs pass axe and clip nothing", async ({ page, signIn }) => {
      await signIn();
      await button(page, t("settings.title")).click();
      await check(page, t("settings.notificationsHint"));
      for (const [row, sign] of [
        ["translateTo", "save"],
        ["signOut.row", "signOut.text"],
        ["deleteSignIn.row", "deleteSignIn.text"],
      ]) {
        await page.getByRole("button", { name: t(`settings.${row}`) }).click();
        await expect(page.getByRole("dialog").getByRole("button").last()).toBeEnabled();
        await check(page, t(`settings.${sign}`));
        await page.keyboard.press("Escape");
        await expect(page.getByRole("dialog")).toHaveCount(0);
      }
    });
  });
}

test("a long reference does not push the status out of a case's header", async ({ page, signIn, email, shop }) => {
  const filed = await shop.fileCase(email, { reference: "REK-2027-8f14e45f-ceea-467f-a0e6-5c1b7d2a9e03" });
  await signIn();
  await openCase(page, filed);
  await expect(page.getByRole("banner").getByText(filed.reference)).toHaveText(/^Received/);
});
