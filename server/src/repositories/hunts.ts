import sql, { empty } from "sql-template-tag";

import type { Hunt, HuntRoles, HuntSummary, JoiningRules, WinnersStatus } from "../domain/hunts.js";
import type { Queryable, Transaction } from "./database.js";

const HUNT_COLUMNS = sql`
  hunts.id, hunts.owner_id, hunts.title, hunts.description, hunts.starts_at, hunts.ends_at,
  hunts.logo_key, hunts.background_key, hunts.join_code, hunts.status, hunts.team_mode,
  hunts.participant_count, hunts.winners_status, hunts.planned_ends_at, hunts.format,
  hunts.has_leaderboard, hunts.has_photo_stream, hunts.created_at, hunts.is_joining_closed,
  hunts.max_team_size, hunts.requires_prepared_team`;

const SUMMARY_COLUMNS = sql`
  ${HUNT_COLUMNS},
  (SELECT count(*)::int FROM tasks WHERE hunt_id = hunts.id) AS task_count,
  (SELECT coalesce(sum(points), 0)::int FROM tasks WHERE hunt_id = hunts.id) AS total_points,
  (SELECT count(*)::int FROM rewards WHERE hunt_id = hunts.id) AS reward_count,
  (SELECT max(sequence_number) FROM completions WHERE hunt_id = hunts.id) IS NOT NULL AS has_completions`;

export type NewHunt = Omit<
  Hunt,
  | "id"
  | "joinCode"
  | "status"
  | "participantCount"
  | "winnersStatus"
  | "plannedEndsAt"
  | keyof JoiningRules
>;

export function insertHunt(database: Queryable, hunt: NewHunt): Promise<Hunt> {
  return database.queryOne(sql`
    INSERT INTO hunts (
      owner_id, title, description, starts_at, ends_at, logo_key, background_key, team_mode,
      format, has_leaderboard, has_photo_stream, created_at
    ) VALUES (
      ${hunt.ownerId}, ${hunt.title}, ${hunt.description}, ${hunt.startsAt}, ${hunt.endsAt},
      ${hunt.logoKey}, ${hunt.backgroundKey}, ${hunt.teamMode}, ${hunt.format},
      ${hunt.hasLeaderboard}, ${hunt.hasPhotoStream}, ${hunt.createdAt}
    )
    RETURNING ${HUNT_COLUMNS}`);
}

export async function findHunt(database: Queryable, huntId: string): Promise<Hunt | undefined> {
  const [hunt] = await database.querySharedRows<Hunt>(sql`
    SELECT ${HUNT_COLUMNS} FROM hunts WHERE id = ${huntId}`);
  return hunt;
}

export async function findHuntSummary(
  database: Queryable,
  huntId: string,
): Promise<HuntSummary | undefined> {
  const [hunt] = await database.querySharedRows<HuntSummary>(sql`
    SELECT ${SUMMARY_COLUMNS} FROM hunts WHERE id = ${huntId}`);
  return hunt;
}

export function findHuntByJoinCode(
  database: Queryable,
  joinCode: string,
): Promise<Hunt | undefined> {
  return database.queryOptional(sql`
    SELECT ${HUNT_COLUMNS} FROM hunts WHERE join_code = ${joinCode}`);
}

/**
 * Serializes edits, joins and corrections of a hunt; take it before any competitor lock.
 * NO KEY lets completions, whose foreign keys share the row, continue meanwhile.
 */
export function lockHunt(transaction: Transaction, huntId: string): Promise<Hunt | undefined> {
  return transaction.queryOptional(sql`
    SELECT ${HUNT_COLUMNS} FROM hunts WHERE id = ${huntId} FOR NO KEY UPDATE`);
}

/** Writes every editable column of a hunt that `transaction` has locked. */
export async function updateHunt(transaction: Transaction, hunt: Hunt): Promise<void> {
  await transaction.execute(sql`
    UPDATE hunts SET
      owner_id = ${hunt.ownerId}, title = ${hunt.title}, description = ${hunt.description},
      starts_at = ${hunt.startsAt}, ends_at = ${hunt.endsAt}, logo_key = ${hunt.logoKey},
      background_key = ${hunt.backgroundKey}, join_code = ${hunt.joinCode},
      status = ${hunt.status}, team_mode = ${hunt.teamMode},
      planned_ends_at = ${hunt.plannedEndsAt}, has_leaderboard = ${hunt.hasLeaderboard},
      has_photo_stream = ${hunt.hasPhotoStream}, is_joining_closed = ${hunt.isJoiningClosed},
      max_team_size = ${hunt.maxTeamSize}, requires_prepared_team = ${hunt.requiresPreparedTeam}
    WHERE id = ${hunt.id}`);
}

export async function updateWinnersStatus(
  transaction: Transaction,
  huntId: string,
  winnersStatus: WinnersStatus,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE hunts SET winners_status = ${winnersStatus} WHERE id = ${huntId}`);
}

export async function deleteHunt(transaction: Transaction, huntId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM hunts WHERE id = ${huntId}`);
  // This table has no foreign key. A locked row belongs to a running merge, which discards it.
  await transaction.execute(sql`
    DELETE FROM count_changes WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM count_changes WHERE hunt_id = ${huntId} FOR UPDATE SKIP LOCKED
    ))`);
}

export function listEndedUnsettledHunts(database: Queryable, now: Date): Promise<Hunt[]> {
  return database.queryRows(sql`
    SELECT ${HUNT_COLUMNS} FROM hunts
    WHERE status <> 'draft' AND winners_status <> 'final' AND ends_at <= ${now}`);
}

export type MembershipRole = "organizing" | "playing";

interface MembershipQuery {
  userId: string;
  role: MembershipRole;
  after: [joinedAt: string, huntId: string] | undefined;
  limit: number;
}

/** Lists a user's hunts in one role, most recently joined first. */
export function listHuntsOfUser(
  database: Queryable,
  { userId, role, after, limit }: MembershipQuery,
): Promise<(HuntSummary & HuntRoles & { joinedAt: Date })[]> {
  const organizing = sql`SELECT hunt_id, joined_at FROM organizers WHERE user_id = ${userId}`;
  const playing = sql`
    SELECT hunt_id, joined_at FROM participants WHERE user_id = ${userId} AND status = 'active'`;
  return database.queryRows(sql`
    SELECT ${SUMMARY_COLUMNS}, membership.joined_at,
      EXISTS (${organizing} AND hunt_id = hunts.id) AS is_organizer,
      EXISTS (${playing} AND hunt_id = hunts.id) AS is_participant
    FROM (
      ${role === "organizing" ? organizing : playing}
      ${after ? sql`AND (joined_at, hunt_id) < (${after[0]}, ${after[1]})` : empty}
      ORDER BY joined_at DESC, hunt_id DESC
      LIMIT ${limit}
    ) AS membership
    JOIN hunts ON hunts.id = membership.hunt_id
    ORDER BY membership.joined_at DESC, hunts.id DESC`);
}

/** Serializes the transactions that are about to take `joinCode`, which has no row to lock yet. */
export async function lockJoinCode(transaction: Transaction, joinCode: string): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${joinCode}, 0))`);
}
