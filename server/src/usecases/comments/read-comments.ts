import type { Comment } from "../../domain/photos.js";
import { TimeAndIdKey } from "../../domain/value-schemas.js";
import { listComments } from "../../repositories/comments.js";
import type { Actor, Context } from "../context.js";
import { type Page, type PageRequest, readPage } from "../pagination.js";
import { requireVisiblePhoto } from "../photos/photo-access.js";

export async function listPhotoComments(
  { database }: Context,
  actor: Actor,
  photoId: string,
  pageRequest: PageRequest,
): Promise<Page<Comment>> {
  const { viewer } = await requireVisiblePhoto(database, actor, photoId);
  return readPage(pageRequest, {
    keySchema: TimeAndIdKey,
    listRows: (range) => listComments(database, viewer, { photoId, ...range }),
    getKey: ({ createdAt, id }) => [createdAt, id],
  });
}
