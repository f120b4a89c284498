import * as z from "zod/mini";
import { idSchema, timeSchema } from "./fields";
import { TEXT_LIMITS } from "./limits";
import { filledIn, oneLine, trimBlank } from "./text";

const CHECK_WEIGHTS = [3, 2, 7, 6, 5, 4, 3, 2, 1];

function passesCheckDigit(digits: string): boolean {
  const sum = CHECK_WEIGHTS.reduce((total, weight, index) => total + weight * Number(digits[index]), 0);
  return /^\d{9}$/.test(digits) && sum % 11 === 0;
}

/** Invoices write it as NO 123 456 785 MVA. */
export const orgNumberSchema = z.string().check(
  z.overwrite((typed) => trimBlank(typed).replace(/^NO|MVA$|[\s.]/gi, "")),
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

export const shopChangeSchema = z.partial(newShopSchema);
export type ShopChange = z.infer<typeof shopChangeSchema>;

export const shopListSchema = z.object({ shops: z.array(shopSchema) });
export type ShopList = z.infer<typeof shopListSchema>;

export const shopWithKeySchema = z.object({ shop: shopSchema, apiKey: z.string() });
export type ShopWithKey = z.infer<typeof shopWithKeySchema>;

export const SHOP_EVENT_TYPES = ["case.created", "message.created"] as const;

export const eventPageSchema = z.object({
  events: z.array(
    z.object({ type: z.enum(SHOP_EVENT_TYPES), caseId: idSchema, messageId: z.optional(idSchema), at: timeSchema }),
  ),
  cursor: z.string(),
});
export type EventPage = z.infer<typeof eventPageSchema>;
