import { requireFound } from "../../domain/errors.js";
import { assertValidPrerequisite } from "../../domain/task-rules.js";
import type { TaskView } from "../../domain/task-views.js";
import {
  buildTaskContent,
  type Task,
  type TaskContent,
  type TaskInput,
} from "../../domain/tasks.js";
import type { Transaction } from "../../repositories/database.js";
import { findTask, listTasks, updateTask, updateTaskOrder } from "../../repositories/tasks.js";
import { lockEditableHunt, lockEditablePart } from "../access.js";
import type { Actor, Context } from "../context.js";
import { createOnce, type RepeatableRequest } from "../create-once.js";
import { assertAttachable } from "../media/attach-media.js";
import { removeUnusedMedia } from "../media/remove-media.js";
import type { Page } from "../pagination.js";
import { publishScoreChange } from "../scores/publish-scores.js";
import { appendTasks } from "./append-tasks.js";
import { applyTaskEdit } from "./apply-task-edit.js";
import { presentTaskToActor } from "./present-tasks.js";
import { listHuntTasks } from "./read-tasks.js";

export function publishTaskChanges(context: Context, huntId: string, taskIds: string[]): void {
  for (const subjectId of taskIds) context.signals.publish({ topic: "task", huntId, subjectId });
  publishScoreChange(context, huntId);
}

async function assertValidReferences(
  transaction: Transaction,
  actor: Actor,
  { huntId, imageKey, prerequisiteTaskId }: Omit<Task, "id" | "order">,
  previousTask?: Task,
): Promise<void> {
  await assertAttachable(transaction, actor, imageKey, previousTask?.imageKey);
  if (prerequisiteTaskId === null) return;
  assertValidPrerequisite(
    await listTasks(transaction, huntId),
    previousTask?.id,
    prerequisiteTaskId,
  );
}

export async function createTask(
  context: Context,
  actor: Actor,
  huntId: string,
  { clientId, ...input }: TaskInput & RepeatableRequest,
): Promise<TaskView> {
  const task = await context.database.runTransaction(async (transaction) => {
    const hunt = await lockEditableHunt(transaction, actor, huntId);
    const { resourceIds } = await createOnce(transaction, actor, clientId, async () => {
      const content = buildTaskContent(input, hunt.format);
      await assertValidReferences(transaction, actor, { ...content, huntId });
      return { huntId, resourceIds: await appendTasks(transaction, huntId, [content]) };
    });
    const tasks = await listTasks(transaction, huntId);
    return requireFound(
      tasks.find(({ id }) => resourceIds.includes(id)),
      "task",
    );
  });
  publishTaskChanges(context, huntId, [task.id]);
  return presentTaskToActor(context.database, actor, task);
}

export async function editTask(
  context: Context,
  actor: Actor,
  taskId: string,
  changes: Partial<Omit<TaskContent, "type" | "qrSecret">>,
): Promise<TaskView> {
  const [previousTask, task] = await context.database.runTransaction(async (transaction) => {
    const [hunt, previousTask] = await lockEditablePart(transaction, actor, () =>
      findTask(transaction, taskId),
    );
    const task = buildTaskContent({ ...previousTask, ...changes }, hunt.format);
    await assertValidReferences(transaction, actor, task, previousTask);
    await updateTask(transaction, task);
    await applyTaskEdit(transaction, actor, { hunt, previousTask, task }, context.clock.getTime());
    return [previousTask, task];
  });
  publishTaskChanges(context, task.huntId, [taskId]);
  await removeUnusedMedia(context, [previousTask.imageKey]);
  return presentTaskToActor(context.database, actor, task);
}

/** Moves a task to the index `order`, or to the end if that is beyond it. */
export async function moveTask(
  context: Context,
  actor: Actor,
  taskId: string,
  order: number,
): Promise<Page<TaskView>> {
  const { huntId, movedIds } = await context.database.runTransaction(async (transaction) => {
    const [hunt] = await lockEditablePart(transaction, actor, () => findTask(transaction, taskId));
    const tasks = await listTasks(transaction, hunt.id);
    const otherIds = tasks.map(({ id }) => id).filter((id) => id !== taskId);
    const movedIds = await updateTaskOrder(transaction, otherIds.toSpliced(order, 0, taskId));
    return { huntId: hunt.id, movedIds };
  });
  publishTaskChanges(context, huntId, movedIds);
  return listHuntTasks(context, actor, huntId);
}
