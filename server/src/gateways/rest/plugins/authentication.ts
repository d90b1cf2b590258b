import type { FastifyRequest } from "fastify";

import { DomainError } from "../../../domain/errors.js";
import type { Actor, Context } from "../../../usecases/context.js";
import { authenticateToken } from "../../../usecases/sessions/authenticate.js";
import type { Api } from "../api.js";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on every route that requires authentication. */
    actor: Actor;
  }
}

export function readBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (token === undefined) {
    throw new DomainError("unauthenticated", "The Authorization header has no bearer token");
  }
  return token;
}

/** Requires a bearer token on every route, unless its schema opts out with `security: []`. */
export function requireAuthentication(api: Api, context: Context): void {
  api.decorateRequest("actor");
  api.addHook("onRequest", async (request) => {
    if (request.routeOptions.schema?.security?.length === 0) return;
    request.actor = await authenticateToken(context, readBearerToken(request), request.ip);
  });
}
