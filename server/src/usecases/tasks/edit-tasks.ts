import { DomainError } from "../../domain/errors.js";
import { LIMITS } from "../../domain/limits.js";
import {
  buildTaskContent,
  type TaskContent,
  type TaskInput,
  type TaskView,
  toTaskView,
} from "../../domain/tasks.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import {
  countTasks,
  deleteTask,
  findTask,
  insertTask,
  listTasks,
  updateTask,
  updateTaskOrder,
} from "../../repositories/tasks.js";
import { lockEditableHunt, lockEditablePart } from "../access.js";
import type { Actor, Context } from "../context.js";
import type { Page } from "../pagination.js";
import { publishScoreChange } from "../scores/publish-scores.js";
import { applyCorrection } from "../scores/recompute-scores.js";
import { applyTaskEdit } from "./apply-task-edit.js";
import { listHuntTasks } from "./read-tasks.js";

export function publishTaskChanges(context: Context, huntId: string, taskIds: string[]): void {
  for (const subjectId of taskIds) context.signals.publish({ topic: "task", huntId, subjectId });
  publishScoreChange(context, huntId);
}

async function listOtherTaskIds(
  transaction: Transaction,
  huntId: string,
  taskId: string,
): Promise<string[]> {
  const tasks = await listTasks(transaction, huntId);
  return tasks.map(({ id }) => id).filter((id) => id !== taskId);
}

export async function createTask(
  context: Context,
  actor: Actor,
  huntId: string,
  input: TaskInput,
): Promise<TaskView> {
  const task = await context.database.runTransaction(async (transaction) => {
    await lockEditableHunt(transaction, actor, huntId);
    const taskCount = await countTasks(transaction, huntId);
    if (taskCount >= LIMITS.tasksPerHunt) {
      throw new DomainError(
        "task_limit_reached",
        `A hunt has at most ${LIMITS.tasksPerHunt} tasks`,
      );
    }
    return insertTask(transaction, { ...buildTaskContent(input), huntId, order: taskCount });
  });
  publishTaskChanges(context, huntId, [task.id]);
  return toTaskView(task, { isOrganizer: true });
}

export async function editTask(
  context: Context,
  actor: Actor,
  taskId: string,
  changes: Partial<Omit<TaskContent, "type" | "qrSecret">>,
): Promise<TaskView> {
  const task = await context.database.runTransaction(async (transaction) => {
    const [hunt, previousTask] = await lockEditablePart(transaction, actor, () =>
      findTask(transaction, taskId),
    );
    const task = buildTaskContent({ ...previousTask, ...changes });
    await updateTask(transaction, task);
    await applyTaskEdit(transaction, actor, { hunt, previousTask, task }, context.clock.getTime());
    return task;
  });
  publishTaskChanges(context, task.huntId, [taskId]);
  return toTaskView(task, { isOrganizer: true });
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
    const otherIds = await listOtherTaskIds(transaction, hunt.id, taskId);
    const movedIds = await updateTaskOrder(transaction, otherIds.toSpliced(order, 0, taskId));
    return { huntId: hunt.id, movedIds };
  });
  publishTaskChanges(context, huntId, movedIds);
  return listHuntTasks(context, actor, huntId);
}

/** Deletes a task and its points. Its photos stay. */
export async function removeTask(context: Context, actor: Actor, taskId: string): Promise<void> {
  const { huntId, movedIds } = await context.database.runTransaction(async (transaction) => {
    const [hunt, task] = await lockEditablePart(transaction, actor, () =>
      findTask(transaction, taskId),
    );
    const now = context.clock.getTime();
    const otherIds = await listOtherTaskIds(transaction, hunt.id, taskId);
    if (otherIds.length === 0 && hunt.status !== "draft") {
      throw new DomainError("last_task_required", "A launched hunt keeps at least one task");
    }
    // A completion locks its competitor and then its task; the same order avoids a deadlock.
    await lockCompetitors(transaction, hunt.id);
    await deleteTask(transaction, taskId);
    await applyCorrection(transaction, hunt, { taskIds: [] }, now);
    if (hunt.status !== "draft") {
      const event = { huntId: hunt.id, action: "task_deleted", subject: task.title } as const;
      await insertAuditEntry(transaction, actor.userId, event, now);
    }
    return { huntId: hunt.id, movedIds: await updateTaskOrder(transaction, otherIds) };
  });
  publishTaskChanges(context, huntId, [taskId, ...movedIds]);
}
