import type { Context } from "../../../usecases/context.js";
import { setDisqualified } from "../../../usecases/roster/disqualify.js";
import {
  movePlayer,
  renamePlayer,
  setPlayerRemoved,
} from "../../../usecases/roster/edit-players.js";
import { deleteTeam, prepareTeam, renameTeam } from "../../../usecases/roster/edit-teams.js";
import { editJoiningRules, replaceJoinCode } from "../../../usecases/roster/joining-rules.js";
import { listHuntPlayers, listRosterTeams } from "../../../usecases/roster/read-roster.js";
import { createPage, HuntParams, NoContent } from "../../schemas/common.js";
import { Hunt } from "../../schemas/hunts.js";
import { SearchQuery } from "../../schemas/participants.js";
import {
  CompetitorParams,
  DisqualificationRequest,
  JoiningRulesRequest,
  MovePlayerRequest,
  ParticipantParams,
  RemovalRequest,
  RenamePlayerRequest,
  RosterPlayer,
  RosterQuery,
  RosterTeam,
  TeamNameRequest,
  TeamParams,
} from "../../schemas/roster.js";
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

  api.put(
    "/hunts/:huntId/participants/:participantId/name",
    {
      schema: {
        operationId: "renamePlayer",
        params: ParticipantParams,
        body: RenamePlayerRequest,
        response: { 204: NoContent },
      },
    },
    ({ actor, params, body }) => renamePlayer(context, actor, params, body.displayName),
  );

  api.put(
    "/hunts/:huntId/participants/:participantId/team",
    {
      schema: {
        operationId: "movePlayer",
        params: ParticipantParams,
        body: MovePlayerRequest,
        response: { 204: NoContent },
      },
    },
    ({ actor, params, body }) => movePlayer(context, actor, params, body.teamId),
  );

  api.put(
    "/hunts/:huntId/participants/:participantId/removal",
    {
      schema: {
        operationId: "setPlayerRemoved",
        params: ParticipantParams,
        body: RemovalRequest,
        response: { 204: NoContent },
      },
    },
    ({ actor, params, body }) => setPlayerRemoved(context, actor, params, body),
  );

  api.put(
    "/hunts/:huntId/competitors/:competitorId/disqualification",
    {
      schema: {
        operationId: "setDisqualified",
        params: CompetitorParams,
        body: DisqualificationRequest,
        response: { 204: NoContent },
      },
    },
    ({ actor, params, body }) => setDisqualified(context, actor, params, body),
  );

  api.get(
    "/hunts/:huntId/roster-teams",
    {
      schema: {
        operationId: "listRosterTeams",
        params: HuntParams,
        querystring: SearchQuery,
        response: { 200: createPage(RosterTeam) },
      },
    },
    ({ actor, params, query }) => listRosterTeams(context, actor, params.huntId, query),
  );

  api.post(
    "/hunts/:huntId/teams",
    {
      schema: {
        operationId: "prepareTeam",
        params: HuntParams,
        body: TeamNameRequest,
        response: { 204: NoContent },
      },
    },
    ({ actor, params, body }) => prepareTeam(context, actor, params.huntId, body.teamName),
  );

  api.put(
    "/hunts/:huntId/teams/:teamId/name",
    {
      schema: {
        operationId: "renameTeam",
        params: TeamParams,
        body: TeamNameRequest,
        response: { 204: NoContent },
      },
    },
    ({ actor, params, body }) => renameTeam(context, actor, params, body.teamName),
  );

  api.delete(
    "/hunts/:huntId/teams/:teamId",
    { schema: { operationId: "deleteTeam", params: TeamParams, response: { 204: NoContent } } },
    ({ actor, params }) => deleteTeam(context, actor, params),
  );

  api.patch(
    "/hunts/:huntId/joining-rules",
    {
      schema: {
        operationId: "updateJoiningRules",
        params: HuntParams,
        body: JoiningRulesRequest,
        response: { 200: Hunt },
      },
    },
    ({ actor, params, body }) => editJoiningRules(context, actor, params.huntId, body),
  );

  api.post(
    "/hunts/:huntId/replace-join-code",
    { schema: { operationId: "replaceJoinCode", params: HuntParams, response: { 200: Hunt } } },
    ({ actor, params }) => replaceJoinCode(context, actor, params.huntId),
  );
}
