import type { TFunction } from "i18next";
import { asFailure } from "@/lib/api/failure";

export function failureText(t: TFunction, error: unknown): string {
  return t(asFailure(error).kind === "unreachable" ? "common.needsConnection" : "common.wentWrong");
}
