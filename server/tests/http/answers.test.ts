import { randomUUID } from "node:crypto";
import { SERVER_MARK_HEADER } from "@complaint-tracker/contract";
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { REQUEST_LIMITS } from "../../http/limits";
import { beginRequest } from "../support/rawHttp";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.close);
const { nobody } = server;
const JSON_TYPE = { "content-type": "application/json" };

function sendRaw(path, headers, body?, method?) {
  const { outgoing, answer } = beginRequest(server.url + path, headers, method);
  outgoing.end(body);
  return answer.finally(() => outgoing.destroy());
}

describe("open to all", () => {
  test("health answers GET and HEAD, and about names the support address", async () => {
    for (const method of ["GET", "HEAD"]) expect((await nobody.call(method, "/health")).status).toBe(204);
    expect((await nobody.get("/about")).body).toEqual({ supportEmail: "hjelp@example.com" });
  });

  test("the description gives every route a summary, its security and the problem document", async () => {
    const { paths, components } = (await nobody.get("/openapi.json")).body;
    for (const operation of Object.values(paths).flatMap(Object.values)) {
      expect(operation).toMatchObject({ summary: expect.any(String), security: expect.any(Array) });
      expect(operation.responses.default.content).toHaveProperty(["application/problem+json"]);
    }
    const upload = paths["/shop/cases/{id}/attachments"].post;
    expect(upload.security).toEqual([{ shop: [] }]);
    expect(upload.requestBody.content["multipart/form-data"].schema.required).toEqual(["file"]);
    expect(paths["/attachments/{id}"].get.responses[200].content).toHaveProperty(["image/jpeg"]);
    expect(paths["/auth/code"].post.security).toEqual([]);
    expect(components.schemas.Problem.properties.code.enum).toContain("case_closed");
  });
});

const nested = (levels) => `{"email":"kari@example.com","x":${"[".repeat(levels - 1)}${"]".repeat(levels - 1)}}`;

test.each([
  ["an unknown path", "not_found", () => sendRaw("/nowhere", {}, undefined, "GET")],
  ["a path that cannot be decoded", "not_found", () => sendRaw("/cases/%E0%A4%A", {}, undefined, "GET")],
  ["an overlong id", "not_found", () => sendRaw(`/cases/${"a".repeat(500)}`, {}, undefined, "GET")],
  ["no token", "unauthenticated", () => sendRaw("/me", {}, undefined, "GET")],
  ["broken JSON", "invalid_input", () => sendRaw("/auth/code", JSON_TYPE, "{")],
  ["a form for JSON", "invalid_input", () => sendRaw("/auth/code", { "content-type": "text/plain" }, "email=a")],
  [
    "Latin-1",
    "invalid_input",
    () => sendRaw("/auth/code", JSON_TYPE, Buffer.from('{"email":"a@b.no","x":"å"}', "latin1")),
  ],
  ["JSON 17 levels deep", "invalid_input", () => sendRaw("/auth/code", JSON_TYPE, nested(17))],
  ["JSON 40,000 levels deep", "invalid_input", () => sendRaw("/auth/code", JSON_TYPE, nested(40_000))],
  [
    "a body over the limit",
    "too_large",
    () => sendRaw("/auth/code", JSON_TYPE, " ".repeat(REQUEST_LIMITS.jsonBytes + 1)),
  ],
  ["headers over the limit", "too_large", () => sendRaw("/about", { cookie: "a".repeat(17_000) }, undefined, "GET")],
  ["broken HTTP", "invalid_input", () => sendRaw("/auth/code", { "content-length": "many" })],
])("%s gets a marked, uncached problem document: %s", async (_name, code, send) => {
  const { status, headers, body } = await send();
  expect(body).toMatchObject({ code, status });
  expect(headers).toMatchObject({ [SERVER_MARK_HEADER]: "1", "cache-control": "private, no-store" });
  expect(headers["content-type"]).toContain("application/problem+json");
});

test("JSON at the depth limit, or with a byte order mark, is taken", async () => {
  for (const body of [nested(16), `\uFEFF${nested(2)}`])
    expect((await sendRaw("/auth/code", JSON_TYPE, body)).status).toBe(200);
});

test.each(["application/json", "application/x-www-form-urlencoded", "text/plain"])(
  "an empty body counts as none, also when it is labelled %s",
  async (type) => {
    const [kari, shop] = [await server.signIn(), await server.addShop()];
    const read = `/cases/${(await shop.fileCase(kari.email)).id}/read`;
    const headers = { "content-type": type, authorization: `Bearer ${kari.session.accessToken}` };
    expect((await sendRaw(read, headers, "upTo=now")).body).toMatchObject({ code: "invalid_input", field: "body" });
    for (const path of [read, "/auth/sign-out"]) expect((await kari.post(path, undefined, headers)).status).toBe(204);
    expect((await kari.get("/me")).status).toBe(401);
  },
);

test("the longest message fits, even with every character escaped", async () => {
  const shop = await server.addShop();
  const { id } = await shop.fileCase("kari@example.com");
  const headers = { ...JSON_TYPE, authorization: `Bearer ${shop.apiKey}` };
  const body = `{"body":"${"\\ud83d\\ude00".repeat(5000)}"}`;
  expect((await sendRaw(`/shop/cases/${id}/messages`, headers, body)).status).toBe(201);
});

test("an unchanged list or case answers 304 to its ETag, and a changed one does not", async () => {
  const [kari, shop] = [await server.signIn(), await server.addShop()];
  const { id } = await shop.fileCase(kari.email);
  for (const path of ["/cases", `/cases/${id}`]) {
    const known = { "if-none-match": (await kari.get(path)).headers.get("etag") };
    expect((await kari.get(path, known)).status).toBe(304);
    await shop.reply(id, "Hei");
    expect((await kari.get(path, known)).status).toBe(200);
  }
});

describe("the request rate", () => {
  const limited = () => server.addInstance({ rules: { requestsPerMinute: 3 } });
  async function fourStatuses(call) {
    const statuses = [];
    for (let n = 0; n < 4; n++) statuses.push((await call(n)).status);
    return statuses;
  }

  test("is counted for each user and shop, and starts again after a minute", async () => {
    const instance = await limited();
    const [kari, ola] = [await server.signIn(), await server.signIn()].map(({ session }) =>
      instance.withToken(session.accessToken),
    );
    const shop = instance.withToken((await server.addShop()).apiKey);
    for (const call of [() => kari.get("/me"), () => ola.get("/cases"), () => shop.get("/shop/cases")]) {
      expect(await fourStatuses(call)).toEqual([200, 200, 200, 429]);
    }
    const { headers, body } = await kari.get("/me");
    expect(body).toMatchObject({ code: "rate_limited", retryAfterSeconds: Number(headers.get("retry-after")) });
    expect(headers.get(SERVER_MARK_HEADER)).toBe("1");

    const later = vi.spyOn(Date, "now").mockReturnValue(Date.now() + 60_000);
    onTestFinished(() => later.mockRestore());
    expect((await kari.get("/me")).status).toBe(200);
  });

  test("is counted by address for bad tokens and unknown paths, which does not shut out users or health", async () => {
    const instance = await limited();
    const from = (address) => ({ "x-forwarded-for": address });
    expect(await fourStatuses(() => instance.withToken(randomUUID()).get("/me"))).toEqual([401, 401, 401, 429]);
    expect(await fourStatuses((n) => instance.nobody.get("/x", from(`2001:db8::${n}`)))).toEqual([404, 404, 404, 429]);
    expect(await fourStatuses(() => instance.nobody.get("/health"))).toEqual([204, 204, 204, 204]);
    expect((await instance.withToken((await server.signIn()).session.accessToken).get("/me")).status).toBe(200);
  });
});

test("closing finishes a request in flight, and does not wait for its idle connection", async () => {
  const instance = await server.addInstance();
  const arrived = new Promise((resolve) => instance.server.server.once("request", resolve));
  const { outgoing, answer } = beginRequest(`${instance.url}/auth/code`, JSON_TYPE);
  await arrived;
  const forced = vi.spyOn(instance.server.server, "closeAllConnections");
  const closed = instance.server.close();
  await vi.waitUntil(() => !instance.server.server.listening);
  outgoing.end(nested(2));
  expect((await answer).status).toBe(200);
  await closed;
  expect(forced).not.toHaveBeenCalled();
});
