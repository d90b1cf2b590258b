import type { Api } from "../api.js";

/** Logs one line per request. It names the route, not the URL, which can hold a code or token. */
export function logRequests(api: Api): void {
  api.addHook("onResponse", (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      "Request completed",
    );
    done();
  });
}
