import sql, { empty, type Sql } from "sql-template-tag";

import type { CompletionSource } from "../domain/completions.js";
import type { ReviewedCompletion, ReviewFilter } from "../domain/review.js";
import { COMPLETION_COLUMNS } from "./completions.js";
import type { Queryable, Transaction } from "./database.js";

/** Each condition matches a partial index. */
const FILTER_CONDITIONS: Record<ReviewFilter, Sql> = {
  pending: sql`flags <> '{}' AND reviewed_at IS NULL`,
  flagged: sql`flags <> '{}'`,
  rejected: sql`status = 'rejected'`,
};

function selectReviewedCompletions(source: Sql): Sql {
  return sql`
    SELECT ${COMPLETION_COLUMNS}, completions.hunt_id, completions.competitor_id, sequence_number,
      source, flags, adjustment, answer, completions.lat, completions.lng, accuracy_m, received_at,
      reviewed_at, scored_at IS NOT NULL AS is_scoring, display_name, avatar_key, team_name,
      tasks.title AS task_title, tasks.type AS task_type,
      (
        SELECT json_build_object(
          'storageKey', storage_key, 'thumbhash', thumbhash, 'caption', caption, 'hidden', hidden
        )
        FROM photos JOIN media ON media.key = storage_key WHERE photos.id = photo_id
      ) AS photo
    FROM (${source}) AS completions
    JOIN tasks ON tasks.id = task_id
    JOIN participant_profiles ON participant_profiles.id = participant_id
    JOIN competitors ON competitors.id = completions.competitor_id
    ORDER BY sequence_number DESC`;
}

export function findReviewedCompletion(
  database: Queryable,
  completionId: string,
): Promise<ReviewedCompletion | undefined> {
  return database.queryOptional(
    selectReviewedCompletions(sql`SELECT * FROM completions WHERE id = ${completionId}`),
  );
}

export interface ReviewQuery {
  taskId?: string;
  competitorId?: string;
  filter?: ReviewFilter;
}

/** Lists a hunt's completions, most recently received first. */
export function listReviewedCompletions(
  database: Queryable,
  huntId: string,
  query: ReviewQuery & { after: [string] | undefined; limit: number },
): Promise<(ReviewedCompletion & { sequenceNumber: string })[]> {
  const { taskId, competitorId, filter, after, limit } = query;
  return database.queryRows(
    selectReviewedCompletions(sql`
      SELECT * FROM completions
      WHERE hunt_id = ${huntId}
        ${taskId ? sql`AND task_id = ${taskId}` : empty}
        ${competitorId ? sql`AND competitor_id = ${competitorId}` : empty}
        ${filter ? sql`AND ${FILTER_CONDITIONS[filter]}` : empty}
        ${after ? sql`AND sequence_number < ${after[0]}` : empty}
      ORDER BY sequence_number DESC
      LIMIT ${limit}`),
  );
}

/** Writes an organizer's decision. The competitor must be locked, and its scores recomputed next. */
export async function updateCompletionReview(
  transaction: Transaction,
  completion: ReviewedCompletion,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE completions SET
      status = ${completion.status}, rejection_reason = ${completion.rejectionReason},
      adjustment = ${completion.adjustment}, reviewed_at = ${completion.reviewedAt},
      competitor_version = (SELECT version FROM competitors WHERE id = competitor_id)
    WHERE id = ${completion.id}`);
}

export async function findAcceptedCompletionId(
  database: Queryable,
  taskId: string,
  participantId: string,
): Promise<string | undefined> {
  const row = await database.queryOptional<{ id: string }>(sql`
    SELECT id FROM completions
    WHERE task_id = ${taskId} AND participant_id = ${participantId} AND status = 'accepted'`);
  return row?.id;
}

export interface Credit {
  participantId: string;
  clientId: string;
  completedAt: Date;
  answer: string | null;
}

/**
 * Inserts accepted completions without points, or moves an accepted one to the credit's earlier
 * time. The competitors must be locked, and their scores recomputed next.
 */
export async function upsertCredits(
  transaction: Transaction,
  { taskId, source, receivedAt }: { taskId: string; source: CompletionSource; receivedAt: Date },
  credits: Credit[],
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO completions (
      id, hunt_id, task_id, participant_id, competitor_id, competitor_version, client_id, source,
      points_awarded, answer, completed_at, received_at
    )
    SELECT gen_random_uuid(), participants.hunt_id, ${taskId}, participants.id, competitors.id,
      competitors.version, credit.client_id, ${source}, 0, credit.answer, credit.completed_at,
      greatest(credit.completed_at, ${receivedAt})
    FROM unnest(
      ${credits.map(({ participantId }) => participantId)}::uuid[],
      ${credits.map(({ clientId }) => clientId)}::uuid[],
      ${credits.map(({ completedAt }) => completedAt)}::timestamptz[],
      ${credits.map(({ answer }) => answer)}::text[]
    ) AS credit (participant_id, client_id, completed_at, answer)
    JOIN participants ON participants.id = credit.participant_id
    JOIN competitors ON competitors.id = participants.competitor_id
    ON CONFLICT (task_id, participant_id) WHERE status = 'accepted' DO UPDATE SET
      completed_at = least(completions.completed_at, excluded.completed_at),
      competitor_version = excluded.competitor_version`);
}
