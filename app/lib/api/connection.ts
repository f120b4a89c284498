import { SERVER_MARK_HEADER } from "@complaint-tracker/contract";
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

const PROBE_WHILE_OFFLINE_MS = 3000;

export type Connection = {
  /** Online means that our server answers, whatever the phone says of its network. */
  store: StoreApi<{ online: boolean }>;
  /** Calls the listener when the server is back, and when the app comes to the front. Returns the way to stop. */
  onWake: (listener: () => void) => () => void;
  noteContact: (answered: boolean) => void;
  /** Starts watching the network and the app's state. Returns the way to stop. */
  watch: () => () => void;
};

export function createConnection(serverUrl: string): Connection {
  const store = createStore(() => ({ online: true }));
  const sleepers = new Set<() => void>();
  const wake = (): void => sleepers.forEach((listener) => listener());

  function setOnline(online: boolean): void {
    if (online === store.getState().online) return;
    store.setState({ online });
    if (online) wake();
  }

  function watch(): () => void {
    // Before any listener: by default netinfo probes a Google address.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityShortTimeout: PROBE_WHILE_OFFLINE_MS,
      useNativeReachability: false,
      // Good news is taken from the probe itself, since on Android netinfo's state mixes in the system's own opinion.
      reachabilityTest: async ({ headers }) => {
        setOnline(headers.has(SERVER_MARK_HEADER));
        return store.getState().online;
      },
    });
    const stopNetwork = NetInfo.addEventListener(({ isInternetReachable }) => {
      if (isInternetReachable === false) setOnline(false);
    });
    onlineManager.setEventListener((tell) => {
      tell(store.getState().online);
      return store.subscribe(({ online }) => tell(online));
    });
    const appState = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state !== "active") return;
      void NetInfo.refresh();
      wake();
    });
    return () => {
      stopNetwork();
      appState.remove();
    };
  }

  return {
    store,
    onWake: (listener) => {
      sleepers.add(listener);
      return () => void sleepers.delete(listener);
    },
    // One lost request proves little, so the probe decides. It goes on by itself until the server is back.
    noteContact: (answered) => (answered ? setOnline(true) : void NetInfo.refresh()),
    watch,
  };
}
