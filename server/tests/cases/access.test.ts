import { randomUUID } from "node:crypto";
import { subscribe } from "node:diagnostics_channel";
import { freshOrgNumber, succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { expect, test } from "vitest";
import { startCaseServer, tinyPhoto } from "./scene";

const registered = new Set();
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) => {
    for (const verb of [method].flat()) registered.add(`${verb === "HEAD" ? "GET" : verb} ${url}`);
  }),
);
const server = await startCaseServer();

function upload() {
  const form = new FormData();
  form.set("file", new Blob([tinyPhoto]), "photo.jpg");
  return form;
}
const message = () => ({ id: randomUUID(), body: "Hei" });

/** Every route: who may call it, whose id it takes, and a body that is valid. */
const ROUTES = {
  "GET /health": { caller: "anyone" },
  "GET /about": { caller: "anyone" },
  "GET /openapi.json": { caller: "anyone" },
  "POST /auth/code": { caller: "anyone", body: ({ kari }) => ({ email: kari.email }) },
  "POST /auth/verify": { caller: "anyone", body: () => ({ email: "ola@example.com", code: "000000" }) },
  "POST /auth/refresh": { caller: "anyone", body: () => ({ refreshToken: "unknown" }) },
  "POST /auth/sign-out": { caller: "consumer" },
  "GET /me": { caller: "consumer" },
  "PATCH /me": { caller: "consumer", body: () => ({ notifyByEmail: false }) },
  "DELETE /me": { caller: "consumer" },
  "GET /cases": { caller: "consumer" },
  "POST /cases": { caller: "consumer", id: "shop", body: (_scene, shopId) => ({ shopId, description: "Feil" }) },
  "GET /cases/:id": { caller: "consumer", id: "case" },
  "POST /cases/:id/messages": { caller: "consumer", id: "case", body: message },
  "POST /cases/:id/read": { caller: "consumer", id: "case" },
  "POST /cases/:id/attachments": { caller: "consumer", id: "case", body: upload },
  "GET /attachments/:id": { caller: "consumer", id: "photo" },
  "GET /attachments/:id/thumbnail": { caller: "consumer", id: "photo" },
  "GET /translation/languages": { caller: "consumer" },
  "POST /messages/:id/translate": { caller: "consumer", id: "message", body: () => ({ target: "de" }) },
  "GET /shop/cases": { caller: "shop" },
  "POST /shop/cases": {
    caller: "shop",
    body: ({ filed }) => ({ ...filed, customerEmail: "ola@example.com", reference: "NY-1" }),
  },
  "GET /shop/cases/:id": { caller: "shop", id: "case" },
  "DELETE /shop/cases/:id": { caller: "shop", id: "case" },
  "POST /shop/cases/:id/messages": { caller: "shop", id: "case", body: message },
  "POST /shop/cases/:id/status": { caller: "shop", id: "case", body: () => ({ status: "closed" }) },
  "POST /shop/cases/:id/attachments": { caller: "shop", id: "case", body: upload },
  "GET /shop/attachments/:id": { caller: "shop", id: "photo" },
  "GET /shop/attachments/:id/thumbnail": { caller: "shop", id: "photo" },
  "GET /shop/events": { caller: "shop" },
  "GET /operator/shops": { caller: "operator" },
  "POST /operator/shops": {
    caller: "operator",
    body: () => ({ name: "Ny", orgNumber: freshOrgNumber(), supportsNewCases: true }),
  },
  "PATCH /operator/shops/:id": { caller: "operator", id: "shop", body: () => ({ name: "Ny" }) },
  "POST /operator/shops/:id/key": { caller: "operator", id: "shop" },
};

test("every route has a row here, and the OpenAPI description names the same routes and callers", async () => {
  expect([...registered].sort()).toEqual(Object.keys(ROUTES).sort());
  const { paths } = await succeeded(server.nobody.get("/openapi.json"));
  const described = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { security }]) => [
      `${method.toUpperCase()} ${path.replace("{id}", ":id")}`,
      Object.keys(security[0] ?? { anyone: [] })[0],
    ]),
  );
  expect(described.sort()).toEqual(
    Object.entries(ROUTES)
      .map(([route, { caller }]) => [route, caller])
      .sort(),
  );
});

test.each(Object.entries(ROUTES))("%s serves its own caller, and gives nobody else a thing", async (route, row) => {
  const [scene, strangers] = [await server.openCase(), await server.openCase()];
  const { kari, shop, filed, path, write } = scene;
  const photo = await succeeded(kari.upload(`${path}/attachments`, tinyPhoto));
  const sent = await succeeded(write("Hemmelig", { attachmentIds: [photo.id] }));
  const ownId = { case: filed.id, photo: photo.id, message: sent.id, shop: shop.id }[row.id];
  const [method, pattern] = route.split(" ");
  const callAs = (caller, id = ownId) => caller.call(method, pattern.replace(":id", id), row.body?.(scene, id));
  const ownRows = async () => (await server.storedRows()).filter((json) => json.match(`${shop.id}|${filed.id}`));
  const before = await ownRows();

  const others = [
    ["nobody", server.nobody],
    ["nobody", server.withToken(randomUUID())],
    ["nobody", server.withToken(kari.session.refreshToken)],
    ["shop", strangers.shop],
    ["consumer", strangers.kari],
    ...(row.caller === "operator" ? [] : [["operator", server.operator]]),
  ];
  for (const [kind, caller] of others) {
    const { status, body } = await callAs(caller);
    expect(JSON.stringify(body)).not.toMatch(new RegExp(`Hemmelig|${kari.email}|${filed.id}|${shop.id}`));
    if (row.caller === "anyone") expect(body.code).not.toBe("unauthenticated");
    else if (kind !== row.caller) expect([kind, status, body.code]).toEqual([kind, 401, "unauthenticated"]);
    else if (!row.id) expect(status).toBeLessThan(300);
    else expect([status, body]).toEqual([404, (await callAs(caller, randomUUID())).body]);
  }
  expect(await ownRows()).toEqual(before);
  expect((await kari.get("/me")).body.notifyByEmail).toBe(true);

  const owner = { consumer: kari, shop, operator: server.operator }[row.caller];
  if (pattern.includes(":id")) expect((await callAs(owner, "not-an-id")).status).toBe(404);
  if (owner) expect((await callAs(owner)).status).toBeLessThan(300);
});
