import sql, { empty } from "sql-template-tag";

import type { ExportedCompletion, ExportedPhoto, ExportedResult } from "../domain/exports.js";
import type { Queryable } from "./database.js";
import { IS_RANKED, RANK_KEY } from "./leaderboard.js";

interface Batch<Row> {
  huntId: string;
  /** The last row of the previous batch. */
  after: Row | undefined;
  limit: number;
}

/** Lists all competitors in one statement, so that ranks are consistent. The player limit bounds it. */
export function listExportedResults(
  database: Queryable,
  huntId: string,
): Promise<ExportedResult[]> {
  return database.queryRows(sql`
    SELECT CASE WHEN ${IS_RANKED} THEN (row_number() OVER ranking)::int END AS rank,
      team_name, score, task_count, reached_at, is_disqualified,
      array(
        SELECT display_name FROM participant_profiles
        WHERE competitor_id = competitors.id ORDER BY joined_at, display_name
      ) AS player_names
    FROM competitors WHERE hunt_id = ${huntId}
    WINDOW ranking AS (ORDER BY (${IS_RANKED}) DESC, ${RANK_KEY})
    ORDER BY row_number() OVER ranking`);
}

/** Lists completions of every status, in the order received. */
export function listExportedCompletions(
  database: Queryable,
  { huntId, after, limit }: Batch<ExportedCompletion>,
): Promise<ExportedCompletion[]> {
  return database.queryRows(sql`
    SELECT sequence_number, tasks."order" + 1 AS task_number, tasks.title AS task_title,
      tasks.type AS task_type, competitors.team_name, player.display_name AS player_name,
      completion.status, points_awarded, adjustment, answer, rejection_reason, flags, source,
      completed_at, received_at
    FROM (
      SELECT * FROM completions
      WHERE hunt_id = ${huntId} AND sequence_number > ${after?.sequenceNumber ?? 0}
      ORDER BY sequence_number LIMIT ${limit}
    ) AS completion
    JOIN tasks ON tasks.id = completion.task_id
    JOIN competitors ON competitors.id = completion.competitor_id
    JOIN participant_profiles AS player ON player.id = completion.participant_id
    ORDER BY sequence_number`);
}

/** Lists the photos that are not hidden, oldest first. */
export function listExportedPhotos(
  database: Queryable,
  { huntId, after, limit }: Batch<ExportedPhoto>,
): Promise<ExportedPhoto[]> {
  return database.queryRows(sql`
    SELECT photos.id, storage_key, media.format, tasks."order" + 1 AS task_number,
      tasks.title AS task_title, competitors.team_name, player.display_name AS player_name,
      photos.created_at
    FROM photos
    JOIN media ON media.key = photos.storage_key
    JOIN participant_profiles AS player ON player.id = photos.participant_id
    JOIN competitors ON competitors.id = player.competitor_id
    LEFT JOIN tasks ON tasks.id = photos.task_id
    WHERE photos.hunt_id = ${huntId} AND NOT photos.hidden
      ${after ? sql`AND (photos.created_at, photos.id) > (${after.createdAt}, ${after.id})` : empty}
    ORDER BY photos.created_at, photos.id
    LIMIT ${limit}`);
}

interface ExportCounts {
  competitorCount: number;
  completionCount: number;
  photoCount: number;
  photoBytes: number;
}

export function countExportedRows(database: Queryable, huntId: string): Promise<ExportCounts> {
  return database.queryOne(sql`
    SELECT
      (SELECT count(*)::int FROM competitors WHERE hunt_id = ${huntId}) AS competitor_count,
      (
        SELECT sum(completion_count)::int FROM (
          SELECT completion_count FROM period_counts WHERE hunt_id = ${huntId}
          UNION ALL SELECT completion_count FROM count_changes WHERE hunt_id = ${huntId}
          UNION ALL SELECT count(*) FROM completions WHERE hunt_id = ${huntId} AND status <> 'accepted'
        ) AS counts
      ) AS completion_count,
      count(*)::int AS photo_count, coalesce(sum(byte_count), 0)::float8 AS photo_bytes
    FROM photos JOIN media ON media.key = photos.storage_key
    WHERE hunt_id = ${huntId} AND NOT hidden`);
}
