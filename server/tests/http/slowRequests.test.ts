import { once } from "node:events";
import { connect } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { baseServer } from "../../http/baseServer";

const HEADERS = "POST / HTTP/1.1\r\nHost: saker\r\nContent-Type: application/json\r\nContent-Length: 100000\r\n";

const bareServer = () => baseServer({ log: { write: () => {} }, rules: { trustProxy: "loopback" } });

/** All that a server with shortened limits says to a request that begins with `start`, and may then drip on. */
async function answerTo(start, { drips, ...limits }) {
  const server = bareServer().post("/", () => "arrived");
  Object.assign(server.server, { connectionsCheckingInterval: 50, ...limits });
  await server.listen({ port: 0, host: "127.0.0.1" });
  onTestFinished(() => server.close());
  const socket = connect(server.server.address().port, "127.0.0.1").on("error", () => {});
  let answer = "";
  socket.on("data", (text) => (answer += text)).write(start);
  const drip = setInterval(() => drips && socket.write(" "), 20);
  await once(socket, "close").catch(() => {});
  clearInterval(drip);
  return answer;
}

test("a request may be silent for 30 seconds, and has a minute for its headers and an hour in all", () => {
  expect(bareServer().server).toMatchObject({ timeout: 30_000, headersTimeout: 60_000, requestTimeout: 3_600_000 });
});

test.each([
  ["headers that never end", `${HEADERS}Cookie: a`, { drips: true, headersTimeout: 200 }],
  ["a body that drips for too long", `${HEADERS}\r\n{`, { drips: true, headersTimeout: 200, requestTimeout: 200 }],
  ["a JSON body that stops", `${HEADERS}\r\n{`, { timeout: 1000 }],
])("the answer to %s is 408", async (_name, start, limits) => {
  expect(await answerTo(start, limits)).toMatch(/^HTTP\/1.1 408 .*"code":"request_timeout"/s);
});

test("a connection that says nothing is closed", async () => {
  expect(await answerTo("", { timeout: 200 })).toBe("");
});
