import type { Context } from "../../../usecases/context.js";
import { listHuntPlayers } from "../../../usecases/roster/read-roster.js";
import { createPage, HuntParams } from "../../schemas/common.js";
import { RosterPlayer, RosterQuery } from "../../schemas/roster.js";
import type { Api } from "../api.js";

export function addRosterRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/participants",
    {
      schema: {
        operationId: "listParticipants",
        params: HuntParams,
        querystring: RosterQuery,
        response: { 200: createPage(RosterPlayer) },
      },
    },
    ({ actor, params, query }) => listHuntPlayers(context, actor, params.huntId, query),
  );
}
