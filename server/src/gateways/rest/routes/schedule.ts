import type { Context } from "../../../usecases/context.js";
import { delayStart, endHunt, extendHunt } from "../../../usecases/hunts/change-schedule.js";
import {
  DelayStartRequest,
  EndHuntRequest,
  ExtendHuntRequest,
} from "../../schemas/announcements.js";
import { HuntParams } from "../../schemas/common.js";
import { Hunt } from "../../schemas/hunts.js";
import type { Api } from "../api.js";

export function addScheduleRoutes(api: Api, context: Context): void {
  api.post(
    "/hunts/:huntId/delay-start",
    {
      schema: {
        operationId: "delayStart",
        params: HuntParams,
        body: DelayStartRequest,
        response: { 200: Hunt },
      },
    },
    ({ actor, params, body }) => delayStart(context, actor, params.huntId, body),
  );

  api.post(
    "/hunts/:huntId/extend",
    {
      schema: {
        operationId: "extendHunt",
        params: HuntParams,
        body: ExtendHuntRequest,
        response: { 200: Hunt },
      },
    },
    ({ actor, params, body }) => extendHunt(context, actor, params.huntId, body),
  );

  api.post(
    "/hunts/:huntId/end",
    {
      schema: {
        operationId: "endHunt",
        params: HuntParams,
        body: EndHuntRequest,
        response: { 200: Hunt },
      },
    },
    ({ actor, params, body }) => endHunt(context, actor, params.huntId, body),
  );
}
