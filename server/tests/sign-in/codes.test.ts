import { freshEmail } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { randomCode } from "../../sign-in/codes";
import { DAY, HOUR, MINUTE, outcome, startSignInServer, WRONG_CODE } from "./signInServer";

let server;
let email;
beforeAll(async () => void (server = await startSignInServer()));
beforeEach(() => void (email = freshEmail()));
afterAll(() => server.close());

const guess = async (code) => outcome(await server.guess(email, code));

async function guessWrongly(times) {
  for (let made = 0; made < times; made++) await guess(WRONG_CODE);
}

describe("a code", () => {
  test("signs in once", async () => {
    const code = await server.mailedCode(email);
    const { body } = await server.guess(email, code);
    expect((await server.withToken(body.accessToken).get("/me")).body.email).toBe(email);
    expect(await guess(code)).toBe("401 code_expired");
  });

  test("lasts ten minutes", async () => {
    const code = await server.mailedCode(email);
    server.wait(10 * MINUTE - 1);
    expect(await guess(WRONG_CODE)).toBe("401 wrong_code");
    server.wait(1);
    expect(await guess(code)).toBe("401 code_expired");
  });

  test("keeps its leading zeros", async () => {
    vi.spyOn(server.parts, "nextCode").mockReturnValueOnce("000417");
    await server.request(email);
    expect(server.mailsTo(email)[0].text).toContain("\n000417\n");
    for (const short of ["417", 417]) {
      expect((await server.guess(email, short)).body).toMatchObject({ code: "invalid_input", field: "code" });
    }
    expect(await guess("000417")).toBe("200");
  });

  test.each([" 048 213\n", "048-213", "048\u00A0213"])("may be sent as %j", async (typed) => {
    vi.spyOn(server.parts, "nextCode").mockReturnValueOnce("048213");
    await server.request(email);
    expect(await guess(typed)).toBe("200");
  });

  test("is no use for another address", async () => {
    await server.request(email);
    expect(await guess(await server.mailedCode(freshEmail()))).toBe("401 wrong_code");
  });

  test("is any six digits", () => {
    const codes = Array.from({ length: 2000 }, randomCode);
    expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
    for (let place = 0; place < 6; place++) expect(new Set(codes.map((code) => code[place])).size).toBe(10);
  });
});

describe("after a resend", () => {
  test("the earlier code signs in, and the second is then dead", async () => {
    const first = await server.mailedCode(email);
    server.wait(61);
    const second = await server.mailedCode(email);
    server.wait(29);
    expect([await guess(first), await guess(second)]).toEqual(["200", "401 code_expired"]);
  });

  test("the earlier code lasts only its own ten minutes", async () => {
    const first = await server.mailedCode(email);
    server.wait(5 * MINUTE);
    const second = await server.mailedCode(email);
    server.wait(5 * MINUTE);
    expect([await guess(first), await guess(second)]).toEqual(["401 wrong_code", "200"]);
  });

  test("a code two mails back is dead", async () => {
    const first = await server.mailedCode(email);
    await server.request(email);
    await server.request(email);
    expect(await guess(first)).toBe("401 wrong_code");
  });

  test("a used code stays dead", async () => {
    const used = await server.mailedCode(email);
    await guess(used);
    await server.request(email);
    expect(await guess(used)).toBe("401 wrong_code");
  });
});

describe("wrong guesses", () => {
  test("count down, and the fifth locks out the right code too", async () => {
    const code = await server.mailedCode(email);
    for (const attemptsLeft of [4, 3, 2, 1]) {
      expect((await server.guess(email, WRONG_CODE)).body).toMatchObject({ code: "wrong_code", attemptsLeft });
    }
    expect([await guess(WRONG_CODE), await guess(code)]).toEqual(["423 code_locked", "423 code_locked"]);
    server.wait(HOUR);
    expect(await guess(code)).toBe("423 code_locked");
  });

  test("leave the fifth guess to the right code", async () => {
    const code = await server.mailedCode(email);
    await guessWrongly(4);
    expect(await guess(code)).toBe("200");
  });

  test("start again with a new code, which does not revive the locked one", async () => {
    const locked = await server.mailedCode(email);
    await guessWrongly(5);
    const fresh = await server.mailedCode(email);
    expect((await server.guess(email, locked)).body.attemptsLeft).toBe(4);
    expect(await guess(fresh)).toBe("200");
  });

  test("count for nothing when no code is live, or the guess is no code", async () => {
    await guessWrongly(35);
    expect(await guess(WRONG_CODE)).toBe("401 code_expired");
    await server.request(email);
    expect(await guess("12345x")).toBe("400 invalid_input");
    expect((await server.guess(email, WRONG_CODE)).body.attemptsLeft).toBe(4);
  });
});

describe("after 30 wrong guesses in a day", () => {
  let device;
  beforeEach(async () => {
    device = await server.signIn(email);
    server.wait(HOUR);
    for (let codes = 0; codes < 6; codes++) {
      await server.request(email);
      await guessWrongly(5);
    }
    server.wait(HOUR);
  });

  test("a new code allows one guess, and ends the code before it", async () => {
    const earlier = await server.mailedCode(email);
    await server.request(email);
    expect(await guess(earlier)).toBe("423 code_locked");
  });

  test("the owner still gets in, which brings back five guesses", async () => {
    await server.signIn(email);
    await server.request(email);
    expect((await server.guess(email, WRONG_CODE)).body.attemptsLeft).toBe(4);
  });

  test("five guesses are back a day later", async () => {
    server.wait(DAY - HOUR);
    await server.request(email);
    expect((await server.guess(email, WRONG_CODE)).body.attemptsLeft).toBe(4);
  });

  test("a signed-in device notices nothing, and deleting its sign-in resets nothing", async () => {
    const { body } = await server.refresh(device.session.refreshToken);
    expect((await server.withToken(body.accessToken).delete("/me")).status).toBe(204);
    await server.request(email);
    expect(await guess(WRONG_CODE)).toBe("423 code_locked");
  });
});

describe("an address", () => {
  test("gets the same answer and mail with or without a user and cases", async () => {
    await (await server.addShop()).fileCase(email);
    await server.signIn(email, "nb");
    const seen: unknown[] = [];
    for (const address of [email, freshEmail()]) {
      vi.spyOn(server.parts, "nextCode").mockReturnValueOnce("123456");
      const { status, body } = await server.request(address);
      seen.push({ status, body, mail: { ...server.mailsTo(address).at(-1), to: "" } });
    }
    expect(seen[0]).toMatchObject({ status: 200, body: { expiresInSeconds: 600, resendInSeconds: 60 } });
    expect(seen[0]).toEqual(seen[1]);
  });

  test.each([
    ["KARI@Example.no", "Kari@example.no ", "\u200Bkari@EXAMPLE.NO\u00A0"],
    ["kari@blåbær.example", "kari@bla\u030Abær.example", "kari@xn--blbr-roah.example"],
  ])("is one user with one limit and one list of cases, however it is written: %s", async (...spellings) => {
    const filed = await (await server.addShop()).fileCase(spellings[0]);
    const userIds = new Set();
    for (const spelling of [...spellings, ...spellings]) {
      const user = await server.signIn(spelling);
      userIds.add((await user.get("/me")).body.id);
      expect((await user.get("/cases")).body.shops[0].cases[0].id).toBe(filed.id);
    }
    expect(userIds.size).toBe(1);
    expect((await server.request(spellings[1])).status).toBe(429);
  });

  test.each(["", "kari@gmail,com", "kari@example", "a@example.no, b@example.no", "a@example.no\r\nBcc: b@example.no"])(
    "such as %j is refused by name, and gets no mail",
    async (typed) => {
      const mails = server.mailbox.length;
      expect((await server.request(typed)).body).toMatchObject({ status: 400, field: "email" });
      expect(server.mailbox).toHaveLength(mails);
    },
  );
});
