import type { AuditEvent } from "../../domain/audit.js";
import { DomainError, requireFound } from "../../domain/errors.js";
import type { ReviewedCompletion } from "../../domain/review.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import { notifyAudience } from "../../repositories/notifications.js";
import {
  findAcceptedCompletionId,
  findReviewedCompletion,
  updateCompletionReview,
} from "../../repositories/review.js";
import { lockEditablePart } from "../access.js";
import type { Actor, Context } from "../context.js";
import { publishScoreChange } from "../scores/publish-scores.js";
import { applyCorrection, grantReachedRewards } from "../scores/recompute-scores.js";

export interface Decision {
  status?: "accepted" | "rejected";
  /** Replaces the completion's bonus or penalty. */
  adjustment?: number;
  reason?: string;
}

function listAuditEvents(
  previous: ReviewedCompletion,
  { huntId, participantId, taskTitle, status, adjustment }: ReviewedCompletion,
  reason: string | undefined,
): AuditEvent[] {
  const fields = { huntId, participantId, subject: taskTitle, reason };
  const events: AuditEvent[] = [];
  if (status !== previous.status) {
    events.push({
      ...fields,
      action: status === "rejected" ? "completion_rejected" : "completion_restored",
    });
  }
  if (adjustment !== previous.adjustment) {
    events.push({ ...fields, action: "points_adjusted", detail: String(adjustment) });
  }
  return events;
}

async function assertNotSuperseded(
  transaction: Transaction,
  { taskId, participantId }: ReviewedCompletion,
): Promise<void> {
  if (await findAcceptedCompletionId(transaction, taskId, participantId)) {
    throw new DomainError("task_already_completed", "The participant has completed the task again");
  }
}

function applyDecision(
  previous: ReviewedCompletion,
  decision: Decision,
  now: Date,
): ReviewedCompletion {
  const { status = previous.status, adjustment = previous.adjustment } = decision;
  if (decision.status === "rejected" && !decision.reason) {
    throw new DomainError("invalid_request", "reason is required to reject a completion");
  }
  const reason = decision.status === "rejected" ? decision.reason : previous.rejectionReason;
  const rejectionReason = status === "rejected" ? (reason ?? null) : null;
  return { ...previous, status, adjustment, rejectionReason, reviewedAt: now };
}

/** Rejects, restores or adjusts a completion. An empty decision only marks it as reviewed. */
export async function decideCompletion(
  context: Context,
  actor: Actor,
  completionId: string,
  decision: Decision,
): Promise<ReviewedCompletion> {
  const now = context.clock.getTime();
  const result = await context.database.runTransaction(async (transaction) => {
    const [hunt, previous] = await lockEditablePart(transaction, actor, () =>
      findReviewedCompletion(transaction, completionId),
    );
    const completion = applyDecision(previous, decision, now);
    const { taskId, competitorId, participantId, status } = completion;
    const isRestored = status === "accepted" && previous.status !== "accepted";
    await lockCompetitors(transaction, hunt.id, [competitorId]);
    if (isRestored) await assertNotSuperseded(transaction, completion);
    await updateCompletionReview(transaction, completion);

    const events = listAuditEvents(previous, completion, decision.reason);
    if (events.length > 0) {
      await applyCorrection(
        transaction,
        hunt,
        { taskIds: [taskId], competitorIds: [competitorId] },
        now,
      );
    }
    for (const event of events) await insertAuditEntry(transaction, actor.userId, event, now);
    if (isRestored) await grantReachedRewards(transaction, hunt.id, [completion], now);
    if (status === "rejected" && previous.status === "accepted") {
      await notifyAudience(
        transaction,
        { type: "participant", participantId },
        {
          kind: "completion_rejected",
          huntId: hunt.id,
          text: `${completion.taskTitle}: ${decision.reason ?? ""}`,
          createdAt: now,
        },
      );
    }
    return requireFound(await findReviewedCompletion(transaction, completionId), "completion");
  });
  publishScoreChange(context, result.huntId);
  return result;
}
