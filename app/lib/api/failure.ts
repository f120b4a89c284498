import type { Problem } from "@complaint-tracker/contract";

/**
 * - `unreachable`: our server did not answer. No connection, no server, a proxy's error page or a Wi-Fi login page.
 * - `busy`: worth trying again later. Our 5xx, 408 or 429, a timeout, or a keychain that could not be read.
 * - `refused`: trying again will not help. Our other 4xx, or a proxy's 413.
 * - `signed_out`: the session has ended.
 * - `cancelled`: the caller's own signal stopped it.
 */
export type FailureKind = "unreachable" | "busy" | "refused" | "signed_out" | "cancelled";

type Particulars = { status?: number; problem?: Problem; retryAfterSeconds?: number };

/** Every rejection of the API client. It holds no token and no request body. */
export class RequestFailure extends Error {
  readonly kind: FailureKind;
  readonly status: number | undefined;
  readonly problem: Problem | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(kind: FailureKind, { status, problem, retryAfterSeconds }: Particulars = {}) {
    super(problem ? `${kind}: ${problem.code}` : kind);
    this.name = "RequestFailure";
    this.kind = kind;
    this.status = status;
    this.problem = problem;
    this.retryAfterSeconds = retryAfterSeconds ?? problem?.retryAfterSeconds;
  }
}

/** What a `catch` caught, as a failure. Anything that is not the client's own counts as worth another try. */
export function asFailure(error: unknown): RequestFailure {
  return error instanceof RequestFailure ? error : new RequestFailure("busy");
}
