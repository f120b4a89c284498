import type { CaseHistory, CaseList } from "@complaint-tracker/contract";
import type { AxiosInstance } from "axios";
import { asFailure } from "@/lib/api/failure";

export async function readCaseList(http: AxiosInstance, signal: AbortSignal): Promise<CaseList> {
  return (await http.get<CaseList>("/cases", { signal })).data;
}

/** Null when the shop has deleted the case, or it is someone else's. */
export async function readHistory(
  http: AxiosInstance,
  caseId: string,
  signal: AbortSignal,
): Promise<CaseHistory | null> {
  try {
    return (await http.get<CaseHistory>(`/cases/${caseId}`, { signal })).data;
  } catch (error) {
    if (asFailure(error).problem?.code === "not_found") return null;
    throw error;
  }
}

export async function saveReadMark(http: AxiosInstance, caseId: string, upTo: string): Promise<void> {
  await http.post(`/cases/${caseId}/read`, { upTo });
}
