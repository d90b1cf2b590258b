import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { isRefusal } from "./api-error";
import { refetchQueries } from "./cache-updates";
import { type ApiClient, getData } from "./client";
import { huntKeys } from "./hunts.queries";
import { getPagedQueryOptions, type PagedQuery } from "./paging";
import type { Schemas } from "./types";

export type Prize = Schemas["Prize"];

export interface PrizeFilter {
  status: Schemas["PrizeStatus"];
  rewardId?: string;
  search: string;
}

interface ClaimReference {
  huntId: string;
  claimCode: string;
}

const prizeKeys = {
  all: (huntId: string) => [...huntKeys.scope(huntId), "prizes"] as const,
  counts: (huntId: string) => [...prizeKeys.all(huntId), "counts"] as const,
  list: (huntId: string, filter: PrizeFilter) => [...prizeKeys.all(huntId), filter] as const,
  detail: ({ huntId, claimCode }: ClaimReference) => [...prizeKeys.all(huntId), claimCode] as const,
};

const UNCACHED = { gcTime: 0, meta: { persistence: "none" } } as const;

export function usePrizeCounts(huntId: string): UseQueryResult<Schemas["PrizeCounts"]> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: prizeKeys.counts(huntId),
    queryFn: () =>
      getData(api.GET("/hunts/{huntId}/prize-counts", { params: { path: { huntId } } })),
  });
}

/** Keeps the previous results while another filter loads. A search is not cached. */
export function usePrizes(huntId: string, filter: PrizeFilter): PagedQuery<Prize> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions(prizeKeys.list(huntId, filter), (cursor) =>
      getData(
        api.GET("/hunts/{huntId}/prizes", {
          params: { path: { huntId }, query: { ...filter, cursor } },
        }),
      ),
    ),
    placeholderData: keepPreviousData,
    staleTime: 0,
    ...(filter.search !== "" && UNCACHED),
  });
}

/** Never cached, because the organizer hands a prize over on the strength of it. */
export function usePrize(path: ClaimReference): UseQueryResult<Prize> {
  const { api } = useUserServices();
  return useQuery({
    queryKey: prizeKeys.detail(path),
    queryFn: () => getData(api.GET("/hunts/{huntId}/prizes/{claimCode}", { params: { path } })),
    staleTime: 0,
    ...UNCACHED,
  });
}

/** Settles after the prizes are refetched. A refusal means that the prize has changed, too. */
function usePrizeMutation<Result>(
  huntId: string,
  sendRequest: (api: ApiClient) => Promise<{ data?: Result }>,
): UseMutationResult<Result, Error, void> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () => getData(sendRequest(api)),
    async onSettled(_result, error) {
      if (!error || isRefusal(error)) await refetchQueries(queryClient, prizeKeys.all(huntId));
    },
  });
}

export function useCollectPrize(path: ClaimReference): UseMutationResult<Prize, Error, void> {
  return usePrizeMutation(path.huntId, (api) =>
    api.POST("/hunts/{huntId}/prizes/{claimCode}/collection", { params: { path } }),
  );
}

export function useUndoCollection(
  path: ClaimReference,
): UseMutationResult<Schemas["UndoCollectionResult"], Error, void> {
  return usePrizeMutation(path.huntId, (api) =>
    api.DELETE("/hunts/{huntId}/prizes/{claimCode}/collection", { params: { path } }),
  );
}
