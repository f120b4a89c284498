import { openPhotoFiles } from "../media/photoFolder";
import { deviceStorage } from "../storage/deviceStorage";
import type { Clock, OutboxParts } from "./parts";
import { openTabs } from "./tabs";

const deviceClock: Clock = {
  now: () => Date.now(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};

/** The parts of an outbox that the phone or browser supplies. */
export function deviceParts(address: string): Pick<OutboxParts, "address" | "storage" | "files" | "tabs" | "clock"> {
  return {
    address,
    storage: deviceStorage,
    files: openPhotoFiles(address),
    tabs: openTabs(address),
    clock: deviceClock,
  };
}
