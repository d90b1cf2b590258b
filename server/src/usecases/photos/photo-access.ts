import { DomainError, requireFound } from "../../domain/errors.js";
import { assertOpen } from "../../domain/hunts.js";
import {
  type Comment,
  isPhotoVisibleTo,
  isVisibleTo,
  type Photo,
  type Viewer,
} from "../../domain/photos.js";
import { findComment } from "../../repositories/comments.js";
import type { Queryable, Transaction } from "../../repositories/database.js";
import { findHunt } from "../../repositories/hunts.js";
import { findPhoto, lockPhoto } from "../../repositories/photos.js";
import { findMembership } from "../access.js";
import type { Actor } from "../context.js";

export interface PhotoAccess {
  photo: Photo;
  viewer: Viewer;
}

/** Throws the same `not_found` for a missing photo, a non-member, and a hidden or withheld photo. */
export async function requireVisiblePhoto(
  database: Queryable,
  actor: Actor,
  photoId: string,
): Promise<PhotoAccess> {
  const photo = requireFound(await findPhoto(database, photoId), "photo");
  const viewer = requireFound(await findMembership(database, actor, photo.huntId), "photo");
  return requireFound(isPhotoVisibleTo(viewer, photo) ? { photo, viewer } : undefined, "photo");
}

export async function lockVisiblePhoto(
  transaction: Transaction,
  actor: Actor,
  photoId: string,
): Promise<PhotoAccess> {
  await lockPhoto(transaction, photoId);
  return requireVisiblePhoto(transaction, actor, photoId);
}

/** Loads a comment as it is once its photo is locked. */
export async function lockVisibleComment(
  transaction: Transaction,
  actor: Actor,
  commentId: string,
): Promise<PhotoAccess & { comment: Comment }> {
  const { photoId } = requireFound(await findComment(transaction, commentId), "comment");
  const access = await lockVisiblePhoto(transaction, actor, photoId);
  const comment = requireFound(await findComment(transaction, commentId), "comment");
  const isVisible = isVisibleTo(access.viewer, comment);
  return requireFound(isVisible ? { ...access, comment } : undefined, "comment");
}

export function assertAuthor(actor: Actor, { author }: Photo | Comment): void {
  if (author.id !== actor.userId) throw new DomainError("forbidden", "Only the author may do this");
}

/** Likes and comments stop when the photo's hunt ends. */
export async function assertOpenForReactions(
  database: Queryable,
  photo: Photo,
  now: Date,
): Promise<void> {
  assertOpen(requireFound(await findHunt(database, photo.huntId), "photo"), now);
}
