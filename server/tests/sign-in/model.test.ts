import { freshEmail } from "@complaint-tracker/stand-in/tests/apiDriver";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";
import { signInJobs } from "../../sign-in/jobs";
import { codeIn, DAY, HOUR, MINUTE, outcome, startSignInServer, WRONG_CODE } from "./signInServer";

let server;
beforeAll(async () => void (server = await startSignInServer()));
afterAll(() => server.close());

/** Which of the rules' branches the runs have reached. */
const reached = new Set();

/** The rules for one address, written the plain way. Times are in seconds. */
const newModel = () => ({
  email: freshEmail(),
  now: 0,
  requests: [],
  wrongGuesses: [],
  mailed: [],
  live: [],
  guessesLeft: 0,
  locked: false,
  devices: [],
});

const within = (model, times, seconds) => times.filter((time) => time > model.now - seconds);
const fromNewest = (items, steps) => items[items.length - 1 - (steps % items.length)];

function agree(step, answer, expected, particulars = {}) {
  reached.add(`${step} ${expected}`);
  expect(outcome(answer)).toBe(expected);
  expect(answer.body).toMatchObject(particulars);
}

async function request(model, mailFails) {
  const ask = () => server.request(model.email);
  const answer = await (mailFails ? server.whileMailFails(ask) : ask());
  const recent = within(model, model.requests, HOUR);
  if (recent.length >= 6) {
    return agree("request", answer, "429 rate_limited", { retryAfterSeconds: recent[0] + HOUR - model.now });
  }
  if (mailFails) return agree("request", answer, "503 mail_unavailable");
  const cautious = within(model, model.wrongGuesses, DAY).length >= 30;
  agree(cautious ? "cautious request" : "request", answer, "200");
  const code = { digits: codeIn(server.mailbox.at(-1)), endsAt: model.now + 10 * MINUTE };
  model.requests.push(model.now);
  model.mailed.push(code.digits);
  model.live = cautious ? [code] : [code, ...model.live.slice(0, 1)];
  model.guessesLeft = cautious ? 1 : 5;
  model.locked = false;
}

async function guess(model, digits = WRONG_CODE) {
  const answer = await server.guess(model.email, digits);
  const live = model.live.filter(({ endsAt }) => endsAt > model.now);
  if (model.locked) return agree("guess", answer, "423 code_locked");
  if (live.length === 0) return agree("guess", answer, "401 code_expired");
  if (live.some((code) => code.digits === digits)) {
    agree(digits === model.mailed.at(-1) ? "guess" : "earlier guess", answer, "200");
    Object.assign(model, { live: [], wrongGuesses: [] });
    const { accessToken, refreshToken } = answer.body;
    return void model.devices.push({ accessToken, refreshTokens: [refreshToken], renewedAt: model.now, state: "live" });
  }
  model.wrongGuesses.push(model.now);
  if (--model.guessesLeft > 0) return agree("guess", answer, "401 wrong_code", { attemptsLeft: model.guessesLeft });
  Object.assign(model, { live: [], locked: true });
  agree("guess", answer, "423 code_locked");
}

async function wait(model, seconds) {
  server.wait(seconds);
  await server.runJobs(signInJobs);
  model.now += seconds;
  if (within(model, [...model.requests, ...model.wrongGuesses], DAY).length === 0) model.locked = false;
}

async function refresh(model, device, tokensBack) {
  const age = Math.min(tokensBack, device.refreshTokens.length - 1);
  const answer = await server.refresh(fromNewest(device.refreshTokens, age));
  if (model.now >= device.renewedAt + 90 * DAY || (device.state === "live" && age > 1)) device.state = "expired";
  if (device.state !== "live") return agree("refresh", answer, `401 session_${device.state}`);
  if (age === 1) agree("repeated refresh", answer, "200", { refreshToken: device.refreshTokens.at(-1) });
  else {
    agree("refresh", answer, "200");
    expect(device.refreshTokens).not.toContain(answer.body.refreshToken);
    device.refreshTokens.push(answer.body.refreshToken);
  }
  Object.assign(device, { accessToken: answer.body.accessToken, renewedAt: model.now });
}

async function leave(model, device, how) {
  const caller = server.withToken(device.accessToken);
  const answer = await (how === "delete" ? caller.delete("/me") : caller.post("/auth/sign-out"));
  const allowed = device.state === "live" && model.now < device.renewedAt + 15 * MINUTE;
  agree(how, answer, allowed ? "204" : "401 unauthenticated");
  if (!allowed) return;
  if (how === "delete") model.live = [];
  for (const ended of how === "delete" ? model.devices : [device]) if (ended.state === "live") ended.state = "revoked";
}

/** A command that picks its arguments from `arbitraries`, and names itself with them when a run fails. */
function command(name, arbitraries, run, check = (_model) => true) {
  return fc.tuple(...arbitraries).map((values) => ({
    check,
    run: (model) => run(model, ...values),
    toString: () => `${name}(${values.join(", ")})`,
  }));
}

const hasDevice = (model) => model.devices.length > 0;
const waits = [1, MINUTE, 10 * MINUTE - 1, 10 * MINUTE, 15 * MINUTE, HOUR - 1, HOUR, DAY - HOUR, DAY, 89 * DAY];

const commands = [
  command("request", [fc.constantFrom(false, false, true)], request),
  command("guess wrongly", [], guess),
  command(
    "guess mailed",
    [fc.nat(2)],
    (model, back) => guess(model, fromNewest(model.mailed, back)),
    (model) => model.mailed.length > 0,
  ),
  command("request and guess", [fc.nat(1)], async (model, back) => {
    await request(model, false);
    await guess(model, fromNewest(model.mailed, back));
  }),
  command("keep guessing", [fc.integer({ min: 1, max: 6 })], async (model, codes) => {
    for (let made = 0; made < codes; made++) {
      await request(model, false);
      for (let guesses = 0; guesses < 5 && !model.locked; guesses++) await guess(model);
    }
    await wait(model, HOUR);
  }),
  command("wait", [fc.constantFrom(...waits)], wait),
  command(
    "refresh",
    [fc.nat(1), fc.array(fc.constantFrom(0, 0, 1, 2), { minLength: 1, maxLength: 4 })],
    async (model, which, ages) => {
      for (const age of ages) await refresh(model, fromNewest(model.devices, which), age);
    },
    hasDevice,
  ),
  command(
    "leave",
    [fc.nat(1), fc.constantFrom("delete", "sign-out")],
    (model, which, how) => leave(model, fromNewest(model.devices, which), how),
    hasDevice,
  ),
];

test("any run of requests, guesses, waits, refreshes and deletions follows the rules", async () => {
  await fc.assert(
    fc.asyncProperty(fc.commands(commands, { maxCommands: 40, size: "max" }), (run) =>
      fc.asyncModelRun(() => ({ model: newModel(), real: server }), run),
    ),
    { seed: 2027, numRuns: 30 },
  );
  expect([...reached].sort()).toEqual([
    "cautious request 200",
    "delete 204",
    "delete 401 unauthenticated",
    "earlier guess 200",
    "guess 200",
    "guess 401 code_expired",
    "guess 401 wrong_code",
    "guess 423 code_locked",
    "refresh 200",
    "refresh 401 session_expired",
    "refresh 401 session_revoked",
    "repeated refresh 200",
    "request 200",
    "request 429 rate_limited",
    "request 503 mail_unavailable",
    "sign-out 204",
    "sign-out 401 unauthenticated",
  ]);
});
