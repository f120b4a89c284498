/* The embedded database runs one statement at a time. These tests bite under `npm run test:services`. */
import { freshEmail, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { sessions } from "../../db/schema/signIn";
import { codeIn, HOUR, outcome, signInCalls, startSignInServer, tally, WRONG_CODE } from "./signInServer";

const PER_CLIENT = 60;

let server;
let instances;
let email;
beforeAll(async () => {
  server = await startSignInServer({ rules: { codesPerIpPerHour: PER_CLIENT } });
  const second = await server.addInstance();
  instances = [server, { ...second, ...signInCalls(second) }];
});
beforeEach(() => {
  email = freshEmail();
  server.wait(HOUR);
});
afterAll(() => server.close());

const atOnce = (times, call) =>
  Promise.all(Array.from({ length: times }, (_, index) => call(instances[index % 2], index)));

test("of 50 wrong guesses at once, five are compared", async () => {
  const code = await server.mailedCode(email);
  const answers = await atOnce(50, (instance) => instance.guess(email, WRONG_CODE));
  expect(tally(answers)).toEqual({ "401 wrong_code": 4, "423 code_locked": 46 });
  expect(answers.flatMap(({ body }) => body.attemptsLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
  expect((await server.guess(email, code)).status).toBe(423);
});

test("50 right guesses at once, with either live code, make one session", async () => {
  const codes = [await server.mailedCode(email), await server.mailedCode(email)];
  const before = await server.parts.db.$count(sessions);
  const answers = await atOnce(50, (instance, index) => instance.guess(email, codes[index % 3 ? 0 : 1]));
  expect(tally(answers)).toEqual({ 200: 1, "401 code_expired": 49 });
  expect(await server.parts.db.$count(sessions)).toBe(before + 1);
});

test("the right code is never refused because wrong guesses race it", async () => {
  for (let round = 0; round < 20; round++) {
    const address = freshEmail();
    const code = await server.mailedCode(address);
    const answers = await atOnce(5, (instance, index) =>
      instance.guess(address, index === round % 5 ? code : WRONG_CODE),
    );
    expect(answers[round % 5].status).toBe(200);
  }
});

test("of 50 requests at once for one address, six are mailed", async () => {
  const answers = await atOnce(50, (instance) => instance.request(email));
  expect(tally(answers)).toEqual({ 200: 6, "429 rate_limited": 44 });
  expect(server.mailsTo(email)).toHaveLength(6);
});

test("a client's limit is shared by the instances", async () => {
  const answers = await atOnce(PER_CLIENT + 20, (instance) => instance.request(freshEmail()));
  expect(tally(answers)).toEqual({ 200: PER_CLIENT, "429 rate_limited": 20 });
});

test("two devices that ask at once both get a code that works", async () => {
  for (const which of [0, 1]) {
    const address = freshEmail();
    await atOnce(2, (instance) => instance.request(address));
    expect((await server.guess(address, codeIn(server.mailsTo(address)[which]))).status).toBe(200);
  }
});

test("mails that fail at once cost nothing, and leave the earlier code", async () => {
  const code = await server.mailedCode(email);
  const answers = await server.whileMailFails(() => atOnce(30, (instance) => instance.request(email)));
  expect(tally(answers)).not.toHaveProperty("200");
  expect((await server.guess(email, code)).status).toBe(200);
  expect(tally(await atOnce(8, (instance) => instance.request(email)))).toEqual({ 200: 5, "429 rate_limited": 3 });
});

test("20 refreshes at once all get the same successor", async () => {
  const { session } = await server.signIn(email);
  const renewed = await atOnce(20, (instance) => succeeded(instance.refresh(session.refreshToken)));
  expect(new Set(renewed.map(({ refreshToken }) => refreshToken)).size).toBe(1);
  expect((await server.refresh(renewed[0].refreshToken)).status).toBe(200);
});

test("no session outlives a deletion that races a sign-in and a refresh", async () => {
  for (let round = 0; round < 20; round++) {
    const user = await server.signIn(freshEmail());
    const code = await server.mailedCode(user.email);
    const [deleted, verified, refreshed] = await Promise.all([
      user.delete("/me"),
      instances[1].guess(user.email, code),
      instances[1].refresh(user.session.refreshToken),
    ]);
    expect(deleted.status).toBe(204);
    expect(["200", "401 code_expired"]).toContain(outcome(verified));
    expect(["200", "401 session_revoked"]).toContain(outcome(refreshed));
    for (const { body } of [verified, refreshed].filter(({ status }) => status === 200)) {
      expect(outcome(await server.refresh(body.refreshToken))).toBe("401 session_revoked");
    }
  }
});
