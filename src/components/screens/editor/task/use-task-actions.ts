import { useConfirm } from "@/components/ui/confirm.provider";
import { useToast } from "@/components/ui/toast.provider";
import {
  useCreateTask,
  useDeleteTask,
  useFetchTaskImpact,
  useUpdateTask,
} from "@/shared/api/tasks.queries";
import type { Hunt, Task } from "@/shared/api/types";
import { formatCount, formatNumber } from "@/shared/domain/format-number";
import { createQrSecret } from "@/shared/domain/qr-secret";
import { useDevice } from "@/shared/providers/device.provider";

import { getChangedFields } from "../common/changed-fields";
import type { TaskRequest } from "./task-form.schema";

interface TaskActions {
  createTask: (request: TaskRequest) => Promise<Task>;
  /** Resolves with false if the organizer declines the effect on scores. */
  updateTask: (task: Task, request: TaskRequest) => Promise<boolean>;
  /** Resolves with false if the organizer cancels. */
  deleteTask: (task: Task) => Promise<boolean>;
}

/** Task mutations, with the confirmations that name their effect on scores. */
export function useTaskActions({ id: huntId, status }: Hunt): TaskActions {
  const { random } = useDevice();
  const confirm = useConfirm();
  const showToast = useToast();
  const fetchImpact = useFetchTaskImpact();
  const createMutation = useCreateTask(huntId);
  const updateMutation = useUpdateTask(huntId);
  const deleteMutation = useDeleteTask(huntId);

  function createTask(request: TaskRequest): Promise<Task> {
    const qrSecret = request.type === "qr" ? createQrSecret(random) : undefined;
    return createMutation.mutateAsync({ ...request, qrSecret });
  }

  async function confirmPointsChange(task: Task, points: number): Promise<boolean> {
    const { playerCount } = await fetchImpact(task.id);
    if (playerCount === 0) return true;
    return confirm({
      title: "Change the points?",
      message: `This task will be worth ${formatNumber(points)} instead of ${formatCount(task.points, "point")}. That changes the score of ${formatCount(playerCount, "player")}.`,
      confirmLabel: "Change points",
    });
  }

  async function updateTask(task: Task, request: TaskRequest): Promise<boolean> {
    const { type: _type, ...changes } = getChangedFields(request, task);
    if (changes.points && !(await confirmPointsChange(task, changes.points))) return false;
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
        : `${formatCount(playerCount, "player")} will lose this task’s points.`;
    const keepsPhotos = task.type === "photo" && playerCount > 0;
    const isConfirmed = await confirm({
      title: "Delete this task?",
      message: keepsPhotos ? `${scoreEffect} The photos stay.` : scoreEffect,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await deleteMutation.mutateAsync(task.id);
    return isConfirmed;
  }

  return { createTask, updateTask, deleteTask };
}
