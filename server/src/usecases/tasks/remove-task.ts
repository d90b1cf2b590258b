import { DomainError } from "../../domain/errors.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import { rejectCompletionsOfTask } from "../../repositories/completions.js";
import { deleteTask, findTask, listTasks, updateTaskOrder } from "../../repositories/tasks.js";
import { lockEditablePart } from "../access.js";
import type { Actor, Context } from "../context.js";
import { removeUnusedMedia } from "../media/remove-media.js";
import { applyCorrection } from "../scores/recompute-scores.js";
import { publishTaskChanges } from "./edit-tasks.js";

/** Deletes a task and its points, and unlocks the tasks that required it. Its photos stay. */
export async function removeTask(context: Context, actor: Actor, taskId: string): Promise<void> {
  const now = context.clock.getTime();
  const { task, changedIds } = await context.database.runTransaction(async (transaction) => {
    const [hunt, task] = await lockEditablePart(transaction, actor, () =>
      findTask(transaction, taskId),
    );
    const otherTasks = (await listTasks(transaction, hunt.id)).filter(({ id }) => id !== taskId);
    if (hunt.status !== "draft") {
      if (otherTasks.length === 0) {
        throw new DomainError("last_task_required", "A launched hunt keeps at least one task");
      }
      const event = { huntId: hunt.id, action: "task_deleted", subject: task.title } as const;
      await insertAuditEntry(transaction, actor.userId, event, now);
    }
    // A completion locks its competitor and then its task; the same order avoids a deadlock.
    await lockCompetitors(transaction, hunt.id);
    await rejectCompletionsOfTask(transaction, taskId);
    await applyCorrection(transaction, hunt, { taskIds: [taskId] }, now);
    await deleteTask(transaction, taskId);

    const movedIds = await updateTaskOrder(
      transaction,
      otherTasks.map(({ id }) => id),
    );
    const dependants = otherTasks.filter(({ prerequisiteTaskId }) => prerequisiteTaskId === taskId);
    return { task, changedIds: [taskId, ...movedIds, ...dependants.map(({ id }) => id)] };
  });
  publishTaskChanges(context, task.huntId, changedIds);
  await removeUnusedMedia(context, [task.imageKey]);
}
