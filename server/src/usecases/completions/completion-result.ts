import type { Completion } from "../../domain/completions.js";
import { requireFound } from "../../domain/errors.js";
import type { CompletionState } from "../../repositories/completion-state.js";
import type { CompletionWrite } from "../../repositories/completion-writes.js";
import { findCompletion } from "../../repositories/completions.js";
import type { Queryable } from "../../repositories/database.js";

export interface CompletionResult {
  completion: Completion;
  score: number;
  /** The threshold rewards that this request earned; empty when it repeats an earlier one. */
  earnedRewardIds: string[];
}

export function toCompletionResult(write: CompletionWrite): CompletionResult {
  return {
    completion: write,
    score: write.score,
    earnedRewardIds: [...write.participantRewardIds, ...write.competitorRewardIds],
  };
}

export async function findExistingResult(
  database: Queryable,
  { existingCompletionId, score }: CompletionState,
): Promise<CompletionResult | undefined> {
  if (existingCompletionId === null) return undefined;
  const completion = requireFound(await findCompletion(database, existingCompletionId), "task");
  return { completion, score, earnedRewardIds: [] };
}
