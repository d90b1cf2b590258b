import sql, { empty } from "sql-template-tag";

import type { ParticipantStatus } from "../domain/participants.js";
import type { Transaction } from "./database.js";

// Each function expects the hunt and the competitors that it names to be locked.

export async function updateAssignedName(
  transaction: Transaction,
  participantId: string,
  assignedName: string | null,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE participants SET assigned_name = ${assignedName}
    WHERE id = ${participantId} AND user_id IS NOT NULL`);
}

/** Also keeps the hunt's count of active participants. */
export async function updateParticipantStatus(
  transaction: Transaction,
  { id, huntId }: { id: string; huntId: string },
  status: ParticipantStatus,
): Promise<void> {
  await transaction.execute(sql`UPDATE participants SET status = ${status} WHERE id = ${id}`);
  await transaction.execute(sql`
    UPDATE hunts SET participant_count = (
      SELECT count(*) FROM participants WHERE hunt_id = hunts.id AND status = 'active'
    )
    WHERE id = ${huntId}`);
}

/** Records whether each competitor is without an active participant. */
export async function updateVacancies(
  transaction: Transaction,
  competitorIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    UPDATE competitors SET is_vacant = NOT EXISTS (
      SELECT FROM participants WHERE competitor_id = competitors.id AND status = 'active'
    )
    WHERE id = ANY (${competitorIds})`);
}

export async function updateDisqualification(
  transaction: Transaction,
  competitorId: string,
  isDisqualified: boolean,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE competitors SET is_disqualified = ${isDisqualified} WHERE id = ${competitorId}`);
}

export async function updateTeamName(
  transaction: Transaction,
  teamId: string,
  { teamName, normalizedTeamName }: { teamName: string; normalizedTeamName: string },
): Promise<void> {
  await transaction.execute(sql`
    UPDATE competitors SET team_name = ${teamName}, normalized_team_name = ${normalizedTeamName}
    WHERE id = ${teamId}`);
}

export async function updateTeamPrepared(
  transaction: Transaction,
  teamId: string,
  isPrepared: boolean,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE competitors SET is_prepared = ${isPrepared} WHERE id = ${teamId}`);
}

export interface Move {
  participantId: string;
  sourceTeamId: string;
  targetTeamId: string;
}

/**
 * Adds the source team's deductions to the target team's, for the tasks that the target team has
 * not scored: all of them, or those that the participant has a completion of.
 */
export async function copyDeductions(
  transaction: Transaction,
  { participantId, sourceTeamId, targetTeamId }: Move,
  taskScope: "all" | "completed",
): Promise<void> {
  const completedCondition = sql`
    AND task_id IN (SELECT task_id FROM completions WHERE participant_id = ${participantId})`;
  await transaction.execute(sql`
    INSERT INTO deductions (competitor_id, task_id, is_hint_opened, wrong_choices, competitor_version)
    SELECT target.id, task_id, is_hint_opened, wrong_choices, target.version
    FROM deductions JOIN competitors AS target ON target.id = ${targetTeamId}
    WHERE competitor_id = ${sourceTeamId}
      ${taskScope === "completed" ? completedCondition : empty}
      AND task_id NOT IN (
        SELECT task_id FROM completions
        WHERE competitor_id = ${targetTeamId} AND scored_at IS NOT NULL
      )
    ON CONFLICT (competitor_id, task_id) DO UPDATE SET
      is_hint_opened = deductions.is_hint_opened OR excluded.is_hint_opened,
      wrong_choices = ARRAY(
        SELECT DISTINCT unnest(deductions.wrong_choices || excluded.wrong_choices)
      ),
      competitor_version = excluded.competitor_version`);
}

/** Assigns the participant's completions to the target team, and returns their task ids. */
export async function moveCompletions(
  transaction: Transaction,
  { participantId, targetTeamId }: Move,
): Promise<string[]> {
  const rows = await transaction.queryRows<{ taskId: string }>(sql`
    UPDATE completions SET competitor_id = target.id, competitor_version = target.version
    FROM competitors AS target
    WHERE target.id = ${targetTeamId} AND participant_id = ${participantId}
    RETURNING task_id`);
  return rows.map(({ taskId }) => taskId);
}
