import type { FastifyRequest } from "fastify";

import type { Context } from "../../usecases/context.js";

/**
 * Returns `PUBLIC_URL`, or else the origin that the request names. The client chooses the latter,
 * so the result must only be sent back to that client, never stored or cached.
 */
export function getPublicOrigin({ publicOrigin }: Context, request: FastifyRequest): string {
  return publicOrigin ?? `${request.protocol}://${request.host}`;
}

export function buildInvitationUrl(origin: string, joinCode: string): string {
  return `${origin}/join/${joinCode}`;
}
