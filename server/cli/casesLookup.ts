import { caseHistorySchema, casePageSchema, idSchema, trimBlank, type Case } from "@complaint-tracker/contract";
import { chooseServer, clientOf, Refused, SHOP_KEY, type Client } from "./client";
import { typedShop } from "./typed";

export type ShopFlags = { url?: string; key?: string; shop?: string };
/** Only the demo's shops have a name here. */
export type ActingShop = { client: Client; name?: string };

/** The shop whose key is given, or else the demo's shops. */
export async function actingShops({ url, key, shop }: ShopFlags): Promise<ActingShop[]> {
  const server = await chooseServer(SHOP_KEY, { url, secret: key });
  if ("client" in server) {
    if (shop !== undefined) throw new Error("--shop is for the demo. With --key or SHOP_KEY, the key says which shop.");
    return [server];
  }
  const { demo } = server;
  const chosen = shop === undefined ? demo.shops : [typedShop(demo.shops, shop)];
  return chosen.map(({ name, apiKey }) => ({ name, client: clientOf(demo.url, apiKey, SHOP_KEY) }));
}

export function onlyShop<Shop extends ActingShop>(shops: Shop[]): Shop {
  const [shop, ...others] = shops;
  if (shop && others.length === 0) return shop;
  throw new Error(`Say which shop with --shop: ${shops.map(({ name }) => name).join(", ")}.`);
}

/** Tries the reference as typed, then in capitals, and then the id, since a reference may look like one. */
async function casesCalled(client: Client, typed: string): Promise<Case[]> {
  for (const reference of new Set([typed, typed.toUpperCase()])) {
    const { cases } = await client.json(casePageSchema, "GET", `/shop/cases?${new URLSearchParams({ reference })}`);
    if (cases.length > 0) return cases;
  }
  if (!idSchema.safeParse(typed).success) return [];
  try {
    return [await client.json(caseHistorySchema, "GET", `/shop/cases/${typed}`)];
  } catch (error) {
    if (error instanceof Refused && error.code === "not_found") return [];
    throw error;
  }
}

/** The case with this id or reference, and the client of the shop that has it. */
export async function openCase(
  typed: string,
  flags: ShopFlags,
): Promise<{ client: Client; path: string; found: Case }> {
  const matches = [];
  for (const shop of await actingShops(flags)) {
    const [found] = await casesCalled(shop.client, trimBlank(typed));
    if (found) matches.push({ ...shop, found, path: `/shop/cases/${found.id}` });
  }
  if (matches.length === 0) throw new Error(`No case has the id or reference "${typed}". "cases list" shows them.`);
  return onlyShop(matches);
}
