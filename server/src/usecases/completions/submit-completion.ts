import { DomainError, requireFound } from "../../domain/errors.js";
import { checkEvidence, type Evidence } from "../../domain/evidence.js";
import { resolveCompletedAt } from "../../domain/hunts.js";
import type { CompletionState } from "../../repositories/completion-state.js";
import type { CompletionWrite } from "../../repositories/completion-writes.js";
import type { Actor, Context } from "../context.js";
import { publishNotifications } from "../notifications/publish-notifications.js";
import { consumeAttempt } from "../rate-limits.js";
import {
  type CompletionResult,
  findExistingResult,
  toCompletionResult,
} from "./completion-result.js";
import { assertUnlocked } from "./completion-state.js";
import { isLate, movesTieBreak, planCompletion, type Submission } from "./plan-completion.js";
import { submitUnderLock } from "./submit-under-lock.js";

const OPTIMISTIC_ATTEMPT_COUNT = 3;

export interface CompletionRequest extends Evidence {
  clientId: string;
  completedAt: Date;
}

/** Checks the time of `request`, the task's prerequisite and the rate of guesses. */
async function admitRequest(
  { clock, rateLimiters }: Context,
  state: CompletionState,
  request: CompletionRequest,
): Promise<Submission> {
  const receivedAt = clock.getTime();
  const completedAt = resolveCompletedAt(state, {
    completedAt: request.completedAt,
    receivedAt,
    joinedAt: state.joinedAt,
  });
  assertUnlocked(state);
  if (state.type === "question" || state.type === "qr") {
    await consumeAttempt(rateLimiters.guessesByTask, `${state.participantId}:${state.id}`);
  }
  return { clientId: request.clientId, completedAt, receivedAt, evidence: request };
}

/** Plans the usual case: valid evidence, and a write that depends on nothing but `state`. */
function planLockFreeWrite(
  state: CompletionState,
  submission: Submission,
): CompletionWrite | undefined {
  const isUsualCase =
    state.status === "launched" &&
    state.existingCompletionId === null &&
    state.type !== "photo" &&
    !isLate(state, submission) &&
    !movesTieBreak(state, submission);
  if (!isUsualCase) return undefined;
  const verdict = checkEvidence(state, submission.evidence);
  return verdict.isValid ? planCompletion(state, submission, verdict.evidence) : undefined;
}

/** Returns undefined outside the usual case, and if teammates keep changing the state first. */
async function submitOptimistically(
  { completionBatches: { states, writes } }: Context,
  { userId }: Actor,
  firstState: CompletionState,
  submission: Submission,
): Promise<CompletionResult | undefined> {
  const key = { taskId: firstState.id, userId, clientId: submission.clientId };
  for (let attempt = 0; attempt < OPTIMISTIC_ATTEMPT_COUNT; attempt++) {
    const state = attempt === 0 ? firstState : await states.load(key);
    const write = state && planLockFreeWrite(state, submission);
    if (!state || !write) return undefined;
    if (await writes.load(write)) return toCompletionResult(state, write);
  }
  return undefined;
}

async function submitNewCompletion(
  context: Context,
  actor: Actor,
  state: CompletionState,
  request: CompletionRequest,
): Promise<CompletionResult> {
  const { database, signals } = context;
  const { huntId } = state;
  const submission = await admitRequest(context, state, request);
  const outcome =
    (await submitOptimistically(context, actor, state, submission)) ??
    (await database.runTransaction((transaction) =>
      submitUnderLock(transaction, actor, state, submission),
    ));

  signals.publish({ topic: "scores", huntId });
  if (isLate(state, submission)) signals.publish({ topic: "hunt", huntId });
  if (outcome instanceof DomainError) throw outcome;

  const { photoId } = outcome.completion;
  if (photoId !== null) signals.publish({ topic: "photo", huntId, subjectId: photoId });
  if (isLate(state, submission) || outcome.earnedRewardIds.length > 0) {
    void publishNotifications(context);
  }
  return outcome;
}

/** Completes a task. Repeating a `clientId` or a completed task returns the first completion. */
export async function submitCompletion(
  context: Context,
  actor: Actor,
  taskId: string,
  request: CompletionRequest,
): Promise<CompletionResult> {
  const key = { taskId, userId: actor.userId, clientId: request.clientId };
  const state = requireFound(await context.completionBatches.states.load(key), "task");
  const result =
    (await findExistingResult(context.database, state)) ??
    (await submitNewCompletion(context, actor, state, request));
  if (result.completion.status === "held") {
    throw new DomainError(
      "completion_held",
      "The hunt had been ended early; an organizer may credit this",
    );
  }
  return result;
}
