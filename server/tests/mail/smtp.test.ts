import { EventEmitter, once } from "node:events";
import { freshEmail } from "@complaint-tracker/stand-in/tests/apiDriver";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest";
import { smtpMailer, smtpOptions } from "../../mail/smtp";
import { newsMail } from "../../notifications/newsMail";
import { codeIn, outcome, startSignInServer } from "../sign-in/signInServer";

const FROM = "Mine saker <post@example.com>";
const STEPS = ["onConnect", "onMailFrom", "onRcptTo", "onData"];

let server;
let mailer;
const closers: (() => unknown)[] = [];
beforeAll(async () => void (server = await startSignInServer({ mailer: { deliver: (mail) => mailer.deliver(mail) } })));
afterEach(async () => {
  vi.restoreAllMocks();
  for (const close of closers.splice(0).reverse()) await close();
});
afterAll(() => server.close());

/** A real SMTP server that the product mails through. `faults[step]` answers that step in place of "OK". */
async function mailThroughListener(options = {}, urlOf = (port) => `smtp://127.0.0.1:${port}`) {
  const faults = {};
  const received = [];
  const connections = new Set();
  const answer = (step, done) => (faults[step] ? faults[step](done) : done());
  const settings = {
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    disabledCommands: ["STARTTLS"],
    onConnect: ({ id }, done) => connections.add(id) && answer("onConnect", done),
    onMailFrom: (_address, _session, done) => answer("onMailFrom", done),
    onRcptTo: (_address, _session, done) => answer("onRcptTo", done),
    async onData(stream, { envelope, secure, user }, done) {
      const mail = { ...(await simpleParser(stream)), envelope, secure, user };
      answer("onData", (error) => {
        if (!error) received.push(mail);
        done(error);
      });
    },
    ...options,
  };
  let listener;
  const start = (port) =>
    once((listener = new SMTPServer(settings).on("error", () => {})).listen(port, "127.0.0.1"), "listening");
  const stop = () => new Promise((resolve) => listener.close(resolve));
  await start(0);
  const { port } = listener.server.address();
  mailer = smtpMailer(urlOf(port), FROM);
  closers.push(stop, mailer.close);
  return { faults, received, connections, stop, start: () => start(port) };
}

/** Takes over the mailer's deadlines, so that no test waits for one. */
function controlDeadlines() {
  const deadlines = [];
  const set = new EventEmitter();
  vi.spyOn(AbortSignal, "timeout").mockImplementation((milliseconds) => {
    expect(milliseconds).toBeLessThanOrEqual(9000);
    deadlines.push(new AbortController());
    set.emit(String(deadlines.length));
    return deadlines.at(-1).signal;
  });
  return {
    reach: (count) => once(set, String(count)),
    pass: () => deadlines.forEach((deadline) => deadline.abort()),
  };
}

test("a code arrives as text and HTML, marked as automatic, and signs in", async () => {
  const { received } = await mailThroughListener();
  const email = freshEmail();
  await server.request(email, { language: "nb" });
  const [mail] = received;
  expect(mail.from.value).toEqual([{ name: "Mine saker", address: "post@example.com" }]);
  expect(mail.headers.get("auto-submitted")).toBe("auto-generated");
  for (const part of [mail.text, mail.html]) expect(part).toContain("én gang");
  expect((await server.guess(email, codeIn(mail))).status).toBe(200);
});

test.each([
  ["kari@blåbær.example", false],
  ["bjørn.æøå@example.no", true],
  ["Åse@Blåbær.example", true],
  ["o'brien+sak@example.no", false],
  ["a/b=c?d{e}@example.no", false],
])("%s is delivered to, and nobody else", async (typed, needsUtf8) => {
  const { received } = await mailThroughListener();
  expect((await server.request(typed)).status).toBe(200);
  const [{ envelope, to }] = received;
  expect(envelope.rcptTo.map(({ address }) => address)).toEqual([typed.toLowerCase()]);
  expect(to.value.map(({ address }) => address)).toEqual([typed.toLowerCase()]);
  expect(envelope.smtpUtf8).toBe(needsUtf8);
});

test("mails share a connection", async () => {
  const { received, connections } = await mailThroughListener();
  for (let mails = 0; mails < 5; mails++) await server.request(freshEmail());
  expect([received.length, connections.size]).toEqual([5, 1]);
});

test("a line break in a subject makes no header", async () => {
  const { received } = await mailThroughListener();
  const shopName = 'Blå "&" <b>🔧</b>\r\nBcc: other@example.com';
  const news = { email: "kari@example.com", language: "en", caseId: "1", shopName, reference: "R-1", status: "closed" };
  await mailer.deliver(newsMail(news, "http://127.0.0.1"));
  const [{ subject, envelope, headers }] = received;
  expect(subject).toBe('News from Blå "&" <b>🔧</b> Bcc: other@example.com in case R-1');
  expect([envelope.rcptTo.length, headers.has("bcc")]).toEqual([1, false]);
});

describe("the answer is 503, the earlier code stays valid and no resend is used, when the SMTP server", () => {
  async function checkFailure(failRequest) {
    const smtp = await mailThroughListener();
    const email = freshEmail();
    await server.request(email);
    // Not on a pooled connection, which would be past the greeting.
    await smtp.stop();
    await smtp.start();

    expect(outcome(await failRequest(smtp, email))).toBe("503 mail_unavailable");

    for (const step of STEPS) smtp.faults[step] = undefined;
    expect((await server.guess(email, codeIn(smtp.received[0]))).status).toBe(200);
    for (let resends = 0; resends < 5; resends++) expect((await server.request(email)).status).toBe(200);
    expect(smtp.received).toHaveLength(6);
    expect(server.logLines.join()).not.toContain(email);
  }

  test("is down", () =>
    checkFailure(async (smtp, email) => {
      await smtp.stop();
      return server.request(email).finally(smtp.start);
    }));

  test.each(STEPS)("refuses at %s", (step) =>
    checkFailure((smtp, email) => {
      smtp.faults[step] = (done) => done(Object.assign(new Error(`No mail for ${email}`), { responseCode: 554 }));
      return server.request(email);
    }),
  );

  test.each(STEPS)("stalls at %s", (step) =>
    checkFailure((smtp, email) => {
      smtp.faults[step] = controlDeadlines().pass;
      return server.request(email);
    }),
  );
});

test("mails that wait for a connection meet the deadline too, and are never sent late", async () => {
  const { faults, received } = await mailThroughListener();
  const deadlines = controlDeadlines();
  faults.onConnect = () => {};
  const allWaiting = deadlines.reach(25);
  const answers = Array.from({ length: 25 }, () => server.request(freshEmail()));
  await allWaiting;
  deadlines.pass();
  expect(new Set((await Promise.all(answers)).map(outcome))).toEqual(new Set(["503 mail_unavailable"]));
  faults.onConnect = undefined;
  expect((await server.request(freshEmail())).status).toBe(200);
  expect(received).toHaveLength(1);
});

test("the log gives the operator the SMTP server's status", async () => {
  const refuse = (_auth, _session, done) => done(new Error("Wrong password"));
  await mailThroughListener(
    { allowInsecureAuth: true, onAuth: refuse },
    (port) => `smtp://me:secret@127.0.0.1:${port}`,
  );
  await server.request(freshEmail());
  expect(server.logLines.at(-1)).toContain("EAUTH 535");
});

describe("TLS", () => {
  /** With smtp-server's own certificate, which nobody trusts. */
  const offered = { disabledCommands: [] };

  test("is not tried on loopback, where a relay's certificate is seldom trusted", async () => {
    const { received } = await mailThroughListener(offered);
    await server.request(freshEmail());
    expect(received).toMatchObject([{ secure: false }]);
  });

  test.each([
    ["smtp://mail.example.com:587", true],
    ["smtp://10.0.0.5", true],
    ["smtp://127.0.0.1.example.com", true],
    ["smtp://localhost.example.com", true],
    ["smtp://localhost?requireTLS=true", true],
    ["smtp://mail.example.com?requireTLS=false", false],
    ["smtp://mail.example.com?ignoreTLS=true", false],
    ["smtp://localhost:25", false],
    ["smtp://127.0.0.1:1025", false],
    ["smtp://[::1]:25", false],
  ])("for %s is required: %s", (url, required) => {
    expect(smtpOptions(url).requireTLS).toBe(required);
  });

  test.each([
    ["does not offer it", {}],
    ["has a certificate that is not trusted", offered],
  ])("where required, sends nothing to a server that %s", async (_name, options) => {
    const { received } = await mailThroughListener(options, (port) => `smtp://127.0.0.1:${port}?requireTLS=true`);
    expect((await server.request(freshEmail())).status).toBe(503);
    expect(received).toEqual([]);
  });

  test.each([
    ["smtp", false],
    ["smtps", true],
  ])("carries the password and the mail over %s", async (scheme, secure) => {
    const onAuth = ({ username, password }, _session, done) => done(null, { user: `${username} ${password}` });
    const { received } = await mailThroughListener(
      { ...offered, secure, onAuth },
      (port) =>
        `${scheme}://me%40example.com:p%2F%C3%A5@127.0.0.1:${port}?requireTLS=true&tls.rejectUnauthorized=false`,
    );
    await server.request(freshEmail());
    expect(received).toMatchObject([{ secure: true, user: "me@example.com p/å" }]);
  });
});
