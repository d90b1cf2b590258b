import { useState } from "react";

import { useToast } from "@/components/ui/toast.provider";
import { getErrorMessage } from "@/shared/api/error-messages";
import { useMoveTask } from "@/shared/api/tasks.queries";
import type { Task } from "@/shared/api/types";
import { capitalizeText } from "@/shared/domain/vocabulary";
import { useDevice } from "@/shared/providers/device.provider";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

interface TaskMove {
  taskId: string;
  order: number;
}

interface TaskOrder {
  tasks: Task[];
  moveTask: (move: TaskMove) => void;
}

/** Idempotent, because the event of a move can update `tasks` while the move is still pending. */
function applyMove(tasks: Task[], { taskId, order }: TaskMove): Task[] {
  const movedTasks = tasks.filter(({ id }) => id === taskId);
  const otherTasks = tasks.filter(({ id }) => id !== taskId);
  return [...otherTasks.slice(0, order), ...movedTasks, ...otherTasks.slice(order)];
}

/** Returns `savedTasks` with the pending moves applied. A failed move is thereby undone. */
export function useTaskOrder(huntId: string, savedTasks: Task[]): TaskOrder {
  const words = useVocabulary();
  const { haptics } = useDevice();
  const showToast = useToast();
  const moveMutation = useMoveTask(huntId);
  const [pendingMoves, setPendingMoves] = useState<TaskMove[]>([]);

  function moveTask(move: TaskMove): void {
    haptics.playSelection();
    setPendingMoves((moves) => [...moves, move]);
    void moveMutation
      .mutateAsync(move)
      .catch((error: unknown) =>
        showToast({
          tone: "danger",
          title: `${capitalizeText(words.task)} not moved`,
          message: getErrorMessage(error, words),
        }),
      )
      .finally(() => setPendingMoves((moves) => moves.filter((other) => other !== move)));
  }

  return { tasks: pendingMoves.reduce(applyMove, savedTasks), moveTask };
}
