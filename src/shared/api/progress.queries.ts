import {
  type QueryClient,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { mergeById, updateCachedData } from "./cache-updates";
import { type ApiClient, getData } from "./client";
import { huntKeys } from "./hunts.queries";
import type { CompletionResult, MessageOf, Progress } from "./types";

export const progressKeys = {
  detail: (huntId: string) => [...huntKeys.scope(huntId), "progress"] as const,
};

export function getProgressQueryOptions(api: ApiClient, huntId: string): UseQueryOptions<Progress> {
  return {
    queryKey: progressKeys.detail(huntId),
    queryFn: () => getData(api.GET("/hunts/{huntId}/progress", { params: { path: { huntId } } })),
    meta: { persistence: "essential" },
  };
}

/** The score and completions of the player or their team. The user must be a participant. */
export function useProgress(huntId: string): UseQueryResult<Progress> {
  return useQuery(getProgressQueryOptions(useUserServices().api, huntId));
}

export function applyProgressEvent(
  queryClient: QueryClient,
  { huntId, score, team, completions }: MessageOf<"progress">,
): void {
  updateCachedData<Progress>(queryClient, progressKeys.detail(huntId), (progress) => ({
    ...progress,
    score,
    team,
    completions: mergeById(progress.completions, completions),
  }));
}

/** A deleted task takes its completions with it. The new score arrives in a progress event. */
export function removeDeletedCompletions(
  queryClient: QueryClient,
  { huntId, removedIds }: MessageOf<"tasks">,
): void {
  if (removedIds.length === 0) return;
  updateCachedData<Progress>(queryClient, progressKeys.detail(huntId), (progress) => ({
    ...progress,
    completions: progress.completions.filter(({ taskId }) => !removedIds.includes(taskId)),
  }));
}

/** Marks the task as done without waiting for the progress event. */
export function storeOwnCompletion(
  queryClient: QueryClient,
  huntId: string,
  { completion, score }: CompletionResult,
  displayName: string,
): void {
  updateCachedData<Progress>(queryClient, progressKeys.detail(huntId), (progress) => {
    // If the event came first, its score may already be newer than the response's.
    if (progress.completions.some(({ id }) => id === completion.id)) return progress;
    // A replayed request returns the completion as it is now, which may be rejected.
    const isScoring =
      completion.status === "accepted" &&
      !progress.completions.some((other) => other.taskId === completion.taskId && other.isScoring);
    const completions = [...progress.completions, { ...completion, displayName, isScoring }];
    return { ...progress, score, completions };
  });
}
