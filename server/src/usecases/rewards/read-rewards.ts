import type { Reward, RewardGrant } from "../../domain/rewards.js";
import { listGrants } from "../../repositories/grants.js";
import { listRewards } from "../../repositories/rewards.js";
import { requireMember } from "../access.js";
import type { Actor, Context } from "../context.js";
import { type Page, toSinglePage } from "../pagination.js";

export async function listHuntRewards(
  { database }: Context,
  actor: Actor,
  huntId: string,
): Promise<Page<Reward & { grant: RewardGrant | null }>> {
  const { participantId } = await requireMember(database, actor, huntId);
  const rewards = await listRewards(database, huntId);
  const grants = participantId === null ? [] : await listGrants(database, [participantId]);
  return toSinglePage(
    rewards.map((reward) => ({
      ...reward,
      grant: grants.find(({ rewardId }) => rewardId === reward.id) ?? null,
    })),
  );
}
