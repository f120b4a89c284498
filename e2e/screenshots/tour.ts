import { CRACKED_SCREEN, paint } from "../../server/cli/demo/pictures";
import { DEMO_EMAIL } from "../../server/cli/demo/stories";
import { expect } from "../support/fixtures";
import { ratingPlate, tornSeal } from "./closeUps";
import { drawPoster } from "./poster";
import { shotPath, test } from "./studio";

const WASHER = "Vaskemaskinen lekker";
const IN_ENGLISH =
  "The workshop thinks the door seal is torn. Could you send a close-up of the seal, and one of the rating plate " +
  "inside the door? Then the technician will bring the right part.";

test.setTimeout(300_000);
test.use({ actionTimeout: 30_000 });

const scrollTo = (view, top) => () => view.evaluate((element, top) => (element.scrollTop = top), top);

async function attach(page, press, button, pictures) {
  const choosing = page.waitForEvent("filechooser");
  await press(button);
  const files = pictures.map(async (picture) => ({
    name: "IMG_0412.jpg",
    mimeType: "image/jpeg",
    buffer: await picture,
  }));
  await (await choosing).setFiles(await Promise.all(files));
  await expect(
    page
      .getByTestId("picture")
      .filter({ visible: true })
      .nth(pictures.length - 1),
  ).toBeVisible();
}

const readyToConfirm = (page, name) => page.getByRole("dialog").getByRole("button", { name, disabled: false });

test("signing in", async ({ page, t, press, shoot, smtp }) => {
  const address = page.getByRole("textbox", { name: t("signIn.email") });
  const code = page.getByRole("textbox", { name: t("signIn.code") });
  await page.goto("/");
  await shoot("welcome", address);
  await address.fill("per.hansen@gmail,com");
  await press(t("signIn.sendCode"));
  await shoot("welcome-error", page.getByRole("alert"));

  await address.fill("per.hansen@example.com");
  await press(t("signIn.sendCode"));
  await shoot("code", code);
  const right = Number(await smtp.codeFor("per.hansen@example.com"));
  for (let guess = 1; guess <= 5; guess++) {
    const wrong = String((right + guess) % 1e6).padStart(6, "0");
    await code.fill(wrong);
    if (guess < 5) await expect(page.getByRole("alert")).toContainText(wrong);
    if (guess === 1) await shoot("code-wrong", code);
  }
  await shoot("code-locked", t("signIn.locked"));
});

test("a list with nothing to show", async ({ page, t, press, shoot, signIn, gate }) => {
  gate.switchTo({ mode: "timeout", matching: "GET /cases" });
  await signIn("ola@example.com");
  await shoot("cases-loading", t("common.loading"));
  gate.switchTo({ mode: "unavailable", matching: "GET /cases" });
  await page.reload();
  await shoot("cases-error", t("cases.listFailed"));
  gate.switchTo();
  await press(t("common.retry"));
  await shoot("cases-empty", t("cases.emptyTitle"));
  await page.goto("/case/00000000-0000-4000-8000-000000000000");
  await shoot("case-gone", t("cases.goneTitle"));
});

test("reading cases", async ({ page, t, press, shoot, signIn, libreTranslate, translateInto }) => {
  await signIn(DEMO_EMAIL);
  for (const [name, title] of Object.entries({
    "case-rejected": "Sprekk i skjermen",
    "case-received": "Gulvlampen blinker",
    "case-closed": "Drypp under ny servant",
  })) {
    await page.getByRole("button", { name: title }).click();
    await shoot(name, t("cases.filed"));
    await press(t("common.back"));
  }
  await shoot("cases", WASHER, scrollTo(page.getByTestId("case-list"), 0));
  await page.getByText(WASHER).click();
  await shoot("case", page.getByTestId("picture"));
  await shoot("case-facts", WASHER, scrollTo(page.getByTestId("timeline"), 0));
  await page.getByTestId("picture").click();
  await shoot("photo-viewer", page.getByRole("dialog").getByTestId("picture"));
  await page.keyboard.press("Escape");

  await page.reload();
  await press(t("translation.translate"));
  await shoot("translation-picker", page.getByRole("combobox"));
  await press(t("common.cancel"));
  libreTranslate.failNext(500);
  await translateInto("de");
  await shoot("translation-failed", t("translation.unavailable"));
  await translateInto("nb");
  await shoot("translation-same-language", t("translation.sameLanguage"));
  await translateInto("ar", "تعتقد الورشة أن هناك تمزقًا في حشية الباب. هل يمكنك إرسال صورة قريبة للحشية؟");
  await shoot("translation-right-to-left", "الورشة");
  await translateInto("en", IN_ENGLISH);
  await shoot("translation", IN_ENGLISH);

  await press(t("common.back"));
  await press(t("settings.title"));
  await shoot("settings", t("settings.notificationsHint"));
  const lastRow = page.getByRole("button", { name: t("settings.deleteSignIn.row") });
  await shoot("settings-help", lastRow, () => lastRow.scrollIntoViewIfNeeded());
  await lastRow.click();
  await shoot("settings-delete", readyToConfirm(page, t("settings.deleteSignIn.confirm")));
});

test("sending", async ({ page, context, t, press, shoot, signIn, gate, translateInto }) => {
  await signIn(DEMO_EMAIL);
  await page.getByText(WASHER).click();
  await attach(page, press, t("photos.library"), [tornSeal(), ratingPlate()]);
  await page.getByRole("textbox").fill("Her er pakningen og typeskiltet.");
  await shoot("reply-draft", page.getByRole("button", { name: t("photos.remove", { number: 2 }) }));

  await context.setOffline(true);
  await press(t("sending.send"));
  await shoot("reply-pending", t("sending.state.offline"));
  await press(t("common.back"));
  await shoot("cases-offline", t("cases.waiting", { count: 1 }));
  await press(t("settings.title"));
  await page.getByRole("button", { name: t("settings.signOut.row") }).click();
  await shoot("settings-sign-out", readyToConfirm(page, t("settings.signOut.confirm")));
  await press(t("common.cancel"));
  await press(t("common.back"));
  await page.getByRole("button", { name: WASHER }).click();

  gate.switchTo({ mode: "too_large", matching: "POST .*/attachments" });
  await context.setOffline(false);
  await shoot("reply-failed", page.getByRole("button", { name: t("common.retry") }));
  gate.switchTo({ mode: "timeout", matching: "POST .*/messages" });
  await press(t("common.retry"));
  await shoot("reply-uploading", page.getByRole("progressbar"));
  gate.switchTo();
  await page.reload();
  await expect(page.getByTestId("message").last()).toContainText(t("cases.sent"));
  await expect(page.getByTestId("picture")).toHaveCount(3);
  await translateInto("en", IN_ENGLISH);
  await shoot("reply-sent", IN_ENGLISH, scrollTo(page.getByTestId("timeline"), 1e6));
});

test("a new case", async ({ page, context, t, press, shoot, signIn }) => {
  await signIn(DEMO_EMAIL);
  await press(`${t("cases.newCase")}: Fjellvik Elektro`);
  const description = page.getByRole("textbox", { name: t("newCase.description") });
  await shoot("new-case", description);
  await press(t("newCase.submit"));
  await shoot("new-case-error", t("newCase.required"));
  await page.getByRole("textbox", { name: t("newCase.product") }).fill("Polaris 12 mobiltelefon");
  await page.getByLabel(t("newCase.purchaseDate")).fill("2025-11-14");
  await description.fill("Den nye skjermen sprakk av seg selv etter to uker.");
  await attach(page, press, t("photos.library"), [paint(CRACKED_SCREEN)]);
  await shoot("new-case-filled", description);
  await context.setOffline(true);
  await press(t("newCase.submit"));
  await shoot("new-case-pending", t("cases.notFiledHint"));
  await press(t("common.back"));
  await shoot("cases-new-case-pending", WASHER);
});

test("a refused camera", async ({ page, t, press, shoot, signIn }) => {
  // Only a phone can refuse, so this page gets a copy of the app whose picker answers as a phone's then does.
  await page.route("**/_expo/static/js/web/index-*.js", async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replace("{photos:Array.from(", '{problem:"denied",photos:Array.from(');
    await route.fulfill({ contentType: "text/javascript", body });
  });
  await signIn(DEMO_EMAIL);
  await page.getByText(WASHER).click();
  const choosing = page.waitForEvent("filechooser");
  await press(t("photos.camera"));
  await (await choosing).element().dispatchEvent("cancel");
  await shoot("camera-refused", t("photos.denied.camera.title"));
});

test("the README's picture", async ({ browser, language }) => {
  const shots = ["welcome", "cases", "case-facts", "reply-sent"].map((name) => shotPath(language, 390, name));
  await drawPoster(browser, shots, "docs/screens.png");
});
