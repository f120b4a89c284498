import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { startComplaintForm } from "../examples/complaintForm";
import { quarteredPhoto } from "../server/tests/support/images";
import { bubble, button, caseRow, openCase, storedText, translateInto } from "./support/cases";
import { expect, test } from "./support/fixtures";
import { expectSentWithPhoto } from "./support/photoReply";

test("cases stand under their shops, the latest activity first", async ({ page, signIn, email, shop, api }) => {
  const plumber = await api.addShop({ name: "Bekkestø Rør", supportsNewCases: false });
  const washer = await shop.fileCase(email, { reference: "FE-1" });
  await shop.fileCase(email, { reference: "FE-2", title: "Sprekk i skjermen" });
  await plumber.fileCase(email, { reference: "B-7", title: "Drypp under servanten" });
  await shop.fileCase(`other.${email}`, { title: "En annens sak" });
  await shop.setStatus(washer.id, "awaiting_customer");
  await signIn();

  const time = String.raw`\d+ \w+, \d\d:\d\d`;
  await expect(page.getByTestId("case-list")).toMatchAriaSnapshot(`
    - heading "Fjellvik Elektro"
    - 'button "New case with this shop: Fjellvik Elektro"'
    - button /^Vaskemaskinen lekker FE-1 1 unread update Waiting for you ${time}/
    - button /^Sprekk i skjermen FE-2 Received ${time}/
    - heading "Bekkestø Rør"
    - button /^Drypp under servanten B-7 Received ${time}/
  `);
  await expect(page.getByRole("button", { name: "New case with this shop" })).toHaveCount(1);
  await expect(page.getByText("En annens sak")).toHaveCount(0);
});

test("acceptance 4: a new status shows in the timeline after a refresh, and a mail arrives", async ({
  page,
  signIn,
  email,
  shop,
  smtp,
}) => {
  const filed = await shop.fileCase(email);
  await signIn();
  await openCase(page, filed);
  await shop.setStatus(filed.id, "in_progress", "Sendt til verkstedet.");
  await button(page, "Refresh").click();

  await expect(page.getByTestId("timeline")).toContainText(/Status changed to In progress.*Sendt til verkstedet\./);
  const mail = await smtp.nextMail(email);
  expect(mail.text).toContain(filed.reference);
  expect(mail.text).toContain("In progress");
});

test("acceptance 10: a closed case shows the closed notice, and has nothing to send with", async ({
  page,
  signIn,
  email,
  shop,
}) => {
  const filed = await shop.fileCase(email);
  await shop.setStatus(filed.id, "closed");
  await signIn();
  await openCase(page, filed);

  await expect(page.getByText("Case closed – contact the shop")).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);
  await expect(page.getByRole("button", { name: /^(Send|Camera|Library)$/ })).toHaveCount(0);

  await shop.setStatus(filed.id, "in_progress");
  await button(page, "Refresh").click();
  await expect(page.getByRole("textbox", { name: "Your reply" })).toBeEditable();
});

test.describe("west of Greenwich", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("a case shows its facts, then messages and status changes in time order", async ({
    page,
    signIn,
    email,
    shop,
  }) => {
    const filed = await shop.fileCase(email, { purchaseDate: "2024-03-01" });
    await shop.reply(filed.id, "Første");
    await shop.setStatus(filed.id, "in_progress");
    await shop.reply(filed.id, "Andre", { author: "customer" });
    await shop.setStatus(filed.id, "approved", "Du får ny maskin.");
    await signIn();
    await openCase(page, filed);

    const inOrder = [
      ...[filed.title, "Approved", shop.name, filed.reference, filed.product, "1 Mar 2024", filed.description],
      ...["Case filed", "Første", "to In progress", "Andre", "to Approved", "Du får ny maskin."],
    ];
    await expect(page.getByTestId("timeline")).toContainText(new RegExp(inOrder.join(".*")));
  });
});

test("reading a case clears its dot on every device, until there is more news", async ({
  page,
  signIn,
  email,
  shop,
  api,
}) => {
  const filed = await shop.fileCase(email);
  await shop.reply(filed.id, "Hei!");
  await shop.setStatus(filed.id, "in_progress");
  await signIn();
  const elsewhere = await api.signIn(email);
  const unreadElsewhere = async () => (await succeeded(elsewhere.get("/cases"))).shops[0].cases[0].unreadCount;
  await expect(caseRow(page, filed)).toHaveAccessibleName(/ 2 unread updates/);
  expect(await unreadElsewhere()).toBe(2);

  await openCase(page, filed);
  await expect.poll(unreadElsewhere).toBe(0);
  await button(page, "Back").click();
  await expect(caseRow(page, filed)).not.toHaveAccessibleName(/unread/);

  await shop.reply(filed.id, "En ting til.");
  await button(page, "Refresh").click();
  await expect(caseRow(page, filed)).toHaveAccessibleName(/ 1 unread update /);
});

test("an open case and the list refresh by themselves now and then", async ({ page, signIn, email, shop }) => {
  const filed = await shop.fileCase(email);
  await page.clock.install();
  await signIn();
  await openCase(page, filed);
  await page.clock.pauseAt(Date.now() + 10_000);
  await shop.reply(filed.id, "Teknikeren kommer i morgen.");
  const second = await shop.fileCase(email);

  await page.clock.runFor(30_000);
  await page.clock.resume();
  await expect(bubble(page, "Teknikeren kommer i morgen.")).toBeVisible({ timeout: 10_000 });
  await button(page, "Back").click();
  await expect(caseRow(page, second)).toBeVisible();
});

test("the link in a notification opens its case after sign-in, with the list beneath", async ({
  page,
  signIn,
  email,
  shop,
  api,
  smtp,
}) => {
  const filed = await shop.fileCase(email);
  await api.signIn(email);
  await shop.reply(filed.id, "Vi har sett på saken.");
  const [link] = /http\S+\/case\/\S+/.exec((await smtp.nextMail(email)).text);

  await page.goto(link);
  await signIn();
  await expect(bubble(page, "Vi har sett på saken.")).toBeVisible();
  await button(page, "Back").click();
  await expect(caseRow(page, filed)).toBeVisible();
});

test("a case filed in the example form appears in the app, with its photo", async ({
  page,
  signIn,
  email,
  shop,
  server,
  browser,
}) => {
  const form = await startComplaintForm({ serverUrl: server.url, shopKey: shop.apiKey, port: 0 });
  const shopSite = await browser.newPage();
  await shopSite.goto(form.url);
  await shopSite.getByLabel("E-postadresse").fill(email.toUpperCase());
  await shopSite.getByLabel("Vare").fill("Kaffetrakter K2");
  await shopSite.getByLabel("Hva er feil?").fill("Den blir ikke varm.");
  const buffer = await quarteredPhoto();
  await shopSite.getByLabel("Bilder").setInputFiles({ name: "feil.jpg", mimeType: "image/jpeg", buffer });
  await shopSite.getByRole("button", { name: "Send reklamasjon" }).click();
  const reference = await shopSite.locator("strong").innerText();
  await shopSite.close();
  await form.close();

  await signIn();
  await expect(caseRow(page, { reference })).toContainText("Received");
  await openCase(page, { reference, title: "Kaffetrakter K2" });
  await expect(page.getByText("Den blir ikke varm.")).toBeVisible();
  await expectSentWithPhoto(page, "You");
});

test("markup, quotes, emoji and template marks stay text", async ({ page, signIn, email, api }) => {
  const text = (where) => `<b>${where}</b> &amp; "Å's" 👩‍🔧 {{count}} $t(common.back)`;
  const shop = await api.addShop({ name: text("shop") });
  const fields = ["reference", "title", "product", "description"];
  const filed = await shop.fileCase(email, Object.fromEntries(fields.map((field) => [field, text(field)])));
  await shop.reply(filed.id, text("message"));
  await shop.setStatus(filed.id, "in_progress", text("note"));
  await signIn();

  for (const where of ["shop", "reference", "title"])
    await expect(page.getByTestId("case-list").getByText(text(where), { exact: true })).toBeVisible();
  await openCase(page, filed);
  for (const where of [...fields, "shop", "message", "note"])
    await expect(page.getByTestId("timeline").getByText(text(where), { exact: true })).toBeVisible();
  await expect(page).toHaveTitle(`${text("title")} – My cases`);
  await expect(page.locator("b")).toHaveCount(0);

  await button(page, "Back").click();
  await page.getByRole("button", { name: "New case with this shop" }).click();
  await expect(page.getByText(`${text("shop")} gets your complaint`)).toBeVisible();
});

test("a case that the shop deletes leaves the list and the device", async ({ page, signIn, email, shop }) => {
  const kept = await shop.fileCase(email);
  const deleted = await shop.fileCase(email);
  await shop.reply(deleted.id, "Kan du sende oss et bilde av skaden?");
  await signIn();
  await openCase(page, deleted);
  await translateInto(page, "Deutsch");
  await expect.poll(() => storedText(page)).toContain("Foto des Schadens");
  await button(page, "Back").click();

  await succeeded(shop.delete(`/shop/cases/${deleted.id}`));
  await button(page, "Refresh").click();
  await expect(caseRow(page, deleted)).toHaveCount(0);
  await expect(caseRow(page, kept)).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`${deleted.id}|skaden|Schadens`));
});

test("a case deleted while it is open says so, and keeps what the user was writing", async ({
  page,
  signIn,
  email,
  shop,
}) => {
  const filed = await shop.fileCase(email);
  await signIn();
  await openCase(page, filed);
  await page.getByRole("textbox", { name: "Your reply" }).fill("Et langt svar som ikke må gå tapt");
  await succeeded(shop.delete(`/shop/cases/${filed.id}`));
  await button(page, "Refresh").click();

  await expect(page.getByRole("heading", { name: "This case is not available" })).toBeVisible();
  await expect(bubble(page, "Et langt svar som ikke må gå tapt")).toContainText("Not sent");
  await button(page, "See your cases").click();
  await expect(page.getByTestId("case-list")).toContainText("Et langt svar som ikke må gå tapt");
  await expect(caseRow(page, filed)).toHaveCount(0);
});
