import helmet from "helmet";

import type { Api } from "../api.js";

/**
 * Sets helmet's headers on every response; a page replaces the content security policy with its
 * own. The middleware is built once here, where @fastify/helmet would build it on each request.
 */
export function setSecurityHeaders(
  api: Api,
  { allowsBrowsers }: { allowsBrowsers: boolean },
): void {
  const applyHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    crossOriginResourcePolicy: { policy: allowsBrowsers ? "cross-origin" : "same-origin" },
  });
  api.addHook("onRequest", (request, reply, done) => {
    applyHeaders(request.raw, reply.raw, () => done());
  });
}
