import sql, { empty } from "sql-template-tag";

import type { Report, ReportReason } from "../domain/photos.js";
import { selectUserAsAuthor } from "./comments.js";
import type { Queryable, Transaction } from "./database.js";

export interface NewReport {
  huntId: string;
  photoId: string;
  commentId: string | null;
  reporterId: string;
  reason: ReportReason;
  createdAt: Date;
}

/** Returns false if the reporter has reported this content before. */
export async function insertReport(transaction: Transaction, report: NewReport): Promise<boolean> {
  const rowCount = await transaction.execute(sql`
    INSERT INTO reports (hunt_id, photo_id, comment_id, reporter_id, reason, created_at)
    VALUES (
      ${report.huntId}, ${report.photoId}, ${report.commentId}, ${report.reporterId},
      ${report.reason}, ${report.createdAt}
    )
    ON CONFLICT DO NOTHING`);
  return rowCount === 1;
}

interface ReportedContent {
  huntId: string;
  contentId: string;
  isComment: boolean;
  /** The author of the photo that was reported or commented on. */
  participantId: string;
}

export function findReportedContent(
  database: Queryable,
  reportId: string,
): Promise<ReportedContent | undefined> {
  return database.queryOptional(sql`
    SELECT reports.hunt_id, content_id, comment_id IS NOT NULL AS is_comment, participant_id
    FROM reports JOIN photos ON photos.id = photo_id WHERE reports.id = ${reportId}`);
}

/** Lists each reported photo and comment once, the longest waiting first. */
export function listOpenReports(
  database: Queryable,
  huntId: string,
  { after, limit }: { after: [string, string] | undefined; limit: number },
): Promise<Report[]> {
  return database.queryRows(sql`
    SELECT reports.id, reports.photo_id, reports.comment_id, reports.created_at,
      photos.storage_key, media.thumbhash, coalesce(comments.body, photos.caption) AS text,
      ${selectUserAsAuthor(sql`reports.hunt_id`)}, summary.reasons, summary.report_count
    FROM reports
    JOIN photos ON photos.id = reports.photo_id
    JOIN media ON media.key = photos.storage_key
    JOIN participants ON participants.id = photos.participant_id
    LEFT JOIN comments ON comments.id = reports.comment_id
    JOIN users ON users.id = coalesce(comments.user_id, participants.user_id)
    CROSS JOIN LATERAL (
      SELECT array_agg(DISTINCT reason) AS reasons, count(*)::int AS report_count
      FROM reports AS sibling WHERE sibling.content_id = reports.content_id AND sibling.is_open
    ) AS summary
    WHERE reports.hunt_id = ${huntId} AND reports.is_open
      AND NOT EXISTS (
        SELECT FROM reports AS earlier
        WHERE earlier.content_id = reports.content_id AND earlier.is_open
          AND (earlier.created_at, earlier.id) < (reports.created_at, reports.id)
      )
      ${after ? sql`AND (reports.created_at, reports.id) > (${after[0]}, ${after[1]})` : empty}
    ORDER BY reports.created_at, reports.id
    LIMIT ${limit}`);
}

/** Counts the photos and comments that have an open report. */
export async function countReportedContent(database: Queryable, huntId: string): Promise<number> {
  const { openCount } = await database.queryOne<{ openCount: number }>(sql`
    SELECT count(DISTINCT content_id)::int AS open_count FROM reports
    WHERE hunt_id = ${huntId} AND is_open`);
  return openCount;
}

/** Closes the open reports of the photo or comment `contentId`, and returns their number. */
export function closeReports(database: Queryable, contentId: string): Promise<number> {
  return database.execute(sql`
    UPDATE reports SET is_open = false WHERE content_id = ${contentId} AND is_open`);
}
