import type { Hunt, Schemas } from "@/shared/api/types";

import { formatCount, formatNumber, formatOrdinal } from "./format-number";
import { DEFAULT_VOCABULARY, type Vocabulary } from "./vocabulary";

type Condition = Pick<Schemas["Reward"], "thresholdPoints" | "topRank">;

export interface PlayerResult {
  score: number;
  /** Null while unranked or unknown. */
  rank: number | null;
  /** True while the leaderboard is switched off, when a null `rank` says nothing. */
  isRankWithheld?: boolean;
  isDisqualified?: boolean;
  hasEnded: boolean;
}

export interface RewardProgress {
  label: string;
  /** From 0 to 1, or null if the player may not know it. */
  fraction: number | null;
}

/** `100 points`, `Top 3`, `1st place` */
export function formatRewardCondition({ thresholdPoints, topRank }: Condition): string {
  if (topRank === null) return formatCount(thresholdPoints ?? 0, "point");
  return topRank === 1 ? "1st place" : `Top ${formatNumber(topRank)}`;
}

/** Returns how near a player is to a reward that they have not been granted. */
export function getRewardProgress(
  reward: Condition,
  { score, rank, isRankWithheld, isDisqualified, hasEnded }: PlayerResult,
  words: Vocabulary = DEFAULT_VOCABULARY,
): RewardProgress {
  if (isDisqualified) return { label: "Not while disqualified", fraction: 0 };
  if (reward.topRank !== null) {
    const condition = formatRewardCondition(reward);
    if (isRankWithheld) {
      const outcome = hasEnded ? "not won" : "decided at the end";
      return { label: `${condition} · ${outcome}`, fraction: null };
    }
    if (rank === null) return { label: `${condition} · not ranked`, fraction: 0 };
    return {
      label: `${condition} · you ${hasEnded ? "came" : "are"} ${formatOrdinal(rank)}`,
      fraction: Math.min(reward.topRank / rank, 1),
    };
  }
  const thresholdPoints = reward.thresholdPoints ?? 0;
  if (score >= thresholdPoints) {
    // A member who joined after the team reached the threshold earns it with their first completion.
    return {
      label: hasEnded ? `Needed a ${words.task} of your own` : `Complete any ${words.task}`,
      fraction: 1,
    };
  }
  const missingPoints = formatCount(thresholdPoints - score, "point");
  return {
    label: `${missingPoints} ${hasEnded ? "short" : "to go"}`,
    fraction: score / thresholdPoints,
  };
}

export type GrantStatus = "earned" | "provisional" | "collected";

/** An uncollected rank reward can still move until the hunt's winners are final. */
export function getGrantStatus(
  { topRank }: Condition,
  { collectedAt }: Pick<Schemas["RewardGrant"], "collectedAt">,
  winnersStatus: Hunt["winnersStatus"],
): GrantStatus {
  if (collectedAt !== null) return "collected";
  return topRank !== null && winnersStatus !== "final" ? "provisional" : "earned";
}
