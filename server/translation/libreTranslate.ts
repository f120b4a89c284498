import * as z from "zod/mini";
import type { Translator } from "./translator";

/** In milliseconds. An engine on a CPU needs seconds for a long message. */
const TIME_LIMITS = { languages: 5000, translate: 25_000 };

const languagesAnswer = z.array(z.object({ code: z.string() }));
const translateAnswer = z.object({
  translatedText: z.string().check(
    z.minLength(1),
    z.refine((text) => !text.includes("\0")),
  ),
});

/** A client of a LibreTranslate server. Its errors hold none of the engine's words, which may quote a message. */
export function libreTranslator(url: string, apiKey?: string, timeLimits = TIME_LIMITS): Translator {
  async function ask<Answer>(
    path: keyof typeof TIME_LIMITS,
    answer: z.ZodMiniType<Answer>,
    init?: RequestInit,
  ): Promise<Answer> {
    const response = await fetch(`${url.replace(/\/+$/, "")}/${path}`, {
      ...init,
      // A redirect could carry a message out of the EU/EEA.
      redirect: "error",
      signal: AbortSignal.timeout(timeLimits[path]),
    });
    const parsed = answer.safeParse(await response.json().catch(() => null));
    if (!response.ok || !parsed.success) {
      throw new Error(`LibreTranslate gave no usable answer to /${path} (status ${response.status}).`);
    }
    return parsed.data;
  }

  return {
    languages: async () => (await ask("languages", languagesAnswer)).map(({ code }) => code),
    translate: async (q, source, target) => {
      const { translatedText } = await ask("translate", translateAnswer, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify({ q, source, target, format: "text", api_key: apiKey }),
      });
      return translatedText;
    },
  };
}
