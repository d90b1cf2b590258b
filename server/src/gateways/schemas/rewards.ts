import { Type } from "typebox";

import { LIMITS } from "../../domain/limits.js";
import { createOptionalText, createRequiredText, Id } from "../../domain/value-schemas.js";
import { createBody, makeNullable, REPEATABLE_FIELDS, Time } from "./common.js";

export const RewardParams = Type.Object({ rewardId: Id });

export const Reward = Type.Object(
  {
    id: Id,
    huntId: Id,
    name: Type.String(),
    description: Type.String(),
    imageKey: makeNullable(Id),
    thresholdPoints: makeNullable(Type.Integer()),
    topRank: makeNullable(Type.Integer()),
  },
  { title: "Reward" },
);

export const RewardGrant = Type.Object(
  {
    rewardId: Id,
    participantId: Id,
    claimCode: Type.String(),
    grantedAt: Time,
    collectedAt: makeNullable(Time),
  },
  { title: "RewardGrant" },
);

export const RewardWithGrant = Type.Object(
  { ...Reward.properties, grant: makeNullable(RewardGrant) },
  { title: "RewardWithGrant" },
);

const EditableFields = Type.Object({
  name: createRequiredText(80),
  description: Type.Optional(createOptionalText(1000)),
  imageKey: Type.Optional(makeNullable(Id)),
  thresholdPoints: Type.Optional(makeNullable(Type.Integer({ minimum: 1, maximum: 200_000 }))),
  topRank: Type.Optional(
    makeNullable(Type.Integer({ minimum: 1, maximum: LIMITS.participantsPerHunt })),
  ),
});

export const CreateRewardRequest = createBody("CreateRewardRequest", {
  ...REPEATABLE_FIELDS,
  ...EditableFields.properties,
});

export const UpdateRewardRequest = createBody(
  "UpdateRewardRequest",
  Type.Partial(EditableFields).properties,
);
