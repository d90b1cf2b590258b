import { isAcceptedAnswer } from "./answers.js";
import type { Task } from "./tasks.js";

/** What a competitor did before scoring a task that lowers its award. */
export interface Deductions {
  isHintOpened: boolean;
  wrongChoices: string[];
}

export const NO_DEDUCTIONS: Deductions = { isHintOpened: false, wrongChoices: [] };

export type PricedTask = Pick<Task, "points" | "hintCost" | "choices" | "answers">;

/** Returns the choices of a multiple-choice question that are not accepted. */
export function listIncorrectChoices({ choices, answers }: PricedTask): string[] {
  return (choices ?? []).filter((choice) => !isAcceptedAnswer(answers ?? [], choice));
}

/** Returns those of `wrongChoices` that still are incorrect choices of the task. */
export function listChargedChoices(task: PricedTask, { wrongChoices }: Deductions): string[] {
  if (wrongChoices.length === 0) return [];
  return listIncorrectChoices(task).filter((choice) => isAcceptedAnswer(wrongChoices, choice));
}

/** Trying every incorrect choice costs all of the points, so guessing does not pay. */
export function getWrongChoiceCost(task: PricedTask): number {
  const incorrectCount = listIncorrectChoices(task).length;
  return incorrectCount === 0 ? 0 : Math.ceil(task.points / incorrectCount);
}

/** Returns the task's points less its deductions. The result can be negative. */
export function getPointsAfterDeductions(task: PricedTask, deductions: Deductions): number {
  const chargedCount = listChargedChoices(task, deductions).length;
  const choiceCost = chargedCount === 0 ? 0 : chargedCount * getWrongChoiceCost(task);
  return task.points - choiceCost - (deductions.isHintOpened ? task.hintCost : 0);
}
