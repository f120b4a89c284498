import { STATUS_CODES } from "node:http";
import { PROBLEM_STATUS, type InputFault, type Problem, type ProblemCode } from "@complaint-tracker/contract";

type Particulars = Omit<Problem, "title" | "status" | "code" | "detail">;

/** Thrown anywhere in a request to answer with a problem document. Its detail never holds what a person typed. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, detail: string, particulars: Particulars = {}, options?: ErrorOptions) {
    super(detail, options);
    const status = PROBLEM_STATUS[code];
    this.problem = { title: STATUS_CODES[status] ?? code, status, code, detail, ...particulars };
  }
}

const FAULT_WORDS: Record<InputFault, string> = {
  required: "is required",
  too_long: "is too long",
  control_character: "holds a control character or a broken Unicode character",
  invalid_email: "is not an email address",
  invalid_code: "must be six digits",
  invalid_date: "must be a real date, written YYYY-MM-DD",
  future_date: "is in the future",
  invalid_org_number: "must be nine digits that end in the right check digit",
  invalid_language: "is not a known language code",
  too_many_photos: "names more than ten photos",
  repeated_photo: "names a photo twice",
};

export function invalidField(field: string, reason: InputFault): Refusal {
  return new Refusal("invalid_input", `${field} ${FAULT_WORDS[reason]}.`, { field, reason });
}

/** Also the answer for whatever belongs to someone else. */
export function notFound(): Refusal {
  return new Refusal("not_found", "There is no such thing.");
}

export function idConflict(): Refusal {
  return new Refusal("id_conflict", "That id is already in use.", { field: "id" });
}

/** For a failure of the database, the storage or the disk, which is worth trying again. */
export function unavailable(cause: unknown): Refusal {
  return new Refusal("unavailable", "The server cannot do this just now. Try again.", {}, { cause });
}
