import sql, { empty } from "sql-template-tag";

import type { Announcement, AnnouncementReader, NewAnnouncement } from "../domain/announcements.js";
import type { Queryable, Transaction } from "./database.js";

const ANNOUNCEMENT_COLUMNS = sql`
  id, hunt_id, kind, team_id, text, announced_time, created_at,
  (SELECT team_name FROM competitors WHERE id = team_id) AS team_name`;

export function insertAnnouncement(
  transaction: Transaction,
  { huntId, clientId, kind, teamId, text, announcedTime, createdAt }: NewAnnouncement,
): Promise<Announcement> {
  return transaction.queryOne(sql`
    INSERT INTO announcements (hunt_id, client_id, kind, team_id, text, announced_time, created_at)
    VALUES (${huntId}, ${clientId}, ${kind}, ${teamId}, ${text}, ${announcedTime}, ${createdAt})
    RETURNING ${ANNOUNCEMENT_COLUMNS}`);
}

export function findAnnouncementByClientId(
  database: Queryable,
  huntId: string,
  clientId: string,
): Promise<Announcement | undefined> {
  return database.queryOptional(sql`
    SELECT ${ANNOUNCEMENT_COLUMNS} FROM announcements
    WHERE hunt_id = ${huntId} AND client_id = ${clientId}`);
}

/** Finds when the announcement at `index` was created. The hunt's newest one has index 0. */
export async function findAnnouncementTime(
  database: Queryable,
  huntId: string,
  index: number,
): Promise<Date | undefined> {
  const row = await database.queryOptional<{ createdAt: Date }>(sql`
    SELECT created_at FROM announcements WHERE hunt_id = ${huntId}
    ORDER BY sequence_number DESC OFFSET ${index} LIMIT 1`);
  return row?.createdAt;
}

/** Lists the given announcements, oldest first. */
export function listAnnouncementsById(database: Queryable, ids: string[]): Promise<Announcement[]> {
  return database.queryRows(sql`
    SELECT ${ANNOUNCEMENT_COLUMNS} FROM announcements WHERE id = ANY (${ids})
    ORDER BY sequence_number`);
}

interface AnnouncementQuery {
  huntId: string;
  reader: AnnouncementReader;
  after: [sequenceNumber: string] | undefined;
  limit: number;
}

/** Lists the announcements that `reader` may read, newest first. */
export function listAnnouncements(
  database: Queryable,
  { huntId, reader, after, limit }: AnnouncementQuery,
): Promise<(Announcement & { sequenceNumber: string })[]> {
  return database.queryRows(sql`
    SELECT ${ANNOUNCEMENT_COLUMNS}, sequence_number FROM announcements
    WHERE hunt_id = ${huntId}
      ${reader.isOrganizer ? empty : sql`AND (team_id IS NULL OR team_id = ${reader.competitorId})`}
      ${after ? sql`AND sequence_number < ${after[0]}` : empty}
    ORDER BY sequence_number DESC
    LIMIT ${limit}`);
}

/** Locks a team of the hunt against deletion, and returns whether it exists. */
export async function lockAnnouncedTeam(
  transaction: Transaction,
  huntId: string,
  teamId: string,
): Promise<boolean> {
  const team = await transaction.queryOptional(sql`
    SELECT id FROM competitors
    WHERE id = ${teamId} AND hunt_id = ${huntId} AND team_name IS NOT NULL
    FOR KEY SHARE`);
  return team !== undefined;
}
