import { randomUUID } from "node:crypto";

import type { CompletionSource } from "../../domain/completions.js";
import { addMilliseconds, getEarlierTime } from "../../domain/durations.js";
import { DomainError, requireFound } from "../../domain/errors.js";
import { assertLaunched, type Hunt } from "../../domain/hunts.js";
import type { ReviewedCompletion } from "../../domain/review.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import { findParticipantById } from "../../repositories/participants.js";
import {
  type Credit,
  findAcceptedCompletionId,
  findReviewedCompletion,
  upsertCredits,
} from "../../repositories/review.js";
import { findTask } from "../../repositories/tasks.js";
import { lockEditablePart } from "../access.js";
import type { Actor, Context } from "../context.js";
import { publishScoreChange } from "../scores/publish-scores.js";
import { applyCorrection, grantReachedRewards } from "../scores/recompute-scores.js";

/** Completes a task for participants whose competitors are locked, and updates the scores. */
export async function applyCredits(
  transaction: Transaction,
  { hunt, taskId, source }: { hunt: Hunt; taskId: string; source: CompletionSource },
  credits: (Credit & { competitorId: string })[],
  now: Date,
): Promise<void> {
  await upsertCredits(transaction, { taskId, source, receivedAt: now }, credits);
  const competitorIds = credits.map(({ competitorId }) => competitorId);
  await applyCorrection(transaction, hunt, { taskIds: [taskId], competitorIds }, now);
  await grantReachedRewards(transaction, hunt.id, credits, now);
}

export async function creditTask(
  context: Context,
  actor: Actor,
  taskId: string,
  { participantId, reason }: { participantId: string; reason?: string },
): Promise<ReviewedCompletion> {
  const now = context.clock.getTime();
  const completion = await context.database.runTransaction(async (transaction) => {
    const [hunt, task] = await lockEditablePart(transaction, actor, () =>
      findTask(transaction, taskId),
    );
    assertLaunched(hunt);
    const { competitorId } = requireFound(
      await findParticipantById(transaction, hunt.id, participantId),
      "participant",
    );
    await lockCompetitors(transaction, hunt.id, [competitorId]);
    if (await findAcceptedCompletionId(transaction, taskId, participantId)) {
      throw new DomainError("task_already_completed", "The participant has completed the task");
    }

    const completedAt = getEarlierTime(now, addMilliseconds(hunt.endsAt, -1));
    const credit = {
      participantId,
      competitorId,
      clientId: randomUUID(),
      completedAt,
      answer: null,
    };
    await applyCredits(transaction, { hunt, taskId, source: "organizer" }, [credit], now);
    await insertAuditEntry(
      transaction,
      actor.userId,
      { huntId: hunt.id, action: "task_credited", participantId, subject: task.title, reason },
      now,
    );
    const completionId = await findAcceptedCompletionId(transaction, taskId, participantId);
    return requireFound(
      completionId ? await findReviewedCompletion(transaction, completionId) : undefined,
      "completion",
    );
  });
  publishScoreChange(context, completion.huntId);
  return completion;
}
