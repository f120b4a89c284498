import * as z from "zod/mini";
import { emailSchema } from "./email";
import { idSchema, timeSchema } from "./fields";
import { TEXT_LIMITS } from "./limits";
import { messageSchema } from "./messages";
import { attachmentSchema } from "./photos";
import { purchaseDateSchema } from "./purchaseDate";
import { shopSchema } from "./shops";
import { filledIn, oneLine, paragraphs } from "./text";

export const CASE_STATUSES = [
  "received",
  "in_progress",
  "awaiting_customer",
  "approved",
  "rejected",
  "closed",
] as const;
const statusSchema = z.enum(CASE_STATUSES);
export type CaseStatus = z.infer<typeof statusSchema>;

export const caseSchema = z.object({
  id: idSchema,
  shopId: idSchema,
  customerEmail: z.string(),
  reference: z.string(),
  title: z.string(),
  product: z.string(),
  purchaseDate: z.nullable(z.string()),
  description: z.string(),
  status: statusSchema,
  createdAt: timeSchema,
  updatedAt: timeSchema,
  lastReadAt: z.nullable(timeSchema),
});
export type Case = z.infer<typeof caseSchema>;

const statusEventSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  from: statusSchema,
  to: statusSchema,
  at: timeSchema,
  note: z.nullable(z.string()),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

const listedCaseSchema = z.extend(caseSchema, { unreadCount: z.int() });
export type ListedCase = z.infer<typeof listedCaseSchema>;

export const caseListSchema = z.object({ shops: z.array(z.extend(shopSchema, { cases: z.array(listedCaseSchema) })) });
export type CaseList = z.infer<typeof caseListSchema>;

/** One page of a shop's cases. The last page has no cursor. */
export const casePageSchema = z.object({ cases: z.array(caseSchema), cursor: z.nullable(z.string()) });
export type CasePage = z.infer<typeof casePageSchema>;

export const caseHistorySchema = z.extend(caseSchema, {
  shop: shopSchema,
  messages: z.array(messageSchema),
  statusEvents: z.array(statusEventSchema),
  attachments: z.array(attachmentSchema),
});
export type CaseHistory = z.infer<typeof caseHistorySchema>;

/** What the New case form asks for. */
export const complaintSchema = z.object({
  description: filledIn(paragraphs(TEXT_LIMITS.description)),
  product: z.nullish(oneLine(TEXT_LIMITS.product)),
  purchaseDate: z.nullish(purchaseDateSchema),
});
export type Complaint = z.infer<typeof complaintSchema>;

export const consumerCaseSchema = z.extend(complaintSchema, { id: z.optional(idSchema), shopId: idSchema });
export type ConsumerCase = z.infer<typeof consumerCaseSchema>;

/** A reference is a key, so each letter has one form in it. */
export const referenceSchema = oneLine(TEXT_LIMITS.reference).check(z.normalize("NFC"));

export const shopCaseSchema = z.extend(complaintSchema, {
  reference: filledIn(referenceSchema),
  customerEmail: emailSchema,
  title: filledIn(oneLine(TEXT_LIMITS.title)),
});
export type ShopCase = z.infer<typeof shopCaseSchema>;

export const statusChangeSchema = z.object({ status: statusSchema, note: z.nullish(paragraphs(TEXT_LIMITS.note)) });
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const readMarkSchema = z.object({ upTo: z.optional(z.iso.datetime({ offset: true })) });
