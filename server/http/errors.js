import { Refusal, invalid } from "../refusal.js";

const DATABASE_AWAY =
  /^(ECONN|EPIPE|ETIMEDOUT|08|57P|53300|55000)|Connection terminated|timeout exceeded/;

const HTTP_ERRORS = { 413: "too_large", 415: "unsupported_type" };

function describeInvalid({ validation: [fault], validationContext }) {
  const path = [...fault.instancePath.split("/"), fault.params.missingProperty].filter(Boolean);
  const field = path.join(".") || `The ${validationContext}`;
  if (fault.keyword === "required") return `${field} is required.`;
  if (fault.keyword === "enum") {
    return `${field} must be one of: ${fault.params.allowedValues.join(", ")}.`;
  }
  return `${field} ${fault.message}.`;
}

/** What the caller is told about any error. */
export function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalid(describeInvalid(error));
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = HTTP_ERRORS[error.statusCode] ?? "invalid_request";
    return new Refusal(error.statusCode, code, `${error.message}.`);
  }
  if (DATABASE_AWAY.test(error.code ?? error.message)) {
    return new Refusal(503, "unavailable", "The server can't reach its database. Try again soon.");
  }
  return new Refusal(500, "server_error", "The server failed. Try again soon.");
}

export function answerError(error, request, reply) {
  const { status, body } = refusalFor(error);
  // pg's errors carry the failing row's values, so only the stack is logged.
  if (status >= 500) request.log.error({ code: error.code, stack: error.stack }, "request failed");
  if (body.retryAfter) reply.header("retry-after", body.retryAfter);
  return reply.code(status).send(body);
}

export function answerUnknownRoute() {
  throw new Refusal(404, "not_found", "There is nothing at this address.");
}
