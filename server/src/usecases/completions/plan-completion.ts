import { randomUUID } from "node:crypto";

import type { Evidence } from "../../domain/evidence.js";
import { getRewardIdsBetween } from "../../domain/rewards.js";
import { addToTotals, scoreCompletion } from "../../domain/scoring.js";
import type { CompletionState } from "../../repositories/completion-state.js";
import type { CompletionWrite } from "../../repositories/completions.js";

/** A request that has passed the time and evidence checks. */
export interface ValidSubmission {
  clientId: string;
  completedAt: Date;
  receivedAt: Date;
  evidence: Evidence;
}

/** Returns the completion, totals and grants that `submission` adds to `state`. */
export function planCompletion(
  { task, participant, competitor, thresholds, teamScoredAt }: CompletionState,
  { clientId, completedAt, receivedAt, evidence }: ValidSubmission,
): CompletionWrite {
  const score = scoreCompletion(task.points, teamScoredAt === null ? completedAt : null);
  const totals = addToTotals(competitor, score);
  return {
    completion: {
      id: randomUUID(),
      taskId: task.id,
      participantId: participant.id,
      photoId: evidence.mediaKey ? randomUUID() : null,
      clientId,
      completedAt,
      receivedAt,
      ...score,
    },
    evidence,
    huntId: task.huntId,
    competitorId: competitor.id,
    expectedVersion: competitor.version,
    totals,
    competitorRewardIds: getRewardIdsBetween(thresholds, competitor.score, totals.score),
    // Someone who joined after their team passed a threshold earns it with their first completion.
    participantRewardIds: participant.hasCompletions
      ? []
      : getRewardIdsBetween(thresholds, 0, competitor.score),
  };
}
