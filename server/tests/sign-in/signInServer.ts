import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { startTestServer } from "../support/testServer";

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WRONG_CODE = "999999";

/** An answer as "200" or "401 wrong_code". */
export const outcome = ({ status, body }) => (status < 300 ? String(status) : `${status} ${body.code}`);

export function tally(answers) {
  const counts = {};
  for (const answer of answers) counts[outcome(answer)] = (counts[outcome(answer)] ?? 0) + 1;
  return counts;
}

export const codeIn = (mail) => /\d{6}/.exec(mail.subject)![0];

/** The sign-in routes of one instance. */
export function signInCalls({ nobody }) {
  return {
    request: (email, more = {}, headers?) => nobody.post("/auth/code", { email, ...more }, headers),
    guess: (email, code, more = {}) => nobody.post("/auth/verify", { email, code, ...more }),
    refresh: (refreshToken) => nobody.post("/auth/refresh", { refreshToken }),
  };
}

/** A server whose clock stands still, whose codes all differ, and whose mail can be held up or refused. */
export async function startSignInServer(options = {}) {
  let time = Date.now();
  let lastCode = 500_000;
  const mailbox: { to: string; subject: string; text: string; html: string }[] = [];
  const smtp = { beforeHandOver: async (_mail) => {} };
  const chosen = {
    now: () => new Date(time),
    nextCode: () => String(++lastCode),
    mailer: { deliver: (mail) => smtp.beforeHandOver(mail).then(() => void mailbox.push(mail)) },
    ...options,
  };
  const server = await startTestServer(chosen);
  const calls = signInCalls(server);

  async function mailedCode(email, more?) {
    await succeeded(calls.request(email, more));
    return codeIn(mailbox.at(-1));
  }

  return {
    ...server,
    ...calls,
    mailbox,
    smtp,
    mailedCode,
    mailsTo: (email) => mailbox.filter(({ to }) => to === email),
    wait: (seconds) => void (time += seconds * 1000),
    addInstance: () => server.addInstance(chosen),
    async signIn(email, language?) {
      const session = await succeeded(calls.guess(email, await mailedCode(email, { language }), { language }));
      return { email, session, ...server.withToken(session.accessToken) };
    },
    async whileMailFails(action) {
      smtp.beforeHandOver = () => Promise.reject(new Error("SMTP is down"));
      try {
        return await action();
      } finally {
        smtp.beforeHandOver = async () => {};
      }
    },
    /** Holds up the next mail. `begun` resolves once it is being handed over. */
    holdNextMail() {
      const held = { begun: Promise.resolve(), succeed: () => {}, fail: () => {} };
      held.begun = new Promise((begin) => {
        smtp.beforeHandOver = () =>
          new Promise((resolve, reject) => {
            smtp.beforeHandOver = async () => {};
            Object.assign(held, { succeed: resolve, fail: () => reject(new Error("SMTP refused")) });
            begin();
          });
      });
      return held;
    },
    async runJobs(jobs, parts = server.parts) {
      for (const job of jobs) await job.run(parts);
    },
  };
}
