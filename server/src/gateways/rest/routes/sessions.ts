import type { Context } from "../../../usecases/context.js";
import { listDevices, revokeDevice } from "../../../usecases/sessions/devices.js";
import { createRecoveryCode, restoreAccount } from "../../../usecases/sessions/recovery.js";
import { signIn } from "../../../usecases/sessions/sign-in.js";
import { signOut } from "../../../usecases/sessions/sign-out.js";
import { createPage, NoContent, PageQuery } from "../../schemas/common.js";
import {
  CreateSessionRequest,
  Device,
  DeviceParams,
  RecoveryCode,
  RestoreAccountRequest,
  Session,
  SignOutQuery,
} from "../../schemas/users.js";
import type { Api } from "../api.js";

export function addSessionRoutes(api: Api, context: Context): void {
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
    ({ body }) => signIn(context, body),
  );

  api.post(
    "/sessions/restore",
    {
      schema: {
        operationId: "restoreAccount",
        security: [],
        body: RestoreAccountRequest,
        response: { 200: Session },
      },
    },
    ({ body, ip }) => restoreAccount(context, body, ip),
  );

  api.delete(
    "/sessions/current",
    {
      schema: {
        operationId: "deleteSession",
        querystring: SignOutQuery,
        response: { 204: NoContent },
      },
    },
    ({ actor, query }) => signOut(context, actor, query),
  );

  api.post(
    "/me/recovery-code",
    { schema: { operationId: "createRecoveryCode", response: { 201: RecoveryCode } } },
    ({ actor }) => createRecoveryCode(context, actor),
  );

  api.get(
    "/me/devices",
    {
      schema: {
        operationId: "listDevices",
        querystring: PageQuery,
        response: { 200: createPage(Device) },
      },
    },
    ({ actor, query }) => listDevices(context, actor, query),
  );

  api.delete(
    "/me/devices/:deviceId",
    { schema: { operationId: "revokeDevice", params: DeviceParams, response: { 204: NoContent } } },
    ({ actor, params }) => revokeDevice(context, actor, params.deviceId),
  );
}
