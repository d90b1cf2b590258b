import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { mergeById, refetchQueries, updateCachedData } from "./cache-updates";
import { type ApiClient, getData } from "./client";
import { huntKeys } from "./hunts.queries";
import type { CompletionResult, Schemas, Task } from "./types";
import { useRepeatableRequest } from "./use-repeatable-request";

export const taskKeys = {
  list: (huntId: string) => [...huntKeys.scope(huntId), "tasks"] as const,
};

interface TaskChanges {
  huntId: string;
  items?: Task[];
  removedIds?: string[];
}

export function applyTaskChanges(
  queryClient: QueryClient,
  { huntId, items = [], removedIds = [] }: TaskChanges,
): void {
  updateCachedData<Task[]>(queryClient, taskKeys.list(huntId), (tasks) =>
    mergeById(tasks, items)
      .filter((task) => !removedIds.includes(task.id))
      .sort((first, second) => first.order - second.order),
  );
}

/**
 * Refetches the tasks if an attempt at `taskId` may have unlocked or repriced one, so
 * that play does not depend on the WebSocket. Never rejects.
 */
export async function refetchAttemptedTasks(
  queryClient: QueryClient,
  huntId: string,
  taskId: string,
): Promise<void> {
  const queryKey = taskKeys.list(huntId);
  const isAffected = queryClient
    .getQueryData<Task[]>(queryKey)
    ?.some((task) => (task.id === taskId ? task.choices : task.prerequisiteTaskId === taskId));
  if (isAffected) await refetchQueries(queryClient, queryKey);
}

export function storeRevealText(
  queryClient: QueryClient,
  huntId: string,
  { completion, revealText }: CompletionResult,
): void {
  if (revealText === null) return;
  updateCachedData<Task[]>(queryClient, taskKeys.list(huntId), (tasks) =>
    tasks.map((task) => (task.id === completion.taskId ? { ...task, revealText } : task)),
  );
}

export function getTasksQueryOptions(api: ApiClient, huntId: string): UseQueryOptions<Task[]> {
  return {
    queryKey: taskKeys.list(huntId),
    async queryFn() {
      const page = await getData(
        api.GET("/hunts/{huntId}/tasks", { params: { path: { huntId } } }),
      );
      return page.items;
    },
    meta: { persistence: "essential" },
  };
}

/** All of a hunt's tasks, in order. */
export function useTasks(huntId: string): UseQueryResult<Task[]> {
  return useQuery(getTasksQueryOptions(useUserServices().api, huntId));
}

/** Applies a mutation's changes, and refetches the hunt for its task count and total points. */
export function storeTaskMutation(queryClient: QueryClient, changes: TaskChanges): void {
  applyTaskChanges(queryClient, changes);
  void queryClient.invalidateQueries({ queryKey: huntKeys.detail(changes.huntId) });
}

export function useCreateTask(
  huntId: string,
): UseMutationResult<Task, Error, Schemas["CreateTaskRequest"]> {
  const { api, queryClient } = useUserServices();
  const sendRepeatably = useRepeatableRequest();
  const params = { path: { huntId } };
  return useMutation({
    mutationFn: (body) =>
      // Each attempt has a new QR secret, which does not make it another task.
      sendRepeatably({ ...body, qrSecret: undefined }, (clientId) =>
        getData(api.POST("/hunts/{huntId}/tasks", { params, body: { ...body, clientId } })),
      ),
    onSuccess: (task) => storeTaskMutation(queryClient, { huntId, items: [task] }),
  });
}

export function useDuplicateTask(huntId: string): UseMutationResult<Task, Error, string> {
  const { api, queryClient } = useUserServices();
  const sendRepeatably = useRepeatableRequest();
  return useMutation({
    mutationFn: (taskId) =>
      sendRepeatably(taskId, (clientId) =>
        getData(
          api.POST("/tasks/{taskId}/duplicate", {
            params: { path: { taskId } },
            body: { clientId },
          }),
        ),
      ),
    onSuccess(task) {
      storeTaskMutation(queryClient, { huntId, items: [task] });
      // The tasks after the copy have moved down.
      void queryClient.invalidateQueries({ queryKey: taskKeys.list(huntId) });
    },
  });
}

export function useUpdateTask(
  huntId: string,
): UseMutationResult<Task, Error, { taskId: string } & Schemas["UpdateTaskRequest"]> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: ({ taskId, ...body }) =>
      getData(api.PATCH("/tasks/{taskId}", { params: { path: { taskId } }, body })),
    onSuccess: (task) => storeTaskMutation(queryClient, { huntId, items: [task] }),
  });
}

export function useMoveTask(
  huntId: string,
): UseMutationResult<{ items: Task[] }, Error, { taskId: string; order: number }> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    // Mutations with one scope run in series, so rapid moves reach the server in order.
    scope: { id: `moveTask:${huntId}` },
    mutationFn: ({ taskId, ...body }) =>
      getData(api.PUT("/tasks/{taskId}/order", { params: { path: { taskId } }, body })),
    onSuccess: ({ items }) => applyTaskChanges(queryClient, { huntId, items }),
  });
}

export function useDeleteTask(huntId: string): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (taskId) => api.DELETE("/tasks/{taskId}", { params: { path: { taskId } } }),
    onSuccess(_, taskId) {
      storeTaskMutation(queryClient, { huntId, removedIds: [taskId] });
      // The server has unlocked the task's dependants.
      void refetchQueries(queryClient, taskKeys.list(huntId));
    },
  });
}

/** Returns a function that counts the players whose scores depend on a task. It is never cached. */
export function useFetchTaskImpact(): (taskId: string) => Promise<Schemas["TaskImpact"]> {
  const { api } = useUserServices();
  return (taskId) => getData(api.GET("/tasks/{taskId}/impact", { params: { path: { taskId } } }));
}
