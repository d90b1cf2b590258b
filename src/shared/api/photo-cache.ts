import type { QueryClient, QueryKey } from "@tanstack/react-query";

import type { Comment, LikeState, Photo } from "@/shared/domain/photos";
import {
  applyTimelineChanges,
  type TimelineChanges,
  type TimelineItem,
} from "@/shared/domain/timeline";

import { huntKeys } from "./hunts.queries";
import { getPagedItems, type PagedData } from "./paging";

type HuntChanges<Item> = TimelineChanges<Item> & { huntId: string };

export const photoKeys = {
  lists: (huntId: string) => [...huntKeys.scope(huntId), "photos"] as const,
  /** `authorId` is the user's id for their own photos, and null for all photos. */
  list: (huntId: string, authorId: string | null) =>
    [...photoKeys.lists(huntId), authorId] as const,
  /** The prefix of every photo's queries. */
  details: (huntId: string) => [...huntKeys.scope(huntId), "photo"] as const,
  /** The prefix of one photo's queries. */
  scope: (huntId: string, photoId: string) => [...photoKeys.details(huntId), photoId] as const,
  detail: (huntId: string, photoId: string) =>
    [...photoKeys.scope(huntId, photoId), "detail"] as const,
  comments: (huntId: string, photoId: string) =>
    [...photoKeys.scope(huntId, photoId), "comments"] as const,
};

/** Matches the photo lists, photos and comments of every hunt. */
export function isPhotoQuery({ queryKey }: { queryKey: QueryKey }): boolean {
  return queryKey[2] === "photos" || queryKey[2] === "photo";
}

/**
 * Applies an idempotent change now, and again after a request in flight, which may predate it.
 * Restarting that request instead would never let it finish in a busy hunt.
 */
function updateLiveData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  const applyUpdate = (): unknown =>
    queryClient.setQueryData<Data>(queryKey, (data) =>
      data === undefined ? undefined : updateData(data),
    );
  const isFetching = (): boolean => queryClient.getQueryState(queryKey)?.fetchStatus === "fetching";

  applyUpdate();
  if (!isFetching()) return;
  const unsubscribe = queryClient.getQueryCache().subscribe(() => {
    if (isFetching()) return;
    unsubscribe();
    applyUpdate();
  });
}

function updateTimeline<Item extends TimelineItem>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  changes: TimelineChanges<Item>,
): void {
  if (changes.items.length + changes.removedIds.length === 0) return;
  updateLiveData<PagedData<Item>>(queryClient, queryKey, (data) => ({
    ...data,
    pages: applyTimelineChanges(data.pages, changes),
  }));
}

function listQueryKeys(queryClient: QueryClient, queryKey: QueryKey): QueryKey[] {
  return queryClient.getQueriesData({ queryKey }).map(([key]) => key);
}

export function findListedPhoto(
  queryClient: QueryClient,
  huntId: string,
  photoId: string,
): Photo | undefined {
  return queryClient
    .getQueriesData<PagedData<Photo>>({ queryKey: photoKeys.lists(huntId) })
    .flatMap(([, data]) => (data ? getPagedItems(data) : []))
    .find(({ id }) => id === photoId);
}

/** Updates the lists and the detail queries. The detail of a removed photo becomes null. */
export function applyPhotoChanges(
  queryClient: QueryClient,
  { huntId, items, removedIds }: HuntChanges<Photo>,
): void {
  for (const queryKey of listQueryKeys(queryClient, photoKeys.lists(huntId))) {
    const authorId = queryKey.at(-1);
    const listedItems = items.filter(({ author }) => authorId === null || author.id === authorId);
    updateTimeline(queryClient, queryKey, { items: listedItems, removedIds });
  }
  for (const photo of items) {
    updateLiveData(queryClient, photoKeys.detail(huntId, photo.id), () => photo);
  }
  for (const photoId of removedIds) {
    updateLiveData(queryClient, photoKeys.detail(huntId, photoId), () => null);
  }
}

export function applyLikeState(
  queryClient: QueryClient,
  huntId: string,
  photoId: string,
  likeState: LikeState,
): void {
  const photo =
    queryClient.getQueryData<Photo | null>(photoKeys.detail(huntId, photoId)) ??
    findListedPhoto(queryClient, huntId, photoId);
  if (!photo) return;
  applyPhotoChanges(queryClient, { huntId, items: [{ ...photo, ...likeState }], removedIds: [] });
}

export function applyCommentChanges(
  queryClient: QueryClient,
  { huntId, items, removedIds }: HuntChanges<Comment>,
): void {
  for (const queryKey of listQueryKeys(queryClient, photoKeys.details(huntId))) {
    const [photoId, resource] = queryKey.slice(-2);
    if (resource !== "comments") continue;
    const listedItems = items.filter((comment) => comment.photoId === photoId);
    updateTimeline(queryClient, queryKey, { items: listedItems, removedIds });
  }
}
