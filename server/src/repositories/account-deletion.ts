import sql, { empty } from "sql-template-tag";

import type { HuntSuccession } from "../domain/account-deletion.js";
import type { Queryable, Transaction } from "./database.js";

export interface OwnedHunt extends HuntSuccession {
  id: string;
  title: string;
  createdAt: Date;
}

interface OwnedHuntQuery {
  userId: string;
  after?: [createdAt: string, huntId: string];
  limit?: number;
}

/** Lists the hunts that a user owns, newest first. */
export function listOwnedHunts(
  database: Queryable,
  { userId, after, limit }: OwnedHuntQuery,
): Promise<OwnedHunt[]> {
  return database.queryRows(sql`
    SELECT hunts.id, hunts.title, hunts.created_at,
      successor.id AS successor_id, successor.display_name AS successor_name,
      EXISTS (
        SELECT FROM participants WHERE hunt_id = hunts.id AND user_id <> ${userId} AND status = 'active'
        ORDER BY user_id OFFSET 0 -- Keeps this an index lookup for a hunt without players.
      ) AS has_other_players
    FROM hunts
    LEFT JOIN LATERAL (
      SELECT users.id, users.display_name
      FROM organizers JOIN users ON users.id = organizers.user_id
      WHERE organizers.hunt_id = hunts.id AND organizers.user_id <> ${userId}
      ORDER BY organizers.joined_at, organizers.user_id
      LIMIT 1
    ) AS successor ON true
    WHERE hunts.owner_id = ${userId}
      ${after ? sql`AND (hunts.created_at, hunts.id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY hunts.created_at DESC, hunts.id DESC
    LIMIT ${limit ?? null}`);
}

/** Locks the hunts that a user plays or organizes, as `lockHunt` does, and returns their ids. */
export async function lockHuntsOfUser(transaction: Transaction, userId: string): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(sql`
    SELECT id FROM hunts
    WHERE id IN (
      SELECT hunt_id FROM participants WHERE user_id = ${userId}
      UNION SELECT hunt_id FROM organizers WHERE user_id = ${userId}
    )
    ORDER BY id
    FOR NO KEY UPDATE`);
  return rows.map(({ id }) => id);
}

/** Deletes a user's wrong answers and assigned names, and the answer text and coordinates of their completions. */
export async function deleteEvidenceOfUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const participantIds = sql`SELECT id FROM participants WHERE user_id = ${userId}`;
  // The new version makes a completion in progress read its participant again.
  await transaction.execute(sql`
    UPDATE competitors SET version = version + 1
    WHERE id IN (SELECT competitor_id FROM participants WHERE user_id = ${userId})`);
  await transaction.execute(sql`
    UPDATE participants SET assigned_name = NULL WHERE user_id = ${userId}`);
  await transaction.execute(sql`
    DELETE FROM answer_attempts WHERE participant_id IN (${participantIds})`);
  await transaction.execute(sql`
    UPDATE completions
    SET answer = NULL, lat = NULL, lng = NULL, accuracy_m = NULL
    WHERE participant_id IN (${participantIds})`);
}

interface PhotoReference {
  huntId: string;
  photoId: string;
}

export interface DeletedPhotoContent {
  photos: PhotoReference[];
  likes: PhotoReference[];
  comments: (PhotoReference & { commentId: string })[];
}

/** Deletes a user's photos, likes and comments, and corrects the like counts. */
export async function deletePhotoContentOfUser(
  transaction: Transaction,
  userId: string,
): Promise<DeletedPhotoContent> {
  const photos = await transaction.queryRows<PhotoReference>(sql`
    DELETE FROM photos
    WHERE participant_id IN (SELECT id FROM participants WHERE user_id = ${userId})
    RETURNING hunt_id, id AS photo_id`);
  const likes = await transaction.queryRows<PhotoReference>(sql`
    WITH deleted_likes AS (DELETE FROM likes WHERE user_id = ${userId} RETURNING photo_id)
    UPDATE photos SET like_count = like_count - 1
    WHERE id IN (SELECT photo_id FROM deleted_likes)
    RETURNING hunt_id, id AS photo_id`);
  const comments = await transaction.queryRows<PhotoReference & { commentId: string }>(sql`
    DELETE FROM comments USING photos
    WHERE photos.id = comments.photo_id AND comments.user_id = ${userId}
    RETURNING photos.hunt_id, photos.id AS photo_id, comments.id AS comment_id`);
  return { photos, likes, comments };
}

export interface DetachedUploads {
  keys: string[];
  /** The hunts whose branding or rewards lost an image. The user may have left them since. */
  huntIds: string[];
  tasks: { huntId: string; taskId: string }[];
}

/** Removes a user's uploads from the hunts, tasks and rewards that show them. */
export async function detachUploadsOfUser(
  transaction: Transaction,
  userId: string,
): Promise<DetachedUploads> {
  const uploadKeys = sql`SELECT key FROM media WHERE uploader_id = ${userId}`;
  const logos = await transaction.queryRows<{ huntId: string }>(sql`
    UPDATE hunts SET logo_key = NULL WHERE logo_key IN (${uploadKeys}) RETURNING id AS hunt_id`);
  const backgrounds = await transaction.queryRows<{ huntId: string }>(sql`
    UPDATE hunts SET background_key = NULL WHERE background_key IN (${uploadKeys})
    RETURNING id AS hunt_id`);
  const rewards = await transaction.queryRows<{ huntId: string }>(sql`
    UPDATE rewards SET image_key = NULL WHERE image_key IN (${uploadKeys}) RETURNING hunt_id`);
  const tasks = await transaction.queryRows<{ huntId: string; taskId: string }>(sql`
    UPDATE tasks SET image_key = NULL WHERE image_key IN (${uploadKeys})
    RETURNING hunt_id, id AS task_id`);
  const uploads = await transaction.queryRows<{ key: string }>(uploadKeys);
  return {
    keys: uploads.map(({ key }) => key),
    huntIds: [...logos, ...backgrounds, ...rewards].map(({ huntId }) => huntId),
    tasks,
  };
}
