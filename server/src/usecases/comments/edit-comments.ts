import { DomainError, requireFound } from "../../domain/errors.js";
import { type Comment, isVisibleTo } from "../../domain/photos.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import {
  deleteComment,
  findCommentByClientId,
  insertComment,
  updateCommentHidden,
} from "../../repositories/comments.js";
import { notifyAudience } from "../../repositories/notifications.js";
import { closeReports } from "../../repositories/reports.js";
import { assertOrganizer } from "../access.js";
import type { Actor, Context } from "../context.js";
import {
  publishInboxChange,
  publishNotifications,
} from "../notifications/publish-notifications.js";
import {
  assertAuthor,
  assertOpenForReactions,
  lockVisibleComment,
  lockVisiblePhoto,
} from "../photos/photo-access.js";
import { consumeAttempt } from "../rate-limits.js";

function publishCommentChange({ signals }: Context, huntId: string, comment: Comment): void {
  signals.publish({ topic: "comment", huntId, subjectId: comment.id });
  signals.publish({ topic: "photoCounts", huntId, subjectId: comment.photoId });
}

/** Adds a comment. Repeating a `clientId` returns the first comment, even after the hunt's end. */
export async function createComment(
  context: Context,
  actor: Actor,
  photoId: string,
  { clientId, body }: { clientId: string; body: string },
): Promise<Comment> {
  const { userId } = actor;
  const createdAt = context.clock.getTime();
  const { photo, comment, isNew } = await context.database.runTransaction(async (transaction) => {
    const { photo, viewer } = await lockVisiblePhoto(transaction, actor, photoId);
    const existing = await findCommentByClientId(transaction, userId, clientId);
    if (existing?.photoId === photoId) {
      const visibleComment = isVisibleTo(viewer, existing) ? existing : undefined;
      return { photo, comment: requireFound(visibleComment, "comment"), isNew: false };
    }

    await assertOpenForReactions(transaction, photo, createdAt);
    await consumeAttempt(context.rateLimiters.commentsByUser, userId);
    const fields = { photoId, userId, clientId, body, createdAt };
    const inserted = await insertComment(transaction, fields);
    if (!inserted) {
      throw new DomainError("invalid_request", "clientId belongs to a comment on another photo");
    }
    await notifyAudience(
      transaction,
      { type: "participant", participantId: photo.participantId },
      {
        kind: "photo_commented",
        huntId: photo.huntId,
        senderId: userId,
        commentId: inserted.id,
        createdAt,
      },
    );
    return { photo, comment: inserted, isNew: true };
  });
  if (isNew) {
    publishCommentChange(context, photo.huntId, comment);
    void publishNotifications(context);
  }
  return comment;
}

/** Hides or shows a comment. Hiding closes its reports. */
export async function setCommentHidden(
  context: Context,
  actor: Actor,
  commentId: string,
  hidden: boolean,
): Promise<Comment> {
  const { photo, comment } = await context.database.runTransaction(async (transaction) => {
    const access = await lockVisibleComment(transaction, actor, commentId);
    assertOrganizer(access.viewer);
    await updateCommentHidden(transaction, commentId, hidden);
    if (hidden) await closeReports(transaction, commentId);
    if (hidden !== access.comment.hidden) {
      const { huntId, participantId } = access.photo;
      const action = hidden ? "comment_hidden" : "comment_unhidden";
      await insertAuditEntry(
        transaction,
        actor.userId,
        { huntId, action, participantId },
        context.clock.getTime(),
      );
    }
    return access;
  });
  publishCommentChange(context, photo.huntId, comment);
  context.signals.publish({ topic: "reports", huntId: photo.huntId });
  publishInboxChange(context, photo.author.id);
  return { ...comment, hidden };
}

export async function removeComment(
  context: Context,
  actor: Actor,
  commentId: string,
): Promise<void> {
  const { photo, comment } = await context.database.runTransaction(async (transaction) => {
    const access = await lockVisibleComment(transaction, actor, commentId);
    assertAuthor(actor, access.comment);
    await deleteComment(transaction, commentId);
    return access;
  });
  publishCommentChange(context, photo.huntId, comment);
  context.signals.publish({ topic: "reports", huntId: photo.huntId });
}
