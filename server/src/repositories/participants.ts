import sql from "sql-template-tag";

import type { Participant } from "../domain/participants.js";
import type { Queryable, Transaction } from "./database.js";

const SELECT_PARTICIPANTS = sql`
  SELECT participants.id, participants.hunt_id, user_id, competitor_id, team_name, score, status,
    is_disqualified, participants.joined_at
  FROM participants JOIN competitors ON competitors.id = competitor_id`;

/** Finds a user's participant row in a hunt, whatever its status. */
export function findParticipant(
  database: Queryable,
  huntId: string,
  userId: string,
): Promise<Participant | undefined> {
  return database.queryOptional(sql`
    ${SELECT_PARTICIPANTS} WHERE participants.hunt_id = ${huntId} AND user_id = ${userId}`);
}

export function findParticipantById(
  database: Queryable,
  huntId: string,
  participantId: string,
): Promise<Participant | undefined> {
  return database.queryOptional(sql`
    ${SELECT_PARTICIPANTS}
    WHERE participants.hunt_id = ${huntId} AND participants.id = ${participantId}`);
}

export async function insertParticipant(
  transaction: Transaction,
  participant: Pick<Participant, "huntId" | "userId" | "competitorId" | "joinedAt">,
): Promise<void> {
  await transaction.execute(sql`
    WITH counted AS (
      UPDATE hunts SET participant_count = participant_count + 1 WHERE id = ${participant.huntId}
    )
    INSERT INTO participants (hunt_id, user_id, competitor_id, joined_at)
    VALUES (
      ${participant.huntId}, ${participant.userId}, ${participant.competitorId},
      ${participant.joinedAt}
    )`);
}

export async function updateParticipantCompetitor(
  transaction: Transaction,
  participantId: string,
  competitorId: string,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE participants SET competitor_id = ${competitorId} WHERE id = ${participantId}`);
}

export async function listPlayedHuntIds(database: Queryable, userId: string): Promise<string[]> {
  const rows = await database.queryRows<{ huntId: string }>(sql`
    SELECT hunt_id FROM participants WHERE user_id = ${userId}`);
  return rows.map(({ huntId }) => huntId);
}

/** Returns whether anyone has ever joined the hunt, including those who have since left. */
export async function hasParticipants(database: Queryable, huntId: string): Promise<boolean> {
  const row = await database.queryOptional(sql`
    SELECT FROM participants WHERE hunt_id = ${huntId} LIMIT 1`);
  return row !== undefined;
}
