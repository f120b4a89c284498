/** @import { PixelSize } from "@complaint-tracker/contract" */

/** @typedef {{ axis: "width" | "height", from: number, to: number }} Span A stretch of one side of the stored image. */
/** @typedef {{ across: Span, down: Span }} Frame What is shown of the stored image, and which way. */

/** @type {(span: Span) => number} */
const lengthOf = ({ from, to }) => Math.abs(to - from);

/** @type {(span: Span) => Span} */
const reversed = ({ axis, from, to }) => ({ axis, from: to, to: from });

/** @type {(span: Span, atStart: number, atEnd: number) => Span} */
function trimmed({ axis, from, to }, atStart, atEnd) {
  const way = Math.sign(to - from);
  return { axis, from: from + way * atStart, to: to - way * atEnd };
}

/** @type {(size: PixelSize) => Frame} */
export const wholeFrame = ({ width, height }) => ({
  across: { axis: "width", from: 0, to: width },
  down: { axis: "height", from: 0, to: height },
});

/** @type {(frame: Frame) => PixelSize} */
export const sizeOf = ({ across, down }) => ({ width: lengthOf(across), height: lengthOf(down) });

/** @type {(frame: Frame, degreesAnticlockwise: number) => Frame} */
export const turned = (frame, degrees) =>
  degrees > 0 ? turned({ across: frame.down, down: reversed(frame.across) }, degrees - 90) : frame;

/** @type {(frame: Frame, side: keyof Frame) => Frame} */
export const mirrored = (frame, side) => ({ ...frame, [side]: reversed(frame[side]) });

/** @type {(frame: Frame, borders: number[]) => Frame} */
export const cropped = ({ across, down }, [left = 0, top = 0, right = 0, bottom = 0]) => ({
  across: trimmed(across, left, right),
  down: trimmed(down, top, bottom),
});
