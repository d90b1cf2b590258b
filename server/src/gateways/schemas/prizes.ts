import { Type } from "typebox";

import { PRIZE_STATUSES } from "../../domain/prizes.js";
import { createOptionalText, createRequiredText, Id } from "../../domain/value-schemas.js";
import { createEnum, makeNullable, PAGE_PARAMETERS, Time } from "./common.js";
import { Reward, RewardGrant } from "./rewards.js";

export const ClaimParams = Type.Object({ huntId: Id, claimCode: createRequiredText(40) });

export const Prize = Type.Object(
  {
    ...RewardGrant.properties,
    reward: Reward,
    displayName: Type.String(),
    avatarKey: makeNullable(Id),
    teamName: makeNullable(Type.String()),
    joinedAt: Time,
  },
  { title: "Prize" },
);

export const PrizeQuery = Type.Object({
  status: Type.Optional(createEnum("PrizeStatus", PRIZE_STATUSES)),
  rewardId: Type.Optional(Id),
  search: Type.Optional(createOptionalText(40)),
  ...PAGE_PARAMETERS,
});

export const PrizeCounts = Type.Object(
  { uncollectedCount: Type.Integer(), collectedCount: Type.Integer() },
  { title: "PrizeCounts" },
);

export const UndoCollectionResult = Type.Object(
  { isWithdrawn: Type.Boolean({ description: "True if the reward's condition no longer holds." }) },
  { title: "UndoCollectionResult" },
);
