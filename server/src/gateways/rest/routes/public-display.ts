import type { Context } from "../../../usecases/context.js";
import {
  createPublicDisplay,
  getDisplayToken,
  revokePublicDisplay,
} from "../../../usecases/public-display/manage-display.js";
import { buildDisplayUrl } from "../../pages/display/routes.js";
import { HuntParams, NoContent } from "../../schemas/common.js";
import { PublicDisplay } from "../../schemas/public-display.js";
import type { Api } from "../api.js";

const PATH = "/hunts/:huntId/public-display";

export function addPublicDisplayRoutes(api: Api, context: Context): void {
  const schema = { params: HuntParams, response: { 200: PublicDisplay } };

  api.get(PATH, { schema: { ...schema, operationId: "getPublicDisplay" } }, async (request) => {
    const token = await getDisplayToken(context, request.actor, request.params.huntId);
    return { url: token === undefined ? null : buildDisplayUrl(context, request, token) };
  });

  api.put(PATH, { schema: { ...schema, operationId: "createPublicDisplay" } }, async (request) => {
    const token = await createPublicDisplay(context, request.actor, request.params.huntId);
    return { url: buildDisplayUrl(context, request, token) };
  });

  api.delete(
    PATH,
    { schema: { ...schema, operationId: "revokePublicDisplay", response: { 204: NoContent } } },
    async ({ actor, params }) => {
      await revokePublicDisplay(context, actor, params.huntId);
    },
  );
}
