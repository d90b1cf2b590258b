import type { ConfirmOptions } from "@/components/ui/confirm-dialog";
import type { Task } from "@/shared/api/types";
import { formatCount, formatNumber } from "@/shared/domain/format-number";
import type { Vocabulary } from "@/shared/domain/vocabulary";

import type { TaskRequest } from "./task-form.schema";

type Pricing = Pick<TaskRequest, "points" | "hintCost" | "choices" | "answers">;

function getIncorrectChoicesKey({ choices, answers = [] }: Pricing): string {
  return JSON.stringify((choices ?? []).filter((choice) => !answers.includes(choice)).sort());
}

/** Returns whether the edit changes a value from which awarded points are derived. */
export function isScoreEdit(task: Task, request: Pricing): boolean {
  return (
    request.points !== task.points ||
    request.hintCost !== task.hintCost ||
    getIncorrectChoicesKey(request) !== getIncorrectChoicesKey(task)
  );
}

export function describeScoreEdit(
  task: Task,
  request: Pricing,
  playerCount: number,
  words: Vocabulary,
): ConfirmOptions {
  const players = formatCount(playerCount, words.player);
  if (request.points !== task.points) {
    return {
      title: "Change the points?",
      message: `This ${words.task} will be worth ${formatNumber(request.points)} instead of ${formatCount(task.points, "point")}. That changes the score of ${players}.`,
      confirmLabel: "Change points",
    };
  }
  const isHintEdit = request.hintCost !== task.hintCost;
  return {
    title: isHintEdit ? "Change the hint’s cost?" : "Change the choices?",
    message: `The change also applies to ${isHintEdit ? "hints already opened" : "choices already made"}. That can change the score of ${players}.`,
    confirmLabel: "Save changes",
  };
}
