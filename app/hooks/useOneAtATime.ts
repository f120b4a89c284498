import { useRef } from "react";

/**
 * Ignores calls while the action is under way. State would be too slow for that: autofill can fire several times
 * before the next render. The action shows its own failure.
 */
export function useOneAtATime(action: () => Promise<unknown>): () => void {
  const underWay = useRef(false);
  return () => {
    if (underWay.current) return;
    underWay.current = true;
    const done = (): void => void (underWay.current = false);
    action().then(done, done);
  };
}
