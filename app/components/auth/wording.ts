import { CODE_LIMITS } from "@complaint-tracker/contract";
import type { TFunction } from "i18next";
import { failureText } from "@/components/common/failureText";
import type { RequestFailure } from "@/lib/api/failure";

export function waitInWords(t: TFunction, seconds: number): string {
  return seconds > 60
    ? t("signIn.minutes", { count: Math.ceil(seconds / 60) })
    : t("signIn.seconds", { count: seconds });
}

/** `limit` is what a 429 means for the request that failed. */
export function failureInWords(
  t: TFunction,
  failure: RequestFailure,
  limit: "tooManyCodes" | "tooManyRequests",
): string {
  if (failure.problem?.code === "mail_unavailable") return t("signIn.mailUnavailable");
  if (failure.kind === "unreachable" || failure.status !== 429) return failureText(t, failure);
  return t(`signIn.${limit}`, { wait: waitInWords(t, failure.retryAfterSeconds ?? CODE_LIMITS.resendWaitSeconds) });
}
