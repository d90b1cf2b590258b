import sql from "sql-template-tag";

import type { Transaction } from "./database.js";

export interface CreationKey {
  userId: string;
  clientId: string;
}

/** What one request created: a hunt, or tasks or a reward in one. */
export interface Creation {
  huntId: string;
  resourceIds: string[];
}

/** Serializes the requests that share `key`, and returns what an earlier one created. */
export async function lockCreation(
  transaction: Transaction,
  { userId, clientId }: CreationKey,
): Promise<Creation | undefined> {
  await transaction.execute(sql`
    SELECT pg_advisory_xact_lock(hashtextextended(${userId}::uuid::text || ${clientId}::uuid, 0))`);
  return transaction.queryOptional(sql`
    SELECT hunt_id, resource_ids FROM creations
    WHERE user_id = ${userId} AND client_id = ${clientId}`);
}

export async function insertCreation(
  transaction: Transaction,
  { userId, clientId, huntId, resourceIds }: CreationKey & Creation,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO creations (user_id, client_id, hunt_id, resource_ids)
    VALUES (${userId}, ${clientId}, ${huntId}, ${resourceIds})`);
}
