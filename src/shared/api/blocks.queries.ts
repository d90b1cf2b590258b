import { useInfiniteQuery, useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { getData } from "./client";
import { getPagedQueryOptions, type PagedQuery } from "./paging";
import { isPhotoQuery } from "./photo-cache";
import type { Schemas } from "./types";

export type BlockedUser = Schemas["BlockedUser"];

const BLOCKS_KEY = ["blocks"] as const;

export function useBlockedUsers(): PagedQuery<BlockedUser> {
  const { api } = useUserServices();
  return useInfiniteQuery(
    getPagedQueryOptions(BLOCKS_KEY, (cursor) =>
      getData(api.GET("/me/blocks", { params: { query: { cursor } } })),
    ),
  );
}

export function useSetUserBlocked(): UseMutationResult<
  unknown,
  Error,
  { userId: string; isBlocked: boolean }
> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn({ userId, isBlocked }) {
      const params = { path: { userId } };
      return isBlocked
        ? api.PUT("/me/blocks/{userId}", { params })
        : api.DELETE("/me/blocks/{userId}", { params });
    },
    async onSuccess() {
      // A copy that is not on screen would still show the blocked user's content when opened.
      queryClient.removeQueries({ predicate: isPhotoQuery, type: "inactive" });
      await Promise.all([
        queryClient.invalidateQueries({ predicate: isPhotoQuery }),
        queryClient.invalidateQueries({ queryKey: BLOCKS_KEY }),
      ]);
    },
  });
}
