import { eq } from "drizzle-orm";
import { shops } from "../db/schema/cases";
import type { ShopCaller } from "../http/access";
import { digestOf, sameSecret } from "../http/secrets";
import type { Parts } from "../parts";

export async function authenticateShop({ db }: Parts, key: string): Promise<ShopCaller | null> {
  const [shop] = await db
    .select({ id: shops.id })
    .from(shops)
    .where(eq(shops.keyHash, digestOf(key)));
  return shop ? { kind: "shop", id: shop.id } : null;
}

export async function authenticateOperator({ rules }: Parts, token: string): Promise<{ kind: "operator" } | null> {
  return sameSecret(token, rules.operatorToken) ? { kind: "operator" } : null;
}
