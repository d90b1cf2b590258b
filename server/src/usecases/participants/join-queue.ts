import pLimit, { type LimitFunction } from "p-limit";

/** One join holds the hunt's lock, and the next already waits for it. */
const CONCURRENT_JOINS_PER_HUNT = 2;

const queues = new Map<string, { limit: LimitFunction; joinCount: number }>();

/** Makes a hunt's joins wait here, not on its row lock, where each would hold a pool connection. */
export async function enqueueJoin<Result>(
  huntId: string,
  runJoin: () => Promise<Result>,
): Promise<Result> {
  const queue = queues.get(huntId) ?? { limit: pLimit(CONCURRENT_JOINS_PER_HUNT), joinCount: 0 };
  queues.set(huntId, queue);
  queue.joinCount++;
  try {
    return await queue.limit(runJoin);
  } finally {
    if (--queue.joinCount === 0) queues.delete(huntId);
  }
}
