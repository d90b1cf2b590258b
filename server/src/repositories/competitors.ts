import sql, { empty } from "sql-template-tag";

import { selectTieBreakTime, type TotalsChange } from "./completions.js";
import type { Queryable, Transaction } from "./database.js";

export interface NewCompetitor {
  huntId: string;
  teamName: string | null;
  normalizedTeamName: string | null;
  joinedAt: Date;
}

export interface CompetitorScore {
  id: string;
  score: number;
}

export async function insertCompetitor(
  transaction: Transaction,
  competitor: NewCompetitor,
): Promise<string> {
  const { id } = await transaction.queryOne<{ id: string }>(sql`
    INSERT INTO competitors (hunt_id, team_name, normalized_team_name, joined_at)
    VALUES (
      ${competitor.huntId}, ${competitor.teamName}, ${competitor.normalizedTeamName},
      ${competitor.joinedAt}
    )
    RETURNING id`);
  return id;
}

/**
 * Locks the given competitors of a hunt, or all of them, and increments their versions. A
 * concurrent completion that read the previous version waits for the commit and then reads again.
 * To lock more than one competitor, hold the hunt's lock.
 */
export function lockCompetitors(
  transaction: Transaction,
  huntId: string,
  competitorIds?: string[],
): Promise<CompetitorScore[]> {
  return transaction.queryRows(sql`
    UPDATE competitors SET version = version + 1
    WHERE hunt_id = ${huntId} ${competitorIds ? sql`AND id = ANY (${competitorIds})` : empty}
    RETURNING id, score`);
}

/** Sets the totals of locked competitors to the aggregate of their completions. */
export function updateCompetitorTotals(
  transaction: Transaction,
  competitorIds: string[],
): Promise<CompetitorScore[]> {
  return transaction.queryRows(sql`
    UPDATE competitors SET (score, task_count, reached_at) = (
      SELECT coalesce(sum(points_awarded), 0), count(scored_at),
        max(${selectTieBreakTime(sql`completions`)})
      FROM completions WHERE competitor_id = competitors.id
    )
    WHERE id = ANY (${competitorIds})
    RETURNING id, score`);
}

/** Like `updateCompetitorTotals`, but reads completions only to replace a lost tie-break time. */
export function applyTotalsChanges(
  transaction: Transaction,
  changes: TotalsChange[],
): Promise<CompetitorScore[]> {
  return transaction.queryRows(sql`
    UPDATE competitors SET
      score = score + "scoreChange", task_count = task_count + "taskCountChange",
      reached_at = CASE
        WHEN "lostTime" >= reached_at THEN (
          SELECT max(${selectTieBreakTime(sql`completions`)}) FROM completions
          WHERE competitor_id = competitors.id
        )
        ELSE greatest(reached_at, "latestTime")
      END
    FROM json_to_recordset(${JSON.stringify(changes)}) AS change (
      "competitorId" uuid, "scoreChange" int, "taskCountChange" int, "lostTime" timestamptz,
      "latestTime" timestamptz
    )
    WHERE id = "competitorId"
    RETURNING id, score`);
}

/** Returns whether it was deleted. A prepared team never is. */
export async function deleteCompetitorIfEmpty(
  database: Queryable,
  competitorId: string,
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    DELETE FROM competitors
    WHERE id = ${competitorId} AND NOT is_prepared
      AND NOT EXISTS (SELECT FROM participants WHERE competitor_id = competitors.id)`);
  return rowCount > 0;
}
