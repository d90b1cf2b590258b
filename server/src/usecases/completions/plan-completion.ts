import { randomUUID } from "node:crypto";

import { getCompletionFlags } from "../../domain/completions.js";
import { getPointsAfterDeductions } from "../../domain/deductions.js";
import type { Evidence } from "../../domain/evidence.js";
import { getRewardIdsBetween } from "../../domain/rewards.js";
import { addToTotals, scoreCompletion } from "../../domain/scoring.js";
import type { CompletionState } from "../../repositories/completion-state.js";
import type { CompletionWrite } from "../../repositories/completion-writes.js";

/** A request that has passed the time checks. */
export interface Submission {
  clientId: string;
  completedAt: Date;
  receivedAt: Date;
  evidence: Evidence;
}

export function isLate(state: CompletionState, { receivedAt }: Submission): boolean {
  return receivedAt >= state.endsAt;
}

export function isHeld(state: CompletionState, { completedAt }: Submission): boolean {
  return completedAt >= state.endsAt;
}

/** Returns whether the submission is earlier than the teammate's completion that scored. */
export function movesTieBreak(
  { teamScoredAt }: CompletionState,
  { completedAt }: Submission,
): boolean {
  return teamScoredAt !== null && completedAt < teamScoredAt;
}

/** Returns the completion, totals and grants that a submission with valid `evidence` adds. */
export function planCompletion(
  state: CompletionState,
  submission: Submission,
  { isLocationMocked, ...evidence }: Evidence,
): CompletionWrite {
  const { clientId, completedAt, receivedAt } = submission;
  const status = isHeld(state, submission) ? "held" : "accepted";
  const score = scoreCompletion(
    { status, taskPoints: getPointsAfterDeductions(state, state), adjustment: 0 },
    state.teamScoredAt === null ? completedAt : null,
  );
  const totals = addToTotals(state, score);
  // Someone who joined after their team passed a threshold earns it with their first completion.
  const isFirstCompletion = status === "accepted" && !state.hasCompletions;
  return {
    id: randomUUID(),
    huntId: state.huntId,
    taskId: state.id,
    participantId: state.participantId,
    competitorId: state.competitorId,
    expectedVersion: state.version,
    clientId,
    status,
    rejectionReason: null,
    flags: getCompletionFlags(state, { completedAt, receivedAt, isLocationMocked }),
    photoId: evidence.mediaKey ? randomUUID() : null,
    completedAt,
    receivedAt,
    competitorRewardIds: getRewardIdsBetween(state.thresholds, state.score, totals.score),
    participantRewardIds: isFirstCompletion
      ? getRewardIdsBetween(state.thresholds, 0, state.score)
      : [],
    ...evidence,
    ...score,
    ...totals,
  };
}
