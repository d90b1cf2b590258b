import sql from "sql-template-tag";

import type { Queryable, Transaction } from "./database.js";

export interface Like {
  photoId: string;
  userId: string;
}

/** Adds a like and counts it. Returns false if it existed. */
export async function insertLike(
  transaction: Transaction,
  like: Like,
  createdAt: Date,
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    WITH inserted AS (
      INSERT INTO likes (photo_id, user_id, created_at)
      VALUES (${like.photoId}, ${like.userId}, ${createdAt})
      ON CONFLICT DO NOTHING RETURNING photo_id
    )
    UPDATE photos SET like_count = like_count + 1 FROM inserted WHERE id = photo_id`);
  return rowCount === 1;
}

/** Removes a like and its count. Returns false if it did not exist. */
export async function deleteLike(transaction: Transaction, like: Like): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    WITH deleted AS (
      DELETE FROM likes WHERE photo_id = ${like.photoId} AND user_id = ${like.userId}
      RETURNING photo_id
    )
    UPDATE photos SET like_count = like_count - 1 FROM deleted WHERE id = photo_id`);
  return rowCount === 1;
}

/** Lists the likes that any of `userIds` gave to any of `photoIds`. */
export function listLikes(
  database: Queryable,
  photoIds: string[],
  userIds: string[],
): Promise<Like[]> {
  return database.queryRows(sql`
    SELECT photo_id, user_id FROM likes
    WHERE photo_id = ANY (${photoIds}) AND user_id = ANY (${userIds})`);
}
