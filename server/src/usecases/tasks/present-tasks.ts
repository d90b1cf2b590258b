import { NO_DEDUCTIONS } from "../../domain/deductions.js";
import { requireFound } from "../../domain/errors.js";
import {
  dependsOnState,
  INITIAL_TASK_STATE,
  type TaskState,
  type TaskView,
  toOrganizerView,
  toPlayerView,
} from "../../domain/task-views.js";
import type { Task } from "../../domain/tasks.js";
import type { Queryable } from "../../repositories/database.js";
import { findHunt } from "../../repositories/hunts.js";
import type { Membership } from "../../repositories/memberships.js";
import { listDeductions, loadScoredTaskCheck } from "../../repositories/task-states.js";
import { requireMember } from "../access.js";
import type { Actor } from "../context.js";

export type TaskViewer = Pick<Membership, "isOrganizer" | "competitorId">;

export type TaskPresenter = (task: Task, viewer: TaskViewer) => TaskView;

/** Loads what turns any of `tasks` into the view of any of `viewers`, in at most three queries. */
export async function loadTaskPresenter(
  database: Queryable,
  huntId: string,
  tasks: Task[],
  viewers: TaskViewer[],
): Promise<TaskPresenter> {
  const competitorIds = [...new Set(viewers.flatMap(({ competitorId }) => competitorId ?? []))];
  const taskIds = tasks
    .filter(dependsOnState)
    .flatMap(({ id, prerequisiteTaskId }) => (prerequisiteTaskId ? [id, prerequisiteTaskId] : id));
  const hasState = competitorIds.length > 0 && taskIds.length > 0;

  const { format } = requireFound(await findHunt(database, huntId), "hunt");
  const hasScored = await loadScoredTaskCheck(database, competitorIds, taskIds);
  const deductionRows = hasState ? await listDeductions(database, competitorIds, taskIds) : [];
  const deductions = new Map(
    deductionRows.map((row) => [`${row.competitorId} ${row.taskId}`, row]),
  );

  function getState(task: Task, competitorId: string | null): TaskState {
    if (!dependsOnState(task)) return INITIAL_TASK_STATE;
    const key = `${competitorId} ${task.id}`;
    const { isHintOpened, wrongChoices } = deductions.get(key) ?? NO_DEDUCTIONS;
    const isPrerequisiteCompleted = hasScored(competitorId, task.prerequisiteTaskId);
    return {
      isHintOpened,
      wrongChoices,
      isCompleted: hasScored(competitorId, task.id),
      isPrerequisiteCompleted,
    };
  }

  return (task, { isOrganizer, competitorId }) => {
    const state = getState(task, competitorId);
    return isOrganizer ? toOrganizerView(task, state) : toPlayerView(task, format, state);
  };
}

export async function presentTasks(
  database: Queryable,
  huntId: string,
  tasks: Task[],
  viewer: TaskViewer,
): Promise<TaskView[]> {
  const presentTask = await loadTaskPresenter(database, huntId, tasks, [viewer]);
  return tasks.map((task) => presentTask(task, viewer));
}

/** Returns `task` as the actor sees it, with the state of their own play. */
export async function presentTaskToActor(
  database: Queryable,
  actor: Actor,
  task: Task,
): Promise<TaskView> {
  const viewer = await requireMember(database, actor, task.huntId);
  const presentTask = await loadTaskPresenter(database, task.huntId, [task], [viewer]);
  return presentTask(task, viewer);
}
