import {
  type Deductions,
  getPointsAfterDeductions,
  getWrongChoiceCost,
  listChargedChoices,
  NO_DEDUCTIONS,
} from "./deductions.js";
import type { HuntFormat } from "./hunts.js";
import { getQrPayload, type Task } from "./tasks.js";

/** A competitor's state in one task, as far as it changes what they see of it. */
export interface TaskState extends Deductions {
  isCompleted: boolean;
  isPrerequisiteCompleted: boolean;
}

export const INITIAL_TASK_STATE: TaskState = {
  ...NO_DEDUCTIONS,
  isCompleted: false,
  isPrerequisiteCompleted: false,
};

export interface TaskView extends Omit<Task, "answers" | "qrSecret"> {
  isLocked: boolean;
  hasHint: boolean;
  isHintOpened: boolean;
  wrongChoices: string[];
  wrongChoiceCost: number;
  availablePoints: number;
  answers?: string[];
  qrPayload?: string;
}

const WITHHELD_CONTENT = {
  title: "",
  instructions: "",
  imageKey: null,
  question: null,
  choices: null,
  lat: null,
  lng: null,
  radiusM: null,
  hint: null,
  revealText: null,
};

export function isTaskLocked(
  task: Pick<Task, "prerequisiteTaskId">,
  state: Pick<TaskState, "isCompleted" | "isPrerequisiteCompleted">,
): boolean {
  return task.prerequisiteTaskId !== null && !state.isPrerequisiteCompleted && !state.isCompleted;
}

/** Returns whether two competitors can see the task differently. */
export function dependsOnState(task: Task): boolean {
  return [task.prerequisiteTaskId, task.hint, task.revealText, task.choices].some(
    (value) => value !== null,
  );
}

/** Lists its fields one by one, so that a new field of `Task` stays hidden from players. */
export function toPlayerView(task: Task, format: HuntFormat, state: TaskState): TaskView {
  const isLocked = isTaskLocked(task, state);
  // A tour is downloaded whole, so that it works without a connection.
  const isTour = format === "tour";
  const view = {
    id: task.id,
    huntId: task.huntId,
    order: task.order,
    type: task.type,
    title: task.title,
    instructions: task.instructions,
    imageKey: task.imageKey,
    points: task.points,
    question: task.question,
    choices: task.choices,
    lat: task.lat,
    lng: task.lng,
    radiusM: task.radiusM,
    prerequisiteTaskId: task.prerequisiteTaskId,
    isLocked,
    hasHint: task.hint !== null,
    hint: isTour || state.isHintOpened ? task.hint : null,
    hintCost: task.hintCost,
    isHintOpened: state.isHintOpened,
    revealText: isTour || state.isCompleted ? task.revealText : null,
    wrongChoices: isLocked ? [] : listChargedChoices(task, state),
    wrongChoiceCost: getWrongChoiceCost(task),
    availablePoints: Math.max(0, getPointsAfterDeductions(task, state)),
  };
  return isLocked ? { ...view, ...WITHHELD_CONTENT } : view;
}

/** Holds all of the content. The state fields are those of the organizer's own play, if any. */
export function toOrganizerView(task: Task, state = INITIAL_TASK_STATE): TaskView {
  const { qrSecret, answers, ...content } = task;
  return {
    ...toPlayerView(task, "hunt", state),
    ...content,
    answers: answers ?? undefined,
    qrPayload: getQrPayload(task) ?? undefined,
  };
}
