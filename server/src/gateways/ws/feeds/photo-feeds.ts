import { isPhotoVisibleTo, isVisibleTo, type Photo, type Viewer } from "../../../domain/photos.js";
import { listCommentsByIds } from "../../../repositories/comments.js";
import { listPhotosByIds } from "../../../repositories/photos.js";
import { countReportedContent } from "../../../repositories/reports.js";
import type { Context } from "../../../usecases/context.js";
import { broadcastMessage, type Feed, type Subscriber } from "../subscribers.js";
import { loadListingFilter, loadPhotoPresenter } from "./photo-audience.js";

/** With more subscribers, a photo's counts reach only the clients that have that photo open. */
const MAX_SUBSCRIBERS_FOR_STREAM_COUNTS = 100;

/** Returns those of `changedIds` whose content is deleted or hidden from `viewer`. */
function getRemovedIds(
  viewer: Viewer,
  changedIds: string[],
  contents: { id: string; hidden: boolean }[],
): string[] {
  const visibleIds = new Set(
    contents.filter((content) => isVisibleTo(viewer, content)).map(({ id }) => id),
  );
  return changedIds.filter((id) => !visibleIds.has(id));
}

/** Maps each subscriber who watches any of `photos` to the visible ones that they watch. */
function mapWatchedPhotos(
  subscribers: Subscriber[],
  photos: Photo[],
  { includesStream }: { includesStream: boolean },
): Map<Subscriber, Photo[]> {
  const watchedPhotos = new Map<Subscriber, Photo[]>();
  for (const subscriber of subscribers) {
    const { isStreamOpen, photoId } = subscriber.connection.photoWatch;
    const watched = photos
      .filter(({ id }) => (includesStream && isStreamOpen) || id === photoId)
      .filter((photo) => isPhotoVisibleTo(subscriber.membership, photo));
    if (watched.length > 0) watchedPhotos.set(subscriber, watched);
  }
  return watchedPhotos;
}

/** Pushes new and unhidden photos to the clients that watch them, and removals to every client. */
export function createPhotoFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers, photoIds) => {
    const photos = await listPhotosByIds(database, photoIds);
    const watchedPhotos = mapWatchedPhotos(subscribers, photos, { includesStream: true });
    const presentPhotos = await loadPhotoPresenter(database, [...watchedPhotos.keys()], photos);
    for (const subscriber of subscribers) {
      const items = presentPhotos(subscriber.membership, watchedPhotos.get(subscriber) ?? []);
      const removedIds = getRemovedIds(subscriber.membership, photoIds, photos);
      if (items.length + removedIds.length === 0) continue;
      subscriber.connection.send({ type: "photo", huntId, items, removedIds });
    }
  };
}

/** Pushes the photos whose like or comment count changed. */
export function createPhotoCountFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers, photoIds) => {
    const photos = await listPhotosByIds(database, photoIds);
    const includesStream = subscribers.length <= MAX_SUBSCRIBERS_FOR_STREAM_COUNTS;
    const watchedPhotos = mapWatchedPhotos(subscribers, photos, { includesStream });
    const presentPhotos = await loadPhotoPresenter(database, [...watchedPhotos.keys()], photos);
    for (const [{ connection, membership }, watched] of watchedPhotos) {
      const items = presentPhotos(membership, watched);
      if (items.length > 0) connection.send({ type: "photo", huntId, items, removedIds: [] });
    }
  };
}

/** Pushes comments to the clients that have their photo open, and removals to every client. */
export function createCommentFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers, commentIds) => {
    const comments = await listCommentsByIds(database, commentIds);
    const isListed = await loadListingFilter(database, subscribers);
    for (const { connection, membership } of subscribers) {
      const items = comments
        .filter(({ photoId }) => photoId === connection.photoWatch.photoId)
        .filter(({ isPhotoHidden, photoAuthorId }) =>
          isPhotoVisibleTo(membership, { hidden: isPhotoHidden, author: { id: photoAuthorId } }),
        )
        .filter((comment) => isListed(membership, comment.userId, comment))
        .map(({ isPhotoHidden, photoAuthorId, ...comment }) => comment);
      const removedIds = getRemovedIds(membership, commentIds, comments);
      if (items.length + removedIds.length === 0) continue;
      connection.send({ type: "comment", huntId, items, removedIds });
    }
  };
}

export function createReportFeed({ database }: Context, huntId: string): Feed {
  return async (subscribers) => {
    const organizers = subscribers.filter(({ membership }) => membership.isOrganizer);
    if (organizers.length === 0) return;
    const openCount = await countReportedContent(database, huntId);
    broadcastMessage(organizers, { type: "reports", huntId, openCount });
  };
}
