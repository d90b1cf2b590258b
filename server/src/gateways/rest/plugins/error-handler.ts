import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { DomainError, ERROR_STATUSES, RateLimitError } from "../../../domain/errors.js";
import { isConnectionError } from "../../../repositories/connection-errors.js";

const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

function toDomainError(error: FastifyError | DomainError): DomainError {
  if (error instanceof DomainError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new DomainError("request_too_large", error.message);
  if (statusCode < 500) return new DomainError("invalid_request", error.message);
  if (isConnectionError(error)) {
    return new DomainError("service_unavailable", "The database or storage is unavailable or busy");
  }
  return new DomainError("internal_error", "The server failed to handle the request");
}

/** Answers every failure as `{code, message}`. */
export function handleError(
  error: FastifyError | DomainError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = toDomainError(error);
  const status = ERROR_STATUSES[code];
  if (code === "service_unavailable") {
    request.log.warn({ err: error }, "Request refused");
    reply.header("retry-after", UNAVAILABLE_RETRY_AFTER_SECONDS);
  } else if (status >= 500) {
    request.log.error({ err: error }, "Request failed");
  }
  if (error instanceof RateLimitError) reply.header("retry-after", error.retryAfterSeconds);
  reply.status(status).type("application/json").send({ code, message });
}

export function handleUnknownRoute(request: FastifyRequest, reply: FastifyReply): void {
  handleError(new DomainError("not_found", "No route matches the method and path"), request, reply);
}
