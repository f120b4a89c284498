import { LogController, type FastifyServerOptions } from "fastify";
import type { Parts } from "../parts";

type ErrorOutline = { type: string; message: string; stack: string; code?: string; cause?: ErrorOutline };

/** An error without its words: those of the database and the mail server quote addresses and text. */
function outline(thrown: unknown): ErrorOutline {
  if (!(thrown instanceof Error)) return { type: typeof thrown, message: "", stack: "" };
  const { message, stack = "", cause, code } = thrown as NodeJS.ErrnoException;
  const wordsAt = stack.indexOf(message);
  const frames = wordsAt < 0 ? [] : stack.slice(wordsAt + message.length).match(/(?<=^ {4}at ).+/gm);
  return {
    type: thrown.constructor.name,
    message: "",
    stack: frames?.join(" < ") ?? "",
    code,
    cause: cause === undefined ? undefined : outline(cause),
  };
}

/** Only failures are logged, and nothing that a request carried. */
export function privateLogging(stream: Parts["log"]): Pick<FastifyServerOptions, "logger" | "logController"> {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      stream,
      level: "warn",
      serializers: { err: outline, req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }) },
      hooks: {
        // With no message of its own, a line would take the error's.
        logMethod([subject, message], write) {
          const error = subject instanceof Error ? subject : (subject as { err?: Error } | null)?.err;
          const quotesError = error && (message === undefined || message === error.message);
          write.call(this, subject, quotesError ? "failed" : message);
        },
      },
    },
  };
}
