import { groupBy } from "../../../domain/collections.js";
import { isVisibleTo, type Photo, type PhotoView, type Viewer } from "../../../domain/photos.js";
import { listBlocksByBlockers } from "../../../repositories/blocks.js";
import { listCommentTallies } from "../../../repositories/comments.js";
import type { Queryable } from "../../../repositories/database.js";
import { listLikes } from "../../../repositories/likes.js";
import { loadTaskTitleFilter } from "../../../usecases/photos/task-titles.js";
import type { Subscriber } from "../subscribers.js";

/** Returns whether `viewer` may see the content and has not blocked `authorId`. */
export type ListingFilter = (
  viewer: Viewer,
  authorId: string | null,
  content: { hidden: boolean },
) => boolean;

function getUserIds(subscribers: Subscriber[]): string[] {
  return subscribers.map(({ membership }) => membership.userId);
}

/** Loads the blocks of all `subscribers` in one query. */
export async function loadListingFilter(
  database: Queryable,
  subscribers: Subscriber[],
): Promise<ListingFilter> {
  const blocks = await listBlocksByBlockers(database, getUserIds(subscribers));
  const blockKeys = new Set(blocks.map(({ blockerId, blockedId }) => `${blockerId} ${blockedId}`));
  return (viewer, authorId, content) =>
    isVisibleTo(viewer, content) && !blockKeys.has(`${viewer.userId} ${authorId}`);
}

/** Loads what turns `photos` into each subscriber's own view of them, in at most four queries. */
export async function loadPhotoPresenter(
  database: Queryable,
  subscribers: Subscriber[],
  photos: Photo[],
): Promise<(viewer: Viewer, watchedPhotos: Photo[]) => Omit<PhotoView, "prerequisiteTaskId">[]> {
  if (subscribers.length === 0 || photos.length === 0) return () => [];
  const photoIds = photos.map(({ id }) => id);
  const [isListed, likes, tallies, filterTitle] = await Promise.all([
    loadListingFilter(database, subscribers),
    listLikes(database, photoIds, getUserIds(subscribers)),
    listCommentTallies(database, photoIds),
    loadTaskTitleFilter(
      database,
      subscribers.map(({ membership }) => membership),
      photos,
    ),
  ]);
  const likeKeys = new Set(likes.map(({ photoId, userId }) => `${photoId} ${userId}`));
  const talliesByPhoto = groupBy(tallies, ({ photoId }) => photoId);

  return (viewer, watchedPhotos) =>
    watchedPhotos
      .filter((photo) => isListed(viewer, photo.author.id, photo))
      .map((photo) => filterTitle(viewer, photo))
      .map(({ prerequisiteTaskId, ...photo }) => ({
        ...photo,
        isLiked: likeKeys.has(`${photo.id} ${viewer.userId}`),
        commentCount: (talliesByPhoto.get(photo.id) ?? [])
          .filter((tally) => isListed(viewer, tally.userId, tally))
          .reduce((sum, { commentCount }) => sum + commentCount, 0),
      }));
}
