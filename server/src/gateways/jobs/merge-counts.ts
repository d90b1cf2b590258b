import { mergeCountChanges } from "../../repositories/dashboard.js";
import type { Context } from "../../usecases/context.js";

/** Shorter than the job queue's finest schedule, because dashboards read every unmerged change. */
const MERGE_INTERVAL_MS = 5000;

/** Merges the dashboard's count changes periodically. Returns a function that stops it. */
export function startMergingCounts({ database, logger }: Context): () => void {
  const timer = setInterval(() => {
    mergeCountChanges(database).catch((error: unknown) =>
      logger.warn({ err: error }, "Merging count changes failed"),
    );
  }, MERGE_INTERVAL_MS);
  return () => clearInterval(timer);
}
