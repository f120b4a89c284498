import { freshEmail } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { addressCodes, clientCodeCounts, sessions } from "../../db/schema/signIn";
import { signInJobs } from "../../sign-in/jobs";
import { DAY, HOUR, MINUTE, outcome, startSignInServer, tally, WRONG_CODE } from "./signInServer";

const PER_CLIENT = 10;

let server;
let email;
beforeAll(async () => void (server = await startSignInServer({ rules: { codesPerIpPerHour: PER_CLIENT } })));
beforeEach(() => {
  email = freshEmail();
  server.wait(HOUR);
});
afterAll(() => server.close());

const repeat = (times, call) => Promise.all(Array.from({ length: times }, (_, index) => call(index))).then(tally);
const requestFrom = (client) => server.request(freshEmail(), {}, { "x-forwarded-for": client });

describe("an address", () => {
  test("gets six codes in any hour, and is told how long to wait", async () => {
    for (let codes = 0; codes < 6; codes++) {
      expect((await server.request(email)).status).toBe(200);
      server.wait(5 * MINUTE);
    }
    const refused = await server.request(email);
    expect(refused.body).toMatchObject({ status: 429, code: "rate_limited", retryAfterSeconds: 30 * MINUTE });
    expect(refused.headers.get("retry-after")).toBe("1800");
    expect(server.mailsTo(email)).toHaveLength(6);

    server.wait(30 * MINUTE);
    expect((await server.request(email)).status).toBe(200);
    expect((await server.request(email)).body.retryAfterSeconds).toBe(5 * MINUTE);
  });

  test("keeps its live code when a request is refused", async () => {
    await repeat(5, () => server.request(email));
    const code = await server.mailedCode(email);
    expect((await server.request(email)).status).toBe(429);
    expect((await server.guess(email, code)).status).toBe(200);
  });

  test("keeps its count when its sign-in is deleted", async () => {
    await repeat(5, () => server.request(email));
    await (await server.signIn(email)).delete("/me");
    expect((await server.request(email)).status).toBe(429);
  });
});

describe("a client address", () => {
  test("has its own limit for an hour, which others do not share", async () => {
    expect(await repeat(12, () => requestFrom("192.0.2.1"))).toEqual({ 200: PER_CLIENT, "429 rate_limited": 2 });
    expect((await requestFrom("192.0.2.2")).status).toBe(200);
    server.wait(HOUR - 7);
    expect((await requestFrom("192.0.2.1")).body.retryAfterSeconds).toBe(7);
    server.wait(7);
    expect(await repeat(12, () => requestFrom("192.0.2.1"))).toEqual({ 200: PER_CLIENT, "429 rate_limited": 2 });
  });

  test("is a whole IPv6 /64", async () => {
    expect(await repeat(11, (host) => requestFrom(`2001:db8::${host}`))).toEqual({ 200: 10, "429 rate_limited": 1 });
  });

  test("that is refused uses up none of the email address's codes", async () => {
    await repeat(PER_CLIENT, () => requestFrom("192.0.2.3"));
    await repeat(6, () => server.request(email, {}, { "x-forwarded-for": "192.0.2.3" }));
    expect(await repeat(6, () => server.request(email))).toEqual({ 200: 6 });
  });
});

describe("a mail that fails", () => {
  test("costs neither the address nor the client a request", async () => {
    await server.request(email);
    for (let tries = 0; tries < 12; tries++) {
      expect(outcome(await server.whileMailFails(() => server.request(email)))).toBe("503 mail_unavailable");
    }
    expect(await repeat(6, () => server.request(email))).toEqual({ 200: 5, "429 rate_limited": 1 });
  });

  test("leaves both earlier codes valid, and gives no new guesses", async () => {
    const earlier = await server.mailedCode(email);
    await server.request(email);
    await server.guess(email, WRONG_CODE);
    await server.whileMailFails(() => server.request(email));
    expect((await server.guess(email, WRONG_CODE)).body.attemptsLeft).toBe(3);
    expect((await server.guess(email, earlier)).status).toBe(200);
  });

  test("does not lift a lock", async () => {
    await server.request(email);
    await repeat(5, () => server.guess(email, WRONG_CODE));
    await server.whileMailFails(() => server.request(email));
    expect((await server.guess(email, WRONG_CODE)).status).toBe(423);
  });

  test("late takes back only its own request, and leaves the code that overtook it", async () => {
    const held = server.holdNextMail();
    const slow = server.request(email);
    await held.begun;
    const code = await server.mailedCode(email);
    held.fail();
    expect((await slow).status).toBe(503);
    expect((await server.guess(email, code)).status).toBe(200);
    expect(await repeat(6, () => server.request(email))).toEqual({ 200: 5, "429 rate_limited": 1 });
  });

  test("late does not revive a code that was used meanwhile", async () => {
    const code = await server.mailedCode(email);
    const held = server.holdNextMail();
    const slow = server.request(email);
    await held.begun;
    expect((await server.guess(email, code)).status).toBe(200);
    held.fail();
    await slow;
    expect(outcome(await server.guess(email, code))).toBe("401 code_expired");
  });
});

test("the sweep removes counters after a day, and sessions when they end", async () => {
  const rowsAfter = async (seconds) => {
    server.wait(seconds);
    await server.runJobs(signInJobs);
    return Promise.all([clientCodeCounts, addressCodes, sessions].map((table) => server.parts.db.$count(table)));
  };
  await rowsAfter(90 * DAY);
  await server.signIn(email);
  await server.request(email);
  server.wait(MINUTE);
  await server.guess(email, WRONG_CODE);
  expect(await rowsAfter(0)).toEqual([1, 1, 1]);
  expect(await rowsAfter(DAY - 1)).toEqual([0, 1, 1]);
  expect(await rowsAfter(1)).toEqual([0, 0, 1]);
  expect(await rowsAfter(89 * DAY)).toEqual([0, 0, 0]);
});
