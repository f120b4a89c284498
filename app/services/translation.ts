import type { LanguageList, Translation } from "@complaint-tracker/contract";
import type { AxiosInstance } from "axios";

/** Longer than the server waits for its engine. */
const ENGINE_PATIENCE_MS = 35_000;

export async function readLanguages(http: AxiosInstance): Promise<string[]> {
  return (await http.get<LanguageList>("/translation/languages")).data.languages;
}

export async function translateMessage(http: AxiosInstance, messageId: string, target: string): Promise<Translation> {
  return (await http.post<Translation>(`/messages/${messageId}/translate`, { target }, { timeout: ENGINE_PATIENCE_MS }))
    .data;
}
