import sql from "sql-template-tag";

import type { Queryable, Transaction } from "./database.js";

export interface Device {
  id: string;
  userId: string;
}

export interface Session {
  id: string;
  deviceId: string;
  userId: string;
  expiresAt: Date;
}

/** Serializes sign-ins with one credential, which may have no row to lock yet. */
export async function lockCredential(
  transaction: Transaction,
  credentialHash: Buffer,
): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(${credentialHash.readBigInt64BE()})`);
}

export function findDevice(
  database: Queryable,
  credentialHash: Buffer,
): Promise<Device | undefined> {
  return database.queryOptional(sql`
    SELECT id, user_id FROM devices WHERE credential_hash = ${credentialHash}`);
}

export function insertDevice(
  database: Queryable,
  device: { userId: string; credentialHash: Buffer; createdAt: Date },
): Promise<Device> {
  return database.queryOne(sql`
    INSERT INTO devices (user_id, credential_hash, created_at)
    VALUES (${device.userId}, ${device.credentialHash}, ${device.createdAt})
    RETURNING id, user_id`);
}

export async function insertSession(
  database: Queryable,
  session: { deviceId: string; tokenHash: Buffer; expiresAt: Date },
): Promise<void> {
  await database.execute(sql`
    INSERT INTO sessions (device_id, token_hash, expires_at)
    VALUES (${session.deviceId}, ${session.tokenHash}, ${session.expiresAt})`);
}

export function findSession(database: Queryable, tokenHash: Buffer): Promise<Session | undefined> {
  return database.queryOptional(sql`
    SELECT sessions.id, device_id, user_id, expires_at
    FROM sessions JOIN devices ON devices.id = device_id
    WHERE token_hash = ${tokenHash}`);
}

export async function updateSessionExpiry(
  database: Queryable,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await database.execute(
    sql`UPDATE sessions SET expires_at = ${expiresAt} WHERE id = ${sessionId}`,
  );
}

/** Returns those of `sessionIds` that exist and have not expired at `now`. */
export async function listValidSessionIds(
  database: Queryable,
  sessionIds: string[],
  now: Date,
): Promise<Set<string>> {
  const rows = await database.queryRows<{ id: string }>(sql`
    SELECT id FROM sessions WHERE id = ANY (${sessionIds}) AND expires_at > ${now}`);
  return new Set(rows.map(({ id }) => id));
}
