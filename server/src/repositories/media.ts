import sql from "sql-template-tag";

import type { Queryable } from "./database.js";

export interface Media {
  key: string;
  uploaderId: string | null;
  format: "jpeg" | "png";
  width: number;
  height: number;
  thumbhash: string;
}

export interface MediaReference {
  kind: "avatar" | "branding" | "task" | "reward" | "photo";
  huntId: string | null;
  /** True for a hidden photo, and for the image of a task that has a prerequisite. */
  isHidden: boolean;
}

const MEDIA_COLUMNS = sql`key, uploader_id, format, width, height, thumbhash`;

const IS_UNREFERENCED = sql`
  NOT EXISTS (SELECT FROM media_references WHERE media_references.key = media.key OFFSET 0)`;

export function insertMedia(
  database: Queryable,
  media: Omit<Media, "key"> & { byteCount: number; createdAt: Date },
): Promise<Media> {
  return database.queryOne(sql`
    INSERT INTO media (uploader_id, format, width, height, thumbhash, byte_count, created_at)
    VALUES (
      ${media.uploaderId}, ${media.format}, ${media.width}, ${media.height}, ${media.thumbhash},
      ${media.byteCount}, ${media.createdAt}
    )
    RETURNING ${MEDIA_COLUMNS}`);
}

export function findMedia(
  database: Queryable,
  key: string,
): Promise<(Media & { references: MediaReference[] }) | undefined> {
  return database.queryOptional(sql`
    SELECT ${MEDIA_COLUMNS}, (
      SELECT coalesce(
        json_agg(json_build_object('kind', kind, 'huntId', hunt_id, 'isHidden', is_hidden)), '[]'
      )
      FROM media_references WHERE media_references.key = ${key}
    ) AS "references"
    FROM media WHERE key = ${key}`);
}

export async function listMediaKeysOfHunt(database: Queryable, huntId: string): Promise<string[]> {
  const rows = await database.queryRows<{ key: string }>(sql`
    SELECT key FROM media_references WHERE hunt_id = ${huntId}`);
  return rows.map(({ key }) => key);
}

export async function listUnreferencedMediaKeys(
  database: Queryable,
  createdBefore: Date,
): Promise<string[]> {
  const rows = await database.queryRows<{ key: string }>(sql`
    SELECT key FROM media WHERE created_at < ${createdBefore} AND ${IS_UNREFERENCED}`);
  return rows.map(({ key }) => key);
}

/** Deletes those of `keys` that nothing references, and returns them. */
export async function deleteUnreferencedMedia(
  database: Queryable,
  keys: string[],
): Promise<string[]> {
  const rows = await database.queryRows<{ key: string }>(sql`
    DELETE FROM media WHERE key = ANY (${keys}) AND ${IS_UNREFERENCED} RETURNING key`);
  return rows.map(({ key }) => key);
}
