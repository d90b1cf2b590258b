import sql from "sql-template-tag";

import type { Queryable } from "./database.js";

/** A user's relation to a hunt: organizer, active participant, or both. */
export interface Membership {
  userId: string;
  isOrganizer: boolean;
  participantId: string | null;
  competitorId: string | null;
  /** False for a player while the hunt's `hasLeaderboard` is off. */
  canSeeLeaderboard: boolean;
  /** False for a player while the hunt's `hasPhotoStream` is off. */
  canSeePhotoStream: boolean;
}

/** Returns a row for each of `userIds` that is a member of the hunt. */
export function listMemberships(
  database: Queryable,
  huntId: string,
  userIds: string[],
): Promise<Membership[]> {
  // PostgreSQL plans a statement on an array anew for each call, and nearly all calls have one id.
  const members =
    userIds.length === 1 ? sql`(VALUES (${userIds[0]}::uuid))` : sql`unnest(${userIds}::uuid[])`;
  return database.queryRows(sql`
    SELECT member.user_id, organizers.user_id IS NOT NULL AS is_organizer,
      participants.id AS participant_id, participants.competitor_id,
      hunts.has_leaderboard OR organizers.user_id IS NOT NULL AS can_see_leaderboard,
      hunts.has_photo_stream OR organizers.user_id IS NOT NULL AS can_see_photo_stream
    FROM ${members} AS member (user_id)
    JOIN hunts ON hunts.id = ${huntId}
    LEFT JOIN organizers ON organizers.hunt_id = ${huntId} AND organizers.user_id = member.user_id
    LEFT JOIN participants ON participants.hunt_id = ${huntId}
      AND participants.user_id = member.user_id AND participants.status = 'active'
    WHERE organizers.user_id IS NOT NULL OR participants.id IS NOT NULL`);
}

/** Returns whether `viewerId` is a member of a hunt that `userId` has organized or played. */
export async function shareAnyHunt(
  database: Queryable,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  const row = await database.queryOptional(sql`
    (
      SELECT hunt_id FROM organizers WHERE user_id = ${viewerId}
      UNION SELECT hunt_id FROM participants WHERE user_id = ${viewerId} AND status = 'active'
    ) INTERSECT (
      SELECT hunt_id FROM organizers WHERE user_id = ${userId}
      UNION SELECT hunt_id FROM participants WHERE user_id = ${userId}
    )
    LIMIT 1`);
  return row !== undefined;
}
