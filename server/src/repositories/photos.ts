import sql, { empty, type Sql } from "sql-template-tag";

import type { Photo, PhotoView, Viewer } from "../domain/photos.js";
import { buildNotBlockedCondition } from "./blocks.js";
import { buildListedCommentCondition } from "./comments.js";
import type { Queryable, Transaction } from "./database.js";

const PHOTO_COLUMNS = sql`
  photos.id, photos.hunt_id, photos.participant_id, photos.task_id, photos.storage_key,
  photos.caption, photos.like_count, photos.hidden, photos.created_at,
  json_build_object(
    'id', author.user_id, 'displayName', author.display_name, 'avatarKey', author.avatar_key
  ) AS author,
  competitors.team_name, tasks.title AS task_title, tasks.prerequisite_task_id,
  media.width, media.height, media.thumbhash`;

const PHOTO_TABLES = sql`
  photos
  JOIN participant_profiles AS author ON author.id = photos.participant_id
  JOIN competitors ON competitors.id = author.competitor_id
  JOIN media ON media.key = photos.storage_key
  LEFT JOIN tasks ON tasks.id = photos.task_id`;

function buildViewerColumns(viewer: Viewer): Sql {
  return sql`
    EXISTS (
      SELECT FROM likes WHERE likes.photo_id = photos.id AND likes.user_id = ${viewer.userId}
      OFFSET 0
    ) AS is_liked,
    (
      SELECT count(*)::int FROM comments
      WHERE comments.photo_id = photos.id AND ${buildListedCommentCondition(viewer)}
    ) AS comment_count`;
}

export function listPhotosByIds(database: Queryable, photoIds: string[]): Promise<Photo[]> {
  return database.queryRows(sql`
    SELECT ${PHOTO_COLUMNS} FROM ${PHOTO_TABLES} WHERE photos.id = ANY (${photoIds})`);
}

export async function findPhoto(database: Queryable, photoId: string): Promise<Photo | undefined> {
  const [photo] = await listPhotosByIds(database, [photoId]);
  return photo;
}

/** Serializes the changes to a photo and to its likes, comments and reports. */
export async function lockPhoto(transaction: Transaction, photoId: string): Promise<void> {
  await transaction.execute(sql`SELECT FROM photos WHERE id = ${photoId} FOR NO KEY UPDATE`);
}

export function findPhotoView(
  database: Queryable,
  viewer: Viewer,
  photoId: string,
): Promise<PhotoView | undefined> {
  return database.queryOptional(sql`
    SELECT ${PHOTO_COLUMNS}, ${buildViewerColumns(viewer)}
    FROM ${PHOTO_TABLES} WHERE photos.id = ${photoId}`);
}

interface PhotoRange {
  huntId: string;
  /** Restricts the list to one participant's photos. */
  participantId: string | null;
  after: [string, string] | undefined;
  limit: number;
}

/** Lists the photos that `viewer` may see and has not blocked, newest first. */
export function listPhotoViews(
  database: Queryable,
  viewer: Viewer,
  { huntId, participantId, after, limit }: PhotoRange,
): Promise<PhotoView[]> {
  return database.queryRows(sql`
    SELECT ${PHOTO_COLUMNS}, ${buildViewerColumns(viewer)}
    FROM ${PHOTO_TABLES}
    WHERE photos.hunt_id = ${huntId}
      ${participantId === null ? empty : sql`AND photos.participant_id = ${participantId}`}
      ${viewer.isOrganizer ? empty : sql`AND NOT photos.hidden`}
      AND ${buildNotBlockedCondition(viewer.userId, sql`author.user_id`)}
      ${after ? sql`AND (photos.created_at, photos.id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY photos.created_at DESC, photos.id DESC
    LIMIT ${limit}`);
}

export async function updatePhotoHidden(
  transaction: Transaction,
  photoId: string,
  hidden: boolean,
): Promise<void> {
  await transaction.execute(sql`UPDATE photos SET hidden = ${hidden} WHERE id = ${photoId}`);
}

export async function deletePhoto(transaction: Transaction, photoId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM photos WHERE id = ${photoId}`);
}
