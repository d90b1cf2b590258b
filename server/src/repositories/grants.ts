import sql, { type Sql } from "sql-template-tag";

import type { RewardGrant } from "../domain/rewards.js";
import type { Queryable, Transaction } from "./database.js";
import { GRANT_NOTIFICATION_INSERT } from "./notifications.js";

/** A reward whose condition holds, or no longer holds, for a competitor. */
export interface Award {
  rewardId: string;
  competitorId: string;
  /** Restricts the award to one member. */
  participantId?: string;
}

/** Yields a row for each award and each member of its competitor. */
function joinAwardMembers(awards: Award[]): Sql {
  return sql`
    unnest(
      ${awards.map(({ rewardId }) => rewardId)}::uuid[],
      ${awards.map(({ competitorId }) => competitorId)}::uuid[],
      ${awards.map(({ participantId }) => participantId ?? null)}::uuid[]
    ) AS award (reward_id, competitor_id, member_id)
    JOIN participants ON participants.competitor_id = award.competitor_id
      AND participants.id = coalesce(award.member_id, participants.id)`;
}

/** Inserts the missing grants, each with its notification. A disqualified competitor gets none. */
export async function insertGrants(
  transaction: Transaction,
  awards: Award[],
  grantedAt: Date,
): Promise<void> {
  await transaction.execute(sql`
    WITH grants AS (
      INSERT INTO reward_grants (reward_id, participant_id, granted_at)
      SELECT award.reward_id, participants.id, ${grantedAt} FROM ${joinAwardMembers(awards)}
      JOIN competitors ON competitors.id = award.competitor_id
      WHERE participants.status = 'active' AND NOT competitors.is_disqualified
      ON CONFLICT DO NOTHING
      RETURNING reward_id, participant_id, granted_at
    ) ${GRANT_NOTIFICATION_INSERT}`);
}

/** Runs `deletion`, a `DELETE` from `reward_grants`, and keeps the claim codes that it removes. */
async function withdrawGrants(transaction: Transaction, deletion: Sql): Promise<void> {
  await transaction.execute(sql`
    WITH withdrawn AS (${deletion} RETURNING claim_code, reward_grants.reward_id, participant_id)
    INSERT INTO withdrawn_claim_codes (claim_code, reward_id, participant_id)
    SELECT * FROM withdrawn
    ON CONFLICT DO NOTHING`);
}

export async function deleteUncollectedGrants(
  transaction: Transaction,
  awards: Award[],
): Promise<void> {
  await withdrawGrants(
    transaction,
    sql`
    DELETE FROM reward_grants USING ${joinAwardMembers(awards)}
    WHERE reward_grants.reward_id = award.reward_id AND participant_id = participants.id
      AND collected_at IS NULL`,
  );
}

/** Withdraws the uncollected grants of `rewardIds`, except those that `keptAwards` cover. */
export async function deleteUncollectedGrantsExcept(
  transaction: Transaction,
  rewardIds: string[],
  keptAwards: Award[],
): Promise<void> {
  await withdrawGrants(
    transaction,
    sql`
    DELETE FROM reward_grants
    WHERE reward_id = ANY (${rewardIds}) AND collected_at IS NULL AND NOT EXISTS (
      SELECT FROM ${joinAwardMembers(keptAwards)}
      WHERE award.reward_id = reward_grants.reward_id AND participants.id = participant_id
    )`,
  );
}

export async function deleteUncollectedGrantsOfParticipant(
  transaction: Transaction,
  participantId: string,
): Promise<void> {
  await withdrawGrants(
    transaction,
    sql`
    DELETE FROM reward_grants WHERE participant_id = ${participantId} AND collected_at IS NULL`,
  );
}

export async function deleteUncollectedGrantsOfCompetitor(
  transaction: Transaction,
  competitorId: string,
): Promise<void> {
  await withdrawGrants(
    transaction,
    sql`
      DELETE FROM reward_grants WHERE collected_at IS NULL
        AND participant_id IN (SELECT id FROM participants WHERE competitor_id = ${competitorId})`,
  );
}

export function listGrants(database: Queryable, participantIds: string[]): Promise<RewardGrant[]> {
  return database.queryRows(sql`
    SELECT reward_id, participant_id, claim_code, granted_at, collected_at FROM reward_grants
    WHERE participant_id = ANY (${participantIds})`);
}
