import { requireFound } from "../../domain/errors.js";
import { assertNotArchived, type HuntFormat } from "../../domain/hunts.js";
import { LIMITS } from "../../domain/limits.js";
import { type TaskView, toOrganizerView } from "../../domain/task-views.js";
import { buildTaskContent, type TaskInput } from "../../domain/tasks.js";
import { findHuntSummary } from "../../repositories/hunts.js";
import { listTasks } from "../../repositories/tasks.js";
import { lockEditableHunt, requireOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { createOnce, type RepeatableRequest } from "../create-once.js";
import { type Page, toSinglePage } from "../pagination.js";
import { appendTasks } from "./append-tasks.js";
import { publishTaskChanges } from "./edit-tasks.js";

/** What the rows of a file are checked against. */
export interface ImportTarget {
  format: HuntFormat;
  maxTaskCount: number;
}

export async function getImportTarget(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<ImportTarget> {
  await requireOrganizer(database, actor, huntId);
  const hunt = requireFound(await findHuntSummary(database, huntId), "hunt");
  assertNotArchived(hunt);
  return { format: hunt.format, maxTaskCount: LIMITS.tasksPerHunt - hunt.taskCount };
}

interface ImportRequest extends RepeatableRequest {
  tasks: Omit<TaskInput, "imageKey" | "prerequisiteTaskId">[];
}

/** Adds all of `request.tasks` or none. */
export async function importTasks(
  context: Context,
  actor: Actor,
  huntId: string,
  request: ImportRequest,
): Promise<Page<TaskView>> {
  const tasks = await context.database.runTransaction(async (transaction) => {
    const { format } = await lockEditableHunt(transaction, actor, huntId);
    const { resourceIds } = await createOnce(transaction, actor, request.clientId, async () => {
      const contents = request.tasks.map((input) => buildTaskContent(input, format));
      return { huntId, resourceIds: await appendTasks(transaction, huntId, contents) };
    });
    return (await listTasks(transaction, huntId)).filter(({ id }) => resourceIds.includes(id));
  });
  publishTaskChanges(
    context,
    huntId,
    tasks.map(({ id }) => id),
  );
  return toSinglePage(tasks.map((task) => toOrganizerView(task)));
}
