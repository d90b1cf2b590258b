import {
  createAnnouncement,
  listHuntAnnouncements,
} from "../../../usecases/announcements/announcements.js";
import type { Context } from "../../../usecases/context.js";
import { delayStart, endHunt, extendHunt } from "../../../usecases/hunts/change-schedule.js";
import {
  Announcement,
  CreateAnnouncementRequest,
  DelayStartRequest,
  EndHuntRequest,
  ExtendHuntRequest,
} from "../../schemas/announcements.js";
import { createPage, HuntParams, PageQuery } from "../../schemas/common.js";
import { Hunt } from "../../schemas/hunts.js";
import type { Api } from "../api.js";

export function addAnnouncementRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/announcements",
    {
      schema: {
        operationId: "listAnnouncements",
        params: HuntParams,
        querystring: PageQuery,
        response: { 200: createPage(Announcement) },
      },
    },
    ({ actor, params, query }) => listHuntAnnouncements(context, actor, params.huntId, query),
  );

  api.post(
    "/hunts/:huntId/announcements",
    {
      schema: {
        operationId: "createAnnouncement",
        params: HuntParams,
        body: CreateAnnouncementRequest,
        response: { 201: Announcement },
      },
    },
    ({ actor, params, body }) => createAnnouncement(context, actor, params.huntId, body),
  );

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
