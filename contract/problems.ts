import * as z from "zod/mini";

/** Every error code of the API, with its HTTP status. */
export const PROBLEM_STATUS = {
  invalid_input: 400,
  unauthenticated: 401,
  wrong_code: 401,
  code_expired: 401,
  session_expired: 401,
  session_revoked: 401,
  new_cases_unsupported: 403,
  not_found: 404,
  request_timeout: 408,
  id_conflict: 409,
  case_closed: 409,
  too_many_staged: 409,
  too_large: 413,
  unsupported_image: 415,
  unknown_attachment: 422,
  code_locked: 423,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
  mail_unavailable: 503,
  translation_unavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

/** Why a field was refused. The schemas use these as their messages, and each side words them. */
export const INPUT_FAULTS = [
  "required",
  "too_long",
  "control_character",
  "invalid_email",
  "invalid_code",
  "invalid_date",
  "future_date",
  "invalid_org_number",
  "invalid_language",
  "too_many_photos",
  "repeated_photo",
] as const;
export type InputFault = (typeof INPUT_FAULTS)[number];

/** An RFC 9457 problem document. */
export const problemSchema = z.object({
  title: z.string(),
  status: z.int(),
  code: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
  detail: z.string(),
  field: z.optional(z.string()),
  reason: z.optional(z.enum(INPUT_FAULTS)),
  attemptsLeft: z.optional(z.int()),
  retryAfterSeconds: z.optional(z.int()),
  attachmentIds: z.optional(z.array(z.string())),
});
export type Problem = z.infer<typeof problemSchema>;

/** A header on every answer of our server. An answer without it came from a proxy or a Wi-Fi login page. */
export const SERVER_MARK_HEADER = "complaint-tracker";
