import sql from "sql-template-tag";

import type { Deductions } from "../domain/deductions.js";
import type { HuntSchedule } from "../domain/hunts.js";
import type { Threshold } from "../domain/rewards.js";
import type { CompetitorTotals } from "../domain/scoring.js";
import type { Task } from "../domain/tasks.js";
import { alignRows, unnestItems, type WithItemIndex } from "./batch-rows.js";
import type { Queryable } from "./database.js";
import { DEDUCTION_COLUMNS, selectScoredAt } from "./task-states.js";
import { TASK_COLUMNS } from "./tasks.js";

export interface SubmissionKey {
  taskId: string;
  userId: string;
  /** Null for a request that is not a completion. */
  clientId: string | null;
}

/**
 * Everything that decides one participant's submission for one task, from one snapshot: the task,
 * its hunt's schedule, the competitor's totals and deductions, and the fields below.
 */
export interface CompletionState extends Task, HuntSchedule, CompetitorTotals, Deductions {
  participantId: string;
  joinedAt: Date;
  hasCompletions: boolean;
  competitorId: string;
  version: number;
  /** The participant's completion with this `clientId`, or else their accepted one of this task. */
  existingCompletionId: string | null;
  /** When a teammate scored the task, if one has. */
  teamScoredAt: Date | null;
  isPrerequisiteCompleted: boolean;
  /** The threshold rewards within reach of this submission. */
  thresholds: Threshold[];
}

/** A state is undefined unless its task exists and its user is an active participant of the hunt. */
export async function findCompletionStates(
  database: Queryable,
  keys: readonly SubmissionKey[],
): Promise<(CompletionState | undefined)[]> {
  const rows = await database.queryRows<WithItemIndex<CompletionState>>(sql`
    SELECT item_index, ${TASK_COLUMNS},
      hunts.status, hunts.starts_at, hunts.ends_at, hunts.planned_ends_at,
      participants.id AS participant_id, participants.joined_at, participants.competitor_id,
      competitors.score, competitors.task_count, competitors.reached_at, competitors.version,
      has_completions,
      coalesce(
        (
          SELECT id FROM completions
          WHERE participant_id = participants.id AND client_id = "clientId"
        ),
        (
          SELECT id FROM completions
          WHERE task_id = tasks.id AND participant_id = participants.id AND status = 'accepted'
        )
      ) AS existing_completion_id,
      ${selectScoredAt(sql`competitors.id`, sql`tasks.id`)} AS team_scored_at,
      tasks.prerequisite_task_id IS NOT NULL
        AND ${selectScoredAt(sql`competitors.id`, sql`tasks.prerequisite_task_id`)} IS NOT NULL
        AS is_prerequisite_completed,
      ${DEDUCTION_COLUMNS},
      (
        SELECT coalesce(
          json_agg(json_build_object('id', id, 'thresholdPoints', threshold_points)), '[]'
        )
        FROM rewards WHERE hunt_id = hunts.id AND NOT competitors.is_disqualified
          AND threshold_points <= competitors.score + tasks.points
          AND (threshold_points > competitors.score OR NOT has_completions)
      ) AS thresholds
    FROM ${unnestItems(keys, sql`"taskId" uuid, "userId" uuid, "clientId" uuid`)}
    JOIN tasks ON tasks.id = "taskId"
    JOIN hunts ON hunts.id = tasks.hunt_id
    JOIN participants ON participants.hunt_id = hunts.id AND participants.user_id = "userId"
    JOIN competitors ON competitors.id = participants.competitor_id
    LEFT JOIN deductions ON deductions.competitor_id = competitors.id AND deductions.task_id = tasks.id
    CROSS JOIN LATERAL (
      SELECT EXISTS (
        SELECT FROM completions WHERE participant_id = participants.id AND status <> 'held'
      ) AS has_completions
      OFFSET 0
    ) AS history
    WHERE participants.status = 'active'`);
  return alignRows(keys, rows);
}
