import { groupBy } from "../../domain/collections.js";
import { getPointsAfterDeductions } from "../../domain/deductions.js";
import type { Hunt } from "../../domain/hunts.js";
import { getRewardIdsBetween } from "../../domain/rewards.js";
import { scoreCompletions } from "../../domain/scoring.js";
import {
  applyTotalsChanges,
  lockCompetitors,
  updateCompetitorTotals,
} from "../../repositories/competitors.js";
import { listScorableCompletions, updateCompletionScores } from "../../repositories/completions.js";
import type { Transaction } from "../../repositories/database.js";
import { type Award, deleteUncollectedGrants, insertGrants } from "../../repositories/grants.js";
import { listRewards } from "../../repositories/rewards.js";
import { settleWinners } from "../rewards/winners.js";

export interface ScoreScope {
  /** The tasks whose completions are scored again. */
  taskIds: string[];
  /**
   * The competitors whose totals are summed anew. Without it, every competitor's totals follow by
   * the difference in those tasks, so no completion may have been moved or deleted.
   */
  competitorIds?: string[];
}

/** Derives points, totals and threshold grants from the stored completions. */
export async function recomputeScores(
  transaction: Transaction,
  huntId: string,
  scope: ScoreScope,
  now: Date,
): Promise<void> {
  const competitors = await lockCompetitors(transaction, huntId, scope.competitorIds);
  const previousScores = new Map(competitors.map(({ id, score }) => [id, score]));
  const competitorIds = [...previousScores.keys()];

  const rows = await listScorableCompletions(transaction, scope.taskIds, competitorIds);
  const completions = rows.map((row) => ({
    ...row,
    taskPoints: getPointsAfterDeductions(row, row),
  }));
  const groups = groupBy(completions, ({ competitorId, taskId }) => `${competitorId}:${taskId}`);
  const changes = await updateCompletionScores(
    transaction,
    [...groups.values()].flatMap(scoreCompletions),
  );
  const totals = scope.competitorIds
    ? await updateCompetitorTotals(transaction, competitorIds)
    : await applyTotalsChanges(transaction, changes);

  const rewards = await listRewards(transaction, huntId);
  const earnedAwards: Award[] = [];
  const lostAwards: Award[] = [];
  for (const { id: competitorId, score } of totals) {
    const previousScore = previousScores.get(competitorId) ?? 0;
    for (const rewardId of getRewardIdsBetween(rewards, previousScore, score)) {
      earnedAwards.push({ rewardId, competitorId });
    }
    for (const rewardId of getRewardIdsBetween(rewards, score, previousScore)) {
      lostAwards.push({ rewardId, competitorId });
    }
  }
  await insertGrants(transaction, earnedAwards, now);
  await deleteUncollectedGrants(transaction, lostAwards);
}

/** Follows an organizer's change to the locked `hunt`. After the end, the winners follow too. */
export async function applyCorrection(
  transaction: Transaction,
  hunt: Hunt,
  scope: ScoreScope,
  now: Date,
): Promise<void> {
  await recomputeScores(transaction, hunt.id, scope, now);
  if (hunt.winnersStatus !== "pending") await settleWinners(transaction, hunt, now);
}

/** Gives members who joined after their team passed a threshold its reward, as a completion does. */
export async function grantReachedRewards(
  transaction: Transaction,
  huntId: string,
  members: { participantId: string; competitorId: string }[],
  now: Date,
): Promise<void> {
  const competitorIds = members.map(({ competitorId }) => competitorId);
  const competitors = await lockCompetitors(transaction, huntId, competitorIds);
  const scores = new Map(competitors.map(({ id, score }) => [id, score]));
  const rewards = await listRewards(transaction, huntId);
  const awards = members.flatMap(({ participantId, competitorId }) =>
    getRewardIdsBetween(rewards, 0, scores.get(competitorId) ?? 0).map((rewardId) => ({
      rewardId,
      competitorId,
      participantId,
    })),
  );
  await insertGrants(transaction, awards, now);
}
