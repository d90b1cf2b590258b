import type { AuditAction } from "../../domain/audit.js";
import { DomainError } from "../../domain/errors.js";
import type { Hunt } from "../../domain/hunts.js";
import { isConditionMet, type Prize } from "../../domain/prizes.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import { deleteUncollectedGrants } from "../../repositories/grants.js";
import { findOwnEntry } from "../../repositories/leaderboard.js";
import { updateCollectedAt } from "../../repositories/prizes.js";
import { lockOrganizedHunt } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type ClaimReference, requirePrize } from "./read-prizes.js";

/**
 * Loads a prize once its hunt and competitor are locked. The competitor's new version makes the
 * score feed push the holder's grants.
 */
async function lockPrize(
  transaction: Transaction,
  actor: Actor,
  reference: ClaimReference,
): Promise<[hunt: Hunt, prize: Prize & { isHolderActive: boolean }]> {
  const hunt = await lockOrganizedHunt(transaction, actor, reference.huntId);
  const { competitorId } = await requirePrize(transaction, reference);
  await lockCompetitors(transaction, hunt.id, [competitorId]);
  return [hunt, await requirePrize(transaction, reference)];
}

function auditPrize(
  transaction: Transaction,
  actor: Actor,
  action: AuditAction,
  { reward, participantId }: Prize,
  now: Date,
): Promise<void> {
  const event = { huntId: reward.huntId, action, participantId, subject: reward.name };
  return insertAuditEntry(transaction, actor.userId, event, now);
}

export async function collectPrize(
  context: Context,
  actor: Actor,
  reference: ClaimReference,
): Promise<Prize> {
  const now = context.clock.getTime();
  const collectedPrize = await context.database.runTransaction(async (transaction) => {
    const [, prize] = await lockPrize(transaction, actor, reference);
    if (prize.collectedAt !== null) {
      const message = `The prize was collected at ${prize.collectedAt.toISOString()}`;
      throw new DomainError("prize_already_collected", message);
    }
    await updateCollectedAt(transaction, prize, now);
    await auditPrize(transaction, actor, "prize_collected", prize, now);
    return { ...prize, collectedAt: now };
  });
  context.signals.publish({ topic: "scores", huntId: reference.huntId });
  return collectedPrize;
}

/** Marks a prize uncollected, and withdraws it if its condition no longer holds. */
export async function undoCollection(
  context: Context,
  actor: Actor,
  reference: ClaimReference,
): Promise<{ isWithdrawn: boolean }> {
  const isWithdrawn = await context.database.runTransaction(async (transaction) => {
    const [hunt, prize] = await lockPrize(transaction, actor, reference);
    if (prize.collectedAt === null) return false;
    await updateCollectedAt(transaction, prize, null);
    await auditPrize(transaction, actor, "prize_uncollected", prize, context.clock.getTime());

    const standing = prize.isHolderActive && (await findOwnEntry(transaction, prize.competitorId));
    if (standing && isConditionMet(prize.reward, standing, hunt.winnersStatus)) return false;
    await deleteUncollectedGrants(transaction, [prize]);
    return true;
  });
  context.signals.publish({ topic: "scores", huntId: reference.huntId });
  return { isWithdrawn };
}
