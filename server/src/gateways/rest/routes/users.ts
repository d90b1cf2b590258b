import type { Context } from "../../../usecases/context.js";
import { deleteAccount, listHuntOutcomes } from "../../../usecases/users/delete-account.js";
import { editProfile, getProfile } from "../../../usecases/users/profile.js";
import { createPage, NoContent, PageQuery } from "../../schemas/common.js";
import { OwnedHunt, UpdateUserRequest, User } from "../../schemas/users.js";
import type { Api } from "../api.js";

export function addUserRoutes(api: Api, context: Context): void {
  api.get("/me", { schema: { operationId: "getMe", response: { 200: User } } }, ({ actor }) =>
    getProfile(context, actor),
  );

  api.patch(
    "/me",
    { schema: { operationId: "updateMe", body: UpdateUserRequest, response: { 200: User } } },
    ({ actor, body }) => editProfile(context, actor, body),
  );

  api.delete(
    "/me",
    { schema: { operationId: "deleteMe", response: { 204: NoContent } } },
    ({ actor }) => deleteAccount(context, actor),
  );

  api.get(
    "/me/owned-hunts",
    {
      schema: {
        operationId: "listOwnedHunts",
        querystring: PageQuery,
        response: { 200: createPage(OwnedHunt) },
      },
    },
    ({ actor, query }) => listHuntOutcomes(context, actor, query),
  );
}
