import { randomInt, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { freshEmail, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import pLimit from "p-limit";
import { noisyPhoto } from "../support/images";
import { until } from "./waiting";

const CLIENTS = 8;
const UPLOADS_SIDE_BY_SIDE = 2;
/** The app waits longer between tries. Short waits put more requests inside each fault. */
const RETRY_MS = 200;
const ANSWER_SECONDS = 45;

/** Each has a width of its own, by which the audit knows it. */
const PHOTOS = await Promise.all(
  Array.from({ length: 64 }, async (_, n) => ({
    width: 96 + n,
    bytes: await noisyPhoto({ width: 96 + n, height: 72 }),
  })),
);

/**
 * Consumers who each send replies with photos to a case, in order, and one who keeps asking for sign-in codes. As in
 * the app, a request is repeated with the same id until it is acknowledged. Each try goes to any instance.
 */
export async function startTraffic({ instances }) {
  const shop = await instances[0].addShop();
  const clients = [];
  while (clients.length < CLIENTS) {
    const { email, session } = await instances[0].signIn();
    clients.push({ email, session, caseId: (await shop.fileCase(email)).id, replies: [] });
  }
  /** Every try, as `{ kind, instance, status, began, ms }`. The status is null when the connection failed. */
  const tries = [];
  let isEnding = false;
  let failure;

  async function tryOnce(kind, token, send) {
    const instance = instances[randomInt(instances.length)];
    const began = performance.now();
    const silence = new Error(`A ${kind} got no answer in ${ANSWER_SECONDS} seconds.`);
    const watch = setTimeout(() => (failure ??= silence), ANSWER_SECONDS * 1000).unref();
    const { status, body } = await send(instance.withToken(token)).catch(() => ({ status: null }));
    clearTimeout(watch);
    tries.push({ kind, instance, status, began, ms: performance.now() - began });
    if (![200, 201, 503, null].includes(status)) failure ??= new Error(`A ${kind} got ${JSON.stringify(body)}`);
    return status === 200 || status === 201;
  }

  async function deliver(kind, token, send) {
    while (!failure && !(await tryOnce(kind, token, send))) await sleep(randomInt(RETRY_MS));
  }

  async function sendReply({ session: { accessToken: token }, caseId, replies }) {
    const photos = Array.from({ length: randomInt(4) }, () => ({
      id: randomUUID(),
      ...PHOTOS[randomInt(PHOTOS.length)],
    }));
    const body = `Svar ${replies.length + 1}: ${randomUUID().repeat(randomInt(1, 50))}`;
    const message = { id: randomUUID(), body, attachmentIds: photos.map(({ id }) => id) };
    await pLimit(UPLOADS_SIDE_BY_SIDE).map(photos, ({ id, bytes }) =>
      deliver("photo", token, (as) => as.upload(`/cases/${caseId}/attachments`, bytes, id)),
    );
    await deliver("message", token, (as) => as.post(`/cases/${caseId}/messages`, message));
    replies.push({ message, photos });
  }

  async function repeat(act) {
    while (!isEnding && !failure) await act().then(() => sleep(randomInt(RETRY_MS)));
  }

  const askForCode = () => deliver("code", undefined, (as) => as.post("/auth/code", { email: freshEmail() }));
  const loops = [repeat(askForCode), ...clients.map((client) => repeat(() => sendReply(client)))];
  let running = loops.length;
  for (const loop of loops) void loop.then(() => running--);

  /** Waits for a condition, but fails at once when a client has had a wrong answer or none. */
  const soundUntil = (what, holds) => until(what, () => (failure ? Promise.reject(failure) : holds()));

  return {
    shop,
    clients,
    triesSince: (time) => tries.filter(({ began, ms }) => began + ms >= time),
    until: soundUntil,
    /** For use between faults, since a run can outlast an access token. */
    async renewSessions() {
      for (const client of clients) {
        const { refreshToken } = client.session;
        client.session = await succeeded(instances[0].nobody.post("/auth/refresh", { refreshToken }));
      }
    },
    /** Lets each client finish the reply that it has begun. */
    async finish() {
      isEnding = true;
      await soundUntil("every reply is acknowledged", () => running === 0);
    },
    close: () => void (failure ??= new Error("The run has ended.")),
  };
}
