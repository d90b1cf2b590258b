import { useConfirm } from "@/components/ui/confirm.provider";
import { useToast } from "@/components/ui/toast.provider";
import {
  useCreateTask,
  useDeleteTask,
  useFetchTaskImpact,
  useTasks,
  useUpdateTask,
} from "@/shared/api/tasks.queries";
import type { Hunt, Task } from "@/shared/api/types";
import { listDependants } from "@/shared/domain/clue-chain";
import { formatCount } from "@/shared/domain/format-number";
import { createQrSecret } from "@/shared/domain/qr-secret";
import { useDevice } from "@/shared/providers/device.provider";
import { useVocabulary } from "@/shared/providers/vocabulary.provider";

import { describeScoreEdit, isScoreEdit } from "./score-edit";
import type { TaskRequest } from "./task-form.schema";

interface TaskActions {
  createTask: (request: TaskRequest) => Promise<Task>;
  /** Resolves with false if the organizer declines the effect on scores. */
  updateTask: (task: Task, changes: Partial<TaskRequest>) => Promise<boolean>;
  /** Resolves with false if the organizer cancels. */
  deleteTask: (task: Task) => Promise<boolean>;
}

/** Task mutations, with the confirmations that name their effect on scores. */
export function useTaskActions({ id: huntId, status }: Hunt): TaskActions {
  const words = useVocabulary();
  const { random } = useDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const tasks = useTasks(huntId).data ?? [];
  const fetchImpact = useFetchTaskImpact();
  const createMutation = useCreateTask(huntId);
  const updateMutation = useUpdateTask(huntId);
  const deleteMutation = useDeleteTask(huntId);

  function createTask(request: TaskRequest): Promise<Task> {
    const qrSecret = request.type === "qr" ? createQrSecret(random) : undefined;
    return createMutation.mutateAsync({ ...request, qrSecret });
  }

  async function confirmScoreEdit(task: Task, changes: Partial<TaskRequest>): Promise<boolean> {
    const editedTask = { ...task, ...changes };
    if (!isScoreEdit(task, editedTask)) return true;
    const { playerCount } = await fetchImpact(task.id);
    return playerCount === 0 || confirm(describeScoreEdit(task, editedTask, playerCount, words));
  }

  async function updateTask(task: Task, changes: Partial<TaskRequest>): Promise<boolean> {
    if (!(await confirmScoreEdit(task, changes))) return false;
    await updateMutation.mutateAsync({ taskId: task.id, ...changes });
    const hasNewAnswer = changes.answers?.some((answer) => !task.answers?.includes(answer));
    if (hasNewAnswer && status !== "draft") {
      showToast({
        tone: "success",
        message: "Saved. Everyone who gave a new answer earlier is credited.",
      });
    }
    return true;
  }

  async function deleteTask(task: Task): Promise<boolean> {
    const { playerCount } = await fetchImpact(task.id);
    const scoreEffect =
      playerCount === 0
        ? "Nobody has completed it, so no scores change."
        : `${formatCount(playerCount, words.player)} will lose this ${words.task}’s points.`;
    const keepsPhotos = task.type === "photo" && playerCount > 0;
    const dependantCount = listDependants(tasks, task.id).length;
    const effects = [
      scoreEffect,
      keepsPhotos && "The photos stay.",
      dependantCount > 0 &&
        `Deleting it unlocks the ${formatCount(dependantCount, "task")} waiting for it.`,
    ];
    const isConfirmed = await confirm({
      title: `Delete this ${words.task}?`,
      message: effects.filter(Boolean).join(" "),
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await deleteMutation.mutateAsync(task.id);
    return isConfirmed;
  }

  return { createTask, updateTask, deleteTask };
}
