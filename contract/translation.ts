import * as z from "zod/mini";
import { languageCodeSchema } from "./fields";

export const translationRequestSchema = z.object({ target: languageCodeSchema });

export const translationSchema = z.object({ text: z.string(), detectedLanguage: z.string() });
export type Translation = z.infer<typeof translationSchema>;

export const languageListSchema = z.object({ languages: z.array(z.string()) });
export type LanguageList = z.infer<typeof languageListSchema>;
