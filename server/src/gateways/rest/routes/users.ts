import type { Context } from "../../../usecases/context.js";
import { signIn } from "../../../usecases/sessions/sign-in.js";
import { editProfile, getProfile } from "../../../usecases/users/profile.js";
import { CreateSessionRequest, Session, UpdateUserRequest, User } from "../../schemas/users.js";
import type { Api } from "../api.js";

export function addUserRoutes(api: Api, context: Context): void {
  api.post(
    "/sessions",
    {
      schema: {
        operationId: "createSession",
        security: [],
        body: CreateSessionRequest,
        response: { 200: Session },
      },
    },
    ({ body }) => signIn(context, body.deviceCredential),
  );

  api.get("/me", { schema: { operationId: "getMe", response: { 200: User } } }, ({ actor }) =>
    getProfile(context, actor),
  );

  api.patch(
    "/me",
    { schema: { operationId: "updateMe", body: UpdateUserRequest, response: { 200: User } } },
    ({ actor, body }) => editProfile(context, actor, body),
  );
}
