import { requireFound } from "../../domain/errors.js";
import type { PhotoScope, PhotoView } from "../../domain/photos.js";
import { TimeAndIdKey } from "../../domain/value-schemas.js";
import { findPhotoView, listPhotoViews } from "../../repositories/photos.js";
import { requireMember } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage, toSinglePage } from "../pagination.js";
import { requireVisiblePhoto } from "./photo-access.js";
import { loadTaskTitleFilter, withholdLockedTitles } from "./task-titles.js";

export async function listHuntPhotos(
  { database }: Context,
  actor: Actor,
  huntId: string,
  { scope = "all", ...pageRequest }: PageRequest & { scope?: PhotoScope },
): Promise<Page<PhotoView>> {
  const membership = await requireMember(database, actor, huntId);
  const isOwnOnly = scope === "own" || !membership.canSeePhotoStream;
  if (isOwnOnly && membership.participantId === null) return toSinglePage([]);
  const participantId = isOwnOnly ? membership.participantId : null;
  return readPage(pageRequest, {
    keySchema: TimeAndIdKey,
    listRows: async (range) => {
      const photos = await listPhotoViews(database, membership, {
        huntId,
        participantId,
        ...range,
      });
      return withholdLockedTitles(database, membership, photos);
    },
    getKey: ({ createdAt, id }) => [createdAt, id],
  });
}

export async function getPhoto(
  { database }: Context,
  actor: Actor,
  photoId: string,
): Promise<PhotoView> {
  const { viewer } = await requireVisiblePhoto(database, actor, photoId);
  const photo = requireFound(await findPhotoView(database, viewer, photoId), "photo");
  const filterTitle = await loadTaskTitleFilter(database, [viewer], [photo]);
  return filterTitle(viewer, photo);
}
