import type { Api } from "../api.js";

/** Gives each route the success status that its response schema declares, such as 201 or 204. */
export function applyDeclaredStatus(api: Api): void {
  api.addHook("preHandler", (request, reply, done) => {
    const [status] = Object.keys(request.routeOptions.schema?.response ?? {});
    if (status !== undefined) reply.status(Number(status));
    done();
  });
}
