import { randomBytes } from "node:crypto";

import { hashSecret } from "../../domain/codes.js";
import { DomainError, requireFound } from "../../domain/errors.js";
import { generateDisplayName, type User } from "../../domain/users.js";
import type { Transaction } from "../../repositories/database.js";
import {
  type Device,
  insertDevice,
  lockDevice,
  type NewDevice,
  updateDeviceLastUse,
} from "../../repositories/devices.js";
import { insertSession } from "../../repositories/sessions.js";
import { findUser, insertUser } from "../../repositories/users.js";
import type { Context } from "../context.js";
import { getSessionExpiry } from "./authenticate.js";

const TOKEN_BYTES = 32;

export interface DeviceIdentity {
  deviceCredential: string;
  deviceName?: string;
}

export interface IssuedSession {
  token: string;
  user: User;
}

export function hashCredential(deviceCredential: string): Buffer {
  return hashSecret(deviceCredential.toLowerCase());
}

/** Locks the credential and returns its device, if it has one. Refuses a revoked device. */
export async function lockActiveDevice(
  transaction: Transaction,
  credentialHash: Buffer,
): Promise<Device | undefined> {
  const device = await lockDevice(transaction, credentialHash);
  if (device?.revokedAt) throw new DomainError("device_revoked", "deviceCredential was revoked");
  return device;
}

export async function issueSession(
  transaction: Transaction,
  device: Device,
  now: Date,
): Promise<IssuedSession> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  await insertSession(transaction, {
    deviceId: device.id,
    tokenHash: hashSecret(token),
    expiresAt: getSessionExpiry(now),
  });
  await updateDeviceLastUse(transaction, device.id, now);
  return { token, user: requireFound(await findUser(transaction, device.userId), "user") };
}

async function createAccount(
  transaction: Transaction,
  device: Omit<NewDevice, "userId">,
): Promise<Device> {
  const user = await insertUser(transaction, {
    displayName: generateDisplayName(),
    createdAt: device.createdAt,
  });
  return insertDevice(transaction, { ...device, userId: user.id });
}

/**
 * Exchanges a device credential for a session token. A new credential creates an account, unless
 * `expectedUserId` is set: then the credential must belong to that user.
 */
export function signIn(
  { database, clock }: Context,
  { deviceCredential, deviceName, expectedUserId }: DeviceIdentity & { expectedUserId?: string },
): Promise<IssuedSession> {
  const credentialHash = hashCredential(deviceCredential);
  const now = clock.getTime();
  return database.runTransaction(async (transaction) => {
    const knownDevice = await lockActiveDevice(transaction, credentialHash);
    if (expectedUserId !== undefined && knownDevice?.userId !== expectedUserId) {
      throw new DomainError("account_not_found", "deviceCredential is not one of expectedUserId");
    }
    const newDevice = { credentialHash, name: deviceName ?? null, createdAt: now };
    const device = knownDevice ?? (await createAccount(transaction, newDevice));
    return issueSession(transaction, device, now);
  });
}
