import type { Context } from "../../../usecases/context.js";
import { getLeaderboard } from "../../../usecases/scores/read-leaderboard.js";
import { getProgress } from "../../../usecases/scores/read-progress.js";
import { HuntParams, PageQuery } from "../../schemas/common.js";
import { Progress } from "../../schemas/completions.js";
import { Leaderboard } from "../../schemas/leaderboard.js";
import type { Api } from "../api.js";

export function addScoreRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/progress",
    { schema: { operationId: "getProgress", params: HuntParams, response: { 200: Progress } } },
    ({ actor, params }) => getProgress(context, actor, params.huntId),
  );

  api.get(
    "/hunts/:huntId/leaderboard",
    {
      schema: {
        operationId: "getLeaderboard",
        params: HuntParams,
        querystring: PageQuery,
        response: { 200: Leaderboard },
      },
    },
    ({ actor, params, query }) => getLeaderboard(context, actor, params.huntId, query),
  );
}
