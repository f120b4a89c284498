import { useState } from "react";
import { useOnline } from "./useRuntime";

type ManualRefresh = { refreshing: boolean; refresh: () => void };

/** A spinner only for the refresh that the user asked for. Offline, the fetch waits for the connection without one. */
export function useManualRefresh(refetch: () => Promise<unknown>): ManualRefresh {
  const [asked, setAsked] = useState(0);
  const online = useOnline();
  function refresh(): void {
    setAsked((count) => count + 1);
    void refetch().finally(() => setAsked((count) => count - 1));
  }
  return { refreshing: asked > 0 && online, refresh };
}
