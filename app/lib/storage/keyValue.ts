/** Text that outlives the app's process. */
export type KeyValue = {
  get: (key: string) => Promise<string | null>;
  set: (key: string, text: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
  keys: () => Promise<readonly string[]>;
};

/** Records of one kind, each under its own key. A read or write that fails rejects. */
export type Records<Value> = {
  /** Null also for a record that is damaged or has another format version. It is left where it is. */
  read: (id: string) => Promise<Value | null>;
  write: (id: string, value: Value) => Promise<void>;
  remove: (id: string) => Promise<void>;
  ids: () => Promise<string[]>;
  readAll: () => Promise<Value[]>;
  /** Removes the records of every version. */
  clear: () => Promise<void>;
};

/** `owner` is the address that the records belong to. Without it they are the device's. */
export type RecordKind = { name: string; version: number; owner?: string };

export function recordsIn<Value>(storage: KeyValue, { name, version, owner = "" }: RecordKind): Records<Value> {
  const prefix = `${encodeURIComponent(owner)}/${name}/`;

  async function read(id: string): Promise<Value | null> {
    const text = await storage.get(prefix + id);
    if (text === null) return null;
    try {
      const record = JSON.parse(text) as { version: number; value: Value };
      return record.version === version ? record.value : null;
    } catch {
      return null;
    }
  }

  async function ids(): Promise<string[]> {
    return (await storage.keys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  const remove = (id: string): Promise<void> => storage.remove(prefix + id);

  return {
    read,
    write: (id, value) => storage.set(prefix + id, JSON.stringify({ version, value })),
    remove,
    ids,
    readAll: async () => (await Promise.all((await ids()).map(read))).filter((value) => value !== null),
    clear: async () => void (await Promise.all((await ids()).map(remove))),
  };
}
