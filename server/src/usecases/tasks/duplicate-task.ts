import { copyTasks, getCopyTitle, MAX_TASK_TITLE_LENGTH } from "../../domain/drafts.js";
import { requireFound } from "../../domain/errors.js";
import type { TaskView } from "../../domain/task-views.js";
import { findTask, listTasks, updateTaskOrder } from "../../repositories/tasks.js";
import { lockEditablePart } from "../access.js";
import type { Actor, Context } from "../context.js";
import { createOnce, type RepeatableRequest } from "../create-once.js";
import { appendTasks } from "./append-tasks.js";
import { publishTaskChanges } from "./edit-tasks.js";
import { presentTaskToActor } from "./present-tasks.js";

/** Adds a copy directly after the original. */
export async function duplicateTask(
  context: Context,
  actor: Actor,
  taskId: string,
  { clientId }: RepeatableRequest,
): Promise<TaskView> {
  const { copy, changedIds } = await context.database.runTransaction(async (transaction) => {
    const [hunt, task] = await lockEditablePart(transaction, actor, () =>
      findTask(transaction, taskId),
    );
    const { resourceIds } = await createOnce(transaction, actor, clientId, async () => {
      const taskIds = (await listTasks(transaction, hunt.id)).map(({ id }) => id);
      const title = getCopyTitle(task.title, MAX_TASK_TITLE_LENGTH);
      const copies = copyTasks([{ ...task, title }], hunt);
      const copyIds = await appendTasks(transaction, hunt.id, copies);
      await updateTaskOrder(transaction, taskIds.toSpliced(task.order + 1, 0, ...copyIds));
      return { huntId: hunt.id, resourceIds: copyIds };
    });
    const tasks = await listTasks(transaction, hunt.id);
    const copy = tasks.find(({ id }) => resourceIds.includes(id));
    const changedIds = tasks.slice(task.order + 1).map(({ id }) => id);
    return { copy: requireFound(copy, "task"), changedIds };
  });
  publishTaskChanges(context, copy.huntId, changedIds);
  return presentTaskToActor(context.database, actor, copy);
}
