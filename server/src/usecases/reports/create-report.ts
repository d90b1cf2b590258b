import { DomainError } from "../../domain/errors.js";
import type { Comment, Photo, ReportReason } from "../../domain/photos.js";
import type { Transaction } from "../../repositories/database.js";
import { notifyAudience } from "../../repositories/notifications.js";
import { insertReport } from "../../repositories/reports.js";
import type { Actor, Context } from "../context.js";
import { publishNotifications } from "../notifications/publish-notifications.js";
import { lockVisibleComment, lockVisiblePhoto } from "../photos/photo-access.js";

export type ReportSubject = { photoId: string } | { commentId: string };

function lockSubject(
  transaction: Transaction,
  actor: Actor,
  subject: ReportSubject,
): Promise<{ photo: Photo; comment?: Comment }> {
  return "commentId" in subject
    ? lockVisibleComment(transaction, actor, subject.commentId)
    : lockVisiblePhoto(transaction, actor, subject.photoId);
}

/** Reports a photo or comment to the organizers. A user's repeated report changes nothing. */
export async function reportContent(
  context: Context,
  actor: Actor,
  subject: ReportSubject,
  reason: ReportReason,
): Promise<void> {
  const { clock, database, signals } = context;
  const newReport = await database.runTransaction(async (transaction) => {
    const { photo, comment } = await lockSubject(transaction, actor, subject);
    if ((comment ?? photo).author.id === actor.userId) {
      throw new DomainError("forbidden", "The author cannot report their own content");
    }
    const report = {
      huntId: photo.huntId,
      photoId: photo.id,
      commentId: comment?.id ?? null,
      reporterId: actor.userId,
      reason,
      createdAt: clock.getTime(),
    };
    if (!(await insertReport(transaction, report))) return undefined;
    await notifyAudience(
      transaction,
      { type: "organizers" },
      { kind: "content_reported", huntId: report.huntId, createdAt: report.createdAt },
    );
    return report;
  });
  if (!newReport) return;
  signals.publish({ topic: "reports", huntId: newReport.huntId });
  void publishNotifications(context);
}
