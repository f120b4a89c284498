/** @import { PixelSize } from "@complaint-tracker/contract" */
/** @import { Frame, Span } from "./framing.js" */

/**
 * One channel of the stored image. `scale` is its samples per pixel along each side: a half, for most chroma.
 * @typedef {PixelSize & { samples: Uint8Array | Uint16Array, stride: number, bits: number, scale: PixelSize }} Plane
 */
/** @typedef {{ start: number, end: number, place: number }} Cell What a column or row of the result covers, and its place. */

/** @type {(plane: Plane, span: Span, count: number, spacing: number) => Cell[]} */
function cellsAlong(plane, { axis, from, to }, count, spacing) {
  /** @type {(index: number) => number} */
  const edge = (index) => Math.min((from + ((to - from) * index) / count) * plane.scale[axis], plane[axis]);
  return Array.from({ length: count }, (_, index) => ({
    start: Math.min(edge(index), edge(index + 1)),
    end: Math.max(edge(index), edge(index + 1)),
    place: index * spacing,
  }));
}

/** @type {(sample: number, cell: Cell) => number} */
const shareOf = (sample, { start, end }) => (Math.min(sample + 1, end) - Math.max(sample, start)) / (end - start);

/**
 * Gives each pixel the mean of the area that it covers.
 * @type {(plane: Plane, columns: Cell[], rows: Cell[], channel: Uint8ClampedArray) => void}
 */
function writeMeans({ samples, stride, bits, width }, columns, rows, channel) {
  const columnMeans = new Float64Array(width);
  for (const row of rows) {
    columnMeans.fill(0);
    for (let y = Math.floor(row.start); y < row.end; y++) {
      const share = shareOf(y, row) / 2 ** (bits - 8);
      const line = samples.subarray(y * stride, y * stride + width);
      for (let x = 0; x < width; x++) columnMeans[x] = (columnMeans[x] ?? 0) + share * (line[x] ?? 0);
    }
    for (const column of columns) {
      let mean = 0;
      for (let x = Math.floor(column.start); x < column.end; x++) mean += shareOf(x, column) * (columnMeans[x] ?? 0);
      channel[row.place + column.place] = mean;
    }
  }
}

/**
 * Crops, turns and shrinks planes into the 8-bit channels of one image, with no full-size copy on the way.
 * @type {(planes: Plane[], frame: Frame, size: PixelSize) => Uint8ClampedArray<ArrayBuffer>}
 */
export function shrinkPlanes(planes, frame, { width, height }) {
  const image = new Uint8ClampedArray(width * height * planes.length);
  planes.forEach((plane, channel) => {
    const across = cellsAlong(plane, frame.across, width, planes.length);
    const down = cellsAlong(plane, frame.down, height, planes.length * width);
    const [columns, rows] = frame.across.axis === "width" ? [across, down] : [down, across];
    writeMeans(plane, columns, rows, image.subarray(channel));
  });
  return image;
}
