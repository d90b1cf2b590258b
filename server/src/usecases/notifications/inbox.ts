import type { Notification } from "../../domain/notifications.js";
import { TimeAndIdKey } from "../../domain/value-schemas.js";
import {
  countUnreadNotifications,
  listNotifications,
  updateNotificationsRead,
} from "../../repositories/notifications.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";
import { publishInboxChange } from "./publish-notifications.js";

export async function readInbox(
  { database }: Context,
  { userId }: Actor,
  pageRequest: PageRequest,
): Promise<Page<Notification> & { unreadCount: number }> {
  const [page, unreadCount] = await Promise.all([
    readPage(pageRequest, {
      keySchema: TimeAndIdKey,
      listRows: (range) => listNotifications(database, { userId, ...range }),
      getKey: ({ createdAt, id }) => [createdAt, id],
    }),
    countUnreadNotifications(database, userId),
  ]);
  return { ...page, unreadCount };
}

/** Marks one notification read, or all without `notificationId`. An unknown id changes nothing. */
export async function markNotificationsRead(
  context: Context,
  { userId }: Actor,
  notificationId?: string,
): Promise<void> {
  const readAt = context.clock.getTime();
  const rowCount = await updateNotificationsRead(context.database, {
    userId,
    notificationId,
    readAt,
  });
  if (rowCount > 0) publishInboxChange(context, userId);
}
