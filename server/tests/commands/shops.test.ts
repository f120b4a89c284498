import { STAND_IN_OPERATOR_TOKEN } from "@complaint-tracker/stand-in/constants";
import { freshEmail, freshOrgNumber } from "@complaint-tracker/stand-in/tests/apiDriver";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { saveDemoKeys } from "../../cli/demoKeys";
import { AWKWARD_TEXT, startCaseServer } from "../cases/scene";
import { cases, isolateCommands, shops } from "./run";

const server = await startCaseServer();
isolateCommands(() => ({ SERVER_URL: server.url, OPERATOR_TOKEN: STAND_IN_OPERATOR_TOKEN }));

const keyIn = (printed) => printed.split("\n").at(-1);
const statusWith = async (key) => (await server.withToken(key).get("/shop/cases")).status;
const stored = async (id) => (await server.operator.get("/operator/shops")).body.shops.find((shop) => shop.id === id);

test("add shows a key that works, and list shows the shop without it", async () => {
  expect(await shops("list")).toContain("No shops yet");
  const key = keyIn(await shops("add", AWKWARD_TEXT, "123", "456", "785", "--no-new-cases"));
  expect(await statusWith(key)).toBe(200);
  const listed = await shops("list");
  expect(listed.split("\n")[1].split(/ {2,}/).slice(1)).toEqual(["123456785", "no", AWKWARD_TEXT]);
  expect(listed).not.toContain(key);
});

test.each(["$1 $2 $3", "$1\u00a0$2\u00a0$3\r", "NO $1 $2 $3 MVA", "no$1$2$3mva", "\u200b$1.$2.$3"])(
  "an organisation number written as %j adds a shop and finds it",
  async (form) => {
    const orgNumber = freshOrgNumber();
    const typed = orgNumber.replace(/(...)(...)(...)/, form);
    const { shop } = JSON.parse(await shops("add", "Ny", typed, "--json"));
    await shops("update", typed, "--name", "Funnet");
    expect(await stored(shop.id)).toEqual({ id: shop.id, name: "Funnet", orgNumber, supportsNewCases: true });
  },
);

test("update changes only what is given, in the shop that an id, a name or part of one points to", async () => {
  const [{ id }, longer] = [await server.addShop({ name: "Åsen" }), await server.addShop({ name: "Åsen Rør AS" })];
  const orgNumber = freshOrgNumber();
  await shops("update", "a\u030asen", "--no-new-cases");
  await shops("update", id.toUpperCase(), "--org-number", orgNumber);
  expect(await stored(id)).toEqual({ id, name: "Åsen", orgNumber, supportsNewCases: false });
  await shops("update", " ÅSEN ", "--new-cases");
  await shops("update", "rør", "--name", "Åsen VVS");
  expect([await stored(id), await stored(longer.id)]).toMatchObject([{ supportsNewCases: true }, { name: "Åsen VVS" }]);
});

test("rotate-key shows a new key and ends the old", async () => {
  const shop = await server.addShop();
  const key = keyIn(await shops("rotate-key", shop.orgNumber));
  expect([await statusWith(shop.apiKey), await statusWith(key)]).toEqual([401, 200]);
});

test.each([
  ["right check digit", ["add", "Ny", "123456789"]],
  ["goes in quotes", ["add", "Ny", "Butikk", "123456750"]],
  ["already registered", ["add", "Ny", "TAKEN"]],
  ["name is required", ["add", " ", "123456750"]],
  ["as UTF-8", ["add", "R\uFFFDr", "123456750"]],
  ["Say what to change", ["update", "TAKEN"]],
  ["matches several shops", ["rotate-key", "Tvilling"]],
  ["No shop matches", ["rotate-key", " "]],
  ["does not accept the key", ["list", "--token", "wrong"]],
])("a mistake is named (%s), and nothing is stored", async (words, args) => {
  const [{ orgNumber }] = await Promise.all(["Tvilling 1", "Tvilling 2"].map((name) => server.addShop({ name })));
  const before = await server.storedRows();
  await expect(shops(...args.map((arg) => arg.replace("TAKEN", orgNumber)))).rejects.toThrow(words);
  expect(await server.storedRows()).toEqual(before);
});

describe("against the demo, with no key typed", () => {
  beforeEach(async () => {
    for (const name of ["SERVER_URL", "OPERATOR_TOKEN"]) vi.stubEnv(name, "");
    await saveDemoKeys({ url: server.url, operatorToken: STAND_IN_OPERATOR_TOKEN, shops: [] });
  });

  test("cases follows the shops that are added, renamed and given new keys", async () => {
    for (const name of ["Demo Nord", "Demo Sør"]) await shops("add", name, freshOrgNumber());
    const filing = ["file", "--email", freshEmail(), "--reference", "D-1", "--title", "TV", "--description", "Feil"];
    await expect(cases(...filing)).rejects.toThrow("Say which shop with --shop: Demo Nord, Demo Sør");
    await cases(...filing, "--shop", "sør");
    await shops("rotate-key", "Demo Sør");
    await shops("update", "Demo Sør", "--name", "Demo Vest");
    await cases("status", "D-1", "godkjent");
    expect(await cases("list")).toMatch(/D-1 +Demo Vest +approved/);
    await cases(...filing, "--shop", "nord");
    await expect(cases("reply", "D-1", "Hei")).rejects.toThrow("Say which shop");
  });

  test("its keys go to no address that is typed", async () => {
    await expect(shops("list", "--url", server.url)).rejects.toThrow(/Give --token .* secrets\.json/);
    await expect(cases("list", "--url", server.url)).rejects.toThrow("Give --key");
  });
});
