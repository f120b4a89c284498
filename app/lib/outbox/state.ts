import { createStore, type StoreApi } from "zustand/vanilla";
import type { DraftFields, Outgoing } from "./outgoing";

/** How the first unsent item of a case is doing. It is not stored, so every launch tries afresh. */
export type LaneStatus = "sending" | "offline" | "retrying" | "failed";

export type OutboxState = {
  loaded: boolean;
  drafts: Outgoing[];
  /** Oldest first. */
  queue: Outgoing[];
  /** By draft key: what is typed but not yet stored. */
  typed: Record<string, Partial<DraftFields> | undefined>;
  /** By draft key: the last try to store it failed. */
  unsaved: Record<string, boolean | undefined>;
  /** By case id. */
  lanes: Record<string, LaneStatus | undefined>;
  /** By item id, from 0 to 1. */
  progress: Record<string, number | undefined>;
};

export type OutboxStore = StoreApi<OutboxState>;

export function createOutboxStore(): OutboxStore {
  return createStore<OutboxState>(() => ({
    loaded: false,
    drafts: [],
    queue: [],
    typed: {},
    unsaved: {},
    lanes: {},
    progress: {},
  }));
}

/** Sets one entry of one of the state's tables, and tells nobody when it is unchanged. */
export function setEntry<Table extends "typed" | "unsaved" | "lanes" | "progress">(
  store: OutboxStore,
  table: Table,
  key: string,
  value: OutboxState[Table][string],
): void {
  const { [key]: before, ...others } = store.getState()[table];
  if (before !== value) store.setState({ [table]: value === undefined ? others : { ...others, [key]: value } });
}

export function findItem({ queue, drafts }: OutboxState, id: string): Outgoing | undefined {
  return queue.find((item) => item.id === id) ?? drafts.find((item) => item.id === id);
}
