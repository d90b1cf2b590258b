import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  useMutation,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useUserServices } from "@/shared/providers/user-services.provider";

import { refetchQueries, updateCachedData } from "./cache-updates";
import { type ApiClient, getData } from "./client";
import { getPagedItems, type PagedQuery } from "./paging";
import type { Notification, Schemas } from "./types";

type InboxPage = Schemas["Inbox"];
type InboxData = InfiniteData<InboxPage, string | undefined>;

const INBOX_KEY = ["inbox"];

export function getInboxQueryOptions(
  api: ApiClient,
): UseInfiniteQueryOptions<InboxPage, Error, InboxData, QueryKey, string | undefined> {
  return {
    queryKey: INBOX_KEY,
    queryFn: ({ pageParam: cursor }) =>
      getData(api.GET("/notifications", { params: { query: { cursor } } })),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function useInbox(): PagedQuery<Notification> {
  const { api } = useUserServices();
  return useInfiniteQuery({ ...getInboxQueryOptions(api), select: getPagedItems });
}

/** The first page's count is the one that the cache updates keep current. */
function getUnreadCount({ pages }: InboxData): number {
  return pages[0]?.unreadCount ?? 0;
}

export function useUnreadCount(): number {
  const { api } = useUserServices();
  return useInfiniteQuery({ ...getInboxQueryOptions(api), select: getUnreadCount }).data ?? 0;
}

export function refetchInbox(queryClient: QueryClient): void {
  void refetchQueries(queryClient, INBOX_KEY);
}

function prependNotification(data: InboxData, notification: Notification): InboxData {
  const [firstPage, ...otherPages] = data.pages;
  if (!firstPage || getPagedItems(data).some(({ id }) => id === notification.id)) return data;
  const items = [notification, ...firstPage.items];
  const unreadCount = firstPage.unreadCount + 1;
  return { ...data, pages: [{ ...firstPage, items, unreadCount }, ...otherPages] };
}

export function storeNotification(queryClient: QueryClient, notification: Notification): void {
  if (queryClient.getQueryData(INBOX_KEY) === undefined) refetchInbox(queryClient);
  else {
    updateCachedData<InboxData>(queryClient, INBOX_KEY, (data) =>
      prependNotification(data, notification),
    );
  }
}

function applyRead(data: InboxData, notificationId: string | undefined): InboxData {
  const isAffected = ({ id, isRead }: Notification): boolean =>
    !isRead && (notificationId === undefined || id === notificationId);
  const affectedCount = getPagedItems(data).filter(isAffected).length;
  const unreadCount = notificationId === undefined ? 0 : getUnreadCount(data) - affectedCount;
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (isAffected(item) ? { ...item, isRead: true } : item)),
    unreadCount,
  }));
  return { ...data, pages };
}

/** Marks the notification with the given id read, or all of them for `undefined`. */
export function useMarkRead(): UseMutationResult<unknown, Error, string | undefined> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (notificationId: string | undefined) =>
      notificationId === undefined
        ? api.POST("/notifications/read")
        : api.POST("/notifications/{notificationId}/read", {
            params: { path: { notificationId } },
          }),
    onSuccess(_response, notificationId) {
      updateCachedData<InboxData>(queryClient, INBOX_KEY, (data) =>
        applyRead(data, notificationId),
      );
    },
  });
}
