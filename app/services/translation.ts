import type { LanguageList, Translation } from "@complaint-tracker/contract";
import type { AxiosInstance } from "axios";

export async function readLanguages(http: AxiosInstance): Promise<string[]> {
  return (await http.get<LanguageList>("/translation/languages")).data.languages;
}

export async function translateMessage(http: AxiosInstance, messageId: string, target: string): Promise<Translation> {
  return (await http.post<Translation>(`/messages/${messageId}/translate`, { target })).data;
}
