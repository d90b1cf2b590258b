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
  revealText: string | null;
}

export function toCompletionResult(
  { revealText }: CompletionState,
  write: CompletionWrite,
): CompletionResult {
  return {
    completion: write,
    score: write.score,
    earnedRewardIds: [...write.participantRewardIds, ...write.competitorRewardIds],
    revealText,
  };
}

export async function findExistingResult(
  database: Queryable,
  { existingCompletionId, score, revealText, id: taskId }: CompletionState,
): Promise<CompletionResult | undefined> {
  if (existingCompletionId === null) return undefined;
  const completion = requireFound(await findCompletion(database, existingCompletionId), "task");
  // A clientId can be replayed against another task, whose text it must not reveal.
  const isRevealed = completion.taskId === taskId && completion.status === "accepted";
  return { completion, score, earnedRewardIds: [], revealText: isRevealed ? revealText : null };
}
