import type { Context } from "../../../usecases/context.js";
import { markNotificationsRead, readInbox } from "../../../usecases/notifications/inbox.js";
import { NoContent, PageQuery } from "../../schemas/common.js";
import { Inbox, NotificationParams } from "../../schemas/notifications.js";
import type { Api } from "../api.js";

export function addNotificationRoutes(api: Api, context: Context): void {
  api.get(
    "/notifications",
    { schema: { operationId: "getInbox", querystring: PageQuery, response: { 200: Inbox } } },
    ({ actor, query }) => readInbox(context, actor, query),
  );

  api.post(
    "/notifications/read",
    { schema: { operationId: "markAllNotificationsRead", response: { 204: NoContent } } },
    ({ actor }) => markNotificationsRead(context, actor),
  );

  api.post(
    "/notifications/:notificationId/read",
    {
      schema: {
        operationId: "markNotificationRead",
        params: NotificationParams,
        response: { 204: NoContent },
      },
    },
    ({ actor, params }) => markNotificationsRead(context, actor, params.notificationId),
  );
}
