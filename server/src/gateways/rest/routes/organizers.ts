import type { Context } from "../../../usecases/context.js";
import {
  acceptInvitation,
  createInvitation,
  listInvitations,
  revokeInvitation,
} from "../../../usecases/organizers/invitations.js";
import {
  listHuntOrganizers,
  removeOrganizer,
  transferHunt,
} from "../../../usecases/organizers/organizers.js";
import { createPage, HuntParams, NoContent } from "../../schemas/common.js";
import { Hunt } from "../../schemas/hunts.js";
import {
  AcceptInvitationRequest,
  InvitationParams,
  NewOrganizerInvitation,
  Organizer,
  OrganizerInvitation,
  OrganizerParams,
  TransferHuntRequest,
} from "../../schemas/organizers.js";
import type { Api } from "../api.js";

export function addOrganizerRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/organizers",
    {
      schema: {
        operationId: "listOrganizers",
        params: HuntParams,
        response: { 200: createPage(Organizer) },
      },
    },
    ({ actor, params }) => listHuntOrganizers(context, actor, params.huntId),
  );

  api.delete(
    "/hunts/:huntId/organizers/:userId",
    {
      schema: {
        operationId: "removeOrganizer",
        params: OrganizerParams,
        response: { 204: NoContent },
      },
    },
    ({ actor, params }) => removeOrganizer(context, actor, params),
  );

  api.post(
    "/hunts/:huntId/transfer",
    {
      schema: {
        operationId: "transferHunt",
        params: HuntParams,
        body: TransferHuntRequest,
        response: { 200: Hunt },
      },
    },
    ({ actor, params, body }) => transferHunt(context, actor, params.huntId, body.ownerId),
  );

  api.get(
    "/hunts/:huntId/organizer-invitations",
    {
      schema: {
        operationId: "listOrganizerInvitations",
        params: HuntParams,
        response: { 200: createPage(OrganizerInvitation) },
      },
    },
    ({ actor, params }) => listInvitations(context, actor, params.huntId),
  );

  api.post(
    "/hunts/:huntId/organizer-invitations",
    {
      schema: {
        operationId: "createOrganizerInvitation",
        params: HuntParams,
        response: { 201: NewOrganizerInvitation },
      },
    },
    ({ actor, params }) => createInvitation(context, actor, params.huntId),
  );

  api.delete(
    "/hunts/:huntId/organizer-invitations/:invitationId",
    {
      schema: {
        operationId: "revokeOrganizerInvitation",
        params: InvitationParams,
        response: { 204: NoContent },
      },
    },
    ({ actor, params }) => revokeInvitation(context, actor, params),
  );

  api.post(
    "/organizers",
    {
      schema: {
        operationId: "acceptOrganizerInvitation",
        body: AcceptInvitationRequest,
        response: { 200: Hunt },
      },
    },
    ({ actor, body }) => acceptInvitation(context, actor, body.code),
  );
}
