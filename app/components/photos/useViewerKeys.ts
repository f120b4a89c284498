import { useEffect } from "react";
import { Platform } from "react-native";
import type { Stage } from "./stage";
import { ZOOM_STEP } from "./zoom";

const PAN_STEP = 120;

/** In a browser, arrows turn the page or move a zoomed photo, and plus, minus and the wheel zoom. */
export function useViewerKeys({ turn, zoom, pan }: Stage, zoomed: boolean): void {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const sideways = (step: number) => () => (zoomed ? pan({ x: -step * PAN_STEP, y: 0 }) : turn(step));
    const actions: Record<string, (() => void) | undefined> = {
      ArrowLeft: sideways(-1),
      ArrowRight: sideways(1),
      ArrowUp: () => pan({ x: 0, y: PAN_STEP }),
      ArrowDown: () => pan({ x: 0, y: -PAN_STEP }),
      "+": () => zoom(ZOOM_STEP),
      "-": () => zoom(1 / ZOOM_STEP),
    };
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener("keydown", ({ key }) => actions[key]?.(), { signal, capture: true });
    document.addEventListener("wheel", ({ deltaY }) => zoom(2 ** (-deltaY / 300)), { signal, capture: true });
    return () => listening.abort();
  }, [turn, zoom, pan, zoomed]);
}
