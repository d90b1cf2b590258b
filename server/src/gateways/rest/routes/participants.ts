import type { Context } from "../../../usecases/context.js";
import { setTeamClosed, switchTeam } from "../../../usecases/participants/edit-own-team.js";
import { joinHunt, previewHunt } from "../../../usecases/participants/join-hunt.js";
import { leaveHunt } from "../../../usecases/participants/participant-status.js";
import {
  listHuntTeams,
  listJoinableTeams,
  listTeammates,
} from "../../../usecases/participants/read-teams.js";
import { createPage, HuntParams, NoContent, PageQuery } from "../../schemas/common.js";
import { HuntPreview } from "../../schemas/hunts.js";
import {
  JoinCodeParams,
  JoinHuntRequest,
  Participant,
  SearchQuery,
  SwitchTeamRequest,
  Team,
  TeamMember,
  UpdateTeamRequest,
} from "../../schemas/participants.js";
import type { Api } from "../api.js";

export function addParticipantRoutes(api: Api, context: Context): void {
  api.get(
    "/join-codes/:joinCode",
    {
      schema: {
        operationId: "previewHunt",
        params: JoinCodeParams,
        response: { 200: HuntPreview },
      },
    },
    ({ actor, params }) => previewHunt(context, actor, params.joinCode),
  );

  api.get(
    "/join-codes/:joinCode/teams",
    {
      schema: {
        operationId: "listJoinableTeams",
        params: JoinCodeParams,
        querystring: SearchQuery,
        response: { 200: createPage(Team) },
      },
    },
    ({ actor, params, query }) => listJoinableTeams(context, actor, params.joinCode, query),
  );

  api.post(
    "/participants",
    { schema: { operationId: "joinHunt", body: JoinHuntRequest, response: { 200: Participant } } },
    ({ actor, body }) => joinHunt(context, actor, body),
  );

  api.get(
    "/hunts/:huntId/teams",
    {
      schema: {
        operationId: "listTeams",
        params: HuntParams,
        querystring: SearchQuery,
        response: { 200: createPage(Team) },
      },
    },
    ({ actor, params, query }) => listHuntTeams(context, actor, params.huntId, query),
  );

  api.put(
    "/hunts/:huntId/team",
    {
      schema: {
        operationId: "switchTeam",
        params: HuntParams,
        body: SwitchTeamRequest,
        response: { 200: Participant },
      },
    },
    ({ actor, params, body }) => switchTeam(context, actor, params.huntId, body.teamName),
  );

  api.patch(
    "/hunts/:huntId/team",
    {
      schema: {
        operationId: "updateOwnTeam",
        params: HuntParams,
        body: UpdateTeamRequest,
        response: { 200: Team },
      },
    },
    ({ actor, params, body }) => setTeamClosed(context, actor, params.huntId, body.isClosed),
  );

  api.get(
    "/hunts/:huntId/team/members",
    {
      schema: {
        operationId: "listTeammates",
        params: HuntParams,
        querystring: PageQuery,
        response: { 200: createPage(TeamMember) },
      },
    },
    ({ actor, params, query }) => listTeammates(context, actor, params.huntId, query),
  );

  api.post(
    "/hunts/:huntId/leave",
    { schema: { operationId: "leaveHunt", params: HuntParams, response: { 204: NoContent } } },
    ({ actor, params }) => leaveHunt(context, actor, params.huntId),
  );
}
