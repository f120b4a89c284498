import * as z from "zod/mini";
import { idSchema, timeSchema } from "./fields";
import { PHOTO_LIMITS, TEXT_LIMITS } from "./limits";
import { paragraphs } from "./text";

export const AUTHORS = ["customer", "shop"] as const;
export type Author = (typeof AUTHORS)[number];

export const messageSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  author: z.enum(AUTHORS),
  body: z.string(),
  language: z.nullable(z.string()),
  createdAt: timeSchema,
  attachmentIds: z.array(idSchema),
});
export type Message = z.infer<typeof messageSchema>;

export const messageTextSchema = paragraphs(TEXT_LIMITS.message);

const content = {
  body: z._default(messageTextSchema, ""),
  attachmentIds: z._default(
    z.array(idSchema).check(
      z.maxLength(PHOTO_LIMITS.perMessage, "too_many_photos"),
      z.refine((ids) => new Set(ids).size === ids.length, "repeated_photo"),
    ),
    () => [],
  ),
};

const hasTextOrPhoto = z.refine<{ body: string; attachmentIds: string[] }>(
  ({ body, attachmentIds }) => body !== "" || attachmentIds.length > 0,
  { error: "required", path: ["body"] },
);

export const consumerMessageSchema = z.object({ id: idSchema, ...content }).check(hasTextOrPhoto);
export type ConsumerMessage = z.infer<typeof consumerMessageSchema>;

export const shopMessageSchema = z
  .object({ id: z.optional(idSchema), ...content, author: z._default(z.enum(AUTHORS), "shop") })
  .check(hasTextOrPhoto);
export type ShopMessage = z.infer<typeof shopMessageSchema>;
