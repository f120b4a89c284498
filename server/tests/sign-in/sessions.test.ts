import { freshEmail, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { sessions } from "../../db/schema/signIn";
import { DAY, MINUTE, outcome, startSignInServer } from "./signInServer";

let server;
let user;
beforeAll(async () => void (server = await startSignInServer()));
beforeEach(async () => void (user = await server.signIn(freshEmail())));
afterAll(() => server.close());

const renewed = (session) => succeeded(server.refresh(session.refreshToken));
const refreshing = async (session) => outcome(await server.refresh(session.refreshToken));
const using = async (session) => outcome(await server.withToken(session.accessToken).get("/me"));

describe("an access token", () => {
  test("lasts 15 minutes, also past a refresh", async () => {
    expect(Date.parse(user.session.expiresAt) - server.parts.now().getTime()).toBe(15 * MINUTE * 1000);
    server.wait(15 * MINUTE - 1);
    await renewed(user.session);
    expect(await using(user.session)).toBe("200");
    server.wait(1);
    expect(await using(user.session)).toBe("401 unauthenticated");
  });

  test("and a refresh token cannot stand in for each other", async () => {
    const swapped = { accessToken: user.session.refreshToken, refreshToken: user.session.accessToken };
    expect([await using(swapped), await refreshing(swapped)]).toEqual(["401 unauthenticated", "401 session_expired"]);
    expect(await refreshing(user.session)).toBe("200");
  });
});

test("a token that is changed in any place is refused, and does the session no harm", async () => {
  const changed = (token, at) => token.slice(0, at) + (token[at] === "7" ? "8" : "7") + token.slice(at + 1);
  const { accessToken, refreshToken } = user.session;
  for (const at of [0, accessToken.indexOf(".") + 1, refreshToken.length - 1]) {
    expect(await using({ accessToken: changed(accessToken, at) })).toBe("401 unauthenticated");
    expect(await refreshing({ refreshToken: changed(refreshToken, at) })).toBe("401 session_expired");
  }
  for (const unknown of ["", "..", "\u0000", `${refreshToken}.`]) {
    expect(await refreshing({ refreshToken: unknown })).toBe("401 session_expired");
  }
  expect(await refreshing(user.session)).toBe("200");
});

describe("a refresh", () => {
  test("whose answer was lost gives the same successor a day later", async () => {
    const lost = await renewed(user.session);
    server.wait(DAY);
    const again = await renewed(user.session);
    expect(lost.refreshToken).not.toBe(user.session.refreshToken);
    expect(again.refreshToken).toBe(lost.refreshToken);
    expect([await using(again), await refreshing(again)]).toEqual(["200", "200"]);
  });

  test("with a token whose successor has been used ends that session, and no other", async () => {
    const otherDevice = await server.signIn(user.email);
    const newest = await renewed(await renewed(user.session));
    expect(await refreshing(user.session)).toBe("401 session_expired");
    expect([await using(newest), await refreshing(newest)]).toEqual(["401 unauthenticated", "401 session_expired"]);
    expect(await using(otherDevice.session)).toBe("200");
  });

  test("starts the session's 90 days again", async () => {
    server.wait(90 * DAY - 1);
    const first = await renewed(user.session);
    server.wait(90 * DAY - 1);
    const second = await renewed(first);
    server.wait(90 * DAY);
    expect(await refreshing(second)).toBe("401 session_expired");
  });

  test("that a restored database has not seen is expired, not revoked", async () => {
    const { db } = server.parts;
    const backup = await db.select().from(sessions);
    const later = [await renewed(user.session), (await server.signIn(user.email)).session];
    await db.delete(sessions);
    await db.insert(sessions).values(backup);
    for (const session of later) expect(await refreshing(session)).toBe("401 session_expired");
  });
});

test("signing out revokes this device's session at once, and no other", async () => {
  const otherDevice = await server.signIn(user.email);
  const newest = await renewed(await renewed(user.session));
  expect((await user.post("/auth/sign-out")).status).toBe(204);
  expect(await using(newest)).toBe("401 unauthenticated");
  for (const session of [user.session, newest]) expect(await refreshing(session)).toBe("401 session_revoked");
  expect(await using(otherDevice.session)).toBe("200");
});

test("no cache may keep tokens", async () => {
  expect((await server.refresh(user.session.refreshToken)).headers.get("cache-control")).toContain("no-store");
});
