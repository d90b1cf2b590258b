import sql, { empty } from "sql-template-tag";

import type { Queryable, Transaction } from "./database.js";

export interface Device {
  id: string;
  userId: string;
  name: string | null;
  createdAt: Date;
  lastUsedAt: Date;
  revokedAt: Date | null;
}

export type NewDevice = Pick<Device, "userId" | "name" | "createdAt"> & { credentialHash: Buffer };

const DEVICE_COLUMNS = sql`id, user_id, name, created_at, last_used_at, revoked_at`;

export function findDevice(
  database: Queryable,
  credentialHash: Buffer,
): Promise<Device | undefined> {
  return database.queryOptional(sql`
    SELECT ${DEVICE_COLUMNS} FROM devices WHERE credential_hash = ${credentialHash}`);
}

/** Serializes the sign-ins and the revocation of one credential, which may have no row yet. */
export async function lockDevice(
  transaction: Transaction,
  credentialHash: Buffer,
): Promise<Device | undefined> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(${credentialHash.readBigInt64BE()})`);
  return transaction.queryOptional(sql`
    SELECT ${DEVICE_COLUMNS} FROM devices WHERE credential_hash = ${credentialHash} FOR UPDATE`);
}

export function insertDevice(database: Queryable, device: NewDevice): Promise<Device> {
  return database.queryOne(sql`
    INSERT INTO devices (user_id, credential_hash, name, created_at, last_used_at)
    VALUES (
      ${device.userId}, ${device.credentialHash}, ${device.name}, ${device.createdAt},
      ${device.createdAt}
    )
    RETURNING ${DEVICE_COLUMNS}`);
}

export async function updateDeviceLastUse(
  database: Queryable,
  deviceId: string,
  lastUsedAt: Date,
): Promise<void> {
  await database.execute(
    sql`UPDATE devices SET last_used_at = ${lastUsedAt} WHERE id = ${deviceId}`,
  );
}

interface DeviceQuery {
  userId: string;
  after: [createdAt: string, deviceId: string] | undefined;
  limit: number;
}

/** Lists the devices that can sign in as a user, newest first. */
export function listActiveDevices(
  database: Queryable,
  { userId, after, limit }: DeviceQuery,
): Promise<Device[]> {
  return database.queryRows(sql`
    SELECT ${DEVICE_COLUMNS} FROM devices
    WHERE user_id = ${userId} AND revoked_at IS NULL
      ${after ? sql`AND (created_at, id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY created_at DESC, id DESC
    LIMIT ${limit}`);
}

/** Resolves with undefined if the user has no such device. */
export function markDeviceRevoked(
  database: Queryable,
  device: { id: string; userId: string; revokedAt: Date },
): Promise<Device | undefined> {
  return database.queryOptional(sql`
    UPDATE devices SET revoked_at = coalesce(revoked_at, ${device.revokedAt})
    WHERE id = ${device.id} AND user_id = ${device.userId}
    RETURNING ${DEVICE_COLUMNS}`);
}

/** Deletes a device and its sessions. */
export async function deleteDevice(database: Queryable, deviceId: string): Promise<void> {
  await database.execute(sql`DELETE FROM devices WHERE id = ${deviceId}`);
}
