import sql from "sql-template-tag";

import type { Organizer, OrganizerInvitation } from "../domain/organizers.js";
import type { Queryable, Transaction } from "./database.js";

/** Lists a hunt's owner, and then its co-organizers in the order of joining. */
export function listOrganizers(database: Queryable, huntId: string): Promise<Organizer[]> {
  return database.queryRows(sql`
    SELECT user_id, display_name, avatar_key, joined_at,
      user_id IS NOT DISTINCT FROM hunts.owner_id AS is_owner
    FROM organizers
    JOIN users ON users.id = user_id
    JOIN hunts ON hunts.id = hunt_id
    WHERE hunt_id = ${huntId}
    ORDER BY is_owner DESC, joined_at, user_id`);
}

/** Returns whether the user was an organizer. */
export async function deleteOrganizer(
  transaction: Transaction,
  huntId: string,
  userId: string,
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    DELETE FROM organizers WHERE hunt_id = ${huntId} AND user_id = ${userId}`);
  return rowCount > 0;
}

export function listOpenInvitations(
  database: Queryable,
  huntId: string,
  now: Date,
): Promise<OrganizerInvitation[]> {
  return database.queryRows(sql`
    SELECT id, created_at, expires_at FROM organizer_invitations
    WHERE hunt_id = ${huntId} AND expires_at > ${now}
    ORDER BY created_at, id`);
}

export function findOpenInvitation(
  database: Queryable,
  codeHash: Buffer,
  now: Date,
): Promise<{ id: string; huntId: string } | undefined> {
  return database.queryOptional(sql`
    SELECT id, hunt_id FROM organizer_invitations
    WHERE code_hash = ${codeHash} AND expires_at > ${now}`);
}

/** Also deletes the hunt's expired invitations. */
export function insertInvitation(
  transaction: Transaction,
  invitation: { huntId: string; codeHash: Buffer; createdAt: Date; expiresAt: Date },
): Promise<OrganizerInvitation> {
  const { huntId, codeHash, createdAt, expiresAt } = invitation;
  return transaction.queryOne(sql`
    WITH expired AS (
      DELETE FROM organizer_invitations WHERE hunt_id = ${huntId} AND expires_at <= ${createdAt}
    )
    INSERT INTO organizer_invitations (hunt_id, code_hash, created_at, expires_at)
    VALUES (${huntId}, ${codeHash}, ${createdAt}, ${expiresAt})
    RETURNING id, created_at, expires_at`);
}

/** Returns whether the invitation existed. */
export async function deleteInvitation(
  transaction: Transaction,
  huntId: string,
  invitationId: string,
): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    DELETE FROM organizer_invitations WHERE hunt_id = ${huntId} AND id = ${invitationId}`);
  return rowCount > 0;
}

export async function insertOrganizer(
  database: Queryable,
  organizer: { huntId: string; userId: string; joinedAt: Date },
): Promise<void> {
  await database.execute(sql`
    INSERT INTO organizers (hunt_id, user_id, joined_at)
    VALUES (${organizer.huntId}, ${organizer.userId}, ${organizer.joinedAt})
    ON CONFLICT DO NOTHING`);
}
