import sql, { empty, type Sql } from "sql-template-tag";

import type { ParticipantStatus } from "../domain/participants.js";
import type { RosterPlayer } from "../domain/roster.js";
import type { Queryable } from "./database.js";

/** Adds the competitor and totals to the rows of `participant_profiles` that `source` yields. */
function selectRosterPlayers(source: Sql): Sql {
  return sql`
    SELECT player.id, player.competitor_id, display_name, avatar_key, team_name, player.status,
      assigned_name IS NOT NULL AS is_renamed, is_disqualified, player.joined_at,
      EXISTS (
        SELECT FROM organizers WHERE hunt_id = player.hunt_id AND user_id = player.user_id
      ) AS is_organizer,
      totals.points, totals.completion_count
    FROM (${source}) AS player
    JOIN competitors ON competitors.id = player.competitor_id
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(points_awarded), 0)::int AS points, count(*)::int AS completion_count
      FROM completions WHERE participant_id = player.id AND status = 'accepted'
    ) AS totals`;
}

/** Ignores case and accents. */
function foldText(text: Sql): Sql {
  return sql`lower(regexp_replace(normalize(${text}, NFKD), '[\\u0300-\\u036f]', '', 'g'))`;
}

function buildSearchCondition(huntId: string, search: string): Sql {
  const foldedSearch = foldText(sql`${search}::text`);
  return sql`(
    strpos(${foldText(sql`display_name`)}, ${foldedSearch}) > 0
    OR competitor_id IN (
      SELECT id FROM competitors
      WHERE hunt_id = ${huntId} AND strpos(${foldText(sql`team_name`)}, ${foldedSearch}) > 0
    )
  )`;
}

export interface RosterFilter {
  /** Matches a part of the player's name or of their team's. */
  search?: string;
  teamId?: string;
  status?: ParticipantStatus;
}

interface RosterQuery extends RosterFilter {
  huntId: string;
  after: [joinedAt: string, participantId: string] | undefined;
  limit: number;
}

/** Lists a hunt's participants, most recently joined first. */
export function listRosterPlayers(
  database: Queryable,
  { huntId, search, teamId, status, after, limit }: RosterQuery,
): Promise<RosterPlayer[]> {
  const page = sql`
    SELECT * FROM participant_profiles
    WHERE hunt_id = ${huntId}
      ${search ? sql`AND ${buildSearchCondition(huntId, search)}` : empty}
      ${teamId ? sql`AND competitor_id = ${teamId}` : empty}
      ${status ? sql`AND status = ${status}` : empty}
      ${after ? sql`AND (joined_at, id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY joined_at DESC, id DESC
    LIMIT ${limit}`;
  return database.queryRows(sql`
    ${selectRosterPlayers(page)} ORDER BY player.joined_at DESC, player.id DESC`);
}

export interface CompetitorDetails {
  teamName: string | null;
  isDisqualified: boolean;
  /** Of every status. */
  participantIds: string[];
}

export function findCompetitorDetails(
  database: Queryable,
  huntId: string,
  competitorId: string,
): Promise<CompetitorDetails | undefined> {
  return database.queryOptional(sql`
    SELECT team_name, is_disqualified,
      ARRAY(SELECT id FROM participants WHERE competitor_id = competitors.id) AS participant_ids
    FROM competitors WHERE hunt_id = ${huntId} AND id = ${competitorId}`);
}
