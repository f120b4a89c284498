import * as z from "zod/mini";
import { idSchema } from "./fields";
import { PHOTO_LIMITS } from "./limits";

export const attachmentSchema = z.object({
  id: idSchema,
  caseId: idSchema,
  messageId: z.nullable(idSchema),
  objectKey: z.string(),
  mimeType: z.literal("image/jpeg"),
  bytes: z.int(),
  width: z.int(),
  height: z.int(),
  uploadState: z.literal("uploaded"),
});
export type Attachment = z.infer<typeof attachmentSchema>;

export type PixelSize = { width: number; height: number };

/** The size at which an upright photo is sent and stored: never enlarged. */
export function fittedSize({ width, height }: PixelSize, longSide: number = PHOTO_LIMITS.longSide): PixelSize {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
