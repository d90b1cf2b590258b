import { randomBytes } from "node:crypto";

import { hashSecret } from "../../domain/codes.js";
import { requireFound } from "../../domain/errors.js";
import { generateDisplayName, type User } from "../../domain/users.js";
import type { Transaction } from "../../repositories/database.js";
import {
  type Device,
  findDevice,
  insertDevice,
  insertSession,
  lockCredential,
} from "../../repositories/sessions.js";
import { findUser, insertUser } from "../../repositories/users.js";
import type { Context } from "../context.js";
import { getSessionExpiry } from "./authenticate.js";

const TOKEN_BYTES = 32;

async function createAccount(
  transaction: Transaction,
  credentialHash: Buffer,
  createdAt: Date,
): Promise<Device> {
  const user = await insertUser(transaction, { displayName: generateDisplayName(), createdAt });
  return insertDevice(transaction, { userId: user.id, credentialHash, createdAt });
}

/** Exchanges a device credential for a session token. A new credential creates an account. */
export function signIn(
  { database, clock }: Context,
  deviceCredential: string,
): Promise<{ token: string; user: User }> {
  const credentialHash = hashSecret(deviceCredential.toLowerCase());
  const now = clock.getTime();
  return database.runTransaction(async (transaction) => {
    await lockCredential(transaction, credentialHash);
    const device =
      (await findDevice(transaction, credentialHash)) ??
      (await createAccount(transaction, credentialHash, now));
    const token = randomBytes(TOKEN_BYTES).toString("base64url");
    await insertSession(transaction, {
      deviceId: device.id,
      tokenHash: hashSecret(token),
      expiresAt: getSessionExpiry(now),
    });
    return { token, user: requireFound(await findUser(transaction, device.userId), "user") };
  });
}
