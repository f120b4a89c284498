/** Time that moves only from one scheduled event to the next, so a run depends on nothing but its seed. */
export function virtualClock() {
  let now = Date.UTC(2026, 0, 15, 12);
  let events = [];

  function after(ms, action) {
    const event = { at: now + ms, action };
    events.splice(events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return () => void (events = events.filter((other) => other !== event));
  }

  const clock = {
    now: () => now,
    after,
    sleep: (ms) => new Promise((resolve) => after(ms, resolve)),
    /** Called between any two events. */
    betweenEvents: () => {},

    /** Runs events until `isDone`. An event that calls the server ends before the next begins. */
    async until(isDone, limitMs = 6 * 3600_000) {
      const deadline = now + limitMs;
      for (await new Promise(setImmediate); !isDone(); await new Promise(setImmediate)) {
        if (events.length === 0 || events[0].at > deadline) throw new Error(`Stuck, waiting for ${isDone}`);
        const { at, action } = events.shift();
        now = at;
        await action();
        clock.betweenEvents();
      }
    },

    /** Runs events until the promise has settled. */
    async finish(promise, limitMs?) {
      let settled = false;
      const note = () => (settled = true);
      promise.then(note, note);
      await clock.until(() => settled, limitMs);
      return promise;
    },

    pass: (ms) => clock.finish(clock.sleep(ms), ms),
  };
  return clock;
}

/** mulberry32. */
export function seededRandom(seed) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let mixed = Math.imul(seed ^ (seed >>> 15), 1 | seed);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}
