import sql, { empty } from "sql-template-tag";

import type { Team } from "../domain/participants.js";
import type { RosterTeam } from "../domain/roster.js";
import type { Queryable, Transaction } from "./database.js";

const TEAM_COLUMNS = sql`
  id, team_name AS name, is_closed,
  (
    SELECT count(*)::int FROM participants
    WHERE competitor_id = competitors.id AND status = 'active'
  ) AS member_count`;

const ROSTER_TEAM_COLUMNS = sql`${TEAM_COLUMNS}, score, is_prepared, is_disqualified`;

export interface TeamMember {
  participantId: string;
  displayName: string;
  avatarKey: string | null;
  joinedAt: Date;
}

export function findTeamByName(
  database: Queryable,
  huntId: string,
  normalizedName: string,
): Promise<RosterTeam | undefined> {
  return database.queryOptional(sql`
    SELECT ${ROSTER_TEAM_COLUMNS} FROM competitors
    WHERE hunt_id = ${huntId} AND normalized_team_name = ${normalizedName}`);
}

export function findTeam(
  database: Queryable,
  huntId: string,
  teamId: string,
): Promise<RosterTeam | undefined> {
  return database.queryOptional(sql`
    SELECT ${ROSTER_TEAM_COLUMNS} FROM competitors
    WHERE hunt_id = ${huntId} AND id = ${teamId} AND team_name IS NOT NULL`);
}

export async function countPreparedTeams(database: Queryable, huntId: string): Promise<number> {
  const { teamCount } = await database.queryOne<{ teamCount: number }>(sql`
    SELECT count(*)::int AS team_count FROM competitors WHERE hunt_id = ${huntId} AND is_prepared`);
  return teamCount;
}

/** The hunt must be locked and have no participant. */
export async function deletePreparedTeams(transaction: Transaction, huntId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM competitors WHERE hunt_id = ${huntId} AND is_prepared`);
}

/** Returns those of `competitorIds` that are teams. */
export function listTeamsById(database: Queryable, competitorIds: string[]): Promise<Team[]> {
  return database.queryRows(sql`
    SELECT ${TEAM_COLUMNS} FROM competitors
    WHERE id = ANY (${competitorIds}) AND team_name IS NOT NULL`);
}

interface TeamQuery {
  huntId: string;
  normalizedSearch: string;
  isPreparedOnly: boolean;
  after: [normalizedName: string] | undefined;
  limit: number;
}

/** Lists a hunt's teams by name. */
export function listTeams(
  database: Queryable,
  { huntId, normalizedSearch, isPreparedOnly, after, limit }: TeamQuery,
): Promise<(RosterTeam & { normalizedTeamName: string })[]> {
  return database.queryRows(sql`
    SELECT ${ROSTER_TEAM_COLUMNS}, normalized_team_name FROM competitors
    WHERE hunt_id = ${huntId} AND normalized_team_name > ${after?.[0] ?? ""}
      ${normalizedSearch ? sql`AND strpos(normalized_team_name, ${normalizedSearch}) > 0` : empty}
      ${isPreparedOnly ? sql`AND is_prepared` : empty}
    ORDER BY normalized_team_name
    LIMIT ${limit}`);
}

interface TeamMemberQuery {
  teamId: string;
  after: [joinedAt: string, participantId: string] | undefined;
  limit: number;
}

export function listTeamMembers(
  database: Queryable,
  { teamId, after, limit }: TeamMemberQuery,
): Promise<TeamMember[]> {
  return database.queryRows(sql`
    SELECT id AS participant_id, display_name, avatar_key, joined_at FROM participant_profiles
    WHERE competitor_id = ${teamId} AND status = 'active'
      ${after ? sql`AND (joined_at, id) > (${after[0]}, ${after[1]})` : empty}
    ORDER BY joined_at, id
    LIMIT ${limit}`);
}

export async function updateTeamClosed(
  transaction: Transaction,
  teamId: string,
  isClosed: boolean,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE competitors SET is_closed = ${isClosed} WHERE id = ${teamId}`,
  );
}
