import sql, { empty, type Sql } from "sql-template-tag";

import type { LeaderboardEntry, RankedEntry, Standing } from "../domain/leaderboard.js";
import type { Queryable } from "./database.js";

/** The leaderboard's condition and order. Both match the index `competitors_ranking`. */
export const IS_RANKED = sql`
  (competitors.score > 0 AND NOT competitors.is_disqualified AND NOT competitors.is_vacant)`;
export const RANK_KEY = sql`-competitors.score, competitors.reached_at, competitors.joined_at, competitors.id`;
const REVERSED_RANK_KEY = sql`
  -competitors.score DESC, competitors.reached_at DESC, competitors.joined_at DESC,
  competitors.id DESC`;

/**
 * Selects the entry columns of the competitors that `source` yields, under the alias `entry`. The
 * names are in camelCase, so that a row keeps them inside `json_agg`.
 */
function selectEntries(source: Sql, extraColumns: Sql): Sql {
  return sql`
    SELECT entry.id, coalesce(entry.team_name, player.display_name) AS name,
      player.avatar_key AS "avatarKey",
      EXISTS (
        SELECT FROM participants JOIN organizers USING (hunt_id, user_id)
        WHERE participants.competitor_id = entry.id
        OFFSET 0 -- Keeps this a lookup per entry, not a scan of every hunt's participants.
      ) AS "isOrganizer",
      entry.score, entry.task_count AS "taskCount", ${extraColumns}
    FROM (${source}) AS entry
    LEFT JOIN LATERAL (
      SELECT display_name, avatar_key FROM participant_profiles
      WHERE competitor_id = entry.id AND entry.team_name IS NULL
      LIMIT 1
    ) AS player ON true`;
}

export type RankCursor = [
  rank: number,
  score: number,
  reachedAt: string,
  joinedAt: string,
  id: string,
];

interface RankRange {
  huntId: string;
  after?: RankCursor;
  limit: number;
}

function selectRankedEntries({ huntId, after, limit }: RankRange): Sql {
  const page = sql`
    SELECT *, row_number() OVER (ORDER BY ${RANK_KEY})::int + ${after?.[0] ?? 0} AS rank
    FROM competitors
    WHERE hunt_id = ${huntId} AND ${IS_RANKED}
      ${after ? sql`AND (${RANK_KEY}) > (${-after[1]}, ${after[2]}, ${after[3]}, ${after[4]})` : empty}
    ORDER BY ${RANK_KEY}
    LIMIT ${limit}`;
  const rankColumns = sql`
    entry.rank, to_json(entry.reached_at) AS "reachedAt", to_json(entry.joined_at) AS "joinedAt"`;
  return sql`${selectEntries(page, rankColumns)} ORDER BY entry.rank`;
}

export function listRankedEntries(database: Queryable, range: RankRange): Promise<RankedEntry[]> {
  return database.querySharedRows(selectRankedEntries(range));
}

export type OwnEntry = Omit<LeaderboardEntry, "rank"> & Standing;

export function findOwnEntry(
  database: Queryable,
  competitorId: string,
): Promise<OwnEntry | undefined> {
  const ahead = sql`
    FROM competitors
    WHERE competitors.hunt_id = entry.hunt_id AND ${IS_RANKED}
      AND (${RANK_KEY}) < (-entry.score, entry.reached_at, entry.joined_at, entry.id)`;
  return database.queryOptional(
    selectEntries(
      sql`SELECT *, ${IS_RANKED} AS is_ranked FROM competitors WHERE id = ${competitorId}`,
      sql`
        CASE WHEN entry.is_ranked THEN (SELECT count(*)::int + 1 ${ahead}) END AS rank,
        CASE WHEN entry.is_ranked THEN (
          SELECT competitors.score - entry.score ${ahead} ORDER BY ${REVERSED_RANK_KEY} LIMIT 1
        ) END AS points_behind`,
    ),
  );
}

export async function countRankedEntries(database: Queryable, huntId: string): Promise<number> {
  const [row] = await database.querySharedRows<{ rankedCount: number }>(sql`
    SELECT count(*)::int AS ranked_count FROM competitors WHERE hunt_id = ${huntId} AND ${IS_RANKED}`);
  return row?.rankedCount ?? 0;
}

/** A hunt's top entries, and all of its competitors from the same snapshot. */
export interface RankingSnapshot {
  topEntries: RankedEntry[];
  /** `ids`, `scores` and `versions` are parallel: the ranked competitors in order, then the others. */
  ids: string[];
  scores: number[];
  versions: number[];
  rankedCount: number;
  hasTeams: boolean;
}

/** Arrays in one row cost a fraction of the time and memory of a row per competitor. */
export function readRankingSnapshot(
  database: Queryable,
  huntId: string,
  topEntryCount: number,
): Promise<RankingSnapshot> {
  return database.queryOne(sql`
    SELECT
      (
        SELECT coalesce(json_agg(top_entry), '[]')
        FROM (${selectRankedEntries({ huntId, limit: topEntryCount })}) AS top_entry
      ) AS top_entries,
      coalesce(json_agg(id), '[]') AS ids, coalesce(json_agg(score), '[]') AS scores,
      coalesce(json_agg(version), '[]') AS versions,
      (count(*) FILTER (WHERE is_ranked))::int AS ranked_count, count(team_name) > 0 AS has_teams
    FROM (
      SELECT id, score, version, team_name, ${IS_RANKED} AS is_ranked FROM competitors
      WHERE hunt_id = ${huntId}
      ORDER BY is_ranked DESC, ${RANK_KEY}
    ) AS ordered`);
}
