import sql from "sql-template-tag";

import type { WrongAnswer } from "../domain/review.js";
import type { Queryable } from "./database.js";
import type { Credit } from "./review.js";

export interface AnswerAttempt {
  participantId: string;
  clientId: string;
  huntId: string;
  taskId: string;
  answer: string;
  normalizedAnswer: string;
  attemptedAt: Date;
  receivedAt: Date;
}

export async function insertAnswerAttempt(
  database: Queryable,
  attempt: AnswerAttempt,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO answer_attempts (
      participant_id, client_id, hunt_id, task_id, answer, normalized_answer, attempted_at,
      received_at
    ) VALUES (
      ${attempt.participantId}, ${attempt.clientId}, ${attempt.huntId}, ${attempt.taskId},
      ${attempt.answer}, ${attempt.normalizedAnswer}, ${attempt.attemptedAt}, ${attempt.receivedAt}
    )
    ON CONFLICT DO NOTHING`);
}

/** Returns each participant's earliest attempt with one of the answers, unless they were rejected. */
export function listCreditableAttempts(
  database: Queryable,
  taskId: string,
  normalizedAnswers: string[],
): Promise<(Credit & { competitorId: string })[]> {
  return database.queryRows(sql`
    SELECT DISTINCT ON (participant_id)
      participant_id, competitor_id, client_id, answer, attempted_at AS completed_at
    FROM answer_attempts JOIN participants ON participants.id = participant_id
    WHERE task_id = ${taskId} AND normalized_answer = ANY (${normalizedAnswers})
      AND NOT EXISTS (
        SELECT FROM completions
        WHERE completions.participant_id = participants.id AND (
          completions.client_id = answer_attempts.client_id
          OR completions.task_id = ${taskId} AND completions.status = 'rejected'
        )
      )
    ORDER BY participant_id, attempted_at`);
}

export async function deleteAnswerAttempts(
  database: Queryable,
  taskId: string,
  normalizedAnswers: string[],
): Promise<void> {
  await database.execute(sql`
    DELETE FROM answer_attempts
    WHERE task_id = ${taskId} AND normalized_answer = ANY (${normalizedAnswers})`);
}

/** Bounds the work of a hunt-wide count, which a dashboard repeats. */
const RECENT_ATTEMPT_COUNT = 5000;

/** Lists the most frequent wrong answers of one task, or among a hunt's recent attempts. */
export function listWrongAnswers(
  database: Queryable,
  { huntId, taskId, limit }: { huntId: string; taskId?: string; limit: number },
): Promise<WrongAnswer[]> {
  const scope = taskId
    ? sql`AND task_id = ${taskId}`
    : sql`ORDER BY received_at DESC LIMIT ${RECENT_ATTEMPT_COUNT}`;
  return database.queryRows(sql`
    SELECT task_id, answer, competitor_count, (
      SELECT count(DISTINCT competitor_id)::int
      FROM unnest(participant_ids, competitor_ids) AS answerer (participant_id, competitor_id)
      WHERE NOT EXISTS (
        SELECT FROM completions
        WHERE completions.competitor_id = answerer.competitor_id AND task_id = frequent.task_id
          AND (
            status = 'accepted'
            OR status = 'rejected' AND completions.participant_id = answerer.participant_id
          )
      )
    ) AS uncredited_count
    FROM (
      SELECT task_id, normalized_answer, mode() WITHIN GROUP (ORDER BY answer) AS answer,
        count(DISTINCT competitor_id)::int AS competitor_count,
        array_agg(participant_id) AS participant_ids, array_agg(competitor_id) AS competitor_ids
      FROM (SELECT * FROM answer_attempts WHERE hunt_id = ${huntId} ${scope}) AS attempts
      JOIN participants ON participants.id = participant_id
      GROUP BY task_id, normalized_answer
      ORDER BY competitor_count DESC, normalized_answer, task_id
      LIMIT ${limit}
    ) AS frequent
    ORDER BY competitor_count DESC, normalized_answer, task_id`);
}
