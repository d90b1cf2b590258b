import { isAcceptedAnswer, normalizeAnswer } from "../../domain/answers.js";
import { DomainError } from "../../domain/errors.js";
import { checkEvidence } from "../../domain/evidence.js";
import { assertLaunched, assertNotEnded } from "../../domain/hunts.js";
import { insertAnswerAttempt } from "../../repositories/answer-attempts.js";
import type { CompletionState } from "../../repositories/completion-state.js";
import { insertCompletions } from "../../repositories/completion-writes.js";
import type { Transaction } from "../../repositories/database.js";
import { upsertDeductions } from "../../repositories/task-states.js";
import type { Actor } from "../context.js";
import { assertAttachableToPhoto } from "../media/attach-media.js";
import { markWinnersOutdated, settleWinnersIfDue } from "../rewards/winners.js";
import { recomputeScores } from "../scores/recompute-scores.js";
import {
  type CompletionResult,
  findExistingResult,
  toCompletionResult,
} from "./completion-result.js";
import { lockCompletionState } from "./completion-state.js";
import {
  isHeld,
  isLate,
  movesTieBreak,
  planCompletion,
  type Submission,
} from "./plan-completion.js";

async function recordWrongAnswer(
  transaction: Transaction,
  state: CompletionState,
  { clientId, completedAt, receivedAt, evidence: { answer } }: Submission,
): Promise<void> {
  if (state.type !== "question" || answer === undefined) return;
  await insertAnswerAttempt(transaction, {
    participantId: state.participantId,
    clientId,
    huntId: state.huntId,
    taskId: state.id,
    answer,
    normalizedAnswer: normalizeAnswer(answer),
    attemptedAt: completedAt,
    receivedAt,
  });

  const choice = state.choices?.find((candidate) => isAcceptedAnswer([candidate], answer));
  // Once the team has scored, a teammate's wrong choice costs nothing.
  if (choice === undefined || state.teamScoredAt !== null) return;
  const wrongChoices = [...new Set([...state.wrongChoices, choice])];
  await upsertDeductions(transaction, { ...state, taskId: state.id, wrongChoices });
}

/**
 * The general case: locks the competitor and decides on a fresh state. Wrong evidence is returned
 * as an error, not thrown, so that the transaction commits the attempt.
 */
export async function submitUnderLock(
  transaction: Transaction,
  actor: Actor,
  staleState: CompletionState,
  submission: Submission,
): Promise<CompletionResult | DomainError> {
  const { id: taskId, huntId, competitorId } = staleState;
  const { clientId, completedAt, receivedAt } = submission;
  // The winners are first settled without this completion, which must not move a prize at once.
  const endedHunt = isLate(staleState, submission)
    ? await settleWinnersIfDue(transaction, huntId, receivedAt)
    : undefined;
  const state = await lockCompletionState(transaction, huntId, competitorId, {
    taskId,
    userId: actor.userId,
    clientId,
  });
  const existingResult = await findExistingResult(transaction, state);
  if (existingResult) return existingResult;
  assertLaunched(state);
  // The winners may just have been settled. A retry takes the hunt's lock and marks them outdated.
  if (state.endsAt < staleState.endsAt) {
    throw new DomainError("service_unavailable", "endsAt moved earlier meanwhile; retry");
  }

  const verdict = checkEvidence(state, submission.evidence);
  if (!verdict.isValid) {
    assertNotEnded(state, completedAt);
    await recordWrongAnswer(transaction, state, submission);
    return verdict.error;
  }
  const { mediaKey } = verdict.evidence;
  if (mediaKey) await assertAttachableToPhoto(transaction, actor, mediaKey);
  const write = planCompletion(state, submission, verdict.evidence);
  await insertCompletions(transaction, [write]);
  if (movesTieBreak(state, submission)) {
    const scope = { taskIds: [taskId], competitorIds: [competitorId] };
    await recomputeScores(transaction, huntId, scope, receivedAt);
  }
  if (endedHunt && !isHeld(state, submission)) {
    await markWinnersOutdated(transaction, endedHunt, receivedAt);
  }
  return toCompletionResult(state, write);
}
