// Draws the app's mark, icons and splash image into app/assets: npx tsx scripts/drawAssets.ts
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { colors } from "../app/constants/design";

/** A receipt with a speech bubble on its corner, in a square of 100. */
function mark(paper: string, ground: string): string {
  return `
    <path fill="${paper}" d="M22 6h42a10 10 0 0 1 10 10v76l-10.33-7-10.33 7L43 85l-10.33 7-10.34-7L12 92V16A10 10 0 0 1 22 6z"/>
    <path stroke="${ground}" stroke-width="6" stroke-linecap="round" d="M27 26h32M27 41h22M27 56h10"/>
    <path fill="${colors.accent}" stroke="${ground}" stroke-width="9" stroke-linejoin="round" paint-order="stroke"
      d="M71 50a21 21 0 0 1 21 21v21H71a21 21 0 0 1 0-42z"/>
    <path fill="none" stroke="${colors.card}" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round"
      d="M62 71.5l6.5 6.5 12-13"/>`;
}

type Picture = { pixels: number; share: number; paper: string; ground: string; cornerRadius?: number };

const onNavy = { paper: colors.card, ground: colors.navy };
const PICTURES: Record<string, Picture> = {
  mark: { pixels: 256, share: 1, paper: colors.navy, ground: colors.card },
  icon: { pixels: 1024, share: 0.62, ...onNavy, cornerRadius: 0 },
  favicon: { pixels: 64, share: 0.76, ...onNavy, cornerRadius: 22 },
  // Android masks these two to a circle, which the mark must fit inside.
  adaptiveIcon: { pixels: 1024, share: 0.46, ...onNavy },
  splash: { pixels: 1024, share: 0.6, ...onNavy },
};

for (const [name, { pixels, share, paper, ground, cornerRadius }] of Object.entries(PICTURES)) {
  const margin = (1 - share) * 50;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
      ${cornerRadius === undefined ? "" : `<rect width="100" height="100" rx="${cornerRadius}" fill="${ground}"/>`}
      <g transform="translate(${margin} ${margin}) scale(${share})">${mark(paper, ground)}</g>
    </svg>`;
  await sharp(Buffer.from(svg.trim()))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
}
