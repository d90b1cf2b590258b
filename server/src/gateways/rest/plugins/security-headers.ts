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
    // These concern only obsolete browsers and plug-ins, and each header costs time on every request.
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
    crossOriginResourcePolicy: { policy: allowsBrowsers ? "cross-origin" : "same-origin" },
  });
  api.addHook("onRequest", (request, reply, done) => {
    applyHeaders(request.raw, reply.raw, () => done());
  });
}
