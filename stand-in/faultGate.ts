import { once } from "node:events";
import { createServer, request, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { PROBLEM_STATUS, SERVER_MARK_HEADER, type ProblemCode } from "@complaint-tracker/contract";

export type Fault = {
  /**
   * A problem code answers as our server would: `rate_limited` 429, `code_locked` 423, `unavailable` 503.
   * A number answers with that status and an HTML page, as a proxy or a Wi-Fi login would.
   * `timeout` never answers, `offline` drops the connection, and `lost_reply` drops it after the server has acted.
   */
  mode: ProblemCode | number | "timeout" | "offline" | "lost_reply";
  /** A regular expression for `METHOD /path`. Every request matches by default. */
  matching?: string;
  /** How many requests it hits. It stays until cleared by default. */
  times?: number;
  retryAfterSeconds?: number;
};

export type FaultGate = {
  url: string;
  /** Every request so far, as `METHOD /path`. */
  requests: string[];
  /** Replaces the faults in force. With none, the gate lets everything through. */
  switchTo: (...faults: Fault[]) => void;
  close: () => Promise<void>;
};

function answerProblem(response: ServerResponse, code: ProblemCode, retryAfterSeconds?: number): void {
  const status = PROBLEM_STATUS[code];
  if (retryAfterSeconds !== undefined) response.setHeader("retry-after", retryAfterSeconds);
  response.writeHead(status, { "content-type": "application/problem+json", [SERVER_MARK_HEADER]: "1" });
  response.end(JSON.stringify({ title: code, status, code, detail: "A switched-on fault.", retryAfterSeconds }));
}

function forward(upstream: string, incoming: IncomingMessage, response: ServerResponse, loseReply: boolean): void {
  const { url: path, method, headers } = incoming;
  const outgoing = request(upstream, { path, method, headers }, (answer) => {
    if (loseReply) return void response.destroy();
    answer.on("error", () => response.destroy()).pipe(response.writeHead(answer.statusCode ?? 502, answer.headers));
  });
  outgoing.on("error", () => response.destroy());
  response.on("close", () => response.writableFinished || outgoing.destroy());
  incoming.pipe(outgoing);
}

/** A loopback proxy in front of a server, which can be switched to fail. */
export async function openFaultGate(upstream: string, port = 0): Promise<FaultGate> {
  const requests: string[] = [];
  let faults: (Fault & { times: number })[] = [];

  const gate = createServer((incoming, response) => {
    const line = `${incoming.method} ${incoming.url}`;
    requests.push(line);
    const fault = faults.find(({ matching = "", times }) => times > 0 && new RegExp(matching).test(line));
    if (!fault) return forward(upstream, incoming, response, false);
    fault.times--;
    const { mode } = fault;
    if (typeof mode === "number")
      response.writeHead(mode, { "content-type": "text/html" }).end("<h1>Not our server</h1>");
    else if (mode === "lost_reply") forward(upstream, incoming, response, true);
    else if (mode === "offline") response.destroy();
    else if (mode !== "timeout") answerProblem(response, mode, fault.retryAfterSeconds);
  });
  await once(gate.listen(port, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(gate.address() as AddressInfo).port}`,
    requests,
    switchTo: (...next) => void (faults = next.map((fault) => ({ times: Infinity, ...fault }))),
    close: async () => {
      gate.close().closeAllConnections();
      await once(gate, "close");
    },
  };
}
