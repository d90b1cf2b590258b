import { isAcceptedAnswer, normalizeAnswer } from "./answers.js";
import { listIncorrectChoices } from "./deductions.js";
import { DomainError } from "./errors.js";
import type { HuntFormat } from "./hunts.js";
import type { Task, TaskContent } from "./tasks.js";

function assertValid(isValid: boolean, message: string): void {
  if (!isValid) throw new DomainError("invalid_request", message);
}

function assertValidChoices(content: TaskContent): void {
  const { choices, answers } = content;
  if (choices === null) return;
  assertValid(content.type === "question", `A ${content.type} task has no choices`);
  assertValid(
    new Set(choices.map(normalizeAnswer)).size === choices.length,
    "choices must differ from each other",
  );
  assertValid(
    (answers ?? []).every((answer) => isAcceptedAnswer(choices, answer)),
    "Each of answers must be one of choices",
  );
  assertValid(
    listIncorrectChoices(content).length > 0,
    "At least one of choices must be incorrect",
  );
}

/** Throws unless the optional parts of a task agree with each other and with the hunt's format. */
export function assertConsistentTask(content: TaskContent, format: HuntFormat): void {
  assertValidChoices(content);
  assertValid(content.hintCost === 0 || content.hint !== null, "hintCost requires a hint");
  assertValid(content.hintCost <= content.points, "hintCost must not exceed points");
  if (format !== "tour") return;
  assertValid(content.hintCost === 0, "hintCost must be 0 in a tour");
  assertValid(content.prerequisiteTaskId === null, "A tour has no prerequisiteTaskId");
}

/** Throws unless the chain that starts at `prerequisiteTaskId` stays in the hunt and avoids `taskId`. */
export function assertValidPrerequisite(
  huntTasks: Pick<Task, "id" | "prerequisiteTaskId">[],
  taskId: string | undefined,
  prerequisiteTaskId: string,
): void {
  const prerequisites = new Map(huntTasks.map((task) => [task.id, task.prerequisiteTaskId]));
  assertValid(
    prerequisites.has(prerequisiteTaskId),
    "prerequisiteTaskId is not a task of this hunt",
  );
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
