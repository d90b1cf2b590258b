import { listAuditLog } from "../../../usecases/audit/read-audit-log.js";
import type { Context } from "../../../usecases/context.js";
import { createPage, HuntParams, PageQuery } from "../../schemas/common.js";
import { AuditEntry } from "../../schemas/review.js";
import type { Api } from "../api.js";

export function addAuditRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/audit-log",
    {
      schema: {
        operationId: "listAuditLog",
        params: HuntParams,
        querystring: PageQuery,
        response: { 200: createPage(AuditEntry) },
      },
    },
    ({ actor, params, query }) => listAuditLog(context, actor, params.huntId, query),
  );
}
