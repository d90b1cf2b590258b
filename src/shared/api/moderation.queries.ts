import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
} from "@tanstack/react-query";

import type { ContentReference, ReportReason } from "@/shared/domain/photos";
import { useUserServices } from "@/shared/providers/user-services.provider";

import { refetchQueries } from "./cache-updates";
import { getData } from "./client";
import { huntKeys } from "./hunts.queries";
import { getPagedQueryOptions, type PagedQuery } from "./paging";
import { applyCommentChanges, applyPhotoChanges } from "./photo-cache";
import type { Hunt, MessageOf, Schemas } from "./types";

export type Report = Schemas["Report"];

const reportKeys = {
  scope: (huntId: string) => [...huntKeys.scope(huntId), "reports"] as const,
  list: (huntId: string) => [...reportKeys.scope(huntId), "list"] as const,
  count: (huntId: string) => [...reportKeys.scope(huntId), "count"] as const,
};

export function applyReportsEvent(
  queryClient: QueryClient,
  { huntId, openCount }: MessageOf<"reports">,
): void {
  queryClient.setQueryData(reportKeys.count(huntId), openCount);
  void refetchQueries(queryClient, reportKeys.list(huntId));
}

export function useReports(huntId: string): PagedQuery<Report> {
  const { api } = useUserServices();
  return useInfiniteQuery(
    getPagedQueryOptions(reportKeys.list(huntId), (cursor) =>
      getData(
        api.GET("/hunts/{huntId}/reports", { params: { path: { huntId }, query: { cursor } } }),
      ),
    ),
  );
}

/** The number of photos and comments that await an organizer's decision. 0 for a player. */
export function useOpenReportCount({ id: huntId, isOrganizer }: Hunt): number {
  const { api } = useUserServices();
  const { data = 0 } = useQuery({
    queryKey: reportKeys.count(huntId),
    async queryFn() {
      const params = { path: { huntId }, query: { limit: 1 } };
      return (await getData(api.GET("/hunts/{huntId}/reports", { params }))).openCount;
    },
    enabled: isOrganizer,
  });
  return data;
}

export function useReportContent(): UseMutationResult<
  unknown,
  Error,
  ContentReference & { reason: ReportReason }
> {
  const { api } = useUserServices();
  return useMutation({
    async mutationFn({ type, id, reason }) {
      const body = { reason };
      await (type === "photo"
        ? api.POST("/photos/{photoId}/reports", { params: { path: { photoId: id } }, body })
        : api.POST("/comments/{commentId}/reports", { params: { path: { commentId: id } }, body }));
    },
  });
}

export function useDismissReport(huntId: string): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (reportId) =>
      api.POST("/reports/{reportId}/dismiss", { params: { path: { reportId } } }),
    onSuccess: () => refetchQueries(queryClient, reportKeys.scope(huntId)),
  });
}

export function useSetContentHidden(
  huntId: string,
): UseMutationResult<void, Error, ContentReference & { hidden: boolean }> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    async mutationFn({ type, id, hidden }) {
      const body = { hidden };
      if (type === "photo") {
        const params = { path: { photoId: id } };
        const photo = await getData(api.PATCH("/photos/{photoId}", { params, body }));
        applyPhotoChanges(queryClient, { huntId, items: [photo], removedIds: [] });
      } else {
        const params = { path: { commentId: id } };
        const comment = await getData(api.PATCH("/comments/{commentId}", { params, body }));
        applyCommentChanges(queryClient, { huntId, items: [comment], removedIds: [] });
      }
    },
    onSuccess: () => refetchQueries(queryClient, reportKeys.scope(huntId)),
  });
}

export function useDeleteContent(huntId: string): UseMutationResult<void, Error, ContentReference> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    async mutationFn({ type, id }) {
      const changes = { huntId, items: [], removedIds: [id] };
      if (type === "photo") {
        await api.DELETE("/photos/{photoId}", { params: { path: { photoId: id } } });
        applyPhotoChanges(queryClient, changes);
      } else {
        await api.DELETE("/comments/{commentId}", { params: { path: { commentId: id } } });
        applyCommentChanges(queryClient, changes);
      }
    },
  });
}
