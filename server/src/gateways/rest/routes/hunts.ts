import type { Context } from "../../../usecases/context.js";
import { createHunt, duplicateHunt } from "../../../usecases/hunts/create-hunt.js";
import { editHunt } from "../../../usecases/hunts/edit-hunt.js";
import {
  archiveHunt,
  launchHunt,
  returnHuntToDraft,
  unarchiveHunt,
} from "../../../usecases/hunts/hunt-status.js";
import { getHunt, listOwnHunts } from "../../../usecases/hunts/read-hunts.js";
import { removeHunt } from "../../../usecases/hunts/remove-hunt.js";
import { CopyRequest, createPage, HuntParams, NoContent } from "../../schemas/common.js";
import { CreateHuntRequest, Hunt, HuntListQuery, UpdateHuntRequest } from "../../schemas/hunts.js";
import type { Api } from "../api.js";

export function addHuntRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts",
    {
      schema: {
        operationId: "listHunts",
        querystring: HuntListQuery,
        response: { 200: createPage(Hunt) },
      },
    },
    ({ actor, query }) => listOwnHunts(context, actor, query),
  );

  api.post(
    "/hunts",
    { schema: { operationId: "createHunt", body: CreateHuntRequest, response: { 201: Hunt } } },
    ({ actor, body }) =>
      createHunt(context, actor, {
        ...body,
        startsAt: new Date(body.startsAt),
        endsAt: new Date(body.endsAt),
      }),
  );

  api.get(
    "/hunts/:huntId",
    { schema: { operationId: "getHunt", params: HuntParams, response: { 200: Hunt } } },
    ({ actor, params }) => getHunt(context, actor, params.huntId),
  );

  api.patch(
    "/hunts/:huntId",
    {
      schema: {
        operationId: "updateHunt",
        params: HuntParams,
        body: UpdateHuntRequest,
        response: { 200: Hunt },
      },
    },
    ({ actor, params, body: { startsAt, endsAt, ...changes } }) =>
      editHunt(context, actor, params.huntId, {
        ...changes,
        ...(startsAt && { startsAt: new Date(startsAt) }),
        ...(endsAt && { endsAt: new Date(endsAt) }),
      }),
  );

  api.delete(
    "/hunts/:huntId",
    { schema: { operationId: "deleteHunt", params: HuntParams, response: { 204: NoContent } } },
    ({ actor, params }) => removeHunt(context, actor, params.huntId),
  );

  api.post(
    "/hunts/:huntId/launch",
    { schema: { operationId: "launchHunt", params: HuntParams, response: { 200: Hunt } } },
    ({ actor, params }) => launchHunt(context, actor, params.huntId),
  );

  api.post(
    "/hunts/:huntId/return-to-draft",
    { schema: { operationId: "returnHuntToDraft", params: HuntParams, response: { 200: Hunt } } },
    ({ actor, params }) => returnHuntToDraft(context, actor, params.huntId),
  );

  api.post(
    "/hunts/:huntId/archive",
    { schema: { operationId: "archiveHunt", params: HuntParams, response: { 200: Hunt } } },
    ({ actor, params }) => archiveHunt(context, actor, params.huntId),
  );

  api.post(
    "/hunts/:huntId/unarchive",
    { schema: { operationId: "unarchiveHunt", params: HuntParams, response: { 200: Hunt } } },
    ({ actor, params }) => unarchiveHunt(context, actor, params.huntId),
  );

  api.post(
    "/hunts/:huntId/duplicate",
    {
      schema: {
        operationId: "duplicateHunt",
        params: HuntParams,
        body: CopyRequest,
        response: { 201: Hunt },
      },
    },
    ({ actor, params, body }) => duplicateHunt(context, actor, params.huntId, body),
  );
}
