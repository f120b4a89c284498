import type { Socket } from "node:net";
import type { FastifyInstance } from "fastify";
import { ANSWER_HEADERS } from "./headers";
import { REQUEST_LIMITS } from "./limits";
import { Refusal } from "./refusal";

const IDLE_CHECK_MS = 50;

function tooSlow(): Refusal {
  return new Refusal("request_timeout", "The request stopped arriving, or took too long.");
}

/** For a request that no route can answer, since it never arrived whole. */
function refuseAndHangUp(socket: Socket, { problem }: Refusal): void {
  const body = JSON.stringify(problem);
  const headers = { "content-type": "application/problem+json", "content-length": body.length, connection: "close" };
  const lines = Object.entries({ ...ANSWER_HEADERS, ...headers }).map(([name, value]) => `${name}: ${value}`);
  if (socket.writable) socket.write([`HTTP/1.1 ${problem.status} ${problem.title}`, ...lines, "", body].join("\r\n"));
  socket.destroy();
}

export function answerBrokenRequest({ code }: NodeJS.ErrnoException, socket: Socket): void {
  if (code === "ERR_HTTP_REQUEST_TIMEOUT") refuseAndHangUp(socket, tooSlow());
  else if (code === "HPE_HEADER_OVERFLOW")
    refuseAndHangUp(socket, new Refusal("too_large", "The headers are too large."));
  else refuseAndHangUp(socket, new Refusal("invalid_input", "The request is not valid HTTP, or was cut off."));
}

/** Ends a silent connection, unless the silence is the server's own work on a whole request. */
export function endSilentRequests(server: FastifyInstance): void {
  server.server.on("request", (request, response) =>
    response.on("timeout", () => {
      if (response.headersSent) request.socket.destroy();
      else if (!request.complete) refuseAndHangUp(request.socket, tooSlow());
    }),
  );
}

/** Node ends only the connections that are idle when it starts to close. This ends each of the rest after its answer. */
export function finishRequestsOnClose(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  server.server.on("connection", (socket) => sockets.add(socket.on("close", () => sockets.delete(socket))));
  server.addHook("preClose", async () => {
    // Browsers open connections ahead of need, and Node does not count those as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    const idle = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_MS).unref();
    const deadline = setTimeout(
      () => server.server.closeAllConnections(),
      REQUEST_LIMITS.closingSeconds * 1000,
    ).unref();
    server.server.once("close", () => [idle, deadline].forEach(clearTimeout));
  });
}
