import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback } from "react";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { refetchQueries } from "./cache-updates";
import { type ApiClient, getData } from "./client";
import { huntKeys } from "./hunts.queries";
import {
  getPagedQueryOptions,
  type Page,
  type PagedData,
  type PagedQuery,
  updatePagedItems,
} from "./paging";
import type { Schemas } from "./types";

export type ReviewedCompletion = Schemas["ReviewedCompletion"];
export type Decision = Schemas["DecideCompletionRequest"];

export interface ReviewCriteria {
  taskId?: string;
  competitorId?: string;
  filter?: Schemas["ReviewFilter"];
}

export const LATEST_COMPLETION_COUNT = 20;

const reviewKeys = {
  scope: (huntId: string) => [...huntKeys.scope(huntId), "review"] as const,
  feeds: (huntId: string) => [...reviewKeys.scope(huntId), "feed"] as const,
  latest: (huntId: string) => [...reviewKeys.scope(huntId), "latest"] as const,
};

function fetchCompletions(
  api: ApiClient,
  huntId: string,
  query: ReviewCriteria & { cursor?: string; limit?: number },
): Promise<Page<ReviewedCompletion>> {
  return getData(api.GET("/hunts/{huntId}/completions", { params: { path: { huntId }, query } }));
}

export function useReviewFeed(
  huntId: string,
  criteria: ReviewCriteria,
): PagedQuery<ReviewedCompletion> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions([...reviewKeys.feeds(huntId), criteria], (cursor) =>
      fetchCompletions(api, huntId, { ...criteria, cursor }),
    ),
    staleTime: 0,
    meta: { isSnapshot: true },
  });
}

/** The newest completions, kept apart from the feed so that polling them does not move it. */
export function useLatestCompletions(
  huntId: string,
  criteria: ReviewCriteria,
): UseQueryResult<ReviewedCompletion[]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: [...reviewKeys.latest(huntId), criteria],
    async queryFn() {
      const query = { ...criteria, limit: LATEST_COMPLETION_COUNT };
      return (await fetchCompletions(api, huntId, query)).items;
    },
    gcTime: 0,
    meta: { persistence: "none" },
  });
}

/** Returns a function that reloads the feed from its first page. */
export function useReloadReview(huntId: string): () => Promise<void> {
  const { queryClient } = useUserServices();
  return useCallback(() => {
    queryClient.setQueriesData<PagedData<ReviewedCompletion>>(
      { queryKey: reviewKeys.feeds(huntId) },
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    return refetchQueries(queryClient, reviewKeys.scope(huntId));
  }, [queryClient, huntId]);
}

/** Updates the completion in place, even in a feed whose filter it no longer matches. */
export function useDecideCompletion(
  huntId: string,
): UseMutationResult<ReviewedCompletion, Error, Decision & { completionId: string }> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: ({ completionId, ...body }) =>
      getData(
        api.PATCH("/completions/{completionId}", { params: { path: { completionId } }, body }),
      ),
    onSuccess(completion) {
      const replaceCompletion = (items: ReviewedCompletion[]): ReviewedCompletion[] =>
        items.map((item) => (item.id === completion.id ? completion : item));
      queryClient.setQueriesData<PagedData<ReviewedCompletion>>(
        { queryKey: reviewKeys.feeds(huntId) },
        (data) => updatePagedItems(data, replaceCompletion),
      );
      queryClient.setQueriesData<ReviewedCompletion[]>(
        { queryKey: reviewKeys.latest(huntId) },
        (items) => items && replaceCompletion(items),
      );
      void refetchQueries(queryClient, reviewKeys.latest(huntId));
    },
  });
}

export function useCreditTask(
  huntId: string,
): UseMutationResult<ReviewedCompletion, Error, Schemas["CreditTaskRequest"] & { taskId: string }> {
  const { api } = useUserServices();
  const reloadReview = useReloadReview(huntId);
  return useMutation({
    mutationFn: ({ taskId, ...body }) =>
      getData(api.POST("/tasks/{taskId}/credits", { params: { path: { taskId } }, body })),
    onSuccess: () => void reloadReview(),
  });
}
