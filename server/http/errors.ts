import { INPUT_FAULTS } from "@complaint-tracker/contract";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ANSWER_HEADERS } from "./headers";
import { notJson } from "./jsonBody";
import { REQUEST_LIMITS } from "./limits";
import { isOutage } from "./outage";
import { invalidField, notFound, Refusal, unavailable } from "./refusal";

function refusalOfInput(error: FastifyError): Refusal {
  if (error.validationContext === "params") return notFound();
  const [{ instancePath = "", message = "" } = {}] = error.validation ?? [];
  const field = instancePath.split("/")[1] || "body";
  const reason = INPUT_FAULTS.find((fault) => fault === message);
  return reason ? invalidField(field, reason) : new Refusal("invalid_input", `${field}: ${message}.`, { field });
}

function refusalOf(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return refusalOfInput(error);
  if (error.statusCode === 413) return new Refusal("too_large", `The body is over ${REQUEST_LIMITS.jsonBytes} bytes.`);
  if (error.statusCode && error.statusCode < 500) return notJson();
  if (isOutage(error)) return unavailable(error);
  return new Refusal("internal_error", "The server failed.", {}, { cause: error });
}

/** The one error handler: every failure leaves as a problem document. */
export function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { problem, cause } = refusalOf(error);
  if (problem.status >= 500) request.log.error({ err: cause, req: request }, problem.code);
  if (problem.retryAfterSeconds !== undefined) reply.header("retry-after", problem.retryAfterSeconds);
  void reply
    .status(problem.status)
    .headers(ANSWER_HEADERS)
    .type("application/problem+json")
    .send(JSON.stringify(problem));
}
