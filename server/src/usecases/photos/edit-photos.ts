import { requireFound } from "../../domain/errors.js";
import type { PhotoView } from "../../domain/photos.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { deletePhoto, findPhotoView, updatePhotoHidden } from "../../repositories/photos.js";
import { closeReports } from "../../repositories/reports.js";
import { assertOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";
import { removeUnusedMedia } from "../media/remove-media.js";
import { publishInboxChange } from "../notifications/publish-notifications.js";
import { assertAuthor, lockVisiblePhoto } from "./photo-access.js";

/** Hides or shows a photo. Hiding closes its reports and keeps its points. */
export async function setPhotoHidden(
  context: Context,
  actor: Actor,
  photoId: string,
  hidden: boolean,
): Promise<PhotoView> {
  const { database, signals } = context;
  const photo = await database.runTransaction(async (transaction) => {
    const { viewer, photo: previous } = await lockVisiblePhoto(transaction, actor, photoId);
    assertOrganizer(viewer);
    await updatePhotoHidden(transaction, photoId, hidden);
    if (hidden) await closeReports(transaction, photoId);
    if (hidden !== previous.hidden) {
      const { huntId, participantId } = previous;
      const action = hidden ? "photo_hidden" : "photo_unhidden";
      await insertAuditEntry(
        transaction,
        actor.userId,
        { huntId, action, participantId },
        context.clock.getTime(),
      );
    }
    return requireFound(await findPhotoView(transaction, viewer, photoId), "photo");
  });
  signals.publish({ topic: "photo", huntId: photo.huntId, subjectId: photoId });
  signals.publish({ topic: "reports", huntId: photo.huntId });
  publishInboxChange(context, photo.author.id);
  return photo;
}

/** Deletes the caller's photo with its file, likes and comments. Its points stay. */
export async function removePhoto(context: Context, actor: Actor, photoId: string): Promise<void> {
  const { huntId, storageKey } = await context.database.runTransaction(async (transaction) => {
    const { photo } = await lockVisiblePhoto(transaction, actor, photoId);
    assertAuthor(actor, photo);
    await deletePhoto(transaction, photoId);
    return photo;
  });
  context.signals.publish({ topic: "photo", huntId, subjectId: photoId });
  context.signals.publish({ topic: "reports", huntId });
  await removeUnusedMedia(context, [storageKey]);
}
