import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations.js";

/** The resolution of `period_counts`. Every bucket duration is a multiple of it. */
const PERIOD_MS = 5 * MINUTE_MS;
const BUCKET_COUNT = 12;
const BUCKET_DURATIONS_MS = [5, 10, 15, 30]
  .map((minutes) => minutes * MINUTE_MS)
  .concat([1, 2, 6, 12].map((hours) => hours * HOUR_MS));

/** Consecutive buckets of equal duration. */
export interface ActivityRange {
  startsAt: Date;
  bucketMs: number;
  bucketCount: number;
}

export interface Dashboard {
  playerCount: number;
  /** The teams in team mode, otherwise the players. Includes former ones that `tasks` counts. */
  competitorCount: number;
  completionCount: number;
  photoCount: number;
  pendingReviewCount: number;
  activity: { startsAt: Date; bucketMs: number; completionCounts: number[] };
  tasks: { taskId: string; competitorCount: number }[];
}

/** Returns the shortest buckets that cover the hunt so far, or else its last 12 days. */
export function getActivityRange(hunt: { startsAt: Date; endsAt: Date }, now: Date): ActivityRange {
  const firstTime = Math.floor(hunt.startsAt.getTime() / PERIOD_MS) * PERIOD_MS;
  const elapsedMs = Math.min(now.getTime(), hunt.endsAt.getTime() - 1) - firstTime;
  const bucketMs =
    BUCKET_DURATIONS_MS.find((durationMs) => elapsedMs < durationMs * BUCKET_COUNT) ?? DAY_MS;
  const skippedCount = Math.max(0, Math.floor(elapsedMs / bucketMs) + 1 - BUCKET_COUNT);
  const startsAt = new Date(firstTime + skippedCount * bucketMs);
  return { startsAt, bucketMs, bucketCount: BUCKET_COUNT };
}
