import type { WinnersStatus } from "./hunts.js";
import type { Standing } from "./leaderboard.js";
import { isThresholdMet, type Reward, type RewardGrant } from "./rewards.js";

export const PRIZE_STATUSES = ["uncollected", "collected"] as const;
export type PrizeStatus = (typeof PRIZE_STATUSES)[number];

/** A grant with its reward and holder, as organizers see it. */
export interface Prize extends RewardGrant {
  reward: Reward;
  competitorId: string;
  displayName: string;
  avatarKey: string | null;
  teamName: string | null;
  joinedAt: Date;
}

export interface PrizeCounts {
  uncollectedCount: number;
  collectedCount: number;
}

/** Returns whether a competitor's standing earns `reward`. An unranked one earns nothing. */
export function isConditionMet(
  reward: Reward,
  { rank, score }: Standing,
  winnersStatus: WinnersStatus,
): boolean {
  if (rank === null) return false;
  if (reward.topRank === null) return isThresholdMet(reward, score);
  return winnersStatus !== "pending" && rank <= reward.topRank;
}
