import sql, { empty, type Sql } from "sql-template-tag";

import type { Comment, Viewer } from "../domain/photos.js";
import { buildNotBlockedCondition } from "./blocks.js";
import type { Queryable, Transaction } from "./database.js";

/** The number of one author's hidden or visible comments on a photo. */
export interface CommentTally {
  photoId: string;
  userId: string;
  hidden: boolean;
  commentCount: number;
}

/** Selects the row of `users` as an author, under the name that they have in the hunt `huntId`. */
export function selectUserAsAuthor(huntId: Sql): Sql {
  const assignedName = sql`
    SELECT assigned_name FROM participants WHERE hunt_id = ${huntId} AND user_id = users.id`;
  return sql`
    json_build_object(
      'id', users.id,
      'displayName', coalesce((${assignedName}), users.display_name),
      'avatarKey', users.avatar_key
    ) AS author`;
}

const COMMENT_COLUMNS = sql`
  comments.id, comments.photo_id, comments.client_id, comments.user_id, comments.body,
  comments.hidden, comments.created_at,
  ${selectUserAsAuthor(sql`(SELECT hunt_id FROM photos WHERE id = comments.photo_id)`)}`;

const COMMENT_TABLES = sql`comments JOIN users ON users.id = comments.user_id`;

/** Returns the condition that `viewer` may see a comment and has not blocked its author. */
export function buildListedCommentCondition(viewer: Viewer): Sql {
  return sql`
    ${buildNotBlockedCondition(viewer.userId, sql`comments.user_id`)}
    ${viewer.isOrganizer ? empty : sql`AND NOT comments.hidden`}`;
}

export function listCommentsByIds(
  database: Queryable,
  commentIds: string[],
): Promise<(Comment & { isPhotoHidden: boolean; photoAuthorId: string | null })[]> {
  return database.queryRows(sql`
    SELECT ${COMMENT_COLUMNS}, photos.hidden AS is_photo_hidden,
      participants.user_id AS photo_author_id
    FROM ${COMMENT_TABLES} JOIN photos ON photos.id = comments.photo_id
    JOIN participants ON participants.id = photos.participant_id
    WHERE comments.id = ANY (${commentIds})
    ORDER BY comments.created_at DESC, comments.id DESC`);
}

export async function findComment(
  database: Queryable,
  commentId: string,
): Promise<Comment | undefined> {
  const [comment] = await listCommentsByIds(database, [commentId]);
  return comment;
}

export function findCommentByClientId(
  database: Queryable,
  userId: string,
  clientId: string,
): Promise<Comment | undefined> {
  return database.queryOptional(sql`
    SELECT ${COMMENT_COLUMNS} FROM ${COMMENT_TABLES}
    WHERE comments.user_id = ${userId} AND comments.client_id = ${clientId}`);
}

/** Lists a photo's comments for `viewer`, newest first. */
export function listComments(
  database: Queryable,
  viewer: Viewer,
  range: { photoId: string; after: [string, string] | undefined; limit: number },
): Promise<Comment[]> {
  const { photoId, after, limit } = range;
  return database.queryRows(sql`
    SELECT ${COMMENT_COLUMNS} FROM ${COMMENT_TABLES}
    WHERE comments.photo_id = ${photoId} AND ${buildListedCommentCondition(viewer)}
      ${after ? sql`AND (comments.created_at, comments.id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY comments.created_at DESC, comments.id DESC
    LIMIT ${limit}`);
}

export function listCommentTallies(
  database: Queryable,
  photoIds: string[],
): Promise<CommentTally[]> {
  return database.queryRows(sql`
    SELECT photo_id, user_id, hidden, count(*)::int AS comment_count FROM comments
    WHERE photo_id = ANY (${photoIds})
    GROUP BY photo_id, user_id, hidden`);
}

/** Returns undefined if the user has a comment with this `clientId`. */
export function insertComment(
  transaction: Transaction,
  comment: Pick<Comment, "photoId" | "userId" | "clientId" | "body" | "createdAt">,
): Promise<Comment | undefined> {
  return transaction.queryOptional(sql`
    WITH inserted AS (
      INSERT INTO comments (photo_id, user_id, client_id, body, created_at)
      VALUES (
        ${comment.photoId}, ${comment.userId}, ${comment.clientId}, ${comment.body},
        ${comment.createdAt}
      )
      ON CONFLICT DO NOTHING RETURNING *
    )
    SELECT ${COMMENT_COLUMNS} FROM inserted AS comments JOIN users ON users.id = comments.user_id`);
}

export async function updateCommentHidden(
  transaction: Transaction,
  commentId: string,
  hidden: boolean,
): Promise<void> {
  await transaction.execute(sql`UPDATE comments SET hidden = ${hidden} WHERE id = ${commentId}`);
}

export async function deleteComment(transaction: Transaction, commentId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM comments WHERE id = ${commentId}`);
}
