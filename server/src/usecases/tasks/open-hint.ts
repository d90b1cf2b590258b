import { DomainError, requireFound } from "../../domain/errors.js";
import { assertPlayable } from "../../domain/hunts.js";
import type { TaskView } from "../../domain/task-views.js";
import { findTask } from "../../repositories/tasks.js";
import { upsertDeductions } from "../../repositories/task-states.js";
import { requirePlayer } from "../access.js";
import { assertUnlocked, lockCompletionState } from "../completions/completion-state.js";
import type { Actor, Context } from "../context.js";
import { presentTaskToActor } from "./present-tasks.js";

/** Opens a task's hint for the player's competitor. Opening it again costs nothing more. */
export async function openHint(
  { database, clock, signals }: Context,
  actor: Actor,
  taskId: string,
): Promise<TaskView> {
  const task = requireFound(await findTask(database, taskId), "task");
  const { huntId } = task;
  const { competitorId } = await requirePlayer(database, actor, huntId);
  await database.runTransaction(async (transaction) => {
    const key = { taskId, userId: actor.userId, clientId: null };
    const state = await lockCompletionState(transaction, huntId, competitorId, key);
    assertUnlocked(state);
    requireFound(state.hint, "hint");
    if (state.isHintOpened) return;
    assertPlayable(state, clock.getTime());
    if (state.teamScoredAt !== null) {
      throw new DomainError(
        "task_already_completed",
        "A hint would lower the points already awarded",
      );
    }
    await upsertDeductions(transaction, { ...state, taskId, isHintOpened: true });
  });
  signals.publish({ topic: "scores", huntId });
  return presentTaskToActor(database, actor, task);
}
