import sql, { empty, type Sql } from "sql-template-tag";

import type { Audience, NewNotification, Notification } from "../domain/notifications.js";
import { buildNotBlockedCondition } from "./blocks.js";
import type { Queryable } from "./database.js";

const NOTIFICATION_COLUMNS = sql`
  notifications.id, notifications.kind, notifications.hunt_id, hunts.title AS hunt_title,
  hunts.format AS hunt_format, hunts.starts_at AS hunt_starts_at, hunts.ends_at AS hunt_ends_at,
  comments.photo_id,
  coalesce(
    (
      SELECT assigned_name FROM participants
      WHERE hunt_id = notifications.hunt_id AND user_id = sender_id
    ),
    senders.display_name
  ) AS sender_name,
  announcements.announced_time,
  coalesce(comments.body, announcements.text, notifications.text) AS text,
  notifications.created_at, read_at IS NOT NULL AS is_read`;

/** The `FROM` and `WHERE` clauses of the notifications that their recipients may see. */
const VISIBLE_NOTIFICATIONS = sql`
  FROM notifications
  JOIN hunts ON hunts.id = notifications.hunt_id
  LEFT JOIN users AS senders ON senders.id = sender_id
  LEFT JOIN announcements ON announcements.id = announcement_id
  LEFT JOIN comments ON comments.id = comment_id
  LEFT JOIN photos ON photos.id = comments.photo_id
  WHERE comments.hidden IS NOT TRUE AND photos.hidden IS NOT TRUE
    AND ${buildNotBlockedCondition(sql`notifications.user_id`, sql`sender_id`)}`;

function selectRecipients(huntId: string, audience: Audience): Sql {
  const players = sql`
    SELECT user_id FROM participants
    WHERE hunt_id = ${huntId} AND status = 'active' AND user_id IS NOT NULL`;
  switch (audience.type) {
    case "organizers":
      return sql`SELECT user_id FROM organizers WHERE hunt_id = ${huntId}`;
    case "players":
      return players;
    case "competitor":
      return sql`${players} AND competitor_id = ${audience.competitorId}`;
    case "participant":
      return sql`${players} AND id = ${audience.participantId}`;
  }
}

/** Stores a notification for each user in `audience`. Call `publishNotifications` after the commit. */
export async function notifyAudience(
  database: Queryable,
  audience: Audience,
  { kind, huntId, createdAt, text, senderId, commentId, announcementId }: NewNotification,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO notifications (
      user_id, hunt_id, kind, text, sender_id, comment_id, announcement_id, created_at
    )
    SELECT user_id, ${huntId}, ${kind}, ${text}, ${senderId}, ${commentId}, ${announcementId},
      ${createdAt}
    FROM (${selectRecipients(huntId, audience)}) AS recipients
    WHERE user_id IS DISTINCT FROM ${senderId}`);
}

/** Notifies the holder of each row of `grants`, a `WITH` query of the enclosing statement. */
export const GRANT_NOTIFICATION_INSERT = sql`
  INSERT INTO notifications (user_id, hunt_id, kind, text, reward_id, participant_id, created_at)
  SELECT participants.user_id, rewards.hunt_id, 'reward_earned', rewards.name, grants.reward_id,
    grants.participant_id, grants.granted_at
  FROM grants
  JOIN rewards ON rewards.id = grants.reward_id
  JOIN participants ON participants.id = grants.participant_id
  WHERE participants.user_id IS NOT NULL`;

/** Assigns every unpublished notification to the batch, and returns their count. */
export function assignNotificationBatch(database: Queryable, batchId: string): Promise<number> {
  return database.execute(sql`
    UPDATE notifications SET batch_id = ${batchId}
    WHERE id = ANY (ARRAY(
      SELECT id FROM notifications WHERE batch_id IS NULL FOR UPDATE SKIP LOCKED
    ))`);
}

export function listBatchNotifications(
  database: Queryable,
  batchId: string,
): Promise<(Notification & { userId: string })[]> {
  return database.queryRows(sql`
    SELECT ${NOTIFICATION_COLUMNS}, notifications.user_id ${VISIBLE_NOTIFICATIONS}
      AND batch_id = ${batchId}
    ORDER BY notifications.created_at, notifications.id`);
}

interface InboxQuery {
  userId: string;
  after: [createdAt: string, id: string] | undefined;
  limit: number;
}

/** Lists a user's notifications, newest first. */
export function listNotifications(
  database: Queryable,
  { userId, after, limit }: InboxQuery,
): Promise<Notification[]> {
  return database.queryRows(sql`
    SELECT ${NOTIFICATION_COLUMNS} ${VISIBLE_NOTIFICATIONS} AND notifications.user_id = ${userId}
      ${after ? sql`AND (notifications.created_at, notifications.id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY notifications.created_at DESC, notifications.id DESC
    LIMIT ${limit}`);
}

export async function countUnreadNotifications(
  database: Queryable,
  userId: string,
): Promise<number> {
  const { count } = await database.queryOne<{ count: number }>(sql`
    SELECT count(*)::int ${VISIBLE_NOTIFICATIONS}
      AND notifications.user_id = ${userId} AND read_at IS NULL`);
  return count;
}

/** Marks one of a user's notifications read, or all without `notificationId`. Returns the count. */
export function updateNotificationsRead(
  database: Queryable,
  { userId, notificationId, readAt }: { userId: string; notificationId?: string; readAt: Date },
): Promise<number> {
  return database.execute(sql`
    UPDATE notifications SET read_at = ${readAt}
    WHERE user_id = ${userId} AND read_at IS NULL
      ${notificationId === undefined ? empty : sql`AND id = ${notificationId}`}`);
}
