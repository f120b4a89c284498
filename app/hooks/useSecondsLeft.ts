import { useCallback, useSyncExternalStore } from "react";
import { secondsLeft, type Wait } from "@/lib/auth/pendingCode";
import { useRuntime } from "./useRuntime";

/** Read from the clock each time, since timers stand still while the app is in the background. */
export function useSecondsLeft(wait: Wait): number {
  const { onWake } = useRuntime().connection;
  const subscribe = useCallback(
    (tick: () => void) => {
      const timer = setInterval(tick, 250);
      const stop = onWake(tick);
      return () => {
        clearInterval(timer);
        stop();
      };
    },
    [onWake],
  );
  return useSyncExternalStore(subscribe, () => secondsLeft(wait, Date.now()));
}
