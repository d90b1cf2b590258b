import sql, { type Sql } from "sql-template-tag";

import type { Completion, ProgressCompletion } from "../domain/completions.js";
import type { Deductions, PricedTask } from "../domain/deductions.js";
import type { CompletionScore, ScoreParts } from "../domain/scoring.js";
import { type CompetitorVersion, unnestCompetitorVersions } from "./competitor-versions.js";
import type { Queryable, Transaction } from "./database.js";
import { DEDUCTION_COLUMNS } from "./task-states.js";

export const COMPLETION_COLUMNS = sql`
  completions.id, completions.task_id, completions.participant_id, completions.client_id,
  completions.points_awarded, completions.photo_id, completions.completed_at, completions.status,
  completions.rejection_reason`;

export function findCompletion(
  database: Queryable,
  completionId: string,
): Promise<Completion | undefined> {
  return database.queryOptional(sql`
    SELECT ${COMPLETION_COLUMNS} FROM completions WHERE id = ${completionId}`);
}

export async function hasParticipantCompletions(
  database: Queryable,
  participantId: string,
): Promise<boolean> {
  const row = await database.queryOptional(sql`
    SELECT FROM completions WHERE participant_id = ${participantId} LIMIT 1`);
  return row !== undefined;
}

export interface ScorableCompletion extends Omit<ScoreParts, "taskPoints">, PricedTask, Deductions {
  id: string;
  taskId: string;
  competitorId: string;
  completedAt: Date;
}

/** Lists the completions of the given tasks by the given competitors, in the order received. */
export function listScorableCompletions(
  database: Queryable,
  taskIds: string[],
  competitorIds: string[],
): Promise<ScorableCompletion[]> {
  return database.queryRows(sql`
    SELECT completions.id, task_id, competitor_id, completed_at, status, adjustment, points,
      hint_cost, choices, answers, ${DEDUCTION_COLUMNS}
    FROM completions
    LEFT JOIN deductions USING (competitor_id, task_id)
    JOIN tasks ON tasks.id = task_id
    WHERE task_id = ANY (${taskIds}) AND competitor_id = ANY (${competitorIds})
    ORDER BY sequence_number`);
}

/** A completion's tie-break time, which it has only while it carries points. */
export function selectTieBreakTime(row: Sql): Sql {
  return sql`
    CASE WHEN ${row}.points_awarded > 0 THEN coalesce(${row}.scored_at, ${row}.completed_at) END`;
}

/** How a competitor's totals differ after some of its completions were scored again. */
export interface TotalsChange {
  competitorId: string;
  scoreChange: number;
  taskCountChange: number;
  /** The latest tie-break time that one of those completions no longer has. */
  lostTime: Date | null;
  latestTime: Date | null;
}

export function updateCompletionScores(
  transaction: Transaction,
  scores: (CompletionScore & { id: string })[],
): Promise<TotalsChange[]> {
  return transaction.queryRows(sql`
    WITH changes AS (
      UPDATE completions SET
        points_awarded = score.points_awarded, scored_at = score.scored_at,
        competitor_version = (SELECT version FROM competitors WHERE id = completions.competitor_id)
      FROM unnest(
        ${scores.map(({ id }) => id)}::uuid[],
        ${scores.map(({ pointsAwarded }) => pointsAwarded)}::int[],
        ${scores.map(({ scoredAt }) => scoredAt)}::timestamptz[]
      ) AS score (id, points_awarded, scored_at)
      JOIN completions AS previous USING (id)
      WHERE completions.id = score.id
        AND (previous.points_awarded, previous.scored_at)
          IS DISTINCT FROM (score.points_awarded, score.scored_at)
      RETURNING previous.competitor_id, score.points_awarded - previous.points_awarded AS points,
        num_nonnulls(score.scored_at) - num_nonnulls(previous.scored_at) AS task_count,
        ${selectTieBreakTime(sql`previous`)} AS previous_time,
        ${selectTieBreakTime(sql`completions`)} AS current_tie_break_time
    )
    SELECT competitor_id, sum(points)::int AS score_change, sum(task_count)::int AS task_count_change,
      max(nullif(previous_time, current_tie_break_time)) AS lost_time,
      max(current_tie_break_time) AS latest_time
    FROM changes GROUP BY competitor_id`);
}

/** Takes a task's completions out of the scores, which must be recomputed next. */
export async function rejectCompletionsOfTask(
  transaction: Transaction,
  taskId: string,
): Promise<void> {
  await transaction.execute(
    sql`UPDATE completions SET status = 'rejected' WHERE task_id = ${taskId}`,
  );
}

/** Lists each competitor's completions that changed after its given version. */
export function listProgressCompletions(
  database: Queryable,
  competitors: CompetitorVersion[],
): Promise<(ProgressCompletion & { competitorId: string })[]> {
  return database.queryRows(sql`
    SELECT ${COMPLETION_COLUMNS}, completions.competitor_id, display_name,
      scored_at IS NOT NULL AS is_scoring
    FROM ${unnestCompetitorVersions(competitors)}
    JOIN completions ON completions.competitor_id = competitor.id
      AND competitor_version > after_version AND completions.status <> 'held'
    JOIN participant_profiles ON participant_profiles.id = participant_id
    ORDER BY sequence_number`);
}
