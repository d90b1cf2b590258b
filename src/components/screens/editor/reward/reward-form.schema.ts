import type { Control } from "react-hook-form";
import { z } from "zod";

import {
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from "@/shared/api/field-schemas";
import { REQUEST_LIMITS } from "@/shared/api/limits.generated";
import type { Reward } from "@/shared/api/rewards.queries";
import type { Schemas } from "@/shared/api/types";

export const REWARD_LIMITS = REQUEST_LIMITS.createReward;

const DEFAULT_THRESHOLD_POINTS = 100;
const DEFAULT_TOP_RANK = 3;

export interface RewardFormValues {
  name: string;
  description: string;
  imageKey: string | null;
  condition: "threshold" | "rank";
  thresholdPoints: string;
  topRank: string;
}

export type RewardRequest = Schemas["CreateRewardRequest"];
export type RewardFormControl = Control<RewardFormValues, unknown, RewardRequest>;

const commonSchema = z.object({
  name: createRequiredTextSchema(REWARD_LIMITS.name, "Enter a name"),
  description: createOptionalTextSchema(REWARD_LIMITS.description),
  imageKey: z.string().nullable(),
});

const clearedFieldSchema = z.string().transform(() => null);

/** Outputs the request body, with null for the condition that is not selected. */
export const rewardFormSchema: z.ZodType<RewardRequest, RewardFormValues> = z
  .discriminatedUnion("condition", [
    commonSchema.extend({
      condition: z.literal("threshold"),
      thresholdPoints: createIntegerSchema(REWARD_LIMITS.thresholdPoints),
      topRank: clearedFieldSchema,
    }),
    commonSchema.extend({
      condition: z.literal("rank"),
      thresholdPoints: clearedFieldSchema,
      topRank: createIntegerSchema(REWARD_LIMITS.topRank),
    }),
  ])
  .transform(({ condition: _condition, ...request }) => request);

export function getRewardValues(reward?: Reward): RewardFormValues {
  return {
    name: reward?.name ?? "",
    description: reward?.description ?? "",
    imageKey: reward?.imageKey ?? null,
    condition: reward?.topRank ? "rank" : "threshold",
    thresholdPoints: String(reward?.thresholdPoints ?? DEFAULT_THRESHOLD_POINTS),
    topRank: String(reward?.topRank ?? DEFAULT_TOP_RANK),
  };
}
