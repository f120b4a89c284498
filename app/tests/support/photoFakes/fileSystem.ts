// expo-file-system in memory. As on a phone, `move` is asynchronous, and nothing is overwritten or created unasked.
import { native } from "../process";

const files = new Map();
const folders = new Set();

/** `container` is the app's own directory, which iOS renames when the app is updated. */
export const disk = { container: "", full: false };

export function resetDisk() {
  Object.assign(disk, { container: "file:///apps/first", full: false });
  files.clear();
  folders.clear();
  folders.add(Paths.document.uri).add(Paths.cache.uri);
}

export const readFakeFile = (uri) => files.get(uri);
export const listFakeFiles = () => [...files.keys()];

/** Writes to the cache folder as the native modules do, and gives the file's address. */
export function writeCacheFile(folder, name, bytes) {
  const directory = new Directory(Paths.cache, folder);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  file.write(bytes);
  return file.uri;
}

export function wipeCacheFolder() {
  Paths.cache.delete();
  Paths.cache.create();
}

export function moveAppFolder() {
  const from = disk.container;
  disk.container = "file:///apps/updated";
  const moved = (uri) => uri.replace(from, disk.container);
  for (const [uri, bytes] of [...files]) if (files.delete(uri)) files.set(moved(uri), bytes);
  for (const uri of [...folders]) if (folders.delete(uri)) folders.add(moved(uri));
}

function demand(condition, complaint) {
  if (!condition) throw new Error(complaint);
}

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf("/"));

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
  }
  get name() {
    return this.uri.split("/").at(-1);
  }
}

export class Directory extends Entry {
  get exists() {
    return folders.has(this.uri);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    demand(idempotent || !this.exists, `${this.uri} exists`);
    const parent = new Directory(parentOf(this.uri));
    if (parent.uri !== disk.container && !parent.exists) {
      demand(intermediates, `${parent.uri} does not exist`);
      parent.create({ intermediates });
    }
    folders.add(this.uri);
  }
  list() {
    demand(this.exists, `${this.uri} does not exist`);
    const inside = (uris) => [...uris].filter((uri) => parentOf(uri) === this.uri);
    return [...inside(folders).map((uri) => new Directory(uri)), ...inside(files.keys()).map((uri) => new File(uri))];
  }
  delete() {
    this.list().forEach((entry) => entry.delete());
    folders.delete(this.uri);
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }
  get size() {
    return files.get(this.uri)?.length ?? 0;
  }
  create({ overwrite = false } = {}) {
    demand(overwrite || !this.exists, `${this.uri} exists`);
    this.write(new Uint8Array());
  }
  write(bytes) {
    demand(folders.has(parentOf(this.uri)), `${parentOf(this.uri)} does not exist`);
    demand(!disk.full, "Du kan ikke lagre filen fordi volumet er fullt.");
    files.set(this.uri, Buffer.from(bytes));
  }
  open() {
    demand(this.exists, `${this.uri} does not exist`);
    return { readBytes: (length) => new Uint8Array(files.get(this.uri).subarray(0, length)), close() {} };
  }
  delete() {
    demand(files.delete(this.uri), `${this.uri} does not exist`);
  }
  move(target, { overwrite = false } = {}) {
    return native(() => {
      demand(this.exists, `${this.uri} does not exist`);
      demand(overwrite || !target.exists, `${target.uri} exists`);
      target.write(files.get(this.uri));
      this.delete();
      this.uri = target.uri;
    });
  }
}

export const FileMode = { ReadOnly: "r" };

export const Paths = {
  get document() {
    return new Directory(disk.container, "Documents");
  },
  get cache() {
    return new Directory(disk.container, "Caches");
  },
  get availableDiskSpace() {
    return disk.full ? 0 : 8e9;
  },
};
