import { DomainError } from "./errors.js";

export interface RewardContent {
  name: string;
  description: string;
  imageKey: string | null;
  thresholdPoints: number | null;
  topRank: number | null;
}

export type RewardInput = Pick<RewardContent, "name"> & Partial<RewardContent>;

export interface Reward extends RewardContent {
  id: string;
  huntId: string;
}

export interface RewardGrant {
  rewardId: string;
  participantId: string;
  /** Proves the grant to an organizer. Only its holder and organizers may receive it. */
  claimCode: string;
  grantedAt: Date;
  collectedAt: Date | null;
}

export type Threshold = Pick<Reward, "id" | "thresholdPoints">;

export function buildRewardContent(input: RewardInput): RewardContent {
  return { description: "", imageKey: null, thresholdPoints: null, topRank: null, ...input };
}

export function assertSingleCondition({ thresholdPoints, topRank }: RewardContent): void {
  if ((thresholdPoints === null) === (topRank === null)) {
    throw new DomainError(
      "invalid_request",
      "Exactly one of thresholdPoints and topRank is required",
    );
  }
}

export function isThresholdMet({ thresholdPoints }: Threshold, score: number): boolean {
  return thresholdPoints !== null && score >= thresholdPoints;
}

/** Returns the ids of the rewards that `higherScore` earns and `lowerScore` does not. */
export function getRewardIdsBetween(
  rewards: Threshold[],
  lowerScore: number,
  higherScore: number,
): string[] {
  return rewards
    .filter((reward) => isThresholdMet(reward, higherScore) && !isThresholdMet(reward, lowerScore))
    .map(({ id }) => id);
}
