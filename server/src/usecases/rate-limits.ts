import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from "rate-limiter-flexible";

import { RateLimitError } from "../domain/errors.js";
import type { Database } from "../repositories/database.js";

export interface RateLimiters {
  failedLookupsByUser: RateLimiterAbstract;
  failedLookupsByAddress: RateLimiterAbstract;
  guessesByTask: RateLimiterAbstract;
  commentsByUser: RateLimiterAbstract;
}

const LOOKUP_WINDOW_SECONDS = 600;

export function createRateLimiters(database: Database): RateLimiters {
  const lookupOptions = {
    storeClient: database.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    duration: LOOKUP_WINDOW_SECONDS,
  };
  return {
    failedLookupsByUser: new RateLimiterPostgres({
      ...lookupOptions,
      keyPrefix: "user",
      points: 20,
    }),
    // Thousands of players can share one address.
    failedLookupsByAddress: new RateLimiterPostgres({
      ...lookupOptions,
      keyPrefix: "address",
      points: 2000,
    }),
    // Per process, so that a completion costs no further statement.
    guessesByTask: new RateLimiterMemory({ points: 15, duration: 15 }),
    commentsByUser: new RateLimiterMemory({ points: 30, duration: 60 }),
  };
}

function toRateLimitError({ msBeforeNext }: RateLimiterRes): RateLimitError {
  return new RateLimitError("rate_limited", msBeforeNext);
}

/** Counts one attempt for `key`, and throws `rate_limited` beyond the limit. */
export async function consumeAttempt(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? toRateLimitError(rejection) : rejection;
  }
}

/** Runs `findByCode` under the limits on guessing codes. Only lookups that find nothing count. */
export async function limitCodeLookup<Result>(
  { failedLookupsByUser, failedLookupsByAddress }: RateLimiters,
  { userId, ipAddress }: { userId?: string; ipAddress: string },
  findByCode: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const addressUsage = await failedLookupsByAddress.get(ipAddress);
  if (addressUsage?.remainingPoints === 0) throw toRateLimitError(addressUsage);
  // Counted in advance and refunded, so that concurrent guesses cannot exceed the limit.
  if (userId) await consumeAttempt(failedLookupsByUser, userId);

  const result = await findByCode();
  if (result === undefined) await failedLookupsByAddress.penalty(ipAddress);
  else if (userId) await failedLookupsByUser.reward(userId);
  return result;
}
