import type { PixelSize } from "@complaint-tracker/contract";
import { Animated, PanResponder, type GestureResponderEvent, type PanResponderGestureState } from "react-native";
import { DOUBLE_TAP_MS } from "@/constants/design";
import { followed, keptInFrame, WHOLE, zoomedAt, type Point, type Pose } from "./zoom";

const TAP_SLOP = 8;
const DOUBLE_TAP_ZOOM = 2.5;
/** A swipe turns the page after this share of the width, or at this speed in points a millisecond. */
const TURN = { share: 0.2, speed: 0.5 };
const EDGE_DRAG = 0.25;
const CENTRE: Point = { x: 0, y: 0 };

export type StageView = { index: number; scale: number };

export type Stage = {
  /** `page` counts photos, and lies between two during a swipe. The rest is the pose of the one in view. */
  motion: Record<keyof Pose | "page", Animated.Value>;
  handlers: ReturnType<typeof PanResponder.create>["panHandlers"];
  setFrame: (frame: PixelSize) => void;
  setPhotoSize: (index: number, size: PixelSize) => void;
  turn: (pages: number) => void;
  zoom: (factor: number) => void;
  pan: (by: Point) => void;
};

/** The viewer's swipe, pinch, drag and double tap. It moves Animated values, so a gesture renders nothing. */
export function createStage(count: number, first: number, onChange: (view: StageView) => void): Stage {
  const page = new Animated.Value(first);
  const motion = { page, x: new Animated.Value(0), y: new Animated.Value(0), scale: new Animated.Value(1) };
  const photoSizes = new Map<number, PixelSize>();
  let frame: PixelSize = { width: 1, height: 1 };
  let index = first;
  let pose = WHOLE;
  let touches: Point[] = [];
  let swiping = false;
  let lastTapAt = -Infinity;

  const fitted = (next: Pose): Pose => keptInFrame(next, photoSizes.get(index) ?? frame, frame);

  function glideTo(next: Pose): void {
    pose = fitted(next);
    for (const [name, toValue] of Object.entries({ ...pose, page: index })) {
      Animated.timing(motion[name as keyof typeof motion], { toValue, duration: 200, useNativeDriver: false }).start();
    }
    onChange({ index, scale: pose.scale });
  }

  function turn(pages: number): void {
    const next = Math.min(count - 1, Math.max(0, index + pages));
    if (next !== index) setPose(WHOLE);
    index = next;
    glideTo(pose);
  }

  function setPose(next: Pose): void {
    pose = fitted(next);
    for (const name of ["x", "y", "scale"] as const) motion[name].setValue(pose[name]);
  }

  function touchesOf({ nativeEvent }: GestureResponderEvent): Point[] {
    return nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX - frame.width / 2, y: pageY - frame.height / 2 }));
  }

  function move(event: GestureResponderEvent, { dx }: PanResponderGestureState): void {
    const now = touchesOf(event);
    swiping &&= now.length === 1;
    if (swiping) {
      const pastEdge = dx > 0 ? index === 0 : index === count - 1;
      page.setValue(index - (dx / frame.width) * (pastEdge ? EDGE_DRAG : 1));
    } else {
      setPose(followed(pose, touches, now));
    }
    touches = now;
  }

  function release({ nativeEvent }: GestureResponderEvent, { dx, dy, vx }: PanResponderGestureState): void {
    const tapped = touches.length === 1 && Math.hypot(dx, dy) < TAP_SLOP;
    const doubleTapped = tapped && nativeEvent.timestamp - lastTapAt < DOUBLE_TAP_MS;
    lastTapAt = tapped && !doubleTapped ? nativeEvent.timestamp : -Infinity;
    if (doubleTapped) return glideTo(pose.scale > 1 ? WHOLE : zoomedAt(pose, DOUBLE_TAP_ZOOM, touches[0] ?? CENTRE));
    const decided = Math.abs(dx) > frame.width * TURN.share || Math.abs(vx) > TURN.speed;
    turn(swiping && !tapped && decided ? -Math.sign(dx) : 0);
  }

  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: () => void (swiping = pose.scale === 1),
    onPanResponderStart: (event) => void (touches = touchesOf(event)),
    onPanResponderMove: move,
    onPanResponderRelease: release,
    onPanResponderTerminate: () => turn(0),
  });

  return {
    motion,
    handlers: panHandlers,
    setFrame: (size) => {
      frame = size;
      setPose(pose);
    },
    setPhotoSize: (photo, size) => void photoSizes.set(photo, size),
    turn,
    zoom: (factor) => glideTo(zoomedAt(pose, factor, CENTRE)),
    pan: (by) => glideTo({ ...pose, x: pose.x + by.x, y: pose.y + by.y }),
  };
}
