import { randomUUID } from "node:crypto";

import { DomainError } from "../../domain/errors.js";
import { LIMITS } from "../../domain/limits.js";
import type { TaskContent } from "../../domain/tasks.js";
import type { Transaction } from "../../repositories/database.js";
import { countTasks, insertTasks } from "../../repositories/tasks.js";

/** Adds tasks after the last one of a hunt that `transaction` has locked, and returns their ids. */
export async function appendTasks(
  transaction: Transaction,
  huntId: string,
  contents: (TaskContent & { id?: string })[],
): Promise<string[]> {
  const taskCount = await countTasks(transaction, huntId);
  if (taskCount + contents.length > LIMITS.tasksPerHunt) {
    throw new DomainError("task_limit_reached", `A hunt has at most ${LIMITS.tasksPerHunt} tasks`);
  }
  const tasks = contents.map(({ id = randomUUID(), ...content }, index) => ({
    ...content,
    id,
    huntId,
    order: taskCount + index,
  }));
  await insertTasks(transaction, tasks);
  return tasks.map(({ id }) => id);
}
