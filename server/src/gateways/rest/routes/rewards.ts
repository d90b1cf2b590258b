import type { Context } from "../../../usecases/context.js";
import { createReward, editReward, removeReward } from "../../../usecases/rewards/edit-rewards.js";
import { listHuntRewards } from "../../../usecases/rewards/read-rewards.js";
import { updateWinners } from "../../../usecases/rewards/winners.js";
import { createPage, HuntParams, NoContent } from "../../schemas/common.js";
import {
  CreateRewardRequest,
  Reward,
  RewardParams,
  RewardWithGrant,
  UpdateRewardRequest,
} from "../../schemas/rewards.js";
import type { Api } from "../api.js";

export function addRewardRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/rewards",
    {
      schema: {
        operationId: "listRewards",
        params: HuntParams,
        response: { 200: createPage(RewardWithGrant) },
      },
    },
    ({ actor, params }) => listHuntRewards(context, actor, params.huntId),
  );

  api.post(
    "/hunts/:huntId/rewards",
    {
      schema: {
        operationId: "createReward",
        params: HuntParams,
        body: CreateRewardRequest,
        response: { 201: Reward },
      },
    },
    ({ actor, params, body }) => createReward(context, actor, params.huntId, body),
  );

  api.patch(
    "/rewards/:rewardId",
    {
      schema: {
        operationId: "updateReward",
        params: RewardParams,
        body: UpdateRewardRequest,
        response: { 200: Reward },
      },
    },
    ({ actor, params, body }) => editReward(context, actor, params.rewardId, body),
  );

  api.delete(
    "/rewards/:rewardId",
    { schema: { operationId: "deleteReward", params: RewardParams, response: { 204: NoContent } } },
    ({ actor, params }) => removeReward(context, actor, params.rewardId),
  );

  api.post(
    "/hunts/:huntId/update-winners",
    { schema: { operationId: "updateWinners", params: HuntParams, response: { 204: NoContent } } },
    ({ actor, params }) => updateWinners(context, actor, params.huntId),
  );
}
