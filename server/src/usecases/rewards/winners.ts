import { addMilliseconds, SECOND_MS } from "../../domain/durations.js";
import { requireFound } from "../../domain/errors.js";
import {
  assertEnded,
  getCompletionDeadline,
  getDueWinnersStatus,
  type Hunt,
} from "../../domain/hunts.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import { deleteUncollectedGrantsExcept, insertGrants } from "../../repositories/grants.js";
import {
  listEndedUnsettledHunts,
  lockHunt,
  updateWinnersStatus,
} from "../../repositories/hunts.js";
import { listRankedEntries } from "../../repositories/leaderboard.js";
import { notifyAudience } from "../../repositories/notifications.js";
import { listRewards } from "../../repositories/rewards.js";
import { lockOrganizedHunt } from "../access.js";
import type { Actor, Context } from "../context.js";
import { publishScoreChange } from "../scores/publish-scores.js";

async function listRankRewards(
  transaction: Transaction,
  huntId: string,
): Promise<{ rewardId: string; topRank: number }[]> {
  const rewards = await listRewards(transaction, huntId);
  return rewards.flatMap(({ id, topRank }) =>
    topRank === null ? [] : [{ rewardId: id, topRank }],
  );
}

/**
 * Makes the rank grants of the locked `hunt` match its leaderboard, or withdraws them if it has
 * not ended. Returns the hunt with its new `winnersStatus`.
 */
export async function settleWinners(
  transaction: Transaction,
  hunt: Hunt,
  now: Date,
): Promise<Hunt> {
  const winnersStatus = getDueWinnersStatus(hunt, now);
  await lockCompetitors(transaction, hunt.id);
  const rewards = await listRankRewards(transaction, hunt.id);
  const limit =
    winnersStatus === "pending" ? 0 : Math.max(0, ...rewards.map(({ topRank }) => topRank));
  const winners = await listRankedEntries(transaction, { huntId: hunt.id, limit });
  const awards = rewards.flatMap(({ rewardId, topRank }) =>
    winners.slice(0, topRank).map(({ id }) => ({ rewardId, competitorId: id })),
  );
  const rewardIds = rewards.map(({ rewardId }) => rewardId);
  await deleteUncollectedGrantsExcept(transaction, rewardIds, awards);
  await insertGrants(transaction, awards, now);
  await updateWinnersStatus(transaction, hunt.id, winnersStatus);
  return { ...hunt, winnersStatus };
}

/** Winners are due at the end and at the deadline. In between, only an organizer moves them. */
function areWinnersDue(hunt: Hunt, now: Date): boolean {
  const storedStatus = hunt.winnersStatus === "outdated" ? "provisional" : hunt.winnersStatus;
  return storedStatus !== "final" && storedStatus !== getDueWinnersStatus(hunt, now);
}

/** Locks a hunt and settles its winners if they are due. */
export async function settleWinnersIfDue(
  transaction: Transaction,
  huntId: string,
  now: Date,
): Promise<Hunt> {
  const hunt = requireFound(await lockHunt(transaction, huntId), "hunt");
  return areWinnersDue(hunt, now) ? settleWinners(transaction, hunt, now) : hunt;
}

/** Records that a late completion may have changed the order behind the locked hunt's prizes. */
export async function markWinnersOutdated(
  transaction: Transaction,
  hunt: Hunt,
  now: Date,
): Promise<void> {
  if (hunt.winnersStatus !== "provisional") return;
  const rankRewards = await listRankRewards(transaction, hunt.id);
  if (rankRewards.length === 0) return;
  await updateWinnersStatus(transaction, hunt.id, "outdated");
  await notifyAudience(
    transaction,
    { type: "organizers" },
    { kind: "winners_outdated", huntId: hunt.id, createdAt: now },
  );
}

export async function updateWinners(context: Context, actor: Actor, huntId: string): Promise<void> {
  const now = context.clock.getTime();
  await context.database.runTransaction(async (transaction) => {
    const hunt = await lockOrganizedHunt(transaction, actor, huntId);
    assertEnded(hunt, now);
    await settleWinners(transaction, hunt, now);
    await insertAuditEntry(transaction, actor.userId, { huntId, action: "winners_updated" }, now);
  });
  publishScoreChange(context, huntId);
}

export async function settleDueWinners(context: Context): Promise<void> {
  const now = context.clock.getTime();
  const hunts = await listEndedUnsettledHunts(context.database, now);
  for (const { id } of hunts.filter((hunt) => areWinnersDue(hunt, now))) {
    await context.database.runTransaction((transaction) =>
      settleWinnersIfDue(transaction, id, now),
    );
    publishScoreChange(context, id);
  }
}

export async function scheduleWinnerJobs({ jobs }: Context, hunt: Hunt): Promise<void> {
  if (hunt.status === "draft") return;
  await jobs.enqueue("settle-winners", hunt.endsAt);
  await jobs.enqueue("settle-winners", addMilliseconds(getCompletionDeadline(hunt), SECOND_MS));
}
