import type { PixelSize } from "@complaint-tracker/contract";

export type Point = { x: number; y: number };

/** How a photo lies in its frame: scaled about the frame's centre, then moved. */
export type Pose = Point & { scale: number };

export const WHOLE: Pose = { x: 0, y: 0, scale: 1 };
export const MAX_ZOOM = 6;
export const ZOOM_STEP = 2;

const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** Zooms so that what lies under `focus`, measured from the frame's centre, stays there. */
export function zoomedAt(pose: Pose, factor: number, focus: Point): Pose {
  const scale = clamp(pose.scale * factor, 1, MAX_ZOOM);
  const growth = scale / pose.scale;
  return { scale, x: focus.x + (pose.x - focus.x) * growth, y: focus.y + (pose.y - focus.y) * growth };
}

/** The nearest pose in which the photo's edges have not come away from the frame's. */
export function keptInFrame({ x, y, scale }: Pose, photo: PixelSize, frame: PixelSize): Pose {
  const shown = Math.min(frame.width / photo.width, frame.height / photo.height) * scale;
  const slackX = Math.max(0, (photo.width * shown - frame.width) / 2);
  const slackY = Math.max(0, (photo.height * shown - frame.height) / 2);
  return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
}

/** Follows one finger as a drag and two as a pinch, from one reading of the touches to the next. */
export function followed(pose: Pose, before: Point[], after: Point[]): Pose {
  if (before.length !== after.length) return pose;
  const from = measure(before);
  const to = measure(after);
  const zoomed = zoomedAt(pose, from.spread > 0 ? to.spread / from.spread : 1, from);
  return { ...zoomed, x: zoomed.x + to.x - from.x, y: zoomed.y + to.y - from.y };
}

function measure([first = WHOLE, second = first]: Point[]): Point & { spread: number } {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}
