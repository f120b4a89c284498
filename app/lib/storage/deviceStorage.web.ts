import { createStore, del, get, keys, set } from "idb-keyval";
import type { KeyValue } from "./keyValue";

const records = createStore("complaint-tracker", "records");

export const deviceStorage: KeyValue = {
  get: async (key) => (await get<string>(key, records)) ?? null,
  set: (key, text) => set(key, text, records),
  remove: (key) => del(key, records),
  keys: () => keys<string>(records),
};
