import type { Readable } from "node:stream";

import { normalizeCode } from "../../domain/codes.js";
import { DomainError } from "../../domain/errors.js";
import { isPhotoVisibleTo } from "../../domain/photos.js";
import type { Queryable } from "../../repositories/database.js";
import { findHunt } from "../../repositories/hunts.js";
import { findMedia, type MediaReference } from "../../repositories/media.js";
import { shareAnyHunt } from "../../repositories/memberships.js";
import { listTasks } from "../../repositories/tasks.js";
import type { MediaSize } from "../../storage/media-storage.js";
import { findMembership } from "../access.js";
import type { Actor, Context } from "../context.js";
import { presentTasks } from "../tasks/present-tasks.js";

export interface MediaRequest {
  key: string;
  size?: MediaSize;
  /** Shows a launched hunt's branding to someone who has not joined yet. */
  joinCode?: string;
}

export interface MediaFile {
  content: Readable;
  contentType: string;
}

async function isReferenceVisible(
  database: Queryable,
  actor: Actor,
  { kind, huntId, isHidden }: MediaReference,
  { key, joinCode }: MediaRequest,
  uploaderId: string | null,
): Promise<boolean> {
  if (huntId === null) return false;
  const membership = await findMembership(database, actor, huntId);
  if (membership && kind === "task" && isHidden) {
    const tasks = (await listTasks(database, huntId)).filter(({ imageKey }) => imageKey === key);
    const views = await presentTasks(database, huntId, tasks, membership);
    return views.some(({ imageKey }) => imageKey === key);
  }
  if (membership && kind === "photo") {
    // Only its uploader can submit a photo.
    return isPhotoVisibleTo(membership, { hidden: isHidden, author: { id: uploaderId } });
  }
  if (membership) return membership.isOrganizer || !isHidden;
  if (kind !== "branding" || joinCode === undefined) return false;
  const hunt = await findHunt(database, huntId);
  return hunt?.status === "launched" && hunt.joinCode === normalizeCode(joinCode);
}

async function isMediaVisible(
  database: Queryable,
  actor: Actor,
  { uploaderId, references }: { uploaderId: string | null; references: MediaReference[] },
  request: MediaRequest,
): Promise<boolean> {
  const isOwnUpload = uploaderId === actor.userId;
  if (references.length === 0) return isOwnUpload;
  for (const reference of references) {
    if (await isReferenceVisible(database, actor, reference, request, uploaderId)) return true;
  }
  // Only its uploader can set an avatar.
  if (uploaderId === null || !references.some(({ kind }) => kind === "avatar")) return false;
  return isOwnUpload || shareAnyHunt(database, actor.userId, uploaderId);
}

export async function readMedia(
  { database, mediaStorage }: Context,
  actor: Actor,
  request: MediaRequest,
): Promise<MediaFile> {
  const { key, size = "full" } = request;
  const media = await findMedia(database, key);
  const isVisible = media && (await isMediaVisible(database, actor, media, request));
  const content = isVisible && (await mediaStorage.read(key, size));
  if (!content) throw new DomainError("media_not_found", `No visible media has key ${key}`);
  return { content, contentType: size === "thumbnail" ? "image/webp" : `image/${media.format}` };
}
