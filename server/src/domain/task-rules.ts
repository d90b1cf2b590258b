import { isAcceptedAnswer, normalizeAnswer } from "./answers.js";
import { listIncorrectChoices } from "./deductions.js";
import { DomainError } from "./errors.js";
import type { HuntFormat } from "./hunts.js";
import type { Task, TaskContent, TaskType, TypeFields } from "./tasks.js";

export const TASK_RULES = [
  "required",
  "not_for_type",
  "not_for_tour",
  "duplicate_choices",
  "answer_not_in_choices",
  "no_incorrect_choice",
  "hint_cost_without_hint",
  "hint_cost_above_points",
] as const;

export interface TaskViolation {
  rule: (typeof TASK_RULES)[number];
  field: keyof TaskContent;
  message: string;
}

const FIELD_NAMES_BY_TYPE: Record<TaskType, (keyof TypeFields)[]> = {
  photo: [],
  info: [],
  question: ["question", "answers"],
  qr: ["qrSecret"],
  gps: ["lat", "lng", "radiusM"],
};

function* checkTypeFields(content: TaskContent): Generator<TaskViolation> {
  for (const field of Object.values(FIELD_NAMES_BY_TYPE).flat()) {
    const isOwnField = FIELD_NAMES_BY_TYPE[content.type].includes(field);
    if (isOwnField && content[field] === null) {
      yield { rule: "required", field, message: `${field} is required` };
    }
    if (!isOwnField && content[field] !== null) {
      yield { rule: "not_for_type", field, message: `A ${content.type} task has no ${field}` };
    }
  }
}

function* checkChoices(content: TaskContent): Generator<TaskViolation> {
  const { type, choices, answers } = content;
  if (choices === null) return;
  if (type !== "question") {
    yield { rule: "not_for_type", field: "choices", message: `A ${type} task has no choices` };
  } else if (new Set(choices.map(normalizeAnswer)).size < choices.length) {
    const message = "choices must differ from each other";
    yield { rule: "duplicate_choices", field: "choices", message };
  } else if (answers?.some((answer) => !isAcceptedAnswer(choices, answer))) {
    const message = "Each of answers must be one of choices";
    yield { rule: "answer_not_in_choices", field: "answers", message };
  } else if (answers && listIncorrectChoices(content).length === 0) {
    const message = "At least one of choices must be incorrect";
    yield { rule: "no_incorrect_choice", field: "choices", message };
  }
}

function* checkHintCost({ hint, hintCost, points }: TaskContent): Generator<TaskViolation> {
  const field = "hintCost";
  if (hintCost > 0 && hint === null) {
    yield { rule: "hint_cost_without_hint", field, message: "hintCost requires a hint" };
  }
  if (hintCost > points) {
    yield { rule: "hint_cost_above_points", field, message: "hintCost must not exceed points" };
  }
}

function* checkTourFields(content: TaskContent): Generator<TaskViolation> {
  const rule = "not_for_tour";
  if (content.hintCost > 0) {
    yield { rule, field: "hintCost", message: "hintCost must be 0 in a tour" };
  }
  if (content.prerequisiteTaskId !== null) {
    yield { rule, field: "prerequisiteTaskId", message: "A tour has no prerequisiteTaskId" };
  }
}

/** Lists where the fields of a task disagree with its type, each other or the hunt's format. */
export function listTaskViolations(content: TaskContent, format: HuntFormat): TaskViolation[] {
  return [
    ...checkTypeFields(content),
    ...(format === "tour" ? checkTourFields(content) : []),
    ...checkChoices(content),
    ...checkHintCost(content),
  ];
}

/** Throws unless the chain that starts at `prerequisiteTaskId` stays in the hunt and avoids `taskId`. */
export function assertValidPrerequisite(
  huntTasks: Pick<Task, "id" | "prerequisiteTaskId">[],
  taskId: string | undefined,
  prerequisiteTaskId: string,
): void {
  const prerequisites = new Map(huntTasks.map((task) => [task.id, task.prerequisiteTaskId]));
  if (!prerequisites.has(prerequisiteTaskId)) {
    throw new DomainError("invalid_request", "prerequisiteTaskId is not a task of this hunt");
  }
  let currentId: string | null | undefined = prerequisiteTaskId;
  while (currentId) {
    if (currentId === taskId) {
      throw new DomainError(
        "prerequisite_cycle",
        "prerequisiteTaskId would make the task require itself",
      );
    }
    currentId = prerequisites.get(currentId);
  }
}
