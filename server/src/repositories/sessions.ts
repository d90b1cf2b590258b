import sql from "sql-template-tag";

import { alignRows, unnestItems, type WithItemIndex } from "./batch-rows.js";
import type { Queryable } from "./database.js";

export interface Session {
  id: string;
  deviceId: string;
  userId: string;
  expiresAt: Date;
}

export async function insertSession(
  database: Queryable,
  session: { deviceId: string; tokenHash: Buffer; expiresAt: Date },
): Promise<void> {
  await database.execute(sql`
    INSERT INTO sessions (device_id, token_hash, expires_at)
    VALUES (${session.deviceId}, ${session.tokenHash}, ${session.expiresAt})`);
}

/** Returns the session of each hash, or undefined where there is none. */
export async function findSessions(
  database: Queryable,
  tokenHashes: readonly Buffer[],
): Promise<(Session | undefined)[]> {
  const keys = tokenHashes.map((hash) => ({ hash: hash.toString("hex") }));
  const rows = await database.queryRows<WithItemIndex<Session>>(sql`
    SELECT item_index, sessions.id, device_id, user_id, expires_at
    FROM ${unnestItems(keys, sql`hash text`)}
    JOIN sessions ON token_hash = decode(hash, 'hex')
    JOIN devices ON devices.id = device_id`);
  return alignRows(keys, rows);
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

export async function deleteSessionsOfDevice(database: Queryable, deviceId: string): Promise<void> {
  await database.execute(sql`DELETE FROM sessions WHERE device_id = ${deviceId}`);
}

export async function deleteSessionsExpiredAt(database: Queryable, now: Date): Promise<void> {
  await database.execute(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
}
