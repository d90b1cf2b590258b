import sql, { empty, type Sql } from "sql-template-tag";

import type { Queryable } from "./database.js";

export interface Block {
  blockerId: string;
  blockedId: string;
}

export interface BlockedUser {
  id: string;
  displayName: string;
  avatarKey: string | null;
  blockedAt: Date;
}

/** Returns the condition that `viewerId`, a value or a column, has not blocked the user in `authorColumn`. */
export function buildNotBlockedCondition(viewerId: string | Sql, authorColumn: Sql): Sql {
  return sql`NOT EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${authorColumn}
  )`;
}

export async function insertBlock(
  database: Queryable,
  block: Block & { createdAt: Date },
): Promise<void> {
  await database.execute(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at)
    VALUES (${block.blockerId}, ${block.blockedId}, ${block.createdAt})
    ON CONFLICT DO NOTHING`);
}

export async function deleteBlock(database: Queryable, block: Block): Promise<void> {
  await database.execute(sql`
    DELETE FROM blocks WHERE blocker_id = ${block.blockerId} AND blocked_id = ${block.blockedId}`);
}

/** Lists the users whom `blockerId` has blocked, latest first. */
export function listBlockedUsers(
  database: Queryable,
  blockerId: string,
  { after, limit }: { after: [string, string] | undefined; limit: number },
): Promise<BlockedUser[]> {
  return database.queryRows(sql`
    SELECT users.id, display_name, avatar_key, blocks.created_at AS blocked_at
    FROM blocks JOIN users ON users.id = blocked_id
    WHERE blocker_id = ${blockerId}
      ${after ? sql`AND (blocks.created_at, blocked_id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY blocks.created_at DESC, blocked_id DESC
    LIMIT ${limit}`);
}

export function listBlocksByBlockers(database: Queryable, blockerIds: string[]): Promise<Block[]> {
  return database.queryRows(sql`
    SELECT blocker_id, blocked_id FROM blocks WHERE blocker_id = ANY (${blockerIds})`);
}
