import {
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { updateCachedData } from "./cache-updates";
import { getData } from "./client";
import { huntKeys } from "./hunts.queries";
import {
  getPagedItems,
  getPagedQueryOptions,
  type PagedData,
  type PagedQuery,
  updatePagedItems,
} from "./paging";
import type { Schemas } from "./types";
import { useRepeatableRequest } from "./use-repeatable-request";

export type Announcement = Schemas["Announcement"];

const announcementKeys = {
  list: (huntId: string) => [...huntKeys.scope(huntId), "announcements"] as const,
};

/** The announcements that the user may read, newest first. */
export function useAnnouncements(huntId: string): PagedQuery<Announcement> {
  const { api } = useUserServices();
  return useInfiniteQuery({
    ...getPagedQueryOptions(announcementKeys.list(huntId), (cursor) =>
      getData(
        api.GET("/hunts/{huntId}/announcements", {
          params: { path: { huntId }, query: { cursor } },
        }),
      ),
    ),
    meta: { persistence: "essential" },
  });
}

/** Adds an announcement from a response or an event to the cached list, once. */
export function storeAnnouncement(queryClient: QueryClient, announcement: Announcement): void {
  const queryKey = announcementKeys.list(announcement.huntId);
  updateCachedData<PagedData<Announcement>>(queryClient, queryKey, (data) => {
    if (getPagedItems(data).some(({ id }) => id === announcement.id)) return data;
    const prependAnnouncement = (items: Announcement[], pageIndex: number): Announcement[] =>
      pageIndex === 0 ? [announcement, ...items] : items;
    return updatePagedItems(data, prependAnnouncement) ?? data;
  });
}

export function useCreateAnnouncement(
  huntId: string,
): UseMutationResult<Announcement, Error, Omit<Schemas["CreateAnnouncementRequest"], "clientId">> {
  const { api, queryClient } = useUserServices();
  const sendRepeatably = useRepeatableRequest();
  const params = { path: { huntId } };
  return useMutation({
    mutationFn: (body) =>
      sendRepeatably(body, (clientId) =>
        getData(api.POST("/hunts/{huntId}/announcements", { params, body: { ...body, clientId } })),
      ),
    onSuccess: (announcement) => storeAnnouncement(queryClient, announcement),
  });
}
