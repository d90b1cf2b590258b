import { DomainError, requireFound } from "../../domain/errors.js";
import { isTaskLocked } from "../../domain/task-views.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import {
  type CompletionState,
  findCompletionStates,
  type SubmissionKey,
} from "../../repositories/completion-state.js";
import type { Transaction } from "../../repositories/database.js";

/** Locks the participant's competitor, and reads the state that then holds until the commit. */
export async function lockCompletionState(
  transaction: Transaction,
  huntId: string,
  competitorId: string,
  key: SubmissionKey,
): Promise<CompletionState> {
  await lockCompetitors(transaction, huntId, [competitorId]);
  const [row] = await findCompletionStates(transaction, [key]);
  const state = requireFound(row, "task");
  if (state.competitorId !== competitorId) {
    throw new DomainError("service_unavailable", "The participant changed teams meanwhile; retry");
  }
  return state;
}

export function assertUnlocked(state: CompletionState): void {
  const { isPrerequisiteCompleted, teamScoredAt } = state;
  if (isTaskLocked(state, { isPrerequisiteCompleted, isCompleted: teamScoredAt !== null })) {
    throw new DomainError("task_locked", "The task's prerequisite is not completed");
  }
}
