import sql, { empty } from "sql-template-tag";

import type { Completion, ProgressCompletion } from "../domain/completions.js";
import type { Evidence } from "../domain/evidence.js";
import type { CompetitorTotals, CompletionScore } from "../domain/scoring.js";
import type { Queryable, Transaction } from "./database.js";
import { GRANT_NOTIFICATION_INSERT } from "./notifications.js";

const COMPLETION_COLUMNS = sql`
  completions.id, completions.task_id, completions.participant_id, completions.client_id,
  completions.points_awarded, completions.photo_id, completions.completed_at`;

export interface CompletionWrite {
  completion: Completion & CompletionScore & { receivedAt: Date };
  evidence: Evidence;
  huntId: string;
  competitorId: string;
  expectedVersion: number;
  totals: CompetitorTotals;
  /** Rewards for every member of the competitor. */
  competitorRewardIds: string[];
  /** Rewards for the completing participant alone. */
  participantRewardIds: string[];
}

/**
 * Writes a completion with its photo, totals, grants and their notifications in one statement.
 * Writes nothing and returns false if the competitor's version is no longer `expectedVersion`.
 */
export async function insertCompletion(
  database: Queryable,
  write: CompletionWrite,
): Promise<boolean> {
  const { completion, evidence, totals } = write;
  const photoInsert = sql`
    , photo AS (
      INSERT INTO photos (id, hunt_id, participant_id, task_id, storage_key, caption, created_at)
      SELECT ${completion.photoId}, ${write.huntId}, ${completion.participantId},
        ${completion.taskId}, ${evidence.mediaKey}, nullif(${evidence.caption}, ''),
        ${completion.receivedAt}
      FROM competitor
    )`;
  const grantInsert = sql`
    , grants AS (
      INSERT INTO reward_grants (reward_id, participant_id, granted_at)
      SELECT reward_id, participants.id, ${completion.receivedAt}::timestamptz
      FROM competitor
      JOIN participants ON participants.competitor_id = competitor.id
      CROSS JOIN unnest(${write.competitorRewardIds}::uuid[]) AS reward_id
      WHERE participants.status = 'active'
      UNION ALL
      SELECT reward_id, ${completion.participantId}, ${completion.receivedAt}
      FROM competitor CROSS JOIN unnest(${write.participantRewardIds}::uuid[]) AS reward_id
      ON CONFLICT DO NOTHING
      RETURNING reward_id, participant_id, granted_at
    ), grant_notifications AS (${GRANT_NOTIFICATION_INSERT})`;
  const hasGrants = write.competitorRewardIds.length + write.participantRewardIds.length > 0;
  const rowCount = await database.execute(sql`
    WITH competitor AS (
      UPDATE competitors SET
        score = ${totals.score}, task_count = ${totals.taskCount},
        reached_at = ${totals.reachedAt}, version = version + 1
      WHERE id = ${write.competitorId} AND version = ${write.expectedVersion}
      RETURNING id, version
    ) ${completion.photoId ? photoInsert : empty} ${hasGrants ? grantInsert : empty}
    INSERT INTO completions (
      id, hunt_id, task_id, participant_id, competitor_id, competitor_version, client_id,
      points_awarded, scored_at, photo_id, answer, lat, lng, accuracy_m, is_location_mocked,
      completed_at, received_at
    )
    SELECT ${completion.id}, ${write.huntId}, ${completion.taskId}, ${completion.participantId},
      competitor.id, competitor.version, ${completion.clientId}, ${completion.pointsAwarded},
      ${completion.scoredAt}, ${completion.photoId}, ${evidence.answer}, ${evidence.lat},
      ${evidence.lng}, ${evidence.accuracyM}, ${evidence.isLocationMocked ?? false},
      ${completion.completedAt}, ${completion.receivedAt}
    FROM competitor`);
  return rowCount === 1;
}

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

export interface ScorableCompletion {
  id: string;
  taskId: string;
  competitorId: string;
  taskPoints: number;
  completedAt: Date;
}

/** Lists the completions of the given tasks by the given competitors, in the order received. */
export function listScorableCompletions(
  database: Queryable,
  taskIds: string[],
  competitorIds: string[],
): Promise<ScorableCompletion[]> {
  return database.queryRows(sql`
    SELECT completions.id, task_id, competitor_id, tasks.points AS task_points, completed_at
    FROM completions JOIN tasks ON tasks.id = task_id
    WHERE task_id = ANY (${taskIds}) AND competitor_id = ANY (${competitorIds})
    ORDER BY sequence_number`);
}

export async function updateCompletionScores(
  transaction: Transaction,
  scores: (CompletionScore & { id: string })[],
): Promise<void> {
  await transaction.execute(sql`
    UPDATE completions SET
      points_awarded = score.points_awarded, scored_at = score.scored_at,
      competitor_version = (SELECT version FROM competitors WHERE id = competitor_id)
    FROM unnest(
      ${scores.map(({ id }) => id)}::uuid[],
      ${scores.map(({ pointsAwarded }) => pointsAwarded)}::int[],
      ${scores.map(({ scoredAt }) => scoredAt)}::timestamptz[]
    ) AS score (id, points_awarded, scored_at)
    WHERE completions.id = score.id
      AND (completions.points_awarded, completions.scored_at)
        IS DISTINCT FROM (score.points_awarded, score.scored_at)`);
}

/** Lists each competitor's completions that changed after its given version. */
export function listProgressCompletions(
  database: Queryable,
  competitors: { id: string; afterVersion: number }[],
): Promise<(ProgressCompletion & { competitorId: string })[]> {
  return database.queryRows(sql`
    SELECT ${COMPLETION_COLUMNS}, completions.competitor_id, display_name,
      scored_at IS NOT NULL AS is_scoring
    FROM unnest(
      ${competitors.map(({ id }) => id)}::uuid[],
      ${competitors.map(({ afterVersion }) => afterVersion)}::int[]
    ) AS competitor (id, after_version)
    JOIN completions ON completions.competitor_id = competitor.id
      AND competitor_version > after_version
    JOIN participant_profiles ON participant_profiles.id = participant_id
    ORDER BY sequence_number`);
}
