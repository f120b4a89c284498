import { EventEmitter, once } from "node:events";
import { canonicalEmail } from "@complaint-tracker/contract";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const WAIT_MS = 20_000;

export const codeIn = (mail) => /\b\d{6}\b/.exec(mail.subject)?.[0];

/** A real SMTP server on loopback that keeps what it is sent, as `{ to, subject, text, html }`. */
export async function startSmtpListener() {
  const mails = [];
  const taken = new Set();
  const refused = new Set();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) =>
      done(refused.has(address) ? new Error(`No such user: ${address}`) : null),
    onData: (stream, { envelope }, done) =>
      simpleParser(stream).then(({ subject, text, html }) => {
        mails.push({ to: canonicalEmail(envelope.rcptTo[0].address), subject, text, html });
        arrivals.emit("mail");
        done();
      }, done),
  });
  // A sender that is killed resets its connections.
  server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");

  /** Waits for the oldest mail to an address that no earlier call has returned. */
  async function nextMail(address, isWanted = (_mail) => true) {
    const signal = AbortSignal.timeout(WAIT_MS);
    const find = () => mails.find((mail) => mail.to === canonicalEmail(address) && !taken.has(mail) && isWanted(mail));
    while (!find()) {
      await once(arrivals, "mail", { signal }).catch(() => Promise.reject(new Error(`No mail came to ${address}.`)));
    }
    const mail = find();
    taken.add(mail);
    return mail;
  }

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    mails,
    /** Mail to an address in this set is refused. */
    refused,
    nextMail,
    codeFor: async (address) => codeIn(await nextMail(address, codeIn)),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
