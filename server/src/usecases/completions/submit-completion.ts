import type { Completion } from "../../domain/completions.js";
import { DomainError, requireFound } from "../../domain/errors.js";
import { assertLaunched } from "../../domain/hunts.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import { type CompletionState, findCompletionState } from "../../repositories/completion-state.js";
import {
  type CompletionWrite,
  findCompletion,
  insertCompletion,
} from "../../repositories/completions.js";
import type { Queryable, Transaction } from "../../repositories/database.js";
import type { Actor, Context } from "../context.js";
import { assertAttachableToPhoto } from "../media/attach-media.js";
import { publishNotifications } from "../notifications/publish-notifications.js";
import { markWinnersOutdated, settleWinnersIfDue } from "../rewards/winners.js";
import { recomputeScores } from "../scores/recompute-scores.js";
import { planCompletion, type ValidSubmission } from "./plan-completion.js";
import { type CompletionRequest, validateSubmission } from "./validate-submission.js";

export interface CompletionResult {
  completion: Completion;
  score: number;
  /** The threshold rewards that this request earned; empty when it repeats an earlier one. */
  earnedRewardIds: string[];
}

function toResult(write: CompletionWrite): CompletionResult {
  return {
    completion: write.completion,
    score: write.totals.score,
    earnedRewardIds: [...write.participantRewardIds, ...write.competitorRewardIds],
  };
}

async function findExistingResult(
  database: Queryable,
  { existingCompletionId, competitor }: CompletionState,
): Promise<CompletionResult | undefined> {
  if (existingCompletionId === null) return undefined;
  const completion = requireFound(await findCompletion(database, existingCompletionId), "task");
  return { completion, score: competitor.score, earnedRewardIds: [] };
}

function isLate({ hunt }: CompletionState, { receivedAt }: ValidSubmission): boolean {
  return receivedAt >= hunt.endsAt;
}

/** Returns whether the submission is earlier than the teammate's completion that scored. */
function movesTieBreak(
  { teamScoredAt }: CompletionState,
  { completedAt }: ValidSubmission,
): boolean {
  return teamScoredAt !== null && completedAt < teamScoredAt;
}

/** The usual case: one statement, which writes nothing if the state has changed since its read. */
async function storeOptimistically(
  database: Queryable,
  state: CompletionState,
  submission: ValidSubmission,
): Promise<CompletionResult | undefined> {
  const needsLock =
    isLate(state, submission) || movesTieBreak(state, submission) || submission.evidence.mediaKey;
  if (needsLock) return undefined;
  const write = planCompletion(state, submission);
  return (await insertCompletion(database, write)) ? toResult(write) : undefined;
}

/** The general case: locks the competitor and reads the state again. */
async function storeUnderLock(
  transaction: Transaction,
  actor: Actor,
  staleState: CompletionState,
  submission: ValidSubmission,
): Promise<CompletionResult> {
  const { id: taskId, huntId } = staleState.task;
  const { clientId, receivedAt, evidence } = submission;
  // The winners are first settled without this completion, which must not move a prize at once.
  const endedHunt = isLate(staleState, submission)
    ? await settleWinnersIfDue(transaction, huntId, receivedAt)
    : undefined;
  await lockCompetitors(transaction, huntId, [staleState.competitor.id]);
  const state = requireFound(
    await findCompletionState(transaction, { taskId, userId: actor.userId, clientId }),
    "task",
  );
  const existingResult = await findExistingResult(transaction, state);
  if (existingResult) return existingResult;

  assertLaunched(state.hunt);
  if (evidence.mediaKey) await assertAttachableToPhoto(transaction, actor, evidence.mediaKey);
  const write = planCompletion(state, submission);
  if (state.competitor.id !== staleState.competitor.id) {
    throw new DomainError("service_unavailable", "The participant changed teams meanwhile; retry");
  }
  await insertCompletion(transaction, write);
  if (movesTieBreak(state, submission)) {
    const scope = { taskIds: [taskId], competitorIds: [state.competitor.id] };
    await recomputeScores(transaction, huntId, scope, receivedAt);
  }
  if (endedHunt) await markWinnersOutdated(transaction, endedHunt, receivedAt);
  return toResult(write);
}

/** Completes a task. Repeating a `clientId` or a completed task returns the first completion. */
export async function submitCompletion(
  context: Context,
  actor: Actor,
  taskId: string,
  request: CompletionRequest,
): Promise<CompletionResult> {
  const { database, signals } = context;
  const state = requireFound(
    await findCompletionState(database, {
      taskId,
      userId: actor.userId,
      clientId: request.clientId,
    }),
    "task",
  );
  const existingResult = await findExistingResult(database, state);
  if (existingResult) return existingResult;

  const submission = await validateSubmission(context, state, request);
  const result =
    (await storeOptimistically(database, state, submission)) ??
    (await database.runTransaction((transaction) =>
      storeUnderLock(transaction, actor, state, submission),
    ));

  const { huntId } = state.task;
  const { photoId } = result.completion;
  signals.publish({ topic: "scores", huntId });
  if (photoId !== null) signals.publish({ topic: "photo", huntId, subjectId: photoId });
  if (isLate(state, submission)) signals.publish({ topic: "hunt", huntId });
  if (isLate(state, submission) || result.earnedRewardIds.length > 0) {
    void publishNotifications(context);
  }
  return result;
}
