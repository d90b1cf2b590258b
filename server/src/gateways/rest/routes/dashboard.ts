import type { Context } from "../../../usecases/context.js";
import { getDashboard } from "../../../usecases/dashboard/read-dashboard.js";
import { HuntParams } from "../../schemas/common.js";
import { Dashboard } from "../../schemas/dashboard.js";
import type { Api } from "../api.js";

export function addDashboardRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/dashboard",
    { schema: { operationId: "getDashboard", params: HuntParams, response: { 200: Dashboard } } },
    ({ actor, params }) => getDashboard(context, actor, params.huntId),
  );
}
