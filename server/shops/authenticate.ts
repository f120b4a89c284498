import { eq, sql } from "drizzle-orm";
import { oncePerDatabase } from "../db/prepared";
import { shops } from "../db/schema/cases";
import type { ShopCaller } from "../http/access";
import { digestOf, sameSecret } from "../http/secrets";
import type { Parts } from "../parts";

const shopOfKey = oncePerDatabase((db) =>
  db
    .select({ id: shops.id })
    .from(shops)
    .where(eq(shops.keyHash, sql.placeholder("keyHash")))
    .prepare("shop_of_key"),
);

export async function authenticateShop({ db }: Parts, key: string): Promise<ShopCaller | null> {
  const [shop] = await shopOfKey(db).execute({ keyHash: digestOf(key) });
  return shop ? { kind: "shop", id: shop.id } : null;
}

export async function authenticateOperator({ rules }: Parts, token: string): Promise<{ kind: "operator" } | null> {
  return sameSecret(token, rules.operatorToken) ? { kind: "operator" } : null;
}
