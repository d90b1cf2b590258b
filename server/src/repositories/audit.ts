import sql, { empty } from "sql-template-tag";

import type { AuditEntry, AuditEvent } from "../domain/audit.js";
import type { Queryable, Transaction } from "./database.js";

/** Records an organizer's action in the transaction that performs it. */
export async function insertAuditEntry(
  transaction: Transaction,
  actorId: string,
  event: AuditEvent,
  createdAt: Date,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO audit_entries (
      hunt_id, actor_id, action, participant_id, organizer_id, subject, detail, reason, created_at
    ) VALUES (
      ${event.huntId}, ${actorId}, ${event.action}, ${event.participantId},
      ${event.organizerId}, ${event.subject}, ${event.detail}, nullif(${event.reason}, ''),
      ${createdAt}
    )`);
}

/** Lists a hunt's entries, newest first. */
export function listAuditEntries(
  database: Queryable,
  { huntId, after, limit }: { huntId: string; after: [string] | undefined; limit: number },
): Promise<(AuditEntry & { sequenceNumber: string })[]> {
  return database.queryRows(sql`
    SELECT entry.id, sequence_number, action, subject, detail, reason, entry.created_at,
      (SELECT display_name FROM users WHERE id = actor_id) AS actor_name,
      coalesce(
        (SELECT display_name FROM participant_profiles WHERE id = participant_id),
        (SELECT display_name FROM users WHERE id = organizer_id)
      ) AS player_name
    FROM audit_entries AS entry
    WHERE hunt_id = ${huntId} ${after ? sql`AND sequence_number < ${after[0]}` : empty}
    ORDER BY sequence_number DESC
    LIMIT ${limit}`);
}
