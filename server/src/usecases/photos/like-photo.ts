import { deleteLike, insertLike } from "../../repositories/likes.js";
import type { Actor, Context } from "../context.js";
import { assertOpenForReactions, lockVisiblePhoto } from "./photo-access.js";

export interface LikeState {
  isLiked: boolean;
  likeCount: number;
}

/** Likes or unlikes a photo. Repeating the current state succeeds, even after the hunt's end. */
export async function setPhotoLiked(
  { clock, database, signals }: Context,
  actor: Actor,
  photoId: string,
  isLiked: boolean,
): Promise<LikeState> {
  const now = clock.getTime();
  const like = { photoId, userId: actor.userId };
  const { photo, isChanged } = await database.runTransaction(async (transaction) => {
    const access = await lockVisiblePhoto(transaction, actor, photoId);
    const isWritten = isLiked
      ? await insertLike(transaction, like, now)
      : await deleteLike(transaction, like);
    if (isWritten) await assertOpenForReactions(transaction, access.photo, now);
    return { photo: access.photo, isChanged: isWritten };
  });
  if (!isChanged) return { isLiked, likeCount: photo.likeCount };

  signals.publish({ topic: "photoCounts", huntId: photo.huntId, subjectId: photoId });
  return { isLiked, likeCount: photo.likeCount + (isLiked ? 1 : -1) };
}
