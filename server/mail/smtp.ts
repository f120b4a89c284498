import { createTransport } from "nodemailer";
import { parseConnectionUrl } from "nodemailer/lib/shared";
import type { Mailer } from "./mailer";

/** For the whole hand-over, the wait for a free connection included. A mail that misses it is never sent later. */
const DEADLINE_MS = 8000;
const LOOPBACK = /^(localhost|127(\.\d+){3}|::1)$/i;

/** The URL's own options come first. Without them, TLS is required, except to loopback, where it is not tried. */
export function smtpOptions(url: string): Record<string, unknown> {
  const given = parseConnectionUrl(url);
  const ignoreTLS = given.ignoreTLS ?? LOOPBACK.test(given.host ?? "");
  return { pool: true, maxConnections: 10, ignoreTLS, requireTLS: !ignoreTLS, ...given };
}

/** An SMTP server's reply may quote the address or the mail, so only its codes are passed on. */
function withoutReply(error: Error & { code?: string; responseCode?: number }): Error {
  const code = [error.code, error.responseCode].filter(Boolean).join(" ");
  return Object.assign(new Error(`The mail was not handed over (${code}).`), { name: "SmtpError", code });
}

export function smtpMailer(url: string, from: string): Mailer & { close: () => void } {
  const transport = createTransport(smtpOptions(url), { from, headers: { "Auto-Submitted": "auto-generated" } });
  return {
    deliver: async ({ to, ...content }) => {
      await transport
        .sendMail({ ...content, to: { name: "", address: to }, signal: AbortSignal.timeout(DEADLINE_MS) })
        .catch((error: Error) => Promise.reject(withoutReply(error)));
    },
    close: () => transport.close(),
  };
}
