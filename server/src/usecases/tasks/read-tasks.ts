import { requireFound } from "../../domain/errors.js";
import type { TaskView } from "../../domain/task-views.js";
import { countPlayersScoredByTask, findTask, listTasks } from "../../repositories/tasks.js";
import { requireMember, requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, toSinglePage } from "../pagination.js";
import { presentTasks } from "./present-tasks.js";

export async function listHuntTasks(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<Page<TaskView>> {
  const membership = await requireMember(database, actor, huntId);
  const tasks = await listTasks(database, huntId);
  return toSinglePage(await presentTasks(database, huntId, tasks, membership));
}

/** Returns how many players' scores change if the task's points change or it is deleted. */
export async function getTaskImpact(
  { database }: Context,
  actor: Actor,
  taskId: string,
): Promise<{ playerCount: number }> {
  const task = requireFound(await findTask(database, taskId), "task");
  await requireOrganizer(database, actor, task.huntId);
  return { playerCount: await countPlayersScoredByTask(database, taskId) };
}
