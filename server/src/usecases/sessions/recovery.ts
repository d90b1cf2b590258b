import { generateCode, hashSecret, normalizeCode } from "../../domain/codes.js";
import { DomainError } from "../../domain/errors.js";
import { RECOVERY_CODE_LENGTH } from "../../domain/users.js";
import { deleteDevice, findDevice, insertDevice } from "../../repositories/devices.js";
import { findUserByRecoveryCode, updateRecoveryCode } from "../../repositories/users.js";
import type { Actor, Context } from "../context.js";
import { limitCodeLookup } from "../rate-limits.js";
import {
  type DeviceIdentity,
  hashCredential,
  type IssuedSession,
  issueSession,
  lockActiveDevice,
} from "./sign-in.js";

/** Replaces the actor's recovery code. Only its hash is stored, so it is returned this once. */
export async function createRecoveryCode(
  { database }: Context,
  actor: Actor,
): Promise<{ recoveryCode: string }> {
  const recoveryCode = generateCode(RECOVERY_CODE_LENGTH);
  await updateRecoveryCode(database, actor.userId, hashSecret(recoveryCode));
  return { recoveryCode };
}

/** Signs a device in to the account of `recoveryCode`, and out of any account that it had. */
export async function restoreAccount(
  { database, clock, rateLimiters, signals }: Context,
  { recoveryCode, deviceCredential, deviceName }: DeviceIdentity & { recoveryCode: string },
  ipAddress: string,
): Promise<IssuedSession> {
  const credentialHash = hashCredential(deviceCredential);
  const previousUserId = (await findDevice(database, credentialHash))?.userId;
  const user = await limitCodeLookup(rateLimiters, { userId: previousUserId, ipAddress }, () =>
    findUserByRecoveryCode(database, hashSecret(normalizeCode(recoveryCode))),
  );
  if (!user) throw new DomainError("unknown_recovery_code", "No account has this recoveryCode");

  const now = clock.getTime();
  const session = await database.runTransaction(async (transaction) => {
    const knownDevice = await lockActiveDevice(transaction, credentialHash);
    if (knownDevice?.userId === user.id) return issueSession(transaction, knownDevice, now);
    if (knownDevice) await deleteDevice(transaction, knownDevice.id);
    const newDevice = { userId: user.id, credentialHash, name: deviceName ?? null, createdAt: now };
    return issueSession(transaction, await insertDevice(transaction, newDevice), now);
  });
  if (previousUserId !== undefined) signals.publish({ topic: "sessions", userId: previousUserId });
  return session;
}
