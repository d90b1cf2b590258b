import type { AuditEvent } from "../../domain/audit.js";
import { DomainError, requireFound } from "../../domain/errors.js";
import type { Hunt } from "../../domain/hunts.js";
import { LIMITS } from "../../domain/limits.js";
import {
  assertSingleCondition,
  buildRewardContent,
  isThresholdMet,
  type Reward,
  type RewardContent,
  type RewardInput,
} from "../../domain/rewards.js";
import { insertAuditEntry } from "../../repositories/audit.js";
import { lockCompetitors } from "../../repositories/competitors.js";
import type { Transaction } from "../../repositories/database.js";
import { deleteUncollectedGrantsExcept, insertGrants } from "../../repositories/grants.js";
import {
  deleteReward,
  findReward,
  insertRewards,
  listRewards,
  updateReward,
} from "../../repositories/rewards.js";
import { lockEditableHunt, lockEditablePart } from "../access.js";
import type { Actor, Context } from "../context.js";
import { createOnce, type RepeatableRequest } from "../create-once.js";
import { assertAttachable } from "../media/attach-media.js";
import { removeUnusedMedia } from "../media/remove-media.js";
import { publishScoreChange } from "../scores/publish-scores.js";
import { settleWinners } from "./winners.js";

/** Makes a reward's grants match its new condition. */
async function applyCondition(
  transaction: Transaction,
  hunt: Hunt,
  reward: Reward,
  now: Date,
): Promise<void> {
  if (reward.topRank !== null) {
    await settleWinners(transaction, hunt, now);
    return;
  }
  const competitors = await lockCompetitors(transaction, hunt.id);
  const awards = competitors
    .filter(({ score }) => isThresholdMet(reward, score))
    .map(({ id }) => ({ rewardId: reward.id, competitorId: id }));
  await deleteUncollectedGrantsExcept(transaction, [reward.id], awards);
  await insertGrants(transaction, awards, now);
}

/** Changes to a draft affect nobody, so they are not recorded. */
async function recordRewardChange(
  transaction: Transaction,
  actor: Actor,
  hunt: Hunt,
  event: Omit<AuditEvent, "huntId">,
  now: Date,
): Promise<void> {
  if (hunt.status === "draft") return;
  await insertAuditEntry(transaction, actor.userId, { ...event, huntId: hunt.id }, now);
}

function describeCondition({ name, topRank, thresholdPoints }: Reward): Omit<AuditEvent, "huntId"> {
  return topRank === null
    ? { action: "reward_threshold_changed", subject: name, detail: String(thresholdPoints) }
    : { action: "reward_rank_changed", subject: name, detail: String(topRank) };
}

function publishRewardChange(context: Context, { huntId }: Reward): void {
  context.signals.publish({ topic: "rewards", huntId });
  publishScoreChange(context, huntId);
}

async function addReward(
  transaction: Transaction,
  actor: Actor,
  hunt: Hunt,
  content: RewardContent,
  now: Date,
): Promise<Reward> {
  assertSingleCondition(content);
  if ((await listRewards(transaction, hunt.id)).length >= LIMITS.rewardsPerHunt) {
    throw new DomainError(
      "reward_limit_reached",
      `A hunt has at most ${LIMITS.rewardsPerHunt} rewards`,
    );
  }
  await assertAttachable(transaction, actor, content.imageKey);
  const rewards = await insertRewards(transaction, { huntId: hunt.id, createdAt: now }, [content]);
  const reward = requireFound(rewards[0], "reward");
  await applyCondition(transaction, hunt, reward, now);
  const event = { action: "reward_added", subject: reward.name } as const;
  await recordRewardChange(transaction, actor, hunt, event, now);
  return reward;
}

export async function createReward(
  context: Context,
  actor: Actor,
  huntId: string,
  { clientId, ...input }: RewardInput & RepeatableRequest,
): Promise<Reward> {
  const now = context.clock.getTime();
  const reward = await context.database.runTransaction(async (transaction) => {
    const hunt = await lockEditableHunt(transaction, actor, huntId);
    const { resourceIds } = await createOnce(transaction, actor, clientId, async () => {
      const { id } = await addReward(transaction, actor, hunt, buildRewardContent(input), now);
      return { huntId, resourceIds: [id] };
    });
    const rewards = await listRewards(transaction, huntId);
    return requireFound(
      rewards.find(({ id }) => resourceIds.includes(id)),
      "reward",
    );
  });
  publishRewardChange(context, reward);
  return reward;
}

export async function editReward(
  context: Context,
  actor: Actor,
  rewardId: string,
  changes: Partial<RewardContent>,
): Promise<Reward> {
  const [previousReward, reward] = await context.database.runTransaction(async (transaction) => {
    const [hunt, previousReward] = await lockEditablePart(transaction, actor, () =>
      findReward(transaction, rewardId),
    );
    const reward = { ...previousReward, ...changes };
    assertSingleCondition(reward);
    await assertAttachable(transaction, actor, reward.imageKey, previousReward.imageKey);
    await updateReward(transaction, reward);
    if (
      reward.thresholdPoints !== previousReward.thresholdPoints ||
      reward.topRank !== previousReward.topRank
    ) {
      const now = context.clock.getTime();
      await applyCondition(transaction, hunt, reward, now);
      await recordRewardChange(transaction, actor, hunt, describeCondition(reward), now);
    }
    return [previousReward, reward];
  });
  publishRewardChange(context, reward);
  await removeUnusedMedia(context, [previousReward.imageKey]);
  return reward;
}

export async function removeReward(
  context: Context,
  actor: Actor,
  rewardId: string,
): Promise<void> {
  const reward = await context.database.runTransaction(async (transaction) => {
    const [hunt, reward] = await lockEditablePart(transaction, actor, () =>
      findReward(transaction, rewardId),
    );
    // A completion in flight must not grant the deleted reward.
    await lockCompetitors(transaction, hunt.id);
    await deleteReward(transaction, rewardId);
    const event = { action: "reward_deleted", subject: reward.name } as const;
    await recordRewardChange(transaction, actor, hunt, event, context.clock.getTime());
    return reward;
  });
  publishRewardChange(context, reward);
  await removeUnusedMedia(context, [reward.imageKey]);
}
