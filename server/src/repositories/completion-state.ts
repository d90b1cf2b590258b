import sql from "sql-template-tag";

import type { HuntSchedule } from "../domain/hunts.js";
import type { Threshold } from "../domain/rewards.js";
import type { CompetitorTotals } from "../domain/scoring.js";
import type { Task } from "../domain/tasks.js";
import type { Queryable } from "./database.js";
import { TASK_COLUMNS } from "./tasks.js";

/** Everything that decides one participant's submission for one task, from one snapshot. */
export interface CompletionState {
  task: Task;
  hunt: HuntSchedule;
  participant: { id: string; joinedAt: Date; hasCompletions: boolean };
  competitor: CompetitorTotals & { id: string; version: number };
  /** The participant's completion with this `clientId`, or else of this task. */
  existingCompletionId: string | null;
  /** When a teammate scored the task, if one has. */
  teamScoredAt: Date | null;
  thresholds: Threshold[];
}

type StateRow = Task &
  HuntSchedule &
  CompetitorTotals &
  Pick<CompletionState, "existingCompletionId" | "teamScoredAt" | "thresholds"> & {
    participantId: string;
    joinedAt: Date;
    hasCompletions: boolean;
    competitorId: string;
    version: number;
  };

/** Returns undefined unless the task exists and the user is an active participant of its hunt. */
export async function findCompletionState(
  database: Queryable,
  { taskId, userId, clientId }: { taskId: string; userId: string; clientId: string },
): Promise<CompletionState | undefined> {
  const row = await database.queryOptional<StateRow>(sql`
    SELECT ${TASK_COLUMNS}, hunts.status, hunts.starts_at, hunts.ends_at,
      participants.id AS participant_id, participants.joined_at, participants.competitor_id,
      competitors.score, competitors.task_count, competitors.reached_at, competitors.version,
      EXISTS (SELECT FROM completions WHERE participant_id = participants.id) AS has_completions,
      coalesce(
        (SELECT id FROM completions WHERE participant_id = participants.id AND client_id = ${clientId}),
        (SELECT id FROM completions WHERE participant_id = participants.id AND task_id = tasks.id)
      ) AS existing_completion_id,
      (
        SELECT max(scored_at) FROM completions
        WHERE competitor_id = competitors.id AND task_id = tasks.id
      ) AS team_scored_at,
      (
        SELECT coalesce(json_agg(json_build_object('id', id, 'thresholdPoints', threshold_points)), '[]')
        FROM rewards WHERE hunt_id = hunts.id AND threshold_points IS NOT NULL
      ) AS thresholds
    FROM tasks
    JOIN hunts ON hunts.id = tasks.hunt_id
    JOIN participants ON participants.hunt_id = hunts.id
    JOIN competitors ON competitors.id = participants.competitor_id
    WHERE tasks.id = ${taskId} AND participants.user_id = ${userId}
      AND participants.status = 'active'`);
  return row && toCompletionState(row);
}

function toCompletionState(row: StateRow): CompletionState {
  const { status, startsAt, endsAt, participantId, joinedAt, hasCompletions, ...rest } = row;
  const { competitorId, version, score, taskCount, reachedAt, ...remainder } = rest;
  const { existingCompletionId, teamScoredAt, thresholds, ...task } = remainder;
  return {
    task,
    hunt: { status, startsAt, endsAt },
    participant: { id: participantId, joinedAt, hasCompletions },
    competitor: { id: competitorId, version, score, taskCount, reachedAt },
    existingCompletionId,
    teamScoredAt,
    thresholds,
  };
}
