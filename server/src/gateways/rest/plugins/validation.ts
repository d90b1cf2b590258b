import { TypeBoxValidatorCompiler } from "@fastify/type-provider-typebox";
import type { FastifySchemaValidationError } from "fastify";

import { DomainError } from "../../../domain/errors.js";
import { OPTIONAL_TEXT_PATTERN, REQUIRED_TEXT_PATTERN } from "../../../domain/value-schemas.js";
import type { Api } from "../api.js";

const PATTERN_MESSAGES = new Map<unknown, string>([
  [OPTIONAL_TEXT_PATTERN, "must not contain NUL or lone surrogates"],
  [REQUIRED_TEXT_PATTERN, "must not be blank, or contain NUL or lone surrogates"],
]);

function formatValidationError([error]: FastifySchemaValidationError[], httpPart: string): Error {
  const message =
    error?.keyword === "boolean"
      ? "is not a known field"
      : (PATTERN_MESSAGES.get(error?.params.pattern) ?? error?.message ?? "is invalid");
  return new DomainError("invalid_request", `${httpPart}${error?.instancePath ?? ""} ${message}`);
}

function trimStrings(value: unknown): unknown {
  if (typeof value === "string") return value.trim();
  if (Array.isArray(value)) return value.map(trimStrings);
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, trimStrings(item)]));
}

/** Validates requests without type coercion in bodies, and trims the text of a valid body. */
export function configureValidation(api: Api): void {
  api.setValidatorCompiler(TypeBoxValidatorCompiler);
  api.setSchemaErrorFormatter(formatValidationError);
  api.addHook("preHandler", (request, _reply, done) => {
    if (request.routeOptions.schema?.body) request.body = trimStrings(request.body);
    done();
  });
}
