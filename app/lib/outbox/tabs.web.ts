import type { TabNews, Tabs } from "./parts";

/** The browser frees a tab's locks when the tab closes or crashes. */
export function openTabs(address: string): Tabs {
  const channel = new BroadcastChannel(`outbox/${address}`);
  return {
    inTurn: (name, work) => navigator.locks.request(`outbox/${address}/${name}`, work),
    tellOthers: (news) => channel.postMessage(news),
    listen(listener) {
      channel.onmessage = ({ data }: MessageEvent<TabNews>) => listener(data);
      return () => void (channel.onmessage = null);
    },
  };
}
