import sql from "sql-template-tag";

import type { ActivityRange, Dashboard } from "../domain/dashboard.js";
import type { Queryable } from "./database.js";

/** Bounds the count of flagged completions, all of which may be pending. */
const MAX_PENDING_REVIEW_COUNT = 10_000;

/** Moves the rows of `count_changes` into the totals, unless another process is doing so. */
export async function mergeCountChanges(database: Queryable): Promise<void> {
  await database.execute(sql`
    WITH removed AS (
      DELETE FROM count_changes
      WHERE (SELECT pg_try_advisory_xact_lock('count_changes'::regclass::bigint))
      RETURNING *
    ), existing_hunts AS (
      SELECT id FROM hunts WHERE id IN (SELECT hunt_id FROM removed) FOR KEY SHARE
    ), changes AS (
      SELECT * FROM removed WHERE hunt_id IN (SELECT id FROM existing_hunts)
    ), merged_tasks AS (
      INSERT INTO task_counts (hunt_id, task_id, competitor_count)
      SELECT hunt_id, task_id, sum(competitor_count) FROM changes GROUP BY 1, 2
      ON CONFLICT (hunt_id, task_id) DO UPDATE
      SET competitor_count = task_counts.competitor_count + excluded.competitor_count
    )
    INSERT INTO period_counts (hunt_id, period_start, completion_count)
    SELECT hunt_id, period_start, sum(completion_count) FROM changes GROUP BY 1, 2
    ON CONFLICT (hunt_id, period_start) DO UPDATE
    SET completion_count = period_counts.completion_count + excluded.completion_count`);
}

/** Reads totals and unmerged changes in one statement, so that a merge cannot come between them. */
export function getDashboardCounts(
  database: Queryable,
  huntId: string,
  { startsAt, bucketMs, bucketCount }: ActivityRange,
): Promise<Omit<Dashboard, "activity"> & { bucketCounts: number[] }> {
  return database.queryOne(sql`
    WITH changes AS (
      SELECT task_id, period_start, sum(completion_count) AS completion_count,
        sum(competitor_count) AS competitor_count
      FROM count_changes WHERE hunt_id = ${huntId} GROUP BY 1, 2
    ), task_totals AS (
      SELECT task_id AS "taskId", sum(competitor_count) AS "competitorCount"
      FROM (
        SELECT task_id, competitor_count FROM task_counts WHERE hunt_id = ${huntId}
        UNION ALL SELECT task_id, competitor_count FROM changes
      ) AS counts
      GROUP BY 1 HAVING sum(competitor_count) > 0
    ), buckets AS (
      SELECT floor(date_part('epoch', period_start - ${startsAt}) * 1000 / ${bucketMs}) AS index,
        sum(completion_count)::int AS completion_count
      FROM (
        SELECT period_start, completion_count FROM period_counts WHERE hunt_id = ${huntId}
        UNION ALL SELECT period_start, completion_count FROM changes
      ) AS counts
      GROUP BY 1
    )
    SELECT count(*)::int AS player_count, count(DISTINCT competitor_id)::int + (
        SELECT count(*)::int FROM competitors
        WHERE hunt_id = ${huntId} AND is_vacant AND task_count > 0
      ) AS competitor_count,
      (SELECT coalesce(sum(completion_count), 0)::int FROM buckets) AS completion_count,
      (SELECT count(*)::int FROM photos WHERE hunt_id = ${huntId}) AS photo_count,
      (
        SELECT count(*)::int FROM (
          SELECT FROM completions
          WHERE hunt_id = ${huntId} AND flags <> '{}' AND reviewed_at IS NULL
          LIMIT ${MAX_PENDING_REVIEW_COUNT}
        ) AS pending
      ) AS pending_review_count,
      ARRAY(
        SELECT coalesce(completion_count, 0)
        FROM generate_series(0, ${bucketCount}::int - 1) AS index LEFT JOIN buckets USING (index)
        ORDER BY index
      ) AS bucket_counts,
      (SELECT coalesce(json_agg(task_totals), '[]') FROM task_totals) AS tasks
    FROM participants WHERE hunt_id = ${huntId} AND status = 'active'`);
}
