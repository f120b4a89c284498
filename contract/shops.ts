import * as z from "zod/mini";
import { idSchema } from "./fields";
import { TEXT_LIMITS } from "./limits";
import { filledIn, oneLine } from "./text";

const CHECK_WEIGHTS = [3, 2, 7, 6, 5, 4, 3, 2, 1];

function passesCheckDigit(digits: string): boolean {
  const sum = CHECK_WEIGHTS.reduce((total, weight, index) => total + weight * Number(digits[index]), 0);
  return /^\d{9}$/.test(digits) && sum % 11 === 0;
}

const orgNumberSchema = z.string().check(
  z.overwrite((typed) => typed.replace(/\s/g, "")),
  z.refine(passesCheckDigit, "invalid_org_number"),
);

export const shopSchema = z.object({
  id: idSchema,
  name: z.string(),
  orgNumber: z.string(),
  supportsNewCases: z.boolean(),
});
export type Shop = z.infer<typeof shopSchema>;

export const newShopSchema = z.object({
  name: filledIn(oneLine(TEXT_LIMITS.shopName)),
  orgNumber: orgNumberSchema,
  supportsNewCases: z.boolean(),
});
export type NewShop = z.infer<typeof newShopSchema>;

export const shopWithKeySchema = z.object({ shop: shopSchema, apiKey: z.string() });
export type ShopWithKey = z.infer<typeof shopWithKeySchema>;
