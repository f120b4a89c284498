import type { Tabs } from "./parts";

/** A phone runs one copy of the app, so there are turns to take but nobody to tell. */
export function openTabs(_address: string): Tabs {
  const lastInLine = new Map<string, Promise<unknown>>();
  return {
    inTurn(name, work) {
      const turn = (lastInLine.get(name) ?? Promise.resolve()).then(work, work);
      lastInLine.set(name, turn);
      return turn;
    },
    tellOthers: () => {},
    listen: () => () => {},
  };
}
