import { normalizeAnswer } from "../../domain/answers.js";
import { checkEvidence, type Evidence } from "../../domain/evidence.js";
import { resolveCompletedAt } from "../../domain/hunts.js";
import { insertAnswerAttempt } from "../../repositories/answer-attempts.js";
import type { CompletionState } from "../../repositories/completion-state.js";
import type { Context } from "../context.js";
import { consumeAttempt } from "../rate-limits.js";
import type { ValidSubmission } from "./plan-completion.js";

export interface CompletionRequest extends Evidence {
  clientId: string;
  completedAt: Date;
}

/** Checks the time and the evidence of `request`. A wrong answer is stored before it is refused. */
export async function validateSubmission(
  { database, clock, rateLimiters }: Context,
  { task, hunt, participant }: CompletionState,
  request: CompletionRequest,
): Promise<ValidSubmission> {
  const { clientId, answer } = request;
  const receivedAt = clock.getTime();
  const completedAt = resolveCompletedAt(hunt, {
    completedAt: request.completedAt,
    receivedAt,
    joinedAt: participant.joinedAt,
  });
  if (task.type === "question" || task.type === "qr") {
    await consumeAttempt(rateLimiters.guessesByTask, `${participant.id}:${task.id}`);
  }

  const verdict = checkEvidence(task, request);
  if (verdict.isValid) return { clientId, completedAt, receivedAt, evidence: verdict.evidence };

  if (task.type === "question" && answer !== undefined) {
    await insertAnswerAttempt(database, {
      participantId: participant.id,
      clientId,
      taskId: task.id,
      answer,
      normalizedAnswer: normalizeAnswer(answer),
      attemptedAt: completedAt,
      receivedAt,
    });
  }
  throw verdict.error;
}
