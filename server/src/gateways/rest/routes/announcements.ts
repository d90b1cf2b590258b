import {
  createAnnouncement,
  listHuntAnnouncements,
} from "../../../usecases/announcements/announcements.js";
import type { Context } from "../../../usecases/context.js";
import { Announcement, CreateAnnouncementRequest } from "../../schemas/announcements.js";
import { createPage, HuntParams, PageQuery } from "../../schemas/common.js";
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
}
