import { button } from "./support/cases";
import { expect } from "./support/fixtures";
import { test } from "./support/openCaseFixture";
import { choosePhotos, expectSentWithPhoto, numberedPhotos, sendReply } from "./support/photoReply";

test.use({ hasTouch: true });

test.beforeEach(async ({ page, filed: _open }) => {
  await choosePhotos(page, await numberedPhotos(3));
  await sendReply(page, "Tre bilder");
  await expectSentWithPhoto(page, "Tre bilder", 3);
  await button(page, "Photo 2 of 3").click();
  await expectShown(page, 2, { x: 0, width: 390 });
});

/** Waits until that photo is the one in view, with its frame at this place. */
function expectShown(page, number, box) {
  const photo = page.getByRole("img", { name: `Photo ${number} of 3` });
  const close = Object.entries(box).map(([side, value]) => [side, expect.closeTo(value, 0)]);
  return expect.poll(() => photo.boundingBox()).toMatchObject(Object.fromEntries(close));
}

/** Moves fingers, each given as `[fromX, toX]`, across the middle of the screen. */
async function touch(page, ...fingers) {
  const device = await page.context().newCDPSession(page);
  const at = (share) => fingers.map(([from, to], id) => ({ id, x: from + (to - from) * share, y: 422 }));
  await device.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
  for (const share of [0.25, 0.5, 0.75, 1]) {
    await device.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(share) });
  }
  await device.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("a swipe turns the page, and stops at the last photo", async ({ page }) => {
  await touch(page, [320, 80]);
  await expectShown(page, 3, { x: 0 });
  await touch(page, [320, 80]);
  await expectShown(page, 3, { x: 0 });
  await touch(page, [80, 320]);
  await expectShown(page, 2, { x: 0 });
});

test("a pinch zooms, a drag then moves the photo as far as its edge, and the next photo starts whole", async ({
  page,
}) => {
  await touch(page, [145, 95], [245, 295]);
  await expectShown(page, 2, { x: -195, width: 780 });
  await touch(page, [40, 360]);
  await expectShown(page, 2, { x: 0, width: 780 });
  await button(page, "Next photo").click();
  await expectShown(page, 3, { x: 0, width: 390 });
});

test("a double tap zooms in", async ({ page }) => {
  const device = await page.context().newCDPSession(page);
  const timestamp = Date.now() / 1000;
  for (const type of ["touchStart", "touchEnd", "touchStart", "touchEnd"]) {
    const touchPoints = type === "touchStart" ? [{ x: 195, y: 422 }] : [];
    await device.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp });
  }
  await expectShown(page, 2, { width: 975 });
});

test("keys turn, zoom and close, and the focus returns to the thumbnail", async ({ page }) => {
  await page.keyboard.press("ArrowLeft");
  await expectShown(page, 1, { x: 0 });
  await page.keyboard.press("+");
  await expectShown(page, 1, { width: 780 });
  await button(page, "Zoom out").click();
  await expectShown(page, 1, { width: 390 });
  await page.keyboard.press("Escape");
  await expect(page.getByTestId("photo-stage")).toBeHidden();
  await expect(button(page, "Photo 2 of 3")).toBeFocused();
});
