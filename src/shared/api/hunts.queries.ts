import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { type ApiClient, getData } from "./client";
import {
  getPagedItems,
  getPagedQueryOptions,
  type PagedData,
  type PagedQuery,
  updatePagedItems,
} from "./paging";
import type { Hunt, HuntRole, Schemas } from "./types";
import { useRepeatableRequest } from "./use-repeatable-request";

export const huntKeys = {
  lists: ["myHunts"] as const,
  list: (role: HuntRole) => ["myHunts", role] as const,
  /** The prefix of every query of one hunt. Queries under it are refetched on each subscription. */
  scope: (huntId: string) => ["hunts", huntId] as const,
  detail: (huntId: string) => ["hunts", huntId, "detail"] as const,
};

function findListedHunt(queryClient: QueryClient, huntId: string): Hunt | undefined {
  return queryClient
    .getQueriesData<PagedData<Hunt>>({ queryKey: huntKeys.lists })
    .flatMap(([, data]) => (data ? getPagedItems(data) : []))
    .find((hunt) => hunt.id === huntId);
}

/** Writes a hunt from a response or an event to its own query and to the lists that hold it. */
export function storeHunt(queryClient: QueryClient, hunt: Hunt): void {
  const queryKey = huntKeys.detail(hunt.id);
  // A request in flight may predate `hunt`.
  void queryClient.cancelQueries({ queryKey, type: "active" });
  queryClient.setQueryData(queryKey, hunt);
  queryClient.setQueriesData<PagedData<Hunt>>({ queryKey: huntKeys.lists }, (data) =>
    updatePagedItems(data, (hunts) => hunts.map((other) => (other.id === hunt.id ? hunt : other))),
  );
}

/** Call it after a change to which hunts the user has, or to their order. */
export function invalidateHuntLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: huntKeys.lists });
}

export function useMyHunts(role: HuntRole): PagedQuery<Hunt> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions(huntKeys.list(role), (cursor) =>
      getData(api.GET("/hunts", { params: { query: { role, cursor } } })),
    ),
    meta: { persistence: "essential" },
  });
}

export function getHuntQueryOptions(api: ApiClient, huntId: string): UseQueryOptions<Hunt> {
  return {
    queryKey: huntKeys.detail(huntId),
    queryFn: () => getData(api.GET("/hunts/{huntId}", { params: { path: { huntId } } })),
    meta: { persistence: "essential" },
  };
}

/** Starts from the copy in My Hunts, so that a hunt opens with no wait. */
export function useHunt(huntId: string): UseQueryResult<Hunt> {
  const { api, queryClient } = useUserServices();
  return useQuery({
    ...getHuntQueryOptions(api, huntId),
    initialData: () => findListedHunt(queryClient, huntId),
    initialDataUpdatedAt: 0,
  });
}

/** A mutation whose response is the changed hunt. */
export function useHuntMutation<Input = void>(
  sendRequest: (api: ApiClient, input: Input) => Promise<{ data?: Hunt }>,
): UseMutationResult<Hunt, Error, Input> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (input: Input) => getData(sendRequest(api, input)),
    onSuccess(hunt) {
      storeHunt(queryClient, hunt);
      invalidateHuntLists(queryClient);
    },
  });
}

export function useCreateHunt(): UseMutationResult<Hunt, Error, Schemas["CreateHuntRequest"]> {
  const sendRepeatably = useRepeatableRequest();
  return useHuntMutation((api, body) =>
    sendRepeatably(body, (clientId) => api.POST("/hunts", { body: { ...body, clientId } })),
  );
}

export function useDuplicateHunt(huntId: string): UseMutationResult<Hunt, Error, void> {
  const sendRepeatably = useRepeatableRequest();
  return useHuntMutation((api) =>
    sendRepeatably(huntId, (clientId) =>
      api.POST("/hunts/{huntId}/duplicate", { params: { path: { huntId } }, body: { clientId } }),
    ),
  );
}

export function useUpdateHunt(): UseMutationResult<
  Hunt,
  Error,
  { huntId: string } & Schemas["UpdateHuntRequest"]
> {
  return useHuntMutation((api, { huntId, ...body }) =>
    api.PATCH("/hunts/{huntId}", { params: { path: { huntId } }, body }),
  );
}

export function useLaunchHunt(): UseMutationResult<Hunt, Error, string> {
  return useHuntMutation((api, huntId) =>
    api.POST("/hunts/{huntId}/launch", { params: { path: { huntId } } }),
  );
}

export function useReturnHuntToDraft(huntId: string): UseMutationResult<Hunt, Error, void> {
  return useHuntMutation((api) =>
    api.POST("/hunts/{huntId}/return-to-draft", { params: { path: { huntId } } }),
  );
}

export function useArchiveHunt(huntId: string): UseMutationResult<Hunt, Error, void> {
  return useHuntMutation((api) =>
    api.POST("/hunts/{huntId}/archive", { params: { path: { huntId } } }),
  );
}

export function useUnarchiveHunt(huntId: string): UseMutationResult<Hunt, Error, void> {
  return useHuntMutation((api) =>
    api.POST("/hunts/{huntId}/unarchive", { params: { path: { huntId } } }),
  );
}

export function useDeleteHunt(huntId: string): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () => api.DELETE("/hunts/{huntId}", { params: { path: { huntId } } }),
    onSuccess() {
      queryClient.setQueriesData<PagedData<Hunt>>({ queryKey: huntKeys.lists }, (data) =>
        updatePagedItems(data, (hunts) => hunts.filter((hunt) => hunt.id !== huntId)),
      );
      queryClient.removeQueries({ queryKey: huntKeys.scope(huntId) });
    },
  });
}
