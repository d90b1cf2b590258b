import type { ErrorCode } from "./errors.js";
import { checkEvidence, type Evidence } from "./evidence.js";
import type { HuntFormat } from "./hunts.js";
import {
  INITIAL_TASK_STATE,
  isTaskLocked,
  type TaskState,
  type TaskView,
  toPlayerView,
} from "./task-views.js";
import type { Task } from "./tasks.js";

export const PREVIEW_ACTION_TYPES = ["complete", "open_hint"] as const;

export interface PreviewAction {
  type: (typeof PREVIEW_ACTION_TYPES)[number];
  taskId: string;
  /** A completion without `evidence` passes unchecked. */
  evidence?: Evidence;
}

export interface Preview {
  tasks: TaskView[];
  completedTaskIds: string[];
  /** Why the last action was refused, or null. */
  errorCode: ErrorCode | null;
}

interface ActionResult {
  state: TaskState;
  errorCode: ErrorCode | null;
}

function applyAction(
  task: Task,
  state: TaskState,
  { type, evidence }: PreviewAction,
): ActionResult {
  if (isTaskLocked(task, state)) return { state, errorCode: "task_locked" };
  if (state.isCompleted) return { state, errorCode: "task_already_completed" };
  if (type === "open_hint") return { state: { ...state, isHintOpened: true }, errorCode: null };

  const verdict = evidence && checkEvidence(task, evidence);
  if (!verdict || verdict.isValid) {
    return { state: { ...state, isCompleted: true }, errorCode: null };
  }
  const wrongChoices = state.wrongChoices.concat(evidence.answer ?? []);
  return { state: { ...state, wrongChoices }, errorCode: verdict.error.code };
}

/** Returns what a new player would see after `actions`. An action on an unknown task is skipped. */
export function replayActions(
  tasks: Task[],
  format: HuntFormat,
  actions: PreviewAction[],
): Preview {
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const states = new Map<string | null, TaskState>();
  const getState = ({ id, prerequisiteTaskId }: Task): TaskState => ({
    ...(states.get(id) ?? INITIAL_TASK_STATE),
    isPrerequisiteCompleted: states.get(prerequisiteTaskId)?.isCompleted ?? false,
  });

  let errorCode: ErrorCode | null = null;
  for (const action of actions) {
    const task = tasksById.get(action.taskId);
    const result = task && applyAction(task, getState(task), action);
    if (result) states.set(action.taskId, result.state);
    errorCode = result ? result.errorCode : "not_found";
  }
  return {
    tasks: tasks.map((task) => toPlayerView(task, format, getState(task))),
    completedTaskIds: tasks.filter((task) => getState(task).isCompleted).map(({ id }) => id),
    errorCode,
  };
}
