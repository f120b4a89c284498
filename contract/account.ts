import * as z from "zod/mini";
import { idSchema, languageCodeSchema, timeSchema, uiLanguageSchema } from "./fields";

const preferences = { uiLanguage: uiLanguageSchema, translateTo: languageCodeSchema, notifyByEmail: z.boolean() };

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  ...preferences,
  /** True once the user has picked `uiLanguage`. Only then does it override a device's own language. */
  languageChosen: z.boolean(),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

export const userChangeSchema = z.partial(z.object(preferences));
export type UserChange = z.infer<typeof userChangeSchema>;

export const aboutSchema = z.object({ supportEmail: z.string() });
export type About = z.infer<typeof aboutSchema>;
