import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { refetchQueries, updateCachedData } from "./cache-updates";
import { type ApiClient, getData } from "./client";
import { huntKeys } from "./hunts.queries";
import type { MessageOf, Schemas } from "./types";
import { useRepeatableRequest } from "./use-repeatable-request";

export type Reward = Schemas["Reward"];
export type RewardWithGrant = Schemas["RewardWithGrant"];

export const rewardKeys = {
  list: (huntId: string) => [...huntKeys.scope(huntId), "rewards"] as const,
};

function updateRewards(
  queryClient: QueryClient,
  huntId: string,
  updateData: (rewards: RewardWithGrant[]) => RewardWithGrant[],
): void {
  updateCachedData(queryClient, rewardKeys.list(huntId), updateData);
}

export function applyRewardsEvent(
  queryClient: QueryClient,
  { huntId, items }: MessageOf<"rewards">,
): void {
  updateRewards(queryClient, huntId, (rewards) =>
    items.map((item) => ({
      ...item,
      grant: rewards.find(({ id }) => id === item.id)?.grant ?? null,
    })),
  );
  // A new reward's grant can arrive before the reward, and then has nothing to attach to.
  void refetchQueries(queryClient, rewardKeys.list(huntId));
}

export function applyGrants(
  queryClient: QueryClient,
  { huntId, grants }: MessageOf<"progress">,
): void {
  updateRewards(queryClient, huntId, (rewards) =>
    rewards.map((reward) => ({
      ...reward,
      grant: grants.find(({ rewardId }) => rewardId === reward.id) ?? null,
    })),
  );
}

export function getRewardsQueryOptions(
  api: ApiClient,
  huntId: string,
): UseQueryOptions<RewardWithGrant[]> {
  return {
    queryKey: rewardKeys.list(huntId),
    async queryFn() {
      const page = await getData(
        api.GET("/hunts/{huntId}/rewards", { params: { path: { huntId } } }),
      );
      return page.items;
    },
    meta: { persistence: "essential" },
  };
}

/** All of a hunt's rewards, each with the user's grant if they have earned it. */
export function useRewards(huntId: string): UseQueryResult<RewardWithGrant[]> {
  return useQuery(getRewardsQueryOptions(useUserServices().api, huntId));
}

/** The server orders rewards and derives grants, so the mutation settles after they are refetched. */
function useRewardMutation<Result, Input>(
  huntId: string,
  sendRequest: (api: ApiClient, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: rewardKeys.list(huntId) }),
        queryClient.invalidateQueries({ queryKey: huntKeys.detail(huntId) }),
      ]),
  });
}

export function useCreateReward(
  huntId: string,
): UseMutationResult<Reward, Error, Schemas["CreateRewardRequest"]> {
  const sendRepeatably = useRepeatableRequest();
  const params = { path: { huntId } };
  return useRewardMutation(huntId, (api, body) =>
    sendRepeatably(body, (clientId) =>
      getData(api.POST("/hunts/{huntId}/rewards", { params, body: { ...body, clientId } })),
    ),
  );
}

export function useUpdateReward(
  huntId: string,
): UseMutationResult<Reward, Error, { rewardId: string } & Schemas["UpdateRewardRequest"]> {
  return useRewardMutation(huntId, (api, { rewardId, ...body }) =>
    getData(api.PATCH("/rewards/{rewardId}", { params: { path: { rewardId } }, body })),
  );
}

export function useDeleteReward(huntId: string): UseMutationResult<unknown, Error, string> {
  return useRewardMutation(huntId, (api, rewardId) =>
    api.DELETE("/rewards/{rewardId}", { params: { path: { rewardId } } }),
  );
}

/** Recomputes the rank rewards after late completions. */
export function useUpdateWinners(huntId: string): UseMutationResult<unknown, Error, void> {
  return useRewardMutation(huntId, (api) =>
    api.POST("/hunts/{huntId}/update-winners", { params: { path: { huntId } } }),
  );
}
