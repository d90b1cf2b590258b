import sql from "sql-template-tag";

import type { Queryable } from "./database.js";

export interface AnswerAttempt {
  participantId: string;
  clientId: string;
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
      participant_id, client_id, task_id, answer, normalized_answer, attempted_at, received_at
    ) VALUES (
      ${attempt.participantId}, ${attempt.clientId}, ${attempt.taskId}, ${attempt.answer},
      ${attempt.normalizedAnswer}, ${attempt.attemptedAt}, ${attempt.receivedAt}
    )
    ON CONFLICT DO NOTHING`);
}
