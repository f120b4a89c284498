import { randomUUID } from "node:crypto";
import type { NewShop, Shop, ShopChange, ShopList, ShopWithKey } from "@complaint-tracker/contract";
import { eq } from "drizzle-orm";
import { found } from "../cases/lookup";
import { shopColumns } from "../cases/views";
import { shops } from "../db/schema/cases";
import { Refusal } from "../http/refusal";
import { digestOf, randomToken } from "../http/secrets";
import type { Parts } from "../parts";

const UNIQUE_VIOLATION = "23505";

/** The prefix tells a shop's key from other secrets, and keeps a key from starting with a dash on a command line. */
function randomShopKey(): string {
  return `shop_${randomToken()}`;
}

function refuseTakenOrgNumber(error: Error & { cause?: { code?: string } }): never {
  if (error.cause?.code !== UNIQUE_VIOLATION) throw error;
  throw new Refusal("id_conflict", "A shop with that organisation number is already registered.", {
    field: "orgNumber",
  });
}

export async function registerShop({ db }: Parts, input: NewShop): Promise<ShopWithKey> {
  const shop = { id: randomUUID(), ...input };
  const apiKey = randomShopKey();
  await db
    .insert(shops)
    .values({ ...shop, keyHash: digestOf(apiKey) })
    .catch(refuseTakenOrgNumber);
  return { shop, apiKey };
}

export async function listShops({ db }: Parts): Promise<ShopList> {
  return { shops: await db.select(shopColumns).from(shops).orderBy(shops.name, shops.id) };
}

export async function changeShop({ db }: Parts, id: string, change: ShopChange): Promise<Shop> {
  // Setting the id to itself lets an empty change be a valid statement.
  const update = db
    .update(shops)
    .set({ ...change, id })
    .where(eq(shops.id, id));
  return found(await update.returning(shopColumns).catch(refuseTakenOrgNumber));
}

export async function replaceShopKey({ db }: Parts, id: string): Promise<ShopWithKey> {
  const apiKey = randomShopKey();
  const update = db
    .update(shops)
    .set({ keyHash: digestOf(apiKey) })
    .where(eq(shops.id, id));
  return { shop: found(await update.returning(shopColumns)), apiKey };
}
