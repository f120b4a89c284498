import { randomUUID } from "node:crypto";
import { createDeviceSession } from "@/lib/auth/session";
import { eraseOutbox } from "@/lib/outbox/erase";
import { createOutbox } from "@/lib/outbox/outbox";
import { DecoderNotLoaded, PhotoFailure } from "@/lib/outbox/photoFiles";
import { sendingTransport } from "@/services/sending";
import { PHOTO_BYTES } from "./network";

/** Photos as the picker hands them over. Each one's number follows it all the way to the shop. */
export const picked = (...numbers) => numbers.map((number) => ({ uri: String(number), label: `IMG_${number}` }));

/** A phone, or a browser with its tabs. Every access to its disk takes time, and a kill can fall before or after it. */
export function virtualDevice({ clock, network, backend, random }) {
  const apps = new Set();
  const lines = new Map();
  let tokens = null;
  const device = {
    records: new Map(),
    /** By `address/name`. */
    files: new Map(),
    apps,
    /** Given an access such as `set`, `get` or `compress` and its key or photo number, tells whether it fails. */
    fails: (_access, _subject) => false,
    /** The name of every access so far. */
    accesses: [],
    clockAheadMs: 0,
    compressedBytes: PHOTO_BYTES,
    /** The number of each photo whose compression was begun. */
    compressions: [],
    tokens: () => tokens,
    /** The stored drafts and queued items, oldest first. */
    stored: () =>
      [...device.records]
        .filter(([key]) => key.includes("/outgoing/"))
        .map(([, text]) => JSON.parse(text).value)
        .sort((a, b) => a.queuedAt - b.queuedAt),
    launch,
  };

  function nextTurn(line) {
    const [first] = line;
    if (!first || first.begun) return;
    first.begun = true;
    const outcome = Promise.resolve().then(first.work);
    const end = () => {
      if (line[0] !== first) return;
      line.shift();
      nextTurn(line);
      first.resolve(outcome);
    };
    outcome.then(end, end);
  }

  function launch() {
    const app = { arrivals: [], doubted: [], outbox: null, listener: null, kill };
    const isAlive = () => apps.has(app);
    const after = (ms, action) => clock.after(ms, () => void (isAlive() && action()));
    const pause = (ms) => new Promise((resolve) => after(ms, resolve));
    let stopOutbox = () => {};
    let noteDeath;
    app.died = new Promise((resolve) => (noteDeath = resolve));
    apps.add(app);

    async function access(name, subject, effect, ms = 1 + random() * 4) {
      await pause(ms);
      device.accesses.push(name);
      if (device.fails(name, subject)) throw new PhotoFailure("disk_full");
      const result = effect();
      await pause(1);
      return result;
    }

    const storage = {
      get: (key) => access("get", key, () => device.records.get(key) ?? null),
      set: (key, text) => access("set", key, () => void device.records.set(key, text)),
      remove: (key) => access("remove", key, () => void device.records.delete(key)),
      keys: () => access("keys", "", () => [...device.records.keys()]),
    };
    const vault = {
      read: () => access("vault", "", () => tokens),
      write: (next) => access("vault", "", () => void (tokens = next)),
      clear: () => access("vault", "", () => void (tokens = null)),
    };

    function filesOf(address) {
      const path = (name) => `${address}/${name}`;
      const find = (name) => device.files.get(path(name));
      const put = (name, number, size) => void device.files.set(path(name), { number, size });
      const names = () => [...device.files.keys()].filter((key) => key.startsWith(path("")));
      return {
        adopt: ({ uri }, name) => access("adopt", Number(uri), () => put(name, Number(uri), 4_000_000)),
        async compress(original, name) {
          const number = await access("open", original, () => find(original).number);
          if (device.fails("decoder", number)) throw new DecoderNotLoaded();
          device.compressions.push(number);
          // A kill from here on leaves half a file.
          put(name, 0, 1);
          if (device.fails("decode", number)) throw new Error("Not an image");
          await access("compress", number, () => put(name, number, device.compressedBytes), 800);
        },
        sizeOf: (name) => access("size", name, () => find(name)?.size ?? null),
        formPart: (name) => access("open", name, () => new Blob([backend.jpegNumber(find(name).number)])),
        list: () => access("list", "", () => names().map((key) => key.slice(path("").length))),
        remove: (name) => access("delete", name, () => void device.files.delete(path(name))),
      };
    }

    const tabs = {
      inTurn: (name, work) =>
        new Promise((resolve) => {
          if (!isAlive()) return;
          if (!lines.has(name)) lines.set(name, []);
          lines.get(name).push({ app, work, resolve });
          nextTurn(lines.get(name));
        }),
      tellOthers(news) {
        for (const other of apps) if (other !== app) clock.after(1, () => void other.listener?.(news));
      },
      listen(listener) {
        app.listener = listener;
        return () => (app.listener = null);
      },
    };

    function kill() {
      apps.delete(app);
      app.listener = null;
      for (const line of lines.values()) {
        line.splice(0, line.length, ...line.filter((turn) => turn.app !== app));
        nextTurn(line);
      }
      noteDeath();
    }

    const partsOf = (address) => ({ address, storage, tabs, files: filesOf(address) });
    app.session = createDeviceSession({
      link: { adapter: network.adapterFor(isAlive) },
      storage,
      vault,
      now: clock.now,
      erase: async (address, { keepUnsent }) => void (keepUnsent || (await eraseOutbox(partsOf(address)))),
    });
    app.session.store.subscribe(({ account }) => {
      stopOutbox();
      app.outbox = null;
      if (!account) return;
      app.outbox = createOutbox({
        ...partsOf(account.address),
        transport: sendingTransport(account.http),
        clock: { now: () => clock.now() + device.clockAheadMs, after },
        random,
        newId: randomUUID,
        onArrival: (arrival) => pause(2).then(() => void app.arrivals.push(arrival)),
        onCaseInDoubt: (caseId) => void app.doubted.push(caseId),
      });
      stopOutbox = app.outbox.start();
    });
    app.restored = app.session.restore();
    app.state = () => app.outbox?.store.getState();
    app.unsent = () => app.outbox.selectUnsent(app.state());
    return app;
  }

  return device;
}
