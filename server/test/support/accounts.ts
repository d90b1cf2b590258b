import type { LightMyRequestResponse } from "fastify";
import type { Static } from "typebox";

import type {
  CreateSessionRequest,
  RecoveryCode,
  Session,
} from "../../src/gateways/schemas/users.js";
import type { TestServer } from "./test-server.js";
import { generateCredential, type Json, TestUser } from "./test-user.js";

export function sendSignIn(
  server: TestServer,
  payload: Static<typeof CreateSessionRequest>,
): Promise<LightMyRequestResponse> {
  return server.app.inject({ method: "POST", url: "/api/v1/sessions", payload });
}

export async function createRecoveryCode(user: TestUser): Promise<string> {
  const response = await user.fetchJson<Json<typeof RecoveryCode>>("POST", "/me/recovery-code");
  return response.recoveryCode;
}

export function sendRestore(
  server: TestServer,
  recoveryCode: string,
  deviceCredential = generateCredential(),
): Promise<LightMyRequestResponse> {
  const payload = { recoveryCode, deviceCredential, deviceName: "Pixel 9" };
  return server.app.inject({ method: "POST", url: "/api/v1/sessions/restore", payload });
}

/** Like `sendRestore`, and returns a client of the restored account. */
export async function restoreAccount(
  server: TestServer,
  recoveryCode: string,
  deviceCredential = generateCredential(),
): Promise<TestUser> {
  const response = await sendRestore(server, recoveryCode, deviceCredential);
  if (response.statusCode !== 200) throw new Error(`The restore failed: ${response.body}`);
  const { user, token } = response.json<Json<typeof Session>>();
  return new TestUser(server, user.id, token, deviceCredential);
}
