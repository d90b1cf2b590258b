import sql from "sql-template-tag";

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
  const rows = await database.queryRows<Session & { keyIndex: number }>(sql`
    SELECT key.ordinal::int - 1 AS key_index, sessions.id, device_id, user_id, expires_at
    FROM unnest(${tokenHashes.map((hash) => hash.toString("hex"))}::text[])
      WITH ORDINALITY AS key (hash, ordinal)
    JOIN sessions ON token_hash = decode(key.hash, 'hex')
    JOIN devices ON devices.id = device_id`);
  const sessions = new Map(rows.map((row) => [row.keyIndex, row]));
  return tokenHashes.map((_hash, index) => sessions.get(index));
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
