import type { Matrix3x3, Sharp } from "sharp";

/** How three planes stand for red, green and blue. The numbers are the code points of ITU-T H.273. */
export type ColourCoding = { matrix: number; primaries: number; isFullRange: boolean };

/** The matrix to RGB, given the shares that red and blue have in luma. */
function fromShares(red: number, blue: number): Matrix3x3 {
  const green = 1 - red - blue;
  return [
    [1, 0, 2 * (1 - red)],
    [1, (-2 * blue * (1 - blue)) / green, (-2 * red * (1 - red)) / green],
    [1, 2 * (1 - blue), 0],
  ];
}

const BT_601 = fromShares(0.299, 0.114);
const BT_709 = fromShares(0.2126, 0.0722);
const BT_2020 = fromShares(0.2627, 0.0593);
// prettier-ignore
const GBR: Matrix3x3 = [[0, 0, 1], [1, 0, 0], [0, 1, 0]];
// prettier-ignore
const YCGCO: Matrix3x3 = [[1, -1, 1], [1, 1, 0], [1, -1, -1]];

const MATRICES: Record<number, Matrix3x3> = {
  0: GBR,
  1: BT_709,
  2: BT_601,
  4: fromShares(0.3, 0.11),
  5: BT_601,
  6: BT_601,
  7: fromShares(0.212, 0.087),
  8: YCGCO,
  9: BT_2020,
  10: BT_2020,
};
export const P3_PRIMARIES = 12;
/** Matrices 12 and 13 follow from the primaries. */
const MATRICES_OF_PRIMARIES: Record<number, Matrix3x3> = {
  1: BT_709,
  9: BT_2020,
  [P3_PRIMARIES]: fromShares(0.229, 0.0793),
};

/** sharp rounds down. */
const ROUNDING = 0.5;

/** Turns coded channels into RGB, or into grey if there is no chroma. Any alpha stays as it is. An unknown coding gives null. */
export function toRgb(image: Sharp, channels: number, { matrix, primaries, isFullRange }: ColourCoding): Sharp | null {
  const luma = isFullRange ? { zero: 0, gain: 1 } : { zero: 16, gain: 255 / 219 };
  if (channels < 3) return image.linear(luma.gain, ROUNDING - luma.gain * luma.zero);
  const rows = [12, 13].includes(matrix) ? MATRICES_OF_PRIMARIES[primaries] : MATRICES[matrix];
  if (!rows) return null;
  const chroma = rows === GBR ? luma : { zero: 128, gain: isFullRange ? 1 : 255 / 224 };
  const scaled = rows.map(([y, b, r]) => [y * luma.gain, b * chroma.gain, r * chroma.gain]) as Matrix3x3;
  const offsets = scaled.map(([y, b, r]) => ROUNDING - y * luma.zero - (b + r) * chroma.zero);
  return image.recomb(scaled).linear([1, 1, 1], offsets);
}
