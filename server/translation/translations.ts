import type { LanguageList, Translation } from "@complaint-tracker/contract";
import { and, eq } from "drizzle-orm";
import { found, lockCase, reachableBy } from "../cases/lookup";
import { cases, messages, translations } from "../db/schema/cases";
import type { Consumer } from "../http/access";
import { invalidField, Refusal } from "../http/refusal";
import type { Parts } from "../parts";
import { detectLanguage } from "./detection";

function engineFailed(cause: unknown): never {
  throw new Refusal("translation_unavailable", "The translation service did not answer. Try again.", {}, { cause });
}

export async function offeredLanguages({ translator }: Parts): Promise<LanguageList> {
  return { languages: translator ? await translator.languages().catch(engineFailed) : [] };
}

export async function translateMessage(
  consumer: Consumer,
  parts: Parts,
  messageId: string,
  target: string,
): Promise<Translation> {
  const { db, translator, now } = parts;
  const { caseId, body, language, cached } = found(
    await db
      .select({ caseId: cases.id, body: messages.body, language: messages.language, cached: translations.text })
      .from(messages)
      .innerJoin(cases, eq(cases.id, messages.caseId))
      .leftJoin(translations, and(eq(translations.messageId, messages.id), eq(translations.targetLanguage, target)))
      .where(and(eq(messages.id, messageId), reachableBy(consumer))),
  );
  if (!translator) throw new Refusal("translation_unavailable", "This server has no translation service.");
  // A message of photos alone reads the same in every language.
  if (body === "") return { text: body, detectedLanguage: target };
  const detectedLanguage = language ?? (await detectLanguage(body));
  if (detectedLanguage === target) return { text: body, detectedLanguage };
  if (cached !== null) return { text: cached, detectedLanguage };

  const { languages } = await offeredLanguages(parts);
  if (!languages.includes(target)) throw invalidField("target", "invalid_language");
  const text = await translator.translate(body, detectedLanguage, target).catch(engineFailed);
  await db.transaction(async (tx) => {
    // The shop may have erased the case while the engine worked.
    await lockCase(consumer, tx, caseId);
    await tx.update(messages).set({ language: detectedLanguage }).where(eq(messages.id, messageId));
    await tx
      .insert(translations)
      .values({ messageId, targetLanguage: target, text, createdAt: now() })
      .onConflictDoNothing();
  });
  return { text, detectedLanguage };
}
