import { freshEmail } from "@complaint-tracker/stand-in/tests/apiDriver";
import { picked, virtualDevice } from "./device";
import { virtualNetwork } from "./network";
import { seededRandom, virtualClock } from "./virtualClock";

/** A new user with one case, signed in on a device whose app is running. */
export async function newWorld(backend, seed = 1) {
  const random = seededRandom(seed);
  const clock = virtualClock();
  const network = virtualNetwork(clock, backend);
  const device = virtualDevice({ clock, network, backend, random });
  const address = freshEmail();
  const caseId = await backend.fileCase(address);

  const world = {
    random,
    clock,
    network,
    device,
    address,
    caseId,
    app: device.launch(),

    async signIn(email = address) {
      await clock.finish(world.app.session.begin(email, await backend.signIn(email)));
      await clock.until(() => world.app.state().loaded);
    },

    async openTab() {
      const app = device.launch();
      await clock.until(() => app.state()?.loaded);
      return app;
    },

    async relaunch() {
      world.app.kill();
      world.app = await world.openTab();
    },

    /** Types and picks, and gives what the picking reported. */
    compose(text, photos = [], { target = { caseId }, app = world.app } = {}) {
      app.outbox.drafts.write(target, { text });
      return clock.finish(app.outbox.intake.add(target, picked(...photos)));
    },

    async send(text, photos = [], { target = { caseId }, app = world.app } = {}) {
      await world.compose(text, photos, { target, app });
      return clock.finish(app.outbox.drafts.send(target));
    },

    /** Makes requests of one kind, or of every kind, fail so many times. */
    fail(fault, kind?, times = Infinity) {
      network.faultFor = (request) => ((kind ?? request.kind) === request.kind && times-- > 0 ? fault : undefined);
    },

    /** The connection tells of its return, and then wakes the app. */
    reconnect() {
      world.fail(undefined);
      device.apps.forEach(({ outbox }) => ["reconnected", "foreground"].forEach((cause) => outbox.resume(cause)));
    },

    states: () => world.app.unsent().map(({ state }) => state),
    untilFailed: () => clock.until(() => world.states().includes("failed")),

    async untilSent() {
      await clock.until(() => device.stored().every(({ queuedAt }) => queuedAt === null));
      await clock.pass(100);
    },

    received: (id = caseId) => backend.received(id),
    receivedTexts: async (id?) => (await world.received(id)).map(({ text }) => text),
    /** Waits until every photo has been compressed or given up, and its original is dealt with. */
    async untilCompressed() {
      await clock.until(() =>
        device.stored().every(({ photos }) => photos.every((one) => one.compressed || one.fault)),
      );
      await clock.pass(100);
    },
  };
  await clock.finish(world.app.restored);
  await world.signIn();
  return world;
}
