import * as z from "zod/mini";
import { emailSchema } from "./email";
import { timeSchema, uiLanguageSchema } from "./fields";
import { CODE_LIMITS } from "./limits";

export const codeSchema = z.string().check(
  z.overwrite((typed) => typed.replace(/[\s-]/g, "")),
  z.regex(new RegExp(`^\\d{${CODE_LIMITS.digits}}$`), "invalid_code"),
);

export const codeRequestSchema = z.object({ email: emailSchema, language: z.optional(uiLanguageSchema) });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeSentSchema = z.object({ expiresInSeconds: z.int(), resendInSeconds: z.int() });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const codeGuessSchema = z.extend(codeRequestSchema, { code: codeSchema });
export type CodeGuess = z.infer<typeof codeGuessSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string() });

export const sessionSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), expiresAt: timeSchema });
export type Session = z.infer<typeof sessionSchema>;
