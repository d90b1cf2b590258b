import { useInfiniteQuery, useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Comment, Photo } from "@/shared/domain/photos";
import { useCurrentUser, useUserServices } from "@/shared/providers/user-services.provider";

import { hasErrorCode } from "./api-error";
import { getData } from "./client";
import { createRequiredTextSchema } from "./field-schemas";
import { REQUEST_LIMITS } from "./limits.generated";
import { getPagedQueryOptions, type PagedQuery } from "./paging";
import { findListedPhoto, photoKeys } from "./photo-cache";
import type { Schemas } from "./types";

export type PhotoScope = Schemas["PhotoScope"];

const COMMENT_LIMITS = REQUEST_LIMITS.createComment.body;

export const commentSchema = createRequiredTextSchema(COMMENT_LIMITS, "Write a comment");

export function usePhotos(huntId: string, scope: PhotoScope): PagedQuery<Photo> {
  const { api } = useUserServices();
  const user = useCurrentUser();
  return useInfiniteQuery(
    getPagedQueryOptions(photoKeys.list(huntId, scope === "own" ? user.id : null), (cursor) =>
      getData(
        api.GET("/hunts/{huntId}/photos", {
          params: { path: { huntId }, query: { scope, cursor } },
        }),
      ),
    ),
  );
}

/** The data is null if the photo is deleted, or hidden from the user. */
export function usePhoto(huntId: string, photoId: string): UseQueryResult<Photo | null> {
  const { api, queryClient } = useUserServices();
  return useQuery({
    queryKey: photoKeys.detail(huntId, photoId),
    async queryFn() {
      try {
        return await getData(api.GET("/photos/{photoId}", { params: { path: { photoId } } }));
      } catch (error) {
        if (hasErrorCode(error, "not_found")) return null;
        throw error;
      }
    },
    initialData: () => findListedPhoto(queryClient, huntId, photoId),
    initialDataUpdatedAt: () =>
      queryClient.getQueryState(photoKeys.list(huntId, null))?.dataUpdatedAt,
    staleTime: 0,
  });
}

/** Newest first. */
export function useComments(huntId: string, photoId: string): PagedQuery<Comment> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions(photoKeys.comments(huntId, photoId), (cursor) =>
      getData(
        api.GET("/photos/{photoId}/comments", { params: { path: { photoId }, query: { cursor } } }),
      ),
    ),
    // New comments are pushed only while their photo is open.
    staleTime: 0,
  });
}
