import { randomBytes } from "node:crypto";

import { createApiClient, readData } from "./client";
import type { ApiUser } from "./users";

export async function createRecoveryCode(user: ApiUser): Promise<string> {
  return (await readData(user.client.POST("/me/recovery-code"))).recoveryCode;
}

/** Restores the account of `recoveryCode` onto a new device. */
export async function restoreAccount(
  apiUrl: string,
  recoveryCode: string,
  deviceName: string,
): Promise<ApiUser> {
  const deviceCredential = randomBytes(32).toString("hex");
  const body = { recoveryCode, deviceCredential, deviceName };
  const session = await readData(createApiClient(apiUrl).POST("/sessions/restore", { body }));
  return { session, deviceCredential, client: createApiClient(apiUrl, session.token) };
}

/** Revokes the device that `user` is signed in on. */
export async function revokeOwnDevice({ client }: ApiUser): Promise<void> {
  const { items } = await readData(client.GET("/me/devices"));
  const deviceId = items.find(({ isCurrent }) => isCurrent)?.id;
  if (!deviceId) throw new Error("The device list has no current device.");
  await client.DELETE("/me/devices/{deviceId}", { params: { path: { deviceId } } });
}
