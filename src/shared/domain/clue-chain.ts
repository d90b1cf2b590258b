import type { Task } from "@/shared/api/types";

export function listDependants(tasks: Task[], taskId: string): Task[] {
  return tasks.filter(({ prerequisiteTaskId }) => prerequisiteTaskId === taskId);
}

/** Returns the tasks that `taskId` can require without a cycle. A new task has no `taskId`. */
export function listPrerequisiteOptions(tasks: Task[], taskId?: string): Task[] {
  const excludedIds = new Set(taskId ? [taskId] : []);
  // Iterating a set also visits the ids that the loop adds.
  for (const excludedId of excludedIds) {
    for (const { id } of listDependants(tasks, excludedId)) excludedIds.add(id);
  }
  return tasks.filter(({ id }) => !excludedIds.has(id));
}

/** The server sends a player no title for a locked task. */
export function getTaskTitle({ title }: Task): string {
  return title || "Hidden task";
}

/** `Unlocks after “The clock tower”` */
export function describePrerequisite({ title }: Task): string {
  return `Unlocks after ${title ? `“${title}”` : "another hidden task"}`;
}
