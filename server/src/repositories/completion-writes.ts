import sql from "sql-template-tag";

import type { Completion, CompletionFlag } from "../domain/completions.js";
import type { Evidence } from "../domain/evidence.js";
import type { CompetitorTotals, CompletionScore } from "../domain/scoring.js";
import { unnestItems } from "./batch-rows.js";
import type { Queryable } from "./database.js";
import { GRANT_NOTIFICATION_INSERT } from "./notifications.js";

/** A new completion with its evidence, and the totals that its competitor then has. */
export interface CompletionWrite extends Completion, CompletionScore, Evidence, CompetitorTotals {
  huntId: string;
  competitorId: string;
  expectedVersion: number;
  flags: CompletionFlag[];
  receivedAt: Date;
  /** Rewards for every member of the competitor. */
  competitorRewardIds: string[];
  /** Rewards for the completing participant alone. */
  participantRewardIds: string[];
}

const WRITE_COLUMNS = sql`
  id uuid, "huntId" uuid, "taskId" uuid, "participantId" uuid, "competitorId" uuid,
  "clientId" uuid, "expectedVersion" int, status text, flags text[], "pointsAwarded" int,
  "scoredAt" timestamptz, "completedAt" timestamptz, "receivedAt" timestamptz, answer text,
  lat float8, lng float8, "accuracyM" float8, "photoId" uuid, "mediaKey" uuid, caption text,
  score int, "taskCount" int, "reachedAt" timestamptz, "competitorRewardIds" uuid[],
  "participantRewardIds" uuid[]`;

/**
 * Writes completions with their photos, totals, grants and notifications in one statement, and
 * returns whether each was written. One is skipped, without waiting, if its competitor is locked
 * by another transaction, is no longer at `expectedVersion`, or has another write in the batch.
 */
export async function insertCompletions(
  database: Queryable,
  writes: readonly CompletionWrite[],
): Promise<boolean[]> {
  const rows = await database.queryRows<{ id: string }>(sql`
    WITH input AS (
      SELECT input.* FROM ${unnestItems(writes, WRITE_COLUMNS)},
        LATERAL (
          SELECT FROM competitors
          WHERE id = "competitorId" AND version = "expectedVersion"
          FOR NO KEY UPDATE SKIP LOCKED
        ) AS locked
    ), written AS (
      UPDATE competitors SET
        score = input.score, task_count = "taskCount", reached_at = "reachedAt",
        version = version + 1
      FROM input WHERE competitors.id = "competitorId"
      RETURNING input.*, version
    ), new_photos AS (
      INSERT INTO photos (id, hunt_id, participant_id, task_id, storage_key, caption, created_at)
      SELECT "photoId", "huntId", "participantId", "taskId", "mediaKey", nullif(caption, ''),
        "receivedAt"
      FROM written WHERE "photoId" IS NOT NULL
    ), grants AS (
      INSERT INTO reward_grants (reward_id, participant_id, granted_at)
      SELECT reward_id, unnest(ARRAY(
        SELECT id FROM participants WHERE competitor_id = "competitorId" AND status = 'active'
      )), "receivedAt"
      FROM written, unnest("competitorRewardIds") AS reward_id
      UNION ALL
      SELECT unnest("participantRewardIds"), "participantId", "receivedAt" FROM written
      ON CONFLICT DO NOTHING
      RETURNING reward_id, participant_id, granted_at
    ), grant_notifications AS (${GRANT_NOTIFICATION_INSERT})
    INSERT INTO completions (
      id, hunt_id, task_id, participant_id, competitor_id, competitor_version, client_id, status,
      flags, points_awarded, scored_at, photo_id, answer, lat, lng, accuracy_m, completed_at,
      received_at
    )
    SELECT id, "huntId", "taskId", "participantId", "competitorId", version, "clientId", status,
      flags, "pointsAwarded", "scoredAt", "photoId", answer, lat, lng, "accuracyM", "completedAt",
      "receivedAt"
    FROM written
    RETURNING id`);
  const writtenIds = new Set(rows.map(({ id }) => id));
  return writes.map(({ id }) => writtenIds.has(id));
}
