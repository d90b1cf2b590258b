import type { Context } from "../../../usecases/context.js";
import { collectPrize, undoCollection } from "../../../usecases/prizes/collect-prizes.js";
import { countPrizes, getPrize, listPrizes } from "../../../usecases/prizes/read-prizes.js";
import { createPage, HuntParams } from "../../schemas/common.js";
import {
  ClaimParams,
  Prize,
  PrizeCounts,
  PrizeQuery,
  UndoCollectionResult,
} from "../../schemas/prizes.js";
import type { Api } from "../api.js";

export function addPrizeRoutes(api: Api, context: Context): void {
  api.get(
    "/hunts/:huntId/prize-counts",
    {
      schema: {
        operationId: "getPrizeCounts",
        params: HuntParams,
        response: { 200: PrizeCounts },
      },
    },
    ({ actor, params }) => countPrizes(context, actor, params.huntId),
  );

  api.get(
    "/hunts/:huntId/prizes",
    {
      schema: {
        operationId: "listPrizes",
        params: HuntParams,
        querystring: PrizeQuery,
        response: { 200: createPage(Prize) },
      },
    },
    ({ actor, params, query }) => listPrizes(context, actor, params.huntId, query),
  );

  api.get(
    "/hunts/:huntId/prizes/:claimCode",
    {
      schema: {
        operationId: "getPrize",
        params: ClaimParams,
        response: { 200: Prize },
      },
    },
    ({ actor, params }) => getPrize(context, actor, params),
  );

  api.post(
    "/hunts/:huntId/prizes/:claimCode/collection",
    {
      schema: {
        operationId: "collectPrize",
        params: ClaimParams,
        response: { 200: Prize },
      },
    },
    ({ actor, params }) => collectPrize(context, actor, params),
  );

  api.delete(
    "/hunts/:huntId/prizes/:claimCode/collection",
    {
      schema: {
        operationId: "undoCollection",
        params: ClaimParams,
        response: { 200: UndoCollectionResult },
      },
    },
    ({ actor, params }) => undoCollection(context, actor, params),
  );
}
