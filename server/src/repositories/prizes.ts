import sql, { empty } from "sql-template-tag";

import type { Prize, PrizeCounts, PrizeStatus } from "../domain/prizes.js";
import type { Queryable, Transaction } from "./database.js";

export type PrizeRow = Omit<Prize, "reward">;

export interface GrantKey {
  rewardId: string;
  participantId: string;
}

const PRIZE_COLUMNS = sql`
  reward_id, participant_id, claim_code, granted_at, collected_at, holder.competitor_id,
  holder.display_name, holder.avatar_key, holder.team_name, holder.joined_at`;

const HOLDERS = sql`
  SELECT profile.*, team_name, normalized_team_name,
    coalesce(normalized_team_name, lower(display_name)) COLLATE "C" AS sort_name
  FROM participant_profiles AS profile JOIN competitors ON competitors.id = competitor_id`;

/** Someone who has left the hunt or deleted their account has nothing to collect. */
const STATUS_CONDITIONS = {
  uncollected: sql`collected_at IS NULL AND holder.status = 'active' AND holder.user_id IS NOT NULL`,
  collected: sql`collected_at IS NOT NULL`,
};

export function getPrizeCounts(database: Queryable, huntId: string): Promise<PrizeCounts> {
  return database.queryOne(sql`
    SELECT count(*) FILTER (WHERE ${STATUS_CONDITIONS.uncollected})::int AS uncollected_count,
      count(*) FILTER (WHERE ${STATUS_CONDITIONS.collected})::int AS collected_count
    FROM reward_grants JOIN participants AS holder ON holder.id = participant_id
    WHERE holder.hunt_id = ${huntId}
      AND reward_id = ANY (ARRAY(SELECT id FROM rewards WHERE hunt_id = ${huntId}))`);
}

interface PrizeQuery {
  huntId: string;
  status: PrizeStatus;
  rewardId: string | undefined;
  search: string;
  normalizedSearch: string;
  after: [sortName: string, joinedAt: string, participantId: string, rewardId: string] | undefined;
  limit: number;
}

/** Lists prizes by the name of the team or player, and a team's members in the order they joined. */
export function listPrizeRows(
  database: Queryable,
  { huntId, status, rewardId, search, normalizedSearch, after, limit }: PrizeQuery,
): Promise<(PrizeRow & { sortName: string })[]> {
  const searchCondition = sql`AND (
    strpos(lower(display_name), lower(${search})) > 0
    OR strpos(normalized_team_name, nullif(${normalizedSearch}, '')) > 0)`;
  const grants = sql`
    SELECT * FROM reward_grants
    WHERE participant_id = holder.id AND ${STATUS_CONDITIONS[status]}
      ${rewardId ? sql`AND reward_id = ${rewardId}` : empty}
      ${after ? sql`AND (participant_id <> ${after[2]} OR reward_id > ${after[3]})` : empty}`;
  // Each OFFSET 0 keeps this order of work: sort the holders, then read grants until the page is full.
  const sortedHolders = sql`
    SELECT * FROM (${HOLDERS} WHERE competitors.hunt_id = ${huntId} AND profile.hunt_id = ${huntId}) AS holders
    WHERE true ${search ? searchCondition : empty}
      ${after ? sql`AND (sort_name, joined_at, id) >= (${after[0]}, ${after[1]}, ${after[2]})` : empty}
    ORDER BY sort_name, joined_at, id
    OFFSET 0`;
  return database.queryRows(sql`
    SELECT ${PRIZE_COLUMNS}, sort_name
    FROM (
      SELECT * FROM (${sortedHolders}) AS holder WHERE EXISTS (${grants} OFFSET 0)
      ORDER BY sort_name, joined_at, id
      LIMIT ${limit}
    ) AS holder
    CROSS JOIN LATERAL (${grants}) AS grants
    ORDER BY sort_name, holder.joined_at, holder.id, reward_id
    LIMIT ${limit}`);
}

export function findPrizeRow(
  database: Queryable,
  { rewardId, participantId }: GrantKey,
): Promise<PrizeRow | undefined> {
  return database.queryOptional(sql`
    SELECT ${PRIZE_COLUMNS}
    FROM reward_grants JOIN (${HOLDERS}) AS holder ON holder.id = participant_id
    WHERE reward_id = ${rewardId} AND participant_id = ${participantId}`);
}

/** Finds the current or withdrawn grant that a code was issued for, in `huntId` or else any hunt. */
export function findClaim(
  database: Queryable,
  huntId: string,
  claimCode: string,
): Promise<(GrantKey & { huntId: string; isHolderActive: boolean }) | undefined> {
  return database.queryOptional(sql`
    SELECT reward_id, participant_id, hunt_id, status = 'active' AS is_holder_active
    FROM (
      SELECT reward_id, participant_id FROM reward_grants WHERE claim_code = ${claimCode}
      UNION ALL
      SELECT reward_id, participant_id FROM withdrawn_claim_codes WHERE claim_code = ${claimCode}
    ) AS claims
    JOIN participants ON participants.id = participant_id
    ORDER BY hunt_id = ${huntId} DESC
    LIMIT 1`);
}

export async function updateCollectedAt(
  transaction: Transaction,
  { rewardId, participantId }: GrantKey,
  collectedAt: Date | null,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE reward_grants SET collected_at = ${collectedAt}
    WHERE reward_id = ${rewardId} AND participant_id = ${participantId}`);
}
