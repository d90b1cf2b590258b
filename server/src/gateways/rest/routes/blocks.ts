import { blockUser, listOwnBlocks, unblockUser } from "../../../usecases/blocks/blocks.js";
import type { Context } from "../../../usecases/context.js";
import { createPage, NoContent, PageQuery } from "../../schemas/common.js";
import { BlockedUser, BlockParams } from "../../schemas/moderation.js";
import type { Api } from "../api.js";

export function addBlockRoutes(api: Api, context: Context): void {
  api.get(
    "/me/blocks",
    {
      schema: {
        operationId: "listBlockedUsers",
        querystring: PageQuery,
        response: { 200: createPage(BlockedUser) },
      },
    },
    ({ actor, query }) => listOwnBlocks(context, actor, query),
  );

  api.put(
    "/me/blocks/:userId",
    { schema: { operationId: "blockUser", params: BlockParams, response: { 204: NoContent } } },
    ({ actor, params }) => blockUser(context, actor, params.userId),
  );

  api.delete(
    "/me/blocks/:userId",
    { schema: { operationId: "unblockUser", params: BlockParams, response: { 204: NoContent } } },
    ({ actor, params }) => unblockUser(context, actor, params.userId),
  );
}
