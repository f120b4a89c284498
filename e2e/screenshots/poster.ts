import sharp from "sharp";
import { colors, gradients } from "../support/fromApp";

const SCREEN = { width: 390, height: 844, corner: 34 };
const BEZEL = 9;
const GAP = 46;
const MARGIN = 72;
/** Every other phone stands this much lower. */
const STEP = 40;
const SCALE = 1.25;

/** Sets 390-wide screenshots side by side, each in a phone's outline. */
export async function drawPoster(browser, shots, path) {
  const phones = await Promise.all(
    shots.map(async (shot) => `<img src="data:image/png;base64,${(await sharp(shot).toBuffer()).toString("base64")}">`),
  );
  const page = await browser.newPage({ deviceScaleFactor: SCALE, viewport: { width: 2000, height: 1100 } });
  await page.setContent(`
    <style>
      main { display: flex; align-items: start; gap: ${GAP}px; width: max-content; padding: ${MARGIN}px; background: ${gradients.signIn[1]}; }
      img { width: ${SCREEN.width}px; height: ${SCREEN.height}px; padding: ${BEZEL}px; border-radius: ${SCREEN.corner}px; background: ${colors.strong}; }
      img:nth-child(odd) { margin-top: ${STEP}px; }
    </style>
    <main>${phones.join("")}</main>`);
  await sharp(await page.locator("main").screenshot())
    .png({ palette: true, dither: 0.5, effort: 10 })
    .toFile(path);
  await page.close();
}
